import type { CopyQuery, CopyStanding, SyncReply, SyncRequest } from '@tarazu/domain/books';
import type { Language } from '@tarazu/domain/format';
import type { Refusal } from '@tarazu/domain/messages';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { BookRow } from '#schema/books';
import type { OpenBook } from './access';

import { and, between, eq, inArray } from 'drizzle-orm';
import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { readCursor, writeCursor } from '#platform/http';
import { users } from '#schema/accounts';
import { bookChanges, bookRecords, books } from '#schema/books';
import { lockBook, makeChanges } from './writing';

/** About 70 kB once compressed, which a 2G connection can finish. */
const RECORDS_PER_REPLY = 1000;
const LONG_CHANGE_CHARACTERS = 3000;

/** The revision reached, and the id and stamp of the last change then. A restored backup may hold neither. */
const syncKey = z.tuple([z.int().min(0), idField.nullable(), idField.nullable()]);

type Standing = Pick<BookRow, 'revision' | 'lastChangeId' | 'lastChangeStamp' | 'lastSeries'>;
type Fetched = Pick<SyncReply, 'records' | 'cursor' | 'hasMore' | 'restarted'>;

async function standingOf(db: Database, bookId: string): Promise<Standing> {
  const [book] = await db.select().from(books).where(eq(books.id, bookId));
  return book ?? { revision: 0, lastChangeId: null, lastChangeStamp: null, lastSeries: 0 };
}

/** The revision that a cursor has reached, unless it comes from a state of the book that a restore has undone. */
async function revisionAt(
  { platform, bookId }: Pick<OpenBook, 'platform' | 'bookId'>,
  book: Standing,
  cursor: string | undefined,
): Promise<number | undefined> {
  const [reached, changeId, stamp] = readCursor(cursor, syncKey) ?? [0, null, null];
  if (reached > book.revision) return undefined;
  if (!changeId || !stamp || stamp === book.lastChangeStamp) return reached;
  const logged = and(eq(bookChanges.bookId, bookId), eq(bookChanges.id, changeId), eq(bookChanges.stamp, stamp));
  return (await platform.db.$count(bookChanges, logged)) > 0 ? reached : undefined;
}

/**
 * Needs neither lock nor snapshot. Every revision up to the one read first is committed, and a row that is rewritten
 * between the queries moves to a later revision, which `hasMore` then reports.
 */
export async function recordsAfter(open: OpenBook, cursor: string | undefined): Promise<Fetched> {
  const {
    platform: { db },
    bookId,
  } = open;
  const book = await standingOf(db, bookId);
  const reached = await revisionAt(open, book, cursor);
  const after = reached ?? 0;
  const upTo = Math.min(book.revision, after + RECORDS_PER_REPLY);
  const position = {
    cursor: writeCursor([upTo, book.lastChangeId, book.lastChangeStamp]),
    restarted: reached === undefined,
  };
  if (after === upTo) return { records: [], hasMore: false, ...position };

  const rows = await db
    .select({ record: bookRecords.record })
    .from(bookRecords)
    .where(and(eq(bookRecords.bookId, bookId), between(bookRecords.revision, after + 1, upTo)));
  const hasMore = (await standingOf(db, bookId)).revision > upTo;
  return { records: rows.map(({ record }) => record), hasMore, ...position };
}

/** Only the stamp in a cursor, which nobody can guess, is compared. So the answer tells a stranger nothing of the book. */
export async function standingOfCopy(platform: Platform, { userId, bookId, cursor }: CopyQuery): Promise<CopyStanding> {
  const [, changeId, stamp] = readCursor(cursor, syncKey) ?? [0, null, null];
  const found = await platform.db
    .select()
    .from(users)
    .where(inArray(users.id, [userId, bookId]));
  const [user, founder] = [userId, bookId].map((wanted) => found.find(({ id }) => id === wanted));
  if (!user) return 'orphaned';
  if (user.deletedAt) return 'erased';
  const book = await standingOf(platform.db, bookId);
  if (founder?.deletedAt && book.revision === 0) return 'gone';
  return (await revisionAt({ platform, bookId }, book, writeCursor([0, changeId, stamp]))) === 0 ? 'held' : 'lost';
}

/** Gives out the next series of paper numbers, or notes one that a restore has made the server forget. */
function claimSeries(book: OpenBook, held: number | null): Promise<number> {
  return book.platform.transaction(async (tx) => {
    const { lastSeries } = await lockBook(tx, book);
    const series = held ?? lastSeries + 1;
    await tx
      .update(books)
      .set({ lastSeries: Math.max(lastSeries, series) })
      .where(eq(books.id, book.bookId));
    return series;
  });
}

/** A transaction ends after each long change, so that a batch of them holds nobody up. */
async function makeInSteps(book: OpenBook, changes: SyncRequest['changes']): Promise<[string, Refusal][]> {
  const refused: [string, Refusal][] = [];
  let start = 0;
  for (const [index, change] of changes.entries()) {
    if (index < changes.length - 1 && JSON.stringify(change).length < LONG_CHANGE_CHARACTERS) continue;
    if (start > 0) await book.platform.engine.giveWay();
    const step = changes.slice(start, index + 1);
    refused.push(...(await book.platform.transaction((tx) => makeChanges(tx, book, step))));
    start = index + 1;
  }
  return refused;
}

export async function syncBook(book: OpenBook, request: SyncRequest, language: Language): Promise<SyncReply> {
  const { platform, bookId, role } = book;
  const { cursor, changes } = request;
  const standing = await standingOf(platform.db, bookId);

  let { series } = request;
  if (role !== 'reader' && series !== undefined && (series ?? Infinity) > standing.lastSeries)
    series = await claimSeries(book, series);

  // After a restore the device first gives back what was lost, on which these changes may build.
  const mayWrite = changes.length > 0 && (await revisionAt(book, standing, cursor)) !== undefined;
  const refused = mayWrite ? await makeInSteps(book, changes) : [];
  const refusals = Object.fromEntries(
    Array.from(refused, ([id, refusal]) => [id, { code: refusal.code, message: refusal.messageIn(language) }]),
  );
  return { ...(await recordsAfter(book, cursor)), refusals, role, series };
}
