import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { adding, dayCloseId, dayCloseKind, entryKind, waitingKind } from '@tarazu/domain/books';
import { addBookMember } from '@tarazu/server/test/books';
import { useServer as serverForThisFile } from '@tarazu/server/test/useServer';
import { endSession, startSession as signIn } from '#state';
import { backUp, balances, openBooks, record, refusals, TestStorage } from '#test/booksPhone';
import { listHoldings } from './disk';
import { settleLeftCopy } from './leftCopy';
import { residentsOf } from './reading';
import { booksServer } from './server';

const server = serverForThisFile();
let owner, storage;

beforeEach(async () => {
  owner = await server.addUser();
  storage = new TestStorage();
});

const sale = { type: 'sale', amount: 100_00, date: '2026-05-01' };
const add = (books, more) => record(books, adding(entryKind, randomUUID(), { ...sale, ...more }));
const stored = () => [...storage.values.values()].join();

describe('a munim’s device', () => {
  let munim, phone, mill;
  beforeEach(async () => {
    munim = await server.addUser();
    await addBookMember(owner, munim);
    await owner.post('/ledger', { ...sale, id: randomUUID(), partyName: 'Secret party', note: 'Secret note' });
    mill = await owner.post('/ledger/parties', {
      id: randomUUID(),
      name: 'Mill',
      phone: '9000000001',
      openingBalance: 7,
    });
    await signIn(munim);
    phone = openBooks(munim, storage, owner.id);
    await phone.sync();
  });

  test('keeps the firm’s book apart from their own', async () => {
    const own = openBooks(munim, storage);
    await add(own, { partyName: 'Neighbour' });
    await add(phone, { partyId: mill.id });
    for (const books of [own, phone]) await books.sync();
    expect([balances(own), balances(phone)]).toEqual([{ Neighbour: 100 }, { 'Secret party': 10_000, Mill: 107 }]);
    expect(await listHoldings(storage)).toEqual([phone.holding, own.holding]);
  });

  test('that had not heard of a day’s close has its entry wait for the owner, who lets it in', async () => {
    const { date } = sale;
    await add(phone, { partyId: mill.id, type: 'payment_in', paymentMode: 'cash' });
    const close = adding(dayCloseKind, dayCloseId(date), { date, counted: 100_00 });
    const send = (step) => owner.post('/ledger/sync', { changes: [{ id: randomUUID(), steps: [step] }] });
    await send(close);
    await phone.sync();
    expect(balances(phone).Mill).toBe(7);

    const [{ id }] = residentsOf(phone.$state.get().overview, waitingKind);
    await send({ action: 'decide', id, approved: true });
    await phone.sync();
    expect([balances(phone).Mill, phone.$state.get().overview.balances['money:cash']]).toEqual([-93, 100_00]);
  });

  test('erases its copy once they are removed, and keeps what was unsent until they are back', async () => {
    await add(phone, { partyId: mill.id });
    await owner.delete(`/books/${owner.id}/members/${munim.id}`);
    await phone.sync();
    expect(phone.$state.get()).toMatchObject({
      shutOut: true,
      queue: [{}],
      overview: { parties: { [mill.id]: { name: 'Mill' } } },
    });
    expect(stored()).not.toMatch(/Secret|9000000001/);
    await expect(add(phone, { partyName: 'Mill' })).rejects.toMatchObject({ code: 'books_read_only' });

    await addBookMember(owner, munim);
    await phone.sync();
    expect([phone.$state.get().shutOut, refusals(phone), balances(phone).Mill]).toEqual([false, [], 107]);
  });

  test('that has become a reader’s has its unsent change refused, not lost', async () => {
    await add(phone, { partyId: mill.id });
    await owner.put(`/books/${owner.id}/members/${munim.id}`, { role: 'reader' });
    await phone.sync();
    expect([phone.$state.get().role, refusals(phone), balances(phone).Mill]).toEqual([
      'reader',
      ['books_read_only'],
      7,
    ]);
  });
});

describe('a copy whose session has ended', () => {
  let restore;
  beforeEach(async () => {
    restore = await backUp(server);
    await signIn(owner);
    const phone = openBooks(owner, storage);
    await add(phone, { partyName: 'Sent party', note: 'Sent note' });
    await phone.sync();
    await add(phone, { partyName: 'Unsent party' });
    await endSession();
  });

  function settle(circumstances = {}, url = server.url) {
    const books = openBooks(owner, storage);
    return settleLeftCopy(books, booksServer(url, books.holding), circumstances);
  }

  test('is erased when the server has it all, as for a lost phone, and the unsent entry waits', async () => {
    expect(await settle()).toBe('forgotten');
    expect([/Sent/.test(stored()), /Unsent party/.test(stored())]).toEqual([false, true]);
  });

  test('waits while the server cannot be asked, unless the user signed out themselves', async () => {
    expect([await settle({}, ''), /Sent/.test(stored())]).toEqual(['kept', true]);
    expect([await settle({ signedOut: true }, ''), /Sent/.test(stored())]).toEqual(['forgotten', false]);
  });

  test('is erased with its unsent entry when the account was deleted meanwhile', async () => {
    const [request, admin] = [await owner.post('/deletion-requests'), await server.addUser({ staffRole: 'admin' })];
    await admin.post(`/deletion-requests/${request.id}/complete`);
    expect([await settle(), /party/.test(stored()), await listHoldings(storage)]).toEqual(['erased', false, []]);
  });

  test('is kept when a restore has set the book back', async () => {
    await restore();
    expect([await settle(), /Sent note/.test(stored())]).toEqual(['kept', true]);
  });

  test('comes back under a new account when the restore has lost the old one', async () => {
    await restore();
    await server.platform.db.execute(
      `delete from sessions where user_id = '${owner.id}'; delete from users where id = '${owner.id}'`,
    );
    expect(await settle()).toBe('kept');

    const again = await server.addUser({ contact: owner.user.contact });
    await signIn(again);
    const phone = openBooks(again, storage);
    await add(phone, { partyName: 'Sent party' });
    await phone.sync();
    expect(await settle({ heir: () => phone })).toBe('inherited');
    await phone.sync();
    expect([refusals(phone), await listHoldings(storage)]).toEqual([[], [phone.holding]]);
    expect((await again.get('/ledger/parties')).items).toMatchObject([
      { name: 'Sent party', balance: 200 },
      { name: 'Unsent party', balance: 100 },
    ]);
    expect(JSON.stringify(await again.get('/ledger'))).not.toContain(owner.id);
  });
});
