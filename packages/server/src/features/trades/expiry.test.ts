import { beforeEach, expect, test } from 'vitest';

import { foundOrganisation, itemsAt } from '#test/people';
import { addUsers, agreeDeal, alertKinds, makeOffer, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { expireTradesJob, warnOfExpiryJob } from '.';

const server = useServer();
let owner, bidder, watcher, trade;

beforeEach(async () => {
  server.setTime('2026-03-25T10:00+05:30');
  [owner, bidder, watcher] = await addUsers(server, 3);
  trade = await postTrade(owner, { validUntil: '2026-03-31' });
  await watcher.put(`/trades/${trade.id}/watch`);
});

async function runAt(job, time) {
  server.setTime(`${time}+05:30`);
  await job.run(server.platform, {});
}

test("a trade is over at India's midnight, before the job has run", async () => {
  const offer = await makeOffer(bidder, trade);
  server.setTime('2026-04-01T04:30+05:30');
  await expect(makeOffer(bidder, trade)).rejects.toThrow('trade_expired');
  await expect(owner.post(`/offers/${offer.id}/accept`)).rejects.toThrow('trade_expired');
  await expect(owner.patch(`/trades/${trade.id}`, { validUntil: '2026-04-09' })).rejects.toThrow('trade_expired');
  expect(await bidder.get(`/trades/${trade.id}`)).toMatchObject({ status: 'expired', canOffer: false });
  expect((await bidder.get(`/trades?ownerId=${owner.id}`)).items).toEqual([]);
  expect((await bidder.get('/my-deals')).items).toEqual([]);
});

test('every screen says the same of an expired trade, however late the job is', async () => {
  const admin = await server.addUser({ staffRole: 'admin' });
  for (const user of [owner, bidder]) await foundOrganisation(user, []);
  const { id } = await postTrade(owner, { validUntil: '2026-03-31' });
  await makeOffer(bidder, { id });
  const report = await bidder.post('/reports', { userId: owner.id, tradeId: id, reason: 'spam' });
  const screens = async () => ({
    detail: await owner.get(`/trades/${id}`),
    posted: await itemsAt(owner, '/organisation/deals'),
    offered: await itemsAt(bidder, '/organisation/deals?origin=offered'),
    myDeals: await itemsAt(bidder, '/my-deals?stage=past'),
    account: await admin.get(`/users/${owner.id}/account`),
    report: await admin.get(`/reports/${report.id}`),
  });
  const expired = {
    detail: { status: 'expired', negotiations: [{ status: 'rejected' }] },
    posted: [{ status: 'expired' }],
    offered: [{ status: 'rejected' }],
    myDeals: [{ turn: null, negotiation: { status: 'rejected' } }],
    account: { liveTrades: 0 },
    report: { trade: { status: 'expired' }, possibleRemedies: ['suspend_user'] },
  };

  server.setTime('2026-04-01T00:00+05:30');
  expect(await screens()).toMatchObject(expired);
  await runAt(expireTradesJob, '2026-04-01T09:00');
  expect(await screens()).toMatchObject(expired);
});

test('a request for deletion does not close a trade that has expired', async () => {
  server.setTime('2026-04-01T04:30+05:30');
  await owner.post('/deletion-requests');
  expect(await owner.get(`/trades/${trade.id}`)).toMatchObject({ status: 'expired' });
});

test('the job expires live trades once, and never a deal', async () => {
  const { negotiationId } = await makeOffer(bidder, trade);
  const [seller, buyer] = await addUsers(server, 2);
  const deal = await agreeDeal(seller, buyer, await postTrade(seller, { validUntil: '2026-03-31' }));

  await runAt(expireTradesJob, '2026-03-31T23:00');
  expect(await alertKinds(bidder)).toEqual([]);
  await runAt(expireTradesJob, '2026-04-01T00:00');
  await runAt(expireTradesJob, '2026-04-01T01:00');

  expect(await bidder.get(`/negotiations/${negotiationId}`)).toMatchObject({ status: 'rejected' });
  expect(await alertKinds(owner)).toEqual(['offer_received', 'trade_expired']);
  expect(await alertKinds(watcher)).toEqual(['watch_expired', 'watch_negotiating']);
  expect(await buyer.get(`/trades/${deal.id}`)).toMatchObject({ status: 'agreed' });
});

test('watchers and the owner are warned once, the day before, in daytime', async () => {
  await runAt(warnOfExpiryJob, '2026-03-29T12:00');
  await runAt(warnOfExpiryJob, '2026-03-30T03:00');
  expect(await alertKinds(watcher)).toEqual([]);

  await runAt(warnOfExpiryJob, '2026-03-30T09:05');
  await runAt(warnOfExpiryJob, '2026-03-31T09:05');
  expect((await watcher.get('/alerts')).items).toMatchObject([{ title: 'Mustard: ends on 31 Mar' }]);
  expect(await alertKinds(owner)).toEqual(['trade_expiring']);

  await owner.patch(`/trades/${trade.id}`, { validUntil: '2026-04-05' });
  await runAt(warnOfExpiryJob, '2026-04-04T10:05');
  expect(await alertKinds(watcher)).toEqual(['watch_expiring', 'watch_expiring']);
});
