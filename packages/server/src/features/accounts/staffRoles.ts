import type { StaffRole } from '@tarazu/domain/accounts';
import type { StaffAction } from '@tarazu/domain/moderation';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { UserRow } from '#schema/accounts';
import type { StaffSignature } from './staffLog';

import { and, eq } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { lockName } from '#platform/db';
import { signInCodes, users } from '#schema/accounts';
import { issueCode } from './codes';
import { endSessions } from './sessions';
import { recordStaffAction } from './staffLog';
import { announceStanding, userIsActive } from './standing';
import { findOrCreateUser, lockUser } from './users';

const ROLE_ACTIONS: Record<StaffRole, StaffAction> = {
  admin: 'admin_appointed',
  analyst: 'analyst_appointed',
  none: 'staff_role_removed',
};

/** Without this, two admins could each remove the other. It is taken before any user's row. */
function lockAdmins(tx: Transaction): Promise<void> {
  return lockName(tx, 'admins');
}

export async function listAdminIds(db: Database): Promise<string[]> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.staffRole, 'admin'), userIsActive));
  return admins.map(({ id }) => id);
}

/** Call it before anything that would stop this user acting as an admin. */
export async function refuseIfLastAdmin(tx: Transaction, userId: string): Promise<void> {
  await lockAdmins(tx);
  const adminIds = await listAdminIds(tx);
  if (adminIds.length === 1 && adminIds[0] === userId) throw new Refusal('conflict', 'last_admin');
}

export async function setStaffRole(
  tx: Transaction,
  userId: string,
  staffRole: StaffRole,
  by: StaffSignature,
): Promise<UserRow> {
  if (staffRole !== 'admin') await refuseIfLastAdmin(tx, userId);
  const user = await lockUser(tx, userId);
  if (user.staffRole === staffRole) return user;
  if (user.hiddenAt && staffRole !== 'none') throw new Refusal('conflict', 'deletion_pending');

  const mandiLimit = staffRole === 'admin' ? null : user.mandiLimit;
  await tx.update(users).set({ staffRole, mandiLimit }).where(eq(users.id, userId));
  announceStanding(tx, [userId]);
  await recordStaffAction(tx, { action: ROLE_ACTIONS[staffRole], userId, ...by });
  return { ...user, staffRole, mandiLimit };
}

/** Works before the person has signed up, so that their first sign-in already shows the Staff Console. */
export async function appointAnalyst(tx: Transaction, contact: string, by: StaffSignature): Promise<UserRow> {
  await lockAdmins(tx);
  const user = await findOrCreateUser(tx, contact, 'en', by.at);
  return user.staffRole === 'none' ? setStaffRole(tx, user.id, 'analyst', by) : user;
}

/** The operator's way in, which needs no mail server. Returns a sign-in code. */
export function appointAdmin({ transaction, now }: Platform, contact: string): Promise<string> {
  return transaction(async (tx) => {
    const { id, suspendedAt } = await findOrCreateUser(tx, contact, 'en', now());
    if (suspendedAt) await endSessions(tx, id);
    announceStanding(tx, [id]);
    await tx.update(users).set({ staffRole: 'admin', mandiLimit: null, suspendedAt: null }).where(eq(users.id, id));
    await recordStaffAction(tx, { action: 'admin_appointed', userId: id, actorId: null, at: now() });
    await tx.delete(signInCodes).where(eq(signInCodes.contact, contact));
    return issueCode(tx, contact, now());
  });
}
