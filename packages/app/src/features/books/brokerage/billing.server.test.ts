import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { adding, brokerageBillKind, draftBills, readUnbilled } from '@tarazu/domain/books';
import { useServer as serverForThisFile } from '@tarazu/server/test/useServer';
import { startSession as signIn } from '#state';
import { backUp, openBooks, record, refusals } from '#test/booksPhone';
import { readerOf } from '../store/shelf';

const server = serverForThisFile();
const RUN = { date: '2026-05-01', weight: 'agreed', taxPct: 18 };
let user, phone, partyIds;

beforeEach(async () => {
  user = await server.addUser();
  await signIn(user);
  partyIds = [];
  for (const partyName of ['Farm', 'Mill']) {
    const entry = { id: randomUUID(), partyName, type: 'brokerage', amount: 500, date: RUN.date };
    partyIds.push((await user.post('/ledger', entry)).partyId);
  }
  phone = openBooks(user);
  await phone.sync();
});

async function bill(books, ids) {
  const { bills } = draftBills(await books.read((pages) => readUnbilled(readerOf(pages), ids)), RUN);
  for (const fields of bills) await record(books, adding(brokerageBillKind, randomUUID(), fields));
}

async function expectEachBilledOnce() {
  expect(refusals(phone)).toEqual(['brokerage_billed_twice']);
  expect((await user.get('/ledger/parties')).items).toMatchObject([{ brokerageDue: 590 }, { brokerageDue: 590 }]);
}

test('of a run made offline, only the bill that another device made first is refused', async () => {
  const laptop = openBooks(user);
  await laptop.sync();
  await bill(phone, partyIds);
  await bill(laptop, partyIds.slice(0, 1));
  await laptop.sync();
  await phone.sync();
  await expectEachBilledOnce();
});

test('a bill that a restore lost, and that was made again, does not come back as a second', async () => {
  const restore = await backUp(server);
  await bill(phone, partyIds);
  await phone.sync();
  await restore();
  await user.post('/ledger/brokerage/bills', { ...RUN, id: randomUUID(), partyId: partyIds[0] });
  await phone.sync();
  await expectEachBilledOnce();
});
