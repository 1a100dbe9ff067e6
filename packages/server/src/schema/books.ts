import type { AccountKey, BookRecord, Serials } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';

import { isNotNull, sql } from 'drizzle-orm';
import { bigint, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { idColumn, instantColumn, paiseColumn } from './columns';

/** Every write to a book locks its row, so revisions commit in the order they were drawn. */
export const books = pgTable(
  'books',
  {
    /** A user's first book has their id, so that a phone can write in it before it has heard from the server. */
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** The user for whom a route without `bookId` means this book. One that was handed over is nobody's. */
    homeOf: uuid()
      .unique()
      .references(() => users.id),
    /** Without one, it goes by its owner's name. */
    name: text(),
    revision: bigint({ mode: 'number' }).notNull().default(0),
    lastChangeId: uuid(),
    lastChangeStamp: uuid(),
    /** By kind of record. */
    lastNumbers: jsonb().$type<Record<string, number>>().notNull().default({}),
    /** Of the series of paper numbers that devices have been given. */
    lastSeries: integer().notNull().default(0),
    /** For papers made through the API. A restore gives it a new one. */
    serverSeries: integer().notNull().default(0),
    /** Of the server's own series. */
    serials: jsonb().$type<Serials>().notNull().default({}),
    /** How far `book_postings` has been worked out, and by which rules. */
    postedRevision: bigint({ mode: 'number' }).notNull().default(0),
    postedRulebook: text().notNull().default(''),
  },
  (table) => [index('books_owner').on(table.ownerId)],
);
export type BookRow = typeof books.$inferSelect;

/** How many series of paper numbers each restore skipped. Books that its backup lacked must skip them too. */
export const skippedSeries = pgTable('skipped_series', {
  id: idColumn(),
  count: integer().notNull(),
  restoredAt: instantColumn().notNull().defaultNow(),
});

// Clients make the ids, so an id is unique only within one book and says nothing about any other.
const ownedColumns = {
  bookId: uuid()
    .notNull()
    .references(() => books.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

/** The id of every change ever made, so that none is made twice. */
export const bookChanges = pgTable(
  'book_changes',
  {
    ...ownedColumns,
    /** Differs when a phone makes the change again after a restore, so that other phones still notice the restore. */
    stamp: uuid().notNull().defaultRandom(),
  },
  (table) => [primaryKey({ columns: [table.bookId, table.id] })],
);

/** Records of every kind. The other columns only serve to find `record`. */
export const bookRecords = pgTable(
  'book_records',
  {
    ...ownedColumns,
    kind: text().notNull(),
    /** Every written record takes one of its own, so that a span of revisions bounds the size of a sync reply. */
    revision: bigint({ mode: 'number' }).notNull(),
    number: integer().notNull(),
    date: date(),
    nameKey: text(),
    /** Every id that it refers to. */
    refs: jsonb().$type<string[]>().notNull(),
    record: jsonb().$type<BookRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bookId, table.id, table.kind] }),
    index('book_records_revision').on(table.bookId, table.revision),
    index('book_records_newest').on(table.bookId, table.kind, table.date, table.number),
    index('book_records_name').on(table.bookId, table.kind, table.nameKey, table.id).where(isNotNull(table.nameKey)),
    index('book_records_refs').using('gin', table.refs.op('jsonb_path_ops')),
    index('book_records_author').on(sql`(${table.record} ->> 'authorId')`),
  ],
);

export function refersTo(id: string): SQL {
  return sql`${bookRecords.refs} @> ${JSON.stringify([id])}::jsonb`;
}

/** What a record said before each edit or void. `id` is that record's. */
export const bookHistory = pgTable(
  'book_history',
  {
    ...ownedColumns,
    revision: bigint({ mode: 'number' }).notNull(),
    replacedAt: instantColumn().notNull(),
    record: jsonb().$type<BookRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bookId, table.id, table.revision] }),
    index('book_history_author').on(sql`(${table.record} ->> 'authorId')`),
  ],
);

/** Worked out from the records when a figure is asked for. `id` and `kind` are the record's. */
export const bookPostings = pgTable(
  'book_postings',
  {
    ...ownedColumns,
    kind: text().notNull(),
    line: integer().notNull(),
    account: text().$type<AccountKey>().notNull(),
    /** An opening balance has none. */
    date: date(),
    amount: paiseColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bookId, table.id, table.kind, table.line] }),
    index('book_postings_account').on(table.bookId, table.account),
    index('book_postings_date').on(table.bookId, table.date),
  ],
);
