import type { PricePin, PriceSelection } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Board } from '../read/board';
import type { FollowedRow } from './followed';

import { and, eq } from 'drizzle-orm';

import { toDayNumber } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { isPriced, MAX_PINS, PERIOD_DAYS, pricesLikeLast, selectionKey, spanEndingOn } from '@tarazu/domain/prices';
import { lockName, onlyRow } from '#platform/db';
import { pricePins } from '#schema/prices';
import { currentBoard } from '../read/board';
import { subjectOf } from '../read/subject';
import { timelineOf } from '../read/timeline';
import { describeFollowed, selectionOf } from './followed';

function pinsOf(db: Database, userId: string): Promise<FollowedRow[]> {
  return db.select().from(pricePins).where(eq(pricePins.userId, userId)).orderBy(pricePins.createdAt, pricePins.id);
}

async function toPin(db: Database, board: Board, row: FollowedRow): Promise<PricePin> {
  const followed = describeFollowed(board, row);
  const month = followed.latest && spanEndingOn(followed.latest.date, PERIOD_DAYS.month);
  const days = month ? (await timelineOf(db, board, selectionOf(row)).read(month)).filter(isPriced) : [];
  const alike = [...pricesLikeLast(days, ({ level }) => level.price)];
  const trend = { days: alike.map(([date]) => toDayNumber(date)), prices: alike.map(([, price]) => toRupees(price)) };
  return { ...followed, trend };
}

export async function listPins(platform: Platform, userId: string): Promise<PricePin[]> {
  const [board, rows] = await Promise.all([currentBoard(platform), pinsOf(platform.db, userId)]);
  return Promise.all(rows.map((row) => toPin(platform.db, board, row)));
}

/** Pinning the same thing again gives the first pin back. */
export async function addPin(platform: Platform, userId: string, selection: PriceSelection): Promise<PricePin> {
  const board = await currentBoard(platform);
  subjectOf(board, selection);
  const row = await platform.transaction(async (tx) => {
    await lockName(tx, `price pins ${userId}`);
    const pins = await pinsOf(tx, userId);
    const same = pins.find((pin) => selectionKey(selectionOf(pin)) === selectionKey(selection));
    if (same) return same;
    if (pins.length >= MAX_PINS) throw new Refusal('conflict', 'too_many_pins', { params: { limit: MAX_PINS } });
    const pin = { ...selection, userId, createdAt: platform.now() };
    return onlyRow(await tx.insert(pricePins).values(pin).returning());
  });
  return toPin(platform.db, board, row);
}

export async function removePin(db: Database, userId: string, id: string): Promise<void> {
  await db.delete(pricePins).where(and(eq(pricePins.id, id), eq(pricePins.userId, userId)));
}
