import type { SavedSearch } from '@tarazu/domain/trades';
import type { Database } from '#platform/db';
import type { Blanks, Exported } from '#schema/personalData';
import type { TradeChange } from './change';
import type { ExportedRecord } from './fulfilment/personalData';
import type { ExportedPhoneDeal } from './position/phoneDeals';

import { and, arrayContains, eq, inArray, or, sql } from 'drizzle-orm';
import { partition, pick } from 'es-toolkit';

import { FULFILMENT_TERMS } from '@tarazu/domain/deliveries';
import { toRupees } from '@tarazu/domain/money';
import { isLiveOn } from '@tarazu/domain/trades';
import { todayOn } from '#platform';
import { trackRecords } from '#schema/deals';
import { negotiations, offers, tradeDocuments, trades, watchItems } from '#schema/trades';
import { announceEdit } from './alerts/announce';
import { isOneOf, lockTrades, updateTrade } from './change';
import { tradeHasParty } from './conditions';
import { discardDocuments } from './documents/files';
import { eraseRecordsOf, exportRecordsOf } from './fulfilment/personalData';
import { searchWordsOf } from './market/search';
import { erasePhoneDealsOf, exportPhoneDealsOf } from './position/phoneDeals';
import { listSavedSearches, removeSavedSearches } from './savedSearches/savedSearches';
import { cancelDeals } from './status';
import { readTrackRecord } from './trackRecords';

// A trade's columns. What its owner wrote is exported and erased, figures are only exported, and the rest are neither.
const NO_REMARKS = { specsNote: null, onBehalfOf: null };
const NO_TEXT = { ...NO_REMARKS, variety: null, grade: null, paymentTerms: '' };
const TEXT = Object.keys(NO_TEXT) as (keyof typeof NO_TEXT)[];
const GOODS = ['side', 'commodityId', 'quantity', 'unit', 'inParts', 'minQuantity', 'partOfId'] as const;
const DELIVERY = ['deliveryTerms', 'state', 'district', 'failedParty', ...FULFILMENT_TERMS] as const;
const COURSE = ['id', 'createdAt', 'validUntil', 'status', 'agreedQuantity', 'agreedAt'] as const;
const FIGURES = [...GOODS, ...DELIVERY, ...COURSE];
type Figure = (typeof FIGURES)[number] | 'pricePerUnit' | 'agreedPrice';

type Seat = 'ownerId' | 'orgId' | 'counterpartyId' | 'counterpartyOrgId';
type Revision = 'termsVersion' | 'previousPrice' | 'priceChangedAt' | 'statusChangedAt' | 'updatedAt';
type DealStep = 'ownerDeliveredAt' | 'counterpartyDeliveredAt' | 'completedAt' | 'cancelRequestedBy' | 'cancelledAt';
type InStandardUnits = 'standardQuantity' | 'standardPrice' | 'agreedStandardQuantity' | 'agreedStandardPrice';
type Total = 'takenQuantity' | 'lastPartAt' | 'settledQuantity' | 'deliveredQuantity' | 'pendingQuantity' | 'payable';
type Internal = Seat | Total | Revision | DealStep | InStandardUnits | 'searchVector' | 'expiryWarnedFor' | 'struckAt';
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
  tradesHandedOver: object[];
  trades: Exported<typeof trades, Internal | Trace>[];
  offers: (Exported<typeof offers, EntryPlace | 'idempotencyKey'> &
    Exported<typeof negotiations, ThreadCourse | ThreadTally>)[];
  documents: Exported<typeof tradeDocuments, 'id' | 'uploadedBy' | 'mimeType' | 'idempotencyKey'>[];
  watchlist: Exported<typeof watchItems, 'id' | 'userId' | 'lastSeenPrice' | 'expiryWarnedFor'>[];
  savedSearches: SavedSearch[];
  dealRecords: ExportedRecord[];
  phoneDeals: ExportedPhoneDeal[];
  trackRecord: Exported<typeof trackRecords, 'userId'>;
}

/** Variety, grade and payment terms belong to a deal, or to the organisation that took the trade over, and there they stay. */

async function eraseTradeText(change: TradeChange, userId: string): Promise<void> {
  const { tx } = change;
  const written = await lockTrades(tx, or(eq(trades.ownerId, userId), arrayContains(trades.formerOwnerIds, [userId])));
  const formerOwnerIds = sql`array_remove(${trades.formerOwnerIds}, ${userId})`;

  const [shared, own] = partition(written, ({ agreedAt, ownerId }) => agreedAt !== null || ownerId !== userId);
  const traces = { idempotencyKey: null, searchWords: [] };
  const blanks: Blanks<typeof trades, Figure | Internal | 'formerOwnerIds'> = { ...NO_TEXT, ...traces };
  await tx
    .update(trades)
    .set({ ...blanks, formerOwnerIds })
    .where(isOneOf(own));
  await tx
    .update(trades)
    .set({ ...NO_REMARKS, ...traces, formerOwnerIds })
    .where(isOneOf(shared));

  // A trade left to an organisation must still be found, and may have offers that relied on the erased details.
  for (const left of shared.filter(({ agreedAt }) => !agreedAt)) {
    const offersVoided = left.specsNote !== null && isLiveOn(todayOn(change.platform), left);
    const trade = await updateTrade(tx, left.id, {
      searchWords: searchWordsOf({ ...left, ...NO_REMARKS }),
      termsVersion: left.termsVersion + Number(offersVoided),
    });
    if (offersVoided) await announceEdit(change, trade, { offersVoided });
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
  await removeSavedSearches(tx, userId);
  await discardDocuments(change, eq(tradeDocuments.uploadedBy, userId));
  await cancelDeals(change, await lockTrades(tx, and(tradeHasParty(userId), eq(trades.status, 'agreed'))));
  await eraseRecordsOf(tx, userId);
  await erasePhoneDealsOf(tx, userId);
  await tx.delete(trackRecords).where(eq(trackRecords.userId, userId));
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
  const handedOver = await db
    .select()
    .from(trades)
    .where(arrayContains(trades.formerOwnerIds, [userId]));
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
      pick(document, ['tradeId', 'truckId', 'fileKey', 'fileName', 'sizeBytes', 'uploadedAt']),
    ),
    // Only what any signed-in user may see, since these are the firm's now.
    tradesHandedOver: handedOver.map((trade) =>
      pick(trade, ['id', 'side', 'commodityId', 'variety', 'quantity', 'unit', 'createdAt']),
    ),
    watchlist: watches.map((watch) => pick(watch, ['tradeId', 'createdAt'])),
    savedSearches: await listSavedSearches(db, userId),
    dealRecords: await exportRecordsOf(db, userId),
    phoneDeals: await exportPhoneDealsOf(db, userId),
    trackRecord: await readTrackRecord(db, userId),
  };
}
