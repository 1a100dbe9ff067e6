import type { Day } from '../days';
import type { Paise } from '../money';
import type { DatedPrice } from './performance';

import { daysBetween } from '../days';

export const CROSSING_DIRECTIONS = ['above', 'below'] as const;
export type CrossingDirection = (typeof CROSSING_DIRECTIONS)[number];

/** Friday's prices are still news when they are loaded on Monday. Anything older is history. */
const NEWS_WITHIN_DAYS = 3;

export interface Threshold {
  direction: CrossingDirection;
  threshold: Paise;
}

export function hasReached({ direction, threshold }: Threshold, price: Paise): boolean {
  return direction === 'above' ? price >= threshold : price <= threshold;
}

/** An alert speaks once when the price reaches its threshold, and again only after the price has gone back. */
export function judgeCrossing(
  alert: Threshold & { reached: boolean },
  latest: DatedPrice | null,
  today: Day,
): { reached: boolean; announce: boolean } {
  if (!latest || !hasReached(alert, latest.price)) return { reached: false, announce: false };
  const announce = !alert.reached && daysBetween(latest.date, today) <= NEWS_WITHIN_DAYS;
  return { reached: alert.reached || announce, announce };
}
