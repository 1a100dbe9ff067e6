import { rm } from 'node:fs/promises';

import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { dayInIndia } from '@tarazu/domain/days';
import { ApiClient } from '#test/client';
import { startServerProcess } from '#test/command';
import { addUser, temporaryFolder } from '#test/harness';
import { SOURCE_LAYOUT } from '#test/layout';
import { startPostgres } from '#test/postgres';
import { commodityId, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { openInstall, readSettings } from '.';
import { pruneSignInsJob } from './features/accounts';

// Two real processes on a PostgreSQL of their own. The tests run in order, and the last ones break things.
let postgres, platform, folder, first, second;
const via = (server, user) => new ApiClient(server.url, user?.token);

beforeAll(async () => {
  [postgres, folder] = await Promise.all([startPostgres(), temporaryFolder()]);
  const environment = { DATABASE_URL: postgres.url, DATA_DIR: folder };
  [first, second] = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  platform = await openInstall({
    settings: readSettings({ ...environment, LOG_LEVEL: 'silent' }),
    layout: SOURCE_LAYOUT,
  });
});
afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), platform.close()]);
  await Promise.all([postgres.remove(), rm(folder, { recursive: true })]);
});

async function expectOfferToArrive(sentTo, heardOn) {
  const [owner, bidder] = await Promise.all([addUser(platform, heardOn.url), addUser(platform, sentTo.url)]);
  const socket = await owner.socket();
  const { negotiationId } = await makeOffer(bidder, await postTrade(owner));
  expect(await Promise.race([socket.next('offer.created'), socket.closed])).toMatchObject({ negotiationId });
}

test('an offer sent to one process reaches a socket on the other', () => expectOfferToArrive(first, second));

test('a role or price changed through one is seen by the very next read on the other', async () => {
  const admin = await addUser(platform, first.url, { staffRole: 'admin' });
  const analyst = await addUser(platform, second.url);
  const mandi = await admin.post('/mandis', { name: 'Indore', state: 'Madhya Pradesh', district: 'Indore' });
  const price = { commodityId: await commodityId(admin, 'Wheat'), mandiId: mandi.id, date: dayInIndia(new Date()) };
  const enter = (modalPrice) =>
    outcomeOf(analyst.request('POST', '/prices', { ...price, minPrice: 2200, modalPrice, maxPrice: 2400 }));

  expect(await enter(2300)).toBe('403 not_allowed');
  await admin.put(`/users/${analyst.id}/staff-role`, { staffRole: 'analyst' });
  for (const modalPrice of [2300, 2350]) {
    expect(await enter(modalPrice)).toBe('200');
    expect((await admin.get('/prices/latest')).items).toMatchObject([{ modalPrice }]);
  }
});

test('a restart of PostgreSQL gives clear errors, then full recovery', async () => {
  const user = await addUser(platform, second.url);
  const socket = await user.socket();
  await postgres.stop();
  expect(await outcomeOf(user.request('GET', '/me'))).toBe('500 server_fault');
  expect(await outcomeOf(via(first).request('GET', '/ready'))).toBe('503 server_fault');

  await postgres.start();
  // The app takes this as its cue to reconnect and fetch what it missed.
  expect(await socket.closed).toBe(1012);
  expect(await via(first, user).get('/me')).toMatchObject({ id: user.id });
  await expectOfferToArrive(first, second);
});

test('each job runs once, and one process carries on when the other is killed', async () => {
  const ids = range(4).map(() => crypto.randomUUID());
  const finished = async () =>
    (await platform.engine.pool.query(`select from pgboss.job where id = any($1) and state = 'completed'`, [ids]))
      .rowCount;
  for (const id of ids) await platform.transaction((tx) => platform.jobs.enqueue(tx, pruneSignInsJob, {}, { id }));
  await expect.poll(finished).toBe(ids.length);

  const killed = await first.stop('SIGKILL');
  await expectOfferToArrive(second, second);
  const stopped = await second.stop();
  expect(stopped.code).toBe(0);
  for (const id of ids) expect((killed.stderr + stopped.stderr).split(id)).toHaveLength(2);
});
