import type { Day } from '#days';
import type { Paise } from '#money';
import type { Line } from './balances';
import type { BookRecord } from './engine/records';

import { groupBy } from 'es-toolkit';

import { daysBetween } from '#days';
import { addPaise, signedPaise, subtractPaise, sumPaise, ZERO_PAISE } from '#money';
import { asOf } from './balances';

export interface OpenBill<Source extends BookRecord = BookRecord> {
  line: Line<Source>;
  /** Positive when the user is to get it. */
  unpaid: Paise;
}

export interface Due<Source extends BookRecord = BookRecord> extends OpenBill<Source> {
  dueDate: Day;
}

/** As much of `amount` as fits in `room`, which is nothing if they run opposite ways. */
function within(room: Paise, amount: Paise): Paise {
  if (room * amount <= 0) return ZERO_PAISE;
  return Math.abs(amount) < Math.abs(room) ? amount : room;
}

/** A line of an account. A payment's record may name the bills that it settles. */
interface Move {
  record: BookRecord & { billIds?: string[] | null };
}

/** What is left of each line once the payments that name their bills have been set against them. */
function leftAfterTies<Held extends Move>(
  ledger: readonly Held[],
  effectOf: (line: Held) => Paise,
): (line: Held) => Paise {
  const left = new Map<Held, Paise>();
  const leftOf = (line: Held): Paise => left.get(line) ?? effectOf(line);
  let byRecord: Record<string, Held[]> | undefined;

  for (const payment of ledger) {
    for (const id of payment.record.billIds ?? []) {
      byRecord ??= groupBy(ledger, ({ record }) => record.id);
      for (const bill of byRecord[id] ?? []) {
        const paid = within(leftOf(bill), signedPaise(-1, leftOf(payment)));
        left.set(bill, subtractPaise(leftOf(bill), paid)).set(payment, addPaise(leftOf(payment), paid));
      }
    }
  }
  return leftOf;
}

/**
 * The lines that make up a balance, oldest first. A payment settles the bills that it is tied to and then the oldest,
 * so the newest are left. What they do not account for is the rest of the opening balance.
 */
export function unpaidOf<Held extends Move>(
  balance: Paise,
  ledger: readonly Held[],
  effectOf: (line: Held) => Paise,
): { line: Held; unpaid: Paise }[] {
  const leftOf = leftAfterTies(ledger, effectOf);
  const bills = [];
  let uncovered = balance;
  for (const line of [...ledger].reverse()) {
    if (uncovered === 0) break;
    const unpaid = within(uncovered, leftOf(line));
    uncovered = subtractPaise(uncovered, unpaid);
    if (unpaid !== 0) bills.push({ line, unpaid });
  }
  return bills.reverse();
}

export function openBills<Source extends BookRecord>(
  balance: Paise,
  ledger: readonly Line<Source>[],
): OpenBill<Source>[] {
  return unpaidOf(balance, ledger, ({ effect }) => effect);
}

/** The unsettled lines that have a due date, earliest due first. With `today`, what is dated later has not happened. */
export function unsettledDues<Source extends BookRecord>(
  balance: Paise,
  ledger: readonly Line<Source>[],
  today?: Day,
): Due<Source>[] {
  const counted = today ? asOf(today, balance, ledger) : { balance, ledger };
  const beside = counted.ledger.filter(({ dueBeside }) => dueBeside !== 0);
  const dueOf = ({ dueBeside }: Line<Source>): Paise => dueBeside;
  return [...openBills(counted.balance, counted.ledger), ...unpaidOf(sumPaise(beside.map(dueOf)), beside, dueOf)]
    .flatMap((bill) => (bill.line.dueDate ? { ...bill, dueDate: bill.line.dueDate } : []))
    .sort(compareDues);
}

export function compareDues(a: Due, b: Due): number {
  return daysBetween(b.dueDate, a.dueDate) || a.line.number - b.line.number;
}

export const AGES = ['upTo30', 'upTo60', 'upTo90', 'older'] as const;
export type Ageing = Record<(typeof AGES)[number], Paise>;
const DAYS_PER_AGE = 30;

/** Today's balance, split by the days since each bill. An opening balance is older than all. */
export function ageingOf(balance: Paise, ledger: readonly Line[], today: Day): Ageing {
  const counted = asOf(today, balance, ledger);
  const bills = openBills(counted.balance, counted.ledger);
  const older = subtractPaise(counted.balance, sumPaise(bills.map(({ unpaid }) => unpaid)));
  const ageing = { upTo30: ZERO_PAISE, upTo60: ZERO_PAISE, upTo90: ZERO_PAISE, older };
  for (const { line, unpaid } of bills) {
    const age = AGES.find((_, index) => daysBetween(line.date, today) <= (index + 1) * DAYS_PER_AGE) ?? 'older';
    ageing[age] = addPaise(ageing[age], unpaid);
  }
  return ageing;
}
