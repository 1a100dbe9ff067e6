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
import { subjectOf } from '../read/subject';
import { currentPriceOf, timelineOf } from '../read/timeline';
import { describeFollowed, selectionOf } from './followed';

export type PriceAlertRow = typeof priceAlerts.$inferSelect;

function alertsOf(db: Database, userId: string): Promise<PriceAlertRow[]> {
  return db.select().from(priceAlerts).where(eq(priceAlerts.userId, userId)).orderBy(desc(priceAlerts.createdAt));
}

async function toPriceAlert(db: Database, board: Board, row: PriceAlertRow): Promise<PriceAlert> {
  const { direction, threshold, reached } = row;
  return { ...(await describeFollowed(db, board, row)), direction, threshold: toRupees(threshold), reached };
}

export async function listPriceAlerts(db: Database, board: Board, userId: string): Promise<PriceAlert[]> {
  return Promise.all((await alertsOf(db, userId)).map((row) => toPriceAlert(db, board, row)));
}

/** If the price is already past the threshold, the alert waits for it to go back and cross again. */
export async function addPriceAlert(
  platform: Platform,
  board: Board,
  userId: string,
  input: PriceAlertInput,
): Promise<PriceAlert> {
  await subjectOf(platform.db, board, input);
  const wanted = { ...input, userId, createdAt: platform.now() };
  const current = currentPriceOf(timelineOf(platform.db, board, input).series);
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
  return toPriceAlert(platform.db, board, row);
}

export async function removePriceAlert(db: Database, userId: string, id: string): Promise<void> {
  await db.delete(priceAlerts).where(and(eq(priceAlerts.id, id), eq(priceAlerts.userId, userId)));
}
