import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toDayNumber } from '@tarazu/domain/format';
import { LAST_DAY, lastDays, SETTING, wander } from '#test/series';
import { daysInView, viewportOf } from '../viewport/viewport';
import { dayTicks } from './dayTicks';
import { fitValues } from './fitValues';
import { TAG_HEIGHT } from './frame';
import { panoramaFor, placePanorama } from './panorama';
import { xOf, yOf } from './projection';
import { composeScene } from './scene';
import { barRibbons, linePaths } from './shapes';
import { valueTags } from './tags';
import { splitAtGaps, thin } from './thinning';
import { roundValues } from './valueTicks';

const line = (days: number[], values: (number | null)[]) => ({ days, values, color: 'green' });
const sceneOf = (content) => composeScene(content, SETTING);

describe('the value axis', () => {
  const lines = [line([1, 2, 3, 4, 60], [9000, 2000, null, 2400, 3000])];
  const shown = { from: 2, to: 4 };

  test('fits the points in view, and a null is not a zero', () => {
    expect(fitValues(sceneOf({ lines }), shown)).toEqual({ low: 2000, high: 2400 });
  });

  test('inside a gap, fits the points on either side', () => {
    expect(fitValues(sceneOf({ lines }), { from: 20, to: 30 })).toEqual({ low: 2400, high: 3000 });
  });

  test('makes room for the band, but not for a mistyped maximum', () => {
    const band = { days: [2, 4], lows: [1900, 2300], highs: [2100, 250_000], color: 'green' };
    expect(fitValues(sceneOf({ lines, band }), shown)).toEqual({ low: 1900, high: 2760 });
  });

  test('makes room for a reference only while its days are in view', () => {
    const scene = sceneOf({ lines, references: [{ from: 50, to: Infinity, value: 3500, color: 'red' }] });
    expect([fitValues(scene, shown).high, fitValues(scene, { from: 2, to: 60 }).high]).toEqual([2400, 3500]);
  });

  test('leaves out a reference so far off that it would flatten the lines', () => {
    const references = [{ from: 0, to: Infinity, value: 1000, color: 'red' }];
    expect(fitValues(sceneOf({ lines, references }), shown).low).toBe(2000);
  });

  test('has round ticks, none below zero', () => {
    expect(roundValues({ low: 2180, high: 2420 }, 41)).toEqual([2200, 2250, 2300, 2350, 2400]);
    expect(roundValues({ low: -3000, high: 5100 }, 2100)).toEqual([0, 2500, 5000]);
  });

  test('keeps tags of equal values apart', () => {
    const scene = sceneOf({ lines: Array(4).fill(line([1, 2], [90, 100])) });
    const ys = valueTags(scene, panoramaFor(scene, viewportOf({ from: 1, to: 2 }), 0, null).projection).map(
      (tag) => tag.tagY,
    );
    expect(ys.map((y) => y - ys[0])).toEqual([0, 1, 2, 3].map((place) => place * TAG_HEIGHT));
  });
});

describe('the day axis', () => {
  const labels = (days: number, language = 'en', dayAxis = 'calendar') =>
    dayTicks(lastDays(days), 300 / days, { language, dayAxis }).map((tick) => tick.label);

  test('goes from days to weeks, months and years', () => {
    expect(labels(7)).toEqual(['18 Jul', '20 Jul', '22 Jul', '24 Jul']);
    expect(labels(30, 'hi')).toEqual(['29 जून', '6 जुलाई', '13 जुलाई', '20 जुलाई']);
    expect(labels(365)).toEqual(['Sep', 'Nov', '2026', 'Mar', 'May', 'Jul']);
    expect(labels(3650)).toEqual(['2018', '2020', '2022', '2024', '2026']);
  });

  test('names no year when seasonal', () => {
    expect(labels(365, 'en', 'seasonal')).toEqual(['Sep', 'Nov', 'Jan', 'Mar', 'May', 'Jul']);
  });

  test('marks a month that starts on the first day shown', () => {
    const from = toDayNumber('2024-03-01');
    const [first] = dayTicks({ from, to: from + 179 }, 1.7, { language: 'en', dayAxis: 'calendar' });
    expect(first).toEqual({ day: from, label: 'Mar' });
  });
});

describe('thinning', () => {
  test('joins a fortnight without prices and breaks at a longer gap', () => {
    expect(splitAtGaps(Float64Array.of(1, 2, 17, 40, 80, 81), [0, 6])).toEqual([
      [0, 3],
      [3, 4],
      [4, 6],
    ]);
  });

  test('keeps both ends and both extremes, in order', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(9999), { minLength: 1, maxLength: 400, size: 'max' }),
        fc.integer({ min: 1, max: 40 }),
        (values, columnDays) => {
          const points = { days: Float64Array.from(values.keys()), values: Float64Array.from(values) };
          const kept = thin(points, [0, values.length], columnDays);
          expect(kept).toEqual([...new Set(kept)].sort((a, b) => a - b));
          expect([kept[0], kept.at(-1)]).toEqual([0, values.length - 1]);
          expect(kept.map((index) => values[index])).toEqual(
            expect.arrayContaining([Math.min(...values), Math.max(...values)]),
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('draws by the width of the plot, not by the length of the history', () => {
    const scene = sceneOf({ lines: [{ ...wander(20_000, 5000), color: 'green' }] });
    const range = { from: LAST_DAY - 19_999, to: LAST_DAY };
    const { solid } = linePaths(scene.lines[0], range, panoramaFor(scene, viewportOf(range), 0, null).projection);
    expect(solid.flat().length).toBeGreaterThan(SETTING.width / 4);
    expect(solid.flat().length).toBeLessThan(SETTING.width);
  });
});

test('one mistyped bar is cut off and does not flatten the others', () => {
  const { days, values } = wander(30, 5000);
  const scene = sceneOf({ lines: [line(days, values)], bars: { days, values: Array(30).fill(50).with(4, 90_000) } });
  const bars = barRibbons(scene, lastDays(30), panoramaFor(scene, viewportOf(lastDays(30)), 0, null).projection);
  const shares = bars.flat().map(({ top, bottom }) => ((bottom - top) / scene.frame.barsHeight).toFixed(2));
  expect(new Set(shares)).toEqual(new Set(['0.50', '1.00']));
});

describe('the panorama', () => {
  const scene = sceneOf({ lines: [{ ...wander(5000, 5000), color: 'green' }] });
  const { frame } = scene;
  const home = viewportOf(lastDays(1000));

  test('is drawn a few times in a pan of a whole width, not on every frame', () => {
    const panoramas = [null];
    for (let frame = 0; frame < 100; frame++)
      panoramas.push(panoramaFor(scene, { ...home, end: home.end - frame * 10 }, 1, panoramas.at(-1)));
    expect(new Set(panoramas).size).toBeLessThan(10);
  });

  test('always covers the view, puts each day in its place and keeps every line inside the plot', () => {
    const step = fc.record({ days: fc.integer({ min: -40, max: 60 }), percent: fc.integer({ min: 90, max: 110 }) });
    fc.assert(
      fc.property(fc.array(step, { minLength: 30 }), (steps) => {
        let [viewport, panorama] = [{ end: LAST_DAY - 1500, span: 365 }, null];
        for (const { days, percent } of steps) {
          viewport = { end: viewport.end - days, span: (viewport.span * percent) / 100 };
          panorama = panoramaFor(scene, viewport, 1, panorama);
          const { left, stretch } = placePanorama(frame, panorama, viewport);
          const { low, high } = fitValues(scene, daysInView(viewport));
          expect(left <= 0 && left + frame.panoramaWidth * stretch >= frame.plotRight).toBe(true);
          expect(left + xOf(panorama.projection, viewport.end) * stretch).toBeCloseTo(frame.daysWidth, 0);
          expect(yOf(panorama.projection, high) > 0 && yOf(panorama.projection, low) < frame.plotBottom).toBe(true);
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('comes to rest exactly fitted, however it got there', () => {
    const moved = panoramaFor(scene, home, 1, panoramaFor(scene, { end: home.end - 700, span: 300 }, 1, null));
    expect(moved.values).not.toEqual(fitValues(scene, lastDays(1000)));
    expect(panoramaFor(scene, home, 0, moved).values).toEqual(fitValues(scene, lastDays(1000)));
  });
});
