import { expect, test } from 'vitest';

import { steadyLine } from '../compare';
import { fromDayNumber, toDayNumber } from '../days';
import {
  changeOverWeek,
  freightOf,
  isPlainVariety,
  leadingSeries,
  nearbyDetail,
  outletsOf,
  rankByMoneyInHand,
  varietyToShow,
} from '.';

const commodity = { id: 'wheat', name: 'Wheat', nameHi: 'गेहूँ' };
const cropOf = (...series) => ({ commodity, unit: 'quintal', msp: null, series });

/** `prices` are by day of July. */
function priced(mandiId, distanceKm, variety, prices, distanceTo = 'town') {
  const days = Object.keys(prices).map((day) => toDayNumber('2026-06-30') + Number(day));
  const modal = Object.values(prices);
  const latest = { date: fromDayNumber(days.at(-1)), modalPrice: modal.at(-1), change: null };
  return {
    mandiId,
    distanceKm,
    distanceTo,
    variety,
    varietyHi: null,
    ...latest,
    recent: { days, modal, min: modal, max: modal, arrivals: [] },
  };
}

test.each([
  ['Other', null, true],
  ['FAQ', null, true],
  ['', null, true],
  ['Wheet', 'गेहूं', true],
  ['Lokwan', 'लोकवन', false],
  ['147', '147', false],
])('the variety "%s" (%s) is plain: %s', (variety, varietyHi, isPlain) => {
  expect(isPlainVariety({ variety, varietyHi }, commodity)).toBe(isPlain);
});

test('a plain variety shows only beside its twin, and in words that differ', () => {
  const other = { variety: 'Other', varietyHi: 'अन्य' };
  expect(varietyToShow(other, commodity)).toBeNull();
  expect(varietyToShow({ ...other, hasPlainTwin: true }, commodity)).toMatchObject(other);
  expect(varietyToShow({ variety: 'Gehun', varietyHi: 'गेहूँ', hasPlainTwin: true }, commodity)).toEqual({
    variety: 'Gehun',
  });
});

const wheat = cropOf(
  priced('Dewas', 0, 'Lokwan', { 16: 2851, 22: 2955, 24: 2997 }, 'own'),
  priced('Dewas', 0, 'Wheat', { 24: 2711 }, 'own'),
  priced('Loharda', 0, 'Other', { 24: 2400 }, 'district'),
  priced('Indore', 20, 'Sharbati', { 23: 5000, 24: 5005 }),
  priced('Indore', 20, 'Lokwan', { 10: 9000, 24: 2900 }),
  priced('Bagli', 47, 'Lokwan', { 10: 4000 }),
  priced('Khurai', 260, 'Lokwan', { 20: 9000, 22: 2700, 23: 2716, 24: 3801 }),
);

test('a seller is shown the same variety, nearby, at the median of its last three prices of the week', () => {
  const outlets = (kind, km) => outletsOf(wheat, kind, km).map((one) => [one.series.mandiId, one.km, one.price]);
  expect(outlets('lokwan', 100)).toEqual([
    ['Dewas', 0, 297_600],
    ['Indore', 20, 290_000],
  ]);
  expect(outlets('lokwan', 400).at(-1)).toEqual(['Khurai', 260, 271_600]);
  // Loharda's town is unknown, and so its freight is not taken to be nothing.
  expect(outlets('', 100)).toEqual([
    ['Dewas', 0, 271_100],
    ['Loharda', 26, 240_000],
  ]);
});

test('a higher price can lose to the freight of getting there', () => {
  const load = { quantity: 40, trips: 1 };
  const at = (price, km) => ({ price, freight: freightOf({ per: 'km', rate: 4000 }, load, km) });
  expect(rankByMoneyInHand([at(720_000, 90), at(716_100, 0)], 40).map(({ inHand }) => inHand)).toEqual([
    28_644_000, 28_440_000,
  ]);
  expect(freightOf({ per: 'trip', rate: 150_000 }, { ...load, trips: 2 }, 90)).toBe(300_000);
  expect(freightOf({ per: 'unit', rate: 9000 }, load, 90)).toBe(360_000);
});

test("a crop leads with the own mandi's main variety, and follows that variety to the next mandis", () => {
  expect(leadingSeries(wheat, 3).map(({ mandiId, variety }) => `${mandiId} ${variety}`)).toEqual([
    'Dewas Lokwan',
    'Dewas Wheat',
    'Indore Lokwan',
    'Loharda Other',
  ]);
  expect(wheat.series.slice(0, 2).map(changeOverWeek)).toEqual([146, null]);
});

test("a mandi's detail is worked out from the kept prices, like with like", () => {
  const { summary, chart, history } = nearbyDetail(wheat, { mandiId: 'Dewas' });
  expect(summary).toMatchObject({
    spot: { price: 2854, change: null },
    nearestPerformance: { week: { percent: 5.12, date: '2026-07-16' } },
  });
  expect(steadyLine(chart, { mandiId: 'Dewas' })).toMatchObject({ variety: 'Lokwan', values: [2851, 2955, 2997] });
  expect(history.map(({ modalPrice }) => modalPrice)).toEqual([2997, 2711, 2955, 2851]);
  expect(nearbyDetail(wheat, { mandiId: 'Dewas', variety: 'Sharbati' })).toBeUndefined();
  expect(nearbyDetail(wheat, {})).toBeUndefined();
});

test("all India is compared by its level, which has no Sunday's spike", () => {
  expect(steadyLine({ days: [1, 2], modal: [1206, 2200], level: [1206, 1200] }, {}).values).toEqual([1206, 1200]);
});
