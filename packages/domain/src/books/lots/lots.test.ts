import fc from 'fast-check';
import { v4 as newId } from 'uuid';
import { expect, test } from 'vitest';

import { sumPaise, toRupees } from '#money';
import {
  acting,
  adding,
  AWAITING_RATE,
  buyerBillKind,
  buyerBills,
  editing,
  entryKind,
  evenBagWeight,
  feeTotals,
  heldChargeNames,
  lotFieldsSchema,
  lotKind,
  mergeParty,
  postingsOf,
  proposeInterest,
  registerTotals,
  remittanceKind,
  restoring,
  splitOffUnsold,
  trialBalance,
  voiding,
  weighedQuantity,
  workLot,
} from '..';
import { TestBook } from '../test/testBook';

const COMMISSION = { name: 'Commission', basis: 'percent', rate: 2, borneBy: 'buyer', isIncome: true };
const FEE = { name: 'Mandi fee', basis: 'percent', rate: 1, borneBy: 'buyer', isIncome: false };
const HAMMALI = { name: 'Hammali', basis: 'per_bag', rate: 10, borneBy: 'farmer', isIncome: false };
const FREIGHT = { name: 'Freight', basis: 'fixed', rate: 500, borneBy: 'farmer', isIncome: false };
const SALE = { buyerName: 'Mill', bags: 40, quantity: 40, pricePerUnit: 7000 };
const UNSOLD = { bags: 10, quantity: 10 };
const TERMS = { rate: 1.5, per: 'month' } as const;
const LOT = {
  date: '2026-10-29',
  farmerName: 'Farmer',
  commodityId: newId(),
  commodity: { name: 'Chana', nameHi: 'चना' },
  unit: 'quintal',
  sales: [SALE],
  charges: [HAMMALI, COMMISSION, FEE],
};
const BOOKED = { Mill: 288_400, Farmer: -279_600, Commission: -5600, 'Mandi fee': -2800, Hammali: -400 };

const fields = (changes = {}) => lotFieldsSchema.parse({ ...LOT, ...changes });

function balancesOf(book: TestBook) {
  const rows = trialBalance(book.balances(), 'en', (id) => book.written.find((record) => record.id === id)?.name);
  return Object.fromEntries(rows.map(({ name, balance }) => [name, toRupees(balance)]));
}

test('one lot books the buyer, the farmer, the income and what is held for others', async () => {
  const book = new TestBook();
  const lot = await book.add(lotKind, fields());
  expect(balancesOf(book)).toEqual(BOOKED);
  expect(registerTotals([lot])).toMatchObject({ bags: 40, value: 280_000_00, income: 5600_00, held: 3200_00 });

  await book.add(remittanceKind, { charge: 'Hammali', date: LOT.date, amount: 400_00, paymentMode: 'cash' });
  expect(balancesOf(book)).toEqual({ ...BOOKED, Hammali: undefined, Cash: -400 });
});

test.each([
  [3000, 226_600],
  [0, 229_600],
])(
  'with an advance of 50,000 and interest of %d the slip ends at %d, and no more is proposed',
  async (amount, paid) => {
    const book = new TestBook();
    const loan = {
      type: 'payment_out',
      partyName: 'Farmer',
      amount: 50_000_00,
      date: '2026-07-01',
      paymentMode: 'cash',
    };
    const { partyId: id } = await book.add(entryKind, loan);
    const proposed = async () =>
      proposeInterest({ id, openingBalance: 0 }, await book.ofParty(id), TERMS, { to: LOT.date }).amount;
    expect(await proposed()).toBe(3000_00);

    const settlement = { advance: 50_000, interest: { terms: TERMS, amount }, paid, paymentMode: 'cash' };
    expect(workLot(await book.add(lotKind, fields(settlement)))).toMatchObject({ payable: paid * 100, unpaid: 0 });
    expect(balancesOf(book)).toEqual({
      ...BOOKED,
      Farmer: undefined,
      Cash: -50_000 - paid,
      Interest: -amount || undefined,
    });
    expect(await proposed()).toBe(0);
  },
);

test('weight is not rounded before it is priced', () => {
  const bagged = { bags: 103, kgPerBag: 49.75 };
  const sale = { ...SALE, ...bagged, quantity: weighedQuantity(bagged, 'quintal'), pricePerUnit: 5850 };
  expect(workLot(fields({ sales: [sale] })).farmer.value).toBe(299_768_63);
  expect(weighedQuantity({ ...bagged, looseKg: 12.5 }, 'tonne')).toBe(5.13675);
  expect(weighedQuantity({ bags: 80, grossKg: 7210.1, tareKg: 3150.2 }, 'kg')).toBe(4059.9);
  expect(evenBagWeight({ bags: 100, quantity: 49.5, unit: 'quintal' })).toBe(49.5);
  expect(evenBagWeight({ bags: 3, quantity: 1, unit: 'quintal' })).toBeUndefined();
});

test('in a split lot each buyer is charged on their part, and the farmer once on the whole', () => {
  const sales = ['A', 'B', 'A'].map((buyerName) => ({ buyerName, quantity: 1, pricePerUnit: 1000.4 }));
  const { buyers, farmer } = workLot(fields({ sales, charges: [FEE, { ...FEE, borneBy: 'farmer' }, FREIGHT] }));
  expect(buyers.map(({ total }) => total)).toEqual([2020_81, 1010_40]);
  expect(farmer.charges.map(({ amount }) => amount)).toEqual([30_01, 500_00]);
});

test('a lot posts nothing until it is priced, nor while it is void', async () => {
  const book = new TestBook();
  const weighed = await book.add(lotKind, fields({ sales: [UNSOLD], charges: [FREIGHT] }));
  expect([balancesOf(book), await book.linked(lotKind, AWAITING_RATE)]).toEqual([{}, [weighed]]);

  await book.change(editing(lotKind, weighed, fields()));
  expect([balancesOf(book), await book.linked(lotKind, AWAITING_RATE)]).toEqual([BOOKED, []]);
  await book.change(voiding(lotKind, await book.get(lotKind, weighed.id)));
  expect(balancesOf(book)).toEqual({});
  await book.change(restoring(lotKind, await book.get(lotKind, weighed.id)));
  expect(balancesOf(book)).toEqual(BOOKED);
});

test('the unsold rest of a lot takes neither its payment nor the farmer’s fixed charges', () => {
  const [sold, rest] = splitOffUnsold(fields({ sales: [SALE, UNSOLD], charges: [FEE, FREIGHT], paid: 100 }));
  expect(sold).toEqual(fields({ charges: [FEE, FREIGHT], paid: 100 }));
  expect(rest).toEqual(fields({ sales: [UNSOLD], charges: [FEE] }));
});

test('a rate corrected on one device and a payment noted on another both stand', async () => {
  const book = new TestBook();
  const lot = await book.add(lotKind, fields());
  await book.change(editing(lotKind, lot, fields({ sales: [{ ...SALE, pricePerUnit: 6900 }] })));
  await book.change(editing(lotKind, lot, fields({ paid: 279_600 })));
  expect(balancesOf(book)).toMatchObject({ Farmer: 4000, 'Not stated': -279_600 });
});

test.each([
  ['priced and then paid', [{}, { paid: 500 }], undefined],
  ['paid, and then paid more', [{ paid: 500 }, { paid: 600 }], true],
  ['paid as its charges change', [{}, { paid: 500, charges: [] }], true],
  ['corrected and then paid', [{}, { charges: [] }, { paid: 500, charges: [] }], true],
])('whether a lot that is %s counts as revised', async (_, edits, revised) => {
  const book = new TestBook();
  const { id } = await book.add(lotKind, fields({ sales: [UNSOLD] }));
  for (const edit of edits) await book.change(editing(lotKind, await book.get(lotKind, id), fields(edit)));
  expect((await book.get(lotKind, id)).revised).toBe(revised);
});

test('a buyer has one bill a day, which keeps its numbers through a merge and says when it has changed', async () => {
  const book = new TestBook();
  for (const buyerName of ['Mill', 'Mill', 'Mil']) await book.add(lotKind, fields({ sales: [{ ...SALE, buyerName }] }));
  const bills = async () => buyerBills(await book.all(lotKind), await book.all(buyerBillKind));
  for (const { buyerId, date, total } of await bills()) await book.add(buyerBillKind, { buyerId, date, amount: total });
  const [mill, misspelt] = await bills();
  expect(mill).toMatchObject({ total: 576_800_00, numbers: ['1'], revised: false });

  await book.change(acting(mergeParty, { id: misspelt.buyerId, intoId: mill.buyerId }));
  expect(await bills()).toMatchObject([{ total: 865_200_00, numbers: ['1', '2'], revised: true }]);
});

test.each([
  ['party_needed', { sales: [{ ...SALE, buyerName: null }] }],
  ['bags_needed', { sales: [{ ...SALE, bags: null }] }],
  ['quantity_not_as_weighed', { sales: [{ ...SALE, kgPerBag: 50 }] }],
  ['gross_not_above_tare', { sales: [{ ...SALE, grossKg: 50, tareKg: 50 }] }],
  ['amount_too_large', { sales: [{ ...SALE, quantity: 1e6, pricePerUnit: 1e7 }], charges: [] }],
  ['lot_rate_needed', { sales: [UNSOLD], paid: 100 }],
  ['lot_recovers_too_much', { advance: 279_600.01 }],
])('refuses with %s', (message, changes) => {
  expect(lotFieldsSchema.safeParse({ ...LOT, ...changes }).error?.issues).toMatchObject([{ message }]);
});

test('a farmer cannot buy their own lot', async () => {
  const step = adding(lotKind, newId(), fields({ farmerName: 'mill' }));
  expect(await new TestBook().refusalOf(step)).toBe('lot_same_party');
});

test('for any day, the register, the bills, the slips and the fee report agree with the postings', async () => {
  const hundredths = (max: number) => fc.integer({ min: 1, max: max * 100 }).map((whole) => whole / 100);
  const part = fc.record({
    buyerName: fc.constantFrom('A', 'B', 'C'),
    bags: fc.integer({ min: 1, max: 500 }),
    kgPerBag: hundredths(100),
    looseKg: fc.option(hundredths(50)),
    pricePerUnit: fc.option(hundredths(20_000)),
  });
  const charge = fc.record({
    name: fc.constantFrom('X', 'Y', 'Z'),
    basis: fc.constantFrom('per_quintal', 'per_bag', 'percent', 'fixed'),
    rate: hundredths(20),
    borneBy: fc.constantFrom('buyer', 'farmer'),
    isIncome: fc.boolean(),
  });
  const anyLot = fc.record({
    unit: fc.constantFrom('quintal', 'kg', 'tonne'),
    parts: fc.array(part, { minLength: 1, maxLength: 4 }),
    charges: fc.array(charge, { maxLength: 5 }),
    isVoided: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(anyLot, { minLength: 1, maxLength: 6 }), async (day) => {
    const book = new TestBook();
    for (const { unit, parts, charges, isVoided } of day) {
      const sales = parts.map((each) => ({ ...each, quantity: weighedQuantity(each, unit) }));
      const lot = await book.add(lotKind, fields({ unit, sales, charges }));
      expect(sumPaise(postingsOf(lot).map(({ amount }) => amount))).toBe(0);
      const hundred = (figure) => BigInt(Math.round((figure ?? 0) * 100));
      const divisor = { kg: 100n, quintal: 10_000n, tonne: 100_000n }[unit];
      const values = parts.map(({ bags, kgPerBag, looseKg, pricePerUnit }) =>
        Number(
          ((BigInt(bags) * hundred(kgPerBag) + hundred(looseKg)) * hundred(pricePerUnit) + divisor / 2n) / divisor,
        ),
      );
      expect(workLot(lot).farmer.value).toBe(sumPaise(values));
      if (isVoided) await book.change(voiding(lotKind, lot));
    }

    const [lots, balances] = [await book.all(lotKind), book.balances()];
    const credited = (prefix: string) =>
      0 - sumPaise(Object.entries(balances).flatMap(([account, sum]) => (account.startsWith(prefix) ? sum : [])));
    const { income, held } = registerTotals(lots);
    expect([income, held]).toEqual([credited('income:'), credited('held:')]);
    for (const { buyerId, total } of buyerBills(lots, [])) expect(total).toBe(balances[`party:${buyerId}`] ?? 0);
    for (const name of heldChargeNames(lots)) expect(feeTotals(lots, name).fee).toBe(credited(`held:${name}`));
    const slips = lots.filter(({ voided }) => !voided).map((lot) => workLot(lot).payable);
    expect(sumPaise(slips)).toBe(credited(`party:${lots[0].farmerId}`));
  });
  await fc.assert(property, { seed: 18, numRuns: 100 });
});
