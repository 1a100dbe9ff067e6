import type { Page, PageQuery } from '@tarazu/domain/input';
import type { Paise } from '@tarazu/domain/money';
import type { WatchItem } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Reader } from '../access';
import type { Listing } from '../listings';

import { and, eq, inArray } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { MAX_WATCHED_TRADES } from '@tarazu/domain/trades';
import { userIsActive } from '#features/accounts';
import { todayOn } from '#platform';
import { pagedByTime, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { trades, watchItems } from '#schema/trades';
import { noBlockBetween } from '../access';
import { tradeIsLiveOn } from '../conditions';
import { findListings, getListing, tradePresenter } from '../listings';

async function toWatchItems(platform: Platform, reader: Reader, listings: Listing[]): Promise<WatchItem[]> {
  const tradeIds = listings.map(({ trade }) => trade.id);
  const [present, watches] = await Promise.all([
    tradePresenter(platform, reader, listings),
    platform.db
      .select()
      .from(watchItems)
      .where(and(eq(watchItems.userId, reader.id), inArray(watchItems.tradeId, tradeIds))),
  ]);
  const watchOf = keyBy(watches, ({ tradeId }) => tradeId);
  return listings.flatMap((listing) => {
    const watch = watchOf[listing.trade.id];
    if (!watch) return [];
    const { id, userId, tradeId, lastSeenPrice, createdAt } = watch;
    return {
      id,
      userId,
      tradeId,
      lastSeenPrice: toRupees(lastSeenPrice),
      createdAt: createdAt.toISOString(),
      trade: present(listing),
    };
  });
}

function isWatchedBy(db: Database, userId: string): SQL {
  return inArray(
    trades.id,
    db.select({ id: watchItems.tradeId }).from(watchItems).where(eq(watchItems.userId, userId)),
  );
}

/** Most recently changed first. */
export async function listWatchlist(platform: Platform, reader: Reader, query: PageQuery): Promise<Page<WatchItem>> {
  const { after, order } = pagedByTime('newest', query.cursor, trades.updatedAt, trades.id);
  const listings = await findListings(platform.db, reader, {
    where: and(isWatchedBy(platform.db, reader.id), userIsActive, noBlockBetween(reader.id, trades.ownerId), after),
    orderBy: order,
    limit: query.limit + 1,
  });
  const page = toPage(listings, query.limit, ({ trade }) => [trade.updatedAt, trade.id]);
  return { ...page, items: await toWatchItems(platform, reader, page.items) };
}

export async function watchTrade(platform: Platform, reader: Reader, tradeId: string): Promise<WatchItem> {
  const { db } = platform;
  const listing = await getListing(db, reader, tradeId);
  const counted = and(isWatchedBy(db, reader.id), tradeIsLiveOn(todayOn(platform)));
  if (!listing.watched && (await db.$count(trades, counted)) >= MAX_WATCHED_TRADES) {
    throw new Refusal('conflict', 'watchlist_full', { params: { limit: MAX_WATCHED_TRADES } });
  }
  await db
    .insert(watchItems)
    .values({ userId: reader.id, tradeId, lastSeenPrice: listing.trade.pricePerUnit, createdAt: platform.now() })
    .onConflictDoNothing();
  const [item] = await toWatchItems(platform, reader, [{ ...listing, watched: true }]);
  return orNotFound(item);
}

export async function unwatchTrade({ db }: Platform, userId: string, tradeId: string): Promise<void> {
  await db.delete(watchItems).where(and(eq(watchItems.userId, userId), eq(watchItems.tradeId, tradeId)));
}

export async function markPriceSeen({ db }: Platform, userId: string, tradeId: string, price: Paise): Promise<void> {
  await db
    .update(watchItems)
    .set({ lastSeenPrice: price })
    .where(and(eq(watchItems.userId, userId), eq(watchItems.tradeId, tradeId)));
}

/** For when a trade's unit or commodity changes, and the prices that watchers saw no longer compare with it. */
export async function resetSeenPrices(db: Database, tradeId: string, price: Paise): Promise<void> {
  await db.update(watchItems).set({ lastSeenPrice: price }).where(eq(watchItems.tradeId, tradeId));
}

/** Tells, for each of these trades, whose watchlists show it. */
export async function findWatchers(db: Database, tradeIds: string[]): Promise<(tradeId: string) => string[]> {
  const watches = await db
    .select({ tradeId: watchItems.tradeId, userId: watchItems.userId })
    .from(watchItems)
    .innerJoin(trades, eq(trades.id, watchItems.tradeId))
    .innerJoin(users, eq(users.id, trades.ownerId))
    .where(and(inArray(watchItems.tradeId, tradeIds), userIsActive, noBlockBetween(watchItems.userId, trades.ownerId)));
  const watchesOn = groupBy(watches, ({ tradeId }) => tradeId);
  return (tradeId) => watchesOn[tradeId]?.map(({ userId }) => userId) ?? [];
}
