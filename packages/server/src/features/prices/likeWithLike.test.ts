import { readFileSync } from 'node:fs';

import { beforeAll, expect, test } from 'vitest';

import { fileForm } from '#test/imports';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';

const server = useServer();
beforeAll(() => server.setTime('2026-07-24T18:00+05:30'));

async function mandiWithVarieties() {
  const user = await server.addUser();
  const selection = { commodityId: await addCommodity(server), mandiId: await addMandi(server) };
  const { commodityId, mandiId } = selection;
  return {
    user,
    selection,
    report: (date, prices) =>
      loadPrices(
        server,
        Object.entries(prices).map(([variety, rupees]) => priceRow(commodityId, mandiId, date, rupees, { variety })),
      ),
    read: (what) => user.get(`/commodities/${commodityId}/${what}?mandiId=${mandiId}`),
    watch: (threshold) => user.post('/price-alerts', { ...selection, direction: 'above', threshold }),
    alerts: async () => (await user.get('/alerts')).items,
  };
}

test('Desi at 6,000 and then only Kabuli at 10,500 is no move, no line and no alert', async () => {
  const { user, selection, report, read, watch, alerts } = await mandiWithVarieties();
  await report('2026-07-17', { Desi: 6000 });
  await watch(7000);
  await report('2026-07-24', { Kabuli: 10_500 });

  const none = { week: null };
  expect(await read('summary')).toMatchObject({
    spot: { price: 10_500, change: null },
    performance: none,
    nearestPerformance: none,
    levelPerformance: none,
    yearRange: { low: 10_500, high: 10_500 },
  });
  expect((await read('chart')).varieties).toMatchObject([
    { variety: 'Kabuli', modal: [10_500] },
    { variety: 'Desi', modal: [6000] },
  ]);
  expect((await user.post('/price-pins', selection)).trend.prices).toEqual([10_500]);
  expect(await alerts()).toEqual([]);
});

test('an imported file that goes from Desi to Kabuli is no move and no alert either', async () => {
  const admin = await server.addUser({ staffRole: 'admin' });
  const mandiId = (await admin.post('/mandis', { name: 'Dewas', state: 'Madhya Pradesh', district: 'Dewas' })).id;
  const commodityId = (await admin.get('/commodities?q=Chana')).items[0].id;
  await admin.post('/price-alerts', { commodityId, mandiId, direction: 'above', threshold: 7000 });

  const file = readFileSync(new URL('../../../test/fixtures/prices/variety-mix.csv', import.meta.url));
  await admin.post('/prices/bulk', fileForm(file));

  expect((await admin.get(`/prices/latest?mandiId=${mandiId}`)).items).toMatchObject([
    { variety: 'Kabuli', modalPrice: 10_500, change: null },
    { variety: 'Desi', modalPrice: 6000, change: null },
  ]);
  expect(await admin.get(`/commodities/${commodityId}/summary?mandiId=${mandiId}`)).toMatchObject({
    spot: { price: 10_500, change: null },
    performance: { week: null },
  });
  expect((await admin.get('/alerts')).items).toEqual([]);
});

test('performance is that of the varieties priced on both days', async () => {
  const { report, read } = await mandiWithVarieties();
  await report('2026-07-17', { Desi: 6000 });
  await report('2026-07-24', { Desi: 6300, Kabuli: 10_500 });
  expect(await read('summary')).toMatchObject({ spot: { price: 8400 }, spotVarietyCount: 2, performance: { week: 5 } });
});

test('an alert rings for a price that a variety really reached, names it, and rings once', async () => {
  const { report, watch, alerts } = await mandiWithVarieties();
  await report('2026-07-20', { Kabuli: 10_500 });
  await report('2026-07-21', { Desi: 5700 });
  expect(await watch(7000)).toMatchObject({ reached: false, latest: { price: 5700, variety: 'Desi' } });
  await report('2026-07-22', { Desi: 5700, Kabuli: 10_001 });
  expect(await alerts()).toEqual([]);

  await report('2026-07-23', { Desi: 7050 });
  await report('2026-07-24', { Kabuli: 10_200 });
  expect(await alerts()).toMatchObject([
    { title: expect.stringMatching(/\(Desi\) rose to ₹7,050$/), link: expect.stringContaining('variety=Desi') },
  ]);
});
