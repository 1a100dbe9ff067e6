import type { Settlement, Truck } from '@tarazu/domain/deliveries';

import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { PARTIES, RECORD_KINDS, RECORD_STATUSES, TRADE_SIDES } from '@tarazu/domain/trades';
import { UNITS } from '@tarazu/domain/units';
import { users } from './accounts';
import { commodities } from './catalogue';
import { idColumn, instantColumn, paiseColumn, quantityColumn } from './columns';
import { trades } from './trades';

/** What one side of a deal states and the other answers. */
export const dealRecords = pgTable(
  'deal_records',
  {
    id: idColumn(),
    tradeId: uuid()
      .notNull()
      .references(() => trades.id),
    kind: text({ enum: RECORD_KINDS }).notNull(),
    truck: jsonb().$type<Truck>(),
    settlement: jsonb().$type<Settlement>(),
    /** How the other side is said to have failed. */
    note: text(),
    status: text({ enum: RECORD_STATUSES }).notNull().default('waiting'),
    revision: integer().notNull().default(1),
    byParty: text({ enum: PARTIES }).notNull(),
    /** All who recorded or corrected it. Its words go when any of them does. */
    authorIds: uuid().array().notNull(),
    objection: text(),
    objectorId: uuid().references(() => users.id),
    createdAt: instantColumn().notNull(),
    statedAt: instantColumn().notNull(),
  },
  (table) => [
    index('deal_records_trade').on(table.tradeId, table.status),
    index('deal_records_authors').using('gin', table.authorIds),
    index('deal_records_objector').on(table.objectorId).where(isNotNull(table.objectorId)),
    index('deal_records_unanswered_failures')
      .on(table.statedAt)
      .where(sql`kind = 'failure' and status = 'waiting'`),
    check(
      'deal_records_kind',
      sql`(kind = 'truck') = (truck is not null) and (kind = 'settlement') = (settlement is not null)`,
    ),
  ],
);

/** Apart from the user's row, which is locked before a trade and so must not be written under one. */
export const trackRecords = pgTable('track_records', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  dealsFulfilled: integer().notNull(),
  dealsFailed: integer().notNull(),
});

export const phoneDeals = pgTable(
  'phone_deals',
  {
    id: idColumn(),
    /** Null once the member who entered an organisation's deal is deleted. */
    userId: uuid().references(() => users.id),
    orgId: uuid(),
    side: text({ enum: TRADE_SIDES }).notNull(),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    partyName: text().notNull(),
    date: date().notNull(),
    quantity: quantityColumn().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    pricePerUnit: paiseColumn().notNull(),
    deliveredQuantity: quantityColumn().notNull(),
    closed: boolean().notNull(),
  },
  (table) => [
    index('phone_deals_user').on(table.userId, table.date),
    index('phone_deals_org').on(table.orgId, table.date).where(isNotNull(table.orgId)),
  ],
);

export type DealRecordRow = typeof dealRecords.$inferSelect;
