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

export interface VarietyPrice extends DatedPrice {
  varietyKey: string;
  previous: Paise | null;
}

/**
 * At a mandi with several varieties, each is judged against its own previous price. A dearer variety that turns up is
 * no rise, and their median is a price that nobody got.
 */
export function judgeVarieties<Price extends VarietyPrice>(
  alert: Threshold & { reached: boolean; reachedVarieties: string[] | null },
  prices: readonly Price[],
  today: Day,
): { reachedVarieties: string[]; crossed: Price[] } {
  const verdicts = prices.map((latest) => {
    const wasShort = latest.previous !== null && !hasReached(alert, latest.previous);
    const reached = !wasShort || (alert.reachedVarieties?.includes(latest.varietyKey) ?? alert.reached);
    return { latest, ...judgeCrossing({ ...alert, reached }, latest, today) };
  });
  return {
    reachedVarieties: verdicts.flatMap(({ reached, latest }) => (reached ? latest.varietyKey : [])).sort(),
    crossed: verdicts.flatMap(({ announce, latest }) => (announce ? [latest] : [])),
  };
}
