import type { Party } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { NegotiationRow, TradeRow } from '#schema/trades';
import type { TradeChange } from '../change';

import { and, eq } from 'drizzle-orm';

import { orNotFound } from '@tarazu/domain/messages';
import { acceptedTerms, assertActive, assertLive, assertNoOfferAfter, threadStatusOn } from '@tarazu/domain/trades';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { negotiations, offers, trades } from '#schema/trades';
import { assertNotBlocked, partyToThread } from '../access';
import { announceThreadEnds } from '../alerts/announce';
import { isOneOf, lockTrades } from '../change';
import { splitOffPart } from '../parts';
import { endThreads, moveTrades } from '../status';

/** The thread is read only once its trade is locked, so it is as the last change left it. */
async function lockOwnThread(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<{ trade: TradeRow; negotiation: NegotiationRow; party: Party }> {
  const isThread = eq(negotiations.id, id);
  const tradeId = tx.select({ id: negotiations.tradeId }).from(negotiations).where(isThread);
  const trade = orNotFound((await lockTrades(tx, eq(trades.id, tradeId)))[0]);
  const negotiation = await tx.select().from(negotiations).where(isThread).then(onlyRow);
  return { trade, negotiation, party: orNotFound(partyToThread(trade, negotiation, userId)) };
}

/** Returns the id of the deal: the trade itself, or the part that was split off it. */
export function acceptOffer(platform: Platform, userId: string, offerId: string): Promise<string> {
  return platform.transaction(async (tx) => {
    const offer = orNotFound((await tx.select().from(offers).where(eq(offers.id, offerId)))[0]);
    const { trade, negotiation, party } = await lockOwnThread(tx, userId, offer.negotiationId);
    assertLive(trade, todayOn(platform));
    const { price, quantity } = acceptedTerms(party, offer, negotiation, trade);
    await assertNotBlocked(tx, trade.ownerId, negotiation.counterpartyId);

    const change = { platform, tx, actorId: userId };
    await endThreads(change, eq(negotiations.id, negotiation.id), { status: 'accepted', endedBy: party });
    const deal = trade.inParts ? await splitOffPart(change, trade, negotiation, quantity) : trade;
    await moveTrades(change, [deal], {
      status: 'agreed',
      agreedPrice: price,
      agreedQuantity: quantity,
      agreedAt: platform.now(),
      counterpartyId: negotiation.counterpartyId,
      counterpartyOrgId: negotiation.orgId,
    });
    return deal.id;
  });
}

export function endNegotiation(
  platform: Platform,
  userId: string,
  id: string,
  status: 'rejected' | 'withdrawn',
  seenPosition = Infinity,
): Promise<void> {
  return platform.transaction(async (tx) => {
    const { trade, negotiation, party } = await lockOwnThread(tx, userId, id);
    assertActive({ status: threadStatusOn(todayOn(platform), trade, negotiation.status) });
    assertNoOfferAfter(seenPosition, negotiation);
    const change = { platform, tx, actorId: userId };
    const ended = await endThreads(change, eq(negotiations.id, id), { status, endedBy: party });
    await announceThreadEnds(change, [trade], ended);
  });
}

/** Withdraws threads of these trades for a reason that neither party gave, such as a block. */
export async function withdrawThreads(change: TradeChange, locked: TradeRow[], which: SQL | undefined): Promise<void> {
  const onTheseTrades = isOneOf(locked, negotiations.tradeId);
  const ended = await endThreads(change, and(onTheseTrades, which), { status: 'withdrawn', endedBy: null });
  await announceThreadEnds(change, locked, ended);
}
