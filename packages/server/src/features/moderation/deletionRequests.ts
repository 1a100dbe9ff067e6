import type { Day } from '@tarazu/domain/days';
import type { Page } from '@tarazu/domain/input';
import type { DeletionRequest, DeletionRequestsQuery } from '@tarazu/domain/moderation';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Job } from '#platform/jobs';
import type { UserRow } from '#schema/accounts';

import { and, count, eq, lt, min } from 'drizzle-orm';

import { addDays, startOfDay } from '@tarazu/domain/days';
import { orNotFound } from '@tarazu/domain/messages';
import { DELETION_DAYS, DELETION_REMINDER_DAYS, deletionDueDay } from '@tarazu/domain/moderation';
import { storeStanding } from '#features/accounts';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { pagedByTime, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { deletionRequests } from '#schema/moderation';
import { alertAdmins } from './admins';
import { deletionDueAlert, deletionRequestedAlert } from './alertKinds';

type RequestRow = typeof deletionRequests.$inferSelect;

const isPending = eq(deletionRequests.status, 'pending');

function toDeletionRequest(request: RequestRow, user?: UserRow): DeletionRequest {
  return {
    ...request,
    name: user?.name ?? null,
    contact: user?.contact ?? null,
    requestedAt: request.requestedAt.toISOString(),
    dueOn: deletionDueDay(request.requestedAt),
    completedAt: request.completedAt?.toISOString() ?? null,
  };
}

/** Hides the user. Asking again returns the first request, so the deadline does not move. */
export async function openDeletionRequest(
  platform: Platform,
  tx: Transaction,
  user: UserRow,
): Promise<DeletionRequest> {
  const [earlier] = await tx.select().from(deletionRequests).where(eq(deletionRequests.userId, user.id));
  if (earlier) return toDeletionRequest(earlier, user);

  const requestedAt = platform.now();
  const request = onlyRow(await tx.insert(deletionRequests).values({ userId: user.id, requestedAt }).returning());
  await storeStanding(tx, [user.id], { hiddenAt: requestedAt });
  await alertAdmins(platform, tx, deletionRequestedAlert, { dueOn: deletionDueDay(requestedAt) }, user.id);
  return toDeletionRequest(request, user);
}

/** Returns whether there was one. */
export async function withdrawDeletionRequest(tx: Transaction, userId: string): Promise<boolean> {
  const { rowCount } = await tx.delete(deletionRequests).where(and(eq(deletionRequests.userId, userId), isPending));
  if (rowCount) await storeStanding(tx, [userId], { hiddenAt: null });
  return Boolean(rowCount);
}

/** Runs `erase` once, however often the request is completed, and never for one withdrawn meanwhile. */
export async function closeDeletionRequest(
  tx: Transaction,
  id: string,
  completedAt: Date,
  erase: (userId: string) => Promise<void>,
): Promise<DeletionRequest> {
  const [found] = await tx.select().from(deletionRequests).where(eq(deletionRequests.id, id)).for('update');
  const request = orNotFound(found);
  if (request.status === 'done') return toDeletionRequest(request);

  await erase(request.userId);
  const done = await tx
    .update(deletionRequests)
    .set({ status: 'done', completedAt })
    .where(eq(deletionRequests.id, id))
    .returning();
  return toDeletionRequest(onlyRow(done));
}

/** Pending requests are a queue, with the nearest deadline first. */
export async function listDeletionRequests(
  db: Database,
  { status, cursor, limit }: DeletionRequestsQuery,
): Promise<Page<DeletionRequest>> {
  const { after, order } = pagedByTime(
    status === 'pending' ? 'oldest' : 'newest',
    cursor,
    deletionRequests.requestedAt,
    deletionRequests.id,
  );
  const rows = await db
    .select({ request: deletionRequests, user: users })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .where(and(status && eq(deletionRequests.status, status), after))
    .orderBy(...order)
    .limit(limit + 1);
  const requests = rows.map(({ request, user }) => toDeletionRequest(request, user));
  return toPage(requests, limit, ({ requestedAt, id }) => [requestedAt, id]);
}

export async function tallyPendingDeletions(db: Database, dueBy?: Day): Promise<{ count: number; dueOn: Day | null }> {
  const dueInTime = dueBy ? lt(deletionRequests.requestedAt, startOfDay(addDays(dueBy, 1 - DELETION_DAYS))) : undefined;
  const tally = onlyRow(
    await db
      .select({ count: count(), first: min(deletionRequests.requestedAt) })
      .from(deletionRequests)
      .where(and(isPending, dueInTime)),
  );
  return { count: tally.count, dueOn: tally.first && deletionDueDay(tally.first) };
}

export const remindOfDeletionsJob: Job = {
  name: 'remind-of-deletions',
  schedule: '0 10 * * *',
  run: (platform) =>
    platform.transaction(async (tx) => {
      const { count, dueOn } = await tallyPendingDeletions(tx, addDays(todayOn(platform), DELETION_REMINDER_DAYS));
      if (dueOn) await alertAdmins(platform, tx, deletionDueAlert, { count, dueOn });
    }),
};
