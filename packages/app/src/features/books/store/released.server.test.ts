import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { sortBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { bookRecordsSchema, sortedIntoLists, summaryOf } from '@tarazu/domain/books';
import { getUser, startSession } from '@tarazu/server/features/accounts';
import { ApiClient } from '@tarazu/server/test/client';
import { runCommand } from '@tarazu/server/test/command';
import { startTestServer, temporaryFolder } from '@tarazu/server/test/harness';
import { createDatabase } from '@tarazu/server/test/postgres';
import { startSession as signIn } from '#state';
import { balances, keepMine, openBooks, record, refusals, TestStorage } from '#test/booksPhone';
import { readOverdue } from '../dues/reading';
import { findConflict } from './conflicts';
import { COPY_VERSION, OVERVIEW } from './pages';
import { readTradeEntries } from './reading';
import { readAll } from './shelf';

// Release 0.1.0 wrote these files, so they are never edited: the storage of a device that three made-up users share,
// a backup of their server, and what that release showed offline and answered once the broker's queue was sent.
const fixture = (name) => path.join(import.meta.dirname, '../../../../test/released/0.1.0/books', name);
const [device, { users, shownOffline, repliesOnceSynced }] = ['device.json', 'expected.json'].map((name) =>
  JSON.parse(readFileSync(fixture(name), 'utf8')),
);

const OFFLINE_BALANCES = {
  'Sample Mill': 17_532.64,
  'नमूना किसान': -27_769.75,
  'Sample Feeds': 10_250,
  'Sample Oils': 9366.01,
  'Sample Seeds': -75.75,
};
const REFUSALS = ['books_changed_elsewhere', 'linked_trade_unknown'];
const QUEUED = 15;

function releasedStorage() {
  const storage = new TestStorage();
  for (const [key, value] of Object.entries(device)) storage.values.set(key, value);
  return storage;
}

async function openOffline(id, storage = releasedStorage()) {
  const books = openBooks({ id, url: '' }, storage);
  await books.load();
  return books;
}

const SINCE_ADDED = [
  'kind',
  'authorId',
  'authorRole',
  'trail',
  'revised',
  'paper',
  'saudaPaper',
  'mergedOpening',
  'hasReceipt',
];

/** What 0.1.0 knew of the records, whatever their order. */
function unmarked({ parties, entries, saudas, charges }) {
  const lists = [parties.map(({ number, voided, ...party }) => party), entries, saudas].map((list) =>
    sortBy(list, ['id']),
  );
  const isLeftOut = (key, held) => held === null || key === 'pending' || SINCE_ADDED.includes(key);
  return JSON.parse(JSON.stringify([lists, charges], (key, held) => (isLeftOut(key, held) ? undefined : held)));
}

const recordsInRupees = async (books) => unmarked(bookRecordsSchema.encode(sortedIntoLists(await books.read(readAll))));

describe('with no network', () => {
  test('the books of 0.1.0 show as they did, with every kind of unsent change', async () => {
    const storage = releasedStorage();
    const books = await openOffline(users.broker, storage);
    const { queue, unreadable, asOf, overview } = books.$state.get();

    expect(balances(books)).toEqual(OFFLINE_BALANCES);
    expect(await recordsInRupees(books)).toEqual(unmarked(shownOffline));
    expect(summaryOf([overview.months['2026-04']]).totals).toMatchObject({
      sale: 68_412_36,
      brokerage: 5100_00,
      expense: 2400_00,
    });
    expect(await books.read((pages) => readOverdue(pages, '2026-05-01'))).toMatchObject([{ unpaid: 17_532_64 }]);
    const { id, tradeId } = shownOffline.entries.find((entry) => entry.tradeId);
    expect(await books.read((pages) => readTradeEntries(pages, tradeId))).toMatchObject([{ id }]);

    const stored = (name) => JSON.parse(device[`books:v1:${users.broker}:copy/${name}`]);
    expect(asOf).toBe(stored('progress').asOf);
    expect(await storage.keys(`books:v1:${users.broker}:copy/`)).toEqual([]);

    expect([queue.length, unreadable]).toEqual([QUEUED, 0]);
    expect(refusals(books).filter(Boolean)).toEqual(REFUSALS);
    expect(
      new Set(
        queue.map(
          ({
            change: {
              steps: [step],
            },
          }) => step.action + (step.kind ?? step.name),
        ),
      ).size,
    ).toBe(11);
  });

  test('they open whole after a kill at any write of their first opening', async () => {
    let lastWrite = 0;
    for (let wasKilled = true; wasKilled; lastWrite++) {
      const storage = releasedStorage();
      let writes = 0;
      storage.beforeWrite = () => {
        if (++writes > lastWrite) throw new Error('The power is off');
      };
      wasKilled = !(await openOffline(users.broker, storage).catch(() => {}));
      storage.beforeWrite = () => {};
      expect(await recordsInRupees(await openOffline(users.broker, storage))).toEqual(unmarked(shownOffline));
    }
    expect(lastWrite).toBeGreaterThan(10);
  });

  test.each([
    ['is damaged', (storage) => storage.values.set(`books:v1:${users.broker}:copy/journal/0`, '[{"id')],
    [
      'has no room to be converted',
      (storage) => {
        const room = storage.values.size + 3;
        storage.setMany = async (entries) => {
          for (const [key, value] of entries) {
            if (storage.values.size === room) throw new Error('No room');
            storage.values.set(key, value);
          }
        };
      },
    ],
  ])('a copy that %s is given up, and the queue stays', async (_, spoil) => {
    const storage = releasedStorage();
    spoil(storage);
    const books = await openOffline(users.broker, storage);
    expect(books.$state.get()).toMatchObject({ asOf: undefined, queue: { length: QUEUED } });
    expect(await storage.keys(`books:v1:${users.broker}:copy`)).toEqual([]);
  });

  test.each([
    ['device', '{"gener'],
    ['batch', '{"set'],
    [`copy${COPY_VERSION}.1/${OVERVIEW.name}`, '{"part'],
  ])('once converted, they open with their queue although %s holds %s', async (key, text) => {
    const storage = releasedStorage();
    await openOffline(users.broker, storage);
    storage.values.set(`books:v1:${users.broker}:${key}`, text);
    expect((await openOffline(users.broker, storage)).$state.get().queue).toHaveLength(QUEUED);
  });
});

describe('with the server restored from its 0.1.0 backup', () => {
  let server;

  beforeAll(async () => {
    const [DATABASE_URL, DATA_DIR] = [await createDatabase(), await temporaryFolder()];
    const restored = await runCommand(['restore', fixture('backup.tar.gz')], { DATABASE_URL, DATA_DIR });
    expect(restored.code, restored.stderr).toBe(0);
    await rm(DATA_DIR, { recursive: true });
    server = await startTestServer({ environment: { DATABASE_URL } });
  });
  afterAll(() => server.close());

  async function syncAs(id) {
    const session = await server.platform.transaction(async (tx) =>
      startSession(tx, await getUser(tx, id), null, new Date()),
    );
    await signIn(session);
    const books = openBooks({ id, url: server.url }, releasedStorage());
    await books.sync();
    const client = new ApiClient(server.url, session.token);
    const serverBalances = async () =>
      Object.fromEntries((await client.get('/ledger/parties')).items.map(({ name, balance }) => [name, balance]));
    return { books, client, serverBalances };
  }

  test('the queue arrives once, and the conflict and the refusal can still be settled', async () => {
    const { books, client, serverBalances } = await syncAs(users.broker);
    // Another device had booked a payment of 1,000, and the server had taken one queued entry without the reply arriving.
    const synced = { ...OFFLINE_BALANCES, 'Sample Mill': 16_532.64 };
    expect([balances(books), await serverBalances(), refusals(books)]).toEqual([synced, synced, REFUSALS]);
    for (const [route, reply] of Object.entries(repliesOnceSynced))
      expect(await client.get(route), route).toMatchObject(reply);

    const [conflict, refused] = books.$state.get().queue;
    const { records } = await books.read((pages) => findConflict(pages, conflict));
    expect(records).toMatchObject([{ mine: { amount: 85_000_00 }, theirs: { amount: 81_000_00 } }]);
    await keepMine(books, conflict);
    const [step] = refused.change.steps;
    await record(books, { ...step, fields: { ...step.fields, tradeId: null } }, refused);
    await books.sync();
    const settled = { ...synced, 'Sample Mill': 12_532.64, 'Sample Feeds': 13_583.33 };
    expect([balances(books), await serverBalances(), refusals(books)]).toEqual([settled, settled, []]);
  });

  test.each([
    ['farmer', 'had signed out', { 'Sample Agent': 6499.5 }],
    ['trader', 'lost power while correcting an entry', { 'Sample Shop': 1050.25 }],
  ])('the unsent entry of the %s, who %s, arrives', async (who, _, expected) => {
    const { books, serverBalances } = await syncAs(users[who]);
    expect([balances(books), await serverBalances(), refusals(books)]).toEqual([expected, expected, []]);
  });
});
