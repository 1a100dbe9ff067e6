import { beforeEach, describe, expect, test } from 'vitest';

import { enterPhoneDeal } from '#test/deals';
import { itemsAt } from '#test/people';
import {
  addOrganisation,
  addUsers,
  agreeDeal,
  alertKinds,
  commodityId,
  makeOffer,
  outcomeOf,
  postTrade,
} from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
let owner, bidder, watcher;

beforeEach(async () => {
  server.setTime('2026-03-10T12:00+05:30');
  [owner, bidder, watcher] = await addUsers(server, 3);
});

test('a new unit restates the figures that the edit leaves out', async () => {
  const { id } = await postTrade(owner, { inParts: true, minQuantity: 5 });
  expect(await owner.patch(`/trades/${id}`, { unit: 'kg' })).toMatchObject({
    quantity: 5000,
    minQuantity: 500,
    pricePerUnit: 56,
    previousPrice: null,
  });
  expect(await owner.patch(`/trades/${id}`, { unit: 'tonne', quantity: 2000 })).toMatchObject({
    quantity: 2000,
    pricePerUnit: 56_000,
  });
  expect(await outcomeOf(owner.request('PATCH', `/trades/${id}`, { unit: 'kg' }))).toMatch('number_too_large');
});

test('those who watch or have asked about a trade hear when its side or commodity changes', async () => {
  const trade = await postTrade(owner);
  await watcher.put(`/trades/${trade.id}/watch`);
  await makeOffer(bidder, trade, { message: 'Is it new crop?' });
  await owner.patch(`/trades/${trade.id}`, { side: 'buy' });
  await owner.patch(`/trades/${trade.id}`, { commodityId: await commodityId(owner, 'Wheat') });
  expect(await alertKinds(watcher)).toEqual(['watch_transformed', 'watch_transformed']);
  expect(await alertKinds(bidder)).toEqual(['trade_transformed', 'trade_transformed']);
});

test('a watcher hears when a trade vanishes with its owner', async () => {
  await watcher.put(`/trades/${(await postTrade(owner)).id}/watch`);
  await owner.post('/deletion-requests');
  expect(await itemsAt(watcher, '/alerts')).toMatchObject([{ kind: 'watch_vanished', link: '/watchlist' }]);
});

test.each([
  ['sell', 5500],
  ['buy', 5300],
])('My deals shows the best bid on a trade to %s, not the newest', async (side, best) => {
  const trade = await postTrade(owner, { side });
  for (const [index, price] of [5500, 5300, 5400].entries()) {
    server.setTime(`2026-03-10T13:0${index}+05:30`);
    await makeOffer(await server.addUser(), trade, { price });
  }
  expect(await itemsAt(owner, '/my-deals')).toMatchObject([{ negotiation: { latestOffer: { price: best } } }]);
});

describe("when a firm's member has their data deleted", () => {
  const terms = { variety: 'Sharbati', grade: 'A', paymentTerms: 'Half in advance' };

  test('the firm keeps its trades with their terms, and both it and the other side are told', async () => {
    const [firm, staff] = [await addOrganisation(server), await server.addUser({ staffRole: 'admin' })];
    const member = await server.addUser({ orgId: firm.orgId, orgRole: 'member' });
    const live = await postTrade(member, terms);
    const offer = await makeOffer(bidder, live);
    const deal = await agreeDeal(owner, member, await postTrade(owner));
    await enterPhoneDeal(member, { date: '2026-03-10', deliveredQuantity: 10 });

    const request = await member.post('/deletion-requests');
    expect(await alertKinds(firm)).toEqual(['deal_handed_over', 'deal_handed_over']);
    for (const opposite of [bidder, owner]) expect(await alertKinds(opposite)).toContain('party_replaced');

    await staff.post(`/deletion-requests/${request.id}/complete`);
    expect(await itemsAt(watcher, '/trades?q=sharbati')).toMatchObject([{ ...terms, ownerId: firm.id }]);
    expect(await firm.post(`/offers/${offer.id}/accept`)).toMatchObject({ status: 'agreed' });
    expect(await firm.get(`/trades/${deal.id}`)).toMatchObject({ status: 'agreed', myParty: 'counterparty' });
    expect(await itemsAt(firm, '/position/deals?scope=organisation')).toHaveLength(3);
  });
});
