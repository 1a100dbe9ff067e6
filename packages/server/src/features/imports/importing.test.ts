import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { fileForm, finishImport, priceFile } from '#test/imports';
import { useServer } from '#test/useServer';
import { pruneImportsJob } from '.';
import { removeKeptFile } from './keptFiles';

const server = useServer();
let admin, analyst;
beforeAll(async () => {
  [admin, analyst] = await Promise.all(['admin', 'analyst'].map((staffRole) => server.addUser({ staffRole })));
  await admin.post('/mandis', { name: 'Indore', state: 'Madhya Pradesh', district: 'Indore' });
});

const idOf = async (name) => (await admin.get(`/commodities?q=${name}`)).items[0].id;
const pointsOf = async (name) => (await admin.get(`/prices?commodityId=${await idOf(name)}`)).items;
const modalsOf = async (name) => (await pointsOf(name)).map((point) => point.modalPrice).sort((a, b) => a - b);
const fileOf = (commodity, rows) => priceFile(rows.map((row) => ({ commodity, ...row })));
const bulk = (commodity, rows, fields = {}) =>
  admin.post('/prices/bulk', fileForm(fileOf(commodity, rows), { createMissing: true, ...fields }));
const usualRows = range(10).map((index) => ({ variety: `Kind ${index}` }));

test('grades make one point, and of two rows with one key the last wins', async () => {
  const report = await bulk('Maize', [
    { modal: 1900 },
    { modal: 2000, variety: 'LOCAL' },
    { modal: 2200, grade: 'Non-FAQ' },
  ]);
  expect(report).toMatchObject({ rows: 3, saved: 2, repeated: 1 });
  expect(report.repeatedRows).toMatchObject([
    { line: 2, message: 'Line 3 wins, with ₹2,000 – ₹2,000 and modal ₹2,000' },
  ]);
  expect(await pointsOf('Maize')).toMatchObject([{ minPrice: 2000, modalPrice: 2100, maxPrice: 2200 }]);
});

test('a dry run saves no price, name or record', async () => {
  const before = await admin.get('/imports');
  expect(await bulk('Dragon Fruit', [{ mandi: 'Betma' }], { dryRun: true })).toMatchObject({
    saved: 1,
    createdMandis: 1,
    createdCommodities: 1,
    importId: null,
  });
  expect((await admin.get('/mandis?q=Betma')).items).toEqual([]);
  expect(await admin.get('/imports')).toEqual(before);
});

test('an undo restores what was replaced and leaves later corrections alone', async () => {
  await bulk('Bajra', [{ variety: 'A', modal: 2000 }]);
  const report = await bulk(
    'Bajra',
    ['A', 'B', 'C'].map((variety) => ({ variety, modal: 2100 })),
  );
  expect(report).toMatchObject({ added: 2, replaced: 1 });
  const { commodityId, mandiId, date } = (await pointsOf('Bajra'))[0];
  await analyst.post('/prices', {
    commodityId,
    mandiId,
    date,
    variety: 'C',
    minPrice: 2200,
    modalPrice: 2200,
    maxPrice: 2200,
  });

  expect((await finishImport(analyst, report.importId, 'undo')).status).toBe('undone');
  expect(await modalsOf('Bajra')).toEqual([2000, 2200]);
  expect((await analyst.request('POST', `/imports/${report.importId}/undo`)).status).toBe(409);
});

describe('an implausible price', () => {
  const heldOf = async (name) =>
    (await analyst.get('/held-prices')).items.filter(({ price }) => price.commodity.name === name);

  test('waits until staff decide, and a confirmed one is undone with its file', async () => {
    const report = await bulk('Onion', [
      ...usualRows,
      { variety: 'Red', modal: 2.6 },
      { variety: 'White', modal: 50_000 },
    ]);
    expect(report).toMatchObject({ saved: 10, held: 2 });
    const firstPage = await analyst.get('/held-prices?limit=1');
    const secondPage = await analyst.get(`/held-prices?cursor=${firstPage.nextCursor}`);
    const [low, high] = [...firstPage.items, ...secondPage.items].sort((a, b) => a.line - b.line);
    expect(low).toMatchObject({ line: 12, usualPrice: 2300, price: { modalPrice: 2.6 } });

    await analyst.post('/held-prices/decisions', { decision: 'discard', ids: [low.id] });
    await analyst.post('/held-prices/decisions', { decision: 'confirm', ids: [high.id] });
    expect(await modalsOf('Onion')).toEqual([...Array(10).fill(2300), 50_000]);
    expect(await heldOf('Onion')).toEqual([]);
    await finishImport(analyst, report.importId, 'undo');
    expect(await modalsOf('Onion')).toEqual([]);
  });

  test('is judged by the stored level where the file has few rows, and gives way to its mended row', async () => {
    await bulk('Potato', [{ date: '24/04/2025' }]);
    expect(await bulk('Potato', [{ modal: 23 }])).toMatchObject({ held: 1 });
    await bulk('Potato', [{ modal: 2350 }]);
    expect(await heldOf('Potato')).toEqual([]);
  });

  test('stays as it was judged when its file is imported twice', async () => {
    await bulk('Tomato', [{ date: '24/04/2025' }]);
    const rows = [
      { mandi: 'Mhow', modal: 200 },
      { mandi: 'Sanwer', modal: 200 },
      { mandi: 'Hatod', modal: 100 },
      { mandi: 'Rau', modal: 9000 },
      { mandi: 'Depalpur', modal: 200 },
    ];
    expect(await bulk('Tomato', rows)).toMatchObject({ added: 4, held: 1 });
    const before = [await pointsOf('Tomato'), await heldOf('Tomato')];
    expect(await bulk('Tomato', rows)).toMatchObject({ unchanged: 4, held: 1, createdMandis: 0 });
    expect([await pointsOf('Tomato'), await heldOf('Tomato')]).toEqual(before);
  });
});

describe('names', () => {
  test('join across case, "APMC" and renamings, while namesakes in two districts stay apart', async () => {
    await bulk('Arhar (Tur/Red Gram)(Whole)', [
      { state: 'Karnataka', district: 'Bellary', mandi: 'Bellary' },
      { state: 'Kerala', district: 'Kozhikode(Calicut)', mandi: 'Palayam' },
    ]);
    const later = await bulk('Red gram/Arhar/Tur(whole)', [
      { state: 'KARNATAKA', district: 'Ballari', mandi: 'APMC Ballari', modal: 2400, date: '26/04/2025' },
      { state: 'Keralam', district: 'kozhikode', mandi: 'Palayam  Market', modal: 2400, date: '26/04/2025' },
      { state: 'Keralam', district: 'Thiruvananthapuram', mandi: 'Palayam', modal: 2400, date: '26/04/2025' },
    ]);
    expect(later).toMatchObject({ createdMandis: 1, createdCommodities: 0 });
    expect((await pointsOf('Tur')).filter(({ change }) => change === 100)).toHaveLength(2);
    expect((await bulk('Tur', [{ state: 'Kerala', district: '', mandi: 'Palayam' }])).rejectedRows).toMatchObject([
      { code: 'row_name_ambiguous' },
    ]);
  });

  test('that are only near are offered, never applied, and the choices are remembered', async () => {
    const file = fileOf('Garlic', [
      { mandi: 'Indor' },
      { commodity: 'GARLIC - OOTY', variety: '' },
      { commodity: 'Camel' },
      { state: 'Madya Pradesh', variety: 'Desi' },
    ]);
    const draft = await analyst.post('/imports', fileForm(file));
    expect(draft.report).toMatchObject({ saved: 0, rejected: 4, unknownNames: 4 });
    const { items: names } = await analyst.get(`/imports/${draft.id}/names`);
    const choices = names.map(({ key, written, suggestions }) =>
      written === 'Camel'
        ? { key, action: 'skip' }
        : { key, action: 'map', target: suggestions[0].id, variety: written.split(' - ')[1] },
    );
    await analyst.post(`/imports/${draft.id}/names`, { choices });

    expect(await analyst.post('/prices/bulk', fileForm(file))).toMatchObject({
      saved: 3,
      rejectedRows: [{ code: 'row_name_skipped' }],
      rememberedNames: 4,
    });
    expect((await pointsOf('Garlic')).map(({ variety }) => variety).sort()).toEqual(['Desi', 'Local', 'OOTY']);
    const forgotten = await analyst.post(`/imports/${draft.id}/names`, {
      choices: [{ key: names[0].key, action: 'forget' }],
    });
    expect(forgotten.report).toMatchObject({ unknownNames: 1, rememberedNames: 3 });
  });

  test('are created by an admin only, as "other" in quintals and in need of a Hindi name', async () => {
    expect(
      (await analyst.request('POST', '/prices/bulk', fileForm(fileOf('KOKUM', [{}]), { createMissing: true }))).status,
    ).toBe(403);
    await bulk('KOKUM', [{}]);
    expect((await admin.get('/commodities?status=incomplete')).items).toMatchObject([
      { name: 'Kokum', category: 'other', unit: 'quintal', needsHindiName: true },
    ]);
    await admin.patch(`/commodities/${await idOf('Kokum')}`, { active: false });
    expect((await bulk('Kokum', [{}])).rejectedRows).toMatchObject([{ code: 'commodity_inactive' }]);
  });
});

describe('a draft', () => {
  const file = 'Indore,04/25/2025,22,24,23\n,04/03/2025,22,24,25\n,04/26/2025,=1+1,24,23';
  const columns = ['mandi', 'date', 'min', 'max', 'modal'];
  let id;

  test('asks for what the file lacks, and cannot be saved before', async () => {
    const draft = await analyst.post('/imports', fileForm(file, { fileName: 'जौ.csv' }));
    id = draft.id;
    expect(draft).toMatchObject({
      fileName: 'जौ.csv',
      status: 'draft',
      report: null,
      reading: { questions: ['columns'] },
    });
    expect((await analyst.request('POST', `/imports/${id}/save`)).body.code).toBe('import_questions_open');
    expect((await analyst.patch(`/imports/${id}`, { columns })).reading.questions).toEqual(['commodityId']);
    const answered = await analyst.patch(`/imports/${id}`, {
      commodityId: await idOf('Barley'),
      state: 'Madhya Pradesh',
      priceUnit: 'kg',
    });
    expect(answered.report).toMatchObject({ added: 1, rejected: 2 });
    expect(await modalsOf('Barley')).toEqual([]);
  });

  test('is saved once', async () => {
    expect(await finishImport(analyst, id, 'save')).toMatchObject({ status: 'saved', progress: 1 });
    expect(await modalsOf('Barley')).toEqual([2300]);
    for (const [method, path] of [
      ['POST', '/save'],
      ['PATCH', ''],
      ['DELETE', ''],
    ]) {
      expect((await analyst.request(method, `/imports/${id}${path}`, {})).status).toBe(409);
    }
  });

  test('gives its rejected rows as a file that needs no answers once mended', async () => {
    const rejected = String(await analyst.get(`/imports/${id}/rejected.csv`));
    expect(rejected).toContain('2,Modal must be between min and max,Barley,Madhya Pradesh,Indore,2025-04-03,22,24,25');
    expect(rejected).toContain(`"'=1+1"`);
    await analyst.post('/prices/bulk', fileForm(rejected.replace('24,25', '26,25')));
    expect((await pointsOf('Barley')).at(-1)).toMatchObject({ date: '2025-04-03', modalPrice: 2500 });
  });

  test('leaves its columns to the next such file, and its commodity as a proposal only', async () => {
    const next = await analyst.post('/imports', fileForm('Indore,04/27/2025,22,24,23'));
    expect(next).toMatchObject({
      answers: { columns },
      reading: {
        questions: ['priceUnit', 'commodityId'],
        proposed: { commodityId: await idOf('Barley'), priceUnit: 'kg' },
      },
    });

    server.setTime(daysAfter(new Date(), 31));
    await pruneImportsJob.run(server.platform, {});
    server.setTime();
    expect((await analyst.request('GET', `/imports/${next.id}`)).status).toBe(404);
  });

  test('can still be undone when its file is no longer kept', async () => {
    expect((await analyst.request('GET', `/imports/${id}/rejected.csv`)).body.code).toBe('import_file_gone');
    expect(await finishImport(analyst, id, 'undo')).toMatchObject({ status: 'undone', hasFile: false });
    expect(await modalsOf('Barley')).toEqual([2500]);
  });
});

test('a draft whose upload has gone says so, and can be discarded', async () => {
  const { id } = await analyst.post('/imports', fileForm(fileOf('Ragi', [{}])));
  await removeKeptFile(server.platform, id);
  expect((await analyst.request('POST', `/imports/${id}/save`)).body.code).toBe('import_file_gone');
  expect((await analyst.request('DELETE', `/imports/${id}`)).status).toBeLessThan(300);
});

test('a mandi is missing if it reported on most days of the week before and not on the day', async () => {
  const days = { Dewas: [1, 2, 3, 4], Sonkatch: [1, 3], Bagli: [2] };
  await bulk(
    'Jowar',
    Object.entries(days).flatMap(([mandi, list]) =>
      list.map((day) => ({ district: 'Dewas', mandi, date: `2025-06-0${day}` })),
    ),
  );
  expect(await analyst.get('/missing-mandis?date=2025-06-04')).toMatchObject({
    usualCount: 2,
    missingCount: 1,
    items: [{ mandi: { name: 'Sonkatch' }, daysReported: 2, lastDate: '2025-06-03' }],
  });
});
