import { beforeAll, describe, expect, test } from 'vitest';

import { allPages, foundOrganisation, itemsAt } from '#test/people';
import { addMandi, loadPrices, priceRow } from '#test/prices';
import { addUsers, agreeDeal, commodityId, completeDeal, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();

async function cast() {
  const [admin, outsider] = await addUsers(server, 2);
  const member = await server.addUser({ name: 'Test Buyer' });
  await foundOrganisation(admin, [member]);
  return { admin, member, outsider };
}

test('open volume converts units, keeps buy, sell and litres apart, and counts only what is still live', async () => {
  server.setTime('2026-03-01T06:00:00Z');
  const { admin, member, outsider } = await cast();
  await postTrade(admin, { quantity: 20, unit: 'tonne', pricePerUnit: 56_000 });
  await makeOffer(outsider, await postTrade(member, { quantity: 50 }));
  await postTrade(member, { quantity: 500, unit: 'kg', pricePerUnit: 56 });
  await postTrade(admin, { side: 'buy', quantity: 7 });
  await postTrade(admin, { commodity: 'Milk', quantity: 90, unit: 'litre', pricePerUnit: 50 });
  await agreeDeal(member, outsider, await postTrade(member));
  await postTrade(member, { validUntil: '2026-03-01' });
  await postTrade(outsider);
  server.setTime('2026-03-02T06:00:00Z');

  expect(await itemsAt(admin, '/organisation/open-volume')).toEqual([
    { commodityId: await commodityId(admin, 'Mustard'), unit: 'quintal', buy: 7, sell: 255, trades: 4 },
    { commodityId: await commodityId(admin, 'Milk'), unit: 'litre', buy: 0, sell: 90, trades: 1 },
  ]);
  expect(await itemsAt(member, '/organisation/open-volume')).toMatchObject([{ buy: 0, sell: 55, trades: 2 }]);

  const countsSeenBy = async (reader) =>
    (await reader.get('/organisation')).members.map(({ openTrades }) => openTrades);
  expect(await countsSeenBy(admin)).toEqual([3, 2]);
  expect(await countsSeenBy(member)).toEqual([0, 2]);
});

test("an admin pages through everyone's trades, and a member through their own whatever they ask for", async () => {
  const { admin, member } = await cast();
  const posted = [];
  for (const owner of [admin, member, admin, member, member]) posted.unshift(await postTrade(owner));
  const seenBy = async (reader, filter = '') =>
    (await allPages(reader, `/organisation/deals?limit=2${filter}`)).map(({ tradeId }) => tradeId);
  const idsOf = ({ id }) => posted.filter(({ ownerId }) => ownerId === id).map((trade) => trade.id);

  expect(await seenBy(admin)).toEqual(posted.map(({ id }) => id));
  expect(await seenBy(admin, `&memberId=${admin.id}`)).toEqual(idsOf(admin));
  expect(await seenBy(member)).toEqual(idsOf(member));
  expect(await seenBy(member, `&memberId=${admin.id}`)).toEqual([]);
});

test("offers show from the organisation's side, and a lost one never shows the winner's terms", async () => {
  const { admin, member, outsider } = await cast();
  const lost = await postTrade(outsider);
  await makeOffer(member, lost, { price: 5400, quantity: 30 });
  await agreeDeal(outsider, await server.addUser(), lost, { price: 5590 });
  await agreeDeal(outsider, member, await postTrade(outsider, { side: 'buy' }), { price: 5700 });

  expect(await itemsAt(admin, '/organisation/deals?origin=offered')).toMatchObject([
    { memberName: 'Test Buyer', side: 'sell', status: 'agreed', pricePerUnit: 5700, quantity: 50 },
    { memberName: 'Test Buyer', side: 'buy', status: 'rejected', pricePerUnit: 5400, quantity: 30 },
  ]);
});

describe('turnover', () => {
  let admin, member, mustard;
  const turnover = (query) => itemsAt(admin, `/organisation/turnover?${query}`);

  beforeAll(async () => {
    server.setTime('2026-03-31T23:50:00+05:30');
    const people = await cast();
    const { outsider } = people;
    ({ admin, member } = people);
    mustard = await commodityId(admin, 'Mustard');
    await completeDeal(outsider, member, await postTrade(outsider), { price: 4000 });

    server.setTime('2026-04-01T00:10:00+05:30');
    await completeDeal(outsider, member, await postTrade(outsider), { price: 4900, quantity: 30 });
    await agreeDeal(outsider, member, await postTrade(outsider, { commodity: 'Maize' }), { price: 2000, quantity: 10 });

    server.setTime('2026-04-20T12:00:00+05:30');
    const inKg = await postTrade(admin, { side: 'buy', quantity: 1000, unit: 'kg', pricePerUnit: 60 });
    await agreeDeal(admin, outsider, inKg, { price: 61 });
    await agreeDeal(admin, outsider, await postTrade(admin), { price: 6300, quantity: 10.01 });
    const cancelled = await agreeDeal(admin, outsider, await postTrade(admin));
    for (const party of [admin, outsider]) await party.post(`/trades/${cancelled.id}/cancellation`);

    const mandi = await addMandi(server);
    await loadPrices(server, [
      priceRow(mustard, mandi, '2026-04-01', 5000),
      priceRow(mustard, mandi, '2026-04-18', 6000),
    ]);
  });

  test("weights prices by quantity, against the level of each deal's own day in India", async () => {
    expect(await turnover('from=2026-04-01&to=2026-04-20')).toMatchObject([
      // 30 q at 4,900 against 5,000, and 10 q at 6,100 against 6,000.
      {
        commodityId: mustard,
        side: 'buy',
        deals: 2,
        agreedQuantity: 40,
        deliveredQuantity: 30,
        value: 208_000,
        averagePrice: 5200,
        mandiLevel: 5250,
        percentFromLevel: -0.95,
      },
      { commodityId: mustard, side: 'sell', deals: 1, value: 63_063, averagePrice: 6300, percentFromLevel: 5 },
      { side: 'buy', averagePrice: 2000, comparedDeals: 0, mandiLevel: null, percentFromLevel: null },
    ]);
  });

  test("a member's row spans commodities, so it has no average price and compares only deals that have a level", async () => {
    expect(await turnover(`from=2026-04-01&to=2026-04-30&by=member&memberId=${member.id}`)).toMatchObject([
      {
        memberName: 'Test Buyer',
        deals: 2,
        value: 167_000,
        averagePrice: null,
        comparedDeals: 1,
        percentFromLevel: -2,
      },
    ]);
  });

  test('within one commodity, members have an average price', async () => {
    expect(await turnover(`from=2026-03-31&to=2026-03-31&by=member&commodityId=${mustard}`)).toMatchObject([
      { memberId: member.id, deals: 1, averagePrice: 4000, mandiLevel: null },
    ]);
  });

  test('a period cannot run backwards', async () => {
    expect(await outcomeOf(admin.request('GET', '/organisation/turnover?from=2026-04-02&to=2026-04-01'))).toBe(
      '400 report_period_reversed',
    );
  });
});
