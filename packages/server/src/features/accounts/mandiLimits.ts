import type { MandiLimit } from '@tarazu/domain/accounts';
import type { Transaction } from '#platform/db';
import type { UserRow } from '#schema/accounts';
import type { StaffSignature } from './staffLog';

import { arrayContains, eq, inArray, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { users } from '#schema/accounts';
import { mandis } from '#schema/catalogue';
import { recordStaffAction } from './staffLog';
import { announceStanding } from './standing';
import { lockUser } from './users';

/** It can be set before the role is given, so that a local agent never has the run of the whole country. */
export async function setMandiLimit(
  tx: Transaction,
  userId: string,
  mandiIds: MandiLimit,
  by: StaffSignature,
): Promise<UserRow> {
  const mandiLimit = mandiIds && uniq(mandiIds);
  const user = await lockUser(tx, userId);
  if (mandiLimit && user.staffRole === 'admin') throw new Refusal('conflict', 'admin_not_limited');
  if (mandiLimit && (await tx.$count(mandis, inArray(mandis.id, mandiLimit))) < mandiLimit.length) {
    throw new Refusal('invalid', 'mandi_unknown', { field: 'mandiIds' });
  }
  await tx.update(users).set({ mandiLimit }).where(eq(users.id, userId));
  announceStanding(tx, [userId]);
  await recordStaffAction(tx, { action: mandiLimit ? 'analyst_limited' : 'analyst_unlimited', userId, ...by });
  return { ...user, mandiLimit };
}

/** For a merge. */
export async function moveMandiLimits(tx: Transaction, fromId: string, intoId: string): Promise<void> {
  await tx
    .update(users)
    .set({ mandiLimit: sql`array_replace(array_remove(${users.mandiLimit}, ${intoId}), ${fromId}, ${intoId})` })
    .where(arrayContains(users.mandiLimit, [fromId]));
}
