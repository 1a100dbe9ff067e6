import type { Paise } from '../money';

/** Varieties and places differ widely, so only a price this far from the whole market is doubted for that alone. */
const MARKET_FACTOR = 20;
/** Half of an added or dropped zero. */
const SLIP_FACTOR = 5;
const VOUCHING_FACTOR = 2;

/** Fewer prices for a commodity and day make no median to judge by. */
export const MIN_ROWS_FOR_DAY_MEDIAN = 10;
export const RECENT_PRICE_COUNT = 5;

export interface Yardsticks {
  /** Of the commodity's rows for that day, where there are enough. */
  dayMedian: Paise | null;
  /** The file's own median for the day, or else the stored 7-day level. */
  market: Paise | null;
  /** The median of the series' last stored prices. */
  recent: Paise | null;
}

export function timesApart(a: Paise, b: Paise): number {
  return a > b ? a / b : b / a;
}

export function looksLikeSlip(price: Paise, usual: Paise): boolean {
  return timesApart(price, usual) >= SLIP_FACTOR;
}

/** A price near the day's median needs no look at its series, which may itself be what was wrong. */
export function isVouchedFor(modalPrice: Paise, dayMedian: Paise | null): boolean {
  return dayMedian !== null && timesApart(modalPrice, dayMedian) <= VOUCHING_FACTOR;
}

/** The usual price that this one is implausibly far from, or null if it is plausible. */
export function contradictedPrice(modalPrice: Paise, { dayMedian, market, recent }: Yardsticks): Paise | null {
  if (recent !== null && looksLikeSlip(modalPrice, recent) && !isVouchedFor(modalPrice, dayMedian)) return recent;
  return market !== null && timesApart(modalPrice, market) > MARKET_FACTOR ? market : null;
}
