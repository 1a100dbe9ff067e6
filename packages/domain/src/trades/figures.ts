import type { Day } from '../days';
import type { Rupees } from '../money';
import type { Unit } from '../units';
import type { Offer, Trader } from './records';
import type { Party } from './vocabulary';

import Big from 'big.js';

import { daysBetween } from '../days';
import { multiplyPaise, roundToPaise, toPaise, toRupees } from '../money';
import { convertPrice, standardUnit } from '../units';

const LEVEL_FRESH_DAYS = 30;
// Fine varieties fetch two or three times the level. A wrong unit or a missing digit is off by ten or more.
const FAR_FROM_LEVEL = 5;

export function totalValue(price: Rupees, quantity: number): Rupees {
  return toRupees(multiplyPaise(toPaise(price), quantity));
}

/** Exact, since 0.3 − 0.1 is not 0.2 in binary. */
export function remainingQuantity(quantity: number, less: number): number {
  return Big(quantity).minus(less).toNumber();
}

/** An old mandi level says nothing about today's asking price. */
export function isLevelFresh(levelDay: Day, today: Day): boolean {
  return daysBetween(levelDay, today) <= LEVEL_FRESH_DAYS;
}

export function levelPerUnit(level: Rupees, unit: Unit): Rupees {
  return toRupees(convertPrice(toPaise(level), standardUnit(unit), unit));
}

export function isFarFromLevel(price: Rupees, level: Rupees): boolean {
  return price > level * FAR_FROM_LEVEL || price < level / FAR_FROM_LEVEL;
}

/** The price between the two sides' last words, in whole rupees where the gap allows. Null when nothing lies between. */
export function halfwayPrice(thread: { offers: Offer[]; trade: { pricePerUnit: Rupees } }): Rupees | null {
  const lastPriceOf = (party: Party): Rupees | null | undefined =>
    thread.offers.filter(({ fromParty, price }) => fromParty === party && price !== null).at(-1)?.price;
  const [asked, bid] = [lastPriceOf('owner') ?? thread.trade.pricePerUnit, lastPriceOf('counterparty')];
  if (!bid) return null;

  const decimals = Math.abs(asked - bid) >= 10 ? 0 : 2;
  const halfway = toRupees(roundToPaise(Big(asked).plus(bid).div(2).round(decimals, Big.roundHalfUp).times(100)));
  return halfway === asked || halfway === bid ? null : halfway;
}

/** In whole percent, rounded down so that one failure never reads as 100. Null before the first finished deal. */
export function shareFulfilled({
  dealsFulfilled,
  dealsFailed,
}: Pick<Trader, 'dealsFulfilled' | 'dealsFailed'>): number | null {
  const finished = dealsFulfilled + dealsFailed;
  return finished > 0 ? Math.floor((100 * dealsFulfilled) / finished) : null;
}

/** "4.0" */
export function formatRating(average: number): string {
  return Big(average).toFixed(1, Big.roundHalfUp);
}
