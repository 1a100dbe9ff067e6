import type { Day } from '#days';
import type { Paise } from '#money';
import type { Line } from '../balances';
import type { BookRecord } from '../engine/records';
import type { Entry } from '../entries';

import { uniq } from 'es-toolkit';

import { signedPaise, sumPaise, ZERO_PAISE } from '#money';
import { unpaidOf } from '../dues';
import { isKind, ofKind } from '../engine/kind';
import { compareByDate } from '../engine/records';
import { entryKind, holdsOwnReceipt } from '../entries';
import { billsByEntry, billSums, brokerageBillKind } from './bills';
import { brokerageReceiptKind, clearedBy } from './receipts';

/** Those that count, oldest first. */
export function brokerageEntriesIn<Held extends BookRecord>(records: readonly Held[]): (Held & Entry)[] {
  return ofKind(entryKind, records)
    .filter(({ type, voided }) => type === 'brokerage' && !voided)
    .sort(compareByDate);
}

/** Below zero, the party has paid in advance. */
export function brokerageDueOn(day: Day, ledger: readonly Line[]): Paise {
  return sumPaise(ledger.filter(({ date }) => date <= day).map(({ dueBeside }) => dueBeside));
}

/**
 * What is left to pay of each of a party's bills, and of each entry that is on none, by id. A receipt settles what it
 * is tied to and then the oldest, and a bill is as old as its first entry.
 */
export function unpaidBrokerage(records: readonly BookRecord[]): Record<string, Paise> {
  const billed = billsByEntry(ofKind(brokerageBillKind, records));
  const entries = brokerageEntriesIn(records).filter((entry) => !holdsOwnReceipt(entry));
  const moves = [
    ...uniq(entries.map((entry) => billed.get(entry.id) ?? entry)).map((record) => ({
      record,
      effect: isKind(brokerageBillKind, record) ? billSums(record).total : record.amount,
    })),
    ...ofKind(brokerageReceiptKind, records)
      .filter(({ voided }) => !voided)
      .map((record) => ({ record, effect: signedPaise(-1, clearedBy(record)) })),
  ];
  const open = unpaidOf(sumPaise(moves.map(({ effect }) => effect)), moves, ({ effect }) => effect);
  return Object.fromEntries(
    open.filter(({ unpaid }) => unpaid > 0).map(({ line, unpaid }) => [line.record.id, unpaid]),
  );
}

/**
 * How much of a payment can be brokerage, or a refund of it. It is taken for that unless the party's own balance
 * explains the payment better.
 */
export function brokerageShare(
  { type, amount }: Pick<Entry, 'type' | 'amount'>,
  account: { balance: Paise; due: Paise },
): { share: Paise; isLikely: boolean } {
  const sign = type === 'payment_in' ? 1 : -1;
  const [due, balance] = [signedPaise(sign, account.due), signedPaise(sign, account.balance)];
  if (due <= 0) return { share: ZERO_PAISE, isLikely: false };
  return { share: amount < due ? amount : due, isLikely: amount === due || amount > balance };
}
