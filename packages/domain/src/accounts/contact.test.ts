import { expect, test } from 'vitest';

import { normaliseContact } from './contact';

test.each([
  '98765 43210',
  '098765-43210',
  '+919876543210',
  '+91 (98765) 43210',
  '९८७६५ ४३२१०',
  '\u202a+91 98765 43210\u202c',
])('%s is one phone number', (typed) => {
  expect(normaliseContact(typed)).toBe('+919876543210');
});

test('a number that itself starts with 91 keeps those digits', () => {
  expect(normaliseContact('9198765432')).toBe('+919198765432');
});

test('e-mail addresses ignore case', () => {
  expect(normaliseContact(' Mill@Example.COM ')).toBe('mill@example.com');
});

test.each(['98765', '1234567890', '+14155550100', 'mill@', 'a@example.com\r\nBcc: b@example.com'])(
  '%j is no contact',
  (typed) => {
    expect(normaliseContact(typed)).toBeNull();
  },
);
