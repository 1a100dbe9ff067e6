import { randomUUID } from 'node:crypto';

import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  acting,
  adding,
  billSums,
  brokerageBillKind,
  brokerageEntryId,
  brokerageReceiptKind,
  brokerageShare,
  brokerageTotals,
  draftBills,
  editing,
  entryKind,
  ledgerLines,
  markReceived,
  mergeParty,
  partyKind,
  readPendingSaudas,
  readUnbilled,
  restoring,
  saudaKind,
  settingUsualRate,
  settlementKind,
  truckKind,
  unpaidBrokerage,
  unsettledDues,
  usualBrokerage,
  usualRateKind,
  voiding,
} from '..';
import { TestBook } from '../test/testBook';

const date = '2026-05-01';
const perQuintal = (rupees) => ({ basis: 'per_quintal', rate: rupees * 100 });

let book, seller, buyer;
async function start() {
  book = new TestBook();
  seller = (await book.add(partyKind, { name: 'Farm', openingBalance: 0 })).id;
  buyer = (await book.add(partyKind, { name: 'Mill', openingBalance: 0 })).id;
}
beforeEach(start);

const addSauda = (more) =>
  book.add(saudaKind, {
    ...{
      date,
      sellerId: seller,
      buyerId: buyer,
      commodityId: randomUUID(),
      commodity: { name: 'Chana', nameHi: 'चना' },
    },
    ...{ quantity: 100, unit: 'quintal', pricePerUnit: 5900_00, sellerBrokerage: perQuintal(5), ...more },
  });
const edit = (kind, held, changed) => editing(kind, held, { ...held, ...changed });
const receive = (amount, more) => book.add(brokerageReceiptKind, { partyId: seller, date, amount, ...more });
const addTruck = ({ id }, loadedQuantity, more) => book.add(truckKind, { saudaId: id, date, loadedQuantity, ...more });
const totals = async (id = seller) => brokerageTotals(id, await book.ofParty(id));
const unpaid = async () => unpaidBrokerage(await book.ofParty(seller));
const entryOf = ({ id }) => book.get(entryKind, brokerageEntryId(id, 'seller'));
const mark = ({ id }, receivedOn = date) => book.change(acting(markReceived, { entryIds: [id], receivedOn }));
const draft = async (terms) =>
  draftBills(await readUnbilled(book, [seller, buyer]), { date: '2027-03-31', weight: 'agreed', ...terms });
const bill = async (terms) => book.add(brokerageBillKind, (await draft(terms)).bills[0]);

describe.each([
  ['a receipt', () => receive(500_00)],
  ['a mark', mark],
  ['a mark stored by 0.1.0', (entry) => book.amend({ ...entry, receivedOn: date })],
])('500 received by %s stays paid', (_, pay) => {
  test.each([
    ['raised', (sauda) => edit(saudaKind, sauda, { quantity: 120 }), 100_00],
    ['lowered', (sauda) => edit(saudaKind, sauda, { quantity: 80 }), -100_00],
    ['reworded', (sauda) => edit(saudaKind, sauda, { terms: 'Cash' }), 0],
    ['swapped', (sauda) => edit(saudaKind, sauda, { sellerId: buyer, buyerId: seller }), -500_00],
    ['voided', (sauda) => voiding(saudaKind, sauda), -500_00],
  ])('when the sauda is %s, and when that is undone', async (_, change, due) => {
    const sauda = await addSauda();
    await pay(await entryOf(sauda));
    await book.change(change(sauda));
    expect(await totals()).toEqual({ due, received: 500_00 });
    expect((await totals(buyer)).received).toBe(0);

    await book.change(editing(saudaKind, await book.get(saudaKind, sauda.id), sauda));
    expect(book.balances()).toEqual({ 'money:unstated': 500_00, 'income:brokerage': -500_00 });
  });

  test('when an entry of its own is voided', async () => {
    const entry = await book.add(entryKind, { type: 'brokerage', partyId: seller, date, amount: 500_00 });
    await pay(entry);
    await book.change(voiding(entryKind, entry));
    expect(await totals()).toEqual({ due: -500_00, received: 500_00 });
  });
});

test('a mark goes when its entry outgrows it, a second one pays the rest, and unmarking takes back both', async () => {
  const sauda = await addSauda();
  await mark(await entryOf(sauda));
  await book.change(edit(saudaKind, sauda, { quantity: 120 }));
  expect((await entryOf(sauda)).receivedOn).toBeNull();
  await mark(await entryOf(sauda));
  expect(await totals()).toEqual({ due: 0, received: 600_00 });
  await mark(await entryOf(sauda), null);
  expect(await totals()).toEqual({ due: 600_00, received: 0 });
});

test('a part payment leaves the rest of an entry overdue, and the balance alone', async () => {
  await book.add(entryKind, { type: 'brokerage', partyId: seller, date, dueDate: date, amount: 500_00 });
  await receive(200_00);
  expect(unsettledDues(0, ledgerLines(seller, await book.ofParty(seller)))).toMatchObject([{ unpaid: 300_00 }]);
  expect(await book.balance(`party:${seller}`)).toBe(0);
});

test.each([
  ['payment_in', 500, { balance: 0, due: 500 }, 500, true],
  ['payment_in', 200, { balance: 0, due: 500 }, 200, true],
  ['payment_in', 1500, { balance: 1000, due: 500 }, 500, true],
  ['payment_in', 500, { balance: 1000, due: 500 }, 500, true],
  ['payment_in', 1000, { balance: 1000, due: 500 }, 500, false],
  ['payment_out', 500, { balance: 0, due: 500 }, 0, false],
  ['payment_out', 500, { balance: 0, due: -500 }, 500, true],
])('a %s of %i on %o can hold %i of brokerage', (type, amount, account, share, isLikely) => {
  expect(brokerageShare({ type, amount }, account)).toEqual({ share, isLikely });
});

describe('a bill', () => {
  test('for 12,000 q at ₹10 with 18% tax is 1,41,600, and 1,39,200 with 2,400 deducted clears it', async () => {
    for (const quantity of [5000, 7000]) await addSauda({ quantity, sellerBrokerage: perQuintal(10) });
    const { id } = await bill({ taxPct: 18 });
    expect(await unpaid()).toEqual({ [id]: 1_41_600_00 });
    await receive(1_39_200_00, { taxDeducted: 2400_00, paymentMode: 'bank' });
    expect(await unpaid()).toEqual({});
    expect(book.balances()).toEqual({
      'money:bank': 1_39_200_00,
      'due:taxDeducted': 2400_00,
      'income:brokerage': -1_20_000_00,
      'held:brokerageTax': -21_600_00,
    });
  });

  test('takes the payments that are tied to it before an older one does, and a discount ends it', async () => {
    await addSauda();
    const older = await bill();
    await addSauda();
    const newer = await bill();
    await receive(300_00, { billIds: [newer.id] });
    expect(await unpaid()).toEqual({ [older.id]: 500_00, [newer.id]: 200_00 });
    await receive(0, { discount: 200_00, billIds: [newer.id] });
    expect(await unpaid()).toEqual({ [older.id]: 500_00 });
    expect(await totals()).toEqual({ due: 500_00, received: 300_00 });
  });

  test('on delivered weight counts the trucks, and holds back a sauda that is pending', async () => {
    const perBag = { bags: 200, sellerBrokerage: { basis: 'per_bag', rate: 2_00 } };
    const [short, bagged, cancelled] = [await addSauda(), await addSauda(perBag), await addSauda(), await addSauda()];
    await addTruck(short, 100, { receivedQuantity: 98.5 });
    await addTruck(bagged, 30, { bags: 61 });
    await addTruck(bagged, 20);
    for (const { id } of [bagged, cancelled]) await book.add(settlementKind, { saudaId: id, date });

    const { lines } = await bill({ weight: 'delivered' });
    expect(lines.map(({ amount }) => amount)).toEqual([492_50, 202_00, 0]);
    expect(await totals()).toEqual({ due: 694_50 + 500_00, received: 0 });
    expect(await draft({ weight: 'delivered' })).toEqual({ bills: [], heldBack: 1 });
  });

  test('leaves out other dates, and brokerage that was paid by itself', async () => {
    await addSauda({ date: '2026-03-31' });
    await addSauda({ date: '2027-04-01' });
    await receive(500_00, { billIds: [(await entryOf(await addSauda())).id] });
    expect((await draft({ from: '2026-04-01' })).bills).toEqual([]);
  });

  test('drafted on a second device is refused, as is a void one whose saudas were billed again', async () => {
    await addSauda();
    const [elsewhere] = (await draft()).bills;
    const first = await bill();
    expect(await book.refusalOf(adding(brokerageBillKind, randomUUID(), elsewhere))).toBe('brokerage_billed_twice');
    await book.change(voiding(brokerageBillKind, first));
    await bill();
    const voided = await book.get(brokerageBillKind, first.id);
    expect(await book.refusalOf(restoring(brokerageBillKind, voided))).toBe('brokerage_billed_twice');
  });

  test('and its saudas cannot come apart, even through a merge', async () => {
    const { id } = await addSauda();
    const [early] = (await draft()).bills;
    const change = async (changed) => book.refusalOf(edit(saudaKind, await book.get(saudaKind, id), changed));
    await change({ quantity: 120 });
    expect(await book.refusalOf(adding(brokerageBillKind, randomUUID(), early))).toBe('brokerage_bill_outdated');

    await bill();
    const joined = await book.add(partyKind, { name: 'Farm & Sons', openingBalance: 0 });
    await book.change(acting(mergeParty, { id: seller, intoId: joined.id }));
    expect(await change({ quantity: 130 })).toBe('brokerage_is_billed');
    expect(await change({ terms: 'Cash' })).toBeUndefined();
  });
});

test('whatever is done, no entry is on two bills and what is unpaid adds up to what is due', async () => {
  const moves = fc.array(fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 999 })), { maxLength: 25, size: 'max' });
  await fc.assert(
    fc.asyncProperty(moves, async (made) => {
      await start();
      const toggle = async (kind, at) => {
        const all = await book.all(kind);
        const held = all[at % all.length];
        return held && book.refusalOf((held.voided ? restoring : voiding)(kind, held));
      };
      for (const [move, size] of made)
        await [
          () => addSauda({ quantity: size / 8 }),
          () => receive(size * 37, { discount: size % 3 }),
          async () => (await draft()).bills.length && bill({ taxPct: size % 19 }),
          () => toggle(saudaKind, size),
          () => toggle(brokerageBillKind, size),
        ][move]();

      const bills = (await book.all(brokerageBillKind)).filter(({ voided }) => !voided);
      const billed = bills.flatMap(({ lines }) => lines.map(({ entryId }) => entryId));
      expect(new Set(billed).size).toBe(billed.length);
      expect(sum(Object.values(await unpaid()))).toBe(Math.max((await totals()).due, 0));
      expect(sum(bills.map((held) => billSums(held).tax)) + (await book.balance('held:brokerageTax'))).toBe(0);
    }),
    { seed: 18, numRuns: 40 },
  );
});

test('the narrowest usual rate holds, and setting one again replaces it', async () => {
  const [chana, wheat, commodity] = [randomUUID(), randomUUID(), { name: 'Chana', nameHi: 'चना' }];
  const set = async (rupees, scope) =>
    book.change(
      settingUsualRate(await book.all(usualRateKind), { ...scope, commodity, brokerage: perQuintal(rupees) }),
    );
  const usual = async (partyId, commodityId, side = 'seller') =>
    usualBrokerage(await book.all(usualRateKind), { partyId, commodityId, side })?.rate;

  await set(6, { commodityId: chana });
  await set(7, { partyId: seller });
  await set(1, { partyId: seller, commodityId: chana, side: 'seller' });
  await set(8, { partyId: seller, commodityId: chana, side: 'seller' });
  expect(
    await Promise.all([usual(buyer, wheat), usual(buyer, chana), usual(seller, chana, 'buyer'), usual(seller, chana)]),
  ).toEqual([undefined, 6_00, 7_00, 8_00]);
});

test('pending saudas are late, open or long untracked, and a delivered one is not among them', async () => {
  const [untracked, late, begun] = [await addSauda(), await addSauda({ deliverBy: '2026-06-09' }), await addSauda()];
  const open = await addSauda({ date: '2026-06-01' });
  await addTruck(begun, 40);
  await addTruck(await addSauda({ tolerancePct: 2 }), 98);
  const pending = await readPendingSaudas(book, '2026-06-10');
  expect(pending.map(({ sauda, stage, quantity }) => [sauda.id, stage, quantity])).toEqual([
    [untracked.id, 'untracked', 100],
    [begun.id, 'late', 60],
    [late.id, 'late', 100],
    [open.id, 'open', 100],
  ]);
});
