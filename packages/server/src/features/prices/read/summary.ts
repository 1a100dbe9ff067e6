import type { Day } from '@tarazu/domain/days';
import type { MarketDay, PriceSelection, PriceSummary } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Board } from './board';

import { uniqBy } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import {
  isPriced,
  nearestPerformanceOf,
  PERFORMANCE_SPAN_DAYS,
  performanceOf,
  spanEndingOn,
  yearRangeOf,
} from '@tarazu/domain/prices';
import { supportPriceOn } from '../supportPrices';
import { subjectOf } from './subject';
import { latestChangeOf, seriesOf, timelineOf } from './timeline';

function varietiesOf(board: Board, { commodityId, mandiId }: PriceSelection): string[] {
  const series = seriesOf(board, { commodityId, mandiId });
  return uniqBy(series, ({ varietyKey }) => varietyKey)
    .map(({ variety }) => variety)
    .sort();
}

export async function readSummary(
  db: Database,
  board: Board,
  selection: PriceSelection,
  today: Day,
): Promise<PriceSummary> {
  const subject = subjectOf(board, selection);
  const timeline = timelineOf(db, board, selection);
  const date = await timeline.lastPricedDay();
  const [days, msp] = await Promise.all([
    date ? timeline.read(spanEndingOn(date, PERFORMANCE_SPAN_DAYS)) : ([] as MarketDay[]),
    supportPriceOn(db, selection.commodityId, today),
  ]);

  const priced = days.filter(isPriced);
  const last = priced.at(-1);
  const spots = new Map(priced.map((day) => [day.date, day.spot.modalPrice]));
  const levels = new Map(days.map((day) => [day.date, day.level.price]));
  const spot = last ? { date: last.date, price: last.spot.modalPrice } : null;
  const range = spot && yearRangeOf(spot, spots);

  return {
    ...subject,
    varieties: varietiesOf(board, selection),
    spot: last
      ? {
          price: toRupees(last.spot.modalPrice),
          date: last.date,
          mandiCount: last.spot.mandiCount,
          minPrice: toRupees(last.spot.minPrice),
          maxPrice: toRupees(last.spot.maxPrice),
          change: selection.mandiId ? latestChangeOf(seriesOf(board, selection)) : null,
        }
      : null,
    level: last ? { price: toRupees(last.level.price), mandiCount: last.level.mandiCount } : null,
    performance: performanceOf(spot, spots),
    nearestPerformance: nearestPerformanceOf(spot, spots),
    levelPerformance: performanceOf(last ? { date: last.date, price: last.level.price } : null, levels),
    yearRange: range && { low: toRupees(range.low), high: toRupees(range.high) },
    msp,
  };
}
