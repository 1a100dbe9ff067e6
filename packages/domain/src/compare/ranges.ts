import type { PriceLine } from './lines';

export const RANGES = ['week', 'month', 'halfYear', 'year', 'all'] as const;
export type Range = (typeof RANGES)[number];

const RANGE_DAYS = { week: 7, month: 30, halfYear: 180, year: 365 } as const;

/** Day numbers, both included. */
export interface RangeDays {
  from: number;
  to: number;
}

/** A range ends on the latest priced day of any of the lines. "All" is never shorter than a week. */
export function daysOfRange(range: Range, lines: readonly Pick<PriceLine, 'days'>[]): RangeDays | null {
  const ends = lines.flatMap(({ days }) => [...days.slice(0, 1), ...days.slice(-1)]);
  if (ends.length === 0) return null;
  const to = Math.max(...ends);
  const length = range === 'all' ? Math.max(to - Math.min(...ends) + 1, RANGE_DAYS.week) : RANGE_DAYS[range];
  return { from: to - length + 1, to };
}
