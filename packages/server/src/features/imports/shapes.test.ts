import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { fileForm } from '#test/imports';
import { useServer } from '#test/useServer';
import { unwriteImport } from './saving/writeImport';

const server = useServer();
let admin, kota;
beforeAll(async () => {
  admin = await server.addUser({ staffRole: 'admin' });
  kota = await admin.post('/mandis', { name: 'Kota', state: 'Rajasthan', district: 'Kota' });
  await admin.post('/mandis', { name: 'Lasalgaon', nameHi: 'लासलगाव', state: 'Maharashtra', district: 'Nashik' });
  for (const name of ['Neemuch', 'Mandsaur']) await admin.post('/mandis', { name, state: MP.state, district: name });
});

const MP = { state: 'Madhya Pradesh' };
const sample = (name) => readFileSync(new URL(`../../../test/fixtures/prices/${name}`, import.meta.url));
const reasons = ({ rejectedRows }) => rejectedRows.map(({ line, code }) => `${line} ${code}`);
const preview = async (content, fields = {}) =>
  (await admin.request('POST', '/prices/bulk', fileForm(content, { dryRun: true, ...fields }))).body;

/** Saves the file, and gives each stored point as "mandi date min modal max arrivals". The import is then undone. */
async function pricesOf(content, fields = {}) {
  const { importId } = await admin.post('/prices/bulk', fileForm(content, fields));
  const { items } = await admin.get('/prices');
  const mandis = new Map((await admin.get('/mandis')).items.map(({ id, name }) => [id, name]));
  await unwriteImport(server.platform, importId, 'undone');
  return items
    .map((at) =>
      [mandis.get(at.mandiId), at.date, at.minPrice, at.modalPrice, at.maxPrice, at.arrivalsTonnes].join(' ').trim(),
    )
    .sort();
}

const KOTA = { state: 'Rajasthan', market: 'Kota', date: '24/07/2026' };
const WHEAT = { commodity: 'Wheat', minPrice: 2400, modalPrice: 2550, maxPrice: 2700 };
const RECORD = { ...KOTA, ...WHEAT };
const TABBED = `\ufeff${Object.keys(RECORD).join('\t')}\r\n${Object.values(RECORD).join('\t')}\r\n`;
const json = JSON.stringify;

test.each([
  ['records.json', sample('records.json')],
  ['records.xml', sample('records.xml')],
  ['an Excel 97 workbook', sample('excel-97.xls')],
  ['UTF-16', Buffer.from(TABBED, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(TABBED, 'utf16le').swap16()],
  ['XML in UTF-16', Buffer.from(`\ufeff${sample('records.xml')}`, 'utf16le')],
  [
    'JSON with a portal’s wrapping',
    json({ title: 'Prices', field: [{ id: 'state', type: 'keyword' }], records: [RECORD] }),
  ],
  ['one JSON record to a line', `${json(RECORD)}\n${json(RECORD)}\n`],
  [
    'JSON rows as lists',
    json({ fields: Object.keys(RECORD).map((label) => ({ label })), data: [Object.values(RECORD)] }),
  ],
  [
    'JSON that states its unit last',
    json({ ...KOTA, rates: [{ crop: 'Wheat', min: 24, modal: 25.5, max: 27 }], unit: 'kg' }),
  ],
  [
    'XML attributes',
    '<day date="2026-07-24" state="Rajasthan"><r mandi="Kota" crop="Wheat" min="2400" modal="2550" max="2700"/></day>',
  ],
  ['a day as a line above its rows', 'State,Mandi,Crop,Min,Modal,Max\n24/07/2026\nRajasthan,Kota,Wheat,2400,2550,2700'],
])('%s gives the same price', async (_, content) => {
  expect(await pricesOf(content)).toEqual(['Kota 2026-07-24 2400 2550 2700']);
});

test('a record never borrows what it lacks from the one before', async () => {
  const lacking = { ...RECORD, market: undefined };
  expect(reasons(await preview(json([lacking, RECORD, lacking, lacking])))).toEqual(
    [1, 3, 4].map((line) => `${line} row_value_missing`),
  );
});

test.each([
  ['file_records_damaged', json([RECORD, RECORD]).slice(0, -30)],
  ['file_records_damaged', json([RECORD]).replace(',', ' ')],
  ['file_records_damaged', sample('records.xml').subarray(0, -20)],
  ['file_records_damaged', String(sample('records.xml')).replace('</Market>', '')],
  ['file_records_unknown', '{"error": "Invalid key"}'],
  ['file_nested_too_deep', '['.repeat(100_000)],
  ['file_nested_too_deep', '<a>'.repeat(100_000)],
  ['import_too_many_columns', json(Array.from({ length: 200 }, (_, index) => ({ ...RECORD, [`x${index}`]: 1 })))],
  ['import_workbook_unreadable', sample('excel-97.xls').subarray(0, 1500)],
  ['import_columns_unclear', 'Date,Yard,Crop,Modal\n24/07/2026,Kota,Wheat,2550\n24/07/2026,Baran,Wheat,2500'],
  ['import_columns_unclear', 'Sold,Mandi,Crop,Modal\n24/07/2026,Kota,Wheat,2550'],
  ['import_columns_unclear', 'Date,Mandi,Crop,From,Upto,Modal\n24/07/2026,Kota,Wheat,2400,2700,2550'],
  ['import_columns_missing', 'Date,District,Crop,Modal\n24/07/2026,Kota,Wheat,2550\n24/07/2026,Baran,Wheat,2500'],
  ['import_columns_missing', 'Name,Balance\nSample Buyer,500'],
  ['import_monthly', 'Month,Mandi,Crop,Modal\nJuly,Kota,Wheat,2550'],
])('a file is refused with %s (%#)', async (code, content) => {
  expect(await preview(content)).toMatchObject({ code });
});

test('Marathi headings are read, with the unit of prices and arrivals', async () => {
  expect(await pricesOf(sample('marathi.csv'), { state: 'Maharashtra' })).toEqual([
    'Lasalgaon 2026-02-19 500 1100 1300 1100',
  ]);
});

test('a variety in Marathi joins the series that the national files name', async () => {
  const national = 'State,Market,Commodity,Variety,Date,Modal\nMaharashtra,Lasalgaon,Onion,Red,20/02/2026,1200';
  const imports = [];
  for (const file of [sample('marathi.csv'), national]) imports.push(await admin.post('/prices/bulk', fileForm(file)));
  const { items } = await admin.get('/prices/latest');
  for (const { importId } of imports) await unwriteImport(server.platform, importId, 'undone');
  expect(items).toMatchObject([{ variety: 'Red', varietyHi: 'लाल', change: 100 }]);
});

describe('a file for one mandi', () => {
  test('is asked for its mandi', async () => {
    const file = sample('no-mandi-column.csv');
    expect(await preview(file)).toMatchObject({ code: 'import_ask_mandi', field: 'mandiId' });
    expect(await pricesOf(file, { mandiId: kota.id })).toEqual(['Kota 2026-07-24 2400 2600 2800']);
  });

  test('has its mandi and day proposed from its title, and its rejected rows state both', async () => {
    const draft = await admin.post('/imports', fileForm('Kota mandi rates 24 July 2026\nCrop,Modal\nWheat,25x0'));
    const answers = { mandiId: kota.id, date: '2026-07-24' };
    expect(draft.reading).toMatchObject({ questions: ['mandiId', 'date'], proposed: answers });
    await admin.patch(`/imports/${draft.id}`, answers);
    const rejected = await admin.get(`/imports/${draft.id}/rejected.csv`);
    expect(await pricesOf(String(rejected).replaceAll('25x0', '2550'))).toEqual(['Kota 2026-07-24 2550 2550 2550']);
  });

  test('is refused where its sections name several', async () => {
    const file = 'Crop,Modal\nKota mandi\nWheat,2550\nNeemuch mandi\nWheat,2650';
    expect(await preview(file, { mandiId: kota.id, date: '2026-07-24' })).toMatchObject({
      code: 'import_section_changes',
    });
  });
});

test.each(['marathi.csv', 'rate-message.txt'])('%s needs no answer', async (name) => {
  expect(await preview(sample(name))).toMatchObject({ rejectedRows: [], createdMandis: 0 });
});

test('a modal alone is also the min and the max, and the report says so', async () => {
  const options = { createMissing: true };
  expect(await preview(sample('modal-only.csv'), options)).toMatchObject({ saved: 1, modalOnly: 1 });
  expect(await pricesOf(sample('modal-only.csv'), options)).toEqual(['Khanna 2026-07-24 900 900 900']);
});

test('figures dated once a month are asked about, and refused if monthly', async () => {
  const send = (period?) => preview(sample('monthly.csv'), { state: 'Maharashtra', createMissing: true, ...period });
  expect(await send()).toMatchObject({ code: 'import_ask_period', field: 'period' });
  expect(await send({ period: 'monthly' })).toMatchObject({ code: 'import_monthly' });
  expect(await send({ period: 'daily' })).toMatchObject({ saved: 12 });
});

test.each(['#VALUE!', '#REF!', '#DIV/0!', '#NAME?', '########', 'Err:502'])(
  '%s in Arrivals loses only them',
  async (error) => {
    const file = `State,Mandi,Crop,Date,Min,Modal,Max,Arrivals (t)\nRajasthan,Kota,Wheat,24/07/2026,2400,2550,2700,${error}`;
    expect(await preview(file)).toMatchObject({ saved: 1, lostArrivals: 1 });
  },
);

test('a typist’s slips spoil only their own rows', async () => {
  const report = await preview(sample('typed-slips.csv'), { createMissing: true });
  expect(report).toMatchObject({ rows: 6, saved: 3 });
  expect(reasons(report)).toEqual(['3 row_value_missing', '6 row_date_unreadable', '7 row_in_one_cell']);
  expect(await pricesOf(sample('typed-slips.csv'), { createMissing: true })).toEqual([
    'Dewas 2026-12-05 2350 2450 2550',
    'Dhar 2026-12-05 2320 2420 2520',
    'Ujjain 2026-12-05 2300 2400 2500',
  ]);
});

describe('a rate message', () => {
  const NEEMUCH = ['Neemuch 2026-07-24 2450 2650 2900', 'Neemuch 2026-07-24 5300 5750 6000'];

  test.each([
    ['as a sentence for each commodity', sample('rate-message.txt')],
    [
      'in English',
      'Neemuch Mandi rates, July 24, 2026\nWheat: Min Rs 2450, Max Rs 2900, Modal Rs 2650\nChana 5300-6000 avg 5750',
    ],
    [
      'copied from a chat',
      '[25/07/26, 9:15 am] मंडी समाचार: 🙏 जय किसान\n*कृषि उपज मंडी समिति नीमच*\nदिनांक २४/०७/२०२६ शुक्रवार\n\n🌾 *गेहूं* 2450 से 2900 मॉडल 2650 (+50)\nआवक 3000 बोरी\n2. चना 5300/6000/5750 तेजी 25\n26/07/2026 को मंडी बंद रहेगी\nसंपर्क 90000 00001',
    ],
    [
      'with a line for each figure',
      'गेहूं\nन्यूनतम 2450\nअधिकतम 2900\nमॉडल 2650\n\nचना\n5300-5750-6000\nनीमच मंडी 24.07.2026',
    ],
    ['in other units', 'Neemuch 24-07-2026\nRates per 20 kg\nWheat 490-580 modal 530\nChana 53-60 modal 57.5 per kg'],
  ])('%s', async (_, text) => {
    expect(await preview(text, MP)).toMatchObject({ rows: 2, rejectedRows: [] });
    expect(await pricesOf(text, MP)).toEqual(NEEMUCH);
  });

  test('may cover several mandis, with arrivals by weight', async () => {
    expect(await pricesOf('24/07/2026\nनीमच मंडी\nगेहूं 2650 आवक 500 क्विंटल\nमंदसौर\nगेहूं 2600', MP)).toEqual([
      'Mandsaur 2026-07-24 2600 2600 2600',
      'Neemuch 2026-07-24 2650 2650 2650 50',
    ]);
  });

  test('is given no modal that it does not state', async () => {
    const report = await preview('नीमच मंडी 24/07/2026\nगेहूं 2450-2900\nचना 100 5300 5750 6000\nमक्का 2100', MP);
    expect(reasons(report)).toEqual(['2 row_value_missing', '3 row_number_unreadable']);
  });

  test('is pasted as a draft, which asks for what it leaves out', async () => {
    const draft = await admin.post('/imports/messages', { text: 'Wheat 2450-2900 modal 2650' });
    expect(draft).toMatchObject({ fileName: 'Pasted message', reading: { questions: ['mandiId', 'date'] } });
    const { report } = await admin.patch(`/imports/${draft.id}`, { mandiId: kota.id, date: '2026-07-24' });
    expect(report).toMatchObject({ rows: 1, saved: 1 });
  });
});

test('however records or a message are damaged, they are refused with a cause or their counts add up', async () => {
  const texts = ['records.json', 'records.xml', 'rate-message.txt'].map((name) => String(sample(name)));
  const damage = fc.tuple(fc.nat(300), fc.nat(4), fc.constantFrom(...'",:<>/{}[]&\n0क', '', '😀'));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...texts), fc.array(damage, { maxLength: 3 }), async (clean, damages) => {
      const reply = await preview(
        damages.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), clean),
        MP,
      );
      if (reply.code) expect(reply.code).toMatch(/^(import|file)_/);
      else expect(reply.saved + reply.repeated + reply.held + reply.rejectedRows.length).toBe(reply.rows);
    }),
    { seed: 16, numRuns: 60 },
  );
});
