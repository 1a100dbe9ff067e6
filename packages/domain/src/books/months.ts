import type { Paise } from '../money';
import type { EntryType } from './entries';

import { ENTRY_TYPES } from './entries';

export type Totals = Record<EntryType, Paise>;

export const NO_TOTALS: Totals = { sale: 0, purchase: 0, payment_in: 0, payment_out: 0, brokerage: 0, expense: 0 };

export function sumTotals(list: readonly Totals[]): Totals {
  const sum = { ...NO_TOTALS };
  for (const totals of list) for (const type of ENTRY_TYPES) sum[type] += totals[type];
  return sum;
}

export function earnedOf({ sale, brokerage }: Totals): Paise {
  return sale + brokerage;
}

export function spentOf({ purchase, expense }: Totals): Paise {
  return purchase + expense;
}

/** Payments are left out, since they only settle what is counted here. It is not profit: unsold stock has no value in it. */
export function netOf(totals: Totals): Paise {
  return earnedOf(totals) - spentOf(totals);
}
