import type { BookRule, Write } from './engine/kind';
import type { Posting } from './engine/postings';

import { xorBy } from 'es-toolkit';

import { closedDays, dayCloseKind, expectedCash } from './dayCloses';
import { postingsOf } from './engine/rulebook';
import { CASH } from './moneyAccounts';

/** The postings that a write adds or takes away. A merge of parties makes no new version, and moves no money. */
function movedBy({ record, earlier }: Write): Posting[] {
  if (record.kind === dayCloseKind.name) return [];
  const moved = earlier
    ? xorBy(postingsOf(earlier), postingsOf(record), ({ account, date, amount }) => [account, date, amount].join())
    : postingsOf(record);
  return earlier?.version === record.version ? moved.filter(({ account }) => account === CASH) : moved;
}

/**
 * A change to a closed day's figures, or to the cash of any day before it, waits for the owner. The count stays true
 * when it is let in, so the day's shortage is worked out again.
 */
export const guardClosedDays: BookRule = async (book, writes, approved) => {
  const moved = writes.flatMap(movedBy);
  if (moved.length === 0) return undefined;

  const closes = await closedDays(book);
  const touched = new Set(
    moved.map(({ account, date }) =>
      closes.find((close) => (account === CASH ? close.date >= date : close.date === date)),
    ),
  );
  for (const close of closes.filter((each) => touched.has(each))) {
    if (!approved) return 'day_is_closed';
    const expected = await expectedCash(book, close.date, close);
    if (expected !== close.expected) await book.amend({ ...close, expected });
  }
  return undefined;
};
