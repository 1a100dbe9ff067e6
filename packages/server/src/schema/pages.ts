import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instantColumn } from './columns';
import { trades } from './trades';

/** One row. A trigger raises the catalogue's version when it changes, so every process knows at once. */
export const publicSite = pgTable('public_site', {
  id: boolean().primaryKey().default(true),
  isOpen: boolean().notNull(),
});

/** What a commodity or mandi was called before a rename, a move or a merge. Triggers write it. */
export const formerNames = pgTable(
  'former_names',
  {
    subjectId: uuid().notNull(),
    name: text().notNull(),
    /** Empty for a commodity, as is the district. */
    state: text().notNull(),
    district: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectId, table.name, table.state, table.district] })],
);

export const tradeLinks = pgTable('trade_links', {
  tradeId: uuid()
    .primaryKey()
    .references(() => trades.id, { onDelete: 'cascade' }),
  /** Random, because every signed-in user knows the trade's id. */
  key: text().notNull().unique(),
  sharedAt: instantColumn().notNull(),
});
