import { expect, test } from 'vitest';

import { Refusal } from '.';

const texts = Object.values(import.meta.glob('./texts/*.ts', { eager: true }))
  .flatMap((file) => Object.values(file))
  .flatMap((wordings) => Object.entries(wordings));

const marksIn = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

test('no two subjects use one code', () => {
  const codes = texts.map(([code]) => code);
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('every message has a Hindi wording with the same parameters', () => {
  expect(texts.length).toBeGreaterThan(0);
  for (const [code, { en, hi }] of texts) {
    expect(hi, code).toMatch(/\p{Script=Devanagari}/u);
    expect(marksIn(hi), code).toEqual(marksIn(en));
  }
});

test('a refusal speaks the language it is asked in', () => {
  const refusal = new Refusal('invalid', 'number_too_large', { params: { limit: 125000 } });
  expect(refusal.message).toBe('Must be at most 1,25,000');
  expect(refusal.messageIn('hi')).toBe('1,25,000 से ज़्यादा नहीं हो सकता');
});
