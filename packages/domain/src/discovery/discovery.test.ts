import fc from 'fast-check';
import { expect, test } from 'vitest';

import { priceBands, spreadOf } from '.';

test('a spread has the ends and the medians of both halves', () => {
  expect(spreadOf([900, 100, 500, 300, 700])).toEqual({ low: 100, lowerQuartile: 300, upperQuartile: 700, high: 900 });
  expect(spreadOf([100, 200, 400, 1000])).toEqual({ low: 100, lowerQuartile: 150, upperQuartile: 700, high: 1000 });
  expect(spreadOf([])).toBeNull();
});

test('a stray price gets an open band and leaves the others their detail', () => {
  const usual = Array.from({ length: 40 }, (_, index) => 240_000 + index * 1000);
  const bands = priceBands([...usual, 9_000_000], [251_000]);
  expect(bands[2]).toEqual({ from: 250_000, to: 255_000, mandiPrices: 5, deals: 1 });
  expect(bands.at(-1)).toEqual({ from: 280_000, to: null, mandiPrices: 1, deals: 0 });
});

test('every price is counted once, in the band that holds it', () => {
  const prices = fc.array(fc.integer({ min: 1, max: 1_000_000_000 }), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(prices, prices, (mandi, deals) => {
      const bands = priceBands(mandi, deals);
      expect(bands.length).toBeLessThanOrEqual(13);
      expect(bands.reduce((sum, band) => sum + band.mandiPrices + band.deals, 0)).toBe(mandi.length + deals.length);
      for (const band of bands) {
        const holds = (price: number) => price >= (band.from ?? 0) && price < (band.to ?? Infinity);
        expect([band.mandiPrices, band.deals]).toEqual([mandi.filter(holds).length, deals.filter(holds).length]);
      }
    }),
    { seed: 1 },
  );
});
