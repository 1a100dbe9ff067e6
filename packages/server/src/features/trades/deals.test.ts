import { beforeEach, describe, expect, test } from 'vitest';

import { addUsers, agreeDeal, alertKinds, completeDeal, makeOffer, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
let owner, buyer, stranger, trade, path;

beforeEach(async () => {
  [owner, buyer, stranger] = await addUsers(server, 3);
  trade = await agreeDeal(owner, buyer, await postTrade(owner));
  path = `/trades/${trade.id}`;
});

test('a deal is completed when both parties have marked it delivered', async () => {
  await expect(stranger.post(`${path}/delivered`)).rejects.toThrow('not_allowed');
  await owner.post(`${path}/delivered`);
  expect(await owner.post(`${path}/delivered`)).toMatchObject({ status: 'agreed', deal: { deliveredBy: ['owner'] } });
  expect(await buyer.post(`${path}/delivered`)).toMatchObject({ status: 'completed' });
  expect(await alertKinds(buyer)).toEqual(['deal_agreed', 'delivery_marked']);
  await expect(buyer.post(`${path}/cancellation`)).rejects.toThrow('deal_completed');
});

test('cancelling takes both parties, and leaves nothing to deliver or rate', async () => {
  await owner.post(`${path}/cancellation`);
  expect(await owner.post(`${path}/cancellation`)).toMatchObject({
    status: 'agreed',
    deal: { cancelRequestedBy: 'owner' },
  });
  expect(await buyer.delete(`${path}/cancellation`)).toMatchObject({ deal: { cancelRequestedBy: null } });

  expect(await buyer.post(`${path}/cancellation`)).toMatchObject({ status: 'agreed' });
  expect(await owner.post(`${path}/cancellation`)).toMatchObject({ status: 'closed', cancelledAt: expect.any(String) });
  await expect(buyer.post(`${path}/delivered`)).rejects.toThrow('deal_not_agreed');
  await expect(buyer.post('/ratings', { tradeId: trade.id, stars: 1 })).rejects.toThrow('rating_too_early');
});

describe('my deals', () => {
  const standings = async (user, stage = 'current') =>
    (await user.get(`/my-deals?stage=${stage}`)).items.map(({ trade, turn, unread }) => [trade.id, turn, unread]);

  test('my turn comes first, then what is unread, then the rest', async () => {
    const [offered, asked, quiet] = [await postTrade(owner), await postTrade(owner), await postTrade(owner)];
    await makeOffer(buyer, offered);
    await makeOffer(stranger, offered, { price: 5400 });
    await makeOffer(buyer, asked, { message: 'Which crop year?' });

    const expected = [
      [offered.id, 'answer_offer', 2],
      [asked.id, null, 1],
      [quiet.id, null, 0],
      [trade.id, null, 0],
    ];
    expect(await standings(owner)).toEqual(expected);
    expect(await owner.get('/my-deals/attention')).toEqual({ count: 2 });
    expect(await standings(stranger)).toEqual([[offered.id, null, 0]]);

    const { nextCursor } = await owner.get('/my-deals?limit=3');
    expect(await owner.get(`/my-deals?cursor=${nextCursor}`)).toMatchObject({ items: [{ trade: { id: trade.id } }] });

    await owner.patch(`/trades/${offered.id}`, { grade: 'B' });
    expect(await standings(stranger)).toEqual([[offered.id, 'offer_again', 0]]);
  });

  test('a deal asks for each step in turn, and then is past', async () => {
    await owner.post(`${path}/cancellation`);
    expect(await standings(buyer)).toEqual([[trade.id, 'answer_cancellation', 0]]);
    await owner.post(`${path}/delivered`);
    expect(await standings(buyer)).toEqual([[trade.id, 'confirm_delivery', 0]]);
    expect(await standings(owner)).toEqual([[trade.id, null, 0]]);
    await buyer.post(`${path}/delivered`);
    expect(await standings(buyer)).toEqual([[trade.id, 'rate', 0]]);
    await buyer.post('/ratings', { tradeId: trade.id, stars: 5 });
    expect(await standings(buyer)).toEqual([]);
    expect(await standings(buyer, 'past')).toEqual([[trade.id, null, 0]]);
  });

  test('a lost bid is past, and asks for no rating', async () => {
    const lost = await postTrade(owner);
    await makeOffer(stranger, lost);
    await completeDeal(owner, buyer, lost);
    expect(await standings(stranger, 'past')).toEqual([[lost.id, null, 0]]);
  });
});
