import path from 'node:path';

import { Linter } from 'eslint';
import { expect, test } from 'vitest';

import { workletRules } from '../../../lint/worklets.js';

function faultsIn(code: string) {
  const root = path.resolve(import.meta.dirname, '../../..');
  const file = path.join(root, 'packages/chart/src/layout/example.ts');
  return new Linter({ cwd: root }).verify(code, workletRules, file).map((fault) => fault.messageId ?? fault.message);
}

test.each([
  ['declaredBelow', `'worklet'; function a() { return b(); } function b() {}`],
  ['declaredBelow', `function a() { 'worklet'; return WIDTH; } const WIDTH = 1;`],
  ['inDefault', `'worklet'; const WIDTH = 1; function a(width = WIDTH) {}`],
  ['notWorklet', `function b() {} function a() { 'worklet'; b(); }`],
  ['notWorklet', `function b() {} function a() { 'worklet'; [1].map(b); }`],
  ['notWorklet', `'worklet'; import { ticks } from 'd3-array'; function a() { return [1].map(() => ticks()); }`],
  ['notWorklet', `'worklet'; import { PixelRatio } from 'react-native'; function a() { PixelRatio.get(); }`],
  ['notWorklet', `'worklet'; import { layOutFrame } from './frame'; function a() { layOutFrame(); }`],
  ['notWorklet', `function useA(onChange) { useDerivedValue(() => onChange()); }`],
])('finds %s in %s', (fault, code) => {
  expect(faultsIn(code)).toEqual([fault]);
});

test('lets a worklet call worklets from above, from other files and from the formatters', () => {
  const code = `'worklet';
    import { formatRupees } from '@tarazu/domain/format';
    import { TAG_HEIGHT } from './frame';
    import { xOf } from './projection';
    function b(round) { return round(TAG_HEIGHT); }
    function a() { return formatRupees(xOf(b(Math.round))); }`;
  expect(faultsIn(code)).toEqual([]);
});
