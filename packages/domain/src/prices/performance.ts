import type { Day } from '../days';
import type { Paise } from '../money';

import { addDays } from '../days';
import { extentOf, percentChange } from '../money';

export const PERIOD_DAYS = { week: 7, month: 30, year: 365 } as const;
export type Period = keyof typeof PERIOD_DAYS;

/** How much further back to look when the day itself has no price. */
const NEAREST_WITHIN_DAYS = 7;
const YEAR_RANGE_DAYS = 52 * 7;

/** The days that the figures below can depend on, the latest included. */
export const PERFORMANCE_SPAN_DAYS = PERIOD_DAYS.year + NEAREST_WITHIN_DAYS + 1;

export interface DatedPrice {
  date: Day;
  price: Paise;
}

export interface NearestChange {
  percent: number;
  date: Day;
}

function forEachPeriod<Figure>(figure: (days: number) => Figure): Record<Period, Figure> {
  return { week: figure(PERIOD_DAYS.week), month: figure(PERIOD_DAYS.month), year: figure(PERIOD_DAYS.year) };
}

/** The percent change since exactly a week, a month and a year before the latest price; null without that day. */
export function performanceOf(
  latest: DatedPrice | null,
  prices: ReadonlyMap<Day, Paise>,
): Record<Period, number | null> {
  return forEachPeriod((days) => {
    const earlier = latest && prices.get(addDays(latest.date, -days));
    return earlier ? percentChange(earlier, latest.price) : null;
  });
}

/** For each period whose own day has no price, the change since the nearest earlier one. */
export function nearestPerformanceOf(
  latest: DatedPrice | null,
  prices: ReadonlyMap<Day, Paise>,
): Record<Period, NearestChange | null> {
  return forEachPeriod((days) => {
    if (!latest || prices.has(addDays(latest.date, -days))) return null;
    for (let extra = 1; extra <= NEAREST_WITHIN_DAYS; extra++) {
      const date = addDays(latest.date, -days - extra);
      const earlier = prices.get(date);
      if (earlier) return { percent: percentChange(earlier, latest.price), date };
    }
    return null;
  });
}

/** The lowest and highest price of the 52 weeks that end on the latest. */
export function yearRangeOf(latest: DatedPrice, prices: ReadonlyMap<Day, Paise>): { low: Paise; high: Paise } {
  const dayBefore = addDays(latest.date, -YEAR_RANGE_DAYS);
  const inYear = [...prices].filter(([date]) => date > dayBefore).map(([, price]) => price);
  return extentOf([latest.price, ...inYear]);
}
