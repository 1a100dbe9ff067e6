import type { Rupees } from '../money';
import type { PriceLine } from './lines';
import type { RangeDays } from './ranges';

import { groupBy, range } from 'es-toolkit';

import { fromDayNumber, toDayNumber } from '../days';
import { medianPaise, toPaise, toRupees } from '../money';

/** Years are laid over a leap year, so that every date has a place of its own. */
const COMMON_YEAR = '2000';
export const SEASON_DAYS: RangeDays = {
  from: toDayNumber(`${COMMON_YEAR}-01-01`),
  to: toDayNumber(`${COMMON_YEAR}-12-31`),
};

/** One calendar year's prices, moved onto `SEASON_DAYS`. */
export interface Season extends PriceLine {
  year: number;
  /** The median of each month's prices, January first. */
  months: (Rupees | null)[];
}

/** Each year that has a price, the latest first. */
export function splitIntoSeasons({ days, values }: PriceLine): Season[] {
  const points = values.map((value, index) => ({ value, date: fromDayNumber(days[index] ?? NaN) }));
  return Object.entries(groupBy(points, ({ date }) => date.slice(0, 4)))
    .map(([year, ofYear]) => {
      const byMonth = groupBy(ofYear, ({ date }) => Number(date.slice(5, 7)) - 1);
      return {
        year: Number(year),
        days: ofYear.map(({ date }) => toDayNumber(COMMON_YEAR + date.slice(4))),
        values: ofYear.map(({ value }) => value),
        months: range(12).map((month) =>
          toRupees(medianPaise(byMonth[month]?.map(({ value }) => toPaise(value)) ?? [])),
        ),
      };
    })
    .sort((a, b) => b.year - a.year);
}
