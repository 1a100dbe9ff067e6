import type { BookRecord, EarlierVersion } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from '#platform/db';
import type { Pages } from '#platform/http';
import type { BookRow } from '#schema/books';
import type { NoneLeft, Unlisted } from '#schema/personalData';

import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { chunk, groupBy, mapValues, partition, sortBy, uniq } from 'es-toolkit';

import { bookChanges, bookHistory, bookPostings, bookRecords, books, refersTo } from '#schema/books';
import { inRupees, toEarlierVersion } from './queries';
import { reviseInAllBooks } from './writing';

const ROWS_PER_STEP = 1000;
const RECORDS_PER_STEP = 200;

type Progress =
  'revision' | `last${'ChangeId' | 'ChangeStamp' | 'Numbers' | 'Series'}` | `posted${'Revision' | 'Rulebook'}`;
type TakenFromRecord = 'bookId' | 'id' | 'kind' | 'revision' | 'number' | 'date' | 'nameKey' | 'refs' | 'record';
export type EveryColumnExported = NoneLeft<
  | Unlisted<typeof books, Progress | 'id' | 'ownerId' | 'homeOf' | 'serverSeries' | 'serials' | 'name'>
  | Unlisted<typeof bookRecords, TakenFromRecord>
  | Unlisted<typeof bookPostings, TakenFromRecord | 'line' | 'account' | 'amount'>
  | Unlisted<typeof bookHistory, TakenFromRecord | 'replacedAt'>
>;

type Listed<Item> = Pages<Item> | never[];
type Heading = Pick<typeof bookRecords.$inferSelect, 'id' | 'kind' | 'number'>;

interface ExportedBook {
  name: string | null;
  parties: Listed<BookRecord>;
  entries: Listed<BookRecord>;
  saudas: Listed<BookRecord>;
  charges: BookRecord | null;
  /** By kind. */
  otherRecords: Record<string, Listed<BookRecord>>;
  earlierVersions: Listed<EarlierVersion>;
}

const writtenBy = ({ record }: typeof bookRecords | typeof bookHistory, userId: string): SQL =>
  sql`${record} ->> 'authorId' = ${userId}`;

const someRowsOf = (table: PgTable, where: SQL): SQL =>
  sql`ctid = any(array(select ctid from ${table} where ${where} limit ${ROWS_PER_STEP}))`;

/** Other people's books are theirs: they keep their records, and lose only the author and the link to this account. */
async function forgetSomeMentions(tx: Transaction, userId: string): Promise<boolean> {
  const isLinked = sql`${refersTo(userId)} and ${bookRecords.record} ->> 'accountId' = ${userId}`;
  const mentions = sql`(${isLinked} or ${writtenBy(bookRecords, userId)})`;
  const some = await tx.select({ id: bookRecords.id }).from(bookRecords).where(mentions).limit(RECORDS_PER_STEP);
  if (some.length > 0) {
    await reviseInAllBooks(
      tx,
      sql`${mentions} and ${inArray(
        bookRecords.id,
        some.map(({ id }) => id),
      )}`,
      (record) => ({
        ...record,
        ...(record.authorId === userId && { authorId: null }),
        ...('accountId' in record && record.accountId === userId && { accountId: null }),
      }),
    );
    return true;
  }
  const { rowCount } = await tx
    .update(bookHistory)
    .set({ record: sql`${bookHistory.record} - 'authorId'` })
    .where(someRowsOf(bookHistory, writtenBy(bookHistory, userId)));
  return Boolean(rowCount);
}

/** Erases a part of what the books hold of the user, so that long ones hold up nobody. Call it until it finds none. */
export async function thinOutBooksOf(tx: Transaction, userId: string): Promise<boolean> {
  for (const { id } of await tx.select().from(books).where(eq(books.ownerId, userId))) {
    for (const table of [bookPostings, bookHistory, bookRecords, bookChanges]) {
      const { rowCount } = await tx.delete(table).where(someRowsOf(table, eq(table.bookId, id)));
      if (rowCount) return true;
    }
    await tx.delete(books).where(eq(books.id, id));
  }
  return forgetSomeMentions(tx, userId);
}

async function listRecords(db: Database, bookId: string): Promise<Heading[]> {
  const { id, kind, number, revision } = bookRecords;
  const listed: (Heading & { revision: number })[] = [];
  for (;;) {
    const rows = await db
      .select({ id, kind, number, revision })
      .from(bookRecords)
      .where(and(eq(bookRecords.bookId, bookId), gt(revision, listed.at(-1)?.revision ?? 0)))
      .orderBy(revision)
      .limit(ROWS_PER_STEP);
    listed.push(...rows);
    if (rows.length < ROWS_PER_STEP) return listed;
  }
}

async function* readRecords(
  db: Database,
  bookId: string,
  kind: string,
  listed: Heading[],
): AsyncGenerator<BookRecord[], undefined> {
  for (const ids of chunk(uniq(sortBy(listed, ['number']).map(({ id }) => id)), RECORDS_PER_STEP)) {
    // One look-up for each id. With a plain list, a book that has grown since it was analysed is read through each time.
    const { rows } = await db.execute<{ record: BookRecord }>(sql`
      select found.record from unnest(${sql.param(ids)}::uuid[]) as wanted, lateral (
        select ${bookRecords.record} from ${bookRecords}
        where (${bookRecords.bookId}, ${bookRecords.id}, ${bookRecords.kind}) = (${bookId}, wanted, ${kind}) limit 1) found`);
    yield rows.map(({ record }) => inRupees(record));
  }
}

async function* readHistory(db: Database, bookId: string): Pages<EarlierVersion> {
  const { id, revision } = bookHistory;
  for (let after: SQL | undefined; ;) {
    const rows = await db
      .select()
      .from(bookHistory)
      .where(and(eq(bookHistory.bookId, bookId), after))
      .orderBy(id, revision)
      .limit(ROWS_PER_STEP);
    yield rows.map(toEarlierVersion);
    const last = rows[ROWS_PER_STEP - 1];
    if (!last) return;
    after = sql`(${id}, ${revision}) > (${last.id}, ${last.revision})`;
  }
}

/** The records themselves are read while the download is being sent. */
async function exportBook(db: Database, { id, name }: Pick<BookRow, 'id' | 'name'>): Promise<ExportedBook> {
  const listed = groupBy(await listRecords(db, id), ({ kind }): string => kind);
  const records = mapValues(listed, (ofKind, kind) => readRecords(db, id, kind, ofKind));
  const { party: parties = [], entry: entries = [], sauda: saudas = [], charges, ...otherRecords } = records;
  const savedCharges = (await charges?.next())?.value?.[0] ?? null;
  return { name, parties, entries, saudas, charges: savedCharges, otherRecords, earlierVersions: readHistory(db, id) };
}

/** The books that the user owns. What they wrote in another's is that firm's. */
export async function exportBooksOf(
  db: Database,
  userId: string,
): Promise<ExportedBook & { takenOver: ExportedBook[] }> {
  const owned = await db.select().from(books).where(eq(books.ownerId, userId));
  const [[home], others] = partition(owned, ({ homeOf }) => homeOf === userId);
  return {
    ...(await exportBook(db, home ?? { id: userId, name: null })),
    takenOver: await Promise.all(others.map((book) => exportBook(db, book))),
  };
}
