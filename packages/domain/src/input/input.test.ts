import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatRupees } from '../format';
import { dayField, nameField, parseOrRefuse, priceInRupees, quantityField, readTypedNumber } from '.';

test.each([
  ['25,000', { value: 25000 }],
  ['1,25,000.50', { value: 125000.5 }],
  ['1,250,000', { value: 1250000 }],
  ['₹ 5600', { value: 5600 }],
  ['Rs. 5,600/-', { value: 5600 }],
  ['५६००', { value: 5600 }],
  ['12,5', { fault: 'number_comma_misplaced' }],
  ['0,500', { fault: 'number_comma_misplaced' }],
  ['1.234,50', { fault: 'number_comma_misplaced' }],
  ['1.2.3', { fault: 'number_two_points' }],
  ['1e5', { fault: 'number_unreadable' }],
  ['', { fault: 'number_unreadable' }],
])('the typed number %j', (typed, reading) => {
  expect(readTypedNumber(typed)).toEqual(reading);
});

test('any amount that we show can be typed back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (paise) => {
      expect(readTypedNumber(formatRupees(paise / 100))).toEqual({ value: paise / 100 });
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test.each([
  ['Fill this in', priceInRupees, undefined],
  ['Must be more than 0', priceInRupees, 0],
  ['Use at most 2 decimal places', priceInRupees, 10.005],
  ['Must be at most 10,00,000', quantityField, 2e6],
  ['A comma is in the wrong place', quantityField, '12,5'],
  ['Choose a real date', dayField, '2026-02-30'],
  ['Fill this in', nameField, '   '],
  ['cannot be saved', nameField, 'a\0b'],
  ['at most 120 characters', nameField, 'क'.repeat(121)],
])('a field is refused with "%s"', (message, field, input) => {
  expect(() => parseOrRefuse(field, input)).toThrow(message);
});

test('names keep any script, and emoji', () => {
  expect(parseOrRefuse(nameField, ' दाल मिल 🌾 ')).toBe('दाल मिल 🌾');
});

test('invisible characters are no name, and spoil no pasted number', () => {
  expect(['\u200b', '\u3164 \u200d', 'र्\u200dया'].map((name) => nameField.safeParse(name).data)).toEqual([
    undefined,
    undefined,
    'र्\u200dया',
  ]);
  expect(readTypedNumber('\u202a5,600\u200b\u202c')).toEqual({ value: 5600 });
});
