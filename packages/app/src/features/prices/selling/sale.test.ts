import { expect, test } from 'vitest';

import { rankOutlets } from './sale';

const outlets = [
  { series: { mandiId: 'home', district: 'Dewas' }, km: 0, price: 716_100 },
  { series: { mandiId: 'far', district: 'Dhar' }, km: 90, price: 720_000 },
];
const ranked = (sale) =>
  rankOutlets(outlets, { quantity: 40, freightByMandi: {}, ...sale }, 'Dewas').map(({ series, sums }) => [
    series.mandiId,
    sums?.less,
  ]);

test('no winner is named until every freight is known', () => {
  expect(ranked({})).toEqual([
    ['home', undefined],
    ['far', undefined],
  ]);
  expect(ranked({ tripFareByMandi: { far: 1000 } })).toEqual([
    ['far', undefined],
    ['home', undefined],
  ]);
  expect(ranked({ kmFreight: 40 })).toEqual([
    ['home', 0],
    ['far', 2040],
  ]);
  expect(ranked({ kmFreight: 40, tripFareByMandi: { far: 1000 } })).toEqual([
    ['far', 0],
    ['home', 560],
  ]);
});

test('freight that was saved by the quintal still counts by the quintal', () => {
  expect(ranked({ nearFreight: 10, farFreight: 90 })).toEqual([
    ['home', 0],
    ['far', 1640],
  ]);
});
