import { sql } from 'drizzle-orm';
import { check, index, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { PARTIES } from '@tarazu/domain/trades';
import { users } from './accounts';
import { idColumn, instantColumn } from './columns';
import { trades } from './trades';

export const ratings = pgTable(
  'ratings',
  {
    id: idColumn(),
    tradeId: uuid()
      .notNull()
      .references(() => trades.id),
    fromParty: text({ enum: PARTIES }).notNull(),
    /** Null once the author's account is deleted; the stars stay. */
    fromUserId: uuid().references(() => users.id),
    toUserId: uuid()
      .notNull()
      .references(() => users.id),
    stars: smallint().notNull(),
    comment: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('ratings_once_a_side').on(table.tradeId, table.fromParty),
    index('ratings_received').on(table.toUserId, table.createdAt),
    index('ratings_given').on(table.fromUserId),
    check('ratings_stars', sql`stars between 1 and 5`),
  ],
);
