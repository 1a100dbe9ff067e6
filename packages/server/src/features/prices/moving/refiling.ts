import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Series } from '../read/series';

import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { pricePoints, priceRevisions, priceSeries } from '#schema/prices';
import { lockCommodities, priceTransaction } from '../write/locks';
import { joinSeries } from './joinSeries';
import { markStale, rebuildStaleDays } from './staleDays';

export async function bothPricedADay(db: Database, mandiIds: [string, string]): Promise<boolean> {
  const days = await db
    .select({ date: pricePoints.date })
    .from(pricePoints)
    .innerJoin(priceSeries, eq(priceSeries.id, pricePoints.seriesId))
    .where(inArray(priceSeries.mandiId, mandiIds))
    .groupBy(pricePoints.date)
    .having(sql`count(distinct ${priceSeries.mandiId}) > 1`)
    .limit(1);
  return days.length > 0;
}

/** Before a mandi is merged, so that its prices can be separated again. */
export async function markOrigin(tx: Transaction, mandiId: string, origin: string): Promise<void> {
  const series = tx.select({ id: priceSeries.id }).from(priceSeries).where(eq(priceSeries.mandiId, mandiId));
  for (const table of [pricePoints, priceRevisions]) {
    await tx
      .update(table)
      .set({ origin })
      .where(and(inArray(table.seriesId, series), isNull(table.origin)));
  }
}

/** Moves each series that was filed under the wrong commodity to the one that `rightCommodityId` gives. */
export async function refileSeries(
  platform: Platform,
  rightCommodityId: (series: Series) => string | undefined,
): Promise<void> {
  const stored = await platform.db.select().from(priceSeries);
  for (const series of stored) {
    const { id, mandiId, varietyKey } = series;
    const commodityId = rightCommodityId(series) ?? series.commodityId;
    if (commodityId === series.commodityId) continue;
    const both = [series.commodityId, commodityId];
    const twin = stored.find(
      (other) => other.commodityId === commodityId && other.mandiId === mandiId && other.varietyKey === varietyKey,
    );
    await priceTransaction(platform, async (tx) => {
      await lockCommodities(tx, both);
      await markStale(
        tx,
        sql`select unnest(${sql.param(both)}::uuid[]), ${pricePoints.date} from ${pricePoints} where ${pricePoints.seriesId} = ${id}`,
      );
      if (twin) await joinSeries((work) => work(tx), both, [{ goneId: id, keptId: twin.id }]);
      else await tx.update(priceSeries).set({ commodityId }).where(eq(priceSeries.id, id));
    });
    if (!twin) series.commodityId = commodityId;
  }
  await rebuildStaleDays(platform);
}
