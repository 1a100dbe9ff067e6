import { expect, test } from 'vitest';

import { formatRating, halfwayPrice, levelPerUnit, totalValue } from '.';

const bid = (price) => ({ fromParty: 'counterparty', price });
const counter = (price) => ({ fromParty: 'owner', price });

test.each([
  [5600, [bid(5400)], 5500],
  [5600, [bid(5400), counter(5555), bid(5500), bid(null)], 5528],
  [57, [bid(56)], 56.5],
  [5600, [bid(5600)], null],
  [5600, [bid(null)], null],
])('asking %d, after %j, halfway is %s', (pricePerUnit, offers, halfway) => {
  expect(halfwayPrice({ trade: { pricePerUnit }, offers })).toBe(halfway);
});

test('a total is exact, and rounded half up once', () => {
  expect(totalValue(5500.5, 10.01)).toBe(55_060.01);
});

test("the mandi level is shown in the trade's own unit", () => {
  expect([levelPerUnit(5650, 'kg'), levelPerUnit(5650, 'tonne'), levelPerUnit(60, 'litre')]).toEqual([
    56.5, 56_500, 60,
  ]);
});

test('a rating always has one decimal', () => {
  expect([4, 4.35, 14 / 3].map(formatRating)).toEqual(['4.0', '4.4', '4.7']);
});
