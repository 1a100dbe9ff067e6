import type { PriceAlert, PriceAlertInput } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Board } from '../read/board';

import { and, desc, eq } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { hasReached, MAX_PRICE_ALERTS, selectionKey } from '@tarazu/domain/prices';
import { lockName, onlyRow } from '#platform/db';
import { priceAlerts } from '#schema/prices';
import { currentBoard } from '../read/board';
import { subjectOf } from '../read/subject';
import { currentPriceOf, seriesOf } from '../read/timeline';
import { describeFollowed, selectionOf } from './followed';

export type PriceAlertRow = typeof priceAlerts.$inferSelect;

function alertsOf(db: Database, userId: string): Promise<PriceAlertRow[]> {
  return db.select().from(priceAlerts).where(eq(priceAlerts.userId, userId)).orderBy(desc(priceAlerts.createdAt));
}

function toPriceAlert(board: Board, row: PriceAlertRow): PriceAlert {
  const { direction, threshold, reached } = row;
  return { ...describeFollowed(board, row), direction, threshold: toRupees(threshold), reached };
}

export async function listPriceAlerts(platform: Platform, userId: string): Promise<PriceAlert[]> {
  const [board, rows] = await Promise.all([currentBoard(platform), alertsOf(platform.db, userId)]);
  return rows.map((row) => toPriceAlert(board, row));
}

/** If the price is already past the threshold, the alert waits for it to go back and cross again. */
export async function addPriceAlert(platform: Platform, userId: string, input: PriceAlertInput): Promise<PriceAlert> {
  const board = await currentBoard(platform);
  subjectOf(board, input);
  const wanted = { ...input, userId, createdAt: platform.now() };
  const current = currentPriceOf(seriesOf(board, input));
  const isSame = (alert: PriceAlertRow): boolean =>
    selectionKey(selectionOf(alert)) === selectionKey(wanted) &&
    alert.direction === wanted.direction &&
    alert.threshold === wanted.threshold;

  const row = await platform.transaction(async (tx) => {
    await lockName(tx, `price alerts ${userId}`);
    const alerts = await alertsOf(tx, userId);
    const same = alerts.find(isSame);
    if (same) return same;
    if (alerts.length >= MAX_PRICE_ALERTS) {
      throw new Refusal('conflict', 'too_many_price_alerts', { params: { limit: MAX_PRICE_ALERTS } });
    }
    const alert = { ...wanted, reached: current !== null && hasReached(wanted, current.price) };
    return onlyRow(await tx.insert(priceAlerts).values(alert).returning());
  });
  return toPriceAlert(board, row);
}

export async function removePriceAlert(db: Database, userId: string, id: string): Promise<void> {
  await db.delete(priceAlerts).where(and(eq(priceAlerts.id, id), eq(priceAlerts.userId, userId)));
}
