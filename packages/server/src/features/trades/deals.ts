import type { Party } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { TradeRow } from '#schema/trades';
import type { TradeChange } from './change';

import { assertAgreed, otherParty } from '@tarazu/domain/trades';
import { requireParty } from './access';
import { tellOtherParty } from './alerts/announce';
import { cancellationAsked, cancellationDropped, deliveryMarked } from './alerts/dealKinds';
import { lockTrade, updateTrade } from './change';
import { cancelDeals, moveTrades } from './status';

export type DealAct = (platform: Platform, userId: string, tradeId: string) => Promise<void>;

function dealAct(work: (change: TradeChange, trade: TradeRow, party: Party) => Promise<void>): DealAct {
  return (platform, userId, tradeId) =>
    platform.transaction(async (tx) => {
      const trade = await lockTrade(tx, tradeId);
      await work({ platform, tx, actorId: userId }, trade, requireParty(trade, userId));
    });
}

export const markDelivered = dealAct(async (change, trade, party) => {
  if (trade[`${party}DeliveredAt`] && !trade.cancelledAt) return;
  assertAgreed(trade);

  const now = change.platform.now();
  // Saying that the goods have arrived also answers a request to cancel, from either side.
  const mark = { [`${party}DeliveredAt`]: now, cancelRequestedBy: null };
  if (trade[`${otherParty(party)}DeliveredAt`]) {
    return moveTrades(change, [trade], { ...mark, status: 'completed', completedAt: now });
  }
  await tellOtherParty(change, await updateTrade(change.tx, trade.id, mark), deliveryMarked);
});

/** The first party's call asks, and the second's cancels. */
export const consentToCancel = dealAct(async (change, trade, party) => {
  assertAgreed(trade);
  if (trade.cancelRequestedBy === party) return;
  if (trade.cancelRequestedBy) return cancelDeals(change, [trade]);
  await tellOtherParty(change, await updateTrade(change.tx, trade.id, { cancelRequestedBy: party }), cancellationAsked);
});

/** Takes back one's own request to cancel, or declines the other party's. */
export const keepDeal = dealAct(async (change, trade) => {
  assertAgreed(trade);
  if (!trade.cancelRequestedBy) return;
  await tellOtherParty(
    change,
    await updateTrade(change.tx, trade.id, { cancelRequestedBy: null }),
    cancellationDropped,
  );
});
