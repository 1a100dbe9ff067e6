import { describe, expect, test } from 'vitest';

import { mix, THEMES } from './tokens';

const HUES = ['accent', 'up', 'down', 'buy', 'sell', 'warning'] as const;

function luminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.values(THEMES))('the $name theme', ({ colors, tones }) => {
  test.each(Object.entries(tones))('%s text reads on every surface and tint', (_tone, color) => {
    const tints = HUES.map((hue) => mix(colors.background, colors[hue], 0.14));
    for (const ground of [colors.background, colors.surface, colors.raised, ...tints]) {
      expect(contrast(color, ground), `on ${ground}`).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(HUES)('text reads on a fill of %s', (hue) => {
    expect(contrast(colors.onFill, colors[hue])).toBeGreaterThanOrEqual(4.5);
  });

  test("a field's edge can be seen", () => {
    expect(contrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });
});
