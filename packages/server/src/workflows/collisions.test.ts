// Acts of different features that reach for the same rows at the same moment.
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { queueBehind, tradeLock } from '#test/locks';
import { addUsers, agreeDeal, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer({ database: 'postgres' });
let admin, owner, bidder, trade;

beforeEach(async () => {
  admin = await server.addUser({ staffRole: 'admin' });
  [owner, bidder] = await addUsers(server, 2);
  trade = await postTrade(owner);
});

function collide(lock, ...requests) {
  const acts = requests.map(
    ([user, ...request]) =>
      () =>
        outcomeOf(user.request(...request)),
  );
  return queueBehind(server.platform, lock, acts);
}

test('a deletion completes while the other party marks the deal delivered', async () => {
  await agreeDeal(owner, bidder, trade);
  const { id } = await owner.post('/deletion-requests');
  expect(
    await collide(
      tradeLock(trade.id),
      [bidder, 'POST', `/trades/${trade.id}/delivered`],
      [admin, 'POST', `/deletion-requests/${id}/complete`],
    ),
  ).toEqual([expect.stringMatching(/^(200|409 deal_not_agreed)$/), '200']);
  expect(await bidder.get(`/trades/${trade.id}`)).toMatchObject({ status: 'closed', owner: { name: 'Deleted user' } });
});

test('a report is upheld while its subject edits the trade', async () => {
  const { id } = await bidder.post('/reports', { userId: owner.id, tradeId: trade.id, reason: 'spam' });
  expect(
    await collide(
      tradeLock(trade.id),
      [admin, 'POST', `/reports/${id}/decision`, { status: 'upheld', remedies: ['close_trade', 'suspend_user'] }],
      [owner, 'PATCH', `/trades/${trade.id}`, { pricePerUnit: 1 }],
    ),
  ).toEqual(['200', expect.stringMatching(/^(200|403 not_allowed)$/)]);
  expect(await admin.get(`/users/${owner.id}/account`)).toMatchObject({ suspended: true, liveTrades: 0 });
});

test('a first offer does not slip past a block', async () => {
  await collide(
    sql`lock table offers in share mode`,
    [bidder, 'POST', `/trades/${trade.id}/offers`, { price: 1 }],
    [owner, 'PUT', `/blocks/${bidder.id}`],
  );
  expect((await owner.get(`/trades/${trade.id}`)).negotiations).toMatchObject([{ status: 'withdrawn' }]);
});
