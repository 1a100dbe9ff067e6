import type { ReceivedInvitation, SentInvitation } from '@tarazu/domain/organisations';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Caller } from '#platform/http';
import type { RateLimit } from '#platform/limits';

import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { INVITATION_DAYS, MAX_ORGANISATION_SIZE } from '@tarazu/domain/organisations';
import { raiseAlerts } from '#features/alerts';
import { onlyRow } from '#platform/db';
import { users } from '#schema/accounts';
import { invitations, organisations } from '#schema/organisations';
import { memberJoinedAlert } from './alertKinds';
import { deliverInvitationJob, INVITATION_CHANNELS } from './invitationDelivery';
import { admitMember } from './members';
import { activeAdminIds, lockRoster, orgIdOf } from './roster';

const PER_SENDER: RateLimit = { name: 'invitations', times: 100, perMinutes: 24 * 60 };
const PER_SENDER_AND_CONTACT: RateLimit = { name: 'invitations-contact', times: 3, perMinutes: 24 * 60 };

/** Invitations of every sort share these limits. */
export async function spendInvitation({ limits }: Platform, senderId: string, contact: string): Promise<void> {
  await limits.spend(PER_SENDER_AND_CONTACT, `${senderId} ${contact}`);
  await limits.spend(PER_SENDER, senderId);
}

function toSentInvitation({ id, contact, expiresAt }: typeof invitations.$inferSelect): SentInvitation {
  return { id, contact, expiresAt: expiresAt.toISOString() };
}

/** The invitations that this user can still answer. */
function awaitingAnswerFrom(userId: string, now: Date): SQL | undefined {
  return and(
    sql`${invitations.contact} = (select ${users.contact} from ${users} where ${users.id} = ${userId})`,
    gt(invitations.expiresAt, now),
    isNull(invitations.declinedAt),
  );
}

export async function listSentInvitations(db: Database, orgId: string, now: Date): Promise<SentInvitation[]> {
  const rows = await db
    .select()
    .from(invitations)
    .where(and(eq(invitations.orgId, orgId), gt(invitations.expiresAt, now)))
    .orderBy(desc(invitations.expiresAt));
  return rows.map(toSentInvitation);
}

/** Never looks at whether the contact has an account, so neither the answer nor its timing can show it. */
export async function invite(platform: Platform, admin: Caller, contact: string): Promise<SentInvitation> {
  await spendInvitation(platform, admin.id, contact);
  const orgId = orgIdOf(admin);

  return platform.transaction(async (tx) => {
    const now = platform.now();
    const roster = await lockRoster(tx, orgId);
    orNotFound(roster.find(({ id }) => id === admin.id));
    if (roster.some((member) => member.contact === contact)) {
      throw new Refusal('conflict', 'member_already', { field: 'contact' });
    }
    const othersInvited = (await listSentInvitations(tx, orgId, now)).filter((sent) => sent.contact !== contact);
    if (roster.length + othersInvited.length >= MAX_ORGANISATION_SIZE) {
      throw new Refusal('conflict', 'organisation_full', { params: { limit: MAX_ORGANISATION_SIZE } });
    }

    const fresh = { expiresAt: daysAfter(now, INVITATION_DAYS), declinedAt: null };
    const invitation = await tx
      .insert(invitations)
      .values({ orgId, contact, ...fresh })
      .onConflictDoUpdate({ target: [invitations.orgId, invitations.contact], set: fresh })
      .returning()
      .then(onlyRow);
    for (const channel of INVITATION_CHANNELS) {
      await platform.jobs.enqueue(tx, deliverInvitationJob, { invitationId: invitation.id, channel });
    }
    return toSentInvitation(invitation);
  });
}

export async function revokeInvitation(db: Database, admin: Caller, id: string): Promise<void> {
  const [revoked] = await db
    .delete(invitations)
    .where(and(eq(invitations.id, id), eq(invitations.orgId, orgIdOf(admin))))
    .returning();
  orNotFound(revoked);
}

export async function listReceivedInvitations(db: Database, userId: string, now: Date): Promise<ReceivedInvitation[]> {
  const rows = await db
    .select({
      id: invitations.id,
      name: organisations.name,
      gstNumber: organisations.gstNumber,
      expiresAt: invitations.expiresAt,
    })
    .from(invitations)
    .innerJoin(organisations, eq(organisations.id, invitations.orgId))
    .where(awaitingAnswerFrom(userId, now))
    .orderBy(desc(invitations.expiresAt));
  return rows.map((row) => ({ ...row, name: row.name ?? '', expiresAt: row.expiresAt.toISOString() }));
}

export function acceptInvitation(platform: Platform, userId: string, id: string): Promise<void> {
  const thisOne = and(eq(invitations.id, id), awaitingAnswerFrom(userId, platform.now()));
  return platform.transaction(async (tx) => {
    const [invitation] = await tx.select().from(invitations).where(thisOne);
    const roster = invitation ? await lockRoster(tx, invitation.orgId) : [];
    // It may have been revoked, or the organisation dissolved, while this waited for the lock.
    const [used] = await tx.delete(invitations).where(thisOne).returning();
    if (!used) throw new Refusal('missing', 'invitation_gone');

    await admitMember(tx, used.orgId, userId, 'member');
    await raiseAlerts(platform, tx, memberJoinedAlert, [{ to: activeAdminIds(roster), params: null, actorId: userId }]);
  });
}

export async function declineInvitation({ db, now }: Platform, userId: string, id: string): Promise<void> {
  await db
    .update(invitations)
    .set({ declinedAt: now() })
    .where(and(eq(invitations.id, id), awaitingAnswerFrom(userId, now())));
}
