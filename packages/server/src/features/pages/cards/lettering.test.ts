import { expect, test } from 'vitest';

import { SOURCE_LAYOUT } from '#test/layout';
import { loadLettering } from './lettering';

const { write, widthOf } = await loadLettering(SOURCE_LAYOUT.fonts);
const style = { size: 40, color: '#fff' };
const outline = (text) => write(text, 0, 0, style).props.d;

test('Hindi is shaped, also straight after Latin letters', () => {
  // The short i is typed after its consonant, and drawn before it.
  expect(outline('का').startsWith(outline('क'))).toBe(true);
  expect(outline('कि').startsWith(outline('क'))).toBe(false);
  expect(widthOf('क्ष', style)).toBeLessThan(widthOf('कष', style) * 0.7);
  expect(widthOf('Qty/क्विंटल', style)).toBeCloseTo(widthOf('Qty/', style) + widthOf('क्विंटल', style));
});
