import type { Negotiation, Thread } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { NegotiationRow, TradeRow } from '#schema/trades';
import type { Reader, Review } from '../access';

import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { takesMessages } from '@tarazu/domain/trades';
import { recordStaffAction } from '#features/accounts';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { negotiations, offers, trades } from '#schema/trades';
import { isBlocked, isInThread, isOnOwnerSide, partyToThread, reviewCovers, reviewOf } from '../access';
import { markThreadAlertsRead } from '../alerts/threads';
import { getListing, toTrade } from '../listings';
import { findBids, threadStands, toNegotiation, toOffer } from './bids';

async function findThread(
  db: Database,
  id: string,
): Promise<{ negotiation: NegotiationRow; trade: TradeRow } | undefined> {
  const [thread] = await db
    .select({ negotiation: negotiations, trade: trades })
    .from(negotiations)
    .innerJoin(trades, eq(trades.id, negotiations.tradeId))
    .where(eq(negotiations.id, id));
  return thread;
}

function logReview(platform: Platform, admin: Reader, tradeId: string): Promise<void> {
  const entry = { action: 'negotiation_viewed', actorId: admin.id, at: platform.now(), tradeId } as const;
  return recordStaffAction(platform.db, entry);
}

/** The threads of a trade that the reader may see: those still standing first, best price for the owner on top. */
export async function listNegotiations(
  platform: Platform,
  reader: Reader,
  trade: TradeRow,
  review: Review,
): Promise<Negotiation[]> {
  const seesAll = isOnOwnerSide(reader, trade) || review.wholeTrade;
  const isTheirs = or(
    inArray(negotiations.counterpartyId, [reader.id, ...review.disputants]),
    reader.orgId && reader.orgRole === 'org_admin' ? eq(negotiations.orgId, reader.orgId) : undefined,
  );
  const bids = await findBids(platform.db, and(eq(negotiations.tradeId, trade.id), seesAll ? undefined : isTheirs), [
    desc(threadStands),
    sql`${offers.price} ${trade.side === 'sell' ? sql`desc` : sql`asc`} nulls last`,
    desc(negotiations.updatedAt),
  ]);
  if (bids.some(({ negotiation }) => !isInThread(reader, trade, negotiation)))
    await logReview(platform, reader, trade.id);
  return bids.map((bid) => toNegotiation(reader, trade, bid, todayOn(platform)));
}

export async function getThread(platform: Platform, reader: Reader, id: string): Promise<Thread> {
  const { db } = platform;
  const bid = orNotFound((await findBids(db, eq(negotiations.id, id)))[0]);
  const { tradeId, counterpartyId } = bid.negotiation;
  const listing = await getListing(db, reader, tradeId);

  if (!isInThread(reader, listing.trade, bid.negotiation)) {
    const review = await reviewOf(db, reader, listing.trade);
    if (!reviewCovers(review, counterpartyId)) throw new Refusal('missing', 'not_found');
    await logReview(platform, reader, tradeId);
  }

  const [trade, entries, blocked] = await Promise.all([
    toTrade(platform, reader, listing),
    db.select().from(offers).where(eq(offers.negotiationId, id)).orderBy(offers.position),
    isBlocked(db, listing.trade.ownerId, counterpartyId),
  ]);
  const negotiation = toNegotiation(reader, listing.trade, bid, todayOn(platform));
  return {
    ...negotiation,
    trade,
    canWrite: negotiation.myParty !== null && !blocked && takesMessages(negotiation.status, trade.status),
    offers: entries.map((entry) => toOffer(listing.trade, entry)),
  };
}

/** An admin's every look at a reported thread is logged, so they read it over REST and cannot follow it live. */
export async function mayFollowNegotiation({ db }: Platform, reader: Reader, id: string): Promise<boolean> {
  const thread = await findThread(db, id);
  return thread !== undefined && isInThread(reader, thread.trade, thread.negotiation);
}

/** Entries after `position` have not reached the reader's screen, and stay unread. */
export function markRead(platform: Platform, userId: string, id: string, position: number): Promise<void> {
  return platform.transaction(async (tx) => {
    const { trade, negotiation } = orNotFound(await findThread(tx, id));
    const unread = `${orNotFound(partyToThread(trade, negotiation, userId))}Unread` as const;
    const read = await tx
      .update(negotiations)
      .set({ [unread]: sql`least(${negotiations[unread]}, greatest(${negotiations.entryCount} - ${position}, 0))` })
      .where(eq(negotiations.id, id))
      .returning()
      .then(onlyRow);
    if (read[unread] === 0) await markThreadAlertsRead({ platform, tx }, userId, read);
  });
}
