import { beforeEach, expect, test } from 'vitest';

import { answerRecord, deliverTruck, enterPhoneDeal, proposeSettlement } from '#test/deals';
import { allPages, itemsAt } from '#test/people';
import { addMandi, loadPrices, priceRow } from '#test/prices';
import { addOrganisation, addUsers, agreeDeal, completeDeal, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
const date = '2026-03-10';
const MAIZE = { commodity: 'Maize', side: 'buy', quantity: 500, unit: 'tonne', pricePerUnit: 22_000, inParts: true };
let admin, member, colleague, seller, other;

beforeEach(async () => {
  server.setTime(`${date}T12:00+05:30`);
  admin = await addOrganisation(server);
  [member, colleague] = await Promise.all([1, 2].map(() => server.addUser({ orgId: admin.orgId, orgRole: 'member' })));
  [seller, other] = await addUsers(server, 2);
});

const positionOf = (user, query = '') => itemsAt(user, `/position?unit=tonne&${query}`);
const FIRMS = 'scope=organisation';

test('listings, parts, bids and deals by phone add up in one unit, with buying and selling apart', async () => {
  const listing = await postTrade(member, { ...MAIZE, moisturePct: 14 });
  const part = await agreeDeal(member, seller, listing, { price: 22_000, quantity: 100 });
  await agreeDeal(member, other, listing, { price: 22_200, quantity: 150 });
  expect(await positionOf(member)).toMatchObject([
    { side: 'buy', wantedQuantity: 500, agreedQuantity: 250, pendingQuantity: 250, averagePrice: 22_120, payable: 0 },
  ]);

  await deliverTruck(seller, member, part, { loadedQuantity: 60, receivedQuantity: 59.5, moisturePct: 15 });
  await answerRecord(member, 'confirm', await proposeSettlement(seller, part, 22_500));
  await completeDeal(
    other,
    colleague,
    await postTrade(other, { commodity: 'Maize', quantity: 500, unit: 'kg', pricePerUnit: 23 }),
    { price: 23 },
  );
  await enterPhoneDeal(colleague, { date, quantity: 50, unit: 'quintal', pricePerUnit: 2100, deliveredQuantity: 20 });

  // 60 + 150 + 0.5 + 5 t for 47,66,500. The truck is 13,09,000 less 1%, less 20,000 on the 40 t that were settled.
  expect(await positionOf(admin, FIRMS)).toMatchObject([
    {
      wantedQuantity: 465.5,
      agreedQuantity: 215.5,
      deliveredQuantity: 62,
      pendingQuantity: 153,
      averagePrice: 22_118.33,
      payable: 1_275_910 + 11_500 + 42_000,
    },
  ]);
  expect(await positionOf(seller)).toMatchObject([{ side: 'sell', agreedQuantity: 60, payable: 1_275_910 }]);
  expect(await positionOf(colleague, FIRMS)).toMatchObject([{ agreedQuantity: 5.5 }]);
  expect(await itemsAt(admin, `/organisation/turnover?from=${date}&to=${date}`)).toMatchObject([
    { agreedQuantity: 2105, deliveredQuantity: 600 },
  ]);

  const deals = await allPages(admin, `/position/deals?${FIRMS}&limit=1`);
  expect(deals.map(({ pendingQuantity }) => pendingQuantity > 0)).toEqual([true, true, false, false]);
});

test("a position is in the unit of its trades, beside the nearest mandi's price", async () => {
  const { commodityId } = await postTrade(member, MAIZE);
  await loadPrices(server, [priceRow(commodityId, await addMandi(server), date, 2150)]);
  expect(await itemsAt(member, '/position')).toMatchObject([
    { unit: 'tonne', wantedQuantity: 500, nearby: { price: 21_500, date } },
  ]);
  expect(await itemsAt(member, '/position?unit=kg')).toMatchObject([
    { wantedQuantity: 500_000, nearby: { price: 21.5 } },
  ]);
});

test('a period leaves out finished deals, and never what is pending', async () => {
  await completeDeal(seller, other, await postTrade(seller));
  await agreeDeal(seller, other, await postTrade(seller, { quantity: 30 }));
  await enterPhoneDeal(other, { date, commodity: 'Mustard', deliveredQuantity: 4, closed: true });
  expect(await positionOf(other, `from=${date}&to=${date}`)).toMatchObject([
    { agreedQuantity: 12, pendingQuantity: 3 },
  ]);
  expect(await positionOf(other, 'from=2026-03-11')).toMatchObject([{ agreedQuantity: 3 }]);
});

test("what a broker trades for a client is not the broker's position", async () => {
  const broker = await server.addUser({ roleType: 'broker' });
  await agreeDeal(broker, other, await postTrade(broker, { onBehalfOf: 'A client' }));
  await agreeDeal(seller, broker, await postTrade(seller), { price: 5500, onBehalfOf: 'A client' });
  expect(await positionOf(broker)).toEqual([]);
});

test("a deal by phone is changed only by its author and their org admins, and stays the firm's", async () => {
  const deal = await enterPhoneDeal(member, { date });
  const tryTo = (method, user) =>
    outcomeOf(
      user.request(method, `/phone-deals/${deal.id}`, method === 'PUT' ? { ...deal, deliveredQuantity: 4 } : undefined),
    );
  for (const outsider of [colleague, seller]) {
    expect([await tryTo('PUT', outsider), await tryTo('DELETE', outsider)]).toEqual(['404 not_found', '404 not_found']);
  }
  expect([await tryTo('PUT', member), await tryTo('PUT', admin)]).toEqual(['200', '200']);

  await member.post('/organisation/leave', {});
  expect(await tryTo('DELETE', member)).toBe('404 not_found');
  expect(await positionOf(admin, FIRMS)).toMatchObject([{ agreedQuantity: 10, pendingQuantity: 6 }]);
  expect(await outcomeOf(member.request('GET', `/position?${FIRMS}`))).toBe('403 not_allowed');
});

test("an org admin's panel hears of each change that a member makes", async () => {
  const socket = await admin.socket();
  const heard = () => socket.events.filter(({ type }) => type === 'position.changed').length;
  async function expectHeard(act) {
    const before = heard();
    const result = await act();
    await expect.poll(heard).toBeGreaterThan(before);
    return result;
  }
  const listing = await expectHeard(() => postTrade(member, MAIZE));
  await expectHeard(() => enterPhoneDeal(member, { date }));
  const part = await expectHeard(() => agreeDeal(member, seller, listing, { quantity: 100 }));
  await expectHeard(() => deliverTruck(seller, member, part, { loadedQuantity: 20 }));
});
