import type { StaffRole } from '@tarazu/domain/accounts';
import type { Platform } from '../../platform';
import type { Transaction } from '../../platform/db';
import type { UserRow } from '../../schema/accounts';

import { and, eq, isNull } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { lockName } from '../../platform/db';
import { signInCodes, users } from '../../schema/accounts';
import { issueCode } from './codes';
import { findOrCreateUser } from './users';

/** Call it before anything that would stop this user acting as an admin. */
export async function refuseIfLastAdmin(tx: Transaction, userId: string): Promise<void> {
  // Without the lock, two admins could each remove the other.
  await lockName(tx, 'admins');
  const admins = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.staffRole, 'admin'), isNull(users.suspendedAt), isNull(users.hiddenAt)))
    .limit(2);
  if (admins.length === 1 && admins[0]?.id === userId) throw new Refusal('conflict', 'last_admin');
}

export async function setStaffRole(tx: Transaction, userId: string, staffRole: StaffRole): Promise<UserRow> {
  if (staffRole !== 'admin') await refuseIfLastAdmin(tx, userId);
  const [user] = await tx
    .update(users)
    .set({ staffRole })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  return orNotFound(user);
}

/** The operator's way in, which needs no mail server. Returns a sign-in code. */
export function appointAdmin({ transaction, now }: Platform, contact: string): Promise<string> {
  return transaction(async (tx) => {
    const { id } = await findOrCreateUser(tx, contact, 'en', now());
    await tx.update(users).set({ staffRole: 'admin', suspendedAt: null }).where(eq(users.id, id));
    await tx.delete(signInCodes).where(eq(signInCodes.contact, contact));
    return issueCode(tx, contact, now());
  });
}
