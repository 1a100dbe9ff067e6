import type { Trade } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { TradeRow } from '#schema/trades';
import type { Reader } from './access';
import type { TraderRow } from './traders';

import { and, eq, exists } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import { FULFILMENT_TERMS } from '@tarazu/domain/deliveries';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { statusOn, untakenQuantity } from '@tarazu/domain/trades';
import { localLevels } from '#features/prices';
import { todayOn } from '#platform';
import { users } from '#schema/accounts';
import { tradeDocuments, trades, watchItems } from '#schema/trades';
import { isOnEitherSide, isOnOwnerSide } from './access';
import { seesDocuments } from './documents/access';
import { hasProfile, toTrader, traderColumns } from './traders';

/** A trade with all that its card shows. */
export interface Listing {
  trade: TradeRow;
  owner: TraderRow;
  documentCount: number;
  watched: boolean;
}

export interface Selection {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
}

export function findListings(
  db: Database,
  reader: Reader,
  { where, orderBy = [], limit }: Selection,
): Promise<Listing[]> {
  const watch = and(eq(watchItems.tradeId, trades.id), eq(watchItems.userId, reader.id));
  return db
    .select({
      trade: trades,
      owner: traderColumns,
      documentCount: db.$count(tradeDocuments, eq(tradeDocuments.tradeId, trades.id)),
      watched: exists(db.select({ id: watchItems.id }).from(watchItems).where(watch)).mapWith(Boolean),
    })
    .from(trades)
    .innerJoin(users, eq(users.id, trades.ownerId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

/** A trade leaves public view with its owner's profile. Once they are deleted, a completed one returns without a name. */
function isVisibleTo(reader: Reader, { trade, owner }: Listing): boolean {
  const isAnonymised = owner.deletedAt !== null && trade.status === 'completed';
  return hasProfile(owner) || isAnonymised || isOnEitherSide(reader, trade) || reader.staffRole === 'admin';
}

export async function getListing(db: Database, reader: Reader, id: string): Promise<Listing> {
  const listings = await findListings(db, reader, { where: eq(trades.id, id), limit: 1 });
  return orNotFound(listings.find((listing) => isVisibleTo(reader, listing)));
}

/** Looks up the mandi levels that these listings need, and returns what turns each into the reader's view of it. */
export async function tradePresenter(
  platform: Platform,
  reader: Reader,
  listings: Listing[],
): Promise<(listing: Listing) => Trade> {
  const today = todayOn(platform);
  const found = await localLevels(
    platform,
    listings.map(({ trade }) => ({ ...trade, date: today })),
  );
  const levels = new Map(listings.map(({ trade }, index) => [trade.id, found[index]]));

  return ({ trade, owner, documentCount, watched }) => {
    const isInsider = isOnEitherSide(reader, trade);
    const level = levels.get(trade.id);
    return {
      ...pick(trade, ['id', 'ownerId', 'side', 'commodityId', 'quantity', 'unit', 'agreedQuantity', 'termsVersion']),
      ...pick(trade, ['variety', 'grade', 'specsNote', ...FULFILMENT_TERMS, 'inParts', 'minQuantity', 'partOfId']),
      ...pick(trade, ['deliveryTerms', 'state', 'district', 'paymentTerms', 'validUntil']),
      owner: toTrader(owner, reader.language, isInsider),
      orgId: isOnOwnerSide(reader, trade) ? trade.orgId : null,
      onBehalfOf: isOnOwnerSide(reader, trade) || reader.id === trade.counterpartyId ? trade.onBehalfOf : null,
      byBroker: trade.onBehalfOf !== null,
      pricePerUnit: toRupees(trade.pricePerUnit),
      standardPrice: toRupees(trade.standardPrice),
      mandiLevel: level ? toRupees(level.price) : null,
      levelSource: level ? omit(level, ['price']) : null,
      previousPrice: toRupees(trade.previousPrice),
      priceChangedAt: trade.priceChangedAt?.toISOString() ?? null,
      status: statusOn(today, trade),
      statusChangedAt: trade.statusChangedAt?.toISOString() ?? null,
      agreedPrice: toRupees(trade.agreedPrice),
      agreedAt: trade.agreedAt?.toISOString() ?? null,
      cancelledAt: trade.cancelledAt?.toISOString() ?? null,
      remainingQuantity: trade.inParts ? untakenQuantity(trade) : null,
      failedParty: isInsider ? trade.failedParty : null,
      counterpartyId: isInsider ? trade.counterpartyId : null,
      documentCount: seesDocuments(reader, trade, today) ? documentCount : 0,
      watched,
      createdAt: trade.createdAt.toISOString(),
      updatedAt: trade.updatedAt.toISOString(),
    };
  };
}

export async function toTrade(platform: Platform, reader: Reader, listing: Listing): Promise<Trade> {
  const present = await tradePresenter(platform, reader, [listing]);
  return present(listing);
}
