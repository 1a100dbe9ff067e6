import type { DeletionRequest } from '@tarazu/domain/moderation';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';

import { getUser, lockUser, recordStaffAction, refuseIfLastAdmin } from '#features/accounts';
import { closeDeletionRequest, openDeletionRequest } from '#features/moderation';
import { leaveDealsToOrganisation, refuseIfLastOrgAdmin } from '#features/organisations';
import { closeLiveDealsOf } from '#features/trades';
import { erasePersonalData } from '../personalData';

const SECOND_ERASURE_AFTER_SECONDS = 600;

/** A write that was let in just before the user's sessions ended, such as a slow upload, can land after the erasure. */
export const eraseAgainJob: Job<{ userId: string }> = {
  name: 'erase-again',
  run: (platform, { userId }) => platform.transaction((tx) => erasePersonalData(platform, tx, userId)),
};

export function requestDeletion(platform: Platform, userId: string): Promise<DeletionRequest> {
  return platform.transaction(async (tx) => {
    await refuseIfLastAdmin(tx, userId);
    await refuseIfLastOrgAdmin(tx, await getUser(tx, userId));
    const user = await lockUser(tx, userId);
    await leaveDealsToOrganisation(platform, tx, user);
    const request = await openDeletionRequest(platform, tx, user);
    await closeLiveDealsOf({ platform, tx, actorId: userId }, userId);
    return request;
  });
}

export function completeDeletion(platform: Platform, adminId: string, requestId: string): Promise<DeletionRequest> {
  const at = platform.now();
  return platform.transaction((tx) =>
    closeDeletionRequest(tx, requestId, at, async (userId) => {
      await erasePersonalData(platform, tx, userId);
      await platform.jobs.enqueue(tx, eraseAgainJob, { userId }, { startAfter: SECOND_ERASURE_AFTER_SECONDS });
      await recordStaffAction(tx, { action: 'deletion_completed', actorId: adminId, at });
    }),
  );
}
