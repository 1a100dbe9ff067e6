import { eq } from 'drizzle-orm';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';

import { SESSION_ENDED_CLOSE_CODE } from '@tarazu/domain/live';
import { getUser } from '#features/accounts';
import { remindOfDeletionsJob } from '#features/moderation';
import { users } from '#schema/accounts';
import { foundOrganisation, itemsAt, signInWithCode } from '#test/people';
import { addUsers, agreeDeal, alertKinds, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { eraseAgainJob } from './deletion';

const server = useServer();
let admin;
beforeAll(async () => void (admin = await server.addUser({ staffRole: 'admin' })));
afterEach(() => server.setTime());

const complete = ({ id }) => admin.request('POST', `/deletion-requests/${id}/complete`);
const pendingFor = async ({ id }) =>
  (await itemsAt(admin, '/deletion-requests?status=pending')).find(({ userId }) => userId === id);

async function submitPage(fields, query = '') {
  const reply = await fetch(`${server.url}/delete-account${query}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return `${reply.status} ${await reply.text()}`;
}

async function askOnPage(contact) {
  await submitPage({ contact });
  return submitPage({ contact, code: server.inbox.codeFor(contact) });
}

test('the last admin cannot ask, and is told what to do', async () => {
  const { status, body } = await admin.request('POST', '/deletion-requests');
  expect([status, body.message]).toEqual([409, 'This is the only admin. Make someone else an admin first']);
});

test('a request is due in 30 days however often it is made, and admins are reminded in its last week', async () => {
  server.setTime('2026-03-01T01:00:00+05:30');
  const user = await server.addUser();
  const request = await user.post('/deletion-requests');
  expect(request).toMatchObject({ userId: user.id, status: 'pending', dueOn: '2026-03-31' });

  async function alertsOn(day) {
    server.setTime(`${day}T10:00:00+05:30`);
    await remindOfDeletionsJob.run(server.platform, {});
    return alertKinds(admin);
  }
  expect(await alertsOn('2026-03-23')).toEqual(['deletion_requested']);
  expect(await user.post('/deletion-requests')).toEqual(request);
  expect(await alertsOn('2026-03-24')).toEqual(['deletion_due', 'deletion_requested']);
  await complete(request);
  expect(await alertsOn('2026-03-25')).toEqual(['deletion_due']);
});

test('a request hides the user at once, but lets them finish agreed deals and keep their books', async () => {
  const user = await server.addUser({ name: 'Leaving Trader' });
  const [partner, watcher] = await addUsers(server, 2);
  const listed = await postTrade(user);
  await watcher.put(`/trades/${listed.id}/watch`);
  const link = new URL((await user.put(`/trades/${listed.id}/link`)).url).pathname;
  const publicly = () =>
    Promise.all([link, `${link}/card.png`].map(async (path) => (await server.visitor.request('GET', path)).status));
  expect(await publicly()).toEqual([200, 200]);
  const bid = await makeOffer(user, await postTrade(watcher));
  const agreed = await agreeDeal(user, partner, await postTrade(user));

  await user.post('/deletion-requests');
  expect(await publicly()).toEqual([404, 404]);
  for (const path of [`/users/${user.id}`, `/trades/${listed.id}`, `/trades/${agreed.id}`]) {
    expect(await outcomeOf(watcher.request('GET', path))).toBe('404 not_found');
  }
  expect(JSON.stringify(await watcher.get('/trades?side=sell'))).not.toContain(user.id);
  expect(await itemsAt(watcher, '/watchlist')).toEqual([]);
  expect(await watcher.get(`/negotiations/${bid.negotiationId}`)).toMatchObject({ status: 'withdrawn' });
  await expect(postTrade(user)).rejects.toThrow('trading_stopped');
  await expect(foundOrganisation(user)).rejects.toThrow('deletion_pending');

  expect(JSON.stringify(await partner.post(`/trades/${agreed.id}/delivered`))).toContain('Leaving Trader');
  expect(await user.post(`/trades/${agreed.id}/delivered`)).toMatchObject({ status: 'completed' });
  expect(await outcomeOf(user.request('GET', '/ledger'))).toBe('200');
});

test('a withdrawn request cannot be completed, and the user trades again', async () => {
  const user = await server.addUser();
  const request = await user.post('/deletion-requests');
  await user.delete('/me/deletion-request');
  expect(await outcomeOf(complete(request))).toBe('404 not_found');
  expect(await postTrade(user)).toMatchObject({ status: 'open' });
});

test('completing it happens once, ends sessions, cancels undelivered deals, and frees the contact', async () => {
  const [user, partner] = await addUsers(server, 2);
  const deal = await agreeDeal(partner, user, await postTrade(partner));
  const socket = await user.socket();
  const request = await user.post('/deletion-requests');

  const [first, second] = await Promise.all([complete(request), complete(request)]);
  expect(first.body).toMatchObject({ status: 'done', name: null, contact: null });
  expect(second.body).toEqual(first.body);
  expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE);
  expect(await partner.get(`/trades/${deal.id}`)).toMatchObject({ status: 'closed' });
  expect(await alertKinds(partner)).toEqual(['deal_cancelled']);

  const afresh = await signInWithCode(server, user.user.contact);
  expect([afresh.id === user.id, afresh.user.name]).toEqual([false, null]);
});

test('a write that lands after the erasure is erased in turn, and the other party keeps their alert', async () => {
  const [user, partner] = await addUsers(server, 2);
  await agreeDeal(partner, user, await postTrade(partner));
  await complete(await user.post('/deletion-requests'));
  await server.platform.db.update(users).set({ name: 'Late Write' }).where(eq(users.id, user.id));

  await eraseAgainJob.run(server.platform, { userId: user.id });
  expect(await getUser(server.platform.db, user.id)).toMatchObject({ name: null });
  expect(await alertKinds(partner)).toEqual(['deal_cancelled']);
});

describe('the web page', () => {
  test('makes the request only once the contact is proved', async () => {
    const user = await server.addUser({ contact: '+919876500123' });
    expect(await submitPage({ contact: '98765 00123' }, '?language=hi')).toMatch(/^200 [^]*6 अंकों का कोड/);
    expect(await submitPage({ contact: '+919876500123', code: 'wrong' })).toMatch(
      /^401 [^]*name="code"[^]*That code is wrong/,
    );
    expect(await pendingFor(user)).toBeUndefined();

    expect(await submitPage({ contact: '+919876500123', code: server.inbox.codeFor('+919876500123') })).toContain(
      'Your profile is now hidden',
    );
    expect(await pendingFor(user)).toMatchObject({ contact: '+919876500123' });
  });

  test('shows that a contact has no account only to its owner, and makes none', async () => {
    await server.addUser({ contact: 'has-one@example.com' });
    const known = await submitPage({ contact: 'has-one@example.com' });
    expect(await submitPage({ contact: 'has-none@example.com' })).toBe(known.replaceAll('has-one', 'has-none'));
    expect(await askOnPage('has-none@example.com')).toContain('There is no account');
    expect(await itemsAt(admin, '/users?q=has-none')).toEqual([]);
  });

  test('keeps what was typed, as text', async () => {
    expect(await submitPage({ contact: '"><b>9' })).toMatch(/^400 [^]*value="&quot;&gt;&lt;b&gt;9"/);
  });

  test('serves a suspended last org admin, whose organisation ends with them', async () => {
    const [head, member] = await addUsers(server, 2);
    await foundOrganisation(head, [member]);
    await admin.put(`/users/${head.id}/suspension`, { suspended: true });
    await askOnPage(head.user.contact);
    await complete(await pendingFor(head));
    expect(await member.get('/me')).toMatchObject({ orgId: null });
  });
});
