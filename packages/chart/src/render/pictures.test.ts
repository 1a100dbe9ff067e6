import { describe, expect, test } from 'vitest';

import { toDayNumber } from '@tarazu/domain/format';
import { differingPixels, ENGINES, expectPicture, greatestPatchDifference, TOLERATED_PIXELS } from '#test/pictures';
import { LAST_DAY, lastDays, LIGHT, SETTING, wander } from '#test/series';
import { composeScene, viewportOf } from '../drawing';

const COLORS = ['#3ba55d', '#0ba7da', '#f97316', '#c084fc'];
const [GREEN, BLUE, ORANGE] = COLORS;

function market(count: number, level = 5600, color = GREEN) {
  const { days, values } = wander(count, level);
  return {
    lines: [{ days, values, color }],
    band: { days, lows: values.map((value) => value * 0.97), highs: values.map((value) => value * 1.02), color },
    bars: { days, values: days.map((day) => (day % 7 === 3 ? null : 40 + ((day * 37) % 90))) },
  };
}

const full = {
  ...market(40),
  references: [{ from: -Infinity, to: Infinity, value: 5650, label: 'MSP ₹5,650', color: ORANGE }],
  forecast: { from: LAST_DAY + 1, to: LAST_DAY + 30, low: 6400, high: 6900, color: BLUE, label: 'Forecast' },
};
const fourLines = {
  valueAxis: 'index',
  lines: COLORS.map((color, index) => ({ ...wander(400, 100, index * 40), color })),
};
const gapped = wander(180, 2400);
const withGaps = {
  lines: [
    {
      days: gapped.days,
      values: gapped.values.map((value, index) => (index < 50 || index === 85 || index > 120 ? value : null)),
      color: GREEN,
    },
  ],
};
const year = { from: toDayNumber('2025-01-01'), to: toDayNumber('2025-12-31') };
const seasonal = {
  dayAxis: 'seasonal',
  lines: COLORS.slice(0, 3).map((color, index) => {
    const { values } = wander(index === 0 ? 205 : 365, 5000, index * 365);
    return { days: values.map((_, day) => year.from + day), values, color, muted: index > 0 };
  }),
};

/** Of 255. */
const TOLERATED_BETWEEN_ENGINES = 16;

function stillOf({ content, range, crosshair, setting }) {
  const scene = composeScene(content, { ...SETTING, ...setting });
  return { scene, viewport: viewportOf(range, content.forecast?.to), crosshair };
}

describe('pictures', { timeout: 30_000 }, () => {
  test.each([
    { name: 'no-points', content: { lines: [{ days: [], values: [], color: GREEN }] }, range: lastDays(30) },
    { name: 'one-point', content: market(1), range: lastDays(7) },
    {
      name: 'flat',
      content: { lines: [{ days: wander(7, 1).days, values: Array(7).fill(2300), color: GREEN }] },
      range: lastDays(7),
    },
    { name: 'gaps', content: withGaps, range: lastDays(180) },
    { name: 'four-lines', content: fourLines, range: lastDays(180), crosshair: LAST_DAY - 60 },
    { name: 'month', content: full, range: lastDays(30) },
    { name: 'fifteen-years', content: market(5479), range: lastDays(5479) },
    { name: 'seasonal', content: seasonal, range: year },
    {
      name: 'hindi-light',
      content: market(400, 125_000, '#1f7a3f'),
      range: lastDays(365),
      crosshair: toDayNumber('2025-10-24'),
      setting: { theme: LIGHT, language: 'hi' },
    },
  ])('$name', (sample) => {
    const [skia, canvas] = [ENGINES.skia(stillOf(sample)), ENGINES.canvas(stillOf(sample))];
    expectPicture(`skia/${sample.name}`, skia);
    expectPicture(`canvas/${sample.name}`, canvas);
    expect(greatestPatchDifference(skia, canvas)).toBeLessThan(TOLERATED_BETWEEN_ENGINES);
  });

  test.each(Object.entries(ENGINES))('in %s, the tolerances notice one missing line', (_, draw) => {
    const without = { ...seasonal, lines: seasonal.lines.with(2, { ...seasonal.lines[2], color: 'transparent' }) };
    const [whole, lacking] = [seasonal, without].map((content) => draw(stillOf({ content, range: year })));
    expect(differingPixels(whole, lacking)).toBeGreaterThan(50 * TOLERATED_PIXELS);
    expect(greatestPatchDifference(whole, lacking)).toBeGreaterThan(TOLERATED_BETWEEN_ENGINES);
  });
});
