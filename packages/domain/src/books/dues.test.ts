import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '#days';
import { ageingOf, balanceAfter, ledgerLines, openBills, unsettledDues } from '.';

const TODAY = '2026-08-01';
const day = (count) => addDays(TODAY, count);
const entry = (id, type, amount, at, billIds) => ({
  kind: 'entry',
  partyId: 'p',
  number: 0,
  id,
  type,
  amount,
  date: day(at),
  dueDate: type === 'sale' ? day(at) : null,
  billIds,
});
const bills = [entry('old', 'sale', 100, -91), entry('middle', 'sale', 200, -31), entry('new', 'sale', 300, -30)];

function unpaid(...payments) {
  const ledger = ledgerLines('p', [...bills, ...payments]);
  const dues = unsettledDues(balanceAfter(0, ledger), ledger, TODAY);
  return Object.fromEntries(dues.map((due) => [due.line.record.id, due.unpaid]));
}

test('a payment settles the bills that it is tied to, and with the rest the oldest', () => {
  expect(unpaid(entry('paid', 'payment_in', 250, -1, ['new']))).toEqual({ old: 100, middle: 200, new: 50 });
  expect(unpaid(entry('paid', 'payment_in', 250, -1, ['middle']))).toEqual({ old: 50, new: 300 });
  expect(unpaid(entry('paid', 'payment_in', 250, -1, ['gone']))).toEqual({ middle: 50, new: 300 });
});

test('a cheque settles nothing before its date', () => {
  expect(unpaid(entry('cheque', 'payment_in', 600, 1, ['new']))).toEqual(unpaid());
  expect(unpaid(entry('cheque', 'payment_in', 600, 0))).toEqual({});
});

test('ageing counts from each bill, with the opening balance as the oldest', () => {
  expect(ageingOf(640, ledgerLines('p', bills), TODAY)).toEqual({ upTo30: 300, upTo60: 200, upTo90: 0, older: 140 });
});

test('however payments are tied, the open bills add up to the balance and none exceeds itself', () => {
  const types = fc.constantFrom('sale', 'purchase', 'payment_in', 'payment_out');
  const rows = fc.array(fc.tuple(types, fc.integer({ min: 1, max: 999 }), fc.nat(9), fc.array(fc.nat(9).map(String))));
  fc.assert(
    fc.property(rows, (all) => {
      const ledger = ledgerLines(
        'p',
        all.map((row, index) => entry(String(index), ...row)),
      );
      const balance = balanceAfter(0, ledger);
      const open = openBills(balance, ledger);
      expect(sumBy(open, (bill) => bill.unpaid)).toBe(balance);
      expect(open.filter((bill) => bill.unpaid / bill.line.effect <= 0 || bill.unpaid / bill.line.effect > 1)).toEqual(
        [],
      );
    }),
    { seed: 17 },
  );
});
