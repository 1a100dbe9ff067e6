import type { Day } from '@tarazu/domain/days';
import type { Negotiation, Offer } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { NegotiationRow, OfferRow, TradeRow } from '#schema/trades';
import type { Reader } from '../access';
import type { TraderRow } from '../traders';

import { and, eq, inArray, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import { exceedsWhatRemains, hasTerms, MAX_ACTIVE_NEGOTIATIONS, threadStatusOn } from '@tarazu/domain/trades';
import { users } from '#schema/accounts';
import { negotiations, offers, trades } from '#schema/trades';
import { isOnBidderSide, isOnOwnerSide, partyToThread } from '../access';
import { toTrader, traderColumns } from '../traders';

/** A thread with who is bidding and where the bargaining stands. */
export interface Bid {
  negotiation: NegotiationRow;
  bidder: TraderRow;
  latestOffer: OfferRow | null;
}

export const threadStands = inArray(negotiations.status, ['active', 'accepted']);

export const offerIsLatest = and(
  eq(offers.negotiationId, negotiations.id),
  eq(offers.position, negotiations.latestOfferPosition),
);

/** As an offer's `lapsed`. */
export const offerHasLapsed = sql`(${offers.termsVersion} <> ${trades.termsVersion}
  or ${offers.quantity} > ${trades.quantity} - ${trades.takenQuantity})`;

export function hasActiveThread(db: Database, counterpartyId: string): SQL {
  const active = and(eq(negotiations.counterpartyId, counterpartyId), eq(negotiations.status, 'active'));
  // As an array, so that the planner can use an index on each side of an OR.
  return sql`${trades.id} = any(array${db.select({ id: negotiations.tradeId }).from(negotiations).where(active)})`;
}

export function findBids(db: Database, where: SQL | undefined, orderBy: SQL[] = []): Promise<Bid[]> {
  return db
    .select({ negotiation: negotiations, bidder: traderColumns, latestOffer: offers })
    .from(negotiations)
    .innerJoin(users, eq(users.id, negotiations.counterpartyId))
    .leftJoin(offers, offerIsLatest)
    .where(where)
    .orderBy(...orderBy)
    .limit(MAX_ACTIVE_NEGOTIATIONS);
}

export function findStandingThreads(db: Database, tradeIds: string[]): Promise<NegotiationRow[]> {
  return db
    .select()
    .from(negotiations)
    .where(and(inArray(negotiations.tradeId, tradeIds), threadStands));
}

export function toOffer(trade: TradeRow, offer: OfferRow): Offer {
  return {
    ...pick(offer, ['id', 'negotiationId', 'position', 'fromUserId', 'fromParty', 'quantity', 'message']),
    price: toRupees(offer.price),
    lapsed:
      offer.quantity !== null &&
      (offer.termsVersion !== trade.termsVersion || exceedsWhatRemains(trade, offer.quantity)),
    createdAt: offer.createdAt.toISOString(),
  };
}

export function toNegotiation(reader: Reader, trade: TradeRow, bid: Bid, today: Day): Negotiation {
  const { negotiation, bidder, latestOffer } = bid;
  const status = threadStatusOn(today, trade, negotiation.status);
  const myParty = partyToThread(trade, negotiation, reader.id);
  const isInsider = isOnBidderSide(reader, negotiation) || (status === 'accepted' && isOnOwnerSide(reader, trade));
  const seesClient = isOnBidderSide(reader, negotiation) || (status === 'accepted' && myParty === 'owner');
  const offer = latestOffer && toOffer(trade, latestOffer);
  return {
    ...pick(negotiation, ['id', 'tradeId', 'counterpartyId', 'endedBy']),
    counterparty: toTrader(bidder, reader.language, isInsider),
    onBehalfOf: seesClient ? negotiation.onBehalfOf : null,
    status,
    latestOffer: offer && hasTerms(offer) ? offer : null,
    myParty,
    unread: myParty ? negotiation[`${myParty}Unread`] : 0,
    updatedAt: negotiation.updatedAt.toISOString(),
  };
}
