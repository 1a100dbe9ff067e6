import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toCsv } from '@tarazu/domain/csv';
import { formatRupees } from '@tarazu/domain/format';
import { readPartyList } from './partyList';

const read = (text) =>
  readPartyList(text).map(({ name, party, refusal }) => [name, party ? party.openingBalance / 100 : refusal.code]);

test.each([
  ['signed balances', 'Name,Phone,Balance\nरमेश,98765 43210,125000.5\n-----\nGupta,-,800-'],
  [
    'a title, semicolons and a total',
    'Ledger\n\nPARTY NAME;Balance (₹)\nरमेश;1,25,000.50\n;\nGupta;(800)\nGrand Total;1,24,200.50',
  ],
  ['get and give columns', 'Name,You will get,You will give\nरमेश,"₹1,25,000.50",-\nGupta,,800'],
  [
    'the headings of our own Hindi export',
    toCsv([
      ['नाम', 'फ़ोन', 'लेने हैं', 'देने हैं'],
      ['रमेश', '+919876543210', 125000.5],
      ['Gupta', null, null, 800],
    ]),
  ],
  ['Dr and Cr after the figure', 'Particulars\tClosing Balance\nरमेश\t125000.50 Dr\nGupta\t800 Cr.'],
  ['Hindi headings and a column for the direction', 'नाम,बाकी,लेना/देना\nरमेश,१२५०००.५,लेना\nGupta,800,देना'],
])('a list with %s reads the same', (_, text) => {
  expect(read(text)).toEqual([
    ['रमेश', 125000.5],
    ['Gupta', -800],
  ]);
});

test('a line that could be misread is refused by itself', () => {
  expect(read('Name,Balance,Code,Notes\nA,25,000\nB,1,25,000\nC,25,452001')).toEqual([
    ['A', 'party_row_too_wide'],
    ['B', 'party_row_too_wide'],
    ['C', 25],
  ]);
  expect(read('Name,Balance,Type\nA,"12,5"\nB,1,25,000\nC,40,supplier\n,7\nD,8.400\nE,-5,Dr\nF,')).toEqual([
    ['A', 'number_comma_misplaced'],
    ['B', 'party_row_too_wide'],
    ['C', 'party_row_direction'],
    ['', 'value_required'],
    ['D', 'too_many_decimals'],
    ['E', 'party_row_direction'],
    ['F', 0],
  ]);
});

test.each([
  ['Ramesh,500', /No headings/],
  ['Name,Udhaar\nRamesh,500', /No column is headed “Balance”/],
  ['Name,Opening Balance,Closing Balance\nRamesh,5,7', /“Opening Balance” and “Closing Balance”/],
])('%j is refused whole', (text, reason) => {
  expect(() => readPartyList(text)).toThrow(reason);
});

test('any balance, plain or as the app shows it, reads back to the paisa', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e13, max: 1e13 }), (paise) => {
      const rupees = paise / 100;
      expect(
        read(
          toCsv([
            ['Party', 'Balance'],
            ['A', rupees],
            ['B', formatRupees(rupees)],
          ]),
        ),
      ).toEqual([
        ['A', rupees],
        ['B', rupees],
      ]);
    }),
    { seed: 6 },
  );
});
