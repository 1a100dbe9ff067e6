// What happens to deals when something outside the market does. Each runs in its caller's transaction.
import type { Transaction } from '#platform/db';
import type { TradeChange } from './change';

import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { isLiveOn } from '@tarazu/domain/trades';
import { todayOn } from '#platform';
import { phoneDeals } from '#schema/deals';
import { negotiations, trades } from '#schema/trades';
import { announceVanishing } from './alerts/announce';
import { lockTrade, lockTrades } from './change';
import { tradeIsLiveOn } from './conditions';
import { withdrawThreads } from './negotiations/answers';
import { hasActiveThread } from './negotiations/bids';
import { moveSearchesToCommodity } from './savedSearches/savedSearches';
import { cancelDeals, moveTrades } from './status';

/** For a user who has just left public view: closes their live trades and withdraws their offers. Agreed deals go on. */
export async function closeLiveDealsOf(change: TradeChange, userId: string): Promise<void> {
  const involved = or(eq(trades.ownerId, userId), hasActiveThread(change.tx, userId));
  const locked = await lockTrades(change.tx, and(tradeIsLiveOn(todayOn(change.platform)), involved));
  const [owned, bidOn] = partition(locked, ({ ownerId }) => ownerId === userId);
  await moveTrades(change, owned, { status: 'closed' });
  await announceVanishing(change, owned);
  await withdrawThreads(change, bidOn, eq(negotiations.counterpartyId, userId));
}

export async function endThreadsBetween(change: TradeChange, oneId: string, otherId: string): Promise<void> {
  const between = or(
    and(eq(trades.ownerId, oneId), hasActiveThread(change.tx, otherId)),
    and(eq(trades.ownerId, otherId), hasActiveThread(change.tx, oneId)),
  );
  const locked = await lockTrades(change.tx, between);
  await withdrawThreads(change, locked, inArray(negotiations.counterpartyId, [oneId, otherId]));
}

/** Closes a live trade or cancels an agreed one. Any other is left as it is. */
export async function closeTradeAsAdmin(change: TradeChange, tradeId: string): Promise<void> {
  const trade = await lockTrade(change.tx, tradeId);
  if (trade.status === 'agreed') await cancelDeals(change, [trade]);
  if (isLiveOn(todayOn(change.platform), trade)) await moveTrades(change, [trade], { status: 'closed' });
}

export async function strikeDeal({ platform, tx }: TradeChange, tradeId: string): Promise<void> {
  await tx
    .update(trades)
    .set({ struckAt: platform.now() })
    .where(and(eq(trades.id, tradeId), isNull(trades.struckAt)));
}

export async function moveTradesToCommodity(tx: Transaction, fromId: string, toId: string): Promise<void> {
  await tx.update(trades).set({ commodityId: toId }).where(eq(trades.commodityId, fromId));
  await tx.update(phoneDeals).set({ commodityId: toId }).where(eq(phoneDeals.commodityId, fromId));
  await moveSearchesToCommodity(tx, fromId, toId);
}
