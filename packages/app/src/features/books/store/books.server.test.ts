import { randomUUID } from 'node:crypto';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';

import {
  acting,
  adding,
  brokerageEntryId,
  chargesKind,
  derivedId,
  doubleEntry,
  editing,
  entryKind,
  KINDS,
  markReceived,
  mergeParty,
  partyKind,
  saudaKind,
  setting,
  summaryOf,
  voiding,
} from '@tarazu/domain/books';
import { amountField, dayField, idField } from '@tarazu/domain/input';
import { useServer as serverForThisFile } from '@tarazu/server/test/useServer';
import { startSession as signIn } from '#state';
import { backUp, balances, keepMine, openBooks, record, refusals, TestStorage } from '#test/booksPhone';
import { readOverdue } from '../dues/reading';
import * as layout from './pages';
import { saving } from './queue';
import { findRecord, readEntries, readSaudas } from './reading';
import { readBalances } from './shelf';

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

async function addRecord(books, kind, fields, id = randomUUID()) {
  await record(books, adding(kind, id, fields));
  return id;
}
const sale = (rupees, more) => ({ ...ramesh, type: 'sale', amount: rupees * 100, date: '2026-05-01', ...more });
const add = (books, ...details) => addRecord(books, entryKind, sale(...details));
const entryOn = (books, id) => books.read((pages) => findRecord(pages, entryKind, id));
const edit = async (books, id, ...details) =>
  record(books, editing(entryKind, await entryOn(books, id), sale(...details)));
const voidEntry = async (id) => record(phone, voiding(entryKind, await entryOn(phone, id)));
const addParty = (name, openingBalance) => addRecord(phone, partyKind, { name, openingBalance });
const partyOn = (id) => phone.$state.get().overview.parties[id];
const saudaOn = (id) => phone.read((pages) => findRecord(pages, saudaKind, id));

async function saudaFields(more) {
  const [{ id: commodityId, name, nameHi }] = (await user.get('/commodities?q=chana')).items;
  const goods = { commodityId, commodity: { name, nameHi }, quantity: 250, unit: 'quintal', pricePerUnit: 5800_00 };
  const sellerBrokerage = { basis: 'per_quintal', rate: 5_00 };
  return { ...goods, date: '2026-05-01', sellerName: 'Ramesh', buyerName: 'Mill', sellerBrokerage, ...more };
}

/** All that a user could see, less the pending marks. */
async function everything(books) {
  const read = await books.read((pages) =>
    Promise.all([readEntries(pages), readSaudas(pages), readOverdue(pages, '2027-01-01')]),
  );
  const { parties, accounts, months, residents } = books.$state.get().overview;
  const totals = Object.entries(months)
    .map(([month, movements]) => [month, summaryOf([movements]).totals])
    .filter(([, sums]) => Object.values(sums).some(Boolean));
  const seen = { read, parties, accounts, totals: Object.fromEntries(totals), residents };
  return JSON.parse(JSON.stringify(seen, (key, value) => (key === 'pending' ? undefined : (value ?? undefined))));
}

test('every kind of change shows offline just as the server later records it', async () => {
  const gupta = await addParty('Gupta', -40_50);
  await edit(phone, await add(phone, 100), 150, { date: '2026-06-02', dueDate: '2026-06-10' });
  await edit(phone, await add(phone, 30), 30, { partyId: gupta, type: 'payment_in' });
  await add(phone, 9, { type: 'expense', partyId: null, partyName: null });
  await voidEntry(await add(phone, 7));

  const fields = await saudaFields();
  const sauda = await addRecord(phone, saudaKind, fields);
  await record(
    phone,
    acting(markReceived, { entryIds: [brokerageEntryId(sauda, 'seller')], receivedOn: '2026-05-09' }),
  );
  const buyerBrokerage = { basis: 'percent', rate: 0.25 };
  await record(phone, editing(saudaKind, await saudaOn(sauda), { ...fields, buyerBrokerage }));
  await record(phone, voiding(saudaKind, await saudaOn(await addRecord(phone, saudaKind, fields))));
  await record(phone, acting(mergeParty, { id: gupta, intoId: ramesh.partyId }));
  await record(phone, editing(partyKind, partyOn(ramesh.partyId), { name: 'Ramesh Gupta', openingBalance: -40_50 }));
  const commission = { name: 'Commission', basis: 'percent', rate: 2, effect: 'deduct' };
  await record(phone, setting(chargesKind, undefined, { sale: [], purchase: [commission] }));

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

  await record(restarted, saving(entryKind, { refused }, sale(100)), refused);
  await restarted.sync();
  expect([refusals(restarted), balances(restarted)]).toEqual([[], { Ramesh: 120 }]);
});

test.each([
  [[8500, 85_000], 85_000],
  [[8500, 81_000], undefined],
])(
  'offline edits to %j against another phone’s 81,000 leave at most one choice, the last',
  async (amounts, offered) => {
    const otherPhone = openBooks(user);
    const id = await add(phone, 80_000);
    await add(otherPhone, 1, { partyId: randomUUID(), partyName: 'RAMESH' });
    await phone.sync();
    await otherPhone.sync();

    await edit(otherPhone, id, 81_000, { note: 'Theirs' });
    await otherPhone.sync();
    for (const amount of amounts) await edit(phone, id, amount);
    await phone.sync();
    expect([refusals(phone), balances(phone)]).toEqual([
      offered ? ['books_changed_elsewhere'] : [],
      { Ramesh: 81_001 },
    ]);

    for (const refused of phone.$state.get().queue) await keepMine(phone, refused);
    await phone.sync();
    await otherPhone.sync();
    expect(await entryOn(otherPhone, id)).toMatchObject({ amount: amounts.at(-1) * 100, note: 'Theirs' });
    expect(await everything(phone)).toEqual(await everything(otherPhone));
  },
);

test('what two phones book under one derived id is one entry', async () => {
  const [otherPhone, id] = [openBooks(user), derivedId(randomUUID(), 'sale')];
  for (const books of [phone, otherPhone]) await addRecord(books, entryKind, sale(100, { partyId: randomUUID() }), id);
  for (const books of [phone, otherPhone]) await books.sync();
  expect([refusals(otherPhone), balances(otherPhone)]).toEqual([[], { Ramesh: 100 }]);
});

test('paper numbers given offline differ between devices, stand, and are not used again after a sign-out', async () => {
  const [otherPhone, neverSynced, fields] = [openBooks(user), openBooks(user), await saudaFields()];
  await phone.sync();
  await otherPhone.sync();
  const shown = [];
  for (const books of [phone, otherPhone, neverSynced]) {
    await addRecord(books, saudaKind, fields);
    shown.push((await books.read(readSaudas))[0].paper);
  }
  expect(shown).toEqual(['1/26-27', 'B1/26-27', expect.stringMatching(/^[A-Z]{4}1\/26-27$/)]);

  await user.post('/saudas', { ...fields, id: randomUUID() });
  for (const books of [neverSynced, otherPhone, phone]) await books.sync();
  await phone.forgetCopy();
  phone = openBooks(user, storage);
  await addRecord(phone, saudaKind, fields);
  await phone.sync();
  expect((await user.get('/saudas')).items.map(({ paper }) => paper)).toEqual(['2/26-27', ...shown, 'A1/26-27']);
});

test('of changes recorded together, one that is refused takes neither another nor a paper number with it', async () => {
  await phone.sync();
  const changes = [100, -1, 300].map((rupees) => ({
    id: randomUUID(),
    steps: [adding(entryKind, randomUUID(), sale(rupees))],
  }));
  expect(await phone.recordEach(changes)).toHaveLength(1);
  expect(balances(phone)).toEqual({ Ramesh: 400 });

  await openBooks(user, storage).sync();
  expect((await user.get('/ledger')).items.map(({ paper }) => paper)).toEqual(['2/26-27', '1/26-27']);
});

test('a long queue goes in a few requests, and a ledger of several pages adds up on any day', async () => {
  const first = await add(phone, 1);
  for (let count = 1; count < 450; count++) await add(phone, 1);
  const requests = vi.spyOn(globalThis, 'fetch');
  await phone.sync();
  expect(requests).toHaveBeenCalledTimes(2);

  await edit(phone, first, 51, { date: '2026-05-02' });
  await phone.sync();
  const onDay = async (day) => (await phone.read((pages) => readBalances(pages, day)))['income:sales'];
  expect([balances(phone), await onDay('2026-05-01'), await onDay('2026-05-02')]).toEqual([
    { Ramesh: 500 },
    -449_00,
    -500_00,
  ]);
});

test('a kind that the device does not know is kept, and counts offline once the app is updated', async () => {
  const schema = z.object({ partyId: idField, amount: amountField, date: dayField });
  const loanKind = {
    ...{ name: 'loan', fields: schema, content: schema },
    parties: ({ partyId }) => [partyId],
    postings: ({ partyId, amount, date }) =>
      doubleEntry(`party:${partyId}`, 'money:cash', { amount, date, type: 'loan' }),
  };
  const laterPhone = openBooks(user);
  KINDS.push(loanKind);
  onTestFinished(() => void (KINDS.at(-1) === loanKind && KINDS.pop()));
  await add(laterPhone, 100);
  await addRecord(laterPhone, loanKind, sale(20));
  await laterPhone.sync();

  KINDS.pop();
  await add(phone, 3);
  await phone.sync();
  expect(balances(phone)).toEqual({ Ramesh: 103 });

  KINDS.push(loanKind);
  for (const [key, text] of storage.values) storage.values.set(key, text.replace('"rulebook":"', '"rulebook":"older'));
  const updated = openBooks({ id: user.id, url: '' }, storage);
  await updated.load();
  expect(balances(updated)).toEqual({ Ramesh: 123 });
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
  ['is of an unknown kind', (text) => text.replace('"entry"', '"loan"')],
  ['is in a later format', (text) => JSON.stringify({ ...JSON.parse(text), format: 99 })],
])('a stored change that %s is kept, through a restore and a sign-out, and blocks nothing', async (_, spoil) => {
  const restore = await backUp(server);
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

test('a change stored in format 2 is sent, whatever format is written by then', async () => {
  await add(phone, 100);
  const [key] = await storage.keys(`books:v1:${user.id}:queue/`);
  const fields = { partyId: randomUUID(), partyName: 'Suresh', type: 'sale', amount: 25_050, date: '2026-05-01' };
  const steps = [{ action: 'add', kind: 'entry', id: randomUUID(), fields, paper: 'YDEG1/26-27' }];
  storage.values.set(key, JSON.stringify({ format: 2, position: 1, change: { id: randomUUID(), steps } }));

  const updated = openBooks(user, storage);
  await updated.sync();
  expect((await user.get('/ledger')).items).toMatchObject([{ partyName: 'Suresh', amount: 250.5 }]);
});

test('a change that breaks a rule between its fields is refused with the reason', async () => {
  await expect(add(phone, 100, { dueDate: '2026-04-30' })).rejects.toMatchObject({
    code: 'due_before_entry',
    field: 'dueDate',
  });
  expect([refusals(phone), balances(phone)]).toEqual([[], {}]);
});

test('a change that no request could carry is refused at once, and so blocks nothing', async () => {
  const steps = Array.from({ length: 300 }, () => adding(entryKind, randomUUID(), sale(1, { note: 'क'.repeat(1000) })));
  await expect(record(phone, steps)).rejects.toMatchObject({ code: 'books_change_too_large' });
  await expect(record(phone, adding(entryKind, 'no id', sale(1)))).rejects.toMatchObject({ code: 'value_invalid' });
  expect(refusals(phone)).toEqual([]);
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

test('a server restored from a backup gets back all that the phone had synced since', async () => {
  const [edited, voided, shop] = [await add(phone, 1), await add(phone, 2), await addParty('Ramesh shop', 4000_00)];
  await edit(phone, edited, 10);
  await phone.sync();
  const restore = await backUp(server);

  const mill = await addParty('Mill', -500_00);
  const fields = await saudaFields({ buyerId: mill });
  const sauda = await addRecord(phone, saudaKind, fields);
  await record(phone, editing(saudaKind, await saudaOn(sauda), { ...fields, quantity: 200 }));
  const entryIds = [brokerageEntryId(sauda, 'seller')];
  await record(phone, acting(markReceived, { entryIds, receivedOn: '2026-05-09' }));
  await edit(phone, edited, 100);
  await voidEntry(voided);
  await voidEntry(await add(phone, 7));
  const later = await add(phone, 20);
  await record(phone, acting(mergeParty, { id: shop, intoId: ramesh.partyId }));
  const charges = { sale: [{ name: 'Labour', basis: 'fixed', rate: 50_00, effect: 'add' }], purchase: [] };
  await record(phone, setting(chargesKind, undefined, charges));
  await phone.sync();

  await restore();
  await edit(phone, later, 30);
  const before = await everything(phone);
  await phone.sync();

  const newPhone = openBooks(user);
  await newPhone.sync();
  expect(refusals(phone)).toEqual([]);
  expect(balances(newPhone)).toEqual({ Ramesh: 4130, Mill: -500 });
  expect(await everything(newPhone)).toEqual(before);
  expect(await everything(phone)).toEqual(before);
});

test('after a restore, phones resend each entry once and overwrite nothing that was written since', async () => {
  const [otherPhone, newPhone] = [openBooks(user), openBooks(user)];
  const id = await add(phone, 100);
  await phone.sync();
  const restore = await backUp(server);
  await edit(phone, id, 200);
  const gupta = await addParty('Gupta', 50_00);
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
      { change: { steps: [{ record: { amount: 200_00 } }] }, refusal: { code: 'books_changed_elsewhere' } },
    ]);
  }

  await keepMine(phone, phone.$state.get().queue[0]);
  await phone.sync();
  expect([refusals(phone), balances(phone)]).toEqual([[], { Ramesh: 201, Gupta: 55 }]);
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
