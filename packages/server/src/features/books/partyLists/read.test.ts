import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';
import { writeXlsx } from 'hucre/xlsx';
import { afterAll, expect, test } from 'vitest';

import { toCsv } from '@tarazu/domain/csv';
import { formatRupees } from '@tarazu/domain/format';
import { SOURCE_LAYOUT } from '#test/layout';
import { readPartyList } from './read';

const folder = mkdtempSync(path.join(tmpdir(), 'tarazu-parties-'));
afterAll(() => rmSync(folder, { recursive: true }));

function readFile(content, answers = {}) {
  writeFileSync(path.join(folder, 'list'), content);
  return readPartyList(path.join(folder, 'list'), answers, SOURCE_LAYOUT);
}

const outcomeOf = (line) => (line.party ? line.party.openingBalance / 100 : line.refusal.code);
const read = async (text) => (await readFile(text)).lines.map((line) => [line.name, outcomeOf(line)]);
const sample = (name) => readFileSync(new URL(`../../../../test/fixtures/parties/${name}`, import.meta.url));

/** The balances under the likely answers, and then the questions that are asked. */
async function outcomes(content, answers = {}) {
  const { lines, reading } = await readFile(content, answers);
  return [...lines.map(outcomeOf), ...reading.questions.map((question) => `${question}?`)];
}

test.each([
  ['movement-and-closing.csv', [30_000, 75_000]],
  ['opening-movement-closing.csv', [40_000, -7000]],
  ['negative-debits.csv', [118_000.5, -30_000]],
  ['two-row-header.csv', [118_000.5, -30_000]],
  ['stacked-header.csv', [118_000.5, -30_000]],
  ['utf16-no-header.csv', [118_000.5, -30_000, 'columns?']],
  ['unheaded-side.csv', [1000, -2000]],
  ['party-type.csv', [1000, -2000]],
  ['side-column.csv', [1000, -8400]],
  ['two-columns-bare-comma.csv', [1000, -8400, 'party_row_too_wide']],
  ['supplier-heading.csv', [-84_000, 'side?']],
  ['vendor-heading.csv', [-84_000, -12_500, 'side?']],
  ['creditors-title.csv', [-84_000, -12_500, 'side?']],
  ['contact-type.csv', [-84_000]],
  ['workbook.xlsx', [25_000, -8400]],
  ['excel-97.xls', [25_000, -8400]],
  ['odd-phones.csv', [1000, 2000, 500]],
])('%s gives %j', async (name, expected) => {
  expect(await outcomes(sample(name))).toEqual(expected);
});

test.each([
  ['file_xls_sides_lost', sample('excel-97-sides.xls')],
  ['file_xls_too_large', Buffer.concat([sample('excel-97.xls')], 6_000_000)],
])('an Excel 97 list is refused with %s', async (code, content) => {
  await expect(readFile(content, { side: 'get' })).rejects.toMatchObject({ code });
});

test('the first phone number that can be read is kept', async () => {
  const { lines } = await readFile(sample('odd-phones.csv'));
  expect(lines.map(({ party }) => party.phone)).toEqual(['0731-2500000', '9000000001', null]);
});

const OTHER = 'party_row_other_ledger';
const tallyLine = (name, debit, credit) =>
  `<DSPACCNAME><DSPDISPNAME>${name}</DSPDISPNAME></DSPACCNAME><DSPACCINFO><DSPCLDRAMT><DSPCLDRAMTA>${debit}</DSPCLDRAMTA></DSPCLDRAMT><DSPCLCRAMT><DSPCLCRAMTA>${credit}</DSPCLCRAMTA></DSPCLCRAMT></DSPACCINFO>`;
const tallyMaster = (name, group, balance) =>
  `<TALLYMESSAGE><LEDGER NAME="${name}"><PARENT>${group}</PARENT><BILLALLOCATIONS.LIST><NAME>7</NAME><OPENINGBALANCE>1.00</OPENINGBALANCE></BILLALLOCATIONS.LIST><OPENINGBALANCE>${balance}</OPENINGBALANCE></LEDGER></TALLYMESSAGE>`;
const envelope = (...parts) => Buffer.from(`\ufeff<ENVELOPE>${parts.join('\r\n')}</ENVELOPE>`, 'utf16le');

test.each([
  [
    'Tally’s Group Summary as XML',
    envelope(tallyLine('A &amp; Co', '-1000.00', ''), tallyLine('B', '', '2000.000')),
    [],
  ],
  [
    'Tally’s masters',
    envelope(
      tallyMaster('A', 'Sundry Debtors', '-1000.00'),
      tallyMaster('B', 'Sundry Debtors', '2000.00'),
      tallyMaster('P', '&#4; Primary', '5'),
    ),
    [OTHER],
  ],
  [
    'Tally’s one signed column',
    'Sundry Debtors\nParticulars,Closing Balance\nA,(-)1000.00\nB,2000.00\nE,-5.00',
    [5, 'side?'],
  ],
  [
    'a trial balance with groups as lines',
    'Particulars,Debit,Credit\nSundry Debtors,1000,\nA,1000,\nCarried Over,1000,\nSundry Creditors,,2000\nB,,2000\nBank Accounts,90,\nSample Bank,90,',
    [OTHER],
  ],
  ['a period over each Dr and Cr', ',Opening,,Closing,\nName,Dr,Cr,Dr,Cr\nA,,7,1000,\nB,7,,,2000', []],
  [
    'Busy’s two sides and groups',
    'Name,Parent Group,Op. Bal.,Dr/Cr,Cl. Bal.,Dr/Cr\nA,Sundry Creditors,7,Cr,1000,Dr\nB,Sundry Creditors,7,Dr,2000,Cr\nGST,Duties & Taxes,0,,9,Cr',
    [OTHER],
  ],
  [
    'a credit limit beside the balances',
    'Name,Receivable Balance,Payable Balance,Credit Limit\nA,1000,0,9000\nB,0,-2000,\n,Total,1000',
    [],
  ],
  [
    'sides in words',
    'Customer Name,Net Balance,Status\nA,"₹ 1,000",You’ll Get\nB,Rs. 2000/-,You’ll Give\nReport generated on 1 Jan',
    [],
  ],
  [
    'JSON records',
    JSON.stringify({
      parties: [
        { partyName: 'A', closingBalance: 1000 },
        { partyName: 'B', closingBalance: -2000 },
      ],
    }),
    [],
  ],
  [
    'an opening balance and the movement',
    'Name,Opening Balance,Debit,Credit\nA,50 Cr,1100,50\nB,0,1000,3000',
    ['columns?'],
  ],
  ['a balance under an unknown heading', 'Name,Udhaar\nA,1000\nB,-2000', ['columns?']],
  ['an unknown figure after the amount', 'Name,Amount,Paid\nA,1000,5\nB,-2000,5', ['columns?']],
  ['types beside signed balances', 'Name,Type,Balance\nA,Customer,1000\nB,Supplier,-2000', ['side?']],
  ['a credit before its debit', ',Closing Balance,Particulars\nCredit,Debit,\n,1000,A\n2000,,B', ['columns?']],
  ['only the debits marked', 'Name,Balance\nA,1000 Dr\nB,2000', ['side?']],
])('%s', async (_, content, more) => {
  expect(await outcomes(content)).toEqual([1000, -2000, ...more]);
});

test('a workbook is asked for its sheet, and a Dr or Cr in a number’s format counts', async () => {
  const shown = (value, side) => ({ value, style: { numFmt: `""0.00" ${side}"` } });
  const rows = [
    ['Particulars', 'Closing Balance'],
    ['A', 1000],
    ['B', 2000],
  ];
  const cells = new Map([
    ['1,1', shown(1000, 'Dr')],
    ['2,1', shown(2000, 'Cr')],
  ]);
  const workbook = await writeXlsx({
    sheets: [
      { name: 'Debtors', rows, cells },
      { name: 'Suppliers', rows },
    ],
  });
  expect(await outcomes(workbook)).toEqual([1000, -2000, 'sheet?']);
  expect(await outcomes(workbook, { sheet: 'Suppliers' })).toEqual([-1000, -2000, 'side?']);
});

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
])('a list with %s reads the same', async (_, text) => {
  expect(await read(text)).toEqual([
    ['रमेश', 125000.5],
    ['Gupta', -800],
  ]);
});

test('a line that could be misread is refused by itself', async () => {
  expect(await read('Name,Balance,Code,Notes\nA,25,000\nB,1,25,000\nC,25,452001')).toEqual([
    ['A', 'party_row_too_wide'],
    ['B', 'party_row_too_wide'],
    ['C', 25],
  ]);
  expect(await read('Name,Balance,Dr/Cr\nA,"12,5"\nB,1,25,000\nC,40,either\n,7\nD,8.400\nE,-5,Dr\nF,')).toEqual([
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
  ['', /No list of parties/],
  [Buffer.from('Name,Balance\nCafé,5', 'latin1'), /CSV UTF-8/],
])('a file is refused whole (%#)', async (text, reason) => {
  await expect(readFile(text)).rejects.toThrow(reason);
});

test('any balance, plain or as the app shows it, reads back to the paisa', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: -1e13, max: 1e13 }), async (paise) => {
      const rupees = paise / 100;
      expect(
        await read(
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
