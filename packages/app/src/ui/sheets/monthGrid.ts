import type { Day, Month } from '@tarazu/domain/days';

import { chunk, range } from 'es-toolkit';

import { addDays, monthOf } from '@tarazu/domain/days';

const DAYS_IN_WEEK = 7;
// Every month gets six weeks, so that the buttons above the grid hold still from one month to the next.
const WEEKS_SHOWN = 6;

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
