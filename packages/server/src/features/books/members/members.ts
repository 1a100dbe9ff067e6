import type { ListedBook, MemberRole } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { Database, Transaction } from '#platform/db';
import type { BookRow } from '#schema/books';
import type { OpenBook } from '../access';

import { randomUUID } from 'node:crypto';

import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { isActive, lockUser, nameUnlessHidden } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { userChannel } from '#platform/events';
import { users } from '#schema/accounts';
import { bookMembers } from '#schema/bookMembers';
import { books } from '#schema/books';
import { listAccess, listMemberIds } from '../access';
import { lockBook } from '../writing';
import { bookAlert } from './alertKinds';

/** The user's own first. */
export async function listBooks(db: Database, userId: string): Promise<ListedBook[]> {
  const open = await listAccess(db, userId);
  const [bookIds, ownerIds] = [open.map(({ bookId }) => bookId), open.map(({ ownerId }) => ownerId)];
  const owners = await db.select().from(users).where(inArray(users.id, ownerIds));
  const members = await db
    .select({ bookId: bookMembers.bookId, id: users.id, name: nameUnlessHidden, role: bookMembers.role })
    .from(bookMembers)
    .innerJoin(users, eq(users.id, bookMembers.userId))
    .where(inArray(bookMembers.bookId, bookIds))
    .orderBy(bookMembers.role, users.name);

  const listed = open.map(({ bookId: id, ownerId, name, role }): ListedBook => {
    const owner = orNotFound(owners.find((user) => user.id === ownerId));
    const others = members.flatMap(({ bookId, ...member }) => (bookId === id ? member : []));
    return {
      id,
      name: name ?? owner.name ?? '',
      role,
      ownerRoleType: owner.roleType,
      closing: owner.hiddenAt !== null,
      members: [{ id: ownerId, name: owner.name, role: 'owner' }, ...others],
    };
  });
  return [...listed.slice(0, 1), ...sortBy(listed.slice(1), ['name', 'id'])];
}

export async function getListedBook(db: Database, userId: string, bookId: string): Promise<ListedBook> {
  return orNotFound((await listBooks(db, userId)).find(({ id }) => id === bookId));
}

export function publishListChange(tx: Transaction, userIds: string[]): void {
  tx.publish(userIds.map(userChannel), { type: 'books.listChanged' });
}

/** Locks the book, as every write to it does, and tells all who were in it. */
function rearrange<Result>(book: OpenBook, work: (tx: Transaction, row: BookRow) => Promise<Result>): Promise<Result> {
  return book.platform.transaction(async (tx) => {
    const row = await lockBook(tx, book);
    publishListChange(tx, [row.ownerId, ...(await listMemberIds(tx, row.id))]);
    return work(tx, row);
  });
}

export function asOwner<Result>(
  book: OpenBook,
  work: (tx: Transaction, row: BookRow) => Promise<Result>,
): Promise<Result> {
  return rearrange(book, (tx, row) => {
    if (row.ownerId !== book.userId) throw new Refusal('forbidden', 'books_owner_only');
    return work(tx, row);
  });
}

const presentMember = (bookId: string, userId: string): SQL | undefined =>
  and(eq(bookMembers.bookId, bookId), eq(bookMembers.userId, userId), isNotNull(bookMembers.role));

async function storeRole(tx: Transaction, bookId: string, userId: string, role: MemberRole | null): Promise<void> {
  orNotFound((await tx.update(bookMembers).set({ role }).where(presentMember(bookId, userId)).returning())[0]);
}

export async function renameBook(book: OpenBook, name: string): Promise<void> {
  await asOwner(book, (tx, { id }) => tx.update(books).set({ name }).where(eq(books.id, id)));
}

export function setMemberRole(book: OpenBook, userId: string, role: MemberRole): Promise<void> {
  return asOwner(book, (tx, { id }) => storeRole(tx, id, userId, role));
}

/** The owner removes anyone else, and a member themselves. */
export function removeMember(book: OpenBook, userId: string): Promise<void> {
  return (userId === book.userId ? rearrange : asOwner)(book, async (tx, { id }) => {
    await storeRole(tx, id, userId, null);
    await raiseAlerts(book.platform, tx, bookAlert('book_membership_ended'), [
      { to: [userId], params: null, actorId: book.userId },
    ]);
  });
}

/** The owner stays on as a munim. If the book was their own, they start a new one. */
export function handOver(book: OpenBook, { userId, name }: { userId: string; name?: string }): Promise<void> {
  return asOwner(book, async (tx, { id: bookId, ownerId, homeOf }) => {
    orNotFound((await tx.delete(bookMembers).where(presentMember(bookId, userId)).returning())[0]);
    if (!isActive(await lockUser(tx, userId))) throw new Refusal('conflict', 'member_unavailable');

    await tx.update(books).set({ ownerId: userId, homeOf: null, name }).where(eq(books.id, bookId));
    await tx.insert(bookMembers).values({ bookId, userId: ownerId, role: 'munim' });
    if (homeOf) await tx.insert(books).values({ id: randomUUID(), ownerId, homeOf });
    await raiseAlerts(book.platform, tx, bookAlert('book_handed_over'), [{ to: [userId], params: null }]);
  });
}
