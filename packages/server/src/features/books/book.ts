import type { Entry, Sauda } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { getUser } from '#features/accounts';
import { onlyRow } from '#platform/db';
import { userChannel } from '#platform/events';
import { bookChanges, bookHistory, books } from '#schema/books';

/** One user's books, locked for one change. */
export interface Book {
  tx: Transaction;
  userId: string;
  /** The version of whatever this change writes. */
  changeId: string;
  /** Earlier versions that the change replaces, for the history. */
  replaced: (Entry | Sauda)[];
  /** Every written row takes a revision of its own, so that a span of revisions bounds the size of a sync reply. */
  nextRevision(): number;
  nextEntryNumber(): number;
}

export function ownRecord(table: { userId: PgColumn; id: PgColumn }, userId: string, id: string): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.id, id));
}

async function lockBook(tx: Transaction, userId: string): Promise<typeof books.$inferSelect> {
  const lock = (): Promise<(typeof books.$inferSelect)[]> =>
    tx.select().from(books).where(eq(books.userId, userId)).for('no key update');
  const [row] = await lock();
  if (row) return row;

  // A request that was waiting for the lock while its user's data was erased must not start new books.
  if ((await getUser(tx, userId)).deletedAt) throw new Refusal('unauthenticated', 'sign_in_needed');
  await tx.insert(books).values({ userId }).onConflictDoNothing();
  return onlyRow(await lock());
}

/** Does the work unless a change with this id has been made before. */
export async function changeBook(
  tx: Transaction,
  userId: string,
  work: (book: Book) => Promise<unknown>,
  changeId: string = randomUUID(),
): Promise<void> {
  const row = await lockBook(tx, userId);
  const [logged] = await tx.insert(bookChanges).values({ userId, id: changeId }).onConflictDoNothing().returning();
  if (!logged) return;

  let { revision, lastEntryNumber } = row;
  const book: Book = {
    tx,
    userId,
    changeId,
    replaced: [],
    nextRevision: () => ++revision,
    nextEntryNumber: () => ++lastEntryNumber,
  };
  await work(book);

  await tx
    .update(books)
    .set({ revision, lastEntryNumber, lastChangeId: changeId, lastChangeStamp: logged.stamp })
    .where(eq(books.userId, userId));
  tx.publish([userChannel(userId)], { type: 'books.changed', changeId });
}

export function writeBook(
  platform: Platform,
  userId: string,
  changeId: string | undefined,
  work: (book: Book) => Promise<unknown>,
): Promise<void> {
  async function workAndKeepHistory(book: Book): Promise<void> {
    await work(book);
    const replacedAt = platform.now();
    const history = book.replaced.map((record) => ({
      userId,
      id: record.id,
      revision: book.nextRevision(),
      replacedAt,
      record,
    }));
    if (history.length > 0) await book.tx.insert(bookHistory).values(history);
  }
  return platform.transaction((tx) => changeBook(tx, userId, workAndKeepHistory, changeId));
}

export function atVersion<Record extends { version: string }>(record: Record | undefined, version: string): Record {
  const found = orNotFound(record);
  if (found.version !== version) throw new Refusal('conflict', 'books_changed_elsewhere');
  return found;
}

/** An addition that left no record of its kind was taken for a repeat of some other change. */
export function orIdTaken<Record>(record: Record | undefined): Record {
  if (record === undefined) throw new Refusal('conflict', 'books_id_taken', { field: 'id' });
  return record;
}
