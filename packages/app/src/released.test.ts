import { readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { offerFormSchema, tradeFormSchema } from '@tarazu/domain/trades';
import released from '../test/released/0.1.0/preferences.json';

// Most stores are private to their screens, so they are collected as they are declared.
const stores = vi.hoisted(() => new Map());
vi.mock('#state', async (original) => {
  const state = await original();
  const collecting = (declare) => (name, shape) => stores.set(name, declare(name, shape)).get(name);
  stores.set('theme', state.$themeChoice).set('language', state.$language);
  stores.set('user', { get: () => state.$session.get()?.user });
  return { ...state, deviceStore: collecting(state.deviceStore), userStore: collecting(state.userStore) };
});
vi.mock('#platform/network', async () => ({
  $online: (await import('nanostores')).atom(true),
  noteAnswer() {},
  recheckConnection() {},
}));

const { sessionToken, ...records } = released;
const values = Object.fromEntries(
  Object.entries(records).map(([key, text]) => [key.split('/').at(-1), JSON.parse(text).value]),
);

beforeAll(async () => {
  Object.assign(localStorage, released);
  await (await import('#state')).restoreSession();
  const sources = import.meta.glob(['./{features,queries}/**/*.{ts,tsx}', '!**/*.test.*']);
  for (const [file, load] of Object.entries(sources)) {
    if (/= (device|user)Store\b/.test(readFileSync(path.join(import.meta.dirname, file), 'utf8'))) await load();
  }
}, 120_000);

// Which remainders a device had listed again means nothing now that the server keeps a trade's remainder.
const { relistedTrades: _, unansweredTradeRequests, ...inUse } = values;

test.each(Object.entries(inUse))('the %s that 0.1.0 left on a device is still there', (name, value) => {
  expect({ value: stores.get(name).get() }).toMatchObject({ value });
});

test("0.1.0's unanswered trade is sent again under its old key", async () => {
  const [, { key }] = unansweredTradeRequests;
  const fetch = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed to fetch'));
  const { postOnce } = await import('./features/trades/form/postOnce');
  const { $draftKey } = await import('./features/trades/form/draft');

  const drafted = tradeFormSchema.encode(tradeFormSchema.parse(stores.get('tradeDraft').get()));
  await expect(postOnce($draftKey, drafted, true)).rejects.toThrow('could not be reached');
  expect(fetch.mock.calls.map(([, { headers }]) => Object.fromEntries(headers))).toMatchObject([
    { 'idempotency-key': key, authorization: `Bearer ${sessionToken}` },
  ]);
});

test("0.1.0's unanswered offer keeps its key for a retry, and lends it to no other offer", async () => {
  const [{ request, key, sentAt }] = unansweredTradeRequests;
  const { param, json } = JSON.parse(request);
  const { keyLeftFor } = await import('./features/trades/negotiation/leftEntries');
  const keyAfter = (hours, changes) => {
    vi.setSystemTime(sentAt + hours * 3_600_000);
    return keyLeftFor(param.id, offerFormSchema.parse({ ...json, message: '', ...changes }));
  };
  onTestFinished(() => vi.useRealTimers());
  expect([keyAfter(1), keyAfter(1, { price: 5501 }), keyAfter(7)]).toEqual([key, undefined, undefined]);
});

test('a user with a field that is missing or unreadable is still signed in', async () => {
  const damaged = { ...values.user, ratingCount: undefined, staffRole: 'owner' };
  localStorage.setItem('device/user', JSON.stringify({ version: 1, value: damaged }));
  vi.resetModules();
  const { $session, restoreSession } = await import('./state/session');
  await restoreSession();
  expect($session.get()).toMatchObject({ token: sessionToken, user: values.user });
});
