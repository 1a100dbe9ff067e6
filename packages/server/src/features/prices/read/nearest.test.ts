import { beforeAll, describe, expect, test } from 'vitest';

import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { erasePricesOf, exportPricesOf } from '..';

const server = useServer();
const at = {};
let farmer, soybean, wheat;

const mandiNames = async (user, path) => (await user.get(path)).items.map((row) => row.mandiName ?? row.name);

async function allPages(path) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await farmer.get(`${path}&limit=2${cursor && `&cursor=${cursor}`}`);
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return rows;
}

beforeAll(async () => {
  server.setTime('2026-07-24T18:00+05:30');
  farmer = await server.addUser({ state: 'Madhya Pradesh', district: 'Dewas' });
  const districts = { Dewas: 'Dewas', Indore: 'Indore', Bagli: 'Dewas', Ashta: 'Sehore', Khurai: 'Sagar', Nowhere: '' };
  for (const [name, district] of Object.entries(districts)) at[name] = await addMandi(server, { name, district });
  [soybean, wheat] = await Promise.all(
    ['Soybean', 'Wheat'].map(async (name) => (await farmer.get(`/commodities?q=${name}`)).items[0].id),
  );
  await loadPrices(server, [
    priceRow(soybean, at.Dewas, '2026-07-17', 7400, { variety: 'Soyabeen' }),
    priceRow(soybean, at.Dewas, '2026-07-23', 7161, { variety: 'Soyabeen' }),
    priceRow(soybean, at.Indore, '2026-07-10', 7145, { variety: 'Yellow' }),
    priceRow(soybean, at.Bagli, '2026-07-24', 6900, { variety: 'Yellow' }),
    ...[at.Ashta, at.Khurai, at.Nowhere].map((id) => priceRow(soybean, id, '2026-07-24', 7000)),
    priceRow(wheat, at.Dewas, '2026-07-24', 2997, { variety: 'Lokwan' }),
    priceRow(wheat, at.Dewas, '2026-07-24', 2711, { variety: 'Wheat' }),
    priceRow(wheat, at.Ashta, '2026-07-24', 3900, { variety: 'Sharbati' }),
    priceRow(wheat, at.Khurai, '2026-07-24', 3801, { variety: 'Sujata' }),
  ]);
});

describe('nearest first', () => {
  test("distances start at the caller's district", async () => {
    const { items } = await farmer.get(`/prices/latest?sort=nearest&commodityId=${soybean}`);
    expect(items.map((row) => [row.mandiName, row.distanceKm])).toEqual([
      ['Dewas', 0],
      ['Indore', 36],
      ['Bagli', 47],
      ['Ashta', 68],
      ['Khurai', 260],
      ['Nowhere', null],
    ]);
    const elsewhere = await server.addUser({ state: 'Madhya Pradesh', district: 'Sagar' });
    expect((await mandiNames(elsewhere, `/prices/latest?sort=nearest&commodityId=${soybean}`))[0]).toBe('Khurai');
  });

  test('a stale price can go last, in the list and in the picker', async () => {
    const order = ['Dewas', 'Bagli', 'Ashta', 'Khurai', 'Nowhere', 'Indore'];
    expect(await mandiNames(farmer, `/prices/latest?sort=nearest_fresh&commodityId=${soybean}`)).toEqual(order);
    expect(await mandiNames(farmer, '/prices/latest?sort=nearest_fresh&q=soybean')).toEqual(order);
    expect(await mandiNames(farmer, `/commodities/${soybean}/mandis?sort=nearest_fresh`)).toEqual(order);
    expect((await mandiNames(farmer, '/mandis?sort=nearest')).slice(0, 3)).toEqual(['Dewas', 'Indore', 'Bagli']);
  });

  test.each([
    '/prices/latest?sort=nearest',
    '/prices/latest?sort=nearest_fresh',
    '/prices/latest?sort=nearest_fresh&q=soybean',
    '/prices/latest?q=soybean',
    '/prices?sort=nearest',
    '/prices?sort=nearest&from=2026-07-24&to=2026-07-24',
  ])('pages of %s add up to the whole', async (path) => {
    const { items } = await farmer.get(path);
    expect(items.length).toBeGreaterThan(5);
    expect(await allPages(path)).toEqual(items);
  });
});

describe('my mandi and crops', () => {
  test('they bring a month of prices within 100 km, and distances then start at that mandi', async () => {
    const user = await server.addUser({ state: 'Madhya Pradesh', district: 'Dewas' });
    expect(await user.get('/price-home')).toEqual({ mandi: null, crops: [] });
    const suggested = await user.get('/price-home/suggestions');
    expect([suggested.mandis[0].name, suggested.commodityIds]).toEqual(['Dewas', [soybean, wheat]]);

    await user.put('/price-home', { mandiId: at.Bagli, commodityIds: [soybean] });
    const { mandi, crops } = await user.get('/price-home');
    expect(mandi.name).toBe('Bagli');
    expect(crops[0].series.map((one) => one.mandiName).sort()).toEqual(['Ashta', 'Bagli', 'Dewas', 'Indore']);
    expect(crops[0].series[0]).toMatchObject({ mandiName: 'Bagli', distanceKm: 0, distanceTo: 'own' });
    expect(crops[0].series[1]).toMatchObject({ mandiName: 'Dewas', distanceKm: 47, recent: { modal: [7400, 7161] } });
    expect((await mandiNames(user, '/prices/latest?sort=nearest'))[0]).toBe('Bagli');

    expect((await exportPricesOf(server.platform.db, user.id)).cropsAndMandi).toEqual([
      { mandi: 'Bagli', crops: ['Soybean'] },
    ]);
    await server.platform.transaction((tx) => erasePricesOf(tx, user.id));
    expect((await user.get('/price-home')).crops).toEqual([]);
  });

  test('they follow a merge, and an unknown one is refused', async () => {
    const [user, admin] = [await server.addUser(), await server.addUser({ staffRole: 'admin' })];
    const [mandiId, duplicate] = [await addMandi(server), await addCommodity(server)];
    await user.put('/price-home', { mandiId, commodityIds: [duplicate, wheat] });
    await admin.post(`/mandis/${mandiId}/merge`, { intoId: at.Indore });
    await admin.post(`/commodities/${duplicate}/merge`, { intoId: wheat });
    expect(await user.get('/price-home')).toMatchObject({
      mandi: { id: at.Indore },
      crops: [{ commodity: { id: wheat } }],
    });
    expect((await user.request('PUT', '/price-home', { mandiId: wheat, commodityIds: [] })).status).toBe(404);
  });
});

describe('the level near a place', () => {
  const level = async (id, query = {}) =>
    (
      await farmer.get(
        `/commodities/${id}/local-level?${new URLSearchParams({ state: 'Madhya Pradesh', district: 'Dewas', ...query })}`,
      )
    ).level;

  test("is the nearest mandi's price of the week, by name", async () => {
    expect(await level(soybean)).toMatchObject({ price: 7161, mandi: { name: 'Dewas' }, variety: null });
    expect(await level(soybean, { date: '2026-07-22' })).toMatchObject({ price: 7400, date: '2026-07-17' });
    expect(await level(soybean, { variety: 'yellow' })).toMatchObject({ price: 6900, mandi: { name: 'Bagli' } });
    expect(await level(soybean, { date: '2026-07-31' })).toBeNull();
  });

  test('is of the same variety, in either script, or else there is none', async () => {
    expect(await level(wheat)).toMatchObject({ price: 2711 });
    expect(await level(wheat, { variety: 'लोकवन' })).toMatchObject({ price: 2997, variety: 'Lokwan' });
    expect(await level(wheat, { variety: 'Sharbati' })).toMatchObject({ price: 3900, mandi: { name: 'Ashta' } });
    expect(await level(wheat, { variety: 'Sujata' })).toBeNull();
  });
});

test("a search shows a mandi's newest price first", async () => {
  const [commodityId, mandiId] = [
    await addCommodity(server),
    await addMandi(server, { name: 'Mandsaur', district: 'Mandsaur' }),
  ];
  await loadPrices(server, [
    priceRow(commodityId, mandiId, '2026-07-18', 8600, { variety: 'Average' }),
    priceRow(commodityId, mandiId, '2026-07-24', 10_806, { variety: 'Desi' }),
  ]);
  const { items } = await farmer.get('/prices/latest?sort=nearest_fresh&q=mandsaur');
  expect(items.map((row) => row.variety)).toEqual(['Desi', 'Average']);
});

test('a list that was read before a write has the new price after it', async () => {
  const [commodityId, mandiId] = [
    await addCommodity(server),
    await addMandi(server, { name: 'Rewa', district: 'Rewa' }),
  ];
  const listed = async () =>
    (await farmer.get('/prices/latest?sort=nearest')).items.filter((row) => row.mandiId === mandiId);
  expect(await listed()).toEqual([]);
  for (const modalPrice of [5000, 5100]) {
    await loadPrices(server, [priceRow(commodityId, mandiId, '2026-07-24', modalPrice)]);
    expect(await listed()).toMatchObject([{ modalPrice }]);
  }
});

test.each([
  [{ Other: 24, FAQ: 24, Lokwan: 24 }, ['FAQ', 'Other']],
  [{ Other: 24, Lokwan: 24 }, []],
  [{ '': 24, FAQ: 23 }, ['FAQ']],
  [{ Other: 24, FAQ: 10 }, ['FAQ']],
  [{ Maize: 24, FAQ: 24 }, ['FAQ']],
  [{ Maize: 24, '': 24 }, ['Maize']],
])('of varieties last priced on the days %j, the plain ones to be named are %j', async (days, named) => {
  const maize = (await farmer.get('/commodities?q=Maize')).items[0].id;
  const mandiId = await addMandi(server, { state: 'Kerala', district: '' });
  await loadPrices(
    server,
    Object.entries(days).map(([variety, day]) => priceRow(maize, mandiId, `2026-07-${day}`, 2000, { variety })),
  );
  const { items } = await farmer.get(`/prices/latest?mandiId=${mandiId}`);
  expect(items.filter((row) => row.hasPlainTwin).map((row) => row.variety)).toEqual(named);
});
