import { describe, expect, test } from 'vitest';

import { parseOrRefuse } from '../input';
import { gstNumberField } from './gstNumber';

const VALID = '27AAPFU0939F1ZV';
const CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

describe('a GST number', () => {
  test.each([VALID, ' 27aapfu0939f1zv ', '27 AAPFU 0939F 1ZV', '27-AAPFU0939F-1ZV', '२७AAPFU०९३९F१ZV'])(
    'reads %j',
    (typed) => {
      expect(parseOrRefuse(gstNumberField, typed)).toBe(VALID);
    },
  );

  test.each(['29AAGCB7383J1Z4', '07AAGFF2194N1Z1', '24AAACC1206D1ZM'])('accepts %s', (gstNumber) => {
    expect(parseOrRefuse(gstNumberField, gstNumber)).toBe(gstNumber);
  });

  test.each(['', '  ', null, undefined])('is optional: %j', (blank) => {
    expect(parseOrRefuse(gstNumberField, blank)).toBeNull();
  });

  test('tells a wrong shape from a slip of the finger', () => {
    expect(() => parseOrRefuse(gstNumberField, 'AAPFU0939F')).toThrow('15 characters');
    expect(() => parseOrRefuse(gstNumberField, '27AAPFU0993F1ZV')).toThrow('has a mistake');
  });

  test('is refused with any one character changed', () => {
    const slips = [...VALID].flatMap((_, at) =>
      CHARACTERS.map((other) => VALID.slice(0, at) + other + VALID.slice(at + 1)),
    );
    expect(new Set(slips.filter((slip) => gstNumberField.safeParse(slip).success))).toEqual(new Set([VALID]));
  });
});
