import { sql } from 'drizzle-orm';
import { bigint, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ORG_ROLES, ROLE_TYPES, STAFF_ROLES } from '@tarazu/domain/accounts';
import { LANGUAGES } from '@tarazu/domain/format';
import { mandis } from './catalogue';
import { idColumn, instantColumn } from './columns';

/** A deleted user stays as a blank row, because completed trades point to it. */
export const users = pgTable(
  'users',
  {
    id: idColumn(),
    contact: text().unique(),
    name: text(),
    roleType: text({ enum: ROLE_TYPES }),
    staffRole: text({ enum: STAFF_ROLES }).notNull().default('none'),
    /** Null for all mandis. */
    mandiLimit: uuid().array(),
    orgId: uuid(),
    orgRole: text({ enum: ORG_ROLES }),
    state: text(),
    district: text(),
    /** Their own mandi. */
    mandiId: uuid().references(() => mandis.id, { onDelete: 'set null' }),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    termsAcceptedAt: instantColumn(),
    suspendedAt: instantColumn(),
    /** When they asked for deletion. */
    hiddenAt: instantColumn(),
    deletedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('users_newest').on(table.createdAt, table.id),
    index('users_mandi').on(table.mandiId),
    index('users_staff')
      .on(table.staffRole)
      .where(sql`${table.staffRole} <> 'none'`),
    index('users_org')
      .on(table.orgId)
      .where(sql`${table.orgId} is not null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text('token_hash').notNull().unique(),
    deviceName: text(),
    /** The passkey that was made on this device, or signed it in. */
    passkeyId: uuid(),
    createdAt: instantColumn().notNull(),
    /** Moves at most once a day. A session expires some months after it. */
    lastSeenAt: instantColumn().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  contact: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instantColumn().notNull(),
  wrongTries: integer().notNull().default(0),
  /** A code sent before this inherits the wrong tries. */
  triesLapseAt: instantColumn().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    credentialId: text('credential_id').notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    deviceName: text(),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn(),
  },
  (table) => [index('passkeys_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challengeHash: text().primaryKey(),
  /** Set when adding a passkey, null when signing in. */
  userId: uuid().references(() => users.id),
  expiresAt: instantColumn().notNull(),
});
