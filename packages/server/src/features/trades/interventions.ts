// What happens to deals when something outside the market does. Each runs in its caller's transaction.
import type { Column, SQL } from 'drizzle-orm';
import type { Transaction } from '../../platform/db';
import type { Change } from './change';

import { and, eq, inArray, isNull, ne, not, or, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { isLive } from '@tarazu/domain/trades';
import { negotiations, tradeIsLive, trades } from '../../schema/trades';
import { noBlockBetween } from './access';
import { announceHandOver } from './alerts/announce';
import { isOneOf, lockTrade, lockTrades } from './change';
import { withdrawThreads } from './negotiations/answers';
import { threadStands } from './negotiations/bids';
import { cancelDeals, moveTrades } from './status';

function hasActiveThread(tx: Transaction, counterpartyId: string): SQL {
  const active = and(eq(negotiations.counterpartyId, counterpartyId), eq(negotiations.status, 'active'));
  // As an array, so that the planner can use an index on each side of an OR.
  return sql`${trades.id} = any(array${tx.select({ id: negotiations.tradeId }).from(negotiations).where(active)})`;
}

/** Closes a user's live trades and withdraws their offers. Agreed deals go on. */
export async function closeLiveDealsOf(change: Change, userId: string): Promise<void> {
  const involved = or(eq(trades.ownerId, userId), hasActiveThread(change.tx, userId));
  const locked = await lockTrades(change.tx, and(tradeIsLive, involved));
  const [owned, bidOn] = partition(locked, ({ ownerId }) => ownerId === userId);
  await moveTrades(change, owned, { status: 'closed' });
  await withdrawThreads(change, bidOn, eq(negotiations.counterpartyId, userId));
}

export async function endThreadsBetween(change: Change, oneId: string, otherId: string): Promise<void> {
  const between = or(
    and(eq(trades.ownerId, oneId), hasActiveThread(change.tx, otherId)),
    and(eq(trades.ownerId, otherId), hasActiveThread(change.tx, oneId)),
  );
  const locked = await lockTrades(change.tx, between);
  await withdrawThreads(change, locked, inArray(negotiations.counterpartyId, [oneId, otherId]));
}

/** Closes a live trade or cancels an agreed one. Any other is left as it is. */
export async function closeTradeAsAdmin(change: Change, tradeId: string): Promise<void> {
  const trade = await lockTrade(change.tx, tradeId);
  if (trade.status === 'agreed') await cancelDeals(change, [trade]);
  if (isLive(trade.status)) await moveTrades(change, [trade], { status: 'closed' });
}

export async function strikeDeal({ platform, tx }: Change, tradeId: string): Promise<void> {
  await tx
    .update(trades)
    .set({ struckAt: platform.now() })
    .where(and(eq(trades.id, tradeId), isNull(trades.struckAt)));
}

export async function moveTradesToCommodity(tx: Transaction, fromId: string, toId: string): Promise<void> {
  await tx.update(trades).set({ commodityId: toId }).where(eq(trades.commodityId, fromId));
}

/**
 * Passes a leaving member's live and agreed deals to an admin of the organisation. Nobody can sit on both sides, so a
 * bid that would put the admin there is withdrawn, and a deal already agreed between the two stays as it is.
 * A bid between the admin and someone with whom they have a block is withdrawn too.
 */
export async function handOverLiveDeals(
  change: Change,
  { orgId, fromUserId, toUserId }: { orgId: string; fromUserId: string; toUserId: string },
): Promise<void> {
  const { tx } = change;
  const posted = and(eq(trades.ownerId, fromUserId), eq(trades.orgId, orgId));
  const won = and(eq(trades.counterpartyId, fromUserId), eq(trades.counterpartyOrgId, orgId));
  const locked = await lockTrades(
    tx,
    and(or(tradeIsLive, eq(trades.status, 'agreed')), or(posted, won, hasActiveThread(tx, fromUserId))),
  );
  const [owned, bidOn] = partition(locked, ({ ownerId }) => ownerId === fromUserId);
  const isLocked = isOneOf(locked);
  const leaversBid = and(eq(negotiations.counterpartyId, fromUserId), eq(negotiations.orgId, orgId));
  const cannotFaceHeir = (userId: Column): SQL | undefined =>
    or(eq(userId, toUserId), not(noBlockBetween(userId, toUserId)));

  await withdrawThreads(change, owned, cannotFaceHeir(negotiations.counterpartyId));
  const clashing = await lockTrades(
    tx,
    and(isLocked, or(cannotFaceHeir(trades.ownerId), hasActiveThread(tx, toUserId))),
  );
  await withdrawThreads(change, clashing, leaversBid);

  const passedTrades = await tx
    .update(trades)
    .set({
      ownerId: toUserId,
      formerOwnerIds: sql`${trades.formerOwnerIds} || ${trades.ownerId}`,
      idempotencyKey: null,
    })
    .where(and(isLocked, posted, sql`${trades.counterpartyId} is distinct from ${toUserId}`))
    .returning({ tradeId: trades.id });
  const elsewhere = bidOn.filter(({ ownerId }) => ownerId !== toUserId);
  const passedBids = await tx
    .update(negotiations)
    .set({ counterpartyId: toUserId })
    .where(and(isOneOf(elsewhere, negotiations.tradeId), leaversBid, threadStands))
    .returning({ tradeId: negotiations.tradeId });
  await tx
    .update(trades)
    .set({ counterpartyId: toUserId })
    .where(and(isLocked, won, ne(trades.ownerId, toUserId)));

  const passed = new Set([...passedTrades, ...passedBids].map(({ tradeId }) => tradeId));
  await announceHandOver(
    change,
    locked.filter(({ id }) => passed.has(id)),
    toUserId,
  );
}
