import type { ChargeRate, Entry, Lot, Sauda, SavedCharges } from '@tarazu/domain/books';

import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { ENTRY_TYPES, PAYMENT_MODES } from '@tarazu/domain/books';
import { UNITS } from '@tarazu/domain/units';
import { users } from './accounts';
import { commodities } from './catalogue';
import { instantColumn, paiseColumn, quantityColumn } from './columns';
import { trades } from './trades';

/** One row for each user. Every write to their books locks it, so revisions commit in the order they were drawn. */
export const books = pgTable('books', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  revision: bigint({ mode: 'number' }).notNull().default(0),
  lastChangeId: uuid(),
  lastChangeStamp: uuid(),
  lastEntryNumber: integer().notNull().default(0),
  charges: jsonb().$type<SavedCharges>(),
  chargesRevision: bigint({ mode: 'number' }).notNull().default(0),
});

// Clients make the ids, so an id is unique only within one user's books and says nothing about anyone else's.
const ownedColumns = {
  userId: uuid()
    .notNull()
    .references(() => books.userId, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

const syncedColumns = {
  ...ownedColumns,
  version: uuid().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
};

/** The id of every change ever made, so that none is made twice. */
export const bookChanges = pgTable(
  'book_changes',
  {
    ...ownedColumns,
    /** Differs when a phone makes the change again after a restore, so that other phones still notice the restore. */
    stamp: uuid().notNull().defaultRandom(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const ledgerParties = pgTable(
  'ledger_parties',
  {
    ...syncedColumns,
    name: text().notNull(),
    nameKey: text().notNull(),
    phone: text(),
    openingBalance: paiseColumn().notNull(),
    mergedIntoId: uuid(),
    accountId: uuid().references(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('ledger_parties_revision').on(table.userId, table.revision),
    index('ledger_parties_name').on(table.userId, table.nameKey, table.id),
    index('ledger_parties_account').on(table.accountId).where(isNotNull(table.accountId)),
  ],
);
export type PartyRow = typeof ledgerParties.$inferSelect;

export const saudas = pgTable(
  'saudas',
  {
    ...syncedColumns,
    number: integer().notNull(),
    voided: boolean().notNull(),
    date: date().notNull(),
    sellerId: uuid().notNull(),
    buyerId: uuid().notNull(),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    quantity: quantityColumn().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    bags: integer(),
    pricePerUnit: paiseColumn().notNull(),
    terms: text(),
    sellerBrokerage: jsonb().$type<ChargeRate>(),
    buyerBrokerage: jsonb().$type<ChargeRate>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    unique('saudas_number').on(table.userId, table.number),
    index('saudas_revision').on(table.userId, table.revision),
    index('saudas_newest').on(table.userId, table.date, table.number),
    index('saudas_commodity').on(table.commodityId),
  ],
);
export type SaudaRow = typeof saudas.$inferSelect;

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...syncedColumns,
    number: integer().notNull(),
    voided: boolean().notNull(),
    partyId: uuid(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    amount: paiseColumn().notNull(),
    date: date().notNull(),
    note: text(),
    tradeId: uuid().references(() => trades.id),
    billNumber: text(),
    paymentMode: text({ enum: PAYMENT_MODES }),
    dueDate: date(),
    lot: jsonb().$type<Lot>(),
    receivedOn: date(),
    saudaId: uuid(),
    saudaNumber: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    foreignKey({
      name: 'ledger_entries_party',
      columns: [table.userId, table.partyId],
      foreignColumns: [ledgerParties.userId, ledgerParties.id],
    }).onDelete('cascade'),
    index('ledger_entries_revision').on(table.userId, table.revision),
    index('ledger_entries_newest').on(table.userId, table.date, table.number),
    index('ledger_entries_of_party').on(table.userId, table.partyId, table.date, table.number),
    index('ledger_entries_trade').on(table.tradeId).where(isNotNull(table.tradeId)),
    check('ledger_entries_amount', sql`${table.amount} > 0`),
  ],
);
export type EntryRow = typeof ledgerEntries.$inferSelect;

/** What an entry or a sauda said before each edit or void. `id` is that record's. */
export const bookHistory = pgTable(
  'book_history',
  {
    ...ownedColumns,
    revision: bigint({ mode: 'number' }).notNull(),
    replacedAt: instantColumn().notNull(),
    record: jsonb().$type<Entry | Sauda>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id, table.revision] })],
);
