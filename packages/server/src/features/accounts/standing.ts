import type { Transaction } from '#platform/db';
import type { UserRow } from '#schema/accounts';

import { and, inArray, isNull, sql } from 'drizzle-orm';

import { userChannel } from '#platform/events';
import { users } from '#schema/accounts';

/** Any of these takes a user out of the market, and out of those who can be counted on as admins. */
const STOPS = ['suspendedAt', 'hiddenAt', 'deletedAt'] as const;

export const userIsActive = and(...STOPS.map((stop) => isNull(users[stop])));

export function isActive(user: Pick<UserRow, (typeof STOPS)[number]>): boolean {
  return STOPS.every((stop) => user[stop] === null);
}

export const nameUnlessHidden = sql<string | null>`case when ${users.hiddenAt} is null then ${users.name} end`;

type Standing = Partial<Pick<UserRow, 'orgId' | 'orgRole' | 'suspendedAt' | 'hiddenAt'>>;

/** Stores what organisations and moderation have decided; the rules are theirs. */
export async function storeStanding(tx: Transaction, ids: string[], standing: Standing): Promise<void> {
  await tx.update(users).set(standing).where(inArray(users.id, ids));
  announceStanding(tx, ids);
}

/** Tells their open apps that what they may see has changed. */
export function announceStanding(tx: Transaction, ids: string[]): void {
  tx.publish(ids.map(userChannel), { type: 'standing.changed' });
}
