import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatDay, formatMonthYear, formatNumber, formatPercentChange, formatRupeeChange, formatRupees } from '.';

test('rupees are grouped the Indian way, with paise only when there are some', () => {
  expect([0, 999, 125000, 55060.01, 7252.5, -35000].map(formatRupees)).toEqual([
    '₹0',
    '₹999',
    '₹1,25,000',
    '₹55,060.01',
    '₹7,252.50',
    '−₹35,000',
  ]);
});

test('numbers agree with the en-IN locale', () => {
  const locale = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 3 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e14 }), (thousandths) => {
      expect(formatNumber(thousandths / 1000)).toBe(locale.format(thousandths / 1000));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a change carries its sign, and no change carries none', () => {
  expect([905, -12.5, 0].map(formatRupeeChange)).toEqual(['+₹905', '−₹12.50', '₹0']);
  expect([-2.987, 4, -0.001].map(formatPercentChange)).toEqual(['−2.99%', '+4.00%', '0.00%']);
});

test('days read in both languages', () => {
  expect(formatDay('2026-07-04', 'en')).toBe('4 Jul 2026');
  expect(formatDay('2026-07-24', 'hi')).toBe('24 जुलाई 2026');
  expect(formatMonthYear('2026-12', 'en')).toBe('Dec 2026');
});
