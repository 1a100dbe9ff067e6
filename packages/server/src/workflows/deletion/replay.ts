import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { DeletionStep } from './list';

import { and, eq, isNull, sql } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';

import { thinOutBooksOf } from '#features/books';
import { closeDeletionRequest, withdrawDeletionRequest } from '#features/moderation';
import { users } from '#schema/accounts';
import { deletionRequests } from '#schema/moderation';
import { eraseUser, hideUser } from './deletion';

/** Brings a restored database up to date with the list. Returns how many people it had to erase again. */
export async function replayDeletions(platform: Platform, tx: Transaction, steps: DeletionStep[]): Promise<number> {
  const stepsOf = groupBy(sortBy(steps, ['at']), ({ id }) => id);
  const restored = await tx
    .select({ userId: users.id, pendingSince: deletionRequests.requestedAt })
    .from(users)
    .leftJoin(deletionRequests, eq(deletionRequests.userId, users.id))
    .where(and(sql`${users.id} = any(${sql.param(Object.keys(stepsOf))})`, isNull(users.deletedAt)));
  // Each step keeps its own time, so that no deadline moves.
  const asOf = (instant: string): Platform => ({ ...platform, now: () => new Date(instant) });

  let erasedAgain = 0;
  for (const { userId, pendingSince } of restored) {
    const latest = Object.fromEntries((stepsOf[userId] ?? []).map(({ step, at }) => [step, at]));
    const { erased, requested = erased ?? '', withdrawn = '' } = latest;

    if (pendingSince && pendingSince.toISOString() <= withdrawn) await withdrawDeletionRequest(tx, userId);
    if (!erased && requested <= withdrawn) continue;
    const request = await hideUser(asOf(requested), tx, userId);
    if (!erased) continue;
    await closeDeletionRequest(tx, request.id, new Date(erased), () => eraseUser(asOf(erased), tx, userId));
    while (await thinOutBooksOf(tx, userId));
    erasedAgain++;
  }
  return erasedAgain;
}
