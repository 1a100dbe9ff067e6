import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { LatestPrice, LatestPricesQuery, PriceFigures, SearchMatch } from '@tarazu/domain/prices';
import type { Nearness } from '#features/catalogue';
import type { Board, ListedSeries, PricedCommodity } from './board';
import type { Series } from './series';

import { groupBy } from 'es-toolkit';
import * as z from 'zod';

import { dayField, idField } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { subtractPaise, toRupees } from '@tarazu/domain/money';
import { standardUnit } from '@tarazu/domain/units';
import { readCursor } from '#platform/http';
import { compareListed, compareNames, inNameOrder } from './board';
import { searchPrices } from './search';
import { selectSeries } from './series';

/** With `nearness`, the list is sorted by it and its rows carry their distances. */
export type SeriesFilter = Omit<LatestPricesQuery, 'limit' | 'cursor'> & { nearness?: Nearness };

export interface PriceSearch {
  match: SearchMatch;
  byCommodity: Partial<Record<string, ListedSeries[]>>;
  /** Lowest first. Undefined for a series that does not fit. */
  rank(series: ListedSeries): number | undefined;
}

export interface ListPosition {
  date: Day;
  /** The last of the previous page. */
  series: ListedSeries;
}

const cursorSchema = z.tuple([dayField, idField, z.int()]);

export function cursorKey(series: ListedSeries, date: Day): z.infer<typeof cursorSchema> {
  return [date, series.commodityId, series.id];
}

export function readPosition(board: Board, cursor: string | undefined): ListPosition | undefined {
  const key = readCursor(cursor, cursorSchema);
  if (!key) return undefined;
  const [date, commodityId, seriesId] = key;
  const last = board.priced.get(commodityId)?.series.find(({ id }) => id === seriesId);
  if (!last) throw new Refusal('invalid', 'cursor_invalid', { field: 'cursor' });
  return { date, series: last };
}

function seriesInPlace(
  priced: PricedCommodity,
  { mandiId, state }: SeriesFilter,
  search: PriceSearch | undefined,
): readonly ListedSeries[] {
  const isInPlace = ({ mandi }: ListedSeries): boolean =>
    (mandiId ? mandi.id === mandiId : mandi.active) && mandi.state === (state ?? mandi.state);
  if (search) return search.byCommodity[priced.commodity.id]?.filter(isInPlace).sort(compareListed) ?? [];
  if (mandiId) return priced.byMandi.get(mandiId)?.filter(isInPlace) ?? [];
  return (state ? priced.byState.get(state) : priced.inUse) ?? [];
}

export function searchOf(board: Board, { q, commodityId }: SeriesFilter): PriceSearch | undefined {
  if (!q) return undefined;
  const { match, ranks } = searchPrices(board, q, commodityId);
  const byId = new Map([...ranks].map(([{ id }, rank]) => [id, rank]));
  const byCommodity = groupBy([...ranks.keys()], (series) => series.commodityId);
  return { match, byCommodity, rank: ({ id }) => byId.get(id) };
}

/** A retired commodity or mandi shows only when asked for by its id. */
export function commoditiesOf(board: Board, { commodityId }: SeriesFilter): PricedCommodity[] {
  return commodityId
    ? [board.priced.get(commodityId) ?? []].flat()
    : [...board.priced.values()].filter(({ commodity }) => commodity.active);
}

/** A list for each commodity, newest first. */
export function filterSeries(
  board: Board,
  filter: SeriesFilter,
  search = searchOf(board, filter),
): (readonly ListedSeries[])[] {
  return commoditiesOf(board, filter)
    .map((priced) => selectSeries(seriesInPlace(priced, filter, search), { variety: filter.variety }))
    .filter((series) => series.length > 0);
}

/** The same series, less any search, from the nearest mandi on: a first page is full after a few of thousands. */
export function* seriesOutwards(nearness: Nearness, board: Board, filter: SeriesFilter): Generator<ListedSeries> {
  const { commodityId, mandiId, state, variety } = filter;
  if (mandiId) return yield* filterSeries(board, filter).flat().sort(compareNames);

  const byMandi = commodityId ? board.priced.get(commodityId)?.byMandi : board.byMandi;
  if (!byMandi) return;
  for (const mandi of state ? nearness.mandisIn(state) : nearness.mandisAmong(byMandi)) {
    const series = mandi.active && byMandi.get(mandi.id);
    if (series) for (const one of selectSeries(commodityId ? inNameOrder(series) : series, { variety })) yield one;
  }
}

type Priced = PriceFigures & Pick<Series, 'previousModalPrice'>;

export function changeInRupees({ modalPrice, previousModalPrice }: Priced): Rupees | null {
  return previousModalPrice === null ? null : toRupees(subtractPaise(modalPrice, previousModalPrice));
}

export function figuresInRupees(figures: PriceFigures): PriceFigures<Rupees> {
  return {
    minPrice: toRupees(figures.minPrice),
    modalPrice: toRupees(figures.modalPrice),
    maxPrice: toRupees(figures.maxPrice),
    arrivalsTonnes: figures.arrivalsTonnes,
  };
}

export function toListedPrice(series: ListedSeries, date: Day, point: Priced): LatestPrice {
  const { id, commodity, mandi, variety, varietyHi } = series;
  const { minPrice, modalPrice, maxPrice, arrivalsTonnes } = figuresInRupees(point);
  return {
    id: `${id}-${date}`,
    commodityId: commodity.id,
    commodityName: commodity.name,
    commodityNameHi: commodity.nameHi,
    category: commodity.category,
    unit: standardUnit(commodity.unit),
    date,
    mandiId: mandi.id,
    mandiName: mandi.name,
    mandiNameHi: mandi.nameHi,
    state: mandi.state,
    district: mandi.district,
    variety: variety || null,
    varietyHi,
    hasPlainTwin: series.hasPlainTwin || undefined,
    change: changeInRupees(point),
    minPrice,
    modalPrice,
    maxPrice,
    arrivalsTonnes,
  };
}
