import type { Day, DayRange } from '../days';
import type { Paise } from '../money';
import type { Entry, EntryType } from './entries';

import { partition } from 'es-toolkit';

import { daysBetween } from '../days';
import { absPaise, addPaise, signedPaise, subtractPaise, sumPaise, ZERO_PAISE } from '../money';

/** How each type moves a party's balance, which is positive when the party owes the user. */
export const BALANCE_SIGN: Record<EntryType, 1 | 0 | -1> = {
  sale: 1,
  payment_out: 1,
  purchase: -1,
  payment_in: -1,
  brokerage: 0,
  expense: 0,
};

export function balanceEffect({ type, amount, voided }: Entry): Paise {
  return signedPaise(voided ? 0 : BALANCE_SIGN[type], amount);
}

export function balanceAfter(opening: Paise, entries: readonly Entry[]): Paise {
  return entries.map(balanceEffect).reduce(addPaise, opening);
}

export function balanceTotals(balances: readonly Paise[]): { toGet: Paise; toGive: Paise } {
  const [toGet, toGive] = partition(balances, (balance) => balance > 0);
  return { toGet: sumPaise(toGet), toGive: absPaise(sumPaise(toGive)) };
}

export function totalOf(wanted: EntryType, entries: readonly Entry[]): Paise {
  return sumPaise(entries.filter(({ type, voided }) => type === wanted && !voided).map(({ amount }) => amount));
}

export function isBrokerageDue({ type, voided, receivedOn }: Entry): boolean {
  return type === 'brokerage' && !voided && !receivedOn;
}

export function brokerageTotals(entries: readonly Entry[]): { due: Paise; received: Paise } {
  const [due, received] = partition(entries, ({ receivedOn }) => !receivedOn);
  return { due: totalOf('brokerage', due), received: totalOf('brokerage', received) };
}

export function isInRange(day: Day, { from, to }: DayRange): boolean {
  return (!from || day >= from) && (!to || day <= to);
}

export interface Statement<Line extends Entry = Entry> {
  broughtForward: Paise;
  lines: { entry: Line; balance: Paise }[];
  closing: Paise;
}

/** The entries of a range with the balance after each. Takes a party's whole ledger, in order. */
export function statementOf<Line extends Entry>(
  opening: Paise,
  ledger: readonly Line[],
  range: DayRange = {},
): Statement<Line> {
  const { from = '' } = range;
  const broughtForward = balanceAfter(
    opening,
    ledger.filter(({ date }) => date < from),
  );
  let balance = broughtForward;
  const lines = ledger
    .filter(({ date }) => isInRange(date, range))
    .map((entry) => ({ entry, balance: (balance = addPaise(balance, balanceEffect(entry))) }));
  return { broughtForward, lines, closing: balance };
}

export interface Due<Line extends Entry = Entry> {
  entry: Line;
  dueDate: Day;
  /** Positive when the user is to get it. */
  unpaid: Paise;
}

/**
 * The entries with a due date that are not yet settled, earliest due first. Payments settle the oldest bill first,
 * so what a party still owes, or is owed, is made up of the newest ones.
 */
export function unsettledDues<Line extends Entry>(balance: Paise, ledger: readonly Line[]): Due<Line>[] {
  const dues: Due<Line>[] = [];
  let uncovered = balance;

  for (const entry of [...ledger].reverse()) {
    const effect = balanceEffect(entry);
    let unpaid = isBrokerageDue(entry) ? entry.amount : ZERO_PAISE;
    if (effect * uncovered > 0) {
      unpaid = Math.abs(effect) < Math.abs(uncovered) ? effect : uncovered;
      uncovered = subtractPaise(uncovered, unpaid);
    }
    if (unpaid !== 0 && entry.dueDate) dues.push({ entry, dueDate: entry.dueDate, unpaid });
  }
  return dues.sort(compareDues);
}

export function compareDues(a: Due, b: Due): number {
  return daysBetween(b.dueDate, a.dueDate) || a.entry.number - b.entry.number;
}
