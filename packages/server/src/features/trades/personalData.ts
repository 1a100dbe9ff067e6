import type { Database } from '#platform/db';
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

const NO_TEXT = {
  variety: null,
  grade: null,
  specsNote: null,
  paymentTerms: '',
  onBehalfOf: null,
  idempotencyKey: null,
};

const EXPORTED_TRADE_FIELDS = [
  'id',
  'side',
  'commodityId',
  'variety',
  'moisturePct',
  'foreignMatterPct',
  'grade',
  'specsNote',
  'quantity',
  'unit',
  'deliveryTerms',
  'state',
  'district',
  'paymentTerms',
  'validUntil',
  'onBehalfOf',
  'status',
  'agreedQuantity',
  'agreedAt',
  'createdAt',
] as const;

async function eraseTradeText(change: TradeChange, userId: string): Promise<void> {
  const { tx } = change;
  const written = await lockTrades(tx, or(eq(trades.ownerId, userId), arrayContains(trades.formerOwnerIds, [userId])));
  const formerOwnerIds = sql`array_remove(${trades.formerOwnerIds}, ${userId})`;

  for (const { state, district } of uniqBy(written, (trade) => trade.state + trade.district)) {
    const here = written.filter((trade) => trade.state === state && trade.district === district);
    await tx
      .update(trades)
      .set({ ...NO_TEXT, formerOwnerIds, searchWords: searchWordsOf({ state, district }) })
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
  await tx.update(negotiations).set({ onBehalfOf: null }).where(inArray(negotiations.id, begun));
  await tx.update(offers).set({ message: '', idempotencyKey: null }).where(ownEntry);
  await tx.delete(watchItems).where(eq(watchItems.userId, userId));
  await discardDocuments(change, eq(tradeDocuments.uploadedBy, userId));
  await cancelDeals(change, await lockTrades(tx, and(tradeHasParty(userId), eq(trades.status, 'agreed'))));
}

export async function exportTradesOf(
  db: Database,
  userId: string,
): Promise<Record<'trades' | 'offers' | 'documents' | 'watchlist', object[]>> {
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
      ...pick(trade, EXPORTED_TRADE_FIELDS),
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
