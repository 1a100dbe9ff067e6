import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { toCsv, verbatim } from '.';

test('a file starts with a byte-order mark and quotes only what needs it', () => {
  const rows = [
    ['Party', 'Note', 'Amount'],
    ['रमेश, इंदौर', 'said "tomorrow"', 1250.5],
    ['Gupta', null, undefined],
  ];
  expect(toCsv(rows)).toBe('\ufeffParty,Note,Amount\r\n"रमेश, इंदौर","said ""tomorrow""",1250.5\r\nGupta,,\r\n');
});

test.each(['=SUM(A1)', '+919876543210', '-5', '@cmd', '\t=1', '=1+\n2'])('%j stays text', (text) => {
  expect(toCsv([[text]])).toBe(`\ufeff"'${text}"\r\n`);
});

test('a negative number stays a number', () => {
  expect(toCsv([[-35000.5]])).toBe('\ufeff-35000.5\r\n');
});

test('any text reads back in its own cell, and none as a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@",; \t\r\nक1a') });
  const rows = fc.array(fc.tuple(text, text), { minLength: 1 });
  fc.assert(
    fc.property(rows, (written) => {
      const read = Papa.parse(toCsv(written), { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);
      expect(read.map((row) => row.map((cell) => cell.replace(/^'/, '')))).toEqual(written);
      expect(read.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 6 },
  );
});

test('bill numbers stay as written, and can still carry no formula', () => {
  const numbers = ['12/3', '007', 'Mar-12', '42', 'INV-7', '1"&A1&"', '="1"&A1'];
  expect(
    toCsv(numbers.map((number) => [verbatim(number)]))
      .trim()
      .split('\r\n'),
  ).toEqual(['"=""12/3"""', '"=""007"""', '"=""Mar-12"""', '42', 'INV-7', '"1""&A1&"""', `"'=""1""&A1"`]);
});
