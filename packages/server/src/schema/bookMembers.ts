import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { MEMBER_ROLES } from '@tarazu/domain/books';
import { users } from './accounts';
import { books } from './books';
import { idColumn, instantColumn } from './columns';

const ofBook = {
  bookId: uuid()
    .notNull()
    .references(() => books.id, { onDelete: 'cascade' }),
};

/** Everyone but the owner. */
export const bookMembers = pgTable(
  'book_members',
  {
    ...ofBook,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null once they have left or been removed. */
    role: text({ enum: MEMBER_ROLES }),
  },
  (table) => [primaryKey({ columns: [table.bookId, table.userId] }), index('book_members_user').on(table.userId)],
);

export const bookInvitations = pgTable(
  'book_invitations',
  {
    id: idColumn(),
    ...ofBook,
    contact: text().notNull(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    expiresAt: instantColumn().notNull(),
    /** The owner is not told: a refusal would show that the contact has an account. */
    declinedAt: instantColumn(),
  },
  (table) => [
    unique('book_invitations_book_contact').on(table.bookId, table.contact),
    index('book_invitations_contact').on(table.contact),
  ],
);
