import type { DayClose } from './dayCloses';
import type { Book, BookRule, Write } from './engine/kind';
import type { Posting } from './engine/postings';

import { xorBy } from 'es-toolkit';

import { addDays } from '#days';
import { closedDays, dayCloseKind, expectedCash } from './dayCloses';
import { isKind } from './engine/kind';
import { postingsOf } from './engine/rulebook';
import { CASH } from './moneyAccounts';

type Move = Pick<Posting, 'account' | 'date'>;

/** The postings that a write adds or takes away. A merge of parties makes no new version, and moves no money. */
function movedBy({ record, earlier }: Write): Posting[] {
  if (record.kind === dayCloseKind.name) return [];
  const moved = earlier
    ? xorBy(postingsOf(earlier), postingsOf(record), ({ account, date, amount }) => [account, date, amount].join())
    : postingsOf(record);
  return earlier?.version === record.version ? moved.filter(({ account }) => account === CASH) : moved;
}

/** A day's cash bears on the next count, whenever that was made. Oldest first. */
async function closesMet(book: Book, moved: Move[]): Promise<DayClose[]> {
  if (moved.length === 0) return [];
  const closes = await closedDays(book);
  const met = new Set(
    moved.map(({ account, date }) =>
      closes.find((close) => (account === CASH ? close.date >= date : close.date === date)),
    ),
  );
  return closes.filter((close) => met.has(close));
}

/** A count stays true, so the shortage is worked out again. That is nobody's edit, and must clash with none. */
async function keepCountsTrue(book: Book, closes: DayClose[]): Promise<void> {
  for (const close of closes) {
    const expected = await expectedCash(book, close.date, close);
    const restated: DayClose = { ...close, expected };
    if (expected !== close.expected) await book.store(restated);
  }
}

/** A change to a closed day's figures, or to the cash of any day before it, waits for the owner. */
export const guardClosedDays: BookRule = async (book, writes, approved) => {
  const closes = await closesMet(book, writes.flatMap(movedBy));
  if (closes.length > 0 && !approved) return 'day_is_closed';
  await keepCountsTrue(book, closes);
  return undefined;
};

/** A day may have been closed without the records that a restore lost, and a lost close without those written since. */
export async function recountAfterRecovery(book: Book, writes: Write[]): Promise<void> {
  const days = writes.flatMap(({ record }) =>
    isKind(dayCloseKind, record) ? [record.date, addDays(record.date, 1)] : [],
  );
  const moved = [...writes.flatMap(movedBy), ...days.map((date): Move => ({ account: CASH, date }))];
  await keepCountsTrue(book, await closesMet(book, moved));
}
