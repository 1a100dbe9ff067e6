import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '#days';
import { entryKind, interestKind, interestOn, partyKind, proposeInterest } from '.';
import { TestBook } from './test/testBook';

const day = (count) => addDays('2026-04-01', count);
const move = (count, rupees, type = 'payment') => ({ date: day(count), amount: rupees * 100, type });
const MONTHLY = { rate: 1.5, per: 'month' };
const rupeesOn = (moves, days, terms = MONTHLY) => interestOn(moves, terms, { to: day(days) }).amount / 100;

test('50,000 for 120 days is 3,000 at 1.5% a month and 2,958.90 at 18% a year', () => {
  expect(rupeesOn([move(0, 50_000)], 120)).toBe(3000);
  expect(rupeesOn([move(0, 50_000)], 120, { rate: 18, per: 'year' })).toBe(2958.9);
});

test('it follows the running balance, and is nothing while the party is in credit', () => {
  expect(rupeesOn([move(0, 50_000), move(30, -30_000), move(60, -25_000)], 120)).toBe(750 + 300);
});

test('each sum has its own days of grace', () => {
  const terms = { ...MONTHLY, graceDays: 15 };
  expect(rupeesOn([move(0, 10_000), move(30, 20_000)], 75, terms)).toBe(300 + 300);
  expect(rupeesOn([move(0, 10_000), move(15, -10_000)], 75, terms)).toBe(0);
});

test('interest bears no interest, and paying it does not shrink the next advance', () => {
  const charged = [move(0, 50_000), move(120, 3000, 'interest')];
  expect(rupeesOn(charged, 150)).toBe(3750);
  expect(rupeesOn([...charged, move(120, -53_000), move(130, 50_000)], 160)).toBe(3750);
});

test('it equals a count made day by day', () => {
  const moves = fc.array(fc.tuple(fc.nat(60), fc.integer({ min: -90_000, max: 90_000 })), { maxLength: 12 });
  fc.assert(
    fc.property(moves, fc.nat(20), (pairs, graceDays) => {
      let rupeeDays = 0;
      for (let at = 0; at < 70; at++) {
        const counted = pairs.filter(([on, rupees]) => on + (rupees > 0 ? graceDays : 0) <= at);
        rupeeDays += Math.max(
          0,
          counted.reduce((sum, [, rupees]) => sum + rupees, 0),
        );
      }
      const all = pairs.map(([on, rupees]) => move(on, rupees));
      expect(rupeesOn(all, 70, { ...MONTHLY, graceDays })).toBe(Math.round(rupeeDays / 20) / 100);
    }),
    { seed: 17 },
  );
});

test.each([3000_00, 0])('days that were settled at %i paise are not proposed again', async (amount) => {
  const book = new TestBook();
  const party = await book.add(partyKind, { name: 'Farmer', openingBalance: 0 });
  await book.add(entryKind, { partyId: party.id, type: 'payment_out', amount: 50_000_00, date: day(0) });
  await book.add(interestKind, { partyId: party.id, date: day(120), terms: MONTHLY, amount });
  expect(proposeInterest(party, await book.ofParty(party.id), MONTHLY, { to: day(150) }).amount).toBe(750_00);
  expect(book.balances()[`party:${party.id}`]).toBe(50_000_00 + amount);
});

test('an opening balance bears interest from the day that the user gives', () => {
  const party = { id: 'p', openingBalance: 50_000_00 };
  expect(proposeInterest(party, [], MONTHLY, { from: day(0), to: day(120) }).amount).toBe(3000_00);
  expect(proposeInterest(party, [], MONTHLY, { to: day(120) }).amount).toBe(0);
});
