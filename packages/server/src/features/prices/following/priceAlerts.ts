import type { PriceAlert, PriceAlertInput } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Board } from '../read/board';
import type { PriceAlertRow } from './standing';

import { and, desc, eq } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { MAX_PRICE_ALERTS, selectionKey } from '@tarazu/domain/prices';
import { lockName, onlyRow } from '#platform/db';
import { priceAlerts } from '#schema/prices';
import { currentBoard } from '../read/board';
import { changeInRupees } from '../read/listing';
import { subjectOf } from '../read/subject';
import { seriesOf } from '../read/timeline';
import { describeFollowed, selectionOf } from './followed';
import { closestVariety, standingOf } from './standing';

function alertsOf(db: Database, userId: string): Promise<PriceAlertRow[]> {
  return db.select().from(priceAlerts).where(eq(priceAlerts.userId, userId)).orderBy(desc(priceAlerts.createdAt));
}

function toPriceAlert(board: Board, row: PriceAlertRow): PriceAlert {
  const { direction, threshold, reached } = row;
  const alert = { ...describeFollowed(board, row), direction, threshold: toRupees(threshold), reached };
  const closest = closestVariety(row, seriesOf(board, selectionOf(row)));
  if (!closest) return alert;
  const { latestDate: date, modalPrice, variety, varietyHi } = closest;
  return {
    ...alert,
    latest: { date, price: toRupees(modalPrice), change: changeInRupees(closest), variety, varietyHi },
  };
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
    const alert = { ...wanted, ...standingOf(wanted, seriesOf(board, input)) };
    return onlyRow(await tx.insert(priceAlerts).values(alert).returning());
  });
  return toPriceAlert(board, row);
}

export async function removePriceAlert(db: Database, userId: string, id: string): Promise<void> {
  await db.delete(priceAlerts).where(and(eq(priceAlerts.id, id), eq(priceAlerts.userId, userId)));
}
