import type { Column, SQL } from 'drizzle-orm';
import type { TradeChange } from './change';

import { and, eq, gte, ne, not, or, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { todayOn } from '#platform';
import { negotiations, trades } from '#schema/trades';
import { noBlockBetween } from './access';
import { announceHandOver } from './alerts/announce';
import { refreshPanels } from './alerts/panels';
import { isOneOf, lockTrades } from './change';
import { tradeIsFilled, tradeIsLiveOn } from './conditions';
import { withdrawThreads } from './negotiations/answers';
import { hasActiveThread, threadStands } from './negotiations/bids';
import { handOverPhoneDeals } from './position/phoneDeals';

/**
 * Passes a leaving member's live and agreed deals to an admin of the organisation. Nobody can sit on both sides, so a
 * bid that would put the admin there is withdrawn, and a deal already agreed between the two stays as it is.
 * A bid between the admin and someone with whom they have a block is withdrawn too.
 */
export async function handOverLiveDeals(
  change: TradeChange,
  { orgId, fromUserId, toUserId }: { orgId: string; fromUserId: string; toUserId: string },
): Promise<void> {
  const { platform, tx } = change;
  const posted = and(eq(trades.ownerId, fromUserId), eq(trades.orgId, orgId));
  const won = and(eq(trades.counterpartyId, fromUserId), eq(trades.counterpartyOrgId, orgId));
  const today = todayOn(platform);
  const mayReopen = and(tradeIsFilled, gte(trades.validUntil, today));
  const unfinished = or(tradeIsLiveOn(today), eq(trades.status, 'agreed'), mayReopen);
  const locked = await lockTrades(tx, and(unfinished, or(posted, won, hasActiveThread(tx, fromUserId))));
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
  await handOverPhoneDeals(tx, orgId, fromUserId, toUserId);
  await refreshPanels(tx, [{ orgId }]);

  const passed = new Set([...passedTrades, ...passedBids].map(({ tradeId }) => tradeId));
  await announceHandOver(
    change,
    locked.filter(({ id }) => passed.has(id)),
    fromUserId,
    toUserId,
  );
}
