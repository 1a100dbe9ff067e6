import type { ListedBook, ReceivedBookInvitation } from '@tarazu/domain/books';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { UserRow } from '#schema/accounts';
import type { NoneLeft, Unlisted } from '#schema/personalData';

import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';

import { raiseAlerts } from '#features/alerts';
import { bookInvitations, bookMembers } from '#schema/bookMembers';
import { books } from '#schema/books';
import { bookAlert } from './alertKinds';
import { listReceived } from './invitations';
import { listBooks, publishListChange } from './members';

export type EveryColumnExported = NoneLeft<
  | Unlisted<typeof bookMembers, 'bookId' | 'userId' | 'role'>
  | Unlisted<typeof bookInvitations, 'contact' | 'declinedAt' | keyof ReceivedBookInvitation>
>;

export async function warnBookMembersOfDeletion(platform: Platform, tx: Transaction, ownerId: string): Promise<void> {
  const members = await tx
    .select({ id: bookMembers.userId })
    .from(bookMembers)
    .innerJoin(books, eq(books.id, bookMembers.bookId))
    .where(and(eq(books.ownerId, ownerId), isNotNull(bookMembers.role)));
  const to = members.map(({ id }) => id);
  await raiseAlerts(platform, tx, bookAlert('book_closing'), [{ to, params: null }]);
  publishListChange(tx, [ownerId, ...to]);
}

/** Takes the user out of others' books, and everyone out of theirs, so that nobody writes there while they are erased. */
export async function eraseBookMembershipsOf(tx: Transaction, { id, contact }: UserRow): Promise<void> {
  const owned = tx.select({ id: books.id }).from(books).where(eq(books.ownerId, id));
  const fellows = (await listBooks(tx, id)).flatMap(({ members }) => members.map((member) => member.id));
  publishListChange(tx, fellows);
  await tx.delete(bookMembers).where(or(eq(bookMembers.userId, id), inArray(bookMembers.bookId, owned)));
  await tx
    .delete(bookInvitations)
    .where(or(eq(bookInvitations.contact, contact ?? ''), inArray(bookInvitations.bookId, owned)));
}

export async function exportBookMembershipsOf(
  { db, now }: Platform,
  userId: string,
): Promise<{ books: Pick<ListedBook, 'name' | 'role'>[]; invitations: ReceivedBookInvitation[] }> {
  return {
    books: (await listBooks(db, userId)).map(({ name, role }) => ({ name, role })),
    invitations: await listReceived(db, userId, now()),
  };
}
