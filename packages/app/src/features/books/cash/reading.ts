import type { AccountKey, BookRecord, DayClose, PostedLine, Statement } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Pages, Shown } from '../store/pages';

import { balanceAfter, balanceTotals, CASH, closedDays, postedLines, statementOf } from '@tarazu/domain/books';
import { subtractPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { readAround, readerOf } from '../store/shelf';

export type ShownPosting = PostedLine<Shown<BookRecord>>;

export async function readCashBook(
  pages: Pages,
  account: AccountKey,
  range: DayRange,
): Promise<Statement<Shown<BookRecord>>> {
  const [records, closing] = await Promise.all([readAround(pages, range), readerOf(pages).balance(account, range.to)]);
  const lines = postedLines(records, range).filter((line) => line.account === account);
  return statementOf(subtractPaise(closing, balanceAfter(ZERO_PAISE, lines)), lines);
}

export interface BookDay {
  day: Day;
  lines: ShownPosting[];
  cash: Record<'opening' | 'received' | 'paid' | 'expected', Paise>;
  close?: DayClose;
  lastClosed?: Day;
}

export async function readDay(pages: Pages, day: Day): Promise<BookDay> {
  const range = { from: day, to: day };
  const [records, cashBook, closes] = await Promise.all([
    readAround(pages, range),
    readCashBook(pages, CASH, range),
    closedDays(readerOf(pages)),
  ]);
  const opening = cashBook.broughtForward;
  const moves = cashBook.lines.filter(({ type }) => type !== 'day_close');
  const { toGet: received, toGive: paid } = balanceTotals(moves.map(({ effect }) => effect));
  return {
    day,
    lines: postedLines(records, range),
    cash: { opening, received, paid, expected: balanceAfter(opening, moves) },
    close: closes.find(({ date }) => date === day),
    lastClosed: closes.at(-1)?.date,
  };
}
