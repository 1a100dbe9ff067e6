import { beforeEach, expect, test } from 'vitest';

import { addUsers, agreeDeal, alertKinds, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
let owner, bidder, rival, trade;

beforeEach(async () => {
  [owner, bidder, rival] = await addUsers(server, 3);
  trade = await postTrade(owner, { quantity: 100 });
});

const accept = (user, offer) => outcomeOf(user.request('POST', `/offers/${offer.id}/accept`));

test('the owner hears of a first offer without subscribing', async () => {
  const socket = await owner.socket();
  const offer = await makeOffer(bidder, trade);
  expect(offer).toMatchObject({ price: 5500, quantity: 100, fromUserId: bidder.id });
  expect(await socket.next('offer.created')).toMatchObject({ tradeId: trade.id, offer });
  expect(await socket.next('trade.updated')).toMatchObject({ tradeId: trade.id, status: 'negotiating' });
  expect((await owner.get('/alerts')).items).toMatchObject([
    { body: 'Test Trader offers ₹5,500/qtl for 100 qtl', link: `/negotiations/${offer.negotiationId}` },
  ]);
});

test('accepting a counter for part of the trade agrees all of it and turns the others down', async () => {
  const losing = await makeOffer(rival, trade);
  const { negotiationId } = await makeOffer(bidder, trade, { price: 5400, quantity: 30 });
  const counter = await makeOffer(owner, trade, { negotiationId, price: 5550 });
  expect(await bidder.post(`/offers/${counter.id}/accept`)).toMatchObject({
    status: 'agreed',
    agreedPrice: 5550,
    agreedQuantity: 30,
    counterpartyId: bidder.id,
    deal: { negotiationId, contact: owner.user.contact },
  });
  expect(await rival.get(`/trades/${trade.id}`)).toMatchObject({
    canOffer: false,
    negotiations: [{ status: 'rejected' }],
  });
  expect(await accept(owner, losing)).toBe('409 trade_already_agreed');
  expect(await alertKinds(owner)).toContain('deal_agreed');
  expect(await alertKinds(bidder)).toEqual(['offer_received']);
});

test("only the other side's newest offer can be accepted, and a message replaces none", async () => {
  const first = await makeOffer(bidder, trade);
  const second = await makeOffer(bidder, trade, { price: 5300 });
  const message = await makeOffer(bidder, trade, { message: 'Final' });
  expect(message).toMatchObject({ negotiationId: first.negotiationId, price: null, quantity: null });
  expect(await accept(owner, first)).toBe('409 offer_replaced');
  expect(await accept(owner, message)).toBe('409 offer_is_message');
  expect(await accept(bidder, second)).toBe('409 offer_is_own');
  expect(await accept(rival, second)).toBe('404 not_found');
  expect(await accept(owner, second)).toBe('200');
});

test("nobody bids on their own trade or writes in another's thread", async () => {
  const { negotiationId } = await makeOffer(bidder, trade);
  await expect(makeOffer(owner, trade)).rejects.toThrow('offer_on_own_trade');
  await expect(makeOffer(rival, trade, { negotiationId, price: 1 })).rejects.toThrow('not_found');
  await expect(makeOffer(rival, await postTrade(rival), { negotiationId, price: 1 })).rejects.toThrow('not_found');
});

test('a new price leaves offers standing, and new terms do not', async () => {
  const offer = await makeOffer(bidder, trade);
  const repriced = await owner.patch(`/trades/${trade.id}`, { pricePerUnit: 5580, validUntil: server.today() });
  expect(repriced.negotiations[0].latestOffer.lapsed).toBe(false);

  await owner.patch(`/trades/${trade.id}`, { moisturePct: 14 });
  expect(await accept(owner, offer)).toBe('409 offer_lapsed');
  expect(await alertKinds(bidder)).toEqual(['offer_lapsed', 'trade_repriced']);
  await expect(makeOffer(bidder, trade, { price: 1, termsVersion: trade.termsVersion })).rejects.toThrow(
    'terms_changed',
  );
  expect(await accept(owner, await makeOffer(bidder, trade))).toBe('200');
});

test.each([
  ['reject', 'rejected', () => [owner, bidder]],
  ['withdraw', 'withdrawn', () => [bidder, owner]],
])('%s ends one thread, and the bidder may start another', async (verb, status, sides) => {
  const [actor, other] = sides();
  const offer = await makeOffer(bidder, trade);
  expect(await actor.post(`/negotiations/${offer.negotiationId}/${verb}`)).toMatchObject({
    status,
    canWrite: false,
    trade: { status: 'negotiating' },
  });
  expect(await alertKinds(other)).toContain(`negotiation_${status}`);
  expect(await accept(owner, offer)).toBe('409 negotiation_ended');
  expect((await makeOffer(bidder, trade)).negotiationId).not.toBe(offer.negotiationId);
});

test('a retried offer returns the first, even once the trade is agreed', async () => {
  const send = ({ id }) => bidder.post(`/trades/${id}/offers`, { price: 5500 }, { 'Idempotency-Key': 'once' });
  const [first, again] = await Promise.all([send(trade), send(trade)]);
  await owner.post(`/offers/${first.id}/accept`);
  expect([again, await send(trade)]).toEqual([first, first]);
  await expect(send(await postTrade(owner))).rejects.toThrow('idempotency_key_reused');
});

test('the parties to a deal can still write, but not bargain', async () => {
  const { deal } = await agreeDeal(owner, bidder, trade);
  expect(await makeOffer(bidder, trade, { message: 'Truck at 6' })).toMatchObject({
    negotiationId: deal.negotiationId,
  });
  await expect(makeOffer(bidder, trade, { price: 5000 })).rejects.toThrow('trade_already_agreed');
  await expect(makeOffer(rival, trade, { message: 'Any left?' })).rejects.toThrow('trade_already_agreed');
});

test('the best bid for the owner comes first', async () => {
  const wanted = await postTrade(owner, { side: 'buy' });
  for (const [posted, best] of [
    [trade, 5700],
    [wanted, 5400],
  ]) {
    await makeOffer(bidder, posted, { price: 5400 });
    await makeOffer(rival, posted, { price: 5700 });
    expect((await owner.get(`/trades/${posted.id}`)).negotiations[0].latestOffer.price).toBe(best);
  }
});

test('reading up to an entry leaves the later ones unread', async () => {
  const { negotiationId, position } = await makeOffer(bidder, trade);
  await makeOffer(bidder, trade, { message: 'Cash' });
  await owner.post(`/negotiations/${negotiationId}/read`, { position });
  expect(await owner.get(`/negotiations/${negotiationId}`)).toMatchObject({ unread: 1, myParty: 'owner' });
});
