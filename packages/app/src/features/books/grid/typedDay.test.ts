import { expect, test } from 'vitest';

import { readTypedDay } from './typedDay';

test.each([
  ['5', '2027-01-05'],
  ['५/२', '2027-02-05'],
  ['30/12', '2026-12-30'],
  ['1-4-26', '2026-04-01'],
  ['1.4.2025', '2025-04-01'],
  ['+7', '2027-01-15'],
  ['-1', '2027-01-07'],
  ['31/2', undefined],
  ['soon', undefined],
])('on 8 January 2027, %s is %s', (typed, day) => {
  expect(readTypedDay(typed, '2027-01-08')).toBe(day);
});
