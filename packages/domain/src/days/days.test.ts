import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, dayInIndia, daysBetween, INDIA_TIME_ZONE, startOfDay, timeInIndia } from '.';

test('at 04:30 in India on 1 April it is 1 April, though UTC is still in March', () => {
  const instant = new Date('2026-03-31T23:00:00Z');
  expect([dayInIndia(instant), timeInIndia(instant)]).toEqual(['2026-04-01', '04:30']);
  expect(startOfDay('2026-04-01')).toEqual(new Date('2026-03-31T18:30:00Z'));
});

test('90 days from 10 March is 8 June', () => {
  expect(addDays('2026-03-10', 90)).toBe('2026-06-08');
  expect(daysBetween('2026-03-10', '2026-06-08')).toBe(90);
});

test('the fixed offset agrees with the time zone database', () => {
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone: INDIA_TIME_ZONE });
  const instants = fc.date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(dayInIndia(instant)).toBe(calendar.format(instant));
    }),
    { seed: 2, numRuns: 500 },
  );
});
