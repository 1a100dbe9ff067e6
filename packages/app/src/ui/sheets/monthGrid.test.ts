import { expect, test } from 'vitest';

import { weeksOf } from './monthGrid';

test('a leap February starts on its own weekday and has 29 days', () => {
  const weeks = weeksOf('2028-02');
  expect(weeks[0].slice(0, 3)).toEqual([null, null, '2028-02-01']);
  expect(weeks.flat().filter(Boolean)).toHaveLength(29);
});

test('a long month that starts on a Saturday reaches a sixth week', () => {
  expect(weeksOf('2026-08')[5].slice(0, 3)).toEqual(['2026-08-30', '2026-08-31', null]);
});
