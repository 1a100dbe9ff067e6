import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';

import { fileForm, HEADER, priceFile } from '#test/imports';
import { useServer } from '#test/useServer';
import { unwriteImport } from './saving/writeImport';

const server = useServer();
let admin;
beforeAll(async () => void (admin = await server.addUser({ staffRole: 'admin' })));

async function preview(content, fields = {}) {
  return (
    await admin.request('POST', '/prices/bulk', fileForm(content, { createMissing: true, dryRun: true, ...fields }))
  ).body;
}

/** Saves the file, and gives each stored point as "mandi date min modal max arrivals". The import is then undone. */
async function pricesOf(content, fields = {}) {
  const { importId } = await admin.post('/prices/bulk', fileForm(content, { createMissing: true, ...fields }));
  const { items } = await admin.get(`/prices?commodityId=${await wheatId()}`);
  const mandis = new Map((await admin.get('/mandis')).items.map(({ id, name }) => [id, name]));
  await unwriteImport(server.platform, importId, 'undone');
  return items
    .map((point) =>
      [mandis.get(point.mandiId), point.date, point.minPrice, point.modalPrice, point.maxPrice, point.arrivalsTonnes]
        .join(' ')
        .trim(),
    )
    .sort();
}

const wheatId = async () => (await admin.get('/commodities?q=wheat')).items[0].id;
const reasons = ({ rejectedRows }) => rejectedRows.map(({ line, code }) => `${line} ${code}`);

function workbook(sheets, extraParts = {}, level = 1) {
  const cell = (value, at) =>
    typeof value === 'number'
      ? `<c r="${at}"${value > 40_000 ? ' s="1"' : ''}><v>${value}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const row = (values, index) =>
    `<row r="${index + 1}">${values.map((value, column) => cell(value, `${'ABCDEFGHIJ'[column]}${index + 1}`)).join('')}</row>`;
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    '[Content_Types].xml': '<Types/>',
    '_rels/.rels': `<Relationships><Relationship Id="book" Type="${type}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((name) => `<Relationship Id="${name}" Type="${type}/worksheet" Target="worksheets/${name}.xml"/>`).join('')}<Relationship Id="styles" Type="${type}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name) => [
        `xl/worksheets/${name}.xml`,
        `<worksheet><sheetData>${sheets[name].map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
    ...extraParts,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, part]) => [name, typeof part === 'string' ? strToU8(part) : part]),
    ),
    { level },
  );
}

const TABLE = [
  ['State', 'District', 'Market', 'Commodity', 'Date', 'Min Price', 'Max Price', 'Modal Price', 'Arrivals (Tonnes)'],
  ['Rajasthan', 'Kota', 'Kota', 'Wheat', '03/04/2025', 2200, 2400, 2300.5, 12.5],
  ['Rajasthan', 'Kota', 'Kota', 'Wheat', '04/04/2025', 2250, 2450, 2350, 8],
  ['Rajasthan', 'Baran', 'Baran', 'Wheat', '04/04/2025', 2100, 2300, 2200, 3],
];
const CLEAN = TABLE.join('\n');
const [HEADINGS, ...ROWS] = CLEAN.split('\n');
const PRICES = [
  'Baran 2025-04-04 2100 2200 2300 3',
  'Kota 2025-04-03 2200 2300.5 2400 12.5',
  'Kota 2025-04-04 2250 2350 2450 8',
];
const per20Kg = (text) => text.replace(/,(2[1-4]\d\d(\.5)?)/g, (_, price) => `,${price / 5}`);

test.each([
  ['as it is', CLEAN],
  ['with semicolons, a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n')}`],
  ['with tabs, in capitals', CLEAN.replaceAll(',', '\t').toUpperCase()],
  ['with stray spaces and empty rows', CLEAN.replaceAll(',', ' ,\u00a0').replaceAll('\n', '\n\n,,,\n')],
  [
    'with a title, a total and a note',
    `Wheat prices, April 2025\n\n${CLEAN}\nTotal,,,,,,,,23.5\nSource: the mandi board`,
  ],
  ['joined from two files', [HEADINGS, ROWS[0], HEADINGS, ROWS[1], ROWS[2]].join('\n')],
  ['with the header sorted in among the rows', [ROWS[0], HEADINGS, ROWS[1], ROWS[2]].join('\n')],
  ['with grouped figures and named months', CLEAN.replace(/,2(\d[\d.]+)/g, ',"2,$1"').replaceAll('/04/20', '-Apr-')],
  [
    'with blanks for "as above"',
    CLEAN.replace('Rajasthan,Kota,Kota,Wheat,04', ',,,,04').replace('Rajasthan,Baran', '-do-,Baran'),
  ],
  [
    'with blanks for "as above" and the smallest place first',
    CLEAN.replace(/^(\w+),(\w+),(\w+)/gm, '$3,$2,$1').replace('Kota,Kota,Rajasthan,Wheat,04', ',,,,04'),
  ],
  [
    'in Hindi',
    ['राज्य,जिला,मंडी,फसल,दिनांक,न्यूनतम भाव,अधिकतम भाव,मॉडल भाव,आवक (टन)', ...ROWS]
      .join('\n')
      .replaceAll('Wheat', 'गेहूँ')
      .replaceAll('Kota', 'कोटा')
      .replaceAll('Rajasthan', 'राजस्थान'),
  ],
  ['with its unit in the headings', per20Kg(CLEAN).replaceAll('Price', 'Price (Rs/20 kg)')],
  ['with its unit in the title', `Rates per 20 kg\n${per20Kg(CLEAN)}`],
  ['with its unit in brackets in the title', `Mandi rates (20 Kg)\n${per20Kg(CLEAN)}`],
  [
    'with a header of two rows',
    [
      'State,District,Market,Commodity,Date,Price (Rs/20 kg),,,Arrivals',
      ',,,,,Min,Max,Modal,(Tonnes)',
      ...ROWS.map(per20Kg),
    ].join('\n'),
  ],
  [
    'as a web page with a footnote and a cell that spans rows',
    `Wheat<table>${TABLE.map((cells) => `<tr><td> ${cells.join('&nbsp;<td>')}`).join('')}</table>`
      .replace('2450', '2450<sup>1</sup>')
      .replace('<td>04/04/2025', '<td rowspan=2>4/4/2025')
      .replace(/<td>04\/04\/2025&nbsp;/, ''),
  ],
  [
    'as a workbook with a cover and date cells',
    workbook({
      Cover: [['Prices']],
      April: TABLE.map((cells) =>
        cells.map((cell) => ({ '03/04/2025': 45750, '04/04/2025': 45751, 2350: 2349.9999999999995 })[cell] ?? cell),
      ),
    }),
  ],
])('a file %s gives the same prices', async (_, content) => {
  expect(await preview(content)).toMatchObject({ rows: 3, saved: 3 });
  expect(await pricesOf(content)).toEqual(PRICES);
});

test('dates that are plainly month-first are read so, and a mixture is asked about', async () => {
  const dated = (...dates) => priceFile(dates.map((date) => ({ date })));
  expect(await preview(dated('04/03/2025', '04/25/2025'))).toMatchObject({
    firstDate: '2025-04-03',
    lastDate: '2025-04-25',
  });
  const mixed = dated('04/03/2025', '04/25/2025', '26/04/2025');
  expect(await preview(mixed)).toMatchObject({ field: 'dateOrder', message: expect.stringContaining('04/25/2025') });
  expect(reasons(await preview(mixed, { dateOrder: 'day-first' }))).toEqual(['3 row_date_unreadable']);
});

test('half a paisa is rounded up, also where binary falls just short of it', async () => {
  expect(await pricesOf(priceFile([{ modal: 2048.055 }]))).toEqual(['Indore 2025-04-25 2048.06 2048.06 2048.06']);
});

test('a unit column converts each row, and refuses what is not a weight', async () => {
  const file = [
    'State,District,Market,Commodity,Date,Min,Modal,Max,Arrivals,Unit',
    'Rajasthan,Kota,Kota,Wheat,3/4/25,22,23,24,12500,Kg',
    'Rajasthan,Kota,Kota,Wheat,4/4/25,9,9,9,1,Nos',
    'Rajasthan,Kota,Kota,Wheat,5/4/25,9,9,9,1,Litre',
  ].join('\n');
  expect(reasons(await preview(file))).toEqual(['3 row_unit_unknown', '4 unit_mismatch']);
  expect(await pricesOf(file)).toEqual(['Kota 2025-04-03 2200 2300 2400 12.5']);
});

test('a variety written once holds for its group of days, whose total is no row and whose bags have no weight', async () => {
  const file = [
    'Market,Variety,Date,Min,Modal,Max,Arrivals (Bags)',
    'Kota,Lokwan,3/4/25,2200,2300,2400,90',
    ',,4/4/25,2200,2300,2400,80',
    ',Total,,4400,4600,4800,170',
    ',Average,3/4/25,2500,2600,2700,70',
    ',,4/4/25,2500,2600,2700,60',
  ].join('\n');
  expect(await preview(file, { state: 'Rajasthan', commodityId: await wheatId() })).toMatchObject({
    rows: 4,
    saved: 4,
  });
});

test('a blank never borrows a mandi from another district', async () => {
  const file = priceFile([{}, { mandi: '', date: '26/04/2025' }, { district: 'Dewas', mandi: '' }]);
  expect(reasons(await preview(file))).toEqual(['4 row_value_missing']);
});

test.each([
  ['Wheat', 'Commodity: Mustard', 'Commodity changes at the title on line 4'],
  ['Rajasthan', 'Gujarat', 'State changes at the title on line 4'],
])('one answer does not cover sections titled %s and %s', async (first, second, message) => {
  const file = [
    first,
    'Market,Date,Min,Modal,Max',
    'Kota,3/4/25,2200,2300,2400',
    second,
    'Dahod,3/4/25,5200,5300,5400',
  ];
  const reply = await preview(file.join('\n'), { state: 'Rajasthan', commodityId: await wheatId() });
  expect(reply.message).toContain(message);
});

test('each bad row is reported by line with its cause, and the good rows are kept', async () => {
  const report = await preview(
    priceFile([
      {},
      { min: 2200, modal: 2500, max: 2400 },
      { mandi: '' },
      { commodity: 'Sesamum(Sesame,Til)' },
      { min: 'NR' },
      { min: 'about 2200' },
      { min: -5 },
      { min: '2.200' },
      { min: 0 },
      { modal: 0 },
      { date: '31/04/2025' },
      { date: '01/01/2060' },
      { variety: 'Lok\ufffdan' },
      { variety: 'x'.repeat(500) },
    ]),
  );
  expect(report).toMatchObject({ rows: 14, saved: 1, rejected: 13, zeroBounds: 1 });
  expect(report.rejectedRows.map(({ line, message }) => `${line} ${message}`)).toEqual([
    '3 Modal must be between min and max',
    '4 Mandi is empty',
    '5 More cells than columns. A name with a comma in it needs quotes',
    '6 The mandi did not report a price',
    '7 Min price “about 2200” is not a number',
    '8 Min price “-5” is negative or too large',
    '9 Min price “2.200” can be read two ways. Write it like 1,250.50',
    '10 The min or max price is 0',
    '11 The modal price must be above 0',
    '12 “31/04/2025” is not a date',
    '13 A price cannot be dated in the future',
    '14 Variety has unreadable characters. Save the file as “CSV UTF-8”',
    '15 Variety is too long',
  ]);
});

describe('a file is refused', () => {
  const farCell = '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  test.each([
    ['import_no_rows', () => ''],
    ['import_no_rows', () => HEADER],
    ['import_no_header', () => ROWS.join('\n')],
    ['import_header_short', () => CLEAN.replace('Min Price,Max Price,Modal Price', 'Price')],
    ['import_columns_unclear', () => CLEAN.replace('Modal', 'Typical')],
    ['import_columns_doubled', () => CLEAN.replace('Arrivals (Tonnes)', 'Reported Date')],
    ['import_columns_missing', () => 'Date,Centre,Commodity,Price\n01-01-2013,Delhi,Potato,12'],
    ['import_header_changes', () => `${CLEAN}\n${CLEAN.replace('Max Price,Modal Price', 'Modal Price,Max Price')}`],
    ['import_ask_price_unit', () => CLEAN.replaceAll('Price', 'Price per bag')],
    ['import_ask_price_unit', () => CLEAN.replaceAll('Price', 'Price (maund)')],
    ['import_columns_unclear', () => `${HEADINGS},Per\n${per20Kg(ROWS[0])},20 kg`],
    ['import_unit_changes', () => `${per20Kg(CLEAN)}\nNote: all prices are per 20 kg`],
    [
      'import_dates_swapped',
      () => workbook({ April: [TABLE[0], TABLE[1].with(4, 45720), TABLE[2].with(4, '25/04/2025')] }),
    ],
    ['import_ask_arrivals_unit', () => CLEAN.replace(' (Tonnes)', '')],
    ['import_ask_sheet', () => workbook({ March: TABLE, April: TABLE })],
    ['import_format_unknown', () => Buffer.from(CLEAN, 'utf16le')],
    ['import_workbook_unreadable', () => workbook({ April: TABLE }).slice(0, 400)],
    [
      'import_workbook_unreadable',
      () => {
        const parts = unzipSync(workbook({ April: TABLE }));
        const sheet = Object.keys(parts).find((name) => name.includes('worksheets/'));
        return zipSync({ ...parts, [sheet]: parts[sheet].slice(0, -60) });
      },
    ],
    [
      'import_workbook_unreadable',
      () =>
        Buffer.from(
          Buffer.from(workbook({ April: TABLE }, {}, 0))
            .toString('latin1')
            .replace('2450', '2950'),
          'latin1',
        ),
    ],
    ['import_too_many_columns', () => `${HEADER}${',x'.repeat(100)}\n1,2`],
    ['import_too_many_rows', () => `${HEADER}\n${'a,1\n'.repeat(1_001_000)}`],
    [
      'import_unpacks_too_large',
      () => workbook({ April: TABLE }, { 'xl/sharedStrings.xml': new Uint8Array(101 * 2 ** 20) }),
    ],
    ['import_too_many_columns', () => workbook({ April: TABLE }, { 'xl/worksheets/April.xml': farCell })],
  ])('with %s', async (code, content) => {
    expect(await preview(content())).toMatchObject({ code });
  });

  test('when there is none, or the request is no form', async () => {
    expect((await admin.request('POST', '/prices/bulk', new FormData())).status).toBe(400);
    expect((await admin.request('POST', '/prices/bulk', { file: CLEAN })).body.code).toBe('request_unreadable');
    expect(await preview(CLEAN, { state: 'Atlantis' })).toMatchObject({ field: 'state' });
  });
});

test('however a file is damaged, it is refused with a cause or its counts add up', async () => {
  const damage = fc.tuple(
    fc.nat(CLEAN.length),
    fc.nat(4),
    fc.constantFrom(...'",;\n\r\0-/0क', '', '😀', '<table>', 'Total'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(damage, { maxLength: 5 }), async (damages) => {
      const reply = await preview(
        damages.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), CLEAN),
      );
      if (reply.code) expect(reply.code).toMatch(/^import_/);
      else expect(reply.saved + reply.repeated + reply.held + reply.rejectedRows.length).toBe(reply.rows);
    }),
    { seed: 4, numRuns: 80 },
  );
});
