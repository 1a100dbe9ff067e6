import type { SQL } from 'drizzle-orm';
import type { Transaction } from '#platform/db';
import type { Point, PointKey } from './points';

import { sql } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import { keepRevisions } from '@tarazu/domain/desk';
import { pricePoints, priceRevisions, priceSeries } from '#schema/prices';
import { withdrawCrossings } from '../following/withdrawals';
import { rebuildDays } from './days';
import { lockCommodities } from './locks';
import { pointId, readStoredPoints, rewritePoints } from './points';
import { recopyLatest } from './series';

/** Everyone waits for the embedded database meanwhile, and taking a point back costs four times as much as saving it. */
export const POINTS_PER_UNDO = { embedded: 400, postgres: 2500 };
/** Working out one commodity's days again costs as much as this many points. */
const POINTS_LIKE_COMMODITY = 50;

type Touched = Pick<Point, keyof PointKey> & { commodityId: string; mandiId: string };

async function findTouched(tx: Transaction, batchId: number, limit: number): Promise<Touched[]> {
  const keysIn = (table: typeof pricePoints | typeof priceRevisions): SQL =>
    sql`select ${table.seriesId}, ${table.date} from ${table} where ${table.batchId} = ${batchId}`;
  const { rows } = await tx.execute<Touched>(sql`
    select touched.*, ${priceSeries.commodityId} as "commodityId", ${priceSeries.mandiId} as "mandiId"
    from (${keysIn(pricePoints)} union all ${keysIn(priceRevisions)} limit ${limit}) as touched("seriesId", date)
    join ${priceSeries} on ${priceSeries.id} = "seriesId"`);
  return uniqBy(rows, pointId);
}

/**
 * Leaves up to `limit` of a batch's points as they would be had it never been saved, whatever came before or after it.
 * Returns their commodities, and so nothing once the batch is gone.
 */
export async function undoPoints(tx: Transaction, batchId: number, limit: number): Promise<string[]> {
  const found = await findTouched(tx, batchId, limit);
  if (found.length === 0) return [];
  const commodityIds = uniq(found.map(({ commodityId }) => commodityId)).slice(
    0,
    Math.ceil(limit / POINTS_LIKE_COMMODITY),
  );
  const touched = found.filter(({ commodityId }) => commodityIds.includes(commodityId));
  await lockCommodities(tx, commodityIds);

  const points = [...(await readStoredPoints(tx, touched)).values()];
  for (const point of points) point.revisions = keepRevisions(point.revisions, (said) => said.batchId !== batchId);
  await rewritePoints(tx, points);
  await recopyLatest(tx, uniq(touched.map(({ seriesId }) => seriesId)));
  await rebuildDays(tx, touched);
  await withdrawCrossings(tx, touched);
  return commodityIds;
}
