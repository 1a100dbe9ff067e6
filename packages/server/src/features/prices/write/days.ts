import type { Day } from '@tarazu/domain/days';
import type { DaySpan, MarketDay } from '@tarazu/domain/prices';
import type { Transaction } from '#platform/db';
import type { Series, SeriesObservation } from '../read/series';

import { and, between, eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { addDays, daysBetween } from '@tarazu/domain/days';
import { isPriced, LEVEL_DAYS, summariseDays } from '@tarazu/domain/prices';
import { upsertAll } from '#platform/db';
import { priceDays, varietyDays } from '#schema/prices';
import { latestObservation, readObservations, readSeries } from '../read/series';
import { FIGURES } from './points';

/** Bounds the points that are in memory at once when years of history change. */
const MAX_SPAN_DAYS = 60;

type DayRow = typeof varietyDays.$inferSelect;

interface DayRows {
  ofCommodity: DayRow[];
  ofVarieties: DayRow[];
}

export interface WrittenObservation extends SeriesObservation {
  seriesId: number;
}

/** The runs of days whose spot or level can depend on a price on one of these days. */
export function affectedSpans(dates: Iterable<Day>, maxDays = MAX_SPAN_DAYS): DaySpan[] {
  const spans: DaySpan[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const last = spans.at(-1);
    const to = addDays(date, LEVEL_DAYS - 1);
    if (!last || date > last.to) spans.push({ from: date, to });
    else if (daysBetween(last.from, to) < maxDays) last.to = to;
    else spans.push({ from: addDays(last.to, 1), to });
  }
  return spans;
}

function toDayRow(commodityId: string, varietyKey: string, { date, spot, level }: MarketDay): DayRow {
  return {
    commodityId,
    varietyKey,
    date,
    level: level.price,
    levelMandiCount: level.mandiCount,
    minPrice: spot?.minPrice ?? null,
    modalPrice: spot?.modalPrice ?? null,
    maxPrice: spot?.maxPrice ?? null,
    arrivalsTonnes: spot?.arrivalsTonnes ?? null,
    mandiCount: spot?.mandiCount ?? 0,
  };
}

export function toDayRows(commodityId: string, observations: SeriesObservation[], span: DaySpan): DayRows {
  return {
    ofCommodity: summariseDays(observations, span).map((day) => toDayRow(commodityId, '', day)),
    ofVarieties: uniq(observations.map(({ varietyKey }) => varietyKey)).flatMap((varietyKey) => {
      const ofVariety = observations.filter((observation) => observation.varietyKey === varietyKey);
      const last = ofVariety.reduce((day, { date }) => (date > day && date <= span.to ? date : day), span.from);
      const days = summariseDays(ofVariety, { from: span.from, to: last });
      return days.filter(isPriced).map((day) => toDayRow(commodityId, varietyKey, day));
    }),
  };
}

export async function storeDays(tx: Transaction, all: DayRows[]): Promise<void> {
  if (all.length === 0) return;
  const fields = ['level', 'levelMandiCount', 'mandiCount', ...FIGURES] as const;
  const ofCommodities = all.flatMap((rows) => rows.ofCommodity);
  const ofVarieties = all.flatMap((rows) => rows.ofVarieties);
  await tx.execute(upsertAll(priceDays, ['commodityId', 'date'], fields, ofCommodities));
  await tx.execute(upsertAll(varietyDays, ['commodityId', 'varietyKey', 'date'], fields, ofVarieties));
}

/** All of a commodity's, unless a span is given. */
export async function removeDays(tx: Transaction, commodityId: string, span?: DaySpan): Promise<void> {
  for (const table of [priceDays, varietyDays]) {
    await tx
      .delete(table)
      .where(and(eq(table.commodityId, commodityId), span && between(table.date, span.from, span.to)));
  }
}

/**
 * Brings the daily figures up to date after points were written. `before` has each commodity's series as they stood.
 * Of a series that had nothing after a span's first day, only its last point and the new ones can count, and both are
 * at hand. So the everyday case, a new day's prices, reads no points at all.
 */
export async function updateDays(
  tx: Transaction,
  before: Map<string, Series[]>,
  writtenByCommodity: Map<string, WrittenObservation[]>,
): Promise<void> {
  const rows: DayRows[] = [];
  for (const [commodityId, written] of writtenByCommodity) {
    const series = before.get(commodityId) ?? [];
    const latestDates = new Map(series.map(({ id, latestDate }) => [id, latestDate]));
    const overwritten = new Set(
      written.filter(({ seriesId, date }) => date === latestDates.get(seriesId)).map(({ seriesId }) => seriesId),
    );

    for (const span of affectedSpans(written.map(({ date }) => date))) {
      const ahead = series.filter(({ latestDate }) => latestDate > span.from);
      const aheadIds = new Set(ahead.map(({ id }) => id));
      const observations = (await readObservations(tx, ahead, span)).concat(
        series.filter(({ id }) => !aheadIds.has(id) && !overwritten.has(id)).map(latestObservation),
        written.filter(({ seriesId }) => !aheadIds.has(seriesId)),
      );
      rows.push(toDayRows(commodityId, observations, span));
    }
  }
  await storeDays(tx, rows);
}

/** Works out the daily figures again from the stored points, after points on these days were removed or moved. */
export async function rebuildDays(tx: Transaction, changes: { commodityId: string; date: Day }[]): Promise<void> {
  const commodityIds = uniq(changes.map(({ commodityId }) => commodityId));
  const series = await readSeries(tx, commodityIds);
  const rows: DayRows[] = [];
  for (const commodityId of commodityIds) {
    const dates = changes.filter((change) => change.commodityId === commodityId).map(({ date }) => date);
    for (const span of affectedSpans(dates)) {
      await removeDays(tx, commodityId, span);
      rows.push(toDayRows(commodityId, await readObservations(tx, series.get(commodityId) ?? [], span), span));
    }
  }
  await storeDays(tx, rows);
}
