import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { FINAL_WEIGHTS } from '@tarazu/domain/deliveries';
import {
  DEAL_STATUSES,
  DELIVERY_TERMS,
  LIVE_STATUSES,
  NEGOTIATION_STATUSES,
  PARTIES,
  TRADE_SIDES,
  TRADE_STATUSES,
} from '@tarazu/domain/trades';
import { KG_PER_UNIT, UNITS } from '@tarazu/domain/units';
import { users } from './accounts';
import { commodities } from './catalogue';
import { idColumn, instantColumn, paiseColumn, quantityColumn } from './columns';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

const STANDARD_UNITS_IN_ONE = `case unit ${Object.entries(KG_PER_UNIT)
  .map(([unit, kg]) => `when '${unit}' then ${kg / KG_PER_UNIT.quintal}`)
  .join(' ')} else 1 end`;

const inStandardUnits = (quantity: string): SQL => sql.raw(`${quantity} * ${STANDARD_UNITS_IN_ONE}`);
const perStandardUnit = (price: string): SQL => sql.raw(`round(${price} / ${STANDARD_UNITS_IN_ONE})`);
const statusIn = (statuses: readonly string[]): SQL => sql.raw(`"trades"."status" in ('${statuses.join("', '")}')`);

// The planner uses a partial index only when a query repeats its condition with literals, so queries share these.
export const storedAsLive = statusIn(LIVE_STATUSES);
export const tradeIsDeal = statusIn(DEAL_STATUSES);
export const tradeIsInLitres = sql.raw(`"trades"."unit" = 'litre'`);

export const trades = pgTable(
  'trades',
  {
    id: idColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Members who left the trade to their organisation. They may have written its text, which goes when they do. */
    formerOwnerIds: uuid().array().notNull().default([]),
    /** The owner's organisation when the trade was posted. */
    orgId: uuid(),
    onBehalfOf: text(),
    side: text({ enum: TRADE_SIDES }).notNull(),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    variety: text(),
    moisturePct: numeric({ precision: 5, scale: 2, mode: 'number' }),
    foreignMatterPct: numeric({ precision: 5, scale: 2, mode: 'number' }),
    grade: text(),
    specsNote: text(),
    quantity: quantityColumn().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    pricePerUnit: paiseColumn().notNull(),
    deliveryTerms: text({ enum: DELIVERY_TERMS }).notNull(),
    state: text().notNull(),
    district: text().notNull(),
    paymentTerms: text().notNull(),
    deliverBy: date(),
    tolerancePct: numeric({ precision: 5, scale: 2, mode: 'number' }),
    finalWeight: text({ enum: FINAL_WEIGHTS }).notNull().default('received'),
    creditDays: integer(),
    cashDiscountPct: numeric({ precision: 5, scale: 2, mode: 'number' }),
    validUntil: date().notNull(),
    status: text({ enum: TRADE_STATUSES }).notNull().default('open'),

    /** Goes up with each edit after which offers must be made again. */
    termsVersion: integer().notNull().default(1),
    previousPrice: paiseColumn(),
    priceChangedAt: instantColumn(),
    statusChangedAt: instantColumn(),
    /** The last day of validity of which the owner was warned, so that an extended trade warns again. */
    expiryWarnedFor: date(),

    inParts: boolean().notNull().default(false),
    minQuantity: quantityColumn(),
    /** By its parts, less what they have returned. */
    takenQuantity: quantityColumn().notNull().default(0),
    lastPartAt: instantColumn(),
    partOfId: uuid().references((): AnyPgColumn => trades.id),

    agreedPrice: paiseColumn(),
    agreedQuantity: quantityColumn(),
    agreedAt: instantColumn(),
    counterpartyId: uuid().references(() => users.id),
    /** The accepted negotiation's organisation. */
    counterpartyOrgId: uuid(),
    ownerDeliveredAt: instantColumn(),
    counterpartyDeliveredAt: instantColumn(),
    completedAt: instantColumn(),
    cancelRequestedBy: text({ enum: PARTIES }),
    /** A cancelled deal is closed, and keeps the figures that were agreed. */
    cancelledAt: instantColumn(),
    /** When an admin took the deal out of Price Discovery. */
    struckAt: instantColumn(),
    failedParty: text({ enum: PARTIES }),

    /** Settled, cancelled or failed. */
    settledQuantity: quantityColumn().notNull().default(0),
    // The running account, kept here for totals over many deals. Null until a truck or a settlement is confirmed.
    deliveredQuantity: quantityColumn(),
    pendingQuantity: quantityColumn(),
    payable: paiseColumn(),

    // In quintals and paise a quintal, or in litres, for every filter, sort, median and total.
    standardQuantity: numeric({ precision: 18, scale: 5, mode: 'number' })
      .notNull()
      .generatedAlwaysAs(inStandardUnits('(quantity - taken_quantity)')),
    standardPrice: paiseColumn().notNull().generatedAlwaysAs(perStandardUnit('price_per_unit')),
    agreedStandardQuantity: numeric({ precision: 18, scale: 5, mode: 'number' }).generatedAlwaysAs(
      inStandardUnits('agreed_quantity'),
    ),
    agreedStandardPrice: paiseColumn().generatedAlwaysAs(perStandardUnit('agreed_price')),

    searchWords: text().array().notNull().default([]),
    /** Holds the commodity's id and not its names, which an admin can change. */
    searchVector: tsvector().generatedAlwaysAs(sql`array_to_tsvector(search_words || commodity_id::text)`),
    idempotencyKey: text(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    // Side has two values, so testing it row by row costs less than doubling these for lists of both sides.
    index('trades_market_newest').on(table.createdAt, table.id).where(storedAsLive),
    index('trades_market_price').on(table.standardPrice, table.id).where(storedAsLive),
    index('trades_market_litre_price')
      .on(table.standardPrice, table.id)
      .where(sql`${storedAsLive} and ${tradeIsInLitres}`),
    index('trades_market_quantity').on(table.standardQuantity).where(storedAsLive),
    index('trades_market_commodity').on(table.commodityId, table.createdAt, table.id).where(storedAsLive),
    index('trades_market_commodity_price').on(table.commodityId, table.standardPrice, table.id).where(storedAsLive),
    index('trades_market_state').on(table.state, table.createdAt, table.id).where(storedAsLive),
    index('trades_market_district').on(table.state, table.district, table.createdAt, table.id).where(storedAsLive),
    index('trades_market_search').using('gin', table.searchVector).where(storedAsLive),
    index('trades_expiry').on(table.validUntil).where(storedAsLive),
    index('trades_deals').on(table.commodityId, table.agreedAt).where(tradeIsDeal),
    index('trades_owner').on(table.ownerId, table.status),
    index('trades_counterparty').on(table.counterpartyId, table.status),
    index('trades_org_newest').on(table.orgId, table.createdAt, table.id).where(isNotNull(table.orgId)),
    index('trades_org_status').on(table.orgId, table.status).where(isNotNull(table.orgId)),
    index('trades_org_deals').on(table.orgId, table.agreedAt).where(isNotNull(table.orgId)),
    index('trades_counterparty_org_deals')
      .on(table.counterpartyOrgId, table.agreedAt)
      .where(isNotNull(table.counterpartyOrgId)),
    index('trades_parts').on(table.partOfId).where(isNotNull(table.partOfId)),
    check('trades_never_overfilled', sql`taken_quantity between 0 and quantity`),
    uniqueIndex('trades_idempotency').on(table.ownerId, table.idempotencyKey),
    check('trades_positive', sql`quantity > 0 and price_per_unit > 0`),
    check(
      'trades_deal_is_whole',
      sql`num_nonnulls(agreed_price, agreed_quantity, agreed_at, counterparty_id)
        = case when status in ('agreed', 'completed') or cancelled_at is not null then 4 else 0 end`,
    ),
  ],
);

export const negotiations = pgTable(
  'negotiations',
  {
    id: idColumn(),
    tradeId: uuid()
      .notNull()
      .references(() => trades.id, { onDelete: 'cascade' }),
    counterpartyId: uuid()
      .notNull()
      .references(() => users.id),
    /** The counterparty's organisation when the thread began. */
    orgId: uuid(),
    /** The client of a broker who bids. */
    onBehalfOf: text(),
    status: text({ enum: NEGOTIATION_STATUSES }).notNull().default('active'),
    /** Null while active, and when the thread ended because its trade did. */
    endedBy: text({ enum: PARTIES }),
    entryCount: integer().notNull().default(0),
    /** The position of the newest entry that has a price. */
    latestOfferPosition: integer(),
    ownerUnread: integer().notNull().default(0),
    counterpartyUnread: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    index('negotiations_trade').on(table.tradeId),
    index('negotiations_unread_by_owner')
      .on(table.tradeId)
      .where(sql`owner_unread > 0`),
    index('negotiations_counterparty').on(table.counterpartyId, table.status),
    index('negotiations_org_newest').on(table.orgId, table.createdAt, table.id).where(isNotNull(table.orgId)),
    uniqueIndex('negotiations_one_active')
      .on(table.tradeId, table.counterpartyId)
      .where(sql`status = 'active'`),
    uniqueIndex('negotiations_one_accepted')
      .on(table.tradeId)
      .where(sql`status = 'accepted'`),
  ],
);

/** The entries of a thread. One with no price and quantity is a message. */
export const offers = pgTable(
  'offers',
  {
    id: idColumn(),
    negotiationId: uuid()
      .notNull()
      .references(() => negotiations.id, { onDelete: 'cascade' }),
    /** From 1 within the thread. Clocks can tie or differ between servers, so time does not order entries. */
    position: integer().notNull(),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    fromParty: text({ enum: PARTIES }).notNull(),
    price: paiseColumn(),
    quantity: quantityColumn(),
    message: text().notNull(),
    termsVersion: integer().notNull(),
    idempotencyKey: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('offers_position').on(table.negotiationId, table.position),
    uniqueIndex('offers_idempotency').on(table.fromUserId, table.idempotencyKey),
    check('offers_terms_are_whole', sql`(price is null) = (quantity is null)`),
  ],
);

export const tradeDocuments = pgTable(
  'trade_documents',
  {
    id: idColumn(),
    tradeId: uuid()
      .notNull()
      .references(() => trades.id),
    /** The deal's record of a truck, if this is one of its slips. */
    truckId: uuid(),
    uploadedBy: uuid()
      .notNull()
      .references(() => users.id),
    fileKey: text().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    idempotencyKey: text(),
    uploadedAt: instantColumn().notNull(),
  },
  (table) => [
    index('trade_documents_trade').on(table.tradeId),
    uniqueIndex('trade_documents_file').on(table.fileKey),
    uniqueIndex('trade_documents_idempotency').on(table.uploadedBy, table.idempotencyKey),
  ],
);

export const watchItems = pgTable(
  'watch_items',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tradeId: uuid()
      .notNull()
      .references(() => trades.id, { onDelete: 'cascade' }),
    lastSeenPrice: paiseColumn().notNull(),
    expiryWarnedFor: date(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('watch_items_once').on(table.userId, table.tradeId),
    index('watch_items_trade').on(table.tradeId),
  ],
);

export type TradeRow = typeof trades.$inferSelect;
export type NegotiationRow = typeof negotiations.$inferSelect;
export type OfferRow = typeof offers.$inferSelect;
export type TradeDocumentRow = typeof tradeDocuments.$inferSelect;
