import type { Job } from '#platform/jobs';
import type { TradeChange } from './change';

import { and, eq, inArray, lt, lte, sql } from 'drizzle-orm';

import { addDays, startOfDay } from '@tarazu/domain/days';
import { isDaytime } from '#features/alerts';
import { todayOn } from '#platform';
import { storedAsLive, trades, watchItems } from '#schema/trades';
import { noBlockBetween } from './access';
import { announceComingExpiry } from './alerts/announce';
import { lockTrades } from './change';
import { tradeIsLiveOn } from './conditions';
import { moveTrades } from './status';

// Small enough that the embedded database's one connection is never held for long.
const BATCH_SIZE = 200;

/** Makes a job's `run` from a step that returns how many rows it found. Each step is a transaction. */
function inBatches(step: (change: TradeChange) => Promise<number>): Job['run'] {
  return async (platform) => {
    while (await platform.transaction((tx) => step({ platform, tx })));
  };
}

async function expireSome(change: TradeChange): Promise<number> {
  const isDue = and(storedAsLive, lt(trades.validUntil, todayOn(change.platform)));
  const batch = change.tx.select({ id: trades.id }).from(trades).where(isDue).limit(BATCH_SIZE);
  // The condition is tested again under the lock, since a trade may have been agreed or extended meanwhile.
  const due = await lockTrades(change.tx, and(inArray(trades.id, batch), isDue));
  await moveTrades(change, due, { status: 'expired' });
  return due.length;
}

async function warnSome(change: TradeChange): Promise<number> {
  const { platform, tx } = change;
  if (!isDaytime(platform.now())) return 0;

  const today = todayOn(platform);
  const endsSoon = and(tradeIsLiveOn(today), lte(trades.validUntil, addDays(today, 1)));

  const watchIsDue = and(
    eq(trades.id, watchItems.tradeId),
    endsSoon,
    sql`${watchItems.expiryWarnedFor} is distinct from ${trades.validUntil}`,
    noBlockBetween(watchItems.userId, trades.ownerId),
  );
  const watchBatch = tx.select({ id: watchItems.id }).from(watchItems).innerJoin(trades, watchIsDue).limit(BATCH_SIZE);
  const watched = await tx
    .update(watchItems)
    .set({ expiryWarnedFor: trades.validUntil })
    .from(trades)
    .where(and(inArray(watchItems.id, watchBatch), watchIsDue))
    .returning({ userId: watchItems.userId, trade: trades });

  // An owner who set the date today needs no reminder of it.
  const ownerIsDue = and(
    endsSoon,
    lt(trades.updatedAt, startOfDay(today)),
    sql`${trades.expiryWarnedFor} is distinct from ${trades.validUntil}`,
  );
  const ownerBatch = tx.select({ id: trades.id }).from(trades).where(ownerIsDue).limit(BATCH_SIZE);
  const owned = await tx
    .update(trades)
    .set({ expiryWarnedFor: trades.validUntil })
    .where(inArray(trades.id, ownerBatch.for('no key update', { skipLocked: true })))
    .returning();

  await announceComingExpiry(change, watched, owned);
  return watched.length + owned.length;
}

export const expireTradesJob: Job = { name: 'expire-trades', schedule: '0 * * * *', run: inBatches(expireSome) };
export const warnOfExpiryJob: Job = { name: 'warn-of-expiry', schedule: '5 * * * *', run: inBatches(warnSome) };
