import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import {
  DELETION_STATUSES,
  REPORT_REASONS,
  REPORT_REMEDIES,
  REPORT_STATUSES,
  STAFF_ACTIONS,
} from '@tarazu/domain/moderation';
import { users } from './accounts';
import { idColumn, instantColumn } from './columns';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index('blocks_blocked').on(table.blockedId)],
);

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reportedUserId: uuid()
      .notNull()
      .references(() => users.id),
    tradeId: uuid(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull().default(''),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    remedies: text({ enum: REPORT_REMEDIES }).array().notNull().default([]),
    createdAt: instantColumn().notNull(),
    decidedAt: instantColumn(),
  },
  (table) => [
    index('reports_queue').on(table.status, table.createdAt, table.id),
    index('reports_open_by_trade')
      .on(table.tradeId)
      .where(sql`${table.status} = 'open'`),
    index('reports_reporter').on(table.reporterId),
    index('reports_reported_user').on(table.reportedUserId),
  ],
);

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .unique('deletion_requests_user')
      .references(() => users.id),
    status: text({ enum: DELETION_STATUSES }).notNull().default('pending'),
    requestedAt: instantColumn().notNull(),
    completedAt: instantColumn(),
  },
  (table) => [index('deletion_requests_queue').on(table.status, table.requestedAt, table.id)],
);

/** Names are looked up when the log is read. Its subjects have no foreign keys, so that an entry outlives a merge. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    action: text({ enum: STAFF_ACTIONS }).notNull(),
    /** Null for the operator at the command line. */
    actorId: uuid().references(() => users.id),
    at: instantColumn().notNull(),
    userId: uuid(),
    commodityId: uuid(),
    mandiId: uuid(),
    tradeId: uuid(),
    newsPostId: uuid(),
    count: integer(),
  },
  (table) => [
    index('staff_actions_newest').on(table.at, table.id),
    index('staff_actions_actor').on(table.actorId, table.at, table.id),
    index('staff_actions_action').on(table.action, table.at, table.id),
  ],
);
