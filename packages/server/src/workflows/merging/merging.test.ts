import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { fileForm, priceFile } from '#test/imports';
import { useServer } from '#test/useServer';

const server = useServer();
let admin;
beforeAll(async () => void (admin = await server.addUser({ staffRole: 'admin' })));

const bulk = (rows) => admin.post('/prices/bulk', fileForm(priceFile(rows), { createMissing: true }));
const idOf = async (list, query) => (await admin.get(`/${list}?q=${query}`)).items[0].id;

test('merged mandis have one history, and files that name the old one in its old district still match', async () => {
  const old = { state: 'Chattisgarh', district: 'Rajnandgaon', mandi: 'Kheragarh APMC' };
  const kept = { state: 'Chattisgarh', district: 'Khairagarh Chhuikhadan Gandai', mandi: 'Khairagarh' };
  await bulk([
    { ...old, date: '23/04/2025', modal: 2000 },
    { ...old, date: '24/04/2025', modal: 2050 },
    { ...kept, date: '24/04/2025', modal: 2100 },
  ]);
  await bulk([{ ...old, variety: 'Other', modal: 21 }]);
  const [fromId, intoId] = [await idOf('mandis', 'Kheragarh'), await idOf('mandis', 'Khairagarh')];

  await admin.post(`/mandis/${fromId}/merge`, { intoId });
  expect(await bulk([{ ...old, modal: 2300 }])).toMatchObject({ saved: 1, createdMandis: 0 });
  expect(
    (await admin.get(`/prices?mandiId=${intoId}`)).items.map(({ modalPrice, change }) => [modalPrice, change]),
  ).toEqual([
    [2300, 200],
    [2100, 100],
    [2000, null],
  ]);
  expect((await admin.get('/held-prices')).items).toMatchObject([{ price: { mandi: { name: 'Khairagarh' } } }]);
  expect((await admin.request('GET', `/mandis/${fromId}`)).status).toBe(404);
});

test('a merged commodity hands over its prices, trades, saudas and names', async () => {
  await bulk([{ commodity: 'Seetapal' }]);
  const [fromId, intoId] = [await idOf('commodities', 'Seetapal'), await idOf('commodities', 'Custard Apple')];
  const terms = { commodityId: fromId, quantity: 5, unit: 'quintal', pricePerUnit: 2400 };
  const trade = await admin.post('/trades', { side: 'sell', ...terms });
  const brokerage = { basis: 'fixed', rate: 50 };
  await admin.post('/saudas', {
    id: randomUUID(),
    date: server.today(),
    sellerName: 'Seller',
    buyerName: 'Buyer',
    sellerBrokerage: brokerage,
    buyerBrokerage: brokerage,
    ...terms,
  });

  expect((await admin.post(`/commodities/${fromId}/merge`, { intoId })).otherNames).toContain('Seetapal');
  expect((await admin.get(`/commodities/${intoId}/summary`)).spot.price).toBe(2300);
  expect((await admin.get(`/trades/${trade.id}`)).commodityId).toBe(intoId);
  expect((await admin.get('/saudas')).items).toMatchObject([{ commodityId: intoId }]);
  expect(await bulk([{ commodity: 'Seetapal' }])).toMatchObject({ unchanged: 1, createdCommodities: 0 });
});

test('nothing merges into itself, nor litres into weights', async () => {
  const [milk, ghee] = [await idOf('commodities', 'Milk'), await idOf('commodities', 'Ghee')];
  const codeOf = async (intoId) => (await admin.request('POST', `/commodities/${milk}/merge`, { intoId })).body.code;
  expect([await codeOf(milk), await codeOf(ghee), await codeOf(randomUUID())]).toEqual([
    'merge_into_itself',
    'unit_mismatch',
    'not_found',
  ]);
});
