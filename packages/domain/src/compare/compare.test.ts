import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toDayNumber } from '../days';
import { compareLines, daysOfRange, priceOn, SEASON_DAYS, splitIntoSeasons, toIndex } from '.';

const line = (prices: Record<number, number>) => ({
  days: Object.keys(prices).map(Number),
  values: Object.values(prices),
});
const range = { from: 100, to: 129 };

test('a range ends on the latest priced day of any line', () => {
  const lines = [line({ 10: 1, 120: 1 }), line({}), line({ 129: 1 })];
  expect(daysOfRange('month', lines)).toEqual(range);
  expect(['week', 'halfYear', 'year', 'all'].map((name) => daysOfRange(name, lines).from)).toEqual([
    123, -50, -235, 10,
  ]);
  expect(daysOfRange('all', [line({ 129: 1 })])).toEqual({ from: 123, to: 129 });
  expect(daysOfRange('all', [line({})])).toBeNull();
});

test('a price is carried forward seven days, and never backward', () => {
  expect([99, 100, 107, 108].map((day) => priceOn(line({ 100: 50 }), day)?.value)).toEqual([
    undefined,
    50,
    50,
    undefined,
  ]);
});

describe('indexing', () => {
  test('starts on the first day on which all have a price', () => {
    const lines = [line({ 100: 2000, 104: 2200 }), line({ 105: 6000, 110: 6600 })];
    expect(compareLines(lines, range)).toEqual({ commonDay: 105, bases: [2200, 6000] });
    expect([2000, 2200].map((price) => toIndex(price, 2200))).toEqual([90.91, 100]);
  });

  test('carries a price in from just before the range', () => {
    const lines = [line({ 98: 1900, 103: 2000 }), line({ 100: 6000 })];
    expect(compareLines(lines, range)).toEqual({ commonDay: 100, bases: [1900, 6000] });
  });

  test('starts each line at its own first price when they never meet', () => {
    const lines = [line({ 50: 1, 101: 2000, 102: 2100 }), line({ 110: 6000 })];
    expect(compareLines(lines, range)).toEqual({ commonDay: null, bases: [2000, 6000] });
  });

  test('leaves out a line with no price in the range, without spoiling the others', () => {
    const lines = [line({ 99: 1 }), line({ 102: 2000 }), line({})];
    expect(compareLines(lines, range)).toEqual({ commonDay: 102, bases: [null, 2000, null] });
  });

  test('agrees with a plain day-by-day search', () => {
    const days = fc.uniqueArray(fc.integer({ min: 100, max: 129 }), { minLength: 1, maxLength: 4 });
    const anyLine = days.map((priced) => line(Object.fromEntries(priced.map((day) => [day, day * 10]))));
    fc.assert(
      fc.property(fc.array(anyLine, { minLength: 1, maxLength: 4 }), (lines) => {
        const standing = (day) => lines.map((each) => each.days.findLast((own) => own <= day && own >= day - 7));
        const commonDay = Array.from({ length: 30 }, (_, index) => 100 + index).find((day) =>
          standing(day).every(Boolean),
        );
        const baseDays = commonDay ? standing(commonDay) : lines.map((each) => each.days[0]);
        expect(compareLines(lines, range)).toEqual({
          commonDay: commonDay ?? null,
          bases: baseDays.map((day) => day * 10),
        });
      }),
      { seed: 1 },
    );
  });
});

test('seasons put the same date of every year on the same day, leap year or not', () => {
  const days = ['2023-03-01', '2023-03-02', '2024-02-29', '2024-03-01'].map(toDayNumber);
  const [leap, plain] = splitIntoSeasons({ days, values: [2000, 2100.5, 2300, 2400] });
  expect([leap.year, plain.year]).toEqual([2024, 2023]);
  expect([leap, plain].map((season) => season.days.map((day) => day - SEASON_DAYS.from))).toEqual([
    [59, 60],
    [60, 61],
  ]);
  expect([leap, plain].map((season) => season.months.slice(0, 3))).toEqual([
    [null, 2300, 2400],
    [null, null, 2050.25],
  ]);
});
