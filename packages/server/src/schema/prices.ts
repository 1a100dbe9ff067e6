import type { Quote } from '@tarazu/domain/prices';

import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { CROSSING_DIRECTIONS } from '@tarazu/domain/prices';
import { users } from './accounts';
import { commodities, mandis } from './catalogue';
import { idColumn, instantColumn, paiseColumn, quantityColumn } from './columns';

// Every price in these tables is for a quintal, or a litre.

/** One file, or one entry in the form: the unit that is undone. */
export const priceBatches = pgTable(
  'price_batches',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    source: text({ enum: ['file', 'entry'] }).notNull(),
    enteredBy: uuid().references(() => users.id),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('price_batches_author').on(table.enteredBy, table.id)],
);

/** A commodity, mandi and variety, with a copy of its latest point. A series without points is removed. */
export const priceSeries = pgTable(
  'price_series',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    // No index covers the columns that change daily, so PostgreSQL can update a row within its page.
    latestDate: date().notNull(),
    minPrice: paiseColumn().notNull(),
    modalPrice: paiseColumn().notNull(),
    maxPrice: paiseColumn().notNull(),
    previousModalPrice: paiseColumn(),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    mandiId: uuid()
      .notNull()
      .references(() => mandis.id),
    arrivalsTonnes: quantityColumn(),
    /** As first written. Empty for no variety. */
    variety: text().notNull(),
    varietyKey: text().notNull(),
  },
  (table) => [
    unique('price_series_key').on(table.commodityId, table.mandiId, table.varietyKey),
    index('price_series_mandi').on(table.mandiId),
  ],
);

/** The one large table, so its rows are narrow, and its columns are ordered to need no padding. */
export const pricePoints = pgTable(
  'price_points',
  {
    seriesId: integer()
      .notNull()
      .references(() => priceSeries.id),
    date: date().notNull(),
    minPrice: paiseColumn().notNull(),
    modalPrice: paiseColumn().notNull(),
    maxPrice: paiseColumn().notNull(),
    /** The batch that last changed the point. Batches are never deleted. */
    batchId: integer().notNull(),
    arrivalsTonnes: quantityColumn(),
    /** The grade of a point that has a single quote. */
    grade: text().notNull(),
    /** Only where several grades made the point. */
    quotes: jsonb().$type<Quote[]>(),
    /** Of a point that has no revisions. */
    origin: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.seriesId, table.date] }),
    index('price_points_batch').on(table.batchId),
    check('price_points_order', sql`0 < min_price and min_price <= modal_price and modal_price <= max_price`),
  ],
);

/** All that was said about a point that was written more than once. An undo replays what is left of it. */
export const priceRevisions = pgTable(
  'price_revisions',
  {
    seriesId: integer().notNull(),
    date: date().notNull(),
    position: integer().notNull(),
    batchId: integer().notNull(),
    quotes: jsonb().$type<Quote[]>().notNull(),
    origin: uuid(),
    hides: integer().notNull().default(0),
    isTyped: boolean().notNull().default(false),
    // The defaults are how revisions from before these columns were applied.
    replacesTyped: boolean().notNull().default(true),
    addsGrades: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.seriesId, table.date, table.position] }),
    index('price_revisions_batch').on(table.batchId),
  ],
);

const dayColumns = {
  commodityId: uuid().notNull(),
  date: date().notNull(),
  levelMandiCount: integer().notNull(),
  level: paiseColumn().notNull(),
  minPrice: paiseColumn(),
  modalPrice: paiseColumn(),
  maxPrice: paiseColumn(),
  mandiCount: integer().notNull(),
  arrivalsTonnes: quantityColumn(),
};

/** A commodity's all-India figures. The six days after a priced day have a level even if they have no spot. */
export const priceDays = pgTable('price_days', dayColumns, (table) => [
  primaryKey({ columns: [table.commodityId, table.date] }),
]);

/** The same for each variety alone, on its priced days only. */
export const varietyDays = pgTable('variety_days', { ...dayColumns, varietyKey: text().notNull() }, (table) => [
  primaryKey({ columns: [table.commodityId, table.varietyKey, table.date] }),
]);

/** Triggers raise a commodity's version at every write to its series, points, days or support prices. */
export const priceVersions = pgTable('price_versions', {
  commodityId: uuid().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

export const supportPrices = pgTable(
  'support_prices',
  {
    id: idColumn(),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    season: text().notNull(),
    effectiveFrom: date().notNull(),
    price: paiseColumn().notNull(),
  },
  (table) => [unique('support_prices_start').on(table.commodityId, table.effectiveFrom)],
);

const followedColumns = {
  id: idColumn(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  commodityId: uuid()
    .notNull()
    .references(() => commodities.id),
  /** Null for all India. */
  mandiId: uuid().references(() => mandis.id),
  /** Null for all varieties. */
  variety: text(),
  createdAt: instantColumn().notNull(),
};

export const pricePins = pgTable('price_pins', followedColumns, (table) => [index('price_pins_user').on(table.userId)]);

export const priceAlerts = pgTable(
  'price_alerts',
  {
    ...followedColumns,
    direction: text({ enum: CROSSING_DIRECTIONS }).notNull(),
    threshold: paiseColumn().notNull(),
    reached: boolean().notNull(),
    /** At a mandi, the keys of the varieties that are past the threshold. Null until they have been judged. */
    reachedVarieties: jsonb().$type<string[]>(),
  },
  (table) => [index('price_alerts_user').on(table.userId), index('price_alerts_commodity').on(table.commodityId)],
);

/** What a user's Prices tab opens on. */
export const priceHomes = pgTable('price_homes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  commodityIds: uuid().array().notNull(),
});
