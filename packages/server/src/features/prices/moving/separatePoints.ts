import type { Day } from '@tarazu/domain/days';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Series } from '../read/series';

import { and, eq, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import { keepRevisions, mergeRevisions } from '@tarazu/domain/desk';
import { onlyRow } from '#platform/db';
import { pricePoints, priceRevisions, priceSeries } from '#schema/prices';
import { resetCrossings } from '../following/crossings';
import { lockCommodities, priceTransaction } from '../write/locks';
import { pointId, readStoredPoints, rewritePoints } from '../write/points';
import { recopyLatest } from '../write/series';
import { POINTS_PER_STEP } from './joinSeries';
import { markStale, rebuildStaleDays } from './staleDays';

export interface Separation {
  /** What the prices were marked with when they were saved. */
  origin: string;
  fromId: string;
  intoId: string;
}

async function daysOfOrigin(tx: Transaction, seriesId: number, origin: string): Promise<Day[]> {
  const [points, revisions] = [pricePoints, priceRevisions].map((table) =>
    tx
      .select({ date: table.date })
      .from(table)
      .where(and(eq(table.seriesId, seriesId), eq(table.origin, origin))),
  );
  return points && revisions ? (await union(points, revisions).limit(POINTS_PER_STEP)).map(({ date }) => date) : [];
}

/** Says whether the series may have more to give. */
async function separateSome(tx: Transaction, series: Series, { origin, intoId }: Separation): Promise<boolean> {
  const { commodityId, mandiId, varietyKey } = priceSeries;
  await lockCommodities(tx, [series.commodityId]);
  const dates = await daysOfOrigin(tx, series.id, origin);
  if (dates.length === 0) return false;
  const twin = await tx
    .insert(priceSeries)
    .values({ ...omit(series, ['id']), mandiId: intoId })
    .onConflictDoUpdate({ target: [commodityId, mandiId, varietyKey], set: { mandiId: intoId } })
    .returning()
    .then(onlyRow);

  const sides = dates.map((date) => ({ from: { seriesId: series.id, date }, into: { seriesId: twin.id, date } }));
  const stored = await readStoredPoints(
    tx,
    sides.flatMap(({ from, into }) => [from, into]),
  );
  await rewritePoints(
    tx,
    sides.flatMap(({ from, into }) => {
      const [mixed = [], own = []] = [from, into].map((key) => stored.get(pointId(key))?.revisions);
      return [
        { ...from, revisions: keepRevisions(mixed, (said) => said.origin !== origin) },
        {
          ...into,
          revisions: mergeRevisions(
            keepRevisions(mixed, (said) => said.origin === origin),
            own,
          ),
        },
      ];
    }),
  );
  await recopyLatest(tx, [series.id, twin.id]);
  await markStale(tx, sql`select ${series.commodityId}::uuid, unnest(${sql.param(dates)}::date[])`);
  await resetCrossings(tx, [series.commodityId]);
  return dates.length === POINTS_PER_STEP;
}

/** Hands the prices of one origin over to another mandi, in short steps. Safe to run again. */
export async function separatePoints(platform: Platform, separation: Separation): Promise<void> {
  for (const series of await platform.db.select().from(priceSeries).where(eq(priceSeries.mandiId, separation.fromId))) {
    while (await priceTransaction(platform, (tx) => separateSome(tx, series, separation)));
  }
  await rebuildStaleDays(platform);
}
