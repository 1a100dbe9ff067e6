import type { Day } from '@tarazu/domain/days';
import type { Transaction } from '#platform/db';

import { and, eq, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { LEVEL_DAYS } from '@tarazu/domain/prices';
import { pricePoints, priceRevisions, priceSeries } from '#schema/prices';
import { rebuildDays, removeDays } from './days';
import { lockCommodities } from './locks';
import { recopyLatest } from './series';

export type MergedField = 'mandiId' | 'commodityId';

const kept = alias(priceSeries, 'kept');
const near = alias(pricePoints, 'near');

/** Joining two mandis alters a median only around the days on which both reported. */
function daysAltered(
  tx: Transaction,
  field: MergedField,
  fromId: string,
  intoId: string,
): Promise<{ commodityId: string; date: Day }[]> {
  const reach = sql.raw(String(LEVEL_DAYS - 1));
  const bothReported = sql`exists (
    select from ${priceSeries} ${kept} join ${pricePoints} ${near} on ${near.seriesId} = ${kept.id}
    where ${kept.mandiId} = ${intoId} and ${kept.commodityId} = ${priceSeries.commodityId}
      and ${near.date} between ${pricePoints.date} - ${reach} and ${pricePoints.date} + ${reach})`;
  return tx
    .selectDistinct({ commodityId: priceSeries.commodityId, date: pricePoints.date })
    .from(priceSeries)
    .innerJoin(pricePoints, eq(pricePoints.seriesId, priceSeries.id))
    .where(and(eq(priceSeries[field], fromId), field === 'mandiId' ? bothReported : undefined));
}

/** Where both series have a price on one day, the kept series' price stands. */
async function joinSeries(tx: Transaction, goneId: number, keptId: number): Promise<void> {
  const keptDays = tx.select({ date: pricePoints.date }).from(pricePoints).where(eq(pricePoints.seriesId, keptId));
  for (const table of [priceRevisions, pricePoints]) {
    const isGone = eq(table.seriesId, goneId);
    await tx
      .update(table)
      .set({ seriesId: keptId })
      .where(and(isGone, notInArray(table.date, keptDays)));
    await tx.delete(table).where(isGone);
  }
  await recopyLatest(tx, [goneId, keptId]);
}

export async function movePoints(tx: Transaction, field: MergedField, fromId: string, intoId: string): Promise<void> {
  const isMoved = eq(priceSeries[field], fromId);
  const moved = await tx.selectDistinct({ id: priceSeries.commodityId }).from(priceSeries).where(isMoved);
  const commodityIds = field === 'commodityId' ? [fromId, intoId] : moved.map(({ id }) => id);
  await lockCommodities(tx, commodityIds);
  const altered = await daysAltered(tx, field, fromId, intoId);

  const shared = field === 'mandiId' ? 'commodityId' : 'mandiId';
  const twins = await tx
    .select({ goneId: priceSeries.id, keptId: kept.id })
    .from(priceSeries)
    .innerJoin(kept, and(eq(kept[shared], priceSeries[shared]), eq(kept.varietyKey, priceSeries.varietyKey)))
    .where(and(isMoved, eq(kept[field], intoId)));
  for (const { goneId, keptId } of twins) await joinSeries(tx, goneId, keptId);
  await tx
    .update(priceSeries)
    .set({ [field]: intoId })
    .where(isMoved);

  if (field === 'commodityId') await removeDays(tx, fromId);
  await rebuildDays(
    tx,
    altered.map((day) => ({ ...day, [field]: intoId })),
  );
}
