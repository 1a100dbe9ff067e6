import { sql } from 'drizzle-orm';
import { boolean, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { COMMODITY_CATEGORIES } from '@tarazu/domain/catalogue';
import { PRICE_UNITS } from '@tarazu/domain/units';
import { idColumn } from './columns';

export const commodities = pgTable(
  'commodities',
  {
    id: idColumn(),
    name: text().notNull(),
    nameHi: text().notNull(),
    /** Its Hindi name is only a transliteration. */
    needsHindiName: boolean().notNull().default(false),
    otherNames: text().array().notNull().default([]),
    category: text({ enum: COMMODITY_CATEGORIES }).notNull(),
    unit: text({ enum: PRICE_UNITS }).notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [uniqueIndex('commodities_name').on(sql`lower(${table.name})`)],
);

export const mandis = pgTable(
  'mandis',
  {
    id: idColumn(),
    name: text().notNull(),
    nameHi: text(),
    needsHindiName: boolean().notNull().default(false),
    otherNames: text().array().notNull().default([]),
    state: text().notNull(),
    /** Empty where the mandi came from a file that names no districts. */
    district: text().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [uniqueIndex('mandis_place_name').on(table.state, table.district, sql`lower(${table.name})`)],
);

/** Where a mandi was listed before it was moved or merged, since portals go on naming it there. */
export const formerMandis = pgTable(
  'former_mandis',
  {
    state: text().notNull(),
    district: text().notNull(),
    name: text().notNull(),
    mandiId: uuid()
      .notNull()
      .references(() => mandis.id),
  },
  (table) => [primaryKey({ columns: [table.state, table.district, table.name] })],
);

/** An address in a file that was taken to be a mandi listed otherwise. Its prices carry its id, so it can be taken back. */
export const mandiJoins = pgTable('mandi_joins', {
  id: idColumn(),
  name: text().notNull(),
  state: text().notNull(),
  district: text().notNull(),
  mandiId: uuid()
    .notNull()
    .references(() => mandis.id),
  /** By an admin, or by the shipped list. */
  isConfirmed: boolean().notNull(),
});

/** Staff's corrections. Any other variety's Hindi is worked out as it is read. */
export const varietyNames = pgTable('variety_names', {
  varietyKey: text().primaryKey(),
  nameHi: text().notNull(),
});
