import { expect, test } from 'vitest';

import { medianPaise } from '../money';
import { convertPrice, convertQuantity, unitsConvert } from '.';

test('₹56/kg, ₹57/kg and ₹5,500/q have the median ₹5,600/q', () => {
  const perQuintal = [convertPrice(5600, 'kg', 'quintal'), convertPrice(5700, 'kg', 'quintal'), 550000];
  expect(medianPaise(perQuintal)).toBe(560000);
});

test('quantities convert exactly', () => {
  expect(20 + convertQuantity(50, 'quintal', 'tonne') + convertQuantity(500, 'kg', 'tonne')).toBe(25.5);
  expect(convertQuantity(1.005, 'tonne', 'kg')).toBe(1005);
});

test('litres never convert', () => {
  expect(unitsConvert('litre', 'kg')).toBe(false);
  expect(() => convertQuantity(1, 'litre', 'kg')).toThrow(/litres/i);
  expect(convertPrice(95000, 'litre', 'litre')).toBe(95000);
});
