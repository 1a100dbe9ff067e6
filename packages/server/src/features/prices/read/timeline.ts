import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { DatedPrice, DaySpan, MarketDay, PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Board, ListedSeries } from './board';
import type { Series } from './series';

import { and, between, eq, lte, max } from 'drizzle-orm';

import { labelKey, summariseDays, summariseMandiDays } from '@tarazu/domain/prices';
import { onlyRow } from '#platform/db';
import { priceDays, varietyDays } from '#schema/prices';
import { hasSpot } from './levels';
import { changeInRupees } from './listing';
import { lastPricedDay, latestDateOf, latestObservation, readObservations, selectSeries } from './series';

/** A selection's figures day by day. All India's are stored; one mandi's are worked out from its points. */
export interface Timeline {
  lastPricedDay(upTo?: Day): Promise<Day | null>;
  /** Oldest first. */
  read(span: DaySpan): Promise<MarketDay[]>;
}

function toMarketDay(row: typeof priceDays.$inferSelect): MarketDay {
  const { date, minPrice, modalPrice, maxPrice, arrivalsTonnes, mandiCount } = row;
  return {
    date,
    spot: minPrice && modalPrice && maxPrice ? { minPrice, modalPrice, maxPrice, arrivalsTonnes, mandiCount } : null,
    level: { price: row.level, mandiCount: row.levelMandiCount },
  };
}

function storedTimeline(db: Database, series: readonly Series[], { commodityId, variety }: PriceSelection): Timeline {
  const table = variety === undefined ? priceDays : varietyDays;
  const isSelected = and(
    eq(table.commodityId, commodityId),
    variety === undefined ? undefined : eq(varietyDays.varietyKey, labelKey(variety)),
  );
  return {
    async lastPricedDay(upTo) {
      if (!upTo) return latestDateOf(series);
      const isCandidate = and(isSelected, lte(table.date, upTo), hasSpot(table));
      return onlyRow(
        await db
          .select({ day: max(table.date) })
          .from(table)
          .where(isCandidate),
      ).day;
    },
    async read({ from, to }) {
      const rows = await db
        .select()
        .from(table)
        .where(and(isSelected, between(table.date, from, to)))
        .orderBy(table.date);
      return rows.map(toMarketDay);
    },
  };
}

export function seriesOf(board: Board, selection: PriceSelection): readonly ListedSeries[] {
  const priced = board.priced.get(selection.commodityId);
  return selectSeries((selection.mandiId ? priced?.byMandi.get(selection.mandiId) : priced?.series) ?? [], selection);
}

export function timelineOf(db: Database, board: Board, selection: PriceSelection): Timeline {
  const series = seriesOf(board, selection);
  if (!selection.mandiId) return storedTimeline(db, series, selection);
  return {
    lastPricedDay: (upTo) => lastPricedDay(db, series, upTo),
    read: async (span) => summariseMandiDays(await readObservations(db, series, span), span),
  };
}

/** The 7-day level on the latest priced day, which for one mandi is simply its price. Needs no query. */
export function currentPriceOf(series: readonly Series[]): DatedPrice | null {
  const date = latestDateOf(series);
  const day = date && summariseDays(series.map(latestObservation), { from: date, to: date })[0];
  return day ? { date: day.date, price: day.level.price } : null;
}

/** A change compares within one series, so there is one only if a single series made the latest price. */
export function latestChangeOf(series: readonly Series[]): Rupees | null {
  const date = latestDateOf(series);
  const [only, another] = series.filter(({ latestDate }) => latestDate === date);
  return only && !another ? changeInRupees(only) : null;
}
