import type { Weekday } from '@tarazu/domain/desk';

import { boolean, date, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { QUOTED_UNITS } from '@tarazu/domain/desk';
import { commodities, mandis } from './catalogue';
import { idColumn, instantColumn, paiseColumn } from './columns';

/** "This mandi quotes papaya by the kg." */
export const quotedUnits = pgTable(
  'quoted_units',
  {
    id: idColumn(),
    mandiId: uuid()
      .notNull()
      .references(() => mandis.id),
    commodityId: uuid()
      .notNull()
      .references(() => commodities.id),
    unit: text({ enum: QUOTED_UNITS }).notNull(),
    quotedPrice: paiseColumn().notNull(),
    quintalPrice: paiseColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique('quoted_units_pair').on(table.mandiId, table.commodityId)],
);

/** Weekly closing days or one holiday: of a mandi, or else of a state, or else of all India. */
export const closures = pgTable(
  'closures',
  {
    id: idColumn(),
    mandiId: uuid().references(() => mandis.id),
    state: text(),
    weekdays: text().array().$type<Weekday[]>(),
    name: text(),
    nameHi: text(),
    firstDay: date(),
    lastDay: date(),
  },
  (table) => [index('closures_mandi').on(table.mandiId)],
);

/** Written before a merge starts, so that one cut short is finished, and kept, so that old links follow it. */
export const merges = pgTable('merges', {
  fromId: uuid().primaryKey(),
  intoId: uuid().notNull(),
  field: text({ enum: ['mandiId', 'commodityId'] }).notNull(),
  isDone: boolean().notNull().default(false),
});

/** Days whose prices have moved, and whose summaries are still to be worked out again. */
export const staleDays = pgTable('stale_days', { commodityId: uuid().notNull(), date: date().notNull() }, (table) => [
  primaryKey({ columns: [table.commodityId, table.date] }),
]);
