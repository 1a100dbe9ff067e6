import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { adding, entryKind } from '@tarazu/domain/books';
import { endSessions, getUser, startSession } from '@tarazu/server/features/accounts';
import { ApiClient } from '@tarazu/server/test/client';
import { useServer as serverForThisFile } from '@tarazu/server/test/useServer';
import { startSession as signIn } from '#state';
import { openBooks, TestStorage } from '#test/booksPhone';
import { readEntries } from './reading';

const SEED = Number(process.env.SEED ?? 6);
const ENTRIES = 1000;
const SIGNS = { sale: 1, payment_out: 1, purchase: -1, payment_in: -1, brokerage: 0, expense: 0 };

const realFetch = fetch;
const server = serverForThisFile();

async function allOf(client, path, cursor = '') {
  const { items, nextCursor } = await client.get(`${path}?limit=200&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await allOf(client, path, nextCursor))] : items;
}

test(`${ENTRIES} entries through every kind of fault reach the server once each, in order`, async () => {
  const draws = fc.sample(fc.noBias(fc.nat({ max: 999_999_999 })), { seed: SEED, numRuns: 100_000 });
  const below = (limit) => draws.pop() % limit;
  const faults = {};
  let calm = false;
  const strikes = (fault, perThousand) =>
    !calm && below(1000) < perThousand && (faults[fault] = (faults[fault] ?? 0) + 1);

  async function weakNetwork(...request) {
    if (strikes('dropped request', 50)) throw new TypeError('Network request failed');
    if (strikes('busy', 50))
      return Response.json({ code: 'busy', message: '' }, { status: [408, 429, 500, 503][below(4)] });
    if (strikes('Wi-Fi sign-in page', 50)) return new Response('<html>', { status: [200, 403][below(2)] });
    const reply = await realFetch(...request);
    if (strikes('dropped reply', 100)) throw new TypeError('Network request failed');
    return strikes('5xx after the write', 50) ? new Response('Bad gateway', { status: 502 }) : reply;
  }

  vi.stubGlobal('fetch', weakNetwork);

  const storage = new TestStorage();
  let powerIsOff = false;
  storage.beforeWrite = () => {
    if ((powerIsOff ||= strikes('crash between writes', 6))) throw new Error('The power is off');
  };

  const user = await server.addUser();
  await signIn(user);
  let token;
  let books = openBooks(user, storage);
  function restart() {
    powerIsOff = false;
    books = openBooks(user, storage);
  }
  const endSession = () => server.platform.transaction((tx) => endSessions(tx, user.id));
  async function signOutAndIn() {
    await Promise.all([endSession(), books.forgetCopy().catch(() => {})]);
    const session = await server.platform.transaction(async (tx) =>
      startSession(tx, await getUser(tx, user.id), null, new Date()),
    );
    await signIn(session);
    token = session.token;
    restart();
  }

  const parties = Array.from({ length: 40 }, (_, index) => ({ partyId: randomUUID(), partyName: `Party ${index}` }));
  const written = [];
  const expected = {};
  const shownBalances = () =>
    Object.fromEntries(Object.entries(books.$state.get().overview.accounts).map(([id, { balance }]) => [id, balance]));

  while (written.length < ENTRIES) {
    const [party, type, paise] = [parties[below(40)], Object.keys(SIGNS)[below(6)], 1 + below(50_000_000)];
    const fields = { ...party, type, amount: paise, date: `2026-0${4 + below(6)}-1${below(10)}` };
    const id = randomUUID();
    const change = { id, steps: [adding(entryKind, id, fields)] };
    // A save that fails says so, and the user saves again.
    while (
      await books.record(change).then(
        () => false,
        () => true,
      )
    )
      restart();
    written.push(change.id);
    expected[party.partyId] = (expected[party.partyId] ?? 0) + SIGNS[type] * paise;
    if (books.$state.get().asOf) expect(shownBalances()).toEqual(expected);

    if (below(4) === 0) await books.sync().catch(() => {});
    if (powerIsOff || strikes('restart', 15)) restart();
    if (strikes('expired session', 8)) await endSession();
    if (strikes('sign-out', 15)) await signOutAndIn();
  }

  // Most entries must have got through while the faults were still striking.
  expect(books.$state.get().queue.length).toBeLessThan(ENTRIES / 4);
  calm = true;
  await signOutAndIn();
  await books.sync();

  const client = new ApiClient(server.url, token);
  const idsInOrder = (entries) => entries.sort((a, b) => a.number - b.number).map(({ id }) => id);
  const serverBalances = (await allOf(client, '/ledger/parties')).map(({ id, balance }) => [
    id,
    Math.round(balance * 100),
  ]);
  expect(Object.keys(faults)).toHaveLength(9);
  expect(idsInOrder(await allOf(client, '/ledger'))).toEqual(written);
  expect(idsInOrder(await books.read(readEntries))).toEqual(written);
  expect(Object.fromEntries(serverBalances)).toEqual(expected);
  expect(shownBalances()).toEqual(expected);
  expect(books.$state.get().queue).toEqual([]);
});
