import { afterEach, expect, test } from 'vitest';

import { addUsers, agreeDeal, alertKinds, commodityId, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
afterEach(() => server.setTime());

test('four fields are enough to post, and the rest have defaults', async () => {
  server.setTime('2026-03-09T19:00:00Z');
  const owner = await server.addUser();
  expect(await postTrade(owner, { status: 'agreed', variety: ' ' })).toMatchObject({
    status: 'open',
    ownerId: owner.id,
    unit: 'quintal',
    variety: null,
    state: 'Madhya Pradesh',
    district: 'Indore',
    deliveryTerms: 'ex_warehouse',
    paymentTerms: 'On delivery',
    validUntil: '2026-03-17',
  });
});

test.each([
  [{ validUntil: '2026-03-09' }, 'validity_out_of_range'],
  [{ validUntil: '2026-06-09' }, 'validity_out_of_range'],
  [{ unit: 'litre' }, 'unit_mismatch'],
  [{ commodity: 'Milk', unit: 'kg' }, 'unit_mismatch'],
  [{ state: 'Punjab' }, 'district_not_in_state'],
  [{ onBehalfOf: 'A client' }, 'brokers_only'],
])('on 10 March, %o is refused as %s', async (fields, code) => {
  server.setTime('2026-03-09T19:00:00Z');
  await expect(postTrade(await server.addUser(), fields)).rejects.toThrow(code);
});

test('retries of a post, even at the same moment, make one trade', async () => {
  const owner = await server.addUser();
  const input = { side: 'buy', commodityId: await commodityId(owner, 'Wheat'), quantity: 1, pricePerUnit: 2500 };
  const replies = await Promise.all([1, 2, 3].map(() => owner.post('/trades', input, { 'Idempotency-Key': 'once' })));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect((await owner.get(`/trades?ownerId=${owner.id}`)).items).toHaveLength(1);
});

test('an edit changes what it names, and null clears a field', async () => {
  const owner = await server.addUser();
  const trade = await postTrade(owner, { variety: 'Black', moisturePct: 8, grade: 'FAQ' });
  expect(await owner.patch(`/trades/${trade.id}`, { pricePerUnit: 5550.5, moisturePct: 0, grade: null })).toMatchObject(
    {
      pricePerUnit: 5550.5,
      previousPrice: 5600,
      variety: 'Black',
      moisturePct: 0,
      grade: null,
    },
  );
});

test('only the owner edits or closes, and only while the trade is live', async () => {
  const [owner, other] = await addUsers(server, 2);
  const trade = await postTrade(owner);
  const attempts = (user) =>
    Promise.all([
      outcomeOf(user.request('PATCH', `/trades/${trade.id}`, { quantity: 1 })),
      outcomeOf(user.request('POST', `/trades/${trade.id}/close`)),
    ]);
  expect(await attempts(other)).toEqual(['403 not_allowed', '403 not_allowed']);
  await agreeDeal(owner, other, trade);
  expect(await attempts(owner)).toEqual(['409 trade_already_agreed', '409 trade_already_agreed']);
});

test('side, commodity and unit lock at the first offer, and not at a question', async () => {
  const [owner, bidder] = await addUsers(server, 2);
  const trade = await postTrade(owner);
  await makeOffer(bidder, trade, { message: 'Is it bagged?' });
  expect(await owner.patch(`/trades/${trade.id}`, { unit: 'tonne' })).toMatchObject({ status: 'open', unit: 'tonne' });
  await makeOffer(bidder, trade);
  const { body } = await owner.request('PATCH', `/trades/${trade.id}`, { side: 'buy' });
  expect(body).toMatchObject({ code: 'term_locked', field: 'side' });
});

test('closing ends every thread and tells the bidders, not the owner', async () => {
  const [owner, bidder] = await addUsers(server, 2);
  const trade = await postTrade(owner);
  await makeOffer(bidder, trade);
  expect(await owner.post(`/trades/${trade.id}/close`)).toMatchObject({
    status: 'closed',
    negotiations: [{ status: 'rejected', endedBy: null, unread: 0 }],
  });
  expect(await alertKinds(bidder)).toEqual(['trade_gone']);
  expect(await alertKinds(owner)).toEqual(['offer_received']);
  await expect(makeOffer(bidder, trade)).rejects.toThrow('trade_closed');
});
