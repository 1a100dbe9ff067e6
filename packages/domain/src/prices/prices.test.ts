import { describe, expect, test } from 'vitest';

import { parseOrRefuse } from '../input';
import {
  changesOf,
  combineFigures,
  judgeCrossing,
  nearestPerformanceOf,
  performanceOf,
  priceEntrySchema,
  summariseDays,
  yearRangeOf,
} from '.';

const figures = (modalPrice, arrivalsTonnes = null) => ({
  minPrice: modalPrice - 100,
  modalPrice,
  maxPrice: modalPrice + 100,
  arrivalsTonnes,
});
const seen = (mandiId, date, modalPrice) => ({ mandiId, date, ...figures(modalPrice) });

describe('grades', () => {
  test('become one point with the lowest min, highest max, median modal and summed arrivals', () => {
    expect(combineFigures([figures(6900, 0.1), figures(6303, 0.2)])).toEqual({
      minPrice: 6203,
      modalPrice: 6602,
      maxPrice: 7000,
      arrivalsTonnes: 0.3,
    });
  });
});

describe('daily figures', () => {
  test("the spot is the median of the mandis' own medians", () => {
    const date = '2026-07-24';
    const indore = [11_000, 11_500, 12_000].map((price) => seen('Indore', date, price));
    const reports = [...indore, seen('Dewas', date, 5600), seen('Ujjain', date, 5700)];
    expect(summariseDays(reports, { from: date, to: date })).toMatchObject([
      { spot: { modalPrice: 5700, mandiCount: 3 } },
    ]);
  });

  test('the level keeps each mandi for seven days, so a thin Sunday does not move it', () => {
    const friday = [seen('a', '2026-07-17', 1100), seen('b', '2026-07-17', 1200), seen('c', '2026-07-17', 2000)];
    const days = summariseDays([...friday, seen('c', '2026-07-19', 2200)], { from: '2026-07-19', to: '2026-08-30' });
    expect(days[0]).toMatchObject({ spot: { modalPrice: 2200, mandiCount: 1 }, level: { price: 1200, mandiCount: 3 } });
    expect(days.slice(4)).toEqual([
      { date: '2026-07-23', spot: null, level: { price: 1200, mandiCount: 3 } },
      { date: '2026-07-24', spot: null, level: { price: 2200, mandiCount: 1 } },
      { date: '2026-07-25', spot: null, level: { price: 2200, mandiCount: 1 } },
    ]);
  });
});

test('performance needs the very day, and otherwise falls back by at most seven more', () => {
  const latest = { date: '2026-07-24', price: 7145 };
  const prices = new Map([
    ['2026-07-17', 7365],
    ['2026-06-25', 9000],
    ['2026-06-17', 7000],
    ['2025-07-16', 4000],
  ]);
  expect(performanceOf(latest.date, changesOf(latest.price, prices))).toEqual({ week: -2.99, month: null, year: null });
  expect(nearestPerformanceOf(latest.date, changesOf(latest.price, prices))).toEqual({
    week: null,
    month: { percent: 2.07, date: '2026-06-17' },
    year: null,
  });
  expect(yearRangeOf(latest, prices)).toEqual({ low: 7000, high: 9000 });
});

test('an alert speaks once for each crossing, and never for old history', () => {
  let reached = false;
  const announces = (date, price) => {
    const verdict = judgeCrossing({ direction: 'above', threshold: 4800, reached }, { date, price }, '2026-07-24');
    reached = verdict.reached;
    return verdict.announce;
  };
  expect(announces('2022-01-01', 6000)).toBe(false);
  expect([4800, 4900, 4700, 4850].map((price) => announces('2026-07-24', price))).toEqual([true, false, false, true]);
});

test.each([
  [{ minPrice: 2200, modalPrice: 2500, maxPrice: 2400 }, 'Modal must be between min and max'],
  [{ modalPrice: 2500, maxPrice: 2400 }, 'Modal must be between min and max'],
  [{ minPrice: 2200, modalPrice: 2100 }, 'Modal must be between min and max'],
  [{ modalPrice: 2300, maxPrice: 2400 }, 'Fill this in'],
  [null, 'Fill this in'],
])('the entry %o is refused with "%s"', (entry, message) => {
  expect(() => parseOrRefuse(priceEntrySchema, entry)).toThrow(message);
});

test('an entry is read as paise and sent as rupees, and an unsound limit is not held against the modal', () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const typed = { commodityId: id, mandiId: id, date: '2026-07-24', minPrice: 22, modalPrice: 23.45, maxPrice: 24 };
  const entry = priceEntrySchema.parse(typed);
  expect(entry).toMatchObject({ minPrice: 2200, modalPrice: 2345, maxPrice: 2400 });
  expect(priceEntrySchema.encode(entry)).toEqual(typed);
  const { issues } = priceEntrySchema.safeParse({ ...typed, maxPrice: 24.005 }).error;
  expect(issues.map(({ path }) => path)).toEqual([['maxPrice']]);
});
