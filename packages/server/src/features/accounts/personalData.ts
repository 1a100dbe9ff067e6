import type { DeviceSession, Me, Passkey } from '@tarazu/domain/accounts';
import type { Database, Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { UserRow } from '#schema/accounts';

import { eq } from 'drizzle-orm';

import { passkeyChallenges, passkeys, signInCodes, users } from '#schema/accounts';
import { listPasskeys, listSessions } from './devices';
import { endSessions } from './sessions';
import { getUser, toMe } from './users';

// Typed as the whole row, so that a column added later does not compile until someone decides what deletion does to it.
const BLANK_USER: Omit<UserRow, 'id' | 'createdAt' | 'hiddenAt' | 'deletedAt'> = {
  contact: null,
  name: null,
  roleType: null,
  staffRole: 'none',
  orgId: null,
  orgRole: null,
  state: null,
  district: null,
  language: 'en',
  ratingAvg: 0,
  ratingCount: 0,
  termsAcceptedAt: null,
  suspendedAt: null,
};

export async function eraseAccount(tx: Transaction, { id, contact }: UserRow, now: Date): Promise<void> {
  await endSessions(tx, id);
  await tx.delete(passkeys).where(eq(passkeys.userId, id));
  await tx.delete(passkeyChallenges).where(eq(passkeyChallenges.userId, id));
  if (contact) await tx.delete(signInCodes).where(eq(signInCodes.contact, contact));
  await tx
    .update(users)
    .set({ ...BLANK_USER, deletedAt: now })
    .where(eq(users.id, id));
}

interface AccountExport extends Me {
  termsAcceptedAt: Date | null;
  passkeys: Passkey[];
  sessions: DeviceSession[];
}

export async function exportAccount(db: Database, { id, sessionId }: Caller): Promise<AccountExport> {
  const user = await getUser(db, id);
  return {
    ...toMe(user),
    termsAcceptedAt: user.termsAcceptedAt,
    passkeys: await listPasskeys(db, id),
    sessions: await listSessions(db, id, sessionId),
  };
}
