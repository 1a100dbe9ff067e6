import type { Day } from '@tarazu/domain/days';

import { chunk, range } from 'es-toolkit';

import { addDays } from '@tarazu/domain/days';

/** `YYYY-MM` */
export type Month = string;

export const DAYS_IN_WEEK = 7;
// Every month gets six weeks, so that the buttons above the grid hold still from one month to the next.
const WEEKS_SHOWN = 6;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

/** Weeks from Sunday, with null for the days of other months. */
export function weeksOf(month: Month): (Day | null)[][] {
  const first = `${month}-01`;
  const firstSunday = addDays(first, -new Date(first).getUTCDay());
  const days = range(WEEKS_SHOWN * DAYS_IN_WEEK).map((offset) => addDays(firstSunday, offset));
  return chunk(
    days.map((day) => (monthOf(day) === month ? day : null)),
    DAYS_IN_WEEK,
  );
}
