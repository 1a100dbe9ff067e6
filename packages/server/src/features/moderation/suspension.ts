import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { Refusal } from '@tarazu/domain/messages';
import { endSessions, lockUser, recordStaffAction, refuseIfLastAdmin, storeStanding } from '#features/accounts';
import { closeLiveDealsOf } from '#features/trades';
import { userChannel } from '#platform/events';

export async function suspendUser(platform: Platform, tx: Transaction, adminId: string, userId: string): Promise<void> {
  await refuseIfLastAdmin(tx, userId);
  if (userId === adminId) throw new Refusal('conflict', 'suspend_self');
  if ((await lockUser(tx, userId)).suspendedAt) return;

  const at = platform.now();
  await storeStanding(tx, [userId], { suspendedAt: at });
  await closeLiveDealsOf({ platform, tx }, userId);
  // Their sessions open nothing from now on. They stay on record so that each device can be told why.
  tx.publish([userChannel(userId)], { type: 'session.ended' });
  await recordStaffAction(tx, { action: 'user_suspended', actorId: adminId, at, userId });
}

/** The trades that the suspension closed stay closed. */
export async function reinstateUser(
  platform: Platform,
  tx: Transaction,
  adminId: string,
  userId: string,
): Promise<void> {
  if (!(await lockUser(tx, userId)).suspendedAt) return;
  await storeStanding(tx, [userId], { suspendedAt: null });
  await endSessions(tx, userId);
  await recordStaffAction(tx, { action: 'user_reinstated', actorId: adminId, at: platform.now(), userId });
}
