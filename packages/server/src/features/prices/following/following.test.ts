import { beforeAll, expect, test } from 'vitest';

import { MAX_PINS } from '@tarazu/domain/prices';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { erasePricesOf, exportPricesOf, movePrices, openPriceBatch, savePrices, undoPriceBatch } from '..';

const server = useServer();
beforeAll(() => server.setTime('2026-07-24T18:00+05:30'));

async function follower(fields = {}, commodity = {}, mandi = {}) {
  const user = await server.addUser(fields);
  const selection = { commodityId: await addCommodity(server, commodity), mandiId: await addMandi(server, mandi) };
  const row = (date, rupees) => priceRow(selection.commodityId, selection.mandiId, date, rupees);
  return {
    user,
    selection,
    row,
    report: (date, rupees) => loadPrices(server, [row(date, rupees)]),
    watch: (direction, threshold) => user.post('/price-alerts', { ...selection, direction, threshold }),
    titles: async () => (await user.get('/alerts')).items.map(({ title }) => title),
  };
}

test('an alert is sent once for each crossing, and not for old history', async () => {
  const { report, watch, titles } = await follower({}, { name: 'Black Soya' }, { name: 'Indore' });
  await watch('above', 4800);
  await report('2022-03-01', 7500);
  await report('2026-07-21', 4700);
  await report('2026-07-20', 5000);
  expect(await titles()).toEqual([]);

  await Promise.all([report('2026-07-22', 4850), report('2026-07-22', 4850)]);
  await report('2026-07-23', 4900);
  expect(await titles()).toEqual(['Indore Black Soya rose to ₹4,850']);

  await report('2026-07-23', 4790);
  await report('2026-07-24', 4810);
  expect(await titles()).toHaveLength(2);
});

test("a typed price sets it off too, in the reader's language", async () => {
  const { selection, watch, titles } = await follower({ language: 'hi' }, { nameHi: 'चना' }, { nameHi: 'देवास' });
  await watch('below', 5500);
  const analyst = await server.addUser({ staffRole: 'analyst' });
  await analyst.post('/prices', { ...selection, date: '2026-07-24', minPrice: 5000, modalPrice: 5400, maxPrice: 5600 });
  expect(await titles()).toEqual(['देवास चना का भाव घटकर ₹5,400 हुआ']);
});

test('nothing is sent for a price already past, a batch that never finished, or an undo', async () => {
  const { row, report, watch, titles } = await follower();
  await report('2026-07-21', 4900);
  expect(await watch('above', 4800)).toMatchObject({ reached: true, latest: { price: 4900 } });
  await watch('above', 6000);

  const unfinished = await openPriceBatch(server.platform, null);
  await savePrices(server.platform, unfinished, [row('2026-07-22', 6500)]);
  await undoPriceBatch(server.platform, unfinished);
  await undoPriceBatch(server.platform, await report('2026-07-22', 490));
  await report('2026-07-23', 4950);
  expect(await titles()).toEqual([]);
});

test("a pin has its latest price and a month's trend, and is its owner's alone", async () => {
  const { user, selection, report } = await follower();
  for (const [date, rupees] of [
    ['2026-06-24', 4000],
    ['2026-06-25', 4500],
    ['2026-07-24', 4650],
  ])
    await report(date, rupees);
  const pin = await user.post('/price-pins', selection);
  expect(pin).toMatchObject({ latest: { price: 4650, change: 150 }, trend: { prices: [4500, 4650] } });
  expect(await user.post('/price-pins', selection)).toEqual(pin);

  const stranger = await server.addUser();
  await stranger.delete(`/price-pins/${pin.id}`);
  expect((await stranger.get('/price-pins')).items).toEqual([]);
  expect((await user.get('/price-pins')).items).toEqual([pin]);
  await user.delete(`/price-pins/${pin.id}`);
  expect((await user.get('/price-pins')).items).toEqual([]);
});

test('pins are limited, also when asked for at once', async () => {
  const { user, selection } = await follower();
  const pin = (_, index) => user.request('POST', '/price-pins', { ...selection, variety: `No. ${index}` });
  const replies = await Promise.all(Array.from({ length: MAX_PINS + 2 }, pin));
  expect(replies.filter(({ body }) => body.code === 'too_many_pins')).toHaveLength(2);
});

test('pins and alerts follow a merge without doubling, are exported, and are erased', async () => {
  const { user, selection, watch } = await follower({}, { name: 'Lal Tur' });
  const kept = await addMandi(server, { name: 'Hubballi' });
  await user.post('/price-pins', selection);
  await user.post('/price-pins', { ...selection, mandiId: kept });
  await watch('above', 8000);
  const { db, transaction } = server.platform;
  await movePrices(server.platform, { field: 'mandiId', fromId: selection.mandiId, intoId: kept }, async () => {});
  expect(await exportPricesOf(db, user.id)).toMatchObject({
    pins: [{ commodity: 'Lal Tur', mandi: 'Hubballi' }],
    priceAlerts: [{ mandi: 'Hubballi', threshold: 8000 }],
  });

  await transaction((tx) => erasePricesOf(tx, user.id));
  expect(await exportPricesOf(db, user.id)).toEqual({ cropsAndMandi: [], pins: [], priceAlerts: [] });
});
