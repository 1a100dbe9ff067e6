import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { undoPriceBatch } from '#features/prices';
import { merges } from '#schema/desk';
import { fileForm, priceFile } from '#test/imports';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { finishMergesJob } from './merge';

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
});

test('a merged commodity hands over its prices, trades, saudas and names', async () => {
  await bulk([{ commodity: 'Sweetsop' }]);
  const [fromId, intoId] = [await idOf('commodities', 'Sweetsop'), await idOf('commodities', 'Custard Apple')];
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

  expect((await admin.post(`/commodities/${fromId}/merge`, { intoId })).otherNames).toContain('Sweetsop');
  expect((await admin.get(`/commodities/${intoId}/summary`)).spot.price).toBe(2300);
  expect((await admin.get(`/trades/${trade.id}`)).commodityId).toBe(intoId);
  expect((await admin.get('/saudas')).items).toMatchObject([{ commodityId: intoId }]);
  expect(await bulk([{ commodity: 'Sweetsop' }])).toMatchObject({ unchanged: 1, createdCommodities: 0 });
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

const newPair = () => Promise.all([addCommodity(server), addMandi(server), addMandi(server)]);
const modalsOf = async (query) => (await admin.get(`/prices?${query}`)).items.map(({ modalPrice }) => modalPrice);

test('the price that lost in a merge comes back when the one that won is undone', async () => {
  const [commodityId, fromId, intoId] = await newPair();
  const winner = await loadPrices(server, [priceRow(commodityId, intoId, '2025-04-24', 2100, { grade: 'FAQ' })]);
  await loadPrices(server, [priceRow(commodityId, fromId, '2025-04-24', 2050, { grade: 'Local' })]);
  await admin.post(`/mandis/${fromId}/merge`, { intoId });
  expect(await modalsOf(`mandiId=${intoId}`)).toEqual([2100]);
  await undoPriceBatch(server.platform, winner);
  expect(await modalsOf(`mandiId=${intoId}`)).toEqual([2050]);
});

test('an alert that was reached at the merged mandi rings when the kept one crosses', async () => {
  server.setTime('2026-07-24T12:00+05:30');
  const [commodityId, fromId, intoId] = await newPair();
  const [farmer, staff] = [await server.addUser(), await server.addUser({ staffRole: 'admin' })];
  await loadPrices(server, [
    priceRow(commodityId, fromId, '2026-07-22', 2600),
    priceRow(commodityId, intoId, '2026-07-23', 2400),
  ]);
  await farmer.post('/price-alerts', { commodityId, mandiId: fromId, direction: 'above', threshold: 2500 });
  await staff.post(`/mandis/${fromId}/merge`, { intoId });
  await loadPrices(server, [priceRow(commodityId, intoId, '2026-07-24', 2550)]);
  expect((await farmer.get('/alerts')).items).toMatchObject([{ title: expect.stringContaining('₹2,550') }]);
  server.setTime();
});

test('links, filters and forms that name a merged id follow it through later merges, and edits do not', async () => {
  const [[oldCrop, first, second], [crop, last]] = [await newPair(), await newPair()];
  await loadPrices(server, [priceRow(oldCrop, first, '2025-04-24', 2100)]);
  await admin.post(`/mandis/${first}/merge`, { intoId: second });
  await admin.post(`/mandis/${second}/merge`, { intoId: last });
  await admin.post(`/commodities/${oldCrop}/merge`, { intoId: crop });

  expect(await modalsOf(`mandiId=${first}&commodityId=${oldCrop}`)).toEqual([2100]);
  expect((await admin.get(`/mandis/${first}`)).id).toBe(last);
  const kept = { commodity: { id: crop }, mandi: { id: last } };
  expect(await admin.get(`/commodities/${oldCrop}/summary?mandiId=${first}`)).toMatchObject(kept);
  expect(await admin.post('/price-pins', { commodityId: oldCrop, mandiId: first })).toMatchObject(kept);
  expect((await admin.request('PATCH', `/mandis/${first}`, { active: false })).status).toBe(404);
});

test('a merge that was cut short is finished', async () => {
  const [commodityId, fromId, intoId] = await newPair();
  await loadPrices(
    server,
    [fromId, intoId].map((id) => priceRow(commodityId, id, '2025-04-24', 2100)),
  );
  await server.platform.db.insert(merges).values({ field: 'mandiId', fromId, intoId });
  await finishMergesJob.run(server.platform, {});
  expect((await admin.get(`/commodities/${commodityId}/summary`)).spot.mandiCount).toBe(1);
});
