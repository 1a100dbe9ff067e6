import type { SignedIn } from '@tarazu/domain/accounts';
import type { Transaction } from '#platform/db';
import type { Authenticate } from '#platform/http';
import type { Settings } from '#platform/settings';
import type { UserRow } from '#schema/accounts';

import { randomBytes } from 'node:crypto';

import DataLoader from 'dataloader';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { MS_PER_DAY } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { perPlatform } from '#platform';
import { sessionChannel, userChannel } from '#platform/events';
import { sha256 } from '#platform/hash';
import { sessions, users } from '#schema/accounts';
import { grievanceContactOf, operatorOf } from './legal';
import { toMe } from './users';

/** Long enough for a farmer who opens the app only at each harvest. */
export const SESSION_IDLE_DAYS = 180;

/** Requests that arrive together share one query. It starts after the last of them, so none gets a stale answer. */
const callersOf = perPlatform(({ db }) => {
  const query = db
    .select({
      id: users.id,
      sessionId: sessions.id,
      language: users.language,
      roleType: users.roleType,
      staffRole: users.staffRole,
      mandiLimit: users.mandiLimit,
      orgId: users.orgId,
      orgRole: users.orgRole,
      hidden: sql<boolean>`${users.hiddenAt} is not null`,
      place: { state: users.state, district: users.district, mandiId: users.mandiId },
      suspendedAt: users.suspendedAt,
      lastSeenAt: sessions.lastSeenAt,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        // The subquery hides the list's length, for which PostgreSQL would plan the query again each time.
        sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`,
        isNull(users.deletedAt),
      ),
    )
    .prepare('callers_of_tokens');
  return new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const callers = new Map((await query.execute({ tokenHashes })).map((caller) => [caller.tokenHash, caller]));
      return tokenHashes.map((tokenHash) => callers.get(tokenHash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
});

export const authenticate: Authenticate = async (platform, token, explains) => {
  const caller = await callersOf(platform).load(sha256(token));
  if (caller && explains) refuseIfSuspended(platform.settings, caller);
  if (!caller || caller.suspendedAt) return undefined;

  const now = platform.now();
  const idleDays = (now.getTime() - caller.lastSeenAt.getTime()) / MS_PER_DAY;
  if (idleDays >= SESSION_IDLE_DAYS) return undefined;
  if (idleDays >= 1)
    await platform.db.update(sessions).set({ lastSeenAt: now }).where(eq(sessions.id, caller.sessionId));
  return caller;
};

/** A suspended user cannot reach Profile, so the refusal itself says where to appeal. */
export function refuseIfSuspended(settings: Settings, { suspendedAt }: Pick<UserRow, 'suspendedAt'>): void {
  if (!suspendedAt) return;
  const contact = grievanceContactOf(settings) ?? operatorOf(settings);
  throw new Refusal('unauthenticated', 'account_suspended', { params: { contact } });
}

export async function startSession(
  tx: Transaction,
  user: UserRow,
  deviceName: string | null,
  now: Date,
  passkeyId?: string,
): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insert(sessions)
    .values({ userId: user.id, tokenHash: sha256(token), deviceName, passkeyId, createdAt: now, lastSeenAt: now });
  return { token, user: toMe(user) };
}

/** Ends one of a user's sessions, or all of them, and closes their sockets. */
export async function endSessions(tx: Transaction, userId: string, sessionId?: string): Promise<void> {
  const { rowCount } = await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined));
  if (rowCount) tx.publish([sessionId ? sessionChannel(sessionId) : userChannel(userId)], { type: 'session.ended' });
}
