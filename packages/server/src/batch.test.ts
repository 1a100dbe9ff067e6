import { expect, test } from 'vitest';

import { BATCH_PATHS, MAX_BATCH_READS } from '@tarazu/domain/live';
import { loadPrices, priceRow } from '#test/prices';
import { commodityId } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();

const addressOf = (reads, etags = []) =>
  `/batch?${new URLSearchParams([...reads.map((read) => ['read', read]), ...etags.map((etag) => ['etag', etag])])}`;

async function addFarmer(admin, name) {
  const farmer = await server.addUser();
  const wheat = await commodityId(farmer, 'Wheat');
  const mandi = await admin.post('/mandis', { name, state: 'Madhya Pradesh', district: name });
  await loadPrices(server, [priceRow(wheat, mandi.id, server.today(), 2500)]);
  await farmer.put('/price-home', { mandiId: mandi.id, commodityIds: [wheat] });
  return { farmer, wheat, mandi };
}

test('each read is answered, or refused, as it would be alone', async () => {
  const admin = await server.addUser({ staffRole: 'admin' });
  const { farmer, mandi } = await addFarmer(admin, 'Dewas');

  for (const path of BATCH_PATHS) {
    const reads = [path.replace('{id}', mandi.id), '/prices/latest?state=Goa', '/prices/latest?limit=-1'];
    const alone = await Promise.all(reads.map((read) => farmer.request('GET', read)));
    expect((await farmer.get(addressOf(reads))).replies, path).toEqual(
      alone.map(({ status, headers, body }) => ({ status, body, etag: headers.get('etag') ?? undefined })),
    );
  }
  expect((await farmer.get(addressOf(['/staff/overview']))).replies).toMatchObject([{ status: 403 }]);
  expect((await farmer.get('/mandi-calendars')).items).toMatchObject([{ mandiId: mandi.id }]);
  expect((await admin.get('/mandi-calendars')).items).toEqual([]);
});

test('only what has changed is sent again, compressed and never stored', async () => {
  const admin = await server.addUser({ staffRole: 'admin' });
  const { farmer, wheat, mandi } = await addFarmer(admin, 'Indore');
  const reads = ['/me', '/price-home', '/commodity-list'];
  const { headers, body } = await farmer.request('GET', addressOf(reads));
  expect(Object.fromEntries(headers)).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });

  const etags = body.replies.map(({ etag = '' }) => etag);
  const statuses = async () => (await farmer.get(addressOf(reads, etags))).replies.map(({ status }) => status);
  expect(await statuses()).toEqual([200, 304, 304]);
  await loadPrices(server, [priceRow(wheat, mandi.id, server.today(), 2550)]);
  expect(await statuses()).toEqual([200, 200, 304]);
  await admin.patch(`/commodities/${wheat}`, { nameHi: 'कनक' });
  expect((await statuses())[2]).toBe(200);
});

test.each([
  [['/me/data']],
  [['/batch?read=/me']],
  [['/mandis/../me/data']],
  [['/me\n']],
  [Array(MAX_BATCH_READS + 1).fill('/me')],
])('%j is refused', async (reads) => {
  const user = await server.addUser();
  expect(await user.request('GET', addressOf(reads))).toMatchObject({ status: 400, body: { field: 'read' } });
});
