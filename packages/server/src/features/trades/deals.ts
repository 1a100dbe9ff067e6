import type { Platform } from '#platform';
import type { DealChange } from './fulfilment/records';

import { Refusal } from '@tarazu/domain/messages';
import { assertAgreed, otherParty } from '@tarazu/domain/trades';
import { tellOtherParty } from './alerts/announce';
import { cancellationAsked, cancellationDropped, deliveryMarked } from './alerts/dealKinds';
import { updateTrade } from './change';
import { actOnDeal, contestFailure, withdrawSettlement } from './fulfilment/records';
import { cancelDeals, moveTrades } from './status';

export type DealAct = (platform: Platform, userId: string, tradeId: string) => Promise<void>;

function dealAct(work: (change: DealChange) => Promise<void>): DealAct {
  return (platform, userId, tradeId) => actOnDeal(platform, userId, tradeId, work);
}

function assertAgreedWithoutTrucks({ trade, records }: DealChange): void {
  assertAgreed(trade);
  if (records.some(({ truck }) => truck)) throw new Refusal('conflict', 'deal_has_trucks');
}

export const markDelivered = dealAct(async (change) => {
  const { trade, party } = change;
  if (trade[`${party}DeliveredAt`] && !trade.cancelledAt) return;
  assertAgreedWithoutTrucks(change);
  await contestFailure(change);
  await withdrawSettlement(change);

  const now = change.platform.now();
  // Saying that the goods have arrived also answers a request to cancel or settle, from either side.
  const mark = { [`${party}DeliveredAt`]: now, cancelRequestedBy: null };
  if (trade[`${otherParty(party)}DeliveredAt`]) {
    return moveTrades(change, [trade], { ...mark, status: 'completed', completedAt: now });
  }
  await tellOtherParty(change, await updateTrade(change.tx, trade.id, mark), deliveryMarked);
});

/** The first party's call asks, and the second's cancels. */
export const consentToCancel = dealAct(async (change) => {
  const { trade, party } = change;
  assertAgreedWithoutTrucks(change);
  if (trade.cancelRequestedBy === party) return;
  if (trade.cancelRequestedBy) return cancelDeals(change, [trade]);
  await tellOtherParty(change, await updateTrade(change.tx, trade.id, { cancelRequestedBy: party }), cancellationAsked);
});

/** Takes back one's own request to cancel, or declines the other party's. */
export const keepDeal = dealAct(async (change) => {
  const { trade } = change;
  assertAgreed(trade);
  if (!trade.cancelRequestedBy) return;
  await tellOtherParty(
    change,
    await updateTrade(change.tx, trade.id, { cancelRequestedBy: null }),
    cancellationDropped,
  );
});
