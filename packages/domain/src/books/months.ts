import type { Day, Month } from '../days';
import type { Paise } from '../money';
import type { DayRange } from './balances';
import type { EntryType } from './entries';

import { addDays, addMonths } from '../days';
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

export function monthRange(month: Month): Required<DayRange> {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** A financial year runs from April to March, and goes by the calendar year it starts in. */
export function financialYearOf(day: Day | Month): number {
  return Number(day.slice(0, 4)) - (day.slice(5, 7) < '04' ? 1 : 0);
}

export function financialYearRange(year: number): Required<DayRange> {
  return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
}

export function financialYearMonths(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-04`, index));
}

/** "2026–27" */
export function formatFinancialYear(year: number): string {
  return `${year}–${String(year + 1).slice(2)}`;
}
