import { beforeEach, describe, expect, test } from 'vitest';

import { storeStanding } from '#features/accounts';
import { blocks } from '#schema/moderation';
import {
  addOrganisation,
  addUsers,
  agreeDeal,
  alertKinds,
  commodityId,
  completeDeal,
  makeOffer,
  postTrade,
  uploadDocument,
} from '#test/trades';
import { useServer } from '#test/useServer';
import {
  closeLiveDealsOf,
  closeTradeAsAdmin,
  endThreadsBetween,
  eraseTradesOf,
  exportTradesOf,
  handOverLiveDeals,
  moveTradesToCommodity,
} from '.';

const server = useServer();
let user, other, third;

beforeEach(async () => {
  [user, other, third] = await addUsers(server, 3);
});

const run = (intervention, ...args) =>
  server.platform.transaction((tx) => intervention({ platform: server.platform, tx }, ...args));
const view = (reader, trade) => reader.get(`/trades/${trade.id}`);

test('a block ends threads, and keeps each side out of the lists, offers and messages of the other', async () => {
  const [mine, theirs] = [await postTrade(user), await postTrade(other)];
  const deal = await agreeDeal(user, other, await postTrade(user));
  const [offer] = await Promise.all([
    makeOffer(other, mine),
    makeOffer(third, mine),
    user.put(`/trades/${theirs.id}/watch`),
  ]);
  await server.platform.db.insert(blocks).values({ blockerId: user.id, blockedId: other.id, createdAt: new Date() });
  await expect(user.post(`/offers/${offer.id}/accept`)).rejects.toThrow('party_unreachable');
  await run(endThreadsBetween, user.id, other.id);

  expect((await view(user, mine)).negotiations.map(({ status }) => status)).toEqual(['active', 'withdrawn']);
  for (const [reader, trade] of [
    [user, theirs],
    [other, mine],
  ]) {
    expect((await reader.get(`/trades?ownerId=${trade.ownerId}`)).items).toEqual([]);
    await expect(makeOffer(reader, trade)).rejects.toThrow('party_unreachable');
  }
  expect((await user.get('/watchlist')).items).toEqual([]);
  await expect(makeOffer(other, deal, { message: 'Hello?' })).rejects.toThrow('party_unreachable');
  expect(await other.post(`/trades/${deal.id}/delivered`)).toMatchObject({ status: 'agreed' });
});

test('someone who asks for deletion leaves the market, but can finish their deals', async () => {
  const [live, bidOn] = [await postTrade(user), await postTrade(other)];
  const deal = await agreeDeal(user, other, await postTrade(user));
  await Promise.all([makeOffer(user, bidOn), makeOffer(other, live)]);
  await third.put(`/trades/${live.id}/watch`);
  await server.platform.transaction((tx) => storeStanding(tx, [user.id], { hiddenAt: new Date() }));
  await run(closeLiveDealsOf, user.id);

  expect(await view(user, live)).toMatchObject({ status: 'closed' });
  await expect(view(other, live)).rejects.toThrow('not_found');
  await expect(view(third, deal)).rejects.toThrow('not_found');
  expect([(await third.get('/watchlist')).items, await alertKinds(third)]).toEqual([[], ['watch_vanished']]);
  expect((await view(other, bidOn)).negotiations).toMatchObject([
    { status: 'withdrawn', counterparty: { name: 'Deleted user' } },
  ]);
  await expect(postTrade(user)).rejects.toThrow('trading_stopped');
  await expect(makeOffer(user, bidOn)).rejects.toThrow('trading_stopped');

  await makeOffer(user, deal, { negotiationId: deal.deal.negotiationId, message: 'Loading today' });
  await user.post(`/trades/${deal.id}/delivered`);
  expect(await view(other, deal)).toMatchObject({ owner: { name: 'Test Trader', hasProfile: false } });
});

test('erasing takes words and files, cancels what is undelivered, and keeps the figures and terms', async () => {
  const terms = { variety: 'Black', paymentTerms: 'Half in advance' };
  const posted = await postTrade(user, { ...terms, specsNote: 'Mine' });
  await uploadDocument(user, posted);
  await completeDeal(user, other, posted, { price: 5500, message: 'Theirs' });
  const bought = await agreeDeal(other, user, await postTrade(other, { variety: 'Theirs' }), {
    price: 1,
    message: 'Mine',
  });
  expect(await exportTradesOf(server.platform.db, user.id)).toMatchObject({
    trades: [{ specsNote: 'Mine', agreedPrice: 5500 }, { postedByMe: false }],
    offers: [{ message: 'Mine', price: 1 }],
    documents: [{ fileName: 'report.pdf' }],
  });
  await run(eraseTradesOf, user.id);

  const seen = [await view(other, posted), await view(other, bought)];
  expect(JSON.stringify(seen)).not.toContain('Mine');
  expect(seen).toMatchObject([
    {
      ...terms,
      status: 'completed',
      agreedPrice: 5500,
      documents: [],
      negotiations: [{ latestOffer: { message: 'Theirs' } }],
    },
    { status: 'closed', variety: 'Theirs' },
  ]);
  expect(await alertKinds(other)).toContain('deal_cancelled');
});

test('an admin closes a live trade or cancels an agreed one, but a completed one stands', async () => {
  const all = [
    await postTrade(user),
    await agreeDeal(user, other, await postTrade(user)),
    await completeDeal(user, other, await postTrade(user)),
  ];
  for (const { id } of all) await run(closeTradeAsAdmin, id);
  expect(await Promise.all(all.map((trade) => view(user, trade)))).toMatchObject([
    { status: 'closed', cancelledAt: null },
    { status: 'closed', cancelledAt: expect.any(String) },
    { status: 'completed' },
  ]);
});

test('a trade moved to another commodity is found by its new name', async () => {
  const trade = await postTrade(user, { commodity: 'Cumin' });
  const turmeric = await commodityId(user, 'Turmeric');
  await server.platform.transaction((tx) => moveTradesToCommodity(tx, trade.commodityId, turmeric));
  expect((await other.get('/trades?q=turmeric')).items).toMatchObject([{ id: trade.id }]);
});

describe('when a member leaves', () => {
  let admin, member;
  const handOver = () => run(handOverLiveDeals, { orgId: admin.orgId, fromUserId: member.id, toUserId: admin.id });

  beforeEach(async () => {
    admin = await addOrganisation(server);
    member = await server.addUser({ orgId: admin.orgId, orgRole: 'member' });
  });

  test('the admin takes their seat in live deals, and history stays', async () => {
    const posted = await postTrade(member, { specsNote: 'By the member' });
    const received = await makeOffer(other, posted);
    const made = await makeOffer(member, await postTrade(other));
    const won = await agreeDeal(other, member, await postTrade(other));
    const done = await completeDeal(member, other, await postTrade(member));
    await handOver();

    await expect(member.post(`/offers/${received.id}/accept`)).rejects.toThrow('not_found');
    await expect(admin.post(`/offers/${made.id}/accept`)).rejects.toThrow('offer_is_own');
    expect(await admin.post(`/offers/${received.id}/accept`)).toMatchObject({ ownerId: admin.id, status: 'agreed' });
    expect(await view(other, won)).toMatchObject({ counterpartyId: admin.id, deal: { contact: admin.user.contact } });
    expect(await view(other, done)).toMatchObject({ ownerId: member.id });

    await run(eraseTradesOf, member.id);
    expect(await view(admin, posted)).toMatchObject({ status: 'agreed', specsNote: null });
  });

  test('the admin inherits no negotiation across a block', async () => {
    const [posted, bidOn] = [await postTrade(member), await postTrade(other)];
    await Promise.all([makeOffer(other, posted), makeOffer(member, bidOn), other.put(`/blocks/${admin.id}`)]);
    await handOver();

    for (const trade of [posted, bidOn]) {
      expect((await view(other, trade)).negotiations).toMatchObject([{ status: 'withdrawn' }]);
    }
  });

  test('and is then deleted, offers lapse with the details that they wrote, and what the admin writes stays', async () => {
    const posted = await postTrade(member, { specsNote: 'In new bags' });
    const offer = await makeOffer(other, posted);
    await handOver();
    await run(eraseTradesOf, member.id);

    await expect(admin.post(`/offers/${offer.id}/accept`)).rejects.toThrow('offer_lapsed');
    expect(await alertKinds(other)).toContain('offer_lapsed');
    await admin.patch(`/trades/${posted.id}`, { specsNote: 'In old bags' });
    await run(eraseTradesOf, member.id);
    expect(await view(other, posted)).toMatchObject({ specsNote: 'In old bags' });
  });

  test('the admin never ends up on both sides, or in two threads of one trade', async () => {
    const [members, admins, outside] = [await postTrade(member), await postTrade(admin), await postTrade(other)];
    await Promise.all([
      makeOffer(admin, members),
      makeOffer(member, admins),
      makeOffer(admin, outside),
      makeOffer(member, outside),
    ]);
    const internal = await agreeDeal(member, admin, await postTrade(member));
    await handOver();

    expect(await view(admin, members)).toMatchObject({ ownerId: admin.id, negotiations: [{ status: 'withdrawn' }] });
    expect((await view(admin, admins)).negotiations).toMatchObject([{ status: 'withdrawn' }]);
    expect((await view(other, outside)).negotiations).toMatchObject([{ status: 'active' }, { status: 'withdrawn' }]);
    expect(await view(admin, internal)).toMatchObject({ ownerId: member.id, counterpartyId: admin.id });
  });
});
