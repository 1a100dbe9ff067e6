import { beforeAll, describe, expect, test } from 'vitest';

import { SESSION_ENDED_CLOSE_CODE } from '@tarazu/domain/live';
import { addPasskey } from '#test/authenticator';
import { allPages, itemsAt, signInWithCode } from '#test/people';
import { addUsers, agreeDeal, alertKinds, completeDeal, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
let admin;
beforeAll(async () => void (admin = await server.addUser({ name: 'Test Admin', staffRole: 'admin' })));

const report = (reporter, { id: userId }, trade) =>
  reporter.post('/reports', { userId, tradeId: trade?.id, reason: 'fraud' });
const decide = ({ id }, decision) => outcomeOf(admin.request('POST', `/reports/${id}/decision`, decision));
const uphold = (filed, ...remedies) => decide(filed, { status: 'upheld', remedies });
const suspend = ({ id }, suspended = true) => outcomeOf(admin.request('PUT', `/users/${id}/suspension`, { suspended }));
const statusAt = async (reader, path) => (await reader.request('GET', path)).status;
const sees = async (reader, trade) =>
  (await itemsAt(reader, '/trades?side=sell&limit=200')).some(({ id }) => id === trade.id);
const loggedAbout = async ({ id }) =>
  (await allPages(admin, '/staff/log?limit=3')).filter(({ user }) => user?.id === id).map(({ action }) => action);

test('the overview lists what a new install lacks', async () => {
  const stepsLeft = async () => (await admin.get('/staff/overview')).stepsLeft;
  expect(await stepsLeft()).toEqual(['prices', 'backups', 'analyst', 'news', 'second_admin', 'grievance_contact']);
  await admin.post('/analysts', { contact: 'analyst@example.com' });
  expect(await stepsLeft()).not.toContain('analyst');
  expect(await itemsAt(admin, '/staff/log?action=analyst_appointed')).toMatchObject([
    { actor: { name: 'Test Admin' }, user: { name: 'analyst@example.com' } },
  ]);
});

describe('a report', () => {
  test('reaches the admins once, and opens the thread to them only until it is decided', async () => {
    const [owner, bidder] = await addUsers(server, 2);
    const trade = await postTrade(owner);
    const thread = `/negotiations/${(await makeOffer(bidder, trade)).negotiationId}`;
    expect(await statusAt(admin, thread)).toBe(404);

    const filed = await report(owner, bidder);
    await expect(report(owner, bidder)).rejects.toThrow('report_already_open');
    expect(await alertKinds(admin)).toEqual(['report_received']);
    expect(await itemsAt(admin, '/reports?status=open')).toMatchObject([
      { id: filed.id, trade: null, possibleRemedies: ['suspend_user'] },
    ]);
    const { negotiations } = await admin.get(`/reports/${filed.id}`);
    expect(negotiations.map(({ id }) => `/negotiations/${id}`)).toEqual([thread]);
    expect(await statusAt(admin, thread)).toBe(200);

    const twice = await Promise.all([1, 2].map(() => decide(filed, { status: 'dismissed' })));
    expect(twice.sort()).toEqual(['200', '409 report_already_decided']);
    expect(await statusAt(admin, thread)).toBe(404);
    expect(await alertKinds(owner)).toContain('report_decided');
    expect(await alertKinds(bidder)).toEqual([]);
  });

  test('cannot be used to find out who bid on a trade', async () => {
    const [owner, bidder, stranger] = await addUsers(server, 3);
    const trade = await postTrade(owner);
    await makeOffer(bidder, trade);
    await expect(report(stranger, bidder, trade)).rejects.toThrow('not_found');
    await expect(report(owner, stranger, trade)).rejects.toThrow('not_found');
    await expect(report(owner, owner, trade)).rejects.toThrow('report_about_self');
    await expect(report(owner, bidder, trade)).resolves.toMatchObject({ status: 'open' });
  });

  test('when upheld, can cancel and strike a deal and suspend its poster, each of which is logged', async () => {
    const [owner, bidder] = await addUsers(server, 2);
    const trade = await agreeDeal(owner, bidder, await postTrade(owner));
    expect(await uphold(await report(bidder, owner, trade), 'suspend_user', 'close_trade', 'strike_deal')).toBe('200');
    expect(await bidder.get(`/trades/${trade.id}`)).toMatchObject({ status: 'closed' });
    expect(await statusAt(owner, '/me')).toBe(401);
    expect(await loggedAbout(owner)).toEqual(['user_suspended', 'trade_closed', 'deal_struck', 'report_upheld']);
    expect(await itemsAt(admin, '/staff/log?action=trade_closed')).toMatchObject([
      { commodity: { name: 'Mustard', nameHi: 'सरसों' } },
    ]);
  });

  test('strikes a completed deal from Discovery, but cannot close it', async () => {
    const [owner, bidder] = await addUsers(server, 2);
    const trade = await completeDeal(owner, bidder, await postTrade(owner, { commodity: 'Cumin' }));
    const dealMedian = async () => (await admin.get(`/commodities/${trade.commodityId}/discovery`)).dealMedian;
    const filed = await report(bidder, owner, trade);

    expect(await uphold(filed, 'strike_deal', 'close_trade')).toBe('409 report_remedy_stale');
    expect(await dealMedian()).toBe(5500);
    expect(await uphold(filed, 'strike_deal')).toBe('200');
    expect(await dealMedian()).toBeNull();
  });
});

test('a block works both ways, ends negotiations, spares agreed deals, and only its maker can lift it', async () => {
  const [user, nuisance] = await addUsers(server, 2);
  const [mine, theirs] = [await postTrade(user), await postTrade(nuisance)];
  const agreed = await agreeDeal(user, nuisance, await postTrade(user));
  const { negotiationId } = await makeOffer(nuisance, mine);

  await user.put(`/blocks/${nuisance.id}`);
  await nuisance.delete(`/blocks/${user.id}`);
  expect([await itemsAt(user, '/blocks'), await itemsAt(nuisance, '/blocks')]).toMatchObject([
    [{ id: nuisance.id }],
    [],
  ]);
  expect([await sees(user, theirs), await sees(nuisance, mine)]).toEqual([false, false]);
  expect(await user.get(`/negotiations/${negotiationId}`)).toMatchObject({ status: 'withdrawn' });
  await expect(makeOffer(nuisance, mine)).rejects.toThrow('party_unreachable');
  expect(await outcomeOf(nuisance.request('POST', `/trades/${agreed.id}/delivered`))).toBe('200');

  await user.delete(`/blocks/${nuisance.id}`);
  expect([await sees(user, theirs), await sees(nuisance, mine)]).toEqual([true, true]);
});

describe('suspension', () => {
  test('ends sessions and sockets, bars both ways of signing in, and clears the market, until it is lifted', async () => {
    const [user, other] = await addUsers(server, 2);
    const [trade, socket, passkey] = [await postTrade(user), await user.socket(), await addPasskey(user)];

    expect(await suspend(user)).toBe('200');
    expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE);
    await expect(signInWithCode(server, user.user.contact)).rejects.toThrow('account_suspended');
    const assertion = passkey.get(await server.visitor.post('/auth/passkey/options'));
    await expect(server.visitor.post('/auth/passkey/verify', assertion)).rejects.toThrow('account_suspended');
    expect([await sees(other, trade), await statusAt(other, `/users/${user.id}`)]).toEqual([false, 404]);

    await suspend(user, false);
    expect(await statusAt(user, '/me')).toBe(401);
    const back = await signInWithCode(server, user.user.contact);
    expect(await back.get(`/trades/${trade.id}`)).toMatchObject({ status: 'closed' });
    expect(await loggedAbout(user)).toEqual(['user_reinstated', 'user_suspended']);
  });

  test('never takes the last admin, nor the one who asks', async () => {
    expect(await suspend(admin)).toBe('409 last_admin');
    await server.addUser({ staffRole: 'admin' });
    expect(await suspend(admin)).toBe('409 suspend_self');
  });
});

describe('finding a user', () => {
  beforeAll(() => server.addUser({ name: 'Sample 100% Dal मिल', contact: '+919812345678' }));

  test.each(['dal SAMPLE', 'मिल', '%', '098123-45678', '९८१२३ ४५६७८', '12345678'])('by %j', async (typed) => {
    expect(await itemsAt(admin, `/users?q=${encodeURIComponent(typed)}`)).toMatchObject([{ contact: '+919812345678' }]);
  });

  test('shows their record', async () => {
    const [user, other] = await addUsers(server, 2);
    await postTrade(user);
    await completeDeal(other, user, await postTrade(other));
    await report(other, user);
    expect(await admin.get(`/users/${user.id}/account`)).toMatchObject({
      liveTrades: 1,
      undeliveredDeals: 0,
      completedDeals: 1,
      openReports: 1,
    });
  });
});
