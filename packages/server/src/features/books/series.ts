import type { Database } from '#platform/db';
import type { UserRow } from '#schema/accounts';
import type { BookRow } from '#schema/books';

import { randomInt } from 'node:crypto';

import { gt, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { daysAfter } from '@tarazu/domain/days';
import { books, skippedSeries } from '#schema/books';

/** Numbers start again with each financial year, so after one no lost paper is in the way. */
const DAYS_AT_RISK = 366;

/**
 * A restored book has forgotten the series and numbers given out since its backup, so the API and new devices start
 * well past them. The leap varies, since one backup may be restored twice.
 */
export async function skipForgottenSeries(db: Database): Promise<void> {
  const count = randomInt(26, 126);
  const next = sql`${books.lastSeries} + ${count}`;
  await db.update(books).set({ lastSeries: next, serverSeries: next });
  await db.insert(skippedSeries).values({ count });
}

/** A book that seems new may be one that a restore has lost, even with its owner's account. */
export async function seriesOfNewBook(
  db: Database,
  owner: UserRow,
): Promise<Pick<BookRow, 'lastSeries' | 'serverSeries'>> {
  const isRecent = gt(skippedSeries.restoredAt, daysAfter(owner.createdAt, -DAYS_AT_RISK));
  const skipped = sumBy(await db.select().from(skippedSeries).where(isRecent), ({ count }) => count);
  return { lastSeries: skipped, serverSeries: skipped };
}
