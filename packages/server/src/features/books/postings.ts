import type { AccountKey, Balances, BookRecord } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from '#platform/db';
import type { Job } from '#platform/jobs';
import type { OpenBook } from './access';

import { setImmediate } from 'node:timers/promises';

import { and, eq, getTableColumns, gt, gte, inArray, isNotNull, isNull, lte, min, or, sql, sum } from 'drizzle-orm';
import { chunk, noop, pick } from 'es-toolkit';

import { compareByDate, postingsOf, RULEBOOK } from '@tarazu/domain/books';
import { deleteAll, insertAll } from '#platform/db';
import { bookPostings, bookRecords, books } from '#schema/books';

// Writing leaves the postings alone. They catch up when one is needed, so a changed rule needs no migration.

const RECORDS_PER_STEP = 1000;

export function within(column: PgColumn, { from, to }: DayRange): SQL | undefined {
  return and(isNotNull(column), from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);
}

/** Returns whether there may be more to do. */
export async function postSomeRecords(tx: Transaction, bookId: string): Promise<boolean> {
  const [book] = await tx.select().from(books).where(eq(books.id, bookId)).for('no key update');
  const after = book?.postedRulebook === RULEBOOK ? book.postedRevision : 0;
  if (!book || after === book.revision) return false;

  const rows = await tx
    .select(pick(getTableColumns(bookRecords), ['bookId', 'id', 'kind', 'revision', 'record']))
    .from(bookRecords)
    .where(and(eq(bookRecords.bookId, bookId), gt(bookRecords.revision, after)))
    .orderBy(bookRecords.revision)
    .limit(RECORDS_PER_STEP);
  const postings = rows.flatMap(({ id, kind, record }) =>
    postingsOf(record).map(({ account, amount, date }, line) => {
      return { bookId, id, kind, line, account, amount, date: date || null };
    }),
  );
  await tx.execute(deleteAll(bookPostings, ['bookId', 'id', 'kind'], rows));
  await tx.execute(insertAll(bookPostings, ['bookId', 'id', 'kind', 'line', 'account', 'amount', 'date'], postings));

  const postedRevision = rows[RECORDS_PER_STEP - 1]?.revision ?? book.revision;
  await tx.update(books).set({ postedRevision, postedRulebook: RULEBOOK }).where(eq(books.id, bookId));
  return postedRevision < book.revision;
}

async function postAllRecords({ platform, bookId }: Pick<OpenBook, 'platform' | 'bookId'>): Promise<void> {
  while (await platform.transaction((tx) => postSomeRecords(tx, bookId)));
}

/** A book that only devices read would otherwise leave a year's posting to its first export. */
export const postBooksJob: Job = {
  name: 'post-books',
  schedule: '23 * * * *',
  async run(platform) {
    const posted = sql`case when ${books.postedRulebook} = ${RULEBOOK} then ${books.postedRevision} else 0 end`;
    const farBehind = await platform.db
      .select({ bookId: books.id })
      .from(books)
      .where(gt(sql`${books.revision} - ${posted}`, RECORDS_PER_STEP));
    for (const { bookId } of farBehind) await postAllRecords({ platform, bookId });
  },
};

interface BalanceQuery {
  to?: Day;
  accounts?: AccountKey[];
}

export async function sumPostings(db: Database, bookId: string, { to, accounts }: BalanceQuery): Promise<Balances> {
  const { account, amount, date } = bookPostings;
  const rows = await db
    .select({ account, balance: sum(amount).mapWith(amount) })
    .from(bookPostings)
    .where(
      and(
        eq(bookPostings.bookId, bookId),
        accounts && inArray(account, accounts),
        to ? or(isNull(date), lte(date, to)) : undefined,
      ),
    )
    .groupBy(account);
  return Object.fromEntries(rows.map((row) => [row.account, row.balance]));
}

export async function readBalances(book: OpenBook, query: BalanceQuery = {}): Promise<Balances> {
  await postAllRecords(book);
  return sumPostings(book.platform.db, book.bookId, query);
}

/** The records that have a posting in the range, earlier days first, a page at a time. */
export async function* readPostedRecords(book: OpenBook, range: DayRange): AsyncGenerator<BookRecord[]> {
  await postAllRecords(book);
  const { db } = book.platform;
  const posted = await db
    .select({ id: bookPostings.id })
    .from(bookPostings)
    .where(and(eq(bookPostings.bookId, book.bookId), within(bookPostings.date, range)))
    .groupBy(bookPostings.id)
    .orderBy(min(bookPostings.date), bookPostings.id);
  async function read(page: typeof posted): Promise<BookRecord[]> {
    const ids = page.map(({ id }) => id);
    const rows = await db
      .select({ record: bookRecords.record })
      .from(bookRecords)
      .where(and(eq(bookRecords.bookId, book.bookId), sql`${bookRecords.id} = any(${sql.param(ids)}::uuid[])`));
    return rows.map(({ record }) => record).sort(compareByDate);
  }

  // The database fetches the next page while this one is written out.
  const pages = chunk(posted, RECORDS_PER_STEP);
  let next: Promise<BookRecord[]> | undefined;
  for (const [index, page] of pages.entries()) {
    const records = await (next ?? read(page));
    const following = pages[index + 1];
    next = following && read(following);
    // Nobody awaits it if the download is broken off.
    next?.catch(noop);
    await setImmediate();
    yield records;
  }
}
