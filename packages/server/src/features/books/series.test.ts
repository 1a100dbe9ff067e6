import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { books } from '#schema/books';
import { useServer } from '#test/useServer';
import { skipForgottenSeries } from '.';

const server = useServer();

const seriesOfNewDevice = async (user) => (await user.post('/ledger/sync', { changes: [], series: null })).series;
const letterOfApi = async (user) =>
  (await user.post('/ledger', { id: randomUUID(), type: 'expense', amount: 5, date: '2026-05-01' })).paper.split(
    /\d/,
  )[0];

test.each([
  ['holds', async (user) => user],
  ['lacks', (user) => server.platform.db.delete(books).then(() => user)],
  ['lacks with its owner', () => server.addUser()],
])('after a restore, a book that the backup %s gives out no series a second time', async (_, restored) => {
  const user = await server.addUser();
  const [series, letter] = [await seriesOfNewDevice(user), await letterOfApi(user)];

  await skipForgottenSeries(server.platform.db);
  const owner = await restored(user);
  expect(await seriesOfNewDevice(owner)).toBeGreaterThan(series + 20);
  expect(await letterOfApi(owner)).not.toBe(letter);
});
