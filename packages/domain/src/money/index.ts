import Big from 'big.js';

import { Refusal } from '../messages';

/** Money as it is stored and added up: a whole number of paise. Only the API and the screens speak rupees. */
export type Paise = number;

/** Rounds an exact result half up. Call it once, at the end of a calculation. */
export function roundToPaise(exactPaise: Big): Paise {
  const paise = exactPaise.round(0, Big.roundHalfUp).toNumber();
  if (!Number.isSafeInteger(paise)) throw new Refusal('invalid', 'amount_too_large');
  return paise + 0; // Turns −0 into 0.
}

export function toPaise(rupees: number): Paise {
  // Nearly every amount is whole paise already, and exact decimals would be most of the time spent on a long ledger.
  const paise = Math.round(rupees * 100);
  if (Math.abs(paise) < 1e15 && paise / 100 === rupees) return paise + 0;
  return roundToPaise(Big(rupees).times(100));
}

export function toRupees(paise: Paise): number;
export function toRupees(paise: Paise | null): number | null;
export function toRupees(paise: Paise | null): number | null {
  return paise === null ? null : paise / 100;
}

/** What a quantity is worth at a price for each of its units. */
export function multiplyPaise(price: Paise, quantity: number): Paise {
  return roundToPaise(Big(price).times(quantity));
}

/** The median of an even count is the mean of the middle two, rounded half up. */
export function medianPaise(amounts: readonly Paise[]): Paise | null {
  if (amounts.length < 2) return amounts[0] ?? null;
  const sorted = Float64Array.from(amounts).sort();
  const lower = sorted[(sorted.length - 1) >> 1];
  const upper = sorted[sorted.length >> 1];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}

/** The change from `earlier` to `later`, in percent to two decimals. */
export function percentChange(earlier: number, later: number): number {
  return Big(later).minus(earlier).times(100).div(earlier).round(2, Big.roundHalfUp).toNumber() + 0;
}
