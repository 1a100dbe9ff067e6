import type { Manner } from '@tarazu/domain/desk';
import type { PriceRow } from '@tarazu/domain/prices';
import type { Transaction } from '#platform/db';
import type { WrittenObservation } from './days';
import type { Point, PointKey, RevisionRow, StoredPoint } from './points';
import type { SeriesRows } from './series';
import type { SeriesReader } from './seriesMemory';

import { replay } from '@tarazu/domain/desk';
import { updateDays } from './days';
import { lockCommodities } from './locks';
import { addPoints, addRevisions, pointId, readStoredPoints, replacePoints, toPoint, toRevisionRows } from './points';
import { advanceLatest, byDay, createSeries, matchSeries, recopyLatest, setLatest } from './series';

export interface Batch extends Manner {
  batchId: number;
}

interface WriteOptions {
  readSeries?: SeriesReader;
  beforeChanging?: (tx: Transaction, rows: readonly PriceRow[]) => Promise<void>;
  beforeReplacing?: (tx: Transaction, keys: PointKey[]) => Promise<void>;
}

interface Plan {
  added: Point[];
  replaced: Point[];
  revisions: RevisionRow[];
}

/** A day after a series' latest cannot have a point, so it is not looked up. */
export function possibleClashes(groups: SeriesRows[]): PointKey[] {
  const keys: PointKey[] = [];
  for (const group of groups) {
    const { stored } = group;
    if (!stored) continue;
    for (const [{ date }] of byDay(group)) if (date <= stored.latestDate) keys.push({ seriesId: stored.id, date });
  }
  return keys;
}

/** Adds one point's rows to the plan, and returns the point if they change it. */
function planPoint(plan: Plan, key: PointKey, batch: Batch, quotes: PriceRow[], stored?: StoredPoint): Point | null {
  const { batchId, isTyped, replacesTyped, addsGrades } = batch;
  const origin = quotes[0]?.origin ?? null;
  const revision = { batchId, isTyped, replacesTyped, addsGrades, quotes, origin, hides: 0 };
  if (!stored) {
    const point = toPoint(key, quotes.length === 1 ? revision : replay([revision]), origin);
    plan.added.push(point);
    return point;
  }

  // Even what changes nothing now is recorded, since an undo of what came before may uncover it.
  const revisions = [...stored.revisions, revision];
  plan.revisions.push(...toRevisionRows(key, revisions).slice(stored.recorded));
  const standing = replay(revisions);
  if (standing.batchId !== batchId) return null;
  const point = toPoint(key, standing, origin);
  plan.replaced.push(point);
  return point;
}

/** The one way in which prices are saved, from a file or the form. Keeps every summary right. */
export async function writePrices(
  tx: Transaction,
  batch: Batch,
  rows: readonly PriceRow[],
  { readSeries, beforeChanging, beforeReplacing }: WriteOptions = {},
): Promise<void> {
  await lockCommodities(
    tx,
    rows.map((row) => row.commodityId),
  );
  const { groups, stored: seriesBefore } = await matchSeries(tx, rows, readSeries);
  const clashes = await readStoredPoints(tx, possibleClashes(groups));
  if (groups.some((group) => !group.stored)) await beforeChanging?.(tx, rows);
  const createdIds = await createSeries(
    tx,
    groups.filter((group) => !group.stored),
  );

  const plan: Plan = { added: [], replaced: [], revisions: [] };
  const written = new Map<string, WrittenObservation[]>();
  const advanced = [];
  const reshaped = [];
  for (const group of groups) {
    const { stored, varietyKey } = group;
    const [{ commodityId, mandiId }] = group.rows;
    const seriesId = stored?.id ?? createdIds.get(group) ?? NaN;
    const points: Point[] = [];
    for (const quotes of byDay(group)) {
      const key = { seriesId, date: quotes[0].date };
      const point = planPoint(plan, key, batch, quotes, clashes.size > 0 ? clashes.get(pointId(key)) : undefined);
      if (point) points.push(point);
    }
    if (points.length === 0) continue;

    if (stored && points.every(({ date }) => date > stored.latestDate)) {
      advanced.push(points.sort((a, b) => (a.date < b.date ? -1 : 1)).reduce(advanceLatest, stored));
    } else if (stored || group.rows.length > 1) {
      reshaped.push(seriesId);
    }

    let observations = written.get(commodityId);
    if (!observations) written.set(commodityId, (observations = []));
    for (const { date, minPrice, modalPrice, maxPrice, arrivalsTonnes } of points) {
      observations.push({ mandiId, varietyKey, date, minPrice, modalPrice, maxPrice, arrivalsTonnes, seriesId });
    }
  }

  if (written.size > 0) await beforeChanging?.(tx, rows);
  await setLatest(tx, advanced);
  await addPoints(tx, plan.added);
  if (plan.replaced.length > 0) await beforeReplacing?.(tx, plan.replaced);
  await replacePoints(tx, plan.replaced);
  await addRevisions(tx, plan.revisions);
  await recopyLatest(tx, reshaped);
  await updateDays(tx, seriesBefore, written);
}
