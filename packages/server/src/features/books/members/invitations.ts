import type { NewBookInvitation, ReceivedBookInvitation, SentBookInvitation } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Job } from '#platform/jobs';
import type { OpenBook } from '../access';

import { and, desc, eq, gt, isNull, lt, sql } from 'drizzle-orm';

import { MAX_BOOK_MEMBERS } from '@tarazu/domain/books';
import { daysAfter } from '@tarazu/domain/days';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { INVITATION_DAYS } from '@tarazu/domain/organisations';
import { findUserByContact } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { INVITATION_CHANNELS, sendInvitation, spendInvitation } from '#features/organisations';
import { onlyRow } from '#platform/db';
import { users } from '#schema/accounts';
import { bookInvitations, bookMembers } from '#schema/bookMembers';
import { books } from '#schema/books';
import { blocks } from '#schema/moderation';
import { listMemberIds } from '../access';
import { lockBook } from '../writing';
import { bookAlert } from './alertKinds';
import { asOwner, publishListChange } from './members';

function toSent({ id, contact, role, expiresAt }: typeof bookInvitations.$inferSelect): SentBookInvitation {
  return { id, contact, role, expiresAt: expiresAt.toISOString() };
}

function awaitingAnswerFrom(userId: string, now: Date): SQL | undefined {
  return and(
    sql`${bookInvitations.contact} = (select ${users.contact} from ${users} where ${users.id} = ${userId})`,
    gt(bookInvitations.expiresAt, now),
    isNull(bookInvitations.declinedAt),
  );
}

export async function listSent(db: Database, bookId: string, now: Date): Promise<SentBookInvitation[]> {
  const rows = await db
    .select()
    .from(bookInvitations)
    .where(and(eq(bookInvitations.bookId, bookId), gt(bookInvitations.expiresAt, now)))
    .orderBy(desc(bookInvitations.expiresAt));
  return rows.map(toSent);
}

/** Leaves out those of an owner whom the user has blocked. */
export async function listReceived(db: Database, userId: string, now: Date): Promise<ReceivedBookInvitation[]> {
  const { id, bookId, role, expiresAt } = bookInvitations;
  const ownerName = sql<string>`coalesce(${users.name}, '')`;
  const rows = await db
    .select({ id, bookId, role, expiresAt, name: books.name, ownerName })
    .from(bookInvitations)
    .innerJoin(books, eq(books.id, bookId))
    .innerJoin(users, eq(users.id, books.ownerId))
    .leftJoin(blocks, and(eq(blocks.blockerId, userId), eq(blocks.blockedId, books.ownerId)))
    .where(and(awaitingAnswerFrom(userId, now), isNull(blocks.blockerId)))
    .orderBy(desc(expiresAt));
  return rows.map((row) => ({ ...row, name: row.name ?? row.ownerName, expiresAt: row.expiresAt.toISOString() }));
}

export const deliverBookInvitationJob: Job<{ invitationId: string; channel: (typeof INVITATION_CHANNELS)[number] }> = {
  name: 'deliver-book-invitation',
  async run(platform, { invitationId, channel }) {
    const [invitation] = await platform.db.select().from(bookInvitations).where(eq(bookInvitations.id, invitationId));
    if (!invitation) return;
    if (channel === 'message') return sendInvitation(platform, invitation.contact, 'bookMembers.invitationMail');

    await platform.transaction(async (tx) => {
      const user = await findUserByContact(tx, invitation.contact);
      if (!user || !(await listReceived(tx, user.id, platform.now())).some(({ id }) => id === invitationId)) return;
      await raiseAlerts(platform, tx, bookAlert('book_invitation'), [{ to: [user.id], params: null }]);
      publishListChange(tx, [user.id]);
    });
  },
};

/** An expired invitation holds the contact of someone who may never have agreed to anything. */
export const pruneBookInvitationsJob: Job = {
  name: 'prune-book-invitations',
  schedule: '41 3 * * *',
  run: ({ db, now }) => db.delete(bookInvitations).where(lt(bookInvitations.expiresAt, now())),
};

/** The answer is the same whether or not the contact has an account, unless they are in the book already. */
export async function invite(book: OpenBook, { contact, role }: NewBookInvitation): Promise<SentBookInvitation> {
  const { platform, bookId, userId } = book;
  await spendInvitation(platform, userId, contact);

  return asOwner(book, async (tx) => {
    const now = platform.now();
    const [memberIds, invited] = [await listMemberIds(tx, bookId), await findUserByContact(tx, contact)];
    if (invited && [userId, ...memberIds].includes(invited.id))
      throw new Refusal('conflict', 'book_member_already', { field: 'contact' });
    const othersInvited = (await listSent(tx, bookId, now)).filter((sent) => sent.contact !== contact);
    if (memberIds.length + othersInvited.length >= MAX_BOOK_MEMBERS)
      throw new Refusal('conflict', 'book_full', { params: { limit: MAX_BOOK_MEMBERS } });

    const fresh = { role, expiresAt: daysAfter(now, INVITATION_DAYS), declinedAt: null };
    const invitation = await tx
      .insert(bookInvitations)
      .values({ bookId, contact, ...fresh })
      .onConflictDoUpdate({ target: [bookInvitations.bookId, bookInvitations.contact], set: fresh })
      .returning()
      .then(onlyRow);
    for (const channel of INVITATION_CHANNELS)
      await platform.jobs.enqueue(tx, deliverBookInvitationJob, { invitationId: invitation.id, channel });
    return toSent(invitation);
  });
}

export function revoke(book: OpenBook, id: string): Promise<void> {
  const thisOne = and(eq(bookInvitations.id, id), eq(bookInvitations.bookId, book.bookId));
  return asOwner(book, async (tx) => void orNotFound((await tx.delete(bookInvitations).where(thisOne).returning())[0]));
}

/** Returns the book's id. */
export function accept(platform: Platform, userId: string, id: string): Promise<string> {
  const thisOne = and(eq(bookInvitations.id, id), awaitingAnswerFrom(userId, platform.now()));
  return platform.transaction(async (tx) => {
    const [invitation] = await tx.select().from(bookInvitations).where(thisOne);
    const book = invitation && (await lockBook(tx, { bookId: invitation.bookId, userId }));
    // It may have been revoked while this waited for the lock.
    const [used] = await tx.delete(bookInvitations).where(thisOne).returning();
    if (!book || !used || book.ownerId === userId) throw new Refusal('missing', 'invitation_gone');

    const { bookId, role } = used;
    await tx
      .insert(bookMembers)
      .values({ bookId, userId, role })
      .onConflictDoUpdate({ target: [bookMembers.bookId, bookMembers.userId], set: { role } });
    await raiseAlerts(platform, tx, bookAlert('book_member_joined'), [
      { to: [book.ownerId], params: null, actorId: userId },
    ]);
    publishListChange(tx, [book.ownerId, ...(await listMemberIds(tx, bookId))]);
    return bookId;
  });
}

export async function decline({ db, now }: Platform, userId: string, id: string): Promise<void> {
  await db
    .update(bookInvitations)
    .set({ declinedAt: now() })
    .where(and(eq(bookInvitations.id, id), awaitingAnswerFrom(userId, now())));
}
