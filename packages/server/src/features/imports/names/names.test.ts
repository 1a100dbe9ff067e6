import { beforeAll, describe, expect, test } from 'vitest';

import { fileForm, finishImport, priceFile } from '#test/imports';
import { useServer } from '#test/useServer';

const server = useServer();
let admin, analyst;
beforeAll(async () => {
  admin = await server.addUser({ staffRole: 'admin' });
  analyst = await server.addUser({ staffRole: 'analyst' });
});

const LATER = { date: '26/04/2025', modal: 2400 };

function at(address, rest = {}) {
  const [state, district, mandi] = address.split('/');
  return { state, district, mandi, ...rest };
}

const send = (text) => analyst.post('/prices/bulk', fileForm(text));
const load = (commodity, ...rows) => send(priceFile(rows.map((row) => ({ commodity, ...row }))));
const create = (commodity, ...rows) =>
  admin.post('/prices/bulk', fileForm(priceFile(rows.map((row) => ({ commodity, ...row }))), { createMissing: true }));
const idOf = async (name) => (await admin.get(`/commodities?q=${name}`)).items[0].id;
const seriesOf = async (name) => (await admin.get(`/prices/latest?commodityId=${await idOf(name)}`)).items;
const joinsOf = async (name, status = 'open') =>
  (await admin.get(`/mandi-joins?status=${status}`)).items.filter(({ mandi }) => mandi.name === name);

describe('one mandi', () => {
  const CHANGES = [
    ['Maize', 'Andhra Pradesh/Kurnool/Nandyal', 'Andhra Pradesh/Nandyal/Nandyal APMC'],
    ['Tomato', 'Tamil Nadu/Thirupur/Dharapuram(Uzhavar Sandhai)', 'Tamil Nadu/Thiruppur/Dharapuram(Uzhavar Sandhai )'],
    ['Cotton', 'Gujarat/Amreli/Amreli', 'Gujarat/Amreli/The Agricultural Produce Market Committee-Amreli'],
    ['Carrot', 'Rajasthan/Kota/Kota (FV)', 'Rajasthan/Kota/Kota (F&V) APMC'],
    ['Cumin', 'Gujarat/Banaskanth/Tharad', 'Gujarat/A District Yet To Come/Tharad'],
    ['Ragi', 'Karnataka/Kolar/Hosapalya', 'Karnataka/Chikkaballapur/Market Committee Hosapalya'],
    ['Moth', 'Rajasthan/Churu/Sujangarh(Churu)', 'Rajasthan/Churu/Sujangarh APMC'],
    ['Oats', 'Haryana/Sirsa/Thehri', 'Haryana/Sirsa/Tehree'],
  ];

  test.each(CHANGES)('has one series of %s from %s to %s', async (commodity, before, after) => {
    await create(commodity, at(before), at(after, LATER));
    await load(commodity, at(before, { date: '27/04/2025', modal: 2450 }));
    expect(await seriesOf(commodity)).toMatchObject([{ change: 50 }]);
  });

  test('has one variety, however it is punctuated', async () => {
    await load('Potato', { variety: '(Red Nanital)' }, { variety: 'Red Nanital', ...LATER });
    expect(await seriesOf('Potato')).toMatchObject([{ change: 100, mandiNameHi: 'इंदौर', varietyHi: 'लाल नैनीताल' }]);
  });

  test('is not made of namesakes that report on one day, or that lie far apart', async () => {
    await create('Barley', at('Rajasthan/Tonk/Kishanpura'), at('Rajasthan/Bundi/Kishanpura'));
    await create('Barley', at('Rajasthan/Barmer/Kishanpura', LATER));
    expect(await seriesOf('Barley')).toHaveLength(3);
  });

  test('becomes two again when an admin takes the join back, and later files keep them apart', async () => {
    const [known, other] = ['Madhya Pradesh/Dewas/Bagli', 'Madhya Pradesh/Ujjain/Bagli'];
    await load('Garlic', at(known));
    await load('Garlic', at(other, LATER));
    const [join] = await joinsOf('Bagli');
    expect(join).toMatchObject({ district: 'Ujjain', mandi: { district: 'Dewas' } });
    await admin.post(`/mandi-joins/${join.id}/confirm`);
    expect(await joinsOf('Bagli')).toEqual([]);

    await admin.post(`/mandi-joins/${join.id}/separate`);
    await load('Garlic', at(other, { date: '27/04/2025', modal: 2450 }));
    expect(await joinsOf('Bagli', 'confirmed')).toEqual([]);
    expect(await seriesOf('Garlic')).toMatchObject([
      { district: 'Ujjain', change: 50 },
      { district: 'Dewas', modalPrice: 2300, change: null },
    ]);
  });
});

test('a known mandi comes into use with its first typed price, or by hand', async () => {
  expect((await analyst.get('/mandis?q=Katol')).items).toEqual([]);
  const [katol] = (await analyst.get('/mandis?q=काटोल&status=known')).items;
  const price = { date: server.today(), minPrice: 7000, modalPrice: 7000, maxPrice: 7000 };
  await analyst.post('/prices', { ...price, mandiId: katol.id, commodityId: await idOf('Orange') });
  expect((await analyst.get('/mandis?q=Katol')).items).toEqual([katol]);
  const byHand = await admin.post('/mandis', { name: 'Jaora', state: 'Madhya Pradesh', district: 'Ratlam' });
  expect(byHand.nameHi).toBe('जावरा');
});

test('unknown names go to the admins, who load only the rows that were lost to them', async () => {
  const { importId, ...report } = await load('Linseed', {}, { mandi: 'Chandankheda' }, { mandi: 'Mhow', min: 9999 });
  expect(report).toMatchObject({ saved: 1, rejected: 2, unmatchedNames: ['Chandankheda'] });
  await analyst.post(`/imports/${importId}/referral`);
  expect((await admin.get('/alerts')).items).toMatchObject([
    { body: expect.stringContaining('Chandankheda'), link: `/staff/imports/${importId}` },
  ]);

  const draft = await admin.post(`/imports/${importId}/unknown-rows`);
  expect((await finishImport(admin, draft.id, 'save')).report).toMatchObject({ rows: 1, saved: 1, createdMandis: 1 });
  expect((await analyst.get('/hindi-names?q=Chandankheda')).items).toMatchObject([
    { nameHi: 'चंदनखेड़ा', source: 'sound' },
  ]);
});

test("other portals' commodity names are ours", async () => {
  const names = [
    'Pigeon Pea (Tur)',
    'Sorgum(Jawar)',
    'Bajri',
    'Seetapal',
    'Nigella',
    'Amphophalus',
    'Asgand',
    'Betelnuts',
  ];
  await send(priceFile(names.map((commodity) => at('Maharashtra/Latur/Latur', { commodity }))));
  expect(
    (await admin.get('/prices/latest?q=Latur')).items
      .map(({ commodityName }) => commodityName)
      .sort()
      .join(),
  ).toBe('Arecanut,Ashwagandha,Bajra,Custard Apple,Elephant Yam,Jowar,Kalonji,Tur');
});

test('Guar is the seed in a grain yard of its belt, and the vegetable elsewhere', async () => {
  const places = ['Rajasthan/Ganganagar/Suratgarh APMC', 'Rajasthan/Udaipur/Udaipur(F&V)', 'Gujarat/Morbi/Morbi'];
  await load('Guar', ...places.map((place) => at(place, { modal: 5520 })));
  expect(await seriesOf('Guar Seed')).toMatchObject([{ mandiName: 'Suratgarh' }]);
  expect(await seriesOf('Cluster Beans')).toHaveLength(2);
});

test('goods that are counted never show for a quintal, nor enter its median', async () => {
  await load('Egg', { modal: 8.5 }, { commodity: 'Cow', modal: 60_000 });
  await load('Rajgir', at('Maharashtra/Pune/Pune', { modal: 8 }), at('Gujarat/Banaskanth/Deesa', { modal: 9000 }));
  for (const name of ['Egg', 'Cow', 'Rajgira Leaves']) expect(await seriesOf(name)).toMatchObject([{ unit: 'piece' }]);
  expect((await admin.get(`/commodities/${await idOf('Rajgira')}/summary`)).spot.price).toBe(9000);
});

test('the state is asked only if district and mandi leave it open', async () => {
  const file = (...places) =>
    [
      'District,Market,Commodity,Date,Min Price,Max Price,Modal Price',
      ...places.map((place) => `${place},Masoor,20 Jan 2020,1,3,2`),
    ].join('\n');
  await send(file('Agra,Achnera', 'Hamirpur,Maudaha', 'Khiri (Lakhimpur),Paliakala'));
  expect((await seriesOf('Masoor')).map(({ state }) => state)).toEqual(Array(3).fill('Uttar Pradesh'));
  expect((await analyst.request('POST', '/prices/bulk', fileForm(file('Hamirpur,Newtown')))).body.code).toBe(
    'import_ask_state',
  );
});

test('staff correct Hindi names together, and a file that has the former one still matches', async () => {
  await load('Mustard', { mandi: 'Sanwer', variety: 'Pusa Bold' });
  const [{ mandiId, commodityId }] = await seriesOf('Mustard');
  const names = [
    { kind: 'mandi', key: mandiId, nameHi: 'साँवेर रोड' },
    { kind: 'variety', key: 'pusabold', nameHi: 'पूसा मोटा' },
  ];
  const clash = { kind: 'commodity', key: commodityId, nameHi: 'गेहूं' };
  expect((await analyst.request('PATCH', '/hindi-names', { names: [...names, clash] })).status).toBe(409);
  expect(await seriesOf('Mustard')).toMatchObject([{ mandiNameHi: 'सांवेर', varietyHi: 'पूसा बोल्ड' }]);

  await analyst.patch('/hindi-names', { names });
  await load('Mustard', { mandi: 'सांवेर', variety: 'Pusa Bold', ...LATER });
  expect(await seriesOf('Mustard')).toMatchObject([{ mandiNameHi: 'साँवेर रोड', varietyHi: 'पूसा मोटा', change: 100 }]);
  expect((await analyst.get('/hindi-names?kind=variety&source=staff')).items).toMatchObject([{ name: 'Pusa Bold' }]);
});
