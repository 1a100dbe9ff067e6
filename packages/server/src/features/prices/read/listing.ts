import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { LatestPrice, LatestPricesQuery, PriceFigures } from '@tarazu/domain/prices';
import type { Board, ListedSeries, PricedCommodity } from './board';
import type { Series } from './series';

import * as z from 'zod';

import { dayField, idField } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { subtractPaise, toRupees } from '@tarazu/domain/money';
import { standardUnit } from '@tarazu/domain/units';
import { readCursor } from '#platform/http';
import { compareNames } from './board';
import { searchTest } from './search';
import { selectSeries } from './series';

export type SeriesFilter = Omit<LatestPricesQuery, 'limit' | 'cursor'>;

export interface ListPosition {
  date: Day;
  /** Whether this series' price on that day was on an earlier page. */
  hasPassed(series: ListedSeries): boolean;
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
  return { date, hasPassed: (series) => compareNames(series, last) <= 0 };
}

function seriesInPlace(priced: PricedCommodity, { mandiId, state }: SeriesFilter): readonly ListedSeries[] {
  if (mandiId) return priced.byMandi.get(mandiId)?.filter(({ mandi }) => mandi.state === (state ?? mandi.state)) ?? [];
  return (state ? priced.byState.get(state) : priced.inUse) ?? [];
}

/** A list for each commodity, newest first. A retired commodity or mandi shows only when asked for by its id. */
export function filterSeries(board: Board, filter: SeriesFilter): (readonly ListedSeries[])[] {
  const { commodityId, variety, q } = filter;
  const commodities = commodityId
    ? [board.priced.get(commodityId) ?? []].flat()
    : [...board.priced.values()].filter(({ commodity }) => commodity.active);
  const fitsSearch = q && searchTest(board.catalogue, q, commodityId ? 'places' : 'all');
  return commodities
    .map((priced) => selectSeries(seriesInPlace(priced, filter), { variety }))
    .map((series) => (fitsSearch ? series.filter(fitsSearch) : series))
    .filter((series) => series.length > 0);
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

export function toListedPrice({ id, commodity, mandi, variety }: ListedSeries, date: Day, point: Priced): LatestPrice {
  const { minPrice, modalPrice, maxPrice, arrivalsTonnes } = figuresInRupees(point);
  return {
    id: `${id}-${date}`,
    commodityId: commodity.id,
    commodityName: commodity.name,
    commodityNameHi: commodity.nameHi,
    unit: standardUnit(commodity.unit),
    date,
    mandiId: mandi.id,
    mandiName: mandi.name,
    mandiNameHi: mandi.nameHi,
    state: mandi.state,
    district: mandi.district,
    variety: variety || null,
    change: changeInRupees(point),
    minPrice,
    modalPrice,
    maxPrice,
    arrivalsTonnes,
  };
}
