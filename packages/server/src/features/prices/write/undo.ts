import type { SQL } from 'drizzle-orm';
import type { Transaction } from '#platform/db';
import type { Point, PointKey, RevisionRow } from './points';

import { sql } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import { standingQuotes } from '@tarazu/domain/prices';
import { pricePoints, priceRevisions, priceSeries } from '#schema/prices';
import { rebuildDays } from './days';
import { lockCommodities } from './locks';
import {
  addRevisions,
  pointId,
  readStoredPoints,
  removePoints,
  removeRevisions,
  replacePoints,
  toPoint,
  toRevisionRows,
} from './points';
import { recopyLatest } from './series';

type Touched = Pick<Point, keyof PointKey> & { commodityId: string };

async function findTouched(tx: Transaction, batchId: number, limit: number): Promise<Touched[]> {
  const keysIn = (table: typeof pricePoints | typeof priceRevisions): SQL =>
    sql`select ${table.seriesId}, ${table.date} from ${table} where ${table.batchId} = ${batchId}`;
  const { rows } = await tx.execute<Touched>(sql`
    select *, (select ${priceSeries.commodityId} from ${priceSeries} where ${priceSeries.id} = "seriesId") as "commodityId"
    from (${keysIn(pricePoints)} union all ${keysIn(priceRevisions)} limit ${limit}) as touched("seriesId", date)`);
  return uniqBy(rows, pointId);
}

/**
 * Leaves up to `limit` of a batch's points as they would be had it never been saved, whatever came before or after it.
 * Returns their commodities, and so nothing once the batch is gone.
 */
export async function undoPoints(tx: Transaction, batchId: number, limit: number): Promise<string[]> {
  const touched = await findTouched(tx, batchId, limit);
  if (touched.length === 0) return [];
  const commodityIds = uniq(touched.map(({ commodityId }) => commodityId));
  await lockCommodities(tx, commodityIds);

  const removed: PointKey[] = [];
  const restored: Point[] = [];
  const revisions: RevisionRow[] = [];
  for (const point of (await readStoredPoints(tx, touched)).values()) {
    const others = point.revisions.filter((revision) => revision.batchId !== batchId);
    const last = others.at(-1);
    if (last) restored.push(toPoint(point, last.batchId, standingQuotes(others)));
    else removed.push(point);
    if (others.length > 1) revisions.push(...toRevisionRows(point, others));
  }

  await removePoints(tx, removed);
  await replacePoints(tx, restored);
  await removeRevisions(tx, touched);
  await addRevisions(tx, revisions);
  await recopyLatest(tx, uniq(touched.map(({ seriesId }) => seriesId)));
  await rebuildDays(tx, touched);
  return commodityIds;
}
