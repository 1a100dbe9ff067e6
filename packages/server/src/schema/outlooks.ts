import type { OutlookScore } from '@tarazu/domain/outlooks';

import { bigint, boolean, date, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { FORECAST_DIRECTIONS } from '@tarazu/domain/content';
import { commodities } from './catalogue';
import { paiseColumn } from './columns';

/** Stands where a series id would, for a commodity's all-India level. */
export const LEVEL_SERIES = 0;

const ofCommodity = {
  commodityId: uuid()
    .notNull()
    .references(() => commodities.id, { onDelete: 'cascade' }),
};

const forecastColumns = {
  ...ofCommodity,
  seriesId: integer().notNull(),
  horizonDays: integer().notNull(),
  baseDate: date().notNull(),
  basePrice: paiseColumn().notNull(),
  low: paiseColumn().notNull(),
  middle: paiseColumn().notNull(),
  high: paiseColumn().notNull(),
};

/** What users see now. A refresh replaces all of a commodity's rows. */
export const outlooks = pgTable(
  'outlooks',
  {
    ...forecastColumns,
    direction: text({ enum: FORECAST_DIRECTIONS }).notNull(),
    modelled: boolean().notNull(),
    trial: jsonb().$type<OutlookScore>(),
    record: jsonb().$type<OutlookScore>(),
  },
  (table) => [primaryKey({ columns: [table.commodityId, table.seriesId, table.horizonDays] })],
);

/** The outlooks that the record is scored on. */
export const outlookCalls = pgTable('outlook_calls', forecastColumns, (table) => [
  primaryKey({
    name: 'outlook_calls_key',
    columns: [table.commodityId, table.seriesId, table.horizonDays, table.baseDate],
  }),
]);

/** The totals of calls that release 0.1.0 scored and did not keep. They stay part of the record. */
export const closedScores = pgTable(
  'outlook_records',
  {
    ...ofCommodity,
    ofLevel: boolean().notNull(),
    horizonDays: integer().notNull(),
    forecasts: integer().notNull(),
    inRange: integer().notNull(),
    miss: paiseColumn().notNull(),
    lastPriceMiss: paiseColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.commodityId, table.ofLevel, table.horizonDays] })],
);

/** The version of each commodity's prices that its outlooks were made from. */
export const outlookRefreshes = pgTable(
  'outlook_refreshes',
  { ...ofCommodity, version: bigint({ mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.commodityId] })],
);
