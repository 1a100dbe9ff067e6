import type { Deal, Negotiation, TradeDetail } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { DealRecordRow } from '#schema/deals';
import type { TradeRow } from '#schema/trades';
import type { Reader } from './access';

import { and, eq } from 'drizzle-orm';

import { fulfilmentSchema } from '@tarazu/domain/deliveries';
import { isDeal, isLive, PARTIES } from '@tarazu/domain/trades';
import { getUser } from '#features/accounts';
import { todayOn } from '#platform';
import { ratings } from '#schema/ratings';
import { dealIsAcrossBlock, isBlocked, partyToTrade, reviewCovers, reviewOf } from './access';
import { mayAddDocuments, seesDocuments } from './documents/access';
import { listDocuments } from './documents/reading';
import { accountOf, findRecords, lastDeliveryDayOf, toDealRecords } from './fulfilment/reading';
import { getListing, toTrade } from './listings';
import { listNegotiations } from './negotiations/reading';
import { readParts } from './parts';

async function toDeal(db: Database, trade: TradeRow, accepted: Negotiation, records: DealRecordRow[]): Promise<Deal> {
  const { id: negotiationId, counterparty, myParty } = accepted;
  const deal = {
    negotiationId,
    counterparty,
    deliveredBy: PARTIES.filter((party) => trade[`${party}DeliveredAt`] !== null),
    cancelRequestedBy: trade.cancelRequestedBy,
    lastDeliveryDay: lastDeliveryDayOf(trade),
    ...toDealRecords(records),
  };
  if (!myParty || !isDeal(trade.status)) return { ...deal, contact: null, myStars: null };

  const [{ contact }, [rating]] = await Promise.all([
    getUser(db, myParty === 'owner' ? counterparty.id : trade.ownerId),
    db
      .select({ stars: ratings.stars })
      .from(ratings)
      .where(and(eq(ratings.tradeId, trade.id), eq(ratings.fromParty, myParty))),
  ]);
  return { ...deal, contact, myStars: rating?.stars ?? null };
}

export async function getTradeDetail(platform: Platform, reader: Reader, id: string): Promise<TradeDetail> {
  const { db } = platform;
  const today = todayOn(platform);
  const listing = await getListing(db, reader, id);
  const { trade } = listing;
  const review = await reviewOf(db, reader, trade);
  const showDocuments = seesDocuments(reader, trade, today) || reviewCovers(review, trade.counterpartyId);

  const [shown, negotiations, documents, parts] = await Promise.all([
    toTrade(platform, reader, listing),
    listNegotiations(platform, reader, trade, review),
    showDocuments && (listing.documentCount > 0 || trade.partOfId) ? listDocuments(db, reader, trade) : [],
    readParts(db, reader, trade),
  ]);
  const myParty = partyToTrade(trade, reader.id);
  const accepted = negotiations.find(({ status }) => status === 'accepted');
  const records = accepted ? await findRecords(db, id) : [];

  return {
    ...shown,
    ...parts,
    myParty,
    canOffer: !myParty && isLive(shown.status) && !(await isBlocked(db, reader.id, trade.ownerId)),
    canAddDocuments: mayAddDocuments(reader, trade, today) && !(await dealIsAcrossBlock(db, trade)),
    documents,
    negotiations,
    deal: accepted ? await toDeal(db, trade, accepted, records) : null,
    fulfilment: accepted ? fulfilmentSchema.encode(accountOf(trade, records)) : null,
  };
}
