import type { BookChanges, Entry } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '#platform/db';

import { and, between, eq } from 'drizzle-orm';
import { isNull, omitBy } from 'es-toolkit';
import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { readCursor, writeCursor } from '#platform/http';
import { bookChanges, books, ledgerEntries, ledgerParties, saudas } from '#schema/books';
import { ownRecord } from './book';
import { readSaudas } from './queries';

/** About 50 kB once compressed, which a 2G connection can finish. */
const RECORDS_PER_REPLY = 1000;

/** The revision reached, and the id and stamp of the last change then. A restored backup may hold neither. */
const syncKey = z.tuple([z.int().min(0), idField.nullable(), idField.nullable()]);

type Standing = Omit<typeof books.$inferSelect, 'userId' | 'lastEntryNumber'>;

async function standingOf(db: Database, userId: string): Promise<Standing> {
  const [book] = await db.select().from(books).where(eq(books.userId, userId));
  return book ?? { revision: 0, lastChangeId: null, lastChangeStamp: null, charges: null, chargesRevision: 0 };
}

/**
 * Needs neither lock nor snapshot. Every revision up to the one read first is committed, and a row that is rewritten
 * between the queries moves to a later revision, which `hasMore` then reports.
 */
export async function changesAfter(db: Database, userId: string, cursor: string | undefined): Promise<BookChanges> {
  const [reached, changeId, stamp] = readCursor(cursor, syncKey) ?? [0, null, null];
  const book = await standingOf(db, userId);
  const holdsKnownChange =
    !changeId ||
    !stamp ||
    stamp === book.lastChangeStamp ||
    (await db.$count(bookChanges, and(ownRecord(bookChanges, userId, changeId), eq(bookChanges.stamp, stamp)))) > 0;
  const restarted = !holdsKnownChange || reached > book.revision;

  const after = restarted ? 0 : reached;
  const upTo = Math.min(book.revision, after + RECORDS_PER_REPLY);
  const position = { cursor: writeCursor([upTo, book.lastChangeId, book.lastChangeStamp]), restarted };
  if (after === upTo) return { parties: [], entries: [], saudas: [], hasMore: false, ...position };

  const changedIn = (table: { userId: PgColumn; revision: PgColumn }): SQL | undefined =>
    and(eq(table.userId, userId), between(table.revision, after + 1, upTo));
  const [parties, entries, changedSaudas] = await Promise.all([
    db.select().from(ledgerParties).where(changedIn(ledgerParties)),
    db.select().from(ledgerEntries).where(changedIn(ledgerEntries)),
    readSaudas(db, changedIn(saudas)),
  ]);
  return {
    parties,
    // Blank fields would be two fifths of what the phone fetches and stores.
    entries: entries.map((row) => omitBy(row, isNull) as Entry),
    saudas: changedSaudas,
    charges: (book.chargesRevision > after && book.charges) || undefined,
    hasMore: (await standingOf(db, userId)).revision > upTo,
    ...position,
  };
}
