import { index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { TRADE_SIDES } from '@tarazu/domain/trades';
import { users } from './accounts';
import { commodities } from './catalogue';
import { idColumn, instantColumn, paiseColumn } from './columns';
import { trades } from './trades';

/** The Market's filters, where null means any. Ranges are in quintals, or in a litre commodity's litres. */
export const savedSearches = pgTable(
  'saved_searches',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    side: text({ enum: TRADE_SIDES }).notNull(),
    commodityId: uuid().references(() => commodities.id, { onDelete: 'cascade' }),
    state: text(),
    district: text(),
    minQuantity: numeric({ mode: 'number' }),
    maxQuantity: numeric({ mode: 'number' }),
    minPrice: paiseColumn(),
    maxPrice: paiseColumn(),
    q: text(),
    /** `q` as a `tsquery`, so that one statement tries a trade against every search. */
    textQuery: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('saved_searches_user').on(table.userId),
    index('saved_searches_goods').on(table.commodityId, table.side, table.state),
  ],
);
export type SavedSearchRow = typeof savedSearches.$inferSelect;

/** Posts and edits that have yet to be tried against the saved searches. */
export const tradesToMatch = pgTable('trades_to_match', {
  id: idColumn(),
  tradeId: uuid()
    .notNull()
    .references(() => trades.id, { onDelete: 'cascade' }),
});
