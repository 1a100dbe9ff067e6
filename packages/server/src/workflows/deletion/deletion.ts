import type { DeletionRequest } from '@tarazu/domain/moderation';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Job } from '#platform/jobs';
import type { RateLimit } from '#platform/limits';
import type { DeletionStep } from './list';

import { getUser, lockUser, recordStaffAction, refuseIfLastAdmin } from '#features/accounts';
import { thinOutBooksOf, warnBookMembersOfDeletion } from '#features/books';
import { closeDeletionRequest, openDeletionRequest, withdrawDeletionRequest } from '#features/moderation';
import { leaveDealsToOrganisation, refuseIfLastOrgAdmin } from '#features/organisations';
import { closeLiveDealsOf } from '#features/trades';
import { erasePersonalData } from '../personalData';
import { listBesideBackups, spreadDeletionJob } from './list';
import { scrubTonight } from './scrubbing';

const SECOND_ERASURE_AFTER_SECONDS = 600;
// One vacuum of a whole erased book would hold everyone up.
const STEPS_PER_VACUUM = 15;
// Each adds lines to the list for good.
const WITHDRAWALS: RateLimit = { name: 'deletion-withdrawals', times: 10, perMinutes: 24 * 60 };

async function eraseBooks({ transaction, engine }: Platform, userId: string): Promise<void> {
  for (let step = 1; await transaction((tx) => thinOutBooksOf(tx, userId)); step++) {
    await (step % STEPS_PER_VACUUM === 0 ? engine.tidy() : engine.giveWay());
  }
}

/**
 * A write that was let in just before the user's sessions ended can land after the erasure, and a kill can leave a
 * part of the books.
 */
export const eraseAgainJob: Job<{ userId: string }> = {
  name: 'erase-again',
  async run(platform, { userId }) {
    await eraseBooks(platform, userId);
    await platform.transaction(async (tx) => {
      await erasePersonalData(platform, tx, userId);
      await scrubTonight(platform, tx);
    });
  },
};

export async function hideUser(platform: Platform, tx: Transaction, userId: string): Promise<DeletionRequest> {
  const user = await lockUser(tx, userId);
  await leaveDealsToOrganisation(platform, tx, user);
  const request = await openDeletionRequest(platform, tx, user);
  await closeLiveDealsOf({ platform, tx, actorId: userId }, userId);
  if (!user.hiddenAt) await warnBookMembersOfDeletion(platform, tx, userId);
  return request;
}

export async function eraseUser(platform: Platform, tx: Transaction, userId: string): Promise<void> {
  await erasePersonalData(platform, tx, userId);
  await platform.jobs.enqueue(tx, eraseAgainJob, { userId }, { startAfter: SECOND_ERASURE_AFTER_SECONDS });
}

type NoteStep = (step: DeletionStep) => Promise<void>;

/** A step is on the list before anyone is told that it is done. Its job reaches the bucket, and outlasts any fault. */
async function withListing<Result>(
  platform: Platform,
  work: (tx: Transaction, note: NoteStep) => Promise<Result>,
): Promise<Result> {
  const taken: DeletionStep[] = [];
  const result = await platform.transaction((tx) =>
    work(tx, (step) => {
      tx.afterCommit(() => taken.push(step));
      return platform.jobs.enqueue(tx, spreadDeletionJob, step);
    }),
  );
  await listBesideBackups(platform, taken).catch((err: unknown) =>
    platform.log.error({ err }, 'a deletion is not yet listed beside the backups'),
  );
  return result;
}

export function requestDeletion(platform: Platform, userId: string): Promise<DeletionRequest> {
  return withListing(platform, async (tx, note) => {
    await refuseIfLastAdmin(tx, userId);
    const user = await getUser(tx, userId);
    await refuseIfLastOrgAdmin(tx, user);
    const request = await hideUser(platform, tx, userId);
    if (!user.hiddenAt) await note({ at: request.requestedAt, step: 'requested', id: userId });
    return request;
  });
}

export async function withdrawDeletion(platform: Platform, userId: string): Promise<void> {
  await platform.limits.spend(WITHDRAWALS, userId);
  return withListing(platform, async (tx, note) => {
    const wasPending = await withdrawDeletionRequest(tx, userId);
    if (wasPending) await note({ at: platform.now().toISOString(), step: 'withdrawn', id: userId });
  });
}

export async function completeDeletion(
  platform: Platform,
  adminId: string,
  requestId: string,
): Promise<DeletionRequest> {
  const at = platform.now();
  const request = await withListing(platform, (tx, note) =>
    closeDeletionRequest(tx, requestId, at, async (userId) => {
      await eraseUser(platform, tx, userId);
      await note({ at: at.toISOString(), step: 'erased', id: userId });
      await recordStaffAction(tx, { action: 'deletion_completed', actorId: adminId, at });
    }),
  );
  await eraseBooks(platform, request.userId);
  return request;
}
