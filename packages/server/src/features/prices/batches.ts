import type { PriceRow } from '@tarazu/domain/prices';
import type { Platform } from '#platform';

import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import { addDays } from '@tarazu/domain/days';
import { AS_FILE } from '@tarazu/domain/desk';
import { PERIOD_DAYS } from '@tarazu/domain/prices';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { priceAlerts, priceBatches, pricePoints, priceRevisions, priceSeries } from '#schema/prices';
import { announceCrossings, resetCrossings } from './following/crossings';
import { withdrawCrossings } from './following/withdrawals';
import { lockCommodities, priceStep } from './write/locks';
import { inOneStep } from './write/oneStep';
import { POINTS_PER_UNDO, undoPoints } from './write/undo';

export async function openPriceBatch(platform: Platform, enteredBy: string | null): Promise<number> {
  const batch = { source: 'file', enteredBy, createdAt: platform.now() } as const;
  return onlyRow(await platform.db.insert(priceBatches).values(batch).returning()).id;
}

/** Saves valid rows into a batch, all of them or none. */
export function savePrices(platform: Platform, batchId: number, rows: readonly PriceRow[]): Promise<void> {
  return inOneStep(platform, { batch: { ...AS_FILE, batchId }, rowCount: rows.length, slices: [rows] });
}

/** Price alerts wait for the whole batch, so that half a file, or one that is then rolled back, sets none off. */
export async function finishPriceBatch(platform: Platform, batchId: number): Promise<void> {
  if ((await platform.db.select({}).from(priceAlerts).limit(1)).length === 0) return;
  const inBatch = platform.db
    .select({ commodityId: priceSeries.commodityId })
    .from(pricePoints)
    .innerJoin(priceSeries, eq(priceSeries.id, pricePoints.seriesId))
    .where(eq(pricePoints.batchId, batchId));
  const watched = await platform.db
    .selectDistinct({ id: priceAlerts.commodityId })
    .from(priceAlerts)
    .where(sql`${priceAlerts.commodityId} in ${inBatch}`);
  if (watched.length === 0) return;
  const revised = await platform.db
    .selectDistinct({ commodityId: priceSeries.commodityId, mandiId: priceSeries.mandiId, date: priceRevisions.date })
    .from(priceRevisions)
    .innerJoin(priceSeries, eq(priceSeries.id, priceRevisions.seriesId))
    .where(
      and(
        eq(priceRevisions.batchId, batchId),
        gte(priceRevisions.date, addDays(todayOn(platform), -PERIOD_DAYS.week)),
        inArray(
          priceSeries.commodityId,
          watched.map(({ id }) => id),
        ),
      ),
    );
  for (const { id } of watched) {
    await platform.transaction(async (tx) => {
      await lockCommodities(tx, [id]);
      await withdrawCrossings(
        tx,
        revised.filter(({ commodityId }) => commodityId === id),
      );
      await announceCrossings(platform, tx, id);
    });
  }
}

/** Safe to run again, and so also the way to finish an undo, or clear a batch, that a kill cut short. */
export async function undoPriceBatch(platform: Platform, batchId: number): Promise<void> {
  const changed = new Set<string>();
  for (;;) {
    const commodityIds = await priceStep(platform, (tx) =>
      undoPoints(tx, batchId, POINTS_PER_UNDO[platform.engine.kind]),
    );
    if (commodityIds.length === 0) break;
    for (const id of commodityIds) changed.add(id);
  }
  await platform.transaction(async (tx) => {
    await lockCommodities(tx, changed);
    await resetCrossings(tx, [...changed]);
  });
}
