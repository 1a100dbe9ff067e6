import type { PartyImport } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { PickedFile } from '#platform/files';

import { useState } from 'react';

import { joinFacts, useT, useWords } from '#i18n';
import { pickDataFile } from '#platform/files';
import { importParties } from '#queries/books';
import { router } from '#state';
import { Button, List, ListRow, Screen, Stack, Table, Text, toast, useAction } from '#ui';
import { useOpenBooks } from '../hooks';
import { BalanceTotals, BookLine, LinesHeading } from '../shared/Lines';
import { standingFigure } from '../shared/words';

function Instructions(): ReactElement {
  const t = useT();
  const headings = [t('books.parties.name'), t('books.balance.toGet'), t('books.balance.toGive')];
  return (
    <>
      <Stack padded>
        <Text>{t('books.import.intro')}</Text>
      </Stack>
      <Table
        alwaysTable
        label={t('books.import.title')}
        columns={headings.map((title, index) => ({
          title,
          render: (row: string[]) => row[index],
          align: index > 0 ? 'right' : 'left',
        }))}
        items={[
          [t('books.import.exampleName'), '1,25,000', ' '],
          [t('books.import.exampleOtherName'), ' ', '8,400'],
        ]}
        keyOf={(_, index) => String(index)}
      />
      <Stack padded>
        <Text tone="muted">{t('books.import.otherForms')}</Text>
      </Stack>
    </>
  );
}

function Preview({ added, skipped }: PartyImport): ReactElement {
  const words = useWords();
  const { t } = words;
  const rows = [
    ...(skipped.length > 0 ? [t('books.import.skipped', { count: skipped.length }), ...skipped] : []),
    t('books.import.toAdd', { count: added.length }),
    ...added,
  ];
  return (
    <List
      items={rows}
      keyOf={(_, index) => String(index)}
      header={<BalanceTotals balances={added.map(({ openingBalance }) => openingBalance)} />}
      renderItem={(row) => {
        if (typeof row === 'string') return <LinesHeading title={row} />;
        if ('line' in row) {
          return (
            <ListRow
              icon="triangle-alert"
              title={joinFacts(t('books.import.line', { line: row.line }), row.name)}
              subtitle={row.message}
            />
          );
        }
        return (
          <BookLine title={row.name} detail={row.phone ?? undefined} {...standingFigure(words, row.openingBalance)} />
        );
      }}
    />
  );
}

export default function PartyImportScreen(): ReactElement {
  const t = useT();
  const { books, syncing } = useOpenBooks();
  const [checked, setChecked] = useState<PartyImport & { file: PickedFile }>();

  const check = useAction({
    async run() {
      const file = await pickDataFile();
      if (file) setChecked({ ...(await importParties(books.holding.bookId, file, true)), file });
    },
  });
  const save = useAction({
    async run(file: PickedFile) {
      const { added } = await importParties(books.holding.bookId, file, false);
      await syncing.soon();
      toast.success(t('books.import.done', { count: added.length }));
      router.open('Books', { view: 'parties' });
    },
  });

  const footer = (
    <Stack gap="xs">
      {!!checked?.added.length && (
        <Button
          label={t('books.import.confirm', { count: checked.added.length })}
          busy={save.isPending}
          onPress={() => save.mutate(checked.file)}
        />
      )}
      <Button
        icon="upload"
        variant={checked?.added.length ? 'plain' : 'primary'}
        label={t(checked ? 'books.import.chooseAnother' : 'books.import.choose')}
        busy={check.isPending}
        onPress={check.mutate}
      />
    </Stack>
  );
  return (
    <Screen subtitle={checked?.file.name} scroll={!checked} footer={footer}>
      {checked ? <Preview {...checked} /> : <Instructions />}
    </Screen>
  );
}
