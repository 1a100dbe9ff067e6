import fc from 'fast-check';
import { expect, test } from 'vitest';

import { canBothComeTrue, directionOfMove, dueDayOf, FORECAST_DIRECTIONS, hasHorizonPassed, scoreForecast } from '.';

test("a horizon counts India's days, and passes when its last day ends", () => {
  const dueOn = dueDayOf(new Date('2026-03-31T23:00:00Z'), 7);
  expect(dueOn).toBe('2026-04-08');
  expect(hasHorizonPassed(dueOn, new Date('2026-04-08T18:29:59Z'))).toBe(false);
  expect(hasHorizonPassed(dueOn, new Date('2026-04-08T18:30:00Z'))).toBe(true);
});

test.each([
  [505_001, 'up'],
  [505_000, 'flat'],
  [495_000, 'flat'],
  [494_999, 'down'],
])('from ₹5,000, a level of %d paise is %s', (end, direction) => {
  expect(directionOfMove(500_000, end)).toBe(direction);
});

test('a range includes its ends, and a direction needs a start', () => {
  const range = { low: 510_000, high: 530_000 };
  expect(scoreForecast(range, 500_000, 530_000)).toEqual({ inRange: true, actualDirection: 'up' });
  expect(scoreForecast(range, null, 509_999)).toEqual({ inRange: false, actualDirection: null });
});

test('a call can come true exactly when some level scores it right on both counts', () => {
  const level = fc.integer({ min: 950, max: 1050 });
  fc.assert(
    fc.property(fc.constantFrom(...FORECAST_DIRECTIONS), level, fc.nat(40), level, (direction, low, width, start) => {
      const ends = Array.from({ length: width + 1 }, (_, step) => low + step);
      expect(canBothComeTrue(direction, { low, high: low + width }, start)).toBe(
        ends.some((end) => directionOfMove(start, end) === direction),
      );
    }),
    { seed: 10, numRuns: 1000 },
  );
});
