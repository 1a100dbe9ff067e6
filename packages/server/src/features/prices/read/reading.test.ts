import { beforeAll, describe, expect, test } from 'vitest';

import { addDays, toDayNumber } from '@tarazu/domain/days';
import { ApiClient } from '#test/client';
import { startTestServer } from '#test/harness';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';

const server = useServer();
const DAY = '2026-07-24';
let user, indore, dewas, kota;

beforeAll(async () => {
  user = await server.addUser();
  indore = await addMandi(server, { name: 'Indore' });
  dewas = await addMandi(server, { name: 'Khategaon', district: 'Dewas' });
  kota = await addMandi(server, { name: 'Kota', state: 'Rajasthan', district: 'Kota' });
});

describe('the Prices list', () => {
  let chana;
  const listed = async (path) =>
    (await user.get(path)).items.map(
      (item) => `${item.commodityName} ${item.mandiName} ${item.modalPrice} ${item.change}`,
    );
  const KABULI = 'Chana Indore 10500 null';
  const SOYBEAN = 'Soybean Khategaon 4650 50';
  const DESI = 'Chana Indore 6000 null';
  const OLD = 'Soybean Kota 4100 null';

  beforeAll(async () => {
    const idOf = async (name) => (await user.get(`/commodities?q=${name}`)).items[0].id;
    const soybean = await idOf('Soybean');
    chana = await idOf('Chana');
    await loadPrices(server, [
      priceRow(chana, indore, '2026-07-23', 6000, { variety: 'Desi' }),
      priceRow(chana, indore, DAY, 10_500, { variety: 'Dollar' }),
      priceRow(soybean, dewas, '2024-01-05', 4600),
      priceRow(soybean, dewas, DAY, 4650),
      priceRow(soybean, kota, '2025-04-25', 4100),
    ]);
  });

  test("has each series' latest price, newest first, with the change inside that series", async () => {
    expect(await listed('/prices/latest')).toEqual([KABULI, SOYBEAN, DESI, OLD]);
  });

  test('narrows by commodity, state, mandi and day', async () => {
    expect(await listed(`/prices/latest?commodityId=${chana}`)).toEqual([KABULI, DESI]);
    expect(await listed('/prices/latest?state=Rajasthan')).toEqual([OLD]);
    expect(await listed(`/prices/latest?mandiId=${dewas}`)).toEqual([SOYBEAN]);
    expect(await listed(`/prices/latest?mandiId=${dewas}&state=Rajasthan`)).toEqual([]);
    expect(await listed('/prices?from=2026-07-23&to=2026-07-23')).toEqual([DESI]);
    expect(await listed('/prices?from=2026-07-22&to=2026-07-22')).toEqual([]);
    expect(await listed('/prices?to=2026-01-01')).toEqual([OLD, 'Soybean Khategaon 4600 null']);
  });

  test.each([
    ['चना', [KABULI, DESI]],
    ['gram', [KABULI, DESI]],
    ['इन्दौर', [KABULI, DESI]],
    ['dewas', [SOYBEAN]],
    ['kota soyabean', [OLD]],
    ['indore dollar', [KABULI]],
    ['इंदौर मंडी में आज का भाव', [KABULI, DESI]],
    ['soybean rate in rajasthan', [OLD]],
    ['zzz', []],
  ])('finds "%s"', async (text, expected) => {
    expect(await listed(`/prices/latest?q=${text}`)).toEqual(expected);
  });

  test.each(['cursor=x', 'limit=201', 'state=Atlantis', 'from=2026-02-30', 'mandiId=1'])(
    'refuses %s',
    async (query) => {
      expect((await user.request('GET', `/prices?${query}`)).status).toBe(400);
    },
  );
});

describe('a commodity with 400 daily prices but for a month ago', () => {
  let id;
  const read = (path) => user.get(`/commodities/${id}/${path}`);

  beforeAll(async () => {
    id = await addCommodity(server, { name: '=Tur()' });
    const backs = Array.from({ length: 400 }, (_, back) => back).filter((back) => back !== 30);
    await loadPrices(server, [
      ...backs.map((back) => priceRow(id, indore, addDays(DAY, -back), 5000 - back, { variety: 'Red' })),
      priceRow(id, kota, '2026-07-22', 6000),
      priceRow(id, kota, '2026-07-22', 7000, { variety: 'White' }),
    ]);
  });

  test('sums up one mandi', async () => {
    expect(await read(`summary?mandiId=${indore}`)).toMatchObject({
      mandi: { name: 'Indore' },
      varieties: ['Red'],
      spot: { price: 5000, date: DAY, mandiCount: 1, minPrice: 4900, maxPrice: 5100, change: 1 },
      performance: { week: 0.14, month: null, year: 7.87 },
      nearestPerformance: { week: null, month: { percent: 0.62, date: '2026-06-23' }, year: null },
      yearRange: { low: 4637, high: 5000 },
    });
  });

  test('sums up all India, where the level has a change even when the spot has none', async () => {
    expect(await read('summary')).toMatchObject({
      varieties: ['', 'Red', 'White'],
      spot: { price: 5000, mandiCount: 1, change: null },
      level: { price: 5750, mandiCount: 2 },
      performance: { month: null },
      levelPerformance: { month: 15.72 },
    });
    expect((await read('summary?variety=')).spot).toMatchObject({ price: 6000, date: '2026-07-22' });
  });

  test.each(['', 'variety=red'])('charts 30 days and leads on to the days before (%s)', async (selection) => {
    const month = await read(`chart?days=30&${selection}`);
    expect(month.days).toHaveLength(30);
    expect(month.days.at(-1)).toBe(toDayNumber(DAY));
    expect(month.earlier).toBe('2026-06-23');
    const rest = await read(`chart?days=20000&to=${month.earlier}&${selection}`);
    expect([rest.days.length, rest.earlier]).toEqual([369, null]);
  });

  test('pages its history table, and exports all of it with names as text', async () => {
    const first = await read('history?limit=200');
    const second = await read(`history?limit=200&cursor=${first.nextCursor}`);
    expect(first.items[2]).toMatchObject({ date: '2026-07-22', modalPrice: 5749, mandiCount: 2, change: null });
    expect([second.items.length, second.nextCursor]).toEqual([199, null]);

    const lines = (await read(`history.csv?mandiId=${indore}`)).toString().trim().split('\r\n');
    expect(lines).toHaveLength(400);
    expect(lines[1]).toBe(`"'=Tur()",Indore,Red,2026-07-24,4900,5000,5100,,1,`);
  });

  test('lists its mandis, each at the median of its varieties', async () => {
    const first = await read('mandis?limit=1');
    expect(first.items).toMatchObject([{ name: 'Indore', date: DAY, price: 5000 }]);
    expect(await read(`mandis?cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ name: 'Kota', price: 6500, varieties: ['', 'White'] }],
      nextCursor: null,
    });
  });
});

test('a commodity with no prices has an empty summary, and an unknown one has none', async () => {
  expect(await user.get(`/commodities/${await addCommodity(server)}/summary`)).toMatchObject({
    spot: null,
    level: null,
    performance: { week: null, month: null, year: null },
  });
  expect((await user.request('GET', `/commodities/${indore}/summary`)).status).toBe(404);
});

describe('stored replies', () => {
  test('revalidate until their own content changes, and are never for visitors', async () => {
    const [id, mandiId] = [await addCommodity(server), await addMandi(server)];
    await loadPrices(server, [priceRow(id, mandiId, DAY, 2300)]);
    const path = `/prices/latest?mandiId=${mandiId}`;
    const { headers, body } = await user.request('GET', path);
    const revalidate = () => user.request('GET', path, undefined, { 'if-none-match': headers.get('etag') });
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(await user.get(path, undefined, { 'accept-encoding': 'identity' })).toEqual(body);
    expect((await server.visitor.request('GET', path)).status).toBe(401);

    await loadPrices(server, [priceRow(id, kota, DAY, 2400)]);
    expect((await revalidate()).status).toBe(304);
    const admin = await server.addUser({ staffRole: 'admin' });
    await admin.patch(`/mandis/${mandiId}`, { name: 'Mhow' });
    expect(await revalidate()).toMatchObject({ status: 200, body: { items: [{ mandiName: 'Mhow' }] } });
  });

  test("show another server's write on the very next read", async () => {
    const second = await startTestServer({ environment: { DATABASE_URL: server.environment.DATABASE_URL } });
    const reader = new ApiClient(second.url, user.token);
    const id = await addCommodity(server);
    const seen = [];
    for (const rupees of [2300, 2310, 2320]) {
      await loadPrices(server, [priceRow(id, indore, DAY, rupees)]);
      seen.push((await reader.get(`/prices/latest?commodityId=${id}`)).items[0].modalPrice);
      seen.push((await reader.get(`/commodities/${id}/summary`)).spot.price);
    }
    await second.close();
    expect(seen).toEqual([2300, 2300, 2310, 2310, 2320, 2320]);
  });
});
