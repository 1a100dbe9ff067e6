import { hash } from 'node:crypto';

import { range } from 'es-toolkit';
import * as v from 'valibot';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { $online } from '#platform/network';
import { signOut } from '#queries/signOut';
import { $session, endSession, startSession, userStore } from '#state';
import {
  api,
  ApiError,
  fetchWithin,
  finishSignOuts,
  json,
  NetworkError,
  persisted,
  queryClient,
  restoreQueries,
} from '.';
import { MAX_SAVED_QUERIES } from './savedQueries';

const disk = vi.hoisted(() => new Map<string, string>());

vi.mock('#platform/network', async () => ({
  $online: (await import('nanostores')).atom(true),
  noteAnswer() {},
  recheckConnection() {},
}));
vi.mock('#platform/storage', async (original) => ({
  ...(await original()),
  bulkStorage: {
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
    keys: async (prefix) => [...disk.keys()].filter((key) => key.startsWith(prefix)),
  },
}));

const signIn = (id: string) => startSession({ token: `token-${id}`, user: { id, roleType: 'trader', language: 'hi' } });
const answerWith = (answer) => vi.spyOn(globalThis, 'fetch').mockImplementation(answer);
const load = (name: string, options = {}) =>
  queryClient.fetchQuery({ queryKey: [name], queryFn: async () => name, ...persisted, ...options });

async function restart() {
  const saved = [...disk];
  queryClient.clear();
  saved.forEach(([key, value]) => disk.set(key, value));
  await restoreQueries();
}

beforeEach(() => signIn('first'));
afterEach(async () => {
  vi.restoreAllMocks();
  vi.useRealTimers();
  $online.set(true);
  await endSession();
});

describe('a request', () => {
  test('carries the token, the language and the version', async () => {
    const fetch = answerWith(async () => Response.json({ id: 'first' }));
    expect(await json(api.me.$get())).toEqual({ id: 'first' });
    expect(Object.fromEntries(fetch.mock.calls[0][1].headers)).toEqual({
      authorization: 'Bearer token-first',
      'accept-language': 'hi',
      'tarazu-app-version': expect.stringMatching(/^\d+\.\d+\.\d+$/),
    });
  });

  test.each([
    ['no network', () => Promise.reject(new TypeError('Failed to fetch'))],
    ["a proxy's 502", async () => new Response('Bad Gateway', { status: 502 })],
    ["a Wi-Fi portal's 401", async () => new Response('<html>Log in</html>', { status: 401 })],
    ["a carrier's page", async () => new Response('<html>Recharge now</html>')],
    ['silence', (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject))],
  ])('that meets %s is a network error, and signs nobody out', async (_cause, answer) => {
    answerWith(answer);
    await expect(json(api.me.$get(undefined, { fetch: fetchWithin(5) }))).rejects.toThrow(NetworkError);
    expect($session.get()).not.toBeNull();
  });

  test.each([
    ['sign_in_needed', false],
    ['code_wrong', true],
  ])('refused as %s leaves the user signed in: %s', async (code, isSignedIn) => {
    answerWith(async () => Response.json({ code, message: 'No' }, { status: 401 }));
    await expect(api.me.$get()).rejects.toThrow(ApiError);
    expect($session.get() !== null).toBe(isSignedIn);
  });

  test('that writes is not sent while offline', async () => {
    const fetch = answerWith(async () => Response.json({}));
    $online.set(false);
    await expect(api.me.$patch({ json: { name: 'Mill' } })).rejects.toThrow(NetworkError);
    $online.set(true);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('answered after the phone changed hands is dropped', async () => {
    answerWith(() => signIn('second').then(() => Response.json({ id: 'first' })));
    await expect(api.me.$get()).rejects.toThrow(NetworkError);
  });
});

describe('what the device keeps', () => {
  test('only queries that ask for it open after weeks, with the time of their fetch', async () => {
    vi.setSystemTime('2026-01-01');
    await load('prices');
    await load('offers', { meta: undefined });
    vi.setSystemTime('2026-03-01');
    await restart();
    expect(queryClient.getQueryState(['prices'])).toMatchObject({
      data: 'prices',
      dataUpdatedAt: Date.parse('2026-01-01'),
    });
    expect(queryClient.getQueryData(['offers'])).toBeUndefined();
  });

  test('the oldest queries, damaged ones and other versions are dropped', async () => {
    for (const index of range(MAX_SAVED_QUERIES + 1)) {
      vi.setSystemTime(1000 + index);
      await load(`page ${index}`);
    }
    disk.set('queries/1/first/["torn"]', '{"queryKey":[').set('queries/0/first/["old"]', '{}');
    await restart();
    expect(queryClient.getQueryData(['page 0'])).toBeUndefined();
    expect(queryClient.getQueryData(['page 1'])).toBe('page 1');
    await expect.poll(() => disk.size).toBe(MAX_SAVED_QUERIES);
  });

  test('the next user sees nothing of the last, whose draft outlasts an expired session but not a sign-out', async () => {
    const $draft = userStore('draft', { schema: v.string(), initial: '' });
    $draft.set('50 q mustard');
    await load('watchlist');
    await endSession();
    await signIn('second');
    expect([$draft.get(), queryClient.getQueryData(['watchlist']), disk.size]).toEqual(['', undefined, 0]);

    await endSession();
    await signIn('first');
    expect($draft.get()).toBe('50 q mustard');
    $online.set(false);
    await signOut();
    expect(JSON.stringify({ ...localStorage })).not.toMatch(/mustard|first/);

    // Only the token's hash stays, until the server has been told to end its session.
    const tokenHash = hash('sha256', 'token-first');
    const sent = answerWith(async () => Response.json({ done: true }));
    await finishSignOuts();
    expect(JSON.parse(sent.mock.lastCall[1].body)).toEqual({ tokenHash });
    expect(JSON.stringify({ ...localStorage })).not.toContain(tokenHash);
  });
});
