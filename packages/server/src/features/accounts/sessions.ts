import type { SignedIn } from '@tarazu/domain/accounts';
import type { Transaction } from '../../platform/db';
import type { Authenticate } from '../../platform/http';
import type { UserRow } from '../../schema/accounts';

import { randomBytes } from 'node:crypto';

import { and, eq, isNull, sql } from 'drizzle-orm';

import { MS_PER_DAY } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { perPlatform } from '../../platform';
import { sessionChannel, userChannel } from '../../platform/events';
import { sha256 } from '../../platform/hash';
import { sessions, users } from '../../schema/accounts';
import { dataVersions } from '../../schema/platform';
import { toMe } from './users';

/** Long enough for a farmer who opens the app only at each harvest. */
export const SESSION_IDLE_DAYS = 180;

const callerQuery = perPlatform(({ db }) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      language: users.language,
      roleType: users.roleType,
      staffRole: users.staffRole,
      orgId: users.orgId,
      orgRole: users.orgRole,
      hidden: sql<boolean>`${users.hiddenAt} is not null`,
      priceVersion:
        sql`(select coalesce(max(${dataVersions.version}), 0) from ${dataVersions} where ${dataVersions.name} = 'prices')`.mapWith(
          Number,
        ),
      lastSeenAt: sessions.lastSeenAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(users.suspendedAt), isNull(users.deletedAt)),
    )
    .prepare('caller_of_token'),
);

export const authenticate: Authenticate = async (platform, token) => {
  const [caller] = await callerQuery(platform).execute({ tokenHash: sha256(token) });
  if (!caller) return undefined;

  const now = platform.now();
  const idleDays = (now.getTime() - caller.lastSeenAt.getTime()) / MS_PER_DAY;
  if (idleDays >= SESSION_IDLE_DAYS) return undefined;
  if (idleDays >= 1)
    await platform.db.update(sessions).set({ lastSeenAt: now }).where(eq(sessions.id, caller.sessionId));
  return caller;
};

export async function startSession(
  tx: Transaction,
  user: UserRow,
  deviceName: string | null,
  now: Date,
): Promise<SignedIn> {
  if (user.suspendedAt) throw new Refusal('unauthenticated', 'account_suspended');
  const token = randomBytes(32).toString('base64url');
  await tx
    .insert(sessions)
    .values({ userId: user.id, tokenHash: sha256(token), deviceName, createdAt: now, lastSeenAt: now });
  return { token, user: toMe(user) };
}

/** Ends one of a user's sessions, or all of them, and closes their sockets. */
export async function endSessions(tx: Transaction, userId: string, sessionId?: string): Promise<void> {
  const { rowCount } = await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined));
  if (rowCount) tx.publish([sessionId ? sessionChannel(sessionId) : userChannel(userId)], { type: 'session.ended' });
}
