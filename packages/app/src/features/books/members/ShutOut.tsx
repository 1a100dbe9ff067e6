import type { CsvCell } from '@tarazu/domain/csv';
import type { ReactElement } from 'react';
import type { Words } from '#i18n';
import type { BooksState } from '../store/books';

import { Fragment } from 'react';
import { uniq } from 'es-toolkit';

import { useWords } from '#i18n';
import { Button, EmptyState, Screen, useAction, useShareFile } from '#ui';
import { describeChange } from '../attention/review';
import { useBooks, useOpenBooks } from '../hooks';
import { shareTable } from '../sharing/shareTable';
import { BookSwitch } from './BookNotices';
import { $chosenBookId, $knownBooks, useCurrentBook } from './choice';

function unsentTable(words: Words, { queue, overview }: BooksState): CsvCell[][] {
  const rows = queue.flatMap(({ change }) =>
    change.steps.map((step) => describeChange(words, overview, { ...change, steps: [step] })),
  );
  const labels = uniq(rows.flatMap(({ facts }) => facts.map(([label]) => label)));
  return [
    [words.t('members.shutOut.change'), ...labels],
    ...rows.map(({ title, facts }) => [
      title,
      ...labels.map((wanted) => facts.find(([label]) => label === wanted)?.[1]),
    ]),
  ];
}

function ShutOut(): ReactElement {
  const words = useWords();
  const { t } = words;
  const state = useBooks();
  const { books } = useOpenBooks();
  const count = state.queue.flatMap(({ change }) => change.steps).length;
  const save = useShareFile(() => shareTable('unsent', unsentTable(words, state)));
  const question = {
    title: t('members.shutOut.discardTitle'),
    message: t('members.shutOut.discardMessage'),
    confirmLabel: t('attention.discard'),
    danger: true,
  };
  const close = useAction({
    ask: count > 0 ? () => question : undefined,
    run: () => books.erase(),
    onSuccess: () => $chosenBookId.set($knownBooks.get()[0]?.id ?? null),
  });

  return (
    <Screen title={useCurrentBook().name} actions={<BookSwitch />}>
      <EmptyState
        icon="lock"
        title={t('members.shutOut.title')}
        message={count > 0 ? t('members.shutOut.unsent', { count }) : t('members.shutOut.message')}
        action={
          count > 0
            ? { icon: 'download', label: t('members.shutOut.save'), onPress: save.mutate }
            : { label: t('members.shutOut.close'), onPress: close.mutate }
        }
      >
        {count > 0 && <Button variant="plain" label={t('members.shutOut.discard')} onPress={close.mutate} />}
      </EmptyState>
    </Screen>
  );
}

/** Draws its child afresh for each book, or says that the chosen one is no longer open to the user. */
export function InChosenBook({ children }: { children: ReactElement }): ReactElement {
  const { id } = useCurrentBook();
  return useBooks().shutOut ? <ShutOut /> : <Fragment key={id}>{children}</Fragment>;
}
