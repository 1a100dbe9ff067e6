import type { TradeLink } from '@tarazu/domain/pages';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { Exported } from '#schema/personalData';

import { randomBytes } from 'node:crypto';

import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { userIsActive } from '#features/accounts';
import { tradeIsLiveOn } from '#features/trades';
import { todayOn } from '#platform';
import { users } from '#schema/accounts';
import { tradeLinks } from '#schema/pages';
import { trades } from '#schema/trades';
import { urlOf } from './addresses';
import { arePagesOpen } from './opening';
import { tradePath } from './paths';

/** In hex, because a chat reads an underscore as italics and drops a dash from the end of a link. */
const KEY_BYTES = 12;
const KEY = /^[\da-f]+$/;

/** Nothing else of a trade is ever read for its page. */
const PUBLIC_COLUMNS = [
  'id',
  'side',
  'commodityId',
  'variety',
  'quantity',
  'takenQuantity',
  'unit',
  'pricePerUnit',
  'state',
  'district',
  'validUntil',
] as const;

export type PublicTrade = Pick<typeof trades.$inferSelect, (typeof PUBLIC_COLUMNS)[number]>;

export async function findSharedTrade(platform: Platform, key: string): Promise<PublicTrade | undefined> {
  if (!KEY.test(key)) return undefined;
  const [trade] = await platform.db
    .select(pick(getTableColumns(trades), PUBLIC_COLUMNS))
    .from(tradeLinks)
    .innerJoin(trades, eq(trades.id, tradeLinks.tradeId))
    .innerJoin(users, eq(users.id, trades.ownerId))
    .where(and(eq(tradeLinks.key, key), tradeIsLiveOn(todayOn(platform)), userIsActive));
  return trade;
}

export async function readTradeLink(platform: Platform, poster: Caller, tradeId: string): Promise<TradeLink> {
  const [row] = await platform.db
    .select({ key: tradeLinks.key, isLive: tradeIsLiveOn(todayOn(platform)).mapWith(Boolean) })
    .from(trades)
    .leftJoin(tradeLinks, eq(tradeLinks.tradeId, trades.id))
    .where(and(eq(trades.id, tradeId), eq(trades.ownerId, poster.id)));
  const { key, isLive } = orNotFound(row);
  return {
    url: key && urlOf({ platform, language: poster.language }, tradePath(key)),
    canShare: isLive && (await arePagesOpen(platform.db)),
  };
}

export async function shareTrade(platform: Platform, poster: Caller, tradeId: string): Promise<TradeLink> {
  const { canShare } = await readTradeLink(platform, poster, tradeId);
  if (!canShare) throw new Refusal('conflict', 'trade_not_shareable');
  const key = randomBytes(KEY_BYTES).toString('hex');
  await platform.db.insert(tradeLinks).values({ tradeId, key, sharedAt: platform.now() }).onConflictDoNothing();
  return readTradeLink(platform, poster, tradeId);
}

export async function takeLinkBack(platform: Platform, poster: Caller, tradeId: string): Promise<TradeLink> {
  const link = await readTradeLink(platform, poster, tradeId);
  await platform.db.delete(tradeLinks).where(eq(tradeLinks.tradeId, tradeId));
  return { ...link, url: null };
}

export async function eraseTradeLinksOf(tx: Transaction, userId: string): Promise<void> {
  const posted = tx.select({ id: trades.id }).from(trades).where(eq(trades.ownerId, userId));
  await tx.delete(tradeLinks).where(inArray(tradeLinks.tradeId, posted));
}

export function exportTradeLinksOf(db: Database, userId: string): Promise<Exported<typeof tradeLinks, never>[]> {
  return db
    .select(getTableColumns(tradeLinks))
    .from(tradeLinks)
    .innerJoin(trades, eq(trades.id, tradeLinks.tradeId))
    .where(eq(trades.ownerId, userId))
    .orderBy(tradeLinks.sharedAt);
}
