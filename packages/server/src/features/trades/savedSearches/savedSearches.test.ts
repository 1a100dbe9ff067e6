import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { MAX_MATCH_ALERTS_PER_DAY, MAX_SAVED_SEARCHES } from '@tarazu/domain/trades';
import { itemsAt } from '#test/people';
import { addUsers, commodityId, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { matchSavedSearchesJob, moveTradesToCommodity } from '..';

const server = useServer();
let seller, searcher;
beforeEach(async () => void ([seller, searcher] = await addUsers(server, 2)));

const save = (user, filters) => user.post('/saved-searches', { side: 'sell', ...filters });
async function heardBy(user) {
  await matchSavedSearchesJob.run(server.platform, {});
  return (await itemsAt(user, '/alerts?limit=100')).map(({ link }) => link.split('/').at(-1)).sort();
}

test('a search hears of the very trades that the Market lists for its filters', async () => {
  const mustard = await commodityId(seller, 'Mustard');
  const searches = [
    { side: 'buy' },
    { commodityId: await commodityId(seller, 'Maize'), state: 'Madhya Pradesh' },
    { state: 'Rajasthan', district: 'Kota' },
    { commodityId: mustard, minPrice: 5700 },
    { commodityId: mustard, maxPrice: 5600 },
    { minQuantity: 200 },
    { maxQuantity: 5 },
    { q: 'सरसों' },
    { q: 'mustard yell' },
  ];
  const users = await addUsers(server, searches.length);
  for (const [index, filters] of searches.entries()) await save(users[index], filters);
  for (const fields of [
    { variety: 'Yellow' },
    { unit: 'kg', quantity: 500, pricePerUnit: 57 },
    { commodity: 'Maize', unit: 'tonne', quantity: 20, pricePerUnit: 21_000 },
    { commodity: 'Maize', state: 'Rajasthan', district: 'Kota' },
    { commodity: 'Maize', side: 'buy' },
  ])
    await postTrade(seller, fields);

  for (const [index, filters] of searches.entries()) {
    const query = new URLSearchParams({ side: 'sell', ...filters });
    const listed = (await itemsAt(searcher, `/trades?${query}`)).map(({ id }) => id).sort();
    expect(listed.length, `${query}`).toBeOneOf([1, 2]);
    expect(await heardBy(users[index]), `${query}`).toEqual(listed);
  }
});

test("a trade rings by itself once it comes to match, in the searcher's language, and only once", async () => {
  const farmer = await server.addUser({ language: 'hi' });
  await Promise.all([save(farmer, { maxPrice: 5500 }), save(farmer, { maxPrice: 5450 })]);
  const { id } = await postTrade(seller);
  expect(await heardBy(farmer)).toEqual([]);

  await seller.patch(`/trades/${id}`, { pricePerUnit: 5400 });
  await expect
    .poll(() => itemsAt(farmer, '/alerts'), { timeout: 15_000 })
    .toMatchObject([{ title: 'सरसों बिकाऊ: ₹5,400/क्विंटल', body: expect.stringContaining('इंदौर में 50 क्विंटल') }]);
  await seller.patch(`/trades/${id}`, { pricePerUnit: 5300 });
  expect(await heardBy(farmer)).toEqual([id]);
});

test("nobody hears of their own trade, a blocked person's, or by a search that they have removed", async () => {
  const [blocker, leaver] = await addUsers(server, 2);
  const [, kept, , removed] = await Promise.all([seller, searcher, blocker, leaver].map((user) => save(user)));
  await blocker.put(`/blocks/${seller.id}`);
  for (const { id } of [kept, removed]) await leaver.delete(`/saved-searches/${id}`);
  const { id } = await postTrade(seller);
  expect(await Promise.all([seller, searcher, blocker, leaver].map(heardBy))).toEqual([[], [id], [], []]);
});

test('a search is saved once, a user has only so many, and they ring only so often in a day', async () => {
  const refusal = (filters) => outcomeOf(searcher.request('POST', '/saved-searches', { side: 'sell', ...filters }));
  expect(await save(searcher, { q: 'Mustard', minPrice: 0 })).toEqual(
    await save(searcher, { q: ' mustard', minPrice: 0 }),
  );
  expect(await refusal({ q: '?!' })).toMatch(/search_has_no_words/);
  expect(await refusal({ state: 'Punjab', district: 'Indore' })).toMatch(/district_not_in_state/);
  for (const minQuantity of range(1, MAX_SAVED_SEARCHES)) await save(searcher, { minQuantity });
  expect(await refusal({})).toBe('409 saved_searches_full');

  await Promise.all(range(MAX_MATCH_ALERTS_PER_DAY).map(() => postTrade(seller)));
  expect(await heardBy(searcher)).toHaveLength(MAX_MATCH_ALERTS_PER_DAY);
  await postTrade(seller);
  expect(await heardBy(searcher)).toHaveLength(MAX_MATCH_ALERTS_PER_DAY);
});

test('a search follows its commodity into a merge', async () => {
  const [wheat, chana] = [await commodityId(seller, 'Wheat'), await commodityId(seller, 'Chana')];
  const typist = await server.addUser();
  await Promise.all([save(searcher, { commodityId: wheat }), save(typist, { q: 'wheat' })]);
  await server.platform.transaction((tx) => moveTradesToCommodity(tx, wheat, chana));
  const { id } = await postTrade(seller, { commodity: 'Chana' });
  expect([await heardBy(searcher), await heardBy(typist)]).toEqual([[id], [id]]);
});
