import type { Paise } from '../money';
import type { AccountKey } from './engine/postings';
import type { EntryType } from './entries';
import type { Balances } from './trialBalance';

import { compact } from 'es-toolkit';

import { addPaise, signedPaise, subtractPaise, sumPaise, ZERO_PAISE } from '../money';
import { readAccount } from './engine/postings';

export type Totals = Record<EntryType, Paise>;

/** What a month's postings of each type did to each account. All parties count as `party:`, and their dues as `due:`. */
export type Movements = Record<string, Balances>;

export function movementAccount(account: AccountKey): AccountKey {
  if (account.startsWith('party:')) return 'party:';
  return account.startsWith('due:') && readAccount(account).recordId ? 'due:' : account;
}

/** The user's own gain over some months. An agent's sales for others, and what is held for them, are no part of it. */
export interface PeriodSummary {
  totals: Totals;
  /** What no type of entry covers, such as commission and interest. Both earnings and costs are positive. */
  others: [AccountKey, Paise][];
  earned: Paise;
  spent: Paise;
  /** It is not profit: unsold stock has no value in it. */
  net: Paise;
}

export function summaryOf(months: readonly (Movements | undefined)[]): PeriodSummary {
  const results: Balances = {};
  const sums = { income: ZERO_PAISE, expense: ZERO_PAISE };
  for (const moved of compact(months).flatMap((movements) => Object.values(movements))) {
    for (const [account, debit] of Object.entries(moved) as [AccountKey, Paise][]) {
      const { kind } = readAccount(account);
      if (kind !== 'income' && kind !== 'expense') continue;
      const amount = signedPaise(kind === 'income' ? -1 : 1, debit);
      results[account] = addPaise(results[account] ?? ZERO_PAISE, amount);
      sums[kind] = addPaise(sums[kind], amount);
    }
  }
  const paid = (type: EntryType): Paise =>
    sumPaise(compact(months.flatMap((movements) => Object.values(movements?.[type] ?? {}))).filter((sum) => sum > 0));
  const {
    'income:sales': sale = ZERO_PAISE,
    'expense:purchases': purchase = ZERO_PAISE,
    'income:brokerage': brokerage = ZERO_PAISE,
    'expense:expenses': expense = ZERO_PAISE,
    ...others
  } = results;

  return {
    totals: { sale, purchase, payment_in: paid('payment_in'), payment_out: paid('payment_out'), brokerage, expense },
    others: (Object.entries(others) as [AccountKey, Paise][]).filter(([, amount]) => amount !== 0),
    earned: sums.income,
    spent: sums.expense,
    net: subtractPaise(sums.income, sums.expense),
  };
}
