import { beforeEach, expect, test } from 'vitest';

import { addDays } from '@tarazu/domain/days';
import { itemsAt } from '#test/people';
import { addUsers, alertKinds, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
let owner, bidder, trade, offer, thread;

beforeEach(async () => {
  [owner, bidder] = await addUsers(server, 2);
  trade = await postTrade(owner);
  offer = await makeOffer(bidder, trade, { price: 5000 });
  thread = `/negotiations/${offer.negotiationId}`;
});

const counter = (price) => makeOffer(owner, trade, { negotiationId: offer.negotiationId, price });
const unread = async (user) => (await user.get('/alerts/unread')).count;

test('an offer that came meanwhile is not rejected unseen, though a message stops nothing', async () => {
  await makeOffer(bidder, trade, { price: 5600 });
  expect(await outcomeOf(owner.request('POST', `${thread}/reject?position=1`))).toBe('409 offer_replaced');
  await makeOffer(bidder, trade, { message: 'Well?' });
  expect(await owner.post(`${thread}/reject?position=2`)).toMatchObject({ status: 'rejected' });
});

test('nor does a withdrawal throw away a counter unseen', async () => {
  await counter(5050);
  expect(await outcomeOf(bidder.request('POST', `${thread}/withdraw?position=1`))).toBe('409 offer_replaced');
});

test.each([
  ['countered', () => counter(5400)],
  ['accepted', () => owner.post(`/offers/${offer.id}/accept`)],
  ['rejected', () => owner.post(`${thread}/reject`)],
  ['read in its thread', () => owner.post(`${thread}/read`, { position: 1 })],
  ['ended with its trade', () => owner.post(`/trades/${trade.id}/close`)],
])('the alert of an offer that is %s is read, and no other', async (_, answer) => {
  await makeOffer(bidder, await postTrade(owner));
  expect(await unread(owner)).toBe(2);
  await answer();
  expect(await unread(owner)).toBe(1);
});

test('a bidder hears once that the price or the last day has changed, and that the offer stands', async () => {
  const path = `/trades/${trade.id}`;
  await bidder.put(`${path}/watch`);
  await owner.patch(path, { pricePerUnit: 5900 });
  expect(await itemsAt(bidder, '/alerts')).toMatchObject([
    { link: thread, body: 'Now ₹5,900/qtl, was ₹5,600/qtl. The last offer in your negotiation still stands' },
  ]);

  await owner.patch(path, { validUntil: addDays(trade.validUntil, 20) });
  await owner.patch(path, { pricePerUnit: 5800, grade: 'A' });
  expect(await alertKinds(bidder)).toEqual(['offer_lapsed', 'trade_redated', 'trade_repriced', 'watch_price_changed']);
});
