import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { closeTradeAsAdmin, strikeDeal } from '#features/trades';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { addOrganisation, agreeDeal, completeDeal, makeOffer, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
// It is still 23 July in UTC.
const NOW = '2026-07-24T04:30:00+05:30';
let commodityId, seller, buyer;

beforeEach(async () => {
  server.setTime(NOW);
  [commodityId, seller, buyer] = await Promise.all([addCommodity(server), server.addUser(), server.addUser()]);
});

const discover = () => buyer.get(`/commodities/${commodityId}/discovery`);

async function deal(price, { owner = seller, bidder = buyer, agree = agreeDeal, ...fields } = {}) {
  return agree(owner, bidder, await postTrade(owner, { commodityId, pricePerUnit: price + 1, ...fields }), { price });
}

test('with nothing in the week, both sides are empty and not zero', async () => {
  expect(await discover()).toEqual({
    from: '2026-07-18',
    to: '2026-07-24',
    unit: 'quintal',
    mandiMedian: null,
    mandiPriceCount: 0,
    mandiCount: 0,
    mandiSpread: null,
    dealMedian: null,
    dealCount: 0,
    dealSpread: null,
    bands: [],
    states: [],
  });
});

test('the mandi side is the median of every modal price of today and the six days before', async () => {
  const [indore, kota] = [await addMandi(server), await addMandi(server, { state: 'Rajasthan', district: 'Kota' })];
  await loadPrices(server, [
    priceRow(commodityId, indore, '2026-07-17', 1000),
    priceRow(commodityId, indore, '2026-07-18', 5000),
    priceRow(commodityId, indore, '2026-07-24', 5100, { variety: 'Desi' }),
    priceRow(commodityId, indore, '2026-07-24', 9000, { variety: 'Kabuli' }),
    priceRow(commodityId, kota, '2026-07-20', 5201),
    priceRow(await addCommodity(server), kota, '2026-07-20', 300),
  ]);
  expect(await discover()).toMatchObject({
    mandiMedian: 5150.5,
    mandiPriceCount: 4,
    mandiCount: 2,
    mandiSpread: { low: 5000, lowerQuartile: 5050, upperQuartile: 7100.5, high: 9000 },
    states: [
      { state: 'Rajasthan', median: 5201, mandiCount: 1 },
      { state: 'Madhya Pradesh', median: 5100, mandiCount: 1 },
    ],
  });

  await loadPrices(server, [priceRow(commodityId, kota, '2026-07-20', 5300)]);
  const corrected = await discover();
  expect(corrected.mandiMedian).toBe(5200);
  expect(corrected.bands[0]).toEqual({ from: 5000, to: 5500, mandiPrices: 3, deals: 0 });
});

test('the deal side converts units, and counts agreed and completed trades at the agreed price', async () => {
  await deal(56, { unit: 'kg' });
  await deal(57, { unit: 'kg', agree: completeDeal });
  await deal(5500);
  await makeOffer(buyer, await postTrade(seller, { commodityId }), { price: 100 });
  expect(await discover()).toMatchObject({ dealMedian: 5600, dealCount: 3, dealSpread: { low: 5500, high: 5700 } });
});

test("a deal counts by India's day of its agreement, not of its delivery", async () => {
  server.setTime('2026-07-17T23:50:00+05:30');
  const tooEarly = await deal(1000);
  server.setTime('2026-07-18T00:00:00+05:30');
  await deal(2000);
  server.setTime(NOW);
  for (const party of [seller, buyer]) await party.post(`/trades/${tooEarly.id}/delivered`);
  expect(await discover()).toMatchObject({ dealMedian: 2000, dealCount: 1 });
});

test('deals inside one organisation, struck or cancelled are left out', async () => {
  const [mill, feedCompany] = [await addOrganisation(server), await addOrganisation(server)];
  const member = ({ orgId }) => server.addUser({ orgId, orgRole: 'member' });
  await deal(9000, { owner: await member(mill), bidder: await member(mill) });
  await deal(5000, { owner: await member(mill), bidder: await member(feedCompany) });
  await deal(5200, { owner: await member(mill) });

  const [struck, cancelled] = [await deal(9100), await deal(9200)];
  const { platform } = server;
  await platform.transaction((tx) => strikeDeal({ platform, tx }, struck.id));
  await platform.transaction((tx) => closeTradeAsAdmin({ platform, tx }, cancelled.id));
  expect(await discover()).toMatchObject({ dealMedian: 5100, dealCount: 2 });
});

test('a litre commodity stays in litres', async () => {
  commodityId = await addCommodity(server, { unit: 'litre' });
  await deal(54.5, { unit: 'litre' });
  expect(await discover()).toMatchObject({ unit: 'litre', dealMedian: 54.5 });
});

test('needs a sign-in and a known commodity', async () => {
  const status = async (client, id) => (await client.request('GET', `/commodities/${id}/discovery`)).status;
  expect(await status(server.visitor, commodityId)).toBe(401);
  expect(await status(buyer, randomUUID())).toBe(404);
  expect(await status(buyer, 'wheat')).toBe(400);
});
