import type { DayRange } from '@tarazu/domain/days';
import type { OpenBook } from '../access';
import type { Voucher } from './vouchers';

import { and, desc, eq, inArray } from 'drizzle-orm';
import { chunk, differenceBy, uniqBy } from 'es-toolkit';

import { isInRange } from '@tarazu/domain/books';
import { bookHistory } from '#schema/books';
import { readerOf } from '../shelf';
import { vouchersOf } from './vouchers';

const RECORDS_PER_STEP = 500;

const keyOf = ({ key }: Voucher): string => key;

/** The vouchers that an earlier export of the period may have had, and that a void or an edit has since taken away. */
export async function* readWithdrawn(book: OpenBook, range: DayRange): AsyncGenerator<Voucher[]> {
  const { db } = book.platform;
  const inBook = eq(bookHistory.bookId, book.bookId);
  const revised = await db
    .selectDistinct({ id: bookHistory.id })
    .from(bookHistory)
    .where(inBook)
    .orderBy(bookHistory.id);

  for (const page of chunk(revised, RECORDS_PER_STEP)) {
    const ids = page.map(({ id }) => id);
    const versions = await db
      .select({ record: bookHistory.record })
      .from(bookHistory)
      .where(and(inBook, inArray(bookHistory.id, ids)))
      .orderBy(desc(bookHistory.revision));
    const earlier = versions.flatMap(({ record }) => vouchersOf(record)).filter(({ date }) => isInRange(date, range));
    const standing = (await readerOf(book).preload(ids)).flatMap(vouchersOf);
    yield differenceBy(uniqBy(earlier, keyOf), standing, keyOf);
  }
}
