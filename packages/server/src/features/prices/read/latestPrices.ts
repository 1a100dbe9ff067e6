import type { Page, PageQuery } from '@tarazu/domain/input';
import type { Distance, PricedMandi } from '@tarazu/domain/prices';
import type { Board, ListedSeries } from './board';
import type { ListPosition, PriceSearch, SeriesFilter } from './listing';
import type { Order } from './ordering';

import { groupBy, memoize, uniqBy } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import { combineFigures } from '@tarazu/domain/prices';
import { toPage } from '#platform/http';
import { compareNames } from './board';
import { cursorKey, filterSeries, readPosition, searchOf, seriesOutwards, toListedPrice } from './listing';
import { newestFirst, orderOf, staleTest } from './ordering';
import { nameMandi } from './subject';

type ListQuery = SeriesFilter & PageQuery;

/** Merges lists that are each newest first, and stops at `count`. Within a day they keep their order. */
function takeNewest(lists: (readonly ListedSeries[])[], count: number, after?: ListPosition): ListedSeries[] {
  const isToCome = (series: ListedSeries): boolean =>
    !after ||
    series.latestDate < after.date ||
    (series.latestDate === after.date && compareNames(series, after.series) > 0);
  const queues = lists.map((list) => ({ list, next: list.findIndex(isToCome) })).filter(({ next }) => next >= 0);
  const taken: ListedSeries[] = [];

  for (;;) {
    let newest = '';
    for (const { list, next } of queues) {
      const date = list[next]?.latestDate;
      if (date && date > newest) newest = date;
    }
    if (!newest) return taken;
    for (const queue of queues) {
      for (let head = queue.list[queue.next]; head?.latestDate === newest; head = queue.list[++queue.next]) {
        if (taken.push(head) === count) return taken;
      }
    }
  }
}

interface Paging {
  order: Order;
  isStale(series: ListedSeries): boolean;
  isToCome(series: ListedSeries): boolean;
}

function pagingOf(board: Board, query: ListQuery, search?: PriceSearch): Paging {
  const isStale = staleTest(board, query);
  const order = orderOf(
    query,
    search,
    query.nearness ? (a, b) => Number(isStale(a)) - Number(isStale(b)) : newestFirst,
    search && newestFirst,
  );
  const after = readPosition(board, query.cursor);
  // As it stood when its page was read, in case it has had a new price since.
  const last = after && { ...after.series, latestDate: after.date };
  return { order, isStale, isToCome: (series) => !last || order(last, series) < 0 };
}

function takeNearest(nearestFirst: Iterable<ListedSeries>, count: number, paging: Paging): ListedSeries[] {
  const fresh: ListedSeries[] = [];
  const stale: ListedSeries[] = [];
  for (const series of nearestFirst) {
    if (paging.isToCome(series)) (paging.isStale(series) ? stale : fresh).push(series);
    if (fresh.length === count) break;
  }
  return fresh.concat(stale);
}

function stillToCome(series: readonly ListedSeries[], { isToCome, order }: Paging): ListedSeries[] {
  return series.filter(isToCome).sort(order);
}

/** One more than the page holds, if there are that many. */
function takeSeries(board: Board, query: ListQuery, search: PriceSearch | undefined): ListedSeries[] {
  const count = query.limit + 1;
  if (search) return stillToCome(filterSeries(board, query, search).flat(), pagingOf(board, query, search));
  if (query.nearness) return takeNearest(seriesOutwards(query.nearness, board, query), count, pagingOf(board, query));
  return takeNewest(filterSeries(board, query), count, readPosition(board, query.cursor));
}

function pageOfSeries(series: ListedSeries[], { limit }: ListQuery): Page<ListedSeries> {
  return toPage(series, limit, (last) => cursorKey(last, last.latestDate));
}

/** UTF-8 with a character for each byte, since strings are joined several times faster than buffers. */
const toBytes = (text: string): string => Buffer.from(text).toString('latin1');

const distanceAndRowEnd = memoize((distance: Distance) => `,${JSON.stringify(distance).slice(1)}`);

/** Left open, for the reader's distance to follow. */
function openRow(series: ListedSeries): string {
  return (series.encoded ??= toBytes(JSON.stringify(toListedPrice(series, series.latestDate, series)).slice(0, -1)));
}

export function latestPricesJson(board: Board, query: ListQuery): Buffer {
  const { nearness } = query;
  const search = searchOf(board, query);
  const { items, nextCursor } = pageOfSeries(takeSeries(board, query, search), query);
  const rows = items.map((one) => openRow(one) + (nearness ? distanceAndRowEnd(nearness.distanceOf(one.mandi)) : '}'));
  const end = JSON.stringify({ nextCursor, match: search?.match }).slice(1);
  return Buffer.from(`{"items":[${rows.join()}],${end}`, 'latin1');
}

/** The mandis that have priced a commodity, each with the median of its varieties on its own latest day. */
export function listPricedMandis(board: Board, query: ListQuery): Page<PricedMandi> {
  const search = searchOf(board, query);
  const series = filterSeries(board, query, search).flat();
  const byMandi = groupBy(series, ({ mandiId }) => mandiId);
  const newestOfEach = uniqBy(series, ({ mandiId }) => mandiId);
  const { items, nextCursor } = pageOfSeries(stillToCome(newestOfEach, pagingOf(board, query, search)), query);
  return {
    items: items.map(({ mandi, latestDate: date }) => {
      const latest = byMandi[mandi.id]?.filter(({ latestDate }) => latestDate === date) ?? [];
      return {
        ...nameMandi(mandi),
        ...query.nearness?.distanceOf(mandi),
        date,
        price: toRupees(combineFigures(latest).modalPrice),
        varieties: latest.map(({ variety }) => variety),
        varietiesHi: latest.map(({ varietyHi }) => varietyHi),
      };
    }),
    nextCursor,
  };
}
