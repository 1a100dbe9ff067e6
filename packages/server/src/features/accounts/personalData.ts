import type { Database, Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { sessions, UserRow } from '#schema/accounts';
import type { Blanks, Exported } from '#schema/personalData';

import { eq } from 'drizzle-orm';

import { passkeyChallenges, passkeys, signInCodes, users } from '#schema/accounts';
import { listPasskeys, listSessions } from './devices';
import { endSessions } from './sessions';
import { getUser, toMe } from './users';

const BLANK_USER: Blanks<typeof users, 'id' | 'createdAt' | 'hiddenAt' | 'deletedAt'> = {
  contact: null,
  name: null,
  roleType: null,
  staffRole: 'none',
  mandiLimit: null,
  orgId: null,
  orgRole: null,
  state: null,
  district: null,
  mandiId: null,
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

/** Their mandi is given by name, beside their crops. */
interface AccountExport extends Exported<typeof users, 'mandiId' | 'suspendedAt' | 'deletedAt'> {
  passkeys: Exported<typeof passkeys, 'userId' | 'credentialId' | 'publicKey' | 'counter'>[];
  sessions: Exported<typeof sessions, 'passkeyId' | 'userId' | 'tokenHash'>[];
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
