import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  editing,
  entryKind,
  feeSourcesOf,
  feeTotals,
  ofKind,
  partyKind,
  postingsOf,
  stockChangeKind,
  stockOf,
  summaryOf,
  voiding,
} from '.';
import { TestBook } from './test/testBook';

const CHANA = { commodityId: randomUUID(), commodity: { name: 'Chana', nameHi: 'चना' } };
const goods = (type, day, quantity, unit, rupees) => ({
  ...CHANA,
  partyName: 'Mill',
  type,
  date: `2026-05-0${day}`,
  quantity,
  unit,
  amount: rupees * 100,
});
const stockIn = (book) =>
  stockOf(
    [entryKind, stockChangeKind].flatMap((kind) => ofKind(kind, book.written)),
    '2026-05-31',
  );

test('a stock change that is void or still to come is listed, and not counted', async () => {
  const book = new TestBook();
  const opening = { ...CHANA, reason: 'opening', quantity: 10, unit: 'quintal', pricePerUnit: 5000_00 };
  await book.change(voiding(stockChangeKind, await book.add(stockChangeKind, { ...opening, date: '2026-05-01' })));
  await book.add(stockChangeKind, { ...opening, date: '2026-06-01' });
  const uncounted = { quantity: 10, isCounted: false };
  expect(stockIn(book)).toMatchObject([{ quantity: 0, averageCost: null, moves: [uncounted, uncounted] }]);
});

test('stock is what was bought less what was sold, in any unit, at weighted average cost', async () => {
  const book = new TestBook();
  await book.add(entryKind, goods('purchase', 1, 100, 'quintal', 5_00_000));
  await book.add(entryKind, goods('sale', 2, 12_000, 'kg', 7_20_000));
  await book.add(entryKind, goods('purchase', 2, 5, 'tonne', 2_80_000));
  expect(stockIn(book)).toMatchObject([{ quantity: 30, unit: 'quintal', averageCost: 5200_00, value: 1_56_000_00 }]);

  const dearer = await book.add(entryKind, goods('purchase', 3, 10, 'quintal', 60_000));
  expect(stockIn(book)).toMatchObject([{ quantity: 40, averageCost: 5400_00 }]);
  await book.change(voiding(entryKind, dearer));
  await book.add(entryKind, goods('sale', 4, 35, 'quintal', 1));
  expect(stockIn(book)).toMatchObject([{ quantity: -5, value: 0 }]);
});

test('opening stock weighs in the average cost, what is milled or lost leaves at it, and no account moves', async () => {
  const book = new TestBook();
  const change = (reason, day, quantity, unit, pricePerUnit) =>
    book.add(stockChangeKind, { ...CHANA, reason, date: `2026-05-0${day}`, quantity, unit, pricePerUnit });
  await book.add(entryKind, goods('purchase', 2, 50, 'quintal', 2_80_000));
  const balances = book.balances();

  await expect(change('opening', 1, 10, 'tonne')).rejects.toThrow('value_required');
  await change('opening', 1, 10, 'tonne', 50_000_00);
  await change('used', 3, 118, 'quintal');
  await change('lost', 3, 200, 'kg');
  expect(stockIn(book)).toMatchObject([{ quantity: 30, averageCost: 5200_00, value: 1_56_000_00 }]);
  expect(book.balances()).toEqual(balances);
});

test('a commodity needs a quantity, and leaves an entry that becomes a payment', async () => {
  const book = new TestBook();
  await expect(book.add(entryKind, goods('sale', 1, null, 'kg', 1))).rejects.toThrow('goods_quantity_needed');
  const sale = await book.add(entryKind, goods('sale', 1, 5, 'kg', 1));
  await book.change(editing(entryKind, sale, { ...sale, type: 'payment_in' }));
  expect(stockIn(book)).toEqual([]);
});

test('deals with two accounts of one name make two parties, and each is found again', async () => {
  const book = new TestBook();
  const typed = await book.add(partyKind, { name: 'Ramesh', openingBalance: 0 });
  const [first, second] = [randomUUID(), randomUUID()];
  const ids = [];
  for (const partyAccountId of [first, second, first, second]) {
    const deal = { type: 'sale', amount: 100, date: '2026-05-01', partyName: 'Ramesh', tradeId: randomUUID() };
    ids.push((await book.add(entryKind, { ...deal, partyAccountId })).partyId);
  }
  expect(ids).toEqual([typed.id, ids[1], typed.id, ids[1]]);
  expect(ids[1]).not.toBe(typed.id);
});

test('an agent’s summary counts the commission, and neither the farmer’s goods nor what is held for others', () => {
  const sale = { 'party:': 8800_00, 'income:commission': -5600_00, 'held:Mandi fee': -3200_00 };
  expect(summaryOf([{ sale }])).toMatchObject({
    totals: { sale: 0 },
    others: [['income:commission', 5600_00]],
    net: 5600_00,
  });
});

test('what an entry’s lot collects for others is held, and is neither income nor a saving on the goods', async () => {
  const book = new TestBook();
  const weighed = { bags: 40, quantity: 40, unit: 'quintal', pricePerUnit: 7000_00 };
  const commission = { name: 'Commission', basis: 'percent', rate: 2, effect: 'add', isIncome: true };
  const fee = { name: 'Fee', basis: 'percent', rate: 1, effect: 'add', isIncome: false };
  const labour = { name: 'Labour', basis: 'per_bag', rate: 10_00, effect: 'deduct', isIncome: false };
  async function posted(type, rupees, ...charges) {
    const entry = await book.add(entryKind, { ...goods(type, 1, 40, 'quintal', rupees), lot: { ...weighed, charges } });
    return Object.fromEntries(
      postingsOf(entry).map(({ account, amount }) => [account.replace(entry.partyId, ''), amount / 100]),
    );
  }

  expect(await posted('purchase', 2_79_600, labour)).toEqual({
    'party:': -2_79_600,
    'expense:purchases': 2_80_000,
    'held:Labour': -400,
  });
  expect(stockIn(book)).toMatchObject([{ averageCost: 7000_00 }]);
  expect(await posted('sale', 2_88_400, commission, fee)).toEqual({
    'party:': 2_88_400,
    'income:sales': -2_85_600,
    'held:Fee': -2800,
  });
  // A buyer who pays the fee holds nothing.
  expect(await posted('purchase', 2_82_800, fee)).toEqual({ 'party:': -2_82_800, 'expense:purchases': 2_82_800 });
  expect(feeTotals(ofKind(entryKind, book.written).flatMap(feeSourcesOf), 'Fee')).toMatchObject({
    bags: 40,
    fee: 2800_00,
  });
});

test.each([
  ...['Mandi fee', 'Hammali', 'labor', 'Tulai', 'GST 5%', 'RDF', 'मंडी शुल्क', 'हम्माली', 'मज़दूरी'].map((name) => [
    name,
    2800_00,
  ]),
  ...['Commission', 'Mandi commission fee', 'आढ़त शुल्क', 'Processing', 'Packing'].map((name) => [name, 0]),
])('of a charge that 0.1.0 saved as "%s", %i paise are held for others', async (name, held) => {
  const book = new TestBook();
  const charges = [{ name, basis: 'percent', rate: 1, effect: 'add' }];
  const lot = { quantity: 40, unit: 'quintal', pricePerUnit: 7000_00, charges };
  await book.add(entryKind, { ...goods('sale', 1, 40, 'quintal', 2_82_800), lot });
  expect(book.balances()['income:sales']).toBe(held - 2_82_800_00);
});
