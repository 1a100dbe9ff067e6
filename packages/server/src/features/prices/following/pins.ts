import type { PricePin, PriceSelection } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Board } from '../read/board';
import type { Timeline } from '../read/timeline';
import type { FollowedRow } from './followed';

import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { toDayNumber } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { isPriced, MAX_PINS, PERIOD_DAYS, selectionKey, spanEndingOn } from '@tarazu/domain/prices';
import { perPlatform } from '#platform';
import { lockName, onlyRow } from '#platform/db';
import { pricePins } from '#schema/prices';
import { stampOf } from '../read/board';
import { subjectOf } from '../read/subject';
import { timelineOf } from '../read/timeline';
import { describeFollowed, selectionOf } from './followed';

type Trend = PricePin['trend'];

/** Pins are read at every start of the app, and neighbours pin the same few prices. */
const trendsOf = perPlatform(() => new LRUCache<string, Trend>({ max: 5000 }));

function pinsOf(db: Database, userId: string): Promise<FollowedRow[]> {
  return db.select().from(pricePins).where(eq(pricePins.userId, userId)).orderBy(pricePins.createdAt, pricePins.id);
}

async function readTrend(timeline: Timeline): Promise<Trend> {
  const latest = await timeline.lastPricedDay();
  const days = latest ? (await timeline.read(spanEndingOn(latest, PERIOD_DAYS.month))).filter(isPriced) : [];
  return { days: days.map(({ date }) => toDayNumber(date)), prices: days.map(({ level }) => toRupees(level.price)) };
}

async function toPin(platform: Platform, board: Board, row: FollowedRow): Promise<PricePin> {
  const selection = selectionOf(row);
  const trends = trendsOf(platform);
  const key = `${stampOf(board, row.commodityId)} ${selectionKey(selection)}`;
  const trend = trends.get(key) ?? (await readTrend(timelineOf(platform.db, board, selection)));
  trends.set(key, trend);
  return { ...(await describeFollowed(platform.db, board, row)), trend };
}

export async function listPins(platform: Platform, board: Board, userId: string): Promise<PricePin[]> {
  return Promise.all((await pinsOf(platform.db, userId)).map((row) => toPin(platform, board, row)));
}

/** Pinning the same thing again gives the first pin back. */
export async function addPin(
  platform: Platform,
  board: Board,
  userId: string,
  selection: PriceSelection,
): Promise<PricePin> {
  await subjectOf(platform.db, board, selection);
  const row = await platform.transaction(async (tx) => {
    await lockName(tx, `price pins ${userId}`);
    const pins = await pinsOf(tx, userId);
    const same = pins.find((pin) => selectionKey(selectionOf(pin)) === selectionKey(selection));
    if (same) return same;
    if (pins.length >= MAX_PINS) throw new Refusal('conflict', 'too_many_pins', { params: { limit: MAX_PINS } });
    const pin = { ...selection, userId, createdAt: platform.now() };
    return onlyRow(await tx.insert(pricePins).values(pin).returning());
  });
  return toPin(platform, board, row);
}

export async function removePin(db: Database, userId: string, id: string): Promise<void> {
  await db.delete(pricePins).where(and(eq(pricePins.id, id), eq(pricePins.userId, userId)));
}
