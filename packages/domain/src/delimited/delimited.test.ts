import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { createDelimitedReader, readDelimited } from '.';

const cellsOf = (text) => readDelimited(text).map(({ cells }) => cells);

test('the separator is found under a title, whatever the numbers hold', () => {
  expect(cellsOf('Prices, July, 2026\nMandi;Min;Max\nKota;2,100;2,300\nBaran;950;990')).toEqual([
    ['Prices, July, 2026'],
    ['Mandi', 'Min', 'Max'],
    ['Kota', '2,100', '2,300'],
    ['Baran', '950', '990'],
  ]);
});

test('lines keep their numbers past blank rows and wrapped cells', () => {
  expect(readDelimited('\ufeff"Mandi","Min\r\nPrice"\r\n\r\n,\r\nKota ,  "2,100" \r\n')).toEqual([
    { line: 1, cells: ['Mandi', 'Min Price'] },
    { line: 5, cells: ['Kota', '2,100'] },
  ]);
});

test('a stray quote spoils only its own row', () => {
  expect(cellsOf('a,b,c,d\n"e,f,g,h\ni,j,k,l\nm",n,o,p\n"q r",s,t,u').map(([first]) => first)).toEqual([
    'a',
    '"e',
    'i',
    'm"',
    'q r',
  ]);
});

test('a line without end is refused', () => {
  expect(() => readDelimited(`a,b\n${'x'.repeat(200_000)}`)).toThrow('Line 2 is too long');
});

test('any table reads back, wherever its text is cut', () => {
  const cell = fc.stringMatching(/^[a-zक][a-z,"]{0,3}$/);
  const table = fc.array(fc.array(cell, { minLength: 5, maxLength: 5 }), { minLength: 1, maxLength: 120, size: 'max' });
  const format = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });
  fc.assert(
    fc.property(table, format, fc.integer({ min: 1, max: 200 }), (rows, options, size) => {
      const text = Papa.unparse(rows, options) + options.newline;
      const reader = createDelimitedReader();
      const read = text.match(new RegExp(`[^]{1,${size}}`, 'g')).flatMap((piece) => reader.push(piece));
      expect([...read, ...reader.end()]).toEqual(rows.map((cells, index) => ({ line: index + 1, cells })));
    }),
    { seed: 4 },
  );
});
