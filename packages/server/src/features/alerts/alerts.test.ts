import type { AlertKind } from '@tarazu/domain/alerts';
import type { TestUser } from '#test/harness';

import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { getUser, startSession } from '#features/accounts';
import { sessions } from '#schema/accounts';
import { ApiClient } from '#test/client';
import { useServer } from '#test/useServer';
import { eraseAlertsOf, exportAlertsOf, pruneAlertsJob, raiseAlerts } from '.';

const priceMoved: AlertKind<number> = {
  name: 'price_moved',
  topic: 'watchlist',
  link: (price) => `/prices/${price}`,
  text: (price, language) =>
    ({ en: { title: 'New price', body: `Now ${price}` }, hi: { title: 'नया भाव', body: `अब ${price}` } })[language],
};

const bodiesOf = (alerts: { body: string }[]) => alerts.map(({ body }) => body);
const listed = async (user: ApiClient) => bodiesOf((await user.get('/alerts')).items);
const held = async (device: ApiClient) => bodiesOf((await device.post('/pushes/collect')).held);

const server = useServer();

function raise(to: TestUser[], price: number, more: { actorId?: string } = {}) {
  const { platform } = server;
  const occasion = { to: to.map(({ id }) => id), params: price, ...more };
  return platform.transaction((tx) => raiseAlerts(platform, tx, priceMoved, [occasion]));
}

async function secondDevice({ id }: TestUser) {
  const { platform } = server;
  const { token } = await platform.transaction(async (tx) =>
    startSession(tx, await getUser(tx, id), null, platform.now()),
  );
  return new ApiClient(server.url, token);
}

test('each reader gets one alert in their own language, and the actor gets none', async () => {
  const [actor, english, hindi] = await Promise.all([
    server.addUser(),
    server.addUser(),
    server.addUser({ language: 'hi' }),
  ]);
  await raise([actor, english, hindi, english], 5500, { actorId: actor.id });

  expect(await listed(actor)).toEqual([]);
  expect(await listed(hindi)).toEqual(['अब 5500']);
  expect((await english.get('/alerts')).items).toMatchObject([
    {
      kind: 'price_moved',
      topic: 'watchlist',
      title: 'New price',
      body: 'Now 5500',
      link: '/prices/5500',
      read: false,
    },
  ]);
  await english.patch('/me', { language: 'hi' });
  expect(await listed(english)).toEqual(['अब 5500']);
});

test('a push reaches a connected device at once, and is held for each device until it says that it has it', async () => {
  const phone = await server.addUser({ language: 'hi' });
  const laptop = await secondDevice(phone);
  const [first, again, other] = await Promise.all(
    [phone, phone, laptop].map((device) => device.post('/pushes/collect')),
  );
  expect(again.pushToken).toBe(first.pushToken);
  expect(other.pushToken).not.toBe(first.pushToken);

  const socket = await phone.socket();
  await raise([phone], 5400);
  const { alert } = await socket.next('alert.pushed');
  expect([alert]).toEqual((await phone.get('/alerts')).items);
  expect(await held(phone)).toEqual(['अब 5400']);

  await phone.post('/pushes/received', { alertIds: [alert.id] });
  expect(await held(phone)).toEqual([]);
  expect(await held(laptop)).toEqual(['अब 5400']);

  await phone.post('/alerts/read', { alertIds: [alert.id] });
  expect(await held(laptop)).toEqual([]);
});

test('a transaction that fails stores and pushes nothing', async () => {
  const user = await server.addUser();
  await user.post('/pushes/collect');
  const socket = await user.socket();
  const failing = server.platform.transaction(async (tx) => {
    await raiseAlerts(server.platform, tx, priceMoved, [{ to: [user.id], params: 1 }]);
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');

  await raise([user], 2);
  expect((await socket.next('alert.pushed')).alert.body).toBe('Now 2');
  expect(await listed(user)).toEqual(['Now 2']);
});

test('a topic that is switched off sends nothing, and account news cannot be switched off', async () => {
  const user = await server.addUser();
  expect(await user.patch('/alerts/preferences', { watchlist: false })).toEqual({
    deals: true,
    watchlist: false,
    prices: true,
    staff: true,
    fallback: true,
    fallbackBy: 'mail',
  });
  await raise([user], 1);
  await user.patch('/alerts/preferences', { watchlist: true, deals: false });
  await raise([user], 2);

  expect(await listed(user)).toEqual(['Now 2']);
  expect((await user.request('PATCH', '/alerts/preferences', { account: false })).status).toBe(400);
});

test('alerts of one instant page without a gap, and only their reader can mark or release them', async () => {
  const [user, stranger] = await Promise.all([server.addUser(), server.addUser()]);
  await Promise.all([user, stranger].map(held));
  const occasions = Array.from({ length: 105 }, (_, price) => ({ to: [user.id], params: price }));
  await server.platform.transaction((tx) => raiseAlerts(server.platform, tx, priceMoved, occasions));

  const first = await user.get('/alerts?limit=60');
  const second = await user.get(`/alerts?limit=60&cursor=${first.nextCursor}`);
  expect(new Set(bodiesOf([...first.items, ...second.items])).size).toBe(105);
  expect(second).toMatchObject({ items: { length: 45 }, nextCursor: null });

  const alertIds = first.items.map(({ id }: { id: string }) => id);
  await stranger.post('/alerts/read', { alertIds });
  await stranger.post('/pushes/received', { alertIds });
  expect(await held(user)).toHaveLength(105);
  expect(await user.get('/alerts/unread')).toEqual({ count: 100 });
  expect(await user.post('/alerts/read', { alertIds })).toEqual({ count: 45 });
  expect(await user.post('/alerts/read', {})).toEqual({ count: 0 });
});

test('erasing a user removes their alerts and every alert that could hold their name', async () => {
  const [leaver, other] = await Promise.all([server.addUser(), server.addUser()]);
  await leaver.patch('/alerts/preferences', { deals: false });
  await raise([leaver, other], 1);
  await raise([other], 2, { actorId: leaver.id });
  const exported = () => exportAlertsOf(server.platform.db, leaver.id);
  expect(await exported()).toMatchObject({ alerts: [{ body: 'Now 1' }], alertPreferences: { deals: false } });

  await server.platform.transaction((tx) => eraseAlertsOf(tx, leaver.id));
  expect(await listed(other)).toEqual(['Now 1']);
  expect(await exported()).toMatchObject({ alerts: [], alertPreferences: { deals: true } });
});

test('a push is held for 3 days, and an alert is kept for 90', async () => {
  const user = await server.addUser();
  await user.post('/pushes/collect');
  for (const age of [91, 89, 4, 2]) {
    server.setTime(daysAfter(new Date(), -age));
    await raise([user], age);
  }
  server.setTime();
  await pruneAlertsJob.run(server.platform, {});

  expect(await held(user)).toEqual(['Now 2']);
  expect(await listed(user)).toEqual(['Now 2', 'Now 4', 'Now 89']);
});

test('a reader who signs out meanwhile does not fail the act', async () => {
  const { db, transaction } = server.platform;
  const user = await server.addUser();
  await user.post('/pushes/collect');

  const { raising } = await transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
    const raising = raise([user], 1);
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await db.execute(waiting)).rowCount, { timeout: 20_000 });
    return { raising };
  });
  await raising;
  expect(await listed(await secondDevice(user))).toEqual(['Now 1']);
});
