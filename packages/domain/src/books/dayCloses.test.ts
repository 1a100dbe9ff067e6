import { randomUUID } from 'node:crypto';

import { without } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  acting,
  adding,
  CASH,
  CASH_ID,
  dayCloseId,
  dayCloseKind,
  editing,
  entryKind,
  mergeParty,
  moneyAccountKind,
  transferKind,
  voiding,
  waitingKind,
} from '.';
import { MUNIM, OWNER, TestBook } from './test/testBook';

const DAY = '2026-05-10';
const cash = (type, rupees, date = DAY, partyName = 'Mill') => ({
  type,
  amount: rupees * 100,
  date,
  partyName,
  paymentMode: 'cash',
});
const closing = (date, rupees) => adding(dayCloseKind, dayCloseId(date), { date, counted: rupees * 100 });
const waiting = async (book) => (await book.all(waitingKind)).filter(({ voided }) => !voided);
const approve = async (book) => book.change({ action: 'decide', id: (await waiting(book))[0].id, approved: true });

async function closedBook() {
  const book = new TestBook();
  await book.change(adding(moneyAccountKind, CASH_ID, { name: 'Cash', openingBalance: 3_00_000_00 }));
  const received = await book.add(entryKind, cash('payment_in', 1_50_000));
  const paid = await book.add(entryKind, cash('payment_out', 1_99_400, DAY, 'Farmer'));
  await book.change(closing(DAY, 2_50_100), MUNIM);
  return { book, received, paid, close: await book.get(dayCloseKind, dayCloseId(DAY)) };
}

test('a count of 2,50,100 against 2,50,600 books a shortage of 500', async () => {
  const { book, close } = await closedBook();
  expect(close.expected).toBe(2_50_600_00);
  expect(book.balances()).toMatchObject({ 'money:cash': 2_50_100_00, 'expense:cashDifference': 500_00 });
});

test('a late entry waits for the owner, and once let in explains the shortage and leaves later days alone', async () => {
  const { book } = await closedBook();
  await book.change(closing('2026-05-11', 2_50_100));
  const before = book.balances();
  await book.add(entryKind, cash('expense', 500), MUNIM);
  expect(await waiting(book)).toMatchObject([{ reason: 'day_is_closed' }]);
  expect(book.balances()).toEqual(before);

  await approve(book);
  expect(book.balances()).toMatchObject({ 'money:cash': 2_50_100_00, 'expense:expenses': 500_00 });
  expect(book.balances()).not.toHaveProperty('expense:cashDifference');
});

test.each([
  ['cash of an earlier day', 1, () => adding(entryKind, randomUUID(), cash('expense', 5, '2026-05-01'))],
  ['a sale of that day', 1, () => adding(entryKind, randomUUID(), cash('sale', 5))],
  ['moving an entry out of it', 1, ({ paid }) => editing(entryKind, paid, { ...paid, date: '2026-05-11' })],
  ['a void', 1, ({ paid }) => voiding(entryKind, paid)],
  ['a sale of an earlier day', 0, () => adding(entryKind, randomUUID(), cash('sale', 5, '2026-05-01'))],
  ['cash of the next day', 0, () => adding(entryKind, randomUUID(), cash('expense', 5, '2026-05-11'))],
  ['a note', 0, ({ paid }) => editing(entryKind, paid, { ...paid, note: 'For seed' })],
  ['a merge of parties', 0, ({ paid, received }) => acting(mergeParty, { id: paid.partyId, intoId: received.partyId })],
])('after a close, %s leaves %i waiting', async (_, count, step) => {
  const closed = await closedBook();
  await closed.book.change(step(closed));
  expect(await waiting(closed.book)).toHaveLength(count);
});

test('only the owner reopens a day, and only the last one', async () => {
  const { book, close } = await closedBook();
  expect(await book.refusalOf(voiding(dayCloseKind, close), MUNIM)).toBe('books_owner_only');
  expect(await book.refusalOf(editing(dayCloseKind, close, { ...close, counted: 0 }), MUNIM)).toBe('books_owner_only');
  expect(await book.refusalOf(closing('2026-05-09', 1))).toBe('later_day_closed');

  await book.change(voiding(dayCloseKind, close));
  await book.add(entryKind, cash('expense', 200));
  await book.change(closing(DAY, 2_50_100), MUNIM);
  expect(book.balances()['expense:cashDifference']).toBe(300_00);
});

test('two devices that close a day on one count book one shortage', async () => {
  const { book } = await closedBook();
  await book.change(closing(DAY, 2_50_100), MUNIM);
  expect(book.balances()['expense:cashDifference']).toBe(500_00);
});

const givingBack = (records) =>
  records.map((record) => ({ action: 'recover', kind: record.kind, id: record.id, record }));

/** The closed book as a restore leaves it without the payment out and the close. */
async function restoredBook() {
  const { book: lost, paid, close } = await closedBook();
  const book = new TestBook();
  await book.change(givingBack(without(lost.written, paid, close)));
  return { book, paid, close };
}

test('cash that the owner gives back to a day closed since the restore leaves the count true', async () => {
  const { book, paid } = await restoredBook();
  await book.change(closing(DAY, 2_50_100));
  await book.change(givingBack([paid]));
  expect(book.balances()).toMatchObject({ 'money:cash': 2_50_100_00, 'expense:cashDifference': 500_00 });
});

test.each([OWNER, MUNIM])(
  'a close that the $role gives back counts what was written since the restore',
  async (author) => {
    const { book, paid, close } = await restoredBook();
    await book.change(givingBack([paid]));
    await book.add(entryKind, cash('expense', 200));
    await book.change(closing('2026-05-11', 2_50_100));
    await book.change(givingBack([close]), author);
    expect([await book.balance(CASH, DAY), await book.balance(CASH)]).toEqual([2_50_100_00, 2_50_100_00]);
  },
);

test("of what a munim gives back, only a closed day's records wait for the owner", async () => {
  const { book, paid } = await restoredBook();
  await book.change(closing(DAY, 2_50_100));
  const steps = givingBack([paid, { ...paid, id: randomUUID(), date: '2026-05-11' }]);
  // The device answers this by sending each record by itself.
  expect(await book.refusalOf(steps, MUNIM)).toBe('day_is_closed');
  for (const step of steps) await book.change(step, MUNIM);
  expect(await waiting(book)).toMatchObject([{ change: { steps: [{ id: paid.id }] } }]);
});

test('money goes to the account that is named, and never to cash by guess', async () => {
  const book = new TestBook();
  const bank = await book.add(moneyAccountKind, { name: 'Current', openingBalance: 1000_00 });
  await book.add(entryKind, { ...cash('payment_in', 200), paymentMode: 'cheque', bankId: bank.id });
  await book.add(entryKind, { ...cash('payment_in', 7), paymentMode: null });
  await book.add(transferKind, { date: DAY, fromId: bank.id, toId: CASH_ID, amount: 300_00 });
  expect(book.balances()).toMatchObject({ [`money:${bank.id}`]: 900_00, 'money:cash': 300_00, 'money:unstated': 7_00 });

  expect(await book.refusalOf(voiding(moneyAccountKind, bank))).toBe('bank_in_use');
  await expect(book.add(moneyAccountKind, { name: 'current', openingBalance: 0 })).rejects.toThrow('bank_name_taken');
  await expect(book.add(entryKind, { ...cash('expense', 1), bankId: randomUUID() })).rejects.toThrow('bank_unknown');
});
