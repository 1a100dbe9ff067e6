import type { Day } from '../days';
import type { Paise } from '../money';

import { addDays, dayInIndia } from '../days';

export const FORECAST_DIRECTIONS = ['up', 'flat', 'down'] as const;
export type ForecastDirection = (typeof FORECAST_DIRECTIONS)[number];

export const MAX_HORIZON_DAYS = 365;

/** Long enough to mend a slip of the finger, and too short to see how the market goes. */
export const CALL_CORRECTION_MINUTES = 30;

/** A move of no more than this either way counts as flat. */
export const FLAT_PERCENT = 1;

export function dueDayOf(publishedAt: Date, horizonDays: number): Day {
  return addDays(dayInIndia(publishedAt), horizonDays);
}

export function hasHorizonPassed(dueOn: Day, now: Date): boolean {
  return dayInIndia(now) > dueOn;
}

export function isCallLocked(publishedAt: Date, now: Date): boolean {
  return now.getTime() - publishedAt.getTime() > CALL_CORRECTION_MINUTES * 60_000;
}

export function directionOfMove(start: Paise, end: Paise): ForecastDirection {
  if (Math.abs(end - start) * 100 <= start * FLAT_PERCENT) return 'flat';
  return end > start ? 'up' : 'down';
}

export interface PriceRange {
  low: Paise;
  high: Paise;
}

export function scoreForecast(
  { low, high }: PriceRange,
  start: Paise | null,
  end: Paise,
): { inRange: boolean; actualDirection: ForecastDirection | null } {
  return { inRange: low <= end && end <= high, actualDirection: start === null ? null : directionOfMove(start, end) };
}

/** Whether any level could make both the direction and the range come true. */
export function canBothComeTrue(direction: ForecastDirection, { low, high }: PriceRange, start: Paise): boolean {
  const [least, most] = [directionOfMove(start, low), directionOfMove(start, high)];
  return { up: most === 'up', down: least === 'down', flat: least !== 'up' && most !== 'down' }[direction];
}
