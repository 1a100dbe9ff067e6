import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { financialYearMonths, financialYearOf, monthRange } from '../days';
import { refusalFromError } from '../input';
import { toPaise } from '../money';
import {
  balanceAfter,
  balanceTotals,
  brokerageAmount,
  brokerageEntry,
  brokerageTotals,
  ENTRY_TYPES,
  ledgerLines,
  lotSchema,
  lotTotal,
  newEntrySchema,
  newSaudaSchema,
  partyNameKey,
  statementOf,
  unsettledDues,
  weighedQuantity,
} from '.';

let count = 0;
const entry = (type, rupees, more = {}) => ({
  kind: 'entry',
  partyId: 'p',
  id: `e${++count}`,
  number: count,
  type,
  amount: toPaise(rupees),
  date: '2026-05-01',
  voided: false,
  ...more,
});

const linesOf = (records) => ledgerLines('p', records);

function complaint(schema, input) {
  const { code, field } = refusalFromError(schema.safeParse(input).error);
  return `${field}: ${code}`;
}

describe('a balance', () => {
  test('is sales and payments out less purchases and payments in', () => {
    const ledger = [
      entry('sale', 275000),
      entry('payment_out', 10000),
      entry('purchase', 50000),
      entry('payment_in', 200000),
    ];
    expect(balanceAfter(0, linesOf(ledger))).toBe(35_000_00);
  });

  test('leaves out brokerage, expenses and void entries', () => {
    const ledger = [
      entry('brokerage', 1250),
      entry('brokerage', 50, { receivedOn: '2026-05-02' }),
      entry('expense', 300),
      entry('sale', 9, { voided: true }),
    ];
    expect(balanceAfter(-700, linesOf(ledger))).toBe(-700);
    expect(brokerageTotals('p', ledger)).toEqual({ due: 1250_00, received: 50_00 });
  });

  test('is exact to the paisa for any amounts', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 1e13 })), (amounts) => {
        const ledger = amounts.map((paise) => entry('sale', paise / 100));
        expect(BigInt(balanceAfter(0, linesOf(ledger)))).toBe(amounts.reduce((sum, paise) => sum + BigInt(paise), 0n));
      }),
      { seed: 6 },
    );
  });

  test('owed by one party does not cancel one owed to another', () => {
    expect(balanceTotals([500, -200, 0, 100])).toEqual({ toGet: 600, toGive: 200 });
  });

  test('is brought forward into a range', () => {
    const ledger = [
      entry('sale', 0.1, { date: '2026-03-31' }),
      entry('sale', 0.2, { date: '2026-04-01' }),
      entry('payment_in', 5, { date: '2026-04-30' }),
      entry('sale', 7),
    ];
    const { broughtForward, lines, closing } = statementOf(1000, linesOf(ledger), monthRange('2026-04'));
    expect([broughtForward, ...lines.map(({ balance }) => balance), closing]).toEqual([1010, 1030, 530, 530]);
  });
});

describe('dues', () => {
  const duesOf = (opening, ledger) =>
    unsettledDues(balanceAfter(opening, linesOf(ledger)), linesOf(ledger)).map(({ dueDate, unpaid }) => [
      dueDate,
      unpaid,
    ]);

  test('a payment settles the opening balance, then the oldest bill', () => {
    const ledger = [
      entry('sale', 100, { dueDate: '2026-05-10' }),
      entry('sale', 200, { dueDate: '2026-05-20' }),
      entry('sale', 50),
      entry('payment_in', 180),
    ];
    expect(duesOf(30_00, ledger)).toEqual([['2026-05-20', 150_00]]);
  });

  test('what the user owes is negative, and brokerage is due until it is marked received', () => {
    const ledger = [
      entry('purchase', 100, { dueDate: '2026-05-10' }),
      entry('brokerage', 5, { dueDate: '2026-05-03' }),
      entry('brokerage', 6, { dueDate: '2026-05-03', receivedOn: '2026-05-04' }),
    ];
    expect(duesOf(0, ledger)).toEqual([
      ['2026-05-03', 5_00],
      ['2026-05-10', -100_00],
    ]);
  });

  test('add up to the balance when every entry has a due date', () => {
    const types = ENTRY_TYPES.filter((type) => type !== 'brokerage');
    const anyEntry = fc.tuple(
      fc.constantFrom(...types),
      fc.integer({ min: 1, max: 1e9 }),
      fc.integer({ min: 10, max: 28 }),
      fc.boolean(),
    );
    fc.assert(
      fc.property(fc.array(anyEntry), (rows) => {
        const ledger = rows.map(([type, paise, day, voided]) =>
          entry(type, paise / 100, { date: `2026-05-${day}`, dueDate: '2026-06-01', voided }),
        );
        expect(duesOf(0, ledger).reduce((sum, [, unpaid]) => sum + unpaid, 0)).toBe(balanceAfter(0, linesOf(ledger)));
      }),
      { seed: 6 },
    );
  });
});

test('the financial year runs from April to March', () => {
  expect(['2026-03-31', '2026-04-01', '2027-01'].map(financialYearOf)).toEqual([2025, 2026, 2026]);
  expect(financialYearMonths(2026).slice(8)).toEqual(['2026-12', '2027-01', '2027-02', '2027-03']);
  expect(monthRange('2028-02').to).toBe('2028-02-29');
});

test('names differ by more than case, spacing or encoding', () => {
  expect(partyNameKey(' RAM  lal ')).toBe(partyNameKey('Ramlal'));
  expect(partyNameKey('अरो\u095cा')).toBe(partyNameKey('अरोड\u093cा'));
  expect(partyNameKey('Shop 1/2')).not.toBe(partyNameKey('Shop 12'));
});

describe('a lot', () => {
  const lot = {
    bags: 20,
    quantity: 10.01,
    unit: 'quintal',
    pricePerUnit: 5500.5,
    charges: [
      { name: 'Commission', basis: 'percent', rate: 2, effect: 'deduct' },
      { name: 'Labour', basis: 'per_bag', rate: 7.5, effect: 'deduct' },
      { name: 'Bags', basis: 'fixed', rate: 400, effect: 'add' },
    ],
  };
  const purchase = {
    id: randomUUID(),
    partyName: 'Ramesh',
    type: 'purchase',
    date: '2026-05-01',
    amount: 54208.81,
    lot,
  };

  test('is weight times rate, plus and minus its charges', () => {
    expect(weighedQuantity({ bags: 20, kgPerBag: 50.05 }, 'quintal')).toBe(10.01);
    expect(lotTotal(lotSchema.parse(lot))).toBe(55_060_01 - 1_101_20 - 150_00 + 400_00);
  });

  test('is read to paise, all but a percent, and written back as it came', () => {
    const read = newEntrySchema.parse(purchase);
    expect([read.amount, read.lot.pricePerUnit]).toEqual([54_208_81, 5500_50]);
    expect(read.lot.charges.map(({ rate }) => rate)).toEqual([2, 7_50, 400_00]);
    expect(newEntrySchema.encode(read)).toEqual(purchase);
  });

  test.each([
    [{ bags: null }, 'bags: bags_needed'],
    [{ charges: [{ ...lot.charges[0], basis: 'per_truck' }] }, 'charges.0.basis: choice_invalid'],
    [{ quantity: 'many' }, 'quantity: number_unreadable'],
    [{ charges: [{ ...lot.charges[0], rate: 101 }] }, 'charges.0.rate: number_too_large'],
    [{ charges: [{ ...lot.charges[1], rate: 0.125 }] }, 'charges.0.rate: too_many_decimals'],
    [{ unit: 'litre', charges: [{ ...lot.charges[1], basis: 'per_quintal' }] }, 'unit: litres_not_per_quintal'],
    [
      { unit: 'tonne', quantity: 1e6, charges: [{ ...lot.charges[1], basis: 'per_quintal', rate: 1e7 }] },
      'quantity: amount_too_large',
    ],
  ])('with %j is refused', (change, expected) => {
    expect(complaint(lotSchema, { ...lot, ...change })).toBe(expected);
    expect(complaint(newEntrySchema, { ...purchase, lot: { ...lot, ...change } })).toBe(`lot.${expected}`);
  });

  test.each([
    [{ amount: 54208.8 }, 'amount: amount_not_lot_total'],
    [{ amount: -5 }, 'amount: number_not_above'],
    [{ partyName: null }, 'partyName: party_needed'],
    [{ dueDate: '2026-04-30' }, 'dueDate: due_before_entry'],
  ])('in an entry with %j is refused', (change, expected) => {
    expect(complaint(newEntrySchema, { ...purchase, ...change })).toBe(expected);
  });
});

describe('a sauda', () => {
  const sauda = {
    id: randomUUID(),
    version: 'v1',
    number: 7,
    date: '2026-05-01',
    sellerId: randomUUID(),
    buyerId: randomUUID(),
    commodityId: randomUUID(),
    quantity: 250,
    unit: 'quintal',
    pricePerUnit: 5800_00,
    sellerBrokerage: { basis: 'per_quintal', rate: 5_00 },
    buyerBrokerage: { basis: 'percent', rate: 0.25 },
  };
  const received = { ...brokerageEntry(sauda, 'seller'), receivedOn: '2026-05-09' };

  test.each([sauda, { ...sauda, quantity: 25, unit: 'tonne', pricePerUnit: 58_000_00 }])(
    'in $unit books 1,250 and 3,625',
    (deal) => {
      expect([brokerageAmount(deal, 'seller'), brokerageAmount(deal, 'buyer')]).toEqual([1250_00, 3625_00]);
    },
  );

  test('books nothing for a side that pays nothing, and voids what it used to pay', () => {
    const free = { ...sauda, sellerBrokerage: null };
    expect(brokerageEntry(free, 'seller')).toBeUndefined();
    expect(brokerageEntry(free, 'seller', received)).toMatchObject({ amount: 1250_00, voided: true });
  });

  test('keeps brokerage received through an edit, unless another party is now to pay it', () => {
    expect(brokerageEntry({ ...sauda, terms: 'Cash' }, 'seller', received).receivedOn).toBe('2026-05-09');
    expect(brokerageEntry({ ...sauda, sellerId: randomUUID() }, 'seller', received).receivedOn).toBeNull();
  });

  test('needs two parties', () => {
    expect(complaint(newSaudaSchema, { ...sauda, buyerId: sauda.sellerId })).toBe('buyerName: sauda_same_party');
    expect(complaint(newSaudaSchema, { ...sauda, sellerId: null })).toBe('sellerName: party_needed');
  });
});
