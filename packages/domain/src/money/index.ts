import type { Rupees } from '../format';

import Big from 'big.js';

import { Refusal } from '../messages';

/** Money as it is stored and added up: a whole number of paise. Only the API and the screens speak rupees. */
export type Paise = number & { readonly money: 'paise' };
export type { Rupees };

export const ZERO_PAISE = 0 as Paise;
export const ZERO_RUPEES = 0 as Rupees;

/** Rounds an exact result half up. Call it once, at the end of a calculation. */
export function roundToPaise(exactPaise: Big): Paise {
  const paise = exactPaise.round(0, Big.roundHalfUp).toNumber();
  if (!Number.isSafeInteger(paise)) throw new Refusal('invalid', 'amount_too_large');
  return (paise + 0) as Paise; // Turns −0 into 0.
}

/** For an average or an estimate, which has no exact decimals to keep. */
export function nearestPaise(paise: number): Paise {
  return Math.round(paise) as Paise;
}

export function wholeRupees(rupees: Rupees, round = Math.round): Rupees {
  return round(rupees) as Rupees;
}

export function toPaise(rupees: Rupees): Paise {
  // Nearly every amount is whole paise already, and exact decimals would be most of the time spent on a long ledger.
  const paise = Math.round(rupees * 100);
  if (Math.abs(paise) < 1e15 && paise / 100 === rupees) return (paise + 0) as Paise;
  return roundToPaise(Big(rupees).times(100));
}

export function toRupees(paise: Paise): Rupees;
export function toRupees(paise: Paise | null): Rupees | null;
export function toRupees(paise: Paise | null): Rupees | null {
  return paise === null ? null : ((paise / 100) as Rupees);
}

export function addPaise(one: Paise, other: Paise): Paise {
  return (one + other) as Paise;
}

export function subtractPaise(from: Paise, less: Paise): Paise {
  return (from - less) as Paise;
}

export function signedPaise(sign: 1 | 0 | -1, amount: Paise): Paise {
  return (sign * amount + 0) as Paise;
}

export function absPaise(amount: Paise): Paise {
  return Math.abs(amount) as Paise;
}

export function sumPaise(amounts: readonly Paise[]): Paise {
  return amounts.reduce(addPaise, ZERO_PAISE);
}

/** Goes through paise, since 0.3 − 0.1 is not 0.2 in binary. */
export function subtractRupees(from: Rupees, less: Rupees): Rupees {
  return toRupees(subtractPaise(toPaise(from), toPaise(less)));
}

/** What a quantity is worth at a price for each of its units. */
export function multiplyPaise(price: Paise, quantity: number): Paise {
  return roundToPaise(Big(price).times(quantity));
}

/** Needs at least one amount. */
export function extentOf<Money extends Paise | Rupees>(amounts: readonly Money[]): { low: Money; high: Money } {
  return { low: amounts.reduce((a, b) => (b < a ? b : a)), high: amounts.reduce((a, b) => (b > a ? b : a)) };
}

/** Cheapest first. A typed array sorts numbers several times faster than a comparing function does. */
export function sortPaise(amounts: readonly Paise[]): Paise[] {
  return Array.from(Float64Array.from(amounts).sort()) as Paise[];
}

/** The median of an even count is the mean of the middle two, rounded half up. */
export function medianPaise(amounts: readonly Paise[]): Paise | null {
  if (amounts.length < 2) return amounts[0] ?? null;
  const sorted = Float64Array.from(amounts).sort();
  const lower = sorted[(sorted.length - 1) >> 1];
  const upper = sorted[sorted.length >> 1];
  return lower === undefined || upper === undefined ? null : nearestPaise((lower + upper) / 2);
}

/** The change from `earlier` to `later`, in percent to two decimals. */
export function percentChange<Figure extends number>(earlier: Figure, later: NoInfer<Figure>): number {
  return Big(later).minus(earlier).times(100).div(earlier).round(2, Big.roundHalfUp).toNumber() + 0;
}
