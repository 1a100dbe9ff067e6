import type { Day, DayRange } from '#days';
import type { Paise } from '#money';

import { signedPaise } from '#money';
import { idsIn } from './records';

export const ACCOUNT_KINDS = ['party', 'money', 'income', 'expense', 'held', 'due', 'capital'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

/** After the kind comes the id of the record that it belongs to, a key of the `ledgers` texts, or a typed name. */
export type AccountKey = `${AccountKind}:${string}`;

/** The date of opening balances. It sorts before every day and lies in no month. */
export const BEFORE_ALL: Day = '';

export interface Posting {
  account: AccountKey;
  /** A debit is positive. */
  amount: Paise;
  date: Day;
  /** What happened, such as `sale` or `payment_in`. A month is totalled by it. */
  type: string;
  /** On a party's or a due account: when it is to be paid. */
  dueDate?: Day | null;
}

/** Two postings that balance. */
export function doubleEntry(
  debit: AccountKey,
  credit: AccountKey,
  { amount, date, type, dueDate }: Omit<Posting, 'account'>,
): Posting[] {
  return [
    { account: debit, amount, date, type, dueDate },
    { account: credit, amount: signedPaise(-1, amount), date, type, dueDate },
  ];
}

/** `recordId` is set where the account is a party's or another record's. */
export function readAccount(account: AccountKey): { kind: AccountKind; label: string; recordId?: string } {
  const colon = account.indexOf(':');
  const label = account.slice(colon + 1);
  return { kind: account.slice(0, colon) as AccountKind, label, recordId: idsIn([label])[0] };
}

export function isInRange(day: Day, { from, to }: DayRange): boolean {
  return (!from || day >= from) && (!to || day <= to);
}
