import { beforeAll, expect, test } from 'vitest';

import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { compareWithStored, currentLevels, levelHistory, openPriceBatch, savePrices } from '.';

const server = useServer();
const DAY = '2026-07-24';
let analyst, mandiId;

beforeAll(async () => {
  server.setTime(`${DAY}T04:30+05:30`);
  analyst = await server.addUser({ staffRole: 'analyst' });
  mandiId = await addMandi(server);
});

const entry = (commodityId, rest = {}) => ({
  commodityId,
  mandiId,
  date: DAY,
  minPrice: 2200,
  modalPrice: 2300,
  maxPrice: 2400,
  ...rest,
});
const pricesOf = async (commodityId) => (await analyst.get(`/prices?commodityId=${commodityId}`)).items;

test('a re-entry replaces the point but for its arrivals, and undoing it brings the first back', async () => {
  const id = await addCommodity(server);
  const first = await analyst.post('/prices', entry(id, { arrivalsTonnes: 12.5 }));
  expect(first).toMatchObject({
    ...entry(id),
    variety: null,
    change: null,
    arrivalsTonnes: 12.5,
    enteredBy: analyst.id,
  });

  const second = await analyst.post('/prices', entry(id, { variety: ' ', modalPrice: 2350.5 }));
  expect(await pricesOf(id)).toEqual([{ ...first, modalPrice: 2350.5, entryId: second.entryId }]);
  expect((await analyst.get('/price-entries')).items[0]).toEqual(second);

  await analyst.delete(`/price-entries/${second.entryId}`);
  expect(await pricesOf(id)).toEqual([first]);
  await analyst.delete(`/price-entries/${first.entryId}`);
  expect(await pricesOf(id)).toEqual([]);
});

test.each([
  [{ modalPrice: 2500 }, 400, 'Modal must be between min and max'],
  [{ modalPrice: 2500, minPrice: undefined }, 400, 'Modal must be between min and max'],
  [{ minPrice: 0 }, 400, 'Must be more than 0'],
  [{ date: '2026-07-25' }, 400, 'A price cannot be dated in the future'],
  [{ unit: 'litre' }, 400, 'Weights, litres and pieces cannot be mixed'],
])('%o is refused and saves nothing', async (change, status, message) => {
  const id = await addCommodity(server);
  expect(await analyst.request('POST', '/prices', entry(id, change))).toMatchObject({ status, body: { message } });
  expect(await pricesOf(id)).toEqual([]);
});

test('only staff write prices, and the entry route cannot undo a file', async () => {
  const id = await addCommodity(server);
  const batchId = await loadPrices(server, [priceRow(id, mandiId, DAY, 2300)]);
  const trader = await server.addUser();
  expect((await trader.request('POST', '/prices', entry(id))).status).toBe(403);
  expect((await trader.request('POST', '/support-prices', {})).status).toBe(403);
  expect((await trader.request('DELETE', `/price-entries/${batchId}`)).status).toBe(403);
  expect((await analyst.request('DELETE', `/price-entries/${batchId}`)).status).toBe(404);
});

test('a price far from the level needs confirming, even as the first of its day', async () => {
  const id = await addCommodity(server);
  await loadPrices(server, [priceRow(id, mandiId, '2026-07-20', 2300)]);
  const perKg = entry(id, { minPrice: 22, modalPrice: 23, maxPrice: 24 });
  expect(await analyst.request('POST', '/prices', perKg)).toMatchObject({
    status: 409,
    body: { code: 'price_implausible' },
  });
  expect(await analyst.post('/prices', { ...perKg, confirmed: true })).toMatchObject({ modalPrice: 23, change: -2277 });
});

test.each([
  [{ minPrice: 230, modalPrice: 235, maxPrice: 240 }, 'modalPrice', '₹235 is very far from the usual ₹22.80'],
  [{ minPrice: 2.2, modalPrice: 23, maxPrice: 24 }, 'minPrice', '₹2.20 is very far from the usual ₹23'],
  [{ minPrice: 22, modalPrice: 23, maxPrice: 240 }, 'maxPrice', '₹240 is very far from the usual ₹23'],
])('a slipped zero in %o is asked about, in the unit that it was typed in', async (figures, field, question) => {
  const id = await addCommodity(server, { unit: 'kg' });
  await loadPrices(server, [priceRow(id, mandiId, '2026-05-01', 2280)]);
  for (const date of [DAY, '2026-05-01', '2026-04-30']) {
    expect(await analyst.request('POST', '/prices', entry(id, { ...figures, date }))).toMatchObject({
      status: 409,
      body: { code: 'price_implausible', field, message: expect.stringContaining(question) },
    });
  }
  expect(await pricesOf(id)).toMatchObject([{ modalPrice: 2280 }]);
});

test('a support price far from the market and from the last one is asked about', async () => {
  const commodityId = await addCommodity(server);
  await loadPrices(server, [priceRow(commodityId, mandiId, DAY, 2280)]);
  const set = (price, confirmed) =>
    analyst.request('POST', '/support-prices', { commodityId, season: 'Rabi', effectiveFrom: DAY, price, confirmed });
  expect((await set(24_250)).body).toMatchObject({ code: 'price_implausible', field: 'price' });
  expect((await set(24_250, true)).status).toBe(200);
  expect((await set(2425)).status, 'mending it needs no second answer').toBe(200);
});

test("a price is entered in the commodity's unit, or the one named, and shown for a quintal", async () => {
  const id = await addCommodity(server, { unit: 'kg' });
  const saved = await analyst.post('/prices', entry(id, { minPrice: 55, modalPrice: 56, maxPrice: 57 }));
  expect(saved).toMatchObject({ modalPrice: 5600, unit: 'quintal' });
  expect(await analyst.post('/prices', saved)).toEqual(saved);
});

test("each grade's quote is kept, and saving the same rows again changes nothing", async () => {
  const id = await addCommodity(server);
  const graded = (grade, rupees) => priceRow(id, mandiId, DAY, rupees, { grade, arrivalsTonnes: 1.1 });
  const rows = [graded('FAQ', 6900), graded('Non-FAQ', 6302)];
  await loadPrices(server, rows);
  const before = await pricesOf(id);
  expect(before).toMatchObject([{ minPrice: 6202, modalPrice: 6601, maxPrice: 7000, arrivalsTonnes: 2.2 }]);
  expect(before[0].grades).toMatchObject([
    { grade: 'FAQ', modalPrice: 6900 },
    { grade: 'Non-FAQ', modalPrice: 6302 },
  ]);

  const { platform } = server;
  expect(
    (
      await compareWithStored(platform.db, [
        rows[0],
        graded('non-faq', 1000),
        graded('Local', 1000),
        { ...rows[0], variety: 'Red' },
      ])
    ).map(({ effect }) => effect),
  ).toEqual(['same', 'replaces', 'new', 'new']);
  await savePrices(platform, await openPriceBatch(platform, analyst.id), rows);
  expect(await pricesOf(id)).toEqual(before);
});

test('text that means something in an array or in JSON stays text', async () => {
  const id = await addCommodity(server);
  const labels = ['NULL', 'a,"b"\\{c}', 'देसी'];
  await loadPrices(
    server,
    labels.flatMap((variety) => labels.map((grade) => priceRow(id, mandiId, DAY, 2300, { variety, grade }))),
  );
  const points = await pricesOf(id);
  expect(points.map(({ variety }) => variety).sort()).toEqual(labels);
  expect(points[0].grades.map(({ grade }) => grade).sort()).toEqual(labels);
});

test('other features read the level at the latest priced day', async () => {
  const [id, unpriced] = [await addCommodity(server), await addCommodity(server)];
  await loadPrices(server, [
    priceRow(id, mandiId, '2026-07-20', 2000),
    priceRow(id, await addMandi(server), '2026-07-22', 3000),
  ]);
  const { db } = server.platform;
  expect(await currentLevels(db, [id, unpriced, id])).toEqual(
    new Map([[id, { date: '2026-07-22', price: 250_000, mandiCount: 2 }]]),
  );
  expect(await levelHistory(db, id)).toEqual([
    { date: '2026-07-20', price: 200_000 },
    { date: '2026-07-22', price: 250_000 },
  ]);
});

test("the summary has the support price in force, and moves to the next season's on its day", async () => {
  const commodityId = await addCommodity(server);
  const msp = async () => (await analyst.get(`/commodities/${commodityId}/summary`)).msp?.price;
  const set = (effectiveFrom, price) =>
    analyst.post('/support-prices', { commodityId, season: 'Rabi', effectiveFrom, price });
  expect(await msp()).toBeUndefined();
  await set('2026-04-01', 2400);
  await set('2026-04-01', 2425);
  const next = await set('2026-07-25', 2585);
  expect(await msp()).toBe(2425);
  expect((await analyst.get(`/support-prices?commodityId=${commodityId}`)).items).toHaveLength(2);

  server.setTime('2026-07-25T00:01+05:30');
  expect(await msp()).toBe(2585);
  await analyst.delete(`/support-prices/${next.id}`);
  expect(await msp()).toBe(2425);
});
