import type { Page } from '@tarazu/domain/input';
import type { LatestPricesQuery, PricedMandi, PricedMandisQuery } from '@tarazu/domain/prices';
import type { Board, ListedSeries } from './board';
import type { ListPosition } from './listing';

import { groupBy, uniqBy } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import { combineFigures } from '@tarazu/domain/prices';
import { toPage } from '#platform/http';
import { cursorKey, filterSeries, readPosition, toListedPrice } from './listing';

/** Merges lists that are each newest first, and stops at `count`. Within a day they keep their order. */
function takeNewest(lists: (readonly ListedSeries[])[], count: number, after?: ListPosition): ListedSeries[] {
  const isToCome = (series: ListedSeries): boolean =>
    !after || series.latestDate < after.date || (series.latestDate === after.date && !after.hasPassed(series));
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

function pageOfSeries(board: Board, lists: (readonly ListedSeries[])[], query: LatestPricesQuery): Page<ListedSeries> {
  const taken = takeNewest(lists, query.limit + 1, readPosition(board, query.cursor));
  return toPage(taken, query.limit, (series) => cursorKey(series, series.latestDate));
}

/** One write makes many lists stale, but few of their rows, and encoding those again would be a fifth of the work. */
const encodedRows = new WeakMap<ListedSeries, Buffer>();

function commaAndRow(series: ListedSeries): Buffer {
  let bytes = encodedRows.get(series);
  if (!bytes) {
    bytes = Buffer.from(`,${JSON.stringify(toListedPrice(series, series.latestDate, series))}`);
    encodedRows.set(series, bytes);
  }
  return bytes;
}

export function latestPricesJson(board: Board, query: LatestPricesQuery): Buffer {
  const { items, nextCursor } = pageOfSeries(board, filterSeries(board, query), query);
  const rows = items.map(commaAndRow).map((bytes, index) => (index === 0 ? bytes.subarray(1) : bytes));
  const closing = `],"nextCursor":${JSON.stringify(nextCursor)}}`;
  return Buffer.concat([Buffer.from('{"items":['), ...rows, Buffer.from(closing)]);
}

/** The mandis that have priced a commodity, each with the median of its varieties on its own latest day. */
export function listPricedMandis(board: Board, commodityId: string, query: PricedMandisQuery): Page<PricedMandi> {
  const series = filterSeries(board, { ...query, commodityId }).flat();
  const byMandi = groupBy(series, ({ mandiId }) => mandiId);
  const { items, nextCursor } = pageOfSeries(board, [uniqBy(series, ({ mandiId }) => mandiId)], query);
  return {
    items: items.map(({ mandi: { id, name, nameHi, state, district }, latestDate: date }) => {
      const latest = byMandi[id]?.filter(({ latestDate }) => latestDate === date) ?? [];
      const price = toRupees(combineFigures(latest).modalPrice);
      return { id, name, nameHi, state, district, date, price, varieties: latest.map(({ variety }) => variety) };
    }),
    nextCursor,
  };
}
