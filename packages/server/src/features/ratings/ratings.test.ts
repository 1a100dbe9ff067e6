import { beforeEach, expect, test } from 'vitest';

import { storeStanding } from '#features/accounts';
import { addUsers, agreeDeal, completeDeal, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { eraseRatingsOf, exportRatingsOf } from '.';

const server = useServer();
let owner, buyer, stranger;

beforeEach(async () => {
  [owner, buyer, stranger] = await addUsers(server, 3);
});

const rate = (user, trade, stars, comment?) =>
  outcomeOf(user.request('POST', '/ratings', { tradeId: trade.id, stars, comment }));
const profile = () => stranger.get(`/users/${owner.id}`);

test('each party rates a completed deal once, in whole stars', async () => {
  expect(await rate(buyer, await agreeDeal(owner, buyer, await postTrade(owner)), 4)).toBe('409 rating_too_early');

  const trade = await completeDeal(owner, buyer, await postTrade(owner));
  expect(await rate(stranger, trade, 1)).toBe('403 not_allowed');
  for (const stars of [0, 4.5, 6]) expect(await rate(buyer, trade, stars)).toBe('400 stars_invalid');
  expect([await rate(buyer, trade, 4, 'Good lot'), await rate(owner, trade, 2)]).toEqual(['200', '200']);
  expect(await rate(buyer, trade, 5)).toBe('409 already_rated');

  const shown = await profile();
  expect(shown).toMatchObject({ ratingAvg: 4, ratingCount: 1, completedDeals: 1, starCounts: [0, 0, 0, 1, 0] });
  expect(shown.comments).toEqual([{ stars: 4, comment: 'Good lot', month: server.today().slice(0, 7) }]);
});

test('ratings given at the same moment all count', async () => {
  const buyers = await addUsers(server, 5);
  const deals = await Promise.all(buyers.map(async (one) => completeDeal(owner, one, await postTrade(owner))));
  await Promise.all(buyers.map((one, index) => rate(one, deals[index], index + 1)));
  expect(await profile()).toMatchObject({ ratingAvg: 3, ratingCount: 5 });
});

test("a deleted author's stars stay, without the comment", async () => {
  await rate(buyer, await completeDeal(owner, buyer, await postTrade(owner)), 5, 'On time');
  expect(await exportRatingsOf(server.platform.db, buyer.id)).toMatchObject([{ comment: 'On time' }]);
  await server.platform.transaction((tx) => eraseRatingsOf(tx, buyer.id));
  expect(await profile()).toMatchObject({ ratingAvg: 5, starCounts: [0, 0, 0, 0, 1], comments: [] });
});

test.each(['hiddenAt', 'suspendedAt'])('a user with %s has no public profile', async (mark) => {
  await server.platform.transaction((tx) => storeStanding(tx, [owner.id], { [mark]: new Date() }));
  await expect(profile()).rejects.toThrow('not_found');
});
