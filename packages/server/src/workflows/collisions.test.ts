// Acts of different features that reach for the same rows at the same moment.
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { addUsers, agreeDeal, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer({ database: 'postgres' });
let admin, owner, bidder, trade;

beforeEach(async () => {
  admin = await server.addUser({ staffRole: 'admin' });
  [owner, bidder] = await addUsers(server, 2);
  trade = await postTrade(owner);
});

async function waitingForLocks() {
  const { rows } = await server.platform.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

const tradeLock = () => sql`select from trades where id = ${trade.id} for no key update`;

/** Holds a lock until each request in turn has gone as far as it can. */
async function collide(lock, ...requests) {
  const outcomes = [];
  let answered = 0;
  await server.platform.transaction(async (tx) => {
    await tx.execute(lock);
    for (const [user, ...request] of requests) {
      outcomes.push(outcomeOf(user.request(...request)).finally(() => answered++));
      await expect.poll(async () => (await waitingForLocks()) + answered).toBe(outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

test('a deletion completes while the other party marks the deal delivered', async () => {
  await agreeDeal(owner, bidder, trade);
  const { id } = await owner.post('/deletion-requests');
  expect(
    await collide(
      tradeLock(),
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
      tradeLock(),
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
