import { expect, test } from 'vitest';

import { createSearch, nameKey } from '.';

const NAMES = [
  ['Kabuli Chana', 'काबुली चना'],
  ['Chana Dal', 'चना दाल'],
  ['Chana', 'चना', 'Gram'],
  ['Sugar', 'चीनी'],
  ['Wheat', 'गेहूं'],
  ['Jaggery', 'गु\u095c'],
  ['Soybean', 'सोयाबीन'],
  ['Indore'],
  ['Neemuch'],
  ['Bathinda'],
  ['Lasalgaon (Niphad)'],
];
const search = createSearch(NAMES, (names) => names);
const find = (query) => search(query).map(([name]) => name);

test.each([
  ['chana', 'Chana'],
  ['चना', 'Chana'],
  [' GRAM ', 'Chana'],
  ['chanadal', 'Chana Dal'],
  ['chana kab', 'Kabuli Chana'],
  ['गेहूँ', 'Wheat'],
  ['gehun', 'Wheat'],
  ['गुड\u093c', 'Jaggery'],
  ['गुड', 'Jaggery'],
  ['soyabeen', 'Soybean'],
  ['इन्दौर', 'Indore'],
  ['नीमच', 'Neemuch'],
  ['लासलगाँव', 'Lasalgaon (Niphad)'],
  ['bhatinda', 'Bathinda'],
])('%s finds %s first', (query, name) => {
  expect(find(query)[0]).toBe(name);
});

test('a whole name comes before a beginning, and a beginning before a later word', () => {
  expect(find('chana')).toEqual(['Chana', 'Chana Dal', 'Kabuli Chana']);
});

test('an item’s first name outranks the later names of another', () => {
  expect(createSearch([['Fish', 'Machhli'], ['Maize']], (names) => names)('ma')[0]).toEqual(['Maize']);
});

test('a misplaced dot is a closer likeness than a sound', () => {
  const search = createSearch([['गेंदा'], ['गेहूं']], (names) => names);
  expect(search('गेंहू')[0]).toEqual(['गेहूं']);
});

test('no query gives everything, and nonsense nothing', () => {
  expect(find('  ')).toHaveLength(NAMES.length);
  expect(find('%')).toEqual([]);
  expect(find('zzzzzz')).toEqual([]);
});

test('a key keeps apart names that only sound alike', () => {
  expect(nameKey('Jammu & Kashmir')).toBe(nameKey('JAMMU AND  KASHMIR'));
  expect(nameKey('मण्डी')).toBe(nameKey('मंडी'));
  expect(nameKey('Rampur')).not.toBe(nameKey('Rampura'));
});
