import type { Day } from '@tarazu/domain/days';
import type { Page } from '@tarazu/domain/input';
import type { Paise } from '@tarazu/domain/money';
import type { DaySpan, PricePoint, PricesQuery, SearchMatch } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Point } from '../write/points';
import type { Board, ListedSeries } from './board';
import type { SeriesFilter } from './listing';

import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { addDays } from '@tarazu/domain/days';
import { spanEndingOn } from '@tarazu/domain/prices';
import { toPage } from '#platform/http';
import { priceBatches, pricePoints } from '#schema/prices';
import { FIGURES, quotesOf } from '../write/points';
import { cursorKey, figuresInRupees, filterSeries, readPosition, searchOf, toListedPrice } from './listing';
import { orderOf } from './ordering';
import { lastPricedDay, latestDateOf } from './series';

/** Few series report daily, so the first look back is this much longer than daily reports would need. */
const SLACK = 2;

const paged = alias(pricePoints, 'paged');

/** A price that was typed in, and not loaded from a file. */
export const isEntry = eq(priceBatches.source, 'entry');

type FoundPoint = Omit<Point, 'seriesId' | 'batchId'> &
  Pick<PricePoint, 'enteredBy' | 'entryId'> & { previousModalPrice: Paise | null; place: number };

interface Listed {
  series: ListedSeries;
  point: FoundPoint;
}

interface Passed {
  date: Day;
  /** Whether this series' price on that day was on an earlier page. */
  hasPassed(series: ListedSeries): boolean;
}

async function readSpan(
  db: Database,
  inOrder: ListedSeries[],
  span: DaySpan,
  count: number,
  after?: Passed,
): Promise<Listed[]> {
  const reporting = inOrder.filter(({ latestDate }) => latestDate >= span.from);
  const passed = after?.date === span.to ? reporting.filter(after.hasPassed).length : 0;
  const newestFirst = sql`${paged.date} desc, place`;
  // For a single day the series' order is the whole order, so the scan stops as soon as the page is full.
  const order = span.from === span.to ? sql`place` : newestFirst;
  const { seriesId, date, modalPrice } = pricePoints;
  const { rows } = await db.execute<FoundPoint>(sql`
    select place::int, ${paged.date} as date, ${paged.grade} as grade, ${paged.quotes} as quotes,
      ${sql.join(FIGURES.map((field) => sql`${paged[field]}::float as ${sql.identifier(field)}, `))}
      ${priceBatches.enteredBy} as "enteredBy", case when ${isEntry} then ${priceBatches.id} end as "entryId",
      (select ${modalPrice}::float from ${pricePoints} where ${seriesId} = ${paged.seriesId} and ${date} < ${paged.date}
       order by ${date} desc limit 1) as "previousModalPrice"
    from (
      select place, ${paged}.*
      from unnest(${`{${reporting.map(({ id }) => id).join()}}`}::int[]) with ordinality as listed(id, place),
        lateral (
          select * from ${pricePoints} where ${seriesId} = listed.id and ${date} between ${span.from} and ${span.to}
          order by ${date} desc limit ${count + 1}) as ${paged}
      where ${paged.date} < ${span.to} or place > ${passed}
      order by ${order} limit ${count}
    ) as ${paged},
      lateral (select * from ${priceBatches} where ${priceBatches.id} = ${paged.batchId} limit 1) as ${priceBatches}
    order by ${newestFirst}`);
  return rows.flatMap((point) => {
    const series = reporting[point.place - 1];
    return series ? [{ series, point }] : [];
  });
}

function toPricePoint({ series, point }: Listed, { nearness }: SeriesFilter): PricePoint {
  const graded = point.quotes || point.grade ? quotesOf(point) : [];
  return Object.assign(toListedPrice(series, point.date, point), nearness?.distanceOf(series.mandi), {
    grades: graded.map((quote) => ({ grade: quote.grade, ...figuresInRupees(quote) })),
    enteredBy: point.enteredBy,
    entryId: point.entryId,
  });
}

function earliest(...days: (Day | undefined)[]): Day | undefined {
  return days.sort()[0];
}

/** Newest first. Looks back over ever longer spans until the page is full, so its cost follows the page, not the table. */
export async function listPricePoints(
  db: Database,
  board: Board,
  query: PricesQuery & SeriesFilter,
): Promise<Page<PricePoint> & { match?: SearchMatch }> {
  const { from = '', limit } = query;
  const search = searchOf(board, query);
  const order = orderOf(query, search);
  const last = readPosition(board, query.cursor);
  const after = last && { date: last.date, hasPassed: (one: ListedSeries) => order(one, last.series) <= 0 };
  const series = filterSeries(board, query, search)
    .flatMap((list) => list.filter(({ latestDate }) => latestDate >= from))
    .sort(order);
  const latest = latestDateOf(series);
  const found: Listed[] = [];

  let to = latest && earliest(latest, query.to, after?.date);
  for (let days = Math.ceil((SLACK * (limit + 1)) / series.length); to && to >= from; days *= 2) {
    const span = spanEndingOn(to, days);
    if (span.from < from) span.from = from;
    for (const listed of await readSpan(db, series, span, limit + 1 - found.length, after)) found.push(listed);
    if (found.length > limit || span.from === from) break;
    to = await lastPricedDay(db, series, addDays(span.from, -1));
  }

  const { items, nextCursor } = toPage(found, limit, (last) => cursorKey(last.series, last.point.date));
  return { items: items.map((listed) => toPricePoint(listed, query)), nextCursor, match: search?.match };
}
