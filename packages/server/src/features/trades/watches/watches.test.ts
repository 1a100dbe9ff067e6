import { beforeEach, expect, test } from 'vitest';

import { alertKinds, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
let owner, watcher, trade, path;

beforeEach(async () => {
  [owner, watcher] = [await server.addUser(), await server.addUser({ language: 'hi' })];
  trade = await postTrade(owner);
  path = `/trades/${trade.id}`;
  await watcher.put(`${path}/watch`);
});

test('a watcher hears of a new price in their own language, and sees the old one until they look', async () => {
  const socket = await watcher.socket();
  await owner.patch(path, { pricePerUnit: 5450 });

  expect(await socket.next('watch.changed')).toMatchObject({ tradeId: trade.id, pricePerUnit: 5450 });
  expect((await watcher.get('/alerts')).items).toMatchObject([
    { body: 'अब ₹5,450/क्विंटल, पहले ₹5,600/क्विंटल', link: path },
  ]);
  expect((await watcher.get('/watchlist')).items).toMatchObject([
    { lastSeenPrice: 5600, trade: { pricePerUnit: 5450 } },
  ]);

  await watcher.patch(`${path}/watch`, { lastSeenPrice: 5450 });
  expect((await watcher.get('/watchlist')).items).toMatchObject([
    { lastSeenPrice: 5450, trade: { previousPrice: 5600 } },
  ]);
});

test('the same price in another unit is no change', async () => {
  await owner.patch(path, { unit: 'kg', quantity: 5000, pricePerUnit: 56 });
  expect(await alertKinds(watcher)).toEqual([]);
  expect((await watcher.get('/watchlist')).items).toMatchObject([
    { lastSeenPrice: 56, trade: { previousPrice: null } },
  ]);
});

test('watching twice is watching once, and stopping ends the alerts', async () => {
  await watcher.put(`${path}/watch`);
  await watcher.delete(`${path}/watch`);
  await owner.post(`${path}/close`);
  expect(await watcher.get(path)).toMatchObject({ watched: false });
  expect(await alertKinds(watcher)).toEqual([]);
});

test('the list puts the last change first, and keeps a trade that has ended', async () => {
  const newer = await postTrade(owner);
  await watcher.put(`/trades/${newer.id}/watch`);
  await owner.post(`${path}/close`);
  const first = await watcher.get('/watchlist?limit=1');
  expect(first.items).toMatchObject([{ trade: { id: trade.id, status: 'closed' } }]);
  expect(await watcher.get(`/watchlist?cursor=${first.nextCursor}`)).toMatchObject({ items: [{ tradeId: newer.id }] });
});
