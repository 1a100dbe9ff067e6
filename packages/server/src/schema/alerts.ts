import type { AlertText } from '@tarazu/domain/alerts';
import type { BASE_LANGUAGE, Language } from '@tarazu/domain/format';

import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { ALERT_SWITCHES, ALERT_TOPICS } from '@tarazu/domain/alerts';
import { sessions, users } from './accounts';
import { idColumn, instantColumn } from './columns';

export const alerts = pgTable(
  'alerts',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().notNull(),
    topic: text({ enum: ALERT_TOPICS }).notNull(),
    link: text().notNull(),
    /** In every language that there was when it was raised, so that the list follows a reader who switches. */
    wording: jsonb().$type<Partial<Record<Language, AlertText>> & Record<typeof BASE_LANGUAGE, AlertText>>().notNull(),
    /** Who caused it. It may hold their name or words, so it is erased with them. */
    actorId: uuid(),
    /** Lets the feature that raised it find it again. */
    cause: text(),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
    /** When to try mail or SMS. Null once a device has it, and for most kinds. */
    fallbackDueAt: instantColumn(),
    fallbackSentAt: instantColumn(),
  },
  (table) => [
    index('alerts_of_user').on(table.userId, table.createdAt, table.id),
    index('alerts_by_age').on(table.createdAt),
    index('alerts_fallback_due').on(table.fallbackDueAt).where(isNotNull(table.fallbackDueAt)),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

export const mutedAlertTopics = pgTable(
  'muted_alert_topics',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    topic: text({ enum: ALERT_SWITCHES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.topic] })],
);

/** A device lasts as long as its session, so signing out stops its pushes. */
export const pushDevices = pgTable('push_devices', {
  pushToken: idColumn(),
  sessionId: uuid('session_id')
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});

/** A push is held from the moment it is sent until the device says that it has it. */
export const heldPushes = pgTable(
  'held_pushes',
  {
    pushToken: uuid()
      .notNull()
      .references(() => pushDevices.pushToken, { onDelete: 'cascade' }),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.pushToken, table.alertId] }), index('held_pushes_alert').on(table.alertId)],
);
