import type { PriceRow, QuoteEffect } from '@tarazu/domain/prices';
import type { Database, Transaction } from '#platform/db';
import type { WrittenObservation } from './days';
import type { Point, PointKey, RevisionRow, StoredPoint } from './points';
import type { SeriesRows } from './series';

import { effectOfQuote, isSameQuote, standingQuotes } from '@tarazu/domain/prices';
import { updateDays } from './days';
import { lockCommodities } from './locks';
import { addPoints, addRevisions, pointId, readStoredPoints, replacePoints, toPoint, toRevisionRows } from './points';
import { advanceLatest, byDay, createSeries, matchSeries, recopyLatest, setLatest } from './series';

interface Plan {
  added: Point[];
  replaced: Point[];
  revisions: RevisionRow[];
}

/** A day after a series' latest cannot have a point, so it is not looked up. */
function possibleClashes(groups: SeriesRows[]): PointKey[] {
  const keys: PointKey[] = [];
  for (const group of groups) {
    const { stored } = group;
    if (!stored) continue;
    for (const [{ date }] of byDay(group)) if (date <= stored.latestDate) keys.push({ seriesId: stored.id, date });
  }
  return keys;
}

/** Adds one point's rows to the plan, and returns the point if they change it. */
function planPoint(plan: Plan, key: PointKey, batchId: number, rows: PriceRow[], stored?: StoredPoint): Point | null {
  const revision = { batchId, quotes: rows };
  if (!stored) {
    const point = toPoint(key, batchId, rows.length === 1 ? rows : standingQuotes([revision]));
    plan.added.push(point);
    return point;
  }

  // Even a repeat is recorded, so that the price outlives an undo of the batch that said it first.
  const revisions = [...stored.revisions, revision];
  plan.revisions.push(...toRevisionRows(key, revisions).slice(stored.recorded));
  const quotes = standingQuotes(revisions);
  const isUnchanged =
    quotes.length === stored.quotes.length &&
    quotes.every((quote) => stored.quotes.some((other) => isSameQuote(quote, other)));
  if (isUnchanged) return null;
  const point = toPoint(key, batchId, quotes);
  plan.replaced.push(point);
  return point;
}

/** The one way in which prices are saved, from a file or the form. Keeps every summary right. */
export async function writePrices(tx: Transaction, batchId: number, rows: readonly PriceRow[]): Promise<void> {
  await lockCommodities(
    tx,
    rows.map((row) => row.commodityId),
  );
  const { groups, stored: seriesBefore } = await matchSeries(tx, rows);
  const clashes = await readStoredPoints(tx, possibleClashes(groups));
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
      const point = planPoint(plan, key, batchId, quotes, clashes.size > 0 ? clashes.get(pointId(key)) : undefined);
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

  await setLatest(tx, advanced);
  await addPoints(tx, plan.added);
  await replacePoints(tx, plan.replaced);
  await addRevisions(tx, plan.revisions);
  await recopyLatest(tx, reshaped);
  await updateDays(tx, seriesBefore, written);
}

/** What saving each row in a new batch would do. Writes nothing. */
export async function compareWithStored(db: Database, rows: readonly PriceRow[]): Promise<QuoteEffect[]> {
  const { groups } = await matchSeries(db, rows);
  const clashes = await readStoredPoints(db, possibleClashes(groups));
  const effects = new Map<PriceRow, QuoteEffect>();
  for (const { stored, rows: ofSeries } of groups) {
    for (const row of ofSeries) {
      const clash = stored && clashes.get(pointId({ seriesId: stored.id, date: row.date }));
      if (clash) effects.set(row, effectOfQuote(row, clash.quotes));
    }
  }
  return rows.map((row) => effects.get(row) ?? 'new');
}
