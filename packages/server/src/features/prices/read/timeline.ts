import type { Day } from '@tarazu/domain/days';
import type { DatedPrice, DaySpan, MarketDay, PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '../../../platform/db';
import type { Board } from './board';
import type { Series } from './series';

import { and, between, eq, lte, max } from 'drizzle-orm';

import { summariseDays } from '@tarazu/domain/prices';
import { onlyRow } from '../../../platform/db';
import { priceDays } from '../../../schema/prices';
import { isPricedDay } from './levels';
import { changeInRupees } from './listing';
import { lastPricedDay, latestDateOf, latestObservation, readObservations, selectSeries } from './series';

/** A selection's figures day by day. All India's are stored; anything narrower is worked out from its points. */
export interface Timeline {
  series: readonly Series[];
  lastPricedDay(upTo?: Day): Promise<Day | null>;
  /** Oldest first. */
  read(span: DaySpan): Promise<MarketDay[]>;
}

async function readStoredDays(db: Database, commodityId: string, span: DaySpan): Promise<MarketDay[]> {
  const rows = await db
    .select()
    .from(priceDays)
    .where(and(eq(priceDays.commodityId, commodityId), between(priceDays.date, span.from, span.to)))
    .orderBy(priceDays.date);
  return rows.map(({ date, minPrice, modalPrice, maxPrice, arrivalsTonnes, mandiCount, level, levelMandiCount }) => ({
    date,
    spot: minPrice && modalPrice && maxPrice ? { minPrice, modalPrice, maxPrice, arrivalsTonnes, mandiCount } : null,
    level: { price: level, mandiCount: levelMandiCount },
  }));
}

async function lastStoredDay(db: Database, commodityId: string, upTo: Day): Promise<Day | null> {
  const rows = await db
    .select({ day: max(priceDays.date) })
    .from(priceDays)
    .where(and(eq(priceDays.commodityId, commodityId), lte(priceDays.date, upTo), isPricedDay));
  return onlyRow(rows).day;
}

export function timelineOf(db: Database, board: Board, selection: PriceSelection): Timeline {
  const { commodityId, mandiId, variety } = selection;
  const series = selectSeries(board.sheets.get(commodityId)?.series ?? [], selection);
  if (mandiId === undefined && variety === undefined) {
    return {
      series,
      lastPricedDay: async (upTo) => (upTo ? lastStoredDay(db, commodityId, upTo) : latestDateOf(series)),
      read: (span) => readStoredDays(db, commodityId, span),
    };
  }
  return {
    series,
    lastPricedDay: (upTo) => lastPricedDay(db, series, upTo),
    read: async (span) => summariseDays(await readObservations(db, series, span), span),
  };
}

/** The 7-day level on the latest priced day, which for one mandi is simply its price. Needs no query. */
export function currentPriceOf(series: readonly Series[]): DatedPrice | null {
  const date = latestDateOf(series);
  const day = date && summariseDays(series.map(latestObservation), { from: date, to: date })[0];
  return day ? { date: day.date, price: day.level.price } : null;
}

/** A change compares within one series, so there is one only if a single series made the latest price. */
export function latestChangeOf(series: readonly Series[]): number | null {
  const date = latestDateOf(series);
  const [only, another] = series.filter(({ latestDate }) => latestDate === date);
  return only && !another ? changeInRupees(only) : null;
}
