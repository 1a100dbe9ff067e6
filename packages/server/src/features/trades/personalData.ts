import type { Database } from '#platform/db';
import type { Blanks, Exported } from '#schema/personalData';
import type { TradeChange } from './change';

import { and, arrayContains, eq, inArray, or, sql } from 'drizzle-orm';
import { pick, uniqBy } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import { isLiveOn } from '@tarazu/domain/trades';
import { todayOn } from '#platform';
import { negotiations, offers, tradeDocuments, trades, watchItems } from '#schema/trades';
import { announceEdit } from './alerts/announce';
import { isOneOf, lockTrades, updateTrade } from './change';
import { tradeHasParty } from './conditions';
import { discardDocuments } from './documents/files';
import { searchWordsOf } from './market/search';
import { cancelDeals } from './status';

// A trade's columns. What its owner wrote is exported and erased, figures are only exported, and the rest are neither.
const NO_TEXT = { variety: null, grade: null, specsNote: null, paymentTerms: '', onBehalfOf: null };
const TEXT = Object.keys(NO_TEXT) as (keyof typeof NO_TEXT)[];
const GOODS = ['side', 'commodityId', 'quantity', 'unit', 'moisturePct', 'foreignMatterPct'] as const;
const DELIVERY = ['deliveryTerms', 'state', 'district'] as const;
const COURSE = ['id', 'createdAt', 'validUntil', 'status', 'agreedQuantity', 'agreedAt'] as const;
const FIGURES = [...GOODS, ...DELIVERY, ...COURSE];
type Figure = (typeof FIGURES)[number] | 'pricePerUnit' | 'agreedPrice';

type Seat = 'ownerId' | 'orgId' | 'counterpartyId' | 'counterpartyOrgId';
type Revision = 'termsVersion' | 'previousPrice' | 'priceChangedAt' | 'statusChangedAt' | 'updatedAt';
type DealStep = 'ownerDeliveredAt' | 'counterpartyDeliveredAt' | 'completedAt' | 'cancelRequestedBy' | 'cancelledAt';
type InStandardUnits = 'standardQuantity' | 'standardPrice' | 'agreedStandardQuantity' | 'agreedStandardPrice';
type Internal = Seat | Revision | DealStep | InStandardUnits | 'searchVector' | 'expiryWarnedFor' | 'struckAt';
/** Erased, but of no use to the user. */
type Trace = 'idempotencyKey' | 'formerOwnerIds' | 'searchWords';

type EntryPlace = 'id' | 'position' | 'fromUserId' | 'fromParty' | 'termsVersion';
const BLANK_ENTRY: Blanks<typeof offers, EntryPlace | 'negotiationId' | 'price' | 'quantity' | 'createdAt'> = {
  message: '',
  idempotencyKey: null,
};

type ThreadCourse = 'id' | 'counterpartyId' | 'orgId' | 'status' | 'endedBy' | 'createdAt' | 'updatedAt';
type ThreadTally = 'entryCount' | 'latestOfferPosition' | 'ownerUnread' | 'counterpartyUnread';
const BLANK_THREAD: Blanks<typeof negotiations, ThreadCourse | ThreadTally | 'tradeId'> = { onBehalfOf: null };

interface ExportedTrades {
  trades: Exported<typeof trades, Internal | Trace>[];
  offers: (Exported<typeof offers, EntryPlace | 'idempotencyKey'> &
    Exported<typeof negotiations, ThreadCourse | ThreadTally>)[];
  documents: Exported<typeof tradeDocuments, 'id' | 'uploadedBy' | 'mimeType' | 'idempotencyKey'>[];
  watchlist: Exported<typeof watchItems, 'id' | 'userId' | 'lastSeenPrice' | 'expiryWarnedFor'>[];
}

async function eraseTradeText(change: TradeChange, userId: string): Promise<void> {
  const { tx } = change;
  const written = await lockTrades(tx, or(eq(trades.ownerId, userId), arrayContains(trades.formerOwnerIds, [userId])));
  const formerOwnerIds = sql`array_remove(${trades.formerOwnerIds}, ${userId})`;

  for (const { state, district } of uniqBy(written, (trade) => trade.state + trade.district)) {
    const here = written.filter((trade) => trade.state === state && trade.district === district);
    const traces = { idempotencyKey: null, searchWords: searchWordsOf({ state, district }) };
    const blanks: Blanks<typeof trades, Figure | Internal | 'formerOwnerIds'> = { ...NO_TEXT, ...traces };
    await tx
      .update(trades)
      .set({ ...blanks, formerOwnerIds })
      .where(isOneOf(here));
  }

  // A trade left to an organisation can still be live, with offers that relied on those words.
  for (const { id, termsVersion } of written.filter((trade) => isLiveOn(todayOn(change.platform), trade))) {
    const trade = await updateTrade(tx, id, { termsVersion: termsVersion + 1 });
    await announceEdit(change, trade, { repriced: false, offersVoided: true });
  }
}

/** Cancels the user's undelivered deals and erases all that they wrote or uploaded. Figures stay. */
export async function eraseTradesOf(change: TradeChange, userId: string): Promise<void> {
  const { tx } = change;
  await eraseTradeText(change, userId);

  const ownEntry = eq(offers.fromUserId, userId);
  const begun = tx
    .select({ id: offers.negotiationId })
    .from(offers)
    .where(and(ownEntry, eq(offers.position, 1)));
  await tx.update(negotiations).set(BLANK_THREAD).where(inArray(negotiations.id, begun));
  await tx.update(offers).set(BLANK_ENTRY).where(ownEntry);
  await tx.delete(watchItems).where(eq(watchItems.userId, userId));
  await discardDocuments(change, eq(tradeDocuments.uploadedBy, userId));
  await cancelDeals(change, await lockTrades(tx, and(tradeHasParty(userId), eq(trades.status, 'agreed'))));
}

export async function exportTradesOf(db: Database, userId: string): Promise<ExportedTrades> {
  const deals = await db.select().from(trades).where(tradeHasParty(userId)).orderBy(trades.createdAt);
  const entries = await db
    .select({ offer: offers, negotiation: negotiations })
    .from(offers)
    .innerJoin(negotiations, eq(negotiations.id, offers.negotiationId))
    .where(eq(offers.fromUserId, userId))
    .orderBy(offers.createdAt);
  const documents = await db.select().from(tradeDocuments).where(eq(tradeDocuments.uploadedBy, userId));
  const watches = await db.select().from(watchItems).where(eq(watchItems.userId, userId));

  return {
    trades: deals.map((trade) => ({
      ...pick(trade, [...FIGURES, ...TEXT]),
      postedByMe: trade.ownerId === userId,
      pricePerUnit: toRupees(trade.pricePerUnit),
      agreedPrice: toRupees(trade.agreedPrice),
    })),
    offers: entries.map(({ offer, negotiation }) => ({
      ...pick(offer, ['negotiationId', 'quantity', 'message', 'createdAt']),
      tradeId: negotiation.tradeId,
      price: toRupees(offer.price),
      onBehalfOf: offer.fromParty === 'counterparty' ? negotiation.onBehalfOf : null,
    })),
    documents: documents.map((document) =>
      pick(document, ['tradeId', 'fileKey', 'fileName', 'sizeBytes', 'uploadedAt']),
    ),
    watchlist: watches.map((watch) => pick(watch, ['tradeId', 'createdAt'])),
  };
}
