import type { Page, PageQuery } from '@tarazu/domain/input';
import type { HistoryRow, PriceChart, PriceChartQuery, PricedDay, PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Board } from './board';
import type { Timeline } from './timeline';

import { pick } from 'es-toolkit';

import { addDays } from '@tarazu/domain/days';
import { dayField } from '@tarazu/domain/input';
import { toRupees } from '@tarazu/domain/money';
import { chartColumns, isPriced, spanEndingOn } from '@tarazu/domain/prices';
import { readCursor, toPage } from '#platform/http';
import { FIGURES } from '../write/points';
import { figuresInRupees } from './listing';
import { listPricePoints } from './pricePoints';
import { subjectOf } from './subject';
import { seriesOf, timelineOf } from './timeline';

export async function readChart(
  db: Database,
  board: Board,
  query: PriceSelection & PriceChartQuery,
): Promise<PriceChart> {
  subjectOf(board, query);
  const timeline = timelineOf(db, board, query);
  const to = await timeline.lastPricedDay(query.to);
  const span = to && spanEndingOn(to, query.days);
  const [all, earlier] = span
    ? await Promise.all([timeline.read(span), timeline.lastPricedDay(addDays(span.from, -1))])
    : [[], null];
  return { ...chartColumns(all, query.mandiId ? seriesOf(board, query) : []), earlier };
}

async function listDays(timeline: Timeline, { limit, cursor }: PageQuery): Promise<Page<PricedDay>> {
  const after = readCursor(cursor, dayField);
  let upTo = after && addDays(after, -1);
  let found: PricedDay[] = [];
  for (let days = limit + 1; found.length <= limit; days *= 2) {
    const to = await timeline.lastPricedDay(upTo);
    if (!to) break;
    const span = spanEndingOn(to, days);
    found = found.concat((await timeline.read(span)).filter(isPriced).reverse());
    upTo = addDays(span.from, -1);
  }
  return toPage(found, limit, ({ date }) => date);
}

export async function listHistory(
  db: Database,
  board: Board,
  query: PriceSelection & PageQuery,
): Promise<Page<HistoryRow>> {
  subjectOf(board, query);
  if (query.mandiId) {
    const { items, nextCursor } = await listPricePoints(db, board, query);
    const fields = ['date', 'variety', 'varietyHi', ...FIGURES, 'change', 'grades'] as const;
    return { items: items.map((point) => ({ ...pick(point, fields), mandiCount: 1, level: null })), nextCursor };
  }
  const { items, nextCursor } = await listDays(timelineOf(db, board, query), query);
  return {
    items: items.map(({ date, spot, level }) => ({
      date,
      variety: query.variety || null,
      varietyHi: board.catalogue.varietyHi(query.variety ?? ''),
      ...figuresInRupees(spot),
      change: null,
      grades: [],
      mandiCount: spot.mandiCount,
      level: toRupees(level.price),
    })),
    nextCursor,
  };
}
