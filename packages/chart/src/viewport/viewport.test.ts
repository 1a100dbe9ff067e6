import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nearestDay } from './points';
import { daysInView, panViewport, viewportOf, zoomViewport } from './viewport';

const bounds = viewportOf({ from: 1000, to: 2000 });

test('a range shows exactly its days', () => {
  expect(daysInView(viewportOf({ from: 1971, to: 2000 }))).toEqual({ from: 1971, to: 2000 });
});

test('a forecast adds at most a quarter ahead, and takes no day from the range', () => {
  expect(daysInView(viewportOf({ from: 1961, to: 2000 }, 2090))).toEqual({ from: 1961, to: 2010 });
  expect(daysInView(viewportOf({ from: 1961, to: 2000 }, 2007))).toEqual({ from: 1961, to: 2007 });
});

test('a drag to the right goes back in time by the share dragged', () => {
  expect(panViewport({ end: 1900, span: 100 }, 0.25, bounds)).toEqual({ end: 1875, span: 100 });
});

test('a zoom keeps the day under the fingers where it is', () => {
  const { end, span } = zoomViewport({ end: 1900, span: 100 }, 2, 0.2, bounds);
  expect([span, end - span * 0.8]).toEqual([50, 1820]);
});

test('no run of pans and zooms leaves the data', () => {
  const share = fc.double({ min: -3, max: 3, noNaN: true });
  const move = fc.record({ share, factor: fc.double({ min: 0.01, max: 100, noNaN: true }), anchor: share });
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      let viewport = viewportOf({ from: 1971, to: 2000 });
      for (const { share, factor, anchor } of moves) {
        viewport = zoomViewport(panViewport(viewport, share, bounds), factor, anchor, bounds);
        const { from, to } = daysInView(viewport);
        expect(from >= 1000 && to <= 2000 && to - from >= 4).toBe(true);
      }
    }),
    { seed: 1 },
  );
});

test('a tap lands on the nearest real point in view, of any line', () => {
  const lines = [[10, 20, 40], [26]].map((days) => ({
    days: Float64Array.from(days),
    values: Float64Array.from(days),
  }));
  expect([22.9, 23.1, 34, 99].map((day) => nearestDay(lines, day, { from: 0, to: 50 }))).toEqual([20, 26, 40, 40]);
  expect(nearestDay(lines, 39, { from: 0, to: 39 })).toBe(26);
  expect(nearestDay(lines, 33, { from: 30, to: 36 })).toBeNull();
});
