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

/** The percent change from a day's price to the latest. Null if that day has nothing to compare it with. */
export type ChangeSince = (day: Day) => number | null;

export function changesOf(latest: Paise, prices: ReadonlyMap<Day, Paise>): ChangeSince {
  return (day) => {
    const earlier = prices.get(day);
    return earlier ? percentChange(earlier, latest) : null;
  };
}

/** The change since exactly a week, a month and a year before the latest price. */
export function performanceOf(latest: Day, changeSince: ChangeSince): Record<Period, number | null> {
  return forEachPeriod((days) => changeSince(addDays(latest, -days)));
}

/** For each period whose own day gives no change, the change since the nearest earlier one that does. */
export function nearestPerformanceOf(latest: Day, changeSince: ChangeSince): Record<Period, NearestChange | null> {
  return forEachPeriod((days) => {
    if (changeSince(addDays(latest, -days)) !== null) return null;
    for (let extra = 1; extra <= NEAREST_WITHIN_DAYS; extra++) {
      const date = addDays(latest, -days - extra);
      const percent = changeSince(date);
      if (percent !== null) return { percent, date };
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
