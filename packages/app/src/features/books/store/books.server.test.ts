import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test, vi } from 'vitest';

import { brokerageEntryId } from '@tarazu/domain/books';
import * as tables from '@tarazu/server/schema/books';
import { useServer as serverForThisFile } from '@tarazu/server/test/useServer';
import { $endedBy, endSession, startSession as signIn } from '#state';
import { balances, openBooks, refusals, TestStorage } from '#test/booksPhone';
import { booksOf } from '../session';
import * as layout from './pages';
import { findEntry, findSauda, readEntries, readOverdue, readSaudas } from './reading';

const server = serverForThisFile();
const ramesh = { partyId: randomUUID(), partyName: 'Ramesh' };
let user, storage, phone;

beforeEach(async () => {
  vi.restoreAllMocks();
  user = await server.addUser();
  await signIn(user);
  storage = new TestStorage();
  phone = openBooks(user, storage);
});

async function act(books, change) {
  const id = randomUUID();
  await books.record({ id, ...change });
  return id;
}
const sale = (rupees, more) => ({ ...ramesh, type: 'sale', amount: rupees * 100, date: '2026-05-01', ...more });
const add = (books, ...details) => act(books, { kind: 'addEntry', fields: sale(...details) });
const entryOn = (books, id) => books.read((pages) => findEntry(pages, id));
const edit = async (books, id, ...details) =>
  act(books, { kind: 'editEntry', base: await entryOn(books, id), fields: sale(...details) });

/** All that a user could see, less the pending marks. */
async function everything(books) {
  const read = await books.read((pages) =>
    Promise.all([readEntries(pages), readSaudas(pages), readOverdue(pages, '2027-01-01')]),
  );
  const { parties, accounts, months, charges } = books.$state.get().overview;
  const totals = Object.entries(months)
    .map(([month, index]) => [month, index.totals])
    .filter(([, sums]) => Object.values(sums).some(Boolean));
  const seen = { read, parties, accounts, totals: Object.fromEntries(totals), charges };
  return JSON.parse(JSON.stringify(seen, (key, value) => (key === 'pending' ? undefined : (value ?? undefined))));
}

test('every kind of change shows offline just as the server later records it', async () => {
  const {
    items: [{ id: commodityId, name, nameHi }],
  } = await user.get('/commodities?q=chana');
  const commodity = { name, nameHi };
  const partyOn = (id) => phone.$state.get().overview.parties[id];
  const saudaOn = (id) => phone.read((pages) => findSauda(pages, id));

  const gupta = await act(phone, {
    kind: 'addParty',
    fields: { name: 'Gupta', openingBalance: -40_50 },
    namesake: false,
  });
  await edit(phone, await add(phone, 100), 150, { date: '2026-06-02', dueDate: '2026-06-10' });
  await edit(phone, await add(phone, 30), 30, { partyId: gupta, type: 'payment_in' });
  await add(phone, 9, { type: 'expense', partyId: null, partyName: null });
  await act(phone, { kind: 'voidEntry', base: await entryOn(phone, await add(phone, 7)) });

  const fields = {
    date: '2026-05-01',
    sellerId: ramesh.partyId,
    buyerId: randomUUID(),
    buyerName: 'Mill',
    commodityId,
    quantity: 250,
    unit: 'quintal',
    pricePerUnit: 5800_00,
    sellerBrokerage: { basis: 'per_quintal', rate: 5_00 },
  };
  const sauda = await act(phone, { kind: 'addSauda', fields, number: 1, commodity });
  await act(phone, {
    kind: 'markReceived',
    partyId: ramesh.partyId,
    entryIds: [brokerageEntryId(sauda, 'seller')],
    receivedOn: '2026-05-09',
  });
  await act(phone, {
    kind: 'editSauda',
    base: await saudaOn(sauda),
    fields: { ...fields, buyerBrokerage: { basis: 'percent', rate: 0.25 } },
    commodity,
  });
  await act(phone, {
    kind: 'voidSauda',
    base: await saudaOn(await act(phone, { kind: 'addSauda', fields, number: 2, commodity })),
  });
  await act(phone, { kind: 'mergeParty', base: partyOn(gupta), intoId: ramesh.partyId });
  await act(phone, {
    kind: 'editParty',
    base: partyOn(ramesh.partyId),
    fields: { name: 'Ramesh Gupta', openingBalance: -40_50 },
  });
  const commission = { name: 'Commission', basis: 'percent', rate: 2, effect: 'deduct' };
  await act(phone, {
    kind: 'saveCharges',
    base: phone.$state.get().overview.charges,
    fields: { sale: [], purchase: [commission] },
  });

  const offline = await everything(phone);
  expect(balances(phone)).toEqual({ 'Ramesh Gupta': 79.5, Mill: 0 });
  expect(offline.totals).toMatchObject({
    '2026-05': { sale: 0, brokerage: 4875_00, expense: 9_00 },
    '2026-06': { sale: 150_00 },
  });
  expect(offline.read[2]).toMatchObject([{ dueDate: '2026-06-10', unpaid: 79_50 }]);
  expect(await everything(openBooks(user, storage))).toEqual(offline);

  const otherPhone = openBooks(user);
  await phone.sync();
  await otherPhone.sync();
  expect(refusals(phone)).toEqual([]);
  expect(await everything(phone)).toEqual(offline);
  expect(await everything(otherPhone)).toEqual(offline);
});

test('a refused entry waits with its reason, counts for nothing and blocks nothing', async () => {
  await add(phone, 100, { tradeId: randomUUID() });
  await add(phone, 20);
  await phone.sync();

  const restarted = openBooks(user, storage);
  await restarted.load();
  const [refused] = restarted.$state.get().queue;
  expect(refused.refusal).toEqual({ code: 'linked_trade_unknown', message: 'The linked trade could not be found' });
  expect(balances(restarted)).toEqual({ Ramesh: 20 });

  await restarted.record({ ...refused.change, fields: sale(100) }, refused);
  await restarted.sync();
  expect([refusals(restarted), balances(restarted)]).toEqual([[], { Ramesh: 120 }]);
});

test('edits never overwrite another phone’s, even a second edit on top of a refused one', async () => {
  const otherPhone = openBooks(user);
  const id = await add(phone, 100);
  await add(otherPhone, 1, { partyId: randomUUID(), partyName: 'RAMESH' });
  await phone.sync();
  await otherPhone.sync();

  await edit(otherPhone, id, 200);
  await otherPhone.sync();
  await edit(phone, id, 300);
  await edit(phone, id, 400);
  await phone.sync();
  expect(refusals(phone)).toEqual(['books_changed_elsewhere', 'books_changed_elsewhere']);
  expect(balances(phone)).toEqual({ Ramesh: 201 });

  const [first, second] = phone.$state.get().queue;
  await phone.discard(first);
  await phone.record({ ...second.change, base: await entryOn(phone, id) }, second);
  await phone.sync();
  await otherPhone.sync();
  expect(balances(otherPhone)).toEqual({ Ramesh: 401 });
  expect(await everything(phone)).toEqual(await everything(otherPhone));
});

test('two tabs share one queue', async () => {
  const otherTab = openBooks(user, storage);
  await Promise.all(
    [1, 2, 4, 8, 16, 32].map(async (amount, index) => {
      const tab = index % 2 ? phone : otherTab;
      await add(tab, amount);
      await tab.sync();
    }),
  );
  expect(await everything(otherTab)).toEqual(await everything(phone));
  expect(balances(phone)).toEqual({ Ramesh: 63 });
  expect((await user.get('/ledger')).items.map(({ amount }) => amount)).toEqual([32, 16, 8, 4, 2, 1]);
});

test('signing out leaves only the unsent entries, which the next user neither sees nor sends', async () => {
  await add(phone, 100, { note: 'already sent' });
  await phone.sync();
  await add(phone, 20);
  await phone.forgetCopy();
  expect([...storage.values.values()].join()).not.toContain('already sent');

  const next = await server.addUser();
  await signIn(next);
  await expect(phone.sync()).rejects.toThrow();
  const theirs = openBooks(next, storage);
  await theirs.sync();
  expect([balances(theirs), refusals(theirs), (await next.get('/ledger')).items]).toEqual([{}, [], []]);

  await signIn(user);
  const back = openBooks(user, storage);
  await back.sync();
  expect(balances(back)).toEqual({ Ramesh: 120 });
});

test('a new version of the copy drops the copy and keeps the queue', async () => {
  await add(phone, 100, { note: 'already sent' });
  await add(phone, 3, { tradeId: randomUUID() });
  await phone.sync();
  await add(phone, 20);

  const raised = layout.COPY_VERSION + 1;
  vi.spyOn(layout, 'COPY_VERSION', 'get').mockReturnValue(raised);
  const updated = openBooks(user, storage);
  await updated.load();
  expect([refusals(updated), balances(updated)]).toEqual([['linked_trade_unknown', undefined], { Ramesh: 20 }]);
  expect([...storage.values.values()].join()).not.toContain('already sent');
  await updated.sync();
  expect([refusals(updated), balances(updated)]).toEqual([['linked_trade_unknown'], { Ramesh: 120 }]);
});

test.each([
  ['is cut short', (text) => text.slice(0, -9)],
  ['is of an unknown kind', (text) => text.replace('addEntry', 'addLoan')],
  ['is in a later format', (text) => JSON.stringify({ ...JSON.parse(text), format: 99 })],
  ['has no amount', (text) => text.replace('"amount"', '"sum"')],
])('a stored change that %s is kept, through a restore and a sign-out, and blocks nothing', async (_, spoil) => {
  const restore = await backUp();
  await add(phone, 100);
  const [key] = await storage.keys(`books:v1:${user.id}:queue/`);
  const text = storage.values.get(key);
  storage.values.set(key, spoil(text));

  const restarted = openBooks(user, storage);
  await add(restarted, 20);
  await restarted.sync();
  await restore();
  await restarted.sync();
  expect([balances(restarted), restarted.$state.get().unreadable]).toEqual([{ Ramesh: 20 }, 1]);
  await restarted.forgetCopy();
  expect(storage.values.get(key)).toBe(spoil(text));

  storage.values.set(key, text);
  const updated = openBooks(user, storage);
  await updated.sync();
  expect([balances(updated), updated.$state.get().unreadable]).toEqual([{ Ramesh: 120 }, 0]);
});

test('a change that breaks a rule between its fields is refused with the reason', async () => {
  await add(phone, 100, { dueDate: '2026-04-30' });
  await phone.sync();
  expect(refusals(phone)).toEqual(['due_before_entry']);
});

test('a server that asks for a newer app leaves the queue waiting', async () => {
  await add(phone, 100);
  const outdated = Response.json({ code: 'app_outdated', message: 'Update the app' }, { status: 426 });
  vi.spyOn(globalThis, 'fetch').mockResolvedValueOnce(outdated);
  await expect(phone.sync()).rejects.toMatchObject({ status: 426 });
  expect([refusals(phone), balances(phone)]).toEqual([[undefined], { Ramesh: 100 }]);

  await openBooks(user, storage).sync();
  expect((await user.get('/ledger')).items).toMatchObject([{ amount: 100 }]);
});

test('an entry that cannot be written to disk is not shown as saved', async () => {
  await add(phone, 100);
  storage.beforeWrite = () => {
    throw new Error('No room');
  };
  await expect(add(phone, 5)).rejects.toThrow('No room');
  expect(await phone.read(readEntries)).toHaveLength(1);
});

/** Returns a function that puts the server's books back as they are now. */
async function backUp() {
  const { db } = server.platform;
  const { books, bookChanges, ledgerParties, saudas, ledgerEntries, bookHistory } = tables;
  const saved = [];
  for (const table of [books, bookChanges, ledgerParties, saudas, ledgerEntries, bookHistory]) {
    saved.push([table, await db.select().from(table)]);
  }
  return async () => {
    await db.delete(books);
    for (const [table, rows] of saved) if (rows.length > 0) await db.insert(table).values(rows);
  };
}

test('a server restored from a backup gets back all that the phone had synced since', async () => {
  const partyOn = (id) => phone.$state.get().overview.parties[id];
  const saudaOn = (id) => phone.read((pages) => findSauda(pages, id));
  const addParty = (name, openingBalance) => act(phone, { kind: 'addParty', fields: { name, openingBalance } });
  const [commodity] = (await user.get('/commodities?q=chana')).items;

  const [edited, voided, shop] = [await add(phone, 1), await add(phone, 2), await addParty('Ramesh shop', 4000_00)];
  await edit(phone, edited, 10);
  await phone.sync();
  const restore = await backUp();

  const mill = await addParty('Mill', -500_00);
  const fields = {
    date: '2026-04-01',
    sellerId: ramesh.partyId,
    buyerId: mill,
    commodityId: commodity.id,
    quantity: 250,
    unit: 'quintal',
    pricePerUnit: 5800_00,
    sellerBrokerage: { basis: 'per_quintal', rate: 5_00 },
  };
  const sauda = await act(phone, { kind: 'addSauda', fields, number: 7, commodity });
  await act(phone, { kind: 'editSauda', base: await saudaOn(sauda), fields: { ...fields, quantity: 200 }, commodity });
  const entryIds = [brokerageEntryId(sauda, 'seller')];
  await act(phone, { kind: 'markReceived', partyId: ramesh.partyId, entryIds, receivedOn: '2026-05-09' });
  await edit(phone, edited, 100);
  await act(phone, { kind: 'voidEntry', base: await entryOn(phone, voided) });
  await act(phone, { kind: 'voidEntry', base: await entryOn(phone, await add(phone, 7)) });
  const later = await add(phone, 20);
  await act(phone, { kind: 'mergeParty', base: partyOn(shop), intoId: ramesh.partyId });
  const charges = { sale: [{ name: 'Labour', basis: 'fixed', rate: 50_00, effect: 'add' }], purchase: [] };
  await act(phone, { kind: 'saveCharges', base: phone.$state.get().overview.charges, fields: charges });
  await phone.sync();

  await restore();
  await edit(phone, later, 30);
  const before = await everything(phone);
  await phone.sync();

  const newPhone = openBooks(user);
  await newPhone.sync();
  expect(refusals(phone)).toEqual([]);
  expect(balances(newPhone)).toEqual({ Ramesh: 4130, Mill: -500 });
  before.parties[shop].version = expect.any(String);
  expect(await everything(newPhone)).toEqual(before);
  expect(await everything(phone)).toEqual(before);
});

test('after a restore, phones resend each entry once and overwrite nothing that was written since', async () => {
  const [otherPhone, newPhone] = [openBooks(user), openBooks(user)];
  const id = await add(phone, 100);
  await phone.sync();
  const restore = await backUp();
  await edit(phone, id, 200);
  const gupta = await act(phone, { kind: 'addParty', fields: { name: 'Gupta', openingBalance: 50_00 } });
  await add(phone, 1);
  await phone.sync();
  await otherPhone.sync();

  await restore();
  await newPhone.sync();
  await edit(newPhone, id, 300);
  await newPhone.sync();
  await add(phone, 5, { partyId: gupta, partyName: 'Gupta' });
  for (const books of [phone, otherPhone]) {
    await books.sync();
    expect(balances(books)).toEqual({ Ramesh: 301, Gupta: 55 });
    expect(books.$state.get().queue).toMatchObject([
      { change: { fields: { amount: 200_00 } }, refusal: { code: 'books_changed_elsewhere' } },
    ]);
  }
});

test.each([
  ['server', null, 0],
  ['server', '2026-05-01T00:00:00Z', 1],
  ['user', null, 1],
])('a session ended by the %s, with deletion asked for at %s, erases %i copies', async (endedBy, hiddenAt, count) => {
  await signIn({ token: user.token, user: { ...user.user, hiddenAt } });
  const forgetCopy = vi.spyOn(booksOf(user.id).books, 'forgetCopy').mockResolvedValue();
  $endedBy.set(endedBy);
  await endSession();
  expect(forgetCopy).toHaveBeenCalledTimes(count);
});

test('opening the books reads no entries', async () => {
  await add(phone, 100);
  await phone.sync();
  const get = vi.spyOn(storage, 'get');
  const restarted = openBooks(user, storage);
  await restarted.load();
  expect(balances(restarted)).toEqual({ Ramesh: 100 });
  expect(get.mock.calls.join()).not.toMatch(/ledger|journal/);
});
