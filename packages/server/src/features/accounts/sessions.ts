import type { SignedIn } from '@tarazu/domain/accounts';
import type { Transaction } from '#platform/db';
import type { Authenticate } from '#platform/http';
import type { Settings } from '#platform/settings';
import type { UserRow } from '#schema/accounts';

import { randomBytes } from 'node:crypto';

import { and, eq, isNull, sql } from 'drizzle-orm';

import { MS_PER_DAY } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { perPlatform } from '#platform';
import { inRounds } from '#platform/db';
import { sessionChannel, userChannel } from '#platform/events';
import { sha256 } from '#platform/hash';
import { signInNeeded } from '#platform/http';
import { sessions, users } from '#schema/accounts';
import { grievanceContactOf, operatorOf } from './legal';
import { toMe } from './users';

/** Long enough for a farmer who opens the app only at each harvest. */
export const SESSION_IDLE_DAYS = 180;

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
  return inRounds(
    async (tokenHashes: string[]) =>
      new Map((await query.execute({ tokenHashes })).map((caller) => [caller.tokenHash, caller])),
  );
});

export const authenticate: Authenticate = async (platform, token) => {
  const tokenHash = sha256(token);
  const caller = (await callersOf(platform)(tokenHash)).get(tokenHash);
  if (!caller) return signInNeeded();
  if (caller.suspendedAt) return suspension(platform.settings);

  const now = platform.now();
  const idleDays = (now.getTime() - caller.lastSeenAt.getTime()) / MS_PER_DAY;
  if (idleDays >= SESSION_IDLE_DAYS) return signInNeeded();
  if (idleDays >= 1)
    await platform.db.update(sessions).set({ lastSeenAt: now }).where(eq(sessions.id, caller.sessionId));
  return caller;
};

/** A suspended user cannot reach Profile, so the refusal itself says where to appeal. */
function suspension(settings: Settings): Refusal {
  const contact = grievanceContactOf(settings) ?? operatorOf(settings);
  return new Refusal('unauthenticated', 'account_suspended', { params: { contact } });
}

export function refuseIfSuspended(settings: Settings, { suspendedAt }: Pick<UserRow, 'suspendedAt'>): void {
  if (suspendedAt) throw suspension(settings);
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
