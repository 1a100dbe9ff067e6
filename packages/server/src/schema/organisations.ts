import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { idColumn, instantColumn } from './columns';

/** A dissolved organisation keeps its row, without name or GST number, because past trades point to it. */
export const organisations = pgTable('organisations', {
  id: idColumn(),
  name: text(),
  gstNumber: text(),
  createdBy: uuid()
    .notNull()
    .references((): AnyPgColumn => users.id),
  createdAt: instantColumn().notNull(),
  dissolvedAt: instantColumn(),
});

/** Addressed to a contact and not to a user, so that it works before sign-up and shows nothing about who has an account. */
export const invitations = pgTable(
  'invitations',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    contact: text().notNull(),
    expiresAt: instantColumn().notNull(),
    /** The organisation is not told: a refusal would show that the contact has an account. */
    declinedAt: instantColumn(),
  },
  (table) => [
    unique('invitations_org_contact').on(table.orgId, table.contact),
    index('invitations_contact').on(table.contact),
  ],
);
