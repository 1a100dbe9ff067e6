import { beforeAll, expect, test } from 'vitest';

import { DISTRICT_SPELLINGS, isKnownPlace } from '@tarazu/domain/districts';
import { nameIn } from '@tarazu/domain/languages';
import { nameKey } from '@tarazu/domain/search';
import { useServer } from '#test/useServer';
import { installStartingCatalogue, readCatalogue } from '.';
import { STARTING_COMMODITIES } from './data/commodities';

const server = useServer();
let admin;
beforeAll(async () => void (admin = await server.addUser({ staffRole: 'admin' })));

const find = async (list, query) => (await admin.get(`/${list}?${new URLSearchParams(query)}`)).items;
const namesOf = async (list, query) => (await find(list, query)).map(({ name }) => name);
const refusalOf = async (method, path, body) => (await admin.request(method, path, body)).body;

test('no name of the starting list belongs to two commodities, and each has a Hindi one', () => {
  const commodities = Object.values(STARTING_COMMODITIES)
    .flat()
    .map(([name, ...others]) => [name, nameIn('commodities', name, 'hi'), ...others]);
  const keys = commodities.flatMap((names) => [...new Set(names.map(nameKey))]);
  expect(commodities.length).toBeGreaterThan(200);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  expect(commodities.filter(([, nameHi]) => /[a-z]/i.test(nameHi))).toEqual([]);
});

test('every portal spelling is of a listed district', () => {
  for (const [state, districts] of Object.entries(DISTRICT_SPELLINGS)) {
    expect(Object.keys(districts).filter((district) => !isKnownPlace(state, district))).toEqual([]);
  }
});

test.each([
  ['chana', 'Chana'],
  ['चना', 'Chana'],
  ['gram', 'Chana'],
  ['गेहूँ', 'Wheat'],
  ['arhar', 'Tur'],
  ['jira', 'Cumin'],
  ['soyabin', 'Soybean'],
  ['Bengal Gram(Gram)(Whole)', 'Chana'],
  ['Guar Seed(Cluster Beans Seed)', 'Guar Seed'],
  ['mentha', 'Mentha Oil'],
  ['whe', 'Wheat'],
  ['on', 'Onion'],
])('%s finds %s first', async (q, name) => {
  expect((await namesOf('commodities', { q }))[0]).toBe(name);
});

test('a bare "Guar" in a file is the vegetable, not the seed', async () => {
  expect((await readCatalogue(server.platform)).commodityNamed('Guar').name).toBe('Cluster Beans');
});

test('a renamed commodity keeps its former name, which no other may take, and a restart adds nothing back', async () => {
  const [{ id }] = await find('commodities', { q: 'Okra' });
  await admin.patch(`/commodities/${id}`, { name: 'Lady Finger' });
  await installStartingCatalogue(server.platform);
  expect(await namesOf('commodities', { q: 'okra' })).toEqual(['Lady Finger']);
  expect(await refusalOf('POST', '/commodities', { name: 'OKRA', category: 'other', unit: 'kg' })).toMatchObject({
    code: 'commodity_name_taken',
    field: 'name',
  });
});

test('mandis are found by either script, a former name or their district, and the nearest come first', async () => {
  for (const [name, state, district] of [
    ['Mhow', 'Madhya Pradesh', 'Indore'],
    ['Indore', 'Madhya Pradesh', 'Indore'],
    ['Ashta', 'Madhya Pradesh', 'Sehore'],
    ['Bengaluru', 'Karnataka', 'Bengaluru Urban'],
  ]) {
    await admin.post('/mandis', { name, state, district });
  }
  expect(await namesOf('mandis', { q: 'इन्दौर' })).toEqual(['Indore', 'Mhow']);
  expect(await namesOf('mandis', { q: 'आष्टा मंडी' })).toEqual(['Ashta']);
  expect(await namesOf('mandis', { q: 'Bangalore APMC' })).toEqual(['Bengaluru']);
  expect(await namesOf('mandis', { state: 'Karnataka' })).toEqual(['Bengaluru']);
  expect(await namesOf('mandis', { nearState: 'Madhya Pradesh', nearDistrict: 'Indore' })).toEqual([
    'Indore',
    'Mhow',
    'Ashta',
    'Bengaluru',
  ]);
});

test('a mandi needs a real district, and of two added at once under one name only one is kept', async () => {
  const mandi = { name: 'Rampur', state: 'Himachal Pradesh', district: 'Shimla' };
  expect(await refusalOf('POST', '/mandis', { ...mandi, district: 'Indore' })).toMatchObject({ field: 'district' });
  const replies = await Promise.all(
    ['Rampur', 'Rampur APMC'].map((name) => admin.request('POST', '/mandis', { ...mandi, name })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await admin.post('/mandis', { ...mandi, state: 'Uttar Pradesh', district: 'Rampur' })).toMatchObject({
    nameHi: 'रामपुर',
  });
});

test('a unit locks at first use, a rename reaches the price list, and an inactive commodity takes no prices', async () => {
  const { id } = await admin.post('/commodities', { name: 'Kokum', category: 'spices', unit: 'quintal' });
  expect(await admin.patch(`/commodities/${id}`, { unit: 'kg', name: 'Kokam' })).toMatchObject({
    unit: 'kg',
    needsHindiName: true,
  });
  const mandi = await admin.post('/mandis', { name: 'Mapusa', state: 'Goa', district: 'North Goa' });
  const price = {
    commodityId: id,
    mandiId: mandi.id,
    date: server.today(),
    minPrice: 90,
    modalPrice: 95,
    maxPrice: 99,
  };
  await admin.post('/prices', price);
  expect(await refusalOf('PATCH', `/commodities/${id}`, { unit: 'litre' })).toMatchObject({
    code: 'commodity_unit_locked',
  });

  const listed = async () => JSON.stringify(await admin.get(`/prices/latest?commodityId=${id}`));
  expect(await listed()).toContain('कोकम');
  await admin.patch(`/commodities/${id}`, { nameHi: 'अमसूल' });
  expect(await listed()).toContain('अमसूल');

  await admin.patch(`/commodities/${id}`, { active: false });
  expect(await namesOf('commodities', { status: 'inactive' })).toEqual(['Kokam']);
  expect(await namesOf('commodities', { q: 'kokam' })).toEqual([]);
  expect(await refusalOf('POST', '/prices', price)).toMatchObject({ code: 'commodity_inactive' });
});
