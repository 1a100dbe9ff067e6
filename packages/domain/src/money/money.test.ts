import fc from 'fast-check';
import { expect, test } from 'vitest';

import { medianPaise, multiplyPaise, percentChange, toPaise, toRupees } from '.';

test('10.01 quintals at ₹5,500.50 come to ₹55,060.01', () => {
  expect(toRupees(multiplyPaise(toPaise(5500.5), 10.01))).toBe(55060.01);
});

test('a product equals integer arithmetic rounded half up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: 1, max: 1e9 }), (price, thousandths) => {
      const exact = (BigInt(price) * BigInt(thousandths) + 500n) / 1000n;
      expect(multiplyPaise(price, thousandths / 1000)).toBe(Number(exact));
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test('paise survive the trip through rupees in JSON', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e14, max: 1e14 }), (paise) => {
      expect(toPaise(JSON.parse(JSON.stringify(toRupees(paise))))).toBe(paise);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test('an amount too large to hold exactly is refused', () => {
  expect(() => multiplyPaise(1e12, 1e6)).toThrow(/too large/);
});

test('medians', () => {
  expect(medianPaise([])).toBeNull();
  expect(medianPaise([1150000, 560000, 570000])).toBe(570000);
  expect(medianPaise([900, 101, 100, 1])).toBe(101);
});

test('percentages', () => {
  expect(percentChange(7365, 7145)).toBe(-2.99);
});

test('rupees become paise exactly, and a half paisa rounds up', () => {
  expect(toPaise(1.005)).toBe(101);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e14 }), (tenths) => {
      expect(toPaise(tenths / 1000)).toBe(Math.floor((tenths + 5) / 10));
      expect(toPaise(tenths / 100)).toBe(tenths);
    }),
    { seed: 6 },
  );
});
