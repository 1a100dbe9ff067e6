import type { Day } from '@tarazu/domain/days';
import type { MarketDay, PriceSelection, PriceSummary } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Board } from './board';

import { sortBy, uniqBy } from 'es-toolkit';

import { PERFORMANCE_SPAN_DAYS, spanEndingOn, summaryFigures } from '@tarazu/domain/prices';
import { supportPriceOn } from '../supportPrices';
import { subjectOf } from './subject';
import { latestChangeOf, seriesOf, timelineOf } from './timeline';

function varietiesOf(
  board: Board,
  { commodityId, mandiId }: PriceSelection,
): Pick<PriceSummary, 'varieties' | 'varietiesHi'> {
  const series = seriesOf(board, { commodityId, mandiId });
  const named = sortBy(
    uniqBy(series, ({ varietyKey }) => varietyKey),
    ['variety'],
  );
  return { varieties: named.map(({ variety }) => variety), varietiesHi: named.map(({ varietyHi }) => varietyHi) };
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
  const change = selection.mandiId ? latestChangeOf(seriesOf(board, selection)) : null;
  return { ...subject, ...varietiesOf(board, selection), ...summaryFigures(days, change), msp };
}
