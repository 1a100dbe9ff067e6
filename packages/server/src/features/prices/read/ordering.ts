import type { Board, ListedSeries } from './board';
import type { PriceSearch, SeriesFilter } from './listing';

import { memoize } from 'es-toolkit';

import { LEVEL_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { compareNames, compareText } from './board';
import { commoditiesOf } from './listing';

export type Order = (a: ListedSeries, b: ListedSeries) => number;

export const newestFirst: Order = (a, b) => compareText(b.latestDate, a.latestDate);

/** The best match first, then by `between`, then the nearest, then by `atOneMandi`, and last by name. */
export function orderOf(
  { nearness }: SeriesFilter,
  search: PriceSearch | undefined,
  between?: Order,
  atOneMandi?: Order,
): Order {
  const fit = search && memoize((series: ListedSeries) => search.rank(series) ?? Infinity);
  const far = nearness && memoize(nearness.rankOf);
  return (a, b) =>
    (fit && fit(a) - fit(b)) ||
    between?.(a, b) ||
    (far && far(a.mandi) - far(b.mandi)) ||
    atOneMandi?.(a, b) ||
    compareNames(a, b);
}

/** Staleness is judged by the newest price and not by the clock, so a pause in imports does not undo the order. */
export function staleTest(board: Board, filter: SeriesFilter): (series: ListedSeries) => boolean {
  if (filter.sort !== 'nearest_fresh') return () => false;
  let newest = '';
  for (const { series } of commoditiesOf(board, filter)) {
    if (series[0] && series[0].latestDate > newest) newest = series[0].latestDate;
  }
  const freshFrom = newest && spanEndingOn(newest, LEVEL_DAYS).from;
  return ({ latestDate }) => latestDate < freshFrom;
}
