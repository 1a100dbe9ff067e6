import { beforeAll, expect, test } from 'vitest';

import { addDays } from '@tarazu/domain/days';
import { allPages } from '#test/people';
import { addMandi, loadPrices, priceRow } from '#test/prices';
import { commodityId, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
const names = new Map();
let reader;

// Oldest first. The reader is in Indore.
const TRADES = {
  kilos: { unit: 'kg', quantity: 500, pricePerUnit: 57, variety: 'Pusa Bold' },
  tonnes: { unit: 'tonne', quantity: 20, pricePerUnit: 55_000, district: 'Dewas' },
  quintals: { state: 'Rajasthan', district: 'Kota', specsNote: 'Machine cleaned', onBehalfOf: 'Secretclient' },
  wheat: { commodity: 'Wheat', pricePerUnit: 3300, variety: 'Sharbati' },
  chana: { commodity: 'Chana', state: 'Maharashtra', district: 'Latur' },
  milk: { commodity: 'Milk', quantity: 50, pricePerUnit: 60 },
  wanted: { side: 'buy' },
};

beforeAll(async () => {
  const broker = await server.addUser({ roleType: 'broker' });
  reader = await server.addUser();
  for (const [name, fields] of Object.entries(TRADES)) names.set((await postTrade(broker, fields)).id, name);
  await broker.post(`/trades/${(await postTrade(broker)).id}/close`);
});

/** Reads two at a time, so that every list also crosses page ends. */
async function list(query) {
  const found = await allPages(reader, `/trades?${new URLSearchParams({ side: 'sell', limit: 2, ...query })}`);
  return found.map(({ id }) => names.get(id));
}

test.each([
  [{}, 'milk chana wheat quintals tonnes kilos'],
  [{ side: 'buy' }, 'wanted'],
  [{ state: 'Madhya Pradesh' }, 'milk wheat tonnes kilos'],
  [{ state: 'Madhya Pradesh', district: 'Dewas' }, 'tonnes'],
  [{ minQuantity: 51 }, 'tonnes'],
  [{ maxQuantity: 0.5, unit: 'tonne' }, 'kilos'],
  [{ minQuantity: 50, unit: 'litre' }, 'milk'],
  [{ maxPrice: 5500 }, 'wheat tonnes'],
  [{ minPrice: 56.5, maxPrice: 57, unit: 'kg' }, 'kilos'],
  [{ sort: 'price_low', state: 'Madhya Pradesh' }, 'wheat tonnes kilos milk'],
  [{ sort: 'price_high', q: 'mustard' }, 'kilos quintals tonnes'],
  [{ sort: 'nearest' }, 'milk wheat kilos tonnes chana quintals'],
  [{ q: 'चना' }, 'chana'],
  [{ q: 'GRAM' }, 'chana'],
  [{ q: 'गेहूँ' }, 'wheat'],
  [{ q: 'शरबती' }, 'wheat'],
  [{ q: 'sarson देवास' }, 'tonnes'],
  [{ q: 'pusabold' }, 'kilos'],
  [{ q: 'clean rajas' }, 'quintals'],
  [{ q: 'secretclient' }, ''],
  [{ q: "' | !(:*\\" }, ''],
])('%o lists "%s"', async (query, expected) => {
  expect((await list(query)).join(' ')).toBe(expected);
});

test('equal prices are neither repeated nor skipped between pages', async () => {
  expect((await list({ sort: 'price_low', minPrice: 5600, limit: 1 })).sort()).toEqual(['chana', 'kilos', 'quintals']);
});

test("a litre commodity's ranges are in litres", async () => {
  expect(await list({ commodityId: await commodityId(reader, 'Milk'), maxPrice: 60 })).toEqual(['milk']);
});

test("a card carries its variety's level at the nearest mandi, by name, unless that is old", async () => {
  const mandi = await addMandi(server);
  await loadPrices(server, [
    priceRow(await commodityId(reader, 'Mustard'), mandi, server.today(), 5650, { variety: 'Pusa bold' }),
    priceRow(await commodityId(reader, 'Mustard'), mandi, server.today(), 7000, { variety: 'Yellow' }),
    priceRow(await commodityId(reader, 'Wheat'), mandi, addDays(server.today(), -7), 2400, { variety: 'Sharbati' }),
  ]);
  expect((await reader.get('/trades?q=pusa')).items).toMatchObject([
    { standardPrice: 5700, mandiLevel: 5650, levelSource: { mandi: { id: mandi } } },
  ]);
  expect((await reader.get('/trades?q=sharbati')).items).toMatchObject([{ mandiLevel: null }]);
});

test('a made-up cursor is refused', async () => {
  expect(await outcomeOf(reader.request('GET', '/trades?cursor=abc'))).toBe('400 cursor_invalid');
});
