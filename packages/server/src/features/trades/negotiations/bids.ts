import type { Negotiation, Offer } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { NegotiationRow, OfferRow, TradeRow } from '#schema/trades';
import type { Reader } from '../access';
import type { TraderRow } from '../traders';

import { and, eq, inArray, sql } from 'drizzle-orm';

import { toRupees } from '@tarazu/domain/money';
import { hasTerms, MAX_ACTIVE_NEGOTIATIONS } from '@tarazu/domain/trades';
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
    .leftJoin(
      offers,
      and(eq(offers.negotiationId, negotiations.id), eq(offers.position, negotiations.latestOfferPosition)),
    )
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

export function toOffer(trade: TradeRow, { termsVersion, idempotencyKey, ...offer }: OfferRow): Offer {
  return {
    ...offer,
    price: toRupees(offer.price),
    lapsed: offer.price !== null && termsVersion !== trade.termsVersion,
    createdAt: offer.createdAt.toISOString(),
  };
}

export function toNegotiation(reader: Reader, trade: TradeRow, { negotiation, bidder, latestOffer }: Bid): Negotiation {
  const { id, tradeId, counterpartyId, status, endedBy } = negotiation;
  const myParty = partyToThread(trade, negotiation, reader.id);
  const isInsider = isOnBidderSide(reader, negotiation) || (status === 'accepted' && isOnOwnerSide(reader, trade));
  const seesClient = isOnBidderSide(reader, negotiation) || (status === 'accepted' && myParty === 'owner');
  const offer = latestOffer && toOffer(trade, latestOffer);
  return {
    id,
    tradeId,
    counterpartyId,
    counterparty: toTrader(bidder, reader.language, isInsider),
    onBehalfOf: seesClient ? negotiation.onBehalfOf : null,
    status,
    endedBy,
    latestOffer: offer && hasTerms(offer) ? offer : null,
    myParty,
    unread: myParty ? negotiation[`${myParty}Unread`] : 0,
    updatedAt: negotiation.updatedAt.toISOString(),
  };
}
