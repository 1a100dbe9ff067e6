import type { AccountKey } from '@tarazu/domain/books';
import type { DayRange } from '@tarazu/domain/days';
import type { Paper } from '@tarazu/domain/papers';
import type { ReactNode } from 'react';
import type { Words } from '#i18n';

import { useState } from 'react';

import { adding, derivedId, issuedStatementKind, paperNumber } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { newId } from '#platform/ids';
import { useAction } from '#ui';
import { useBooks, useOpenBooks, useRecord } from '../hooks';
import { readLinked } from '../store/reading';
import { PaperSheet } from './PaperSheet';

type Describe = (words: Words) => Paper;

/** `show` opens an account's statement. It keeps its number for as long as its day, period, length and sums are the same. */
export function useStatement(
  account: AccountKey,
  { from, to }: DayRange,
  describe: Describe,
): { show: () => void; sheet: ReactNode } {
  const words = useWords();
  const record = useRecord();
  const { books } = useOpenBooks();
  const { role } = useBooks();
  // Held as it was numbered, so that an entry which arrives meanwhile cannot change it.
  const [shown, setShown] = useState<{ describe: Describe; number: string }>();

  const issue = useAction({
    async run() {
      const { date, table, total, afterTotal = [] } = describe(words);
      const sums = [total, ...afterTotal].map(({ amount }) => amount);
      const contentId = derivedId('statement', JSON.stringify([account, date, from, to, table?.rows.length, sums]));
      const readNumber = async (): Promise<string> =>
        (await books.read((pages) => readLinked(pages, issuedStatementKind, contentId))).map(paperNumber).join(', ');

      if (role !== 'reader' && !(await readNumber()))
        await record(adding(issuedStatementKind, newId(), { date, contentId }));
      setShown({ describe, number: await readNumber() });
    },
  });

  return {
    show: () => void (issue.isPending || issue.mutate()),
    sheet: shown && (
      <PaperSheet
        title={words.t('books.parties.statement')}
        describe={(wording) => ({ ...shown.describe(wording), number: shown.number })}
        onClose={() => setShown(undefined)}
      />
    ),
  };
}
