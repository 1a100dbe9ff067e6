import type { Paise } from '../money';
import type { AccountKey } from './engine/postings';
import type { EntryType } from './entries';
import type { Balances } from './trialBalance';

import { compact } from 'es-toolkit';

import { addPaise, subtractPaise, sumPaise } from '../money';
import { readAccount } from './engine/postings';
import { ENTRY_TYPES } from './entries';

export type Totals = Record<EntryType, Paise>;

/** What a month's postings of each type did to each account. All parties count as `party:`, and their dues as `due:`. */
export type Movements = Record<string, Balances>;

export function movementAccount(account: AccountKey): AccountKey {
  if (account.startsWith('party:')) return 'party:';
  return account.startsWith('due:') && readAccount(account).recordId ? 'due:' : account;
}

export function totalsOf(movements: Movements = {}): Totals {
  const debits = (type: EntryType): Paise =>
    sumPaise(compact(Object.values(movements[type] ?? {})).filter((sum) => sum > 0));
  return Object.fromEntries(ENTRY_TYPES.map((type) => [type, debits(type)])) as Totals;
}

export function sumTotals(list: readonly Totals[]): Totals {
  return Object.fromEntries(ENTRY_TYPES.map((type) => [type, sumPaise(list.map((totals) => totals[type]))])) as Totals;
}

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
