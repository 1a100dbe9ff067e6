import type { Database } from '#platform/db';
import type { History } from './model/history';

import { eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { toDayNumber } from '@tarazu/domain/days';
import { levelHistory } from '#features/prices';
import { pricePoints, priceSeries } from '#schema/prices';

// Small enough that requests get the embedded database's one connection in between.
export const SERIES_PER_QUERY = 40;

export async function readSeriesHistories(db: Database, commodityId: string): Promise<(History & { id: number })[]> {
  const series = await db
    .select({ id: priceSeries.id })
    .from(priceSeries)
    .where(eq(priceSeries.commodityId, commodityId))
    .orderBy(priceSeries.id);
  const { seriesId, date, minPrice, modalPrice, maxPrice } = pricePoints;
  const histories = [];
  for (const some of chunk(series, SERIES_PER_QUERY)) {
    const { rows } = await db.execute<Pick<History, keyof History> & { id: number }>(sql`
      select id, history.* from unnest(${sql.param(some.map(({ id }) => id))}::int[]) id, lateral (
        select to_json(array_agg(${date} - date '1970-01-01')) as days, to_json(array_agg(${minPrice})) as min,
          to_json(array_agg(${modalPrice})) as modal, to_json(array_agg(${maxPrice})) as max
        from (select * from ${pricePoints} where ${seriesId} = id order by ${date}) as ${pricePoints}) history
      where days is not null`);
    histories.push(...rows);
  }
  return histories;
}

export async function readLevelHistory(db: Database, commodityId: string): Promise<History> {
  const levels = await levelHistory(db, commodityId);
  const modal = levels.map(({ price }) => price);
  return { days: levels.map(({ date }) => toDayNumber(date)), min: modal, modal, max: modal };
}
