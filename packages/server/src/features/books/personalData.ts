import type { BookRecord, EarlierVersion } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { Database, Transaction } from '#platform/db';
import type { BookRow } from '#schema/books';
import type { NoneLeft, Unlisted } from '#schema/personalData';

import { and, eq, gt, sql } from 'drizzle-orm';
import { groupBy, partition, sortBy } from 'es-toolkit';

import { bookChanges, bookHistory, bookPostings, bookRecords, books, refersTo } from '#schema/books';
import { inRupees, toEarlierVersion } from './queries';
import { reviseInAllBooks } from './writing';

const ROWS_PER_STEP = 1000;

type Progress =
  'revision' | `last${'ChangeId' | 'ChangeStamp' | 'Numbers' | 'Series'}` | `posted${'Revision' | 'Rulebook'}`;
type TakenFromRecord = 'bookId' | 'id' | 'kind' | 'revision' | 'number' | 'date' | 'nameKey' | 'refs' | 'record';
export type EveryColumnExported = NoneLeft<
  | Unlisted<typeof books, Progress | 'id' | 'ownerId' | 'homeOf' | 'serials' | 'name'>
  | Unlisted<typeof bookRecords, TakenFromRecord>
  | Unlisted<typeof bookPostings, TakenFromRecord | 'line' | 'account' | 'amount'>
  | Unlisted<typeof bookHistory, TakenFromRecord | 'replacedAt'>
>;

interface ExportedBook {
  name: string | null;
  parties: BookRecord[];
  entries: BookRecord[];
  saudas: BookRecord[];
  charges: BookRecord | null;
  /** By kind. */
  otherRecords: Record<string, BookRecord[]>;
  earlierVersions: EarlierVersion[];
}

const writtenBy = ({ record }: typeof bookRecords | typeof bookHistory, userId: string): SQL =>
  sql`${record} ->> 'authorId' = ${userId}`;

/** Deletes a part of the user's books, so that a long one holds up nobody. Returns whether it found any. */
export async function thinOutBooksOf(tx: Transaction, userId: string): Promise<boolean> {
  for (const { id } of await tx.select().from(books).where(eq(books.ownerId, userId))) {
    for (const table of [bookPostings, bookHistory, bookRecords, bookChanges]) {
      const some = sql`select ctid from ${table} where ${table.bookId} = ${id} limit ${ROWS_PER_STEP}`;
      const { rowCount } = await tx.delete(table).where(sql`ctid = any(array(${some}))`);
      if (rowCount) return true;
    }
  }
  return false;
}

/** Other people's books are theirs: they keep their records, and lose only the author and the link to this account. */
export async function eraseBooksOf(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(books).where(eq(books.ownerId, userId));
  const mentions = sql`(${refersTo(userId)} or ${writtenBy(bookRecords, userId)})`;
  await reviseInAllBooks(tx, mentions, (record) => ({
    ...record,
    ...(record.authorId === userId && { authorId: null }),
    ...('accountId' in record && record.accountId === userId && { accountId: null }),
  }));
  await tx
    .update(bookHistory)
    .set({ record: sql`${bookHistory.record} - 'authorId'` })
    .where(writtenBy(bookHistory, userId));
}

async function readRecords(db: Database, bookId: string, after = 0): Promise<BookRecord[]> {
  const rows = await db
    .select()
    .from(bookRecords)
    .where(and(eq(bookRecords.bookId, bookId), gt(bookRecords.revision, after)))
    .orderBy(bookRecords.revision)
    .limit(ROWS_PER_STEP);
  const [records, last] = [rows.map(({ record }) => inRupees(record)), rows[ROWS_PER_STEP - 1]];
  return last ? records.concat(await readRecords(db, bookId, last.revision)) : records;
}

async function exportBook(db: Database, { id, name }: Pick<BookRow, 'id' | 'name'>): Promise<ExportedBook> {
  const records = groupBy(sortBy(await readRecords(db, id), ['number']), ({ kind }) => kind);
  const { party: parties = [], entry: entries = [], sauda: saudas = [], charges = [], ...otherRecords } = records;
  const history = await db.select().from(bookHistory).where(eq(bookHistory.bookId, id)).orderBy(bookHistory.revision);
  const earlierVersions = history.map(toEarlierVersion);
  return { name, parties, entries, saudas, charges: charges[0] ?? null, otherRecords, earlierVersions };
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
