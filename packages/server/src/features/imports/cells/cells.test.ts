import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatDay, formatRupees, fromDayNumber, LANGUAGES } from '@tarazu/domain/format';
import { findDateOrder, readDay } from './days';
import { readFigure } from './figures';
import { findMeasure } from './measures';

test.each([
  '07/02/2024',
  '7-2-24',
  '07.02.2024',
  '2024-02-07',
  '2024/2/7',
  '20240207',
  '07-Feb-24',
  '07/FEB/2024',
  '7Feb2024',
  '7th of February, 2024',
  'Feb 7, 2024',
  'Wed, 07 Feb 2024',
  '07/02/2024 6:30 PM',
  '2024-02-07T23:00:00',
  '2024-02-06T18:30:00.000Z',
  '45329',
  '०७/०२/२०२४',
  '7 फरवरी 2024',
])('%s is 7 February', (written) => {
  expect(readDay(written)['day-first']).toBe('2024-02-07');
});

test.each(['31/02/2024', '07/02', 'Feb 2024', '2300', '7/2/202', 'today'])('%s is no day', (written) => {
  expect(readDay(written)['day-first']).toBeUndefined();
});

test.each([
  [{ '07/02/2024': 9 }, 'day-first'],
  [{ '25/04/2025': 9, '04/25/2025': 1 }, 'day-first'],
  [{ '04/25/2025': 6, '04/03/2025': 4 }, 'month-first'],
  [{ '01/03/2025': 9, '02/03/2025': 9, '03/03/2025': 9 }, 'day-first'],
  [{ '03/01/2025': 9, '03/02/2025': 9, '03/03/2025': 9 }, undefined],
  [{ '04/13/2025': 1, '04/03/2025': 900 }, 'day-first'],
  [{ '04/13/2025': 1, '04/12/2025': 3 }, undefined],
  [{ '04/13/2025': 2, '04/03/2025': 900 }, undefined],
  [{ '25/04/2025': 5, '04/26/2025': 5, '04/03/2025': 5 }, undefined],
])('dates %j are %s', (rowsByDate, order) => {
  expect(findDateOrder(Object.entries(rowsByDate).map(([date, rows]) => ({ readings: readDay(date), rows })))).toBe(
    order,
  );
});

test.each([
  ['2,565.00', { value: 2565 }],
  ['Rs. 1,25,000/-', { value: 125000 }],
  ['2.565E+03', { value: 2565 }],
  ['2 565', { value: 2565 }],
  ['₹25.65/kg', { value: 25.65, measure: 1 }],
  ['510 per 20 kg', { value: 510, measure: 20 }],
  ['2565,50', { fault: 'row_number_ambiguous' }],
  ['2200-2400', { fault: 'row_number_unreadable' }],
  ['2200-2400/qtl', { fault: 'row_number_unreadable' }],
  ['90 per dozen', { fault: 'row_number_unreadable' }],
])('the figure %s', (written, figure) => {
  expect(readFigure(written)).toEqual(figure);
});

test.each([
  ['Min Price (Rs./Quintal)', 100],
  ['Arrival(q)', 100],
  ['Metric Tonnes', 1000],
  ['Rs/20kg', 20],
  ['भाव (रु/किलो)', 1],
  ['Rs/L', 'litre'],
  ['Modal Price 2025 (Qtl)', 100],
  ["Arrivals ('000 Tonnes)", undefined],
  ['Rs/Bag', undefined],
])('the measure in %s', (written, measure) => {
  expect(findMeasure(written)).toBe(measure);
});

test('whatever the app prints reads back', () => {
  const day = fc.integer({ min: 0, max: 30_000 }).map(fromDayNumber);
  fc.assert(
    fc.property(day, fc.constantFrom(...LANGUAGES), fc.nat(), (date, language, paise) => {
      expect(readDay(formatDay(date, language))).toEqual({ 'day-first': date, 'month-first': date });
      expect(readFigure(formatRupees(paise / 100))).toEqual({ value: paise / 100 });
    }),
    { seed: 4 },
  );
});
