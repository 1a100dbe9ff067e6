import type { Paise } from '../money';
import type { EntryType } from './entries';

import { addPaise, subtractPaise, sumPaise } from '../money';
import { ENTRY_TYPES } from './entries';

export type Totals = Record<EntryType, Paise>;

export function sumTotals(list: readonly Totals[]): Totals {
  return Object.fromEntries(ENTRY_TYPES.map((type) => [type, sumPaise(list.map((totals) => totals[type]))])) as Totals;
}

export const NO_TOTALS = sumTotals([]);

export function earnedOf({ sale, brokerage }: Totals): Paise {
  return addPaise(sale, brokerage);
}

export function spentOf({ purchase, expense }: Totals): Paise {
  return addPaise(purchase, expense);
}

/** Payments are left out, since they only settle what is counted here. It is not profit: unsold stock has no value in it. */
export function netOf(totals: Totals): Paise {
  return subtractPaise(earnedOf(totals), spentOf(totals));
}
