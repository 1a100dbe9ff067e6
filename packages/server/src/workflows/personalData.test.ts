import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { difference, pick } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { addPasskey } from '#test/authenticator';
import { addBookMember } from '#test/books';
import { answerRecord, deliverTruck, enterPhoneDeal, recordTruck } from '#test/deals';
import { foundOrganisation, itemsAt } from '#test/people';
import { agreeDeal, commodityId, completeDeal, makeOffer, postTrade, samplePdf, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();

/** In the leaver's name, their contact, and everything that they write. */
const MARK = /zqxmark/i;
const NAME = 'Zqxmark Traders';
const CONTACT = 'zqxmark@example.com';

/** The tables that may still point to a deleted user's blank row. Each holds figures or staff work, and nothing personal. */
const MAY_KEEP_THE_ID = [
  'deletion_requests',
  'negotiations',
  'offers',
  'organisations',
  'pgboss.job',
  'price_batches',
  'price_imports',
  'ratings',
  'reports',
  'staff_actions',
  'trades',
  'users',
];

const written = [];
function marked(what) {
  written.push(`Zqxmark ${what}`);
  return written.at(-1);
}

async function column(query) {
  const { rows } = await server.platform.db.execute(sql.raw(query));
  return rows.map((row) => Object.values(row)[0]);
}

/** Asks PostgreSQL which tables exist, the job queue's among them, so that one added later is searched too. */
async function tablesHolding(pattern) {
  const tables = await column(`select oid::regclass::text from pg_class
    where relkind in ('r', 'p') and not relispartition
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema') order by 1`);
  expect(tables).toContain('pgboss.job');
  const contents = await Promise.all(tables.map((table) => column(`select whole::text from ${table} whole`)));
  return tables.filter((_, index) => contents[index].some((row) => row.match(pattern)));
}

async function filesHolding(pattern) {
  const entries = await readdir(server.environment.DATA_DIR, { recursive: true, withFileTypes: true });
  const found = [];
  for (const entry of entries.filter((candidate) => candidate.isFile())) {
    const bytes = await readFile(path.join(entry.parentPath, entry.name));
    if (pattern.test(entry.name + (entry.name.endsWith('.gz') ? gunzipSync(bytes) : bytes))) found.push(entry.name);
  }
  return found;
}

let admin, leaver, partner, sale, purchase, halfDelivered, request;

async function fillPrices() {
  const wheat = await commodityId(leaver, 'Wheat');
  await leaver.put('/price-home', { mandiId: null, commodityIds: [wheat] });
  await leaver.post('/price-pins', { commodityId: wheat, variety: marked('pin') });
  await leaver.post('/price-alerts', {
    commodityId: wheat,
    variety: marked('alert'),
    direction: 'above',
    threshold: 9000,
  });

  const form = new FormData();
  const csv = `State,District,Market,Commodity,Arrival_Date,Min_Price,Max_Price,Modal_Price
Madhya Pradesh,Indore,Indore,Wheat,${server.today()},2200,2400,2300`;
  form.append('createMissing', 'true');
  form.append('file', new Blob([csv]), 'zqxmark.csv');
  await leaver.post('/prices/bulk', form);
}

/** What staff publish is the operator's, so its words are not marked: they stay, without their author. */
async function fillContent() {
  const post = { title: 'Sowing', body: 'Wheat is ahead.', language: 'en' };
  await leaver.post('/news', { ...post, category: 'updates' });
  await leaver.post('/analyses', { ...post, kind: 'fundamental', commodityId: await commodityId(leaver, 'Wheat') });
}

async function fillDeliveries() {
  const now = server.platform.now();
  server.setTime(daysAfter(now, -31));
  const deal = await agreeDeal(leaver, partner, await postTrade(leaver));
  server.setTime(now);

  const deductions = [{ name: marked('deduction'), amount: 100 }];
  await deliverTruck(leaver, partner, deal, { loadedQuantity: 10, vehicle: marked('vehicle'), deductions });
  const loaded = await recordTruck(leaver, deal, { loadedQuantity: 10, vehicle: marked('lorry') });
  const weighed = await partner.put(`/deliveries/${loaded.id}`, { ...loaded, receivedQuantity: 9 });
  await answerRecord(leaver, 'dispute', weighed, marked('objection'));
  await leaver.post(`/trades/${deal.id}/failure`, { note: marked('charge') });
  await partner.post(`/trades/${deal.id}/failure`, { note: 'The rest never came' });
  await enterPhoneDeal(leaver, { date: server.today(), partyName: marked('supplier') });
  halfDelivered = deal;
}

/** A deal's variety, grade and payment terms are the deal's and stay, so they are marked only on a trade that is none. */
async function fillMarket() {
  const text = () => ({ specsNote: marked('specs'), onBehalfOf: marked('client') });
  const terms = { variety: marked('variety'), grade: marked('grade'), paymentTerms: marked('terms') };
  await fillDeliveries();
  await leaver.post('/saved-searches', { side: 'sell', q: marked('search') });
  const listed = await postTrade(leaver, { ...text(), ...terms });
  await partner.put(`/trades/${listed.id}/watch`);
  await leaver.patch(`/trades/${listed.id}`, { pricePerUnit: 5650 });
  const { negotiationId } = await makeOffer(partner, listed);
  await leaver.post(
    `/trades/${listed.id}/offers`,
    { negotiationId, message: marked('message') },
    { 'idempotency-key': 'zqxmark' },
  );
  await uploadDocument(leaver, listed, samplePdf(['Zqxmark']), marked('report.pdf'));

  sale = await completeDeal(leaver, partner, await postTrade(leaver, text()), { price: 5512.5, quantity: 30 });
  purchase = await completeDeal(partner, leaver, await postTrade(partner), {
    price: 5400,
    message: marked('offer'),
    onBehalfOf: marked('buyer'),
  });
  await uploadDocument(leaver, purchase, samplePdf(['Zqxmark']), marked('slip.pdf'));
  await leaver.post('/ratings', { tradeId: sale.id, stars: 4, comment: marked('comment') });
  await partner.post('/ratings', { tradeId: sale.id, stars: 5, comment: `${NAME} paid on time` });
  await agreeDeal(leaver, partner, await postTrade(leaver, text()));
  await leaver.put(`/trades/${(await postTrade(partner)).id}/watch`);
}

async function fillOrganisations() {
  await foundOrganisation(leaver, [], 'Zqxmark and Sons');
  await leaver.delete('/organisation');

  const employer = await server.addUser();
  await foundOrganisation(employer, [leaver]);
  await postTrade(leaver, { specsNote: 'Zqxmark, on a trade that is handed over' });
  await makeOffer(leaver, await postTrade(partner), {
    price: 5000,
    message: marked('bid'),
    onBehalfOf: 'Zqxmark client',
  });
  await leaver.post('/organisation/leave', {});
  await employer.post('/organisation/invitations', { contact: CONTACT });
}

async function fillBooks() {
  const entry = { id: randomUUID(), type: 'sale', amount: 1000, date: server.today(), partyName: marked('party') };
  const { version } = await leaver.post('/ledger', {
    ...entry,
    note: marked('first note'),
    billNumber: marked('bill'),
  });
  await leaver.put(`/ledger/${entry.id}`, { ...entry, version, note: marked('second note') });
  await leaver.post('/saudas', {
    ...pick(sale, ['commodityId', 'quantity', 'unit', 'pricePerUnit']),
    id: randomUUID(),
    date: server.today(),
    sellerName: marked('seller'),
    buyerName: marked('purchaser'),
    terms: marked('sauda terms'),
  });
  await leaver.patch(`/books/${leaver.id}`, { name: marked('firm') });
  await addBookMember(leaver, partner, 'reader');
  await addBookMember(partner, leaver);
  const expense = await leaver.post(`/ledger?bookId=${partner.id}`, { ...entry, type: 'expense', partyName: null });
  await leaver.post(`/ledger/${expense.id}/void?bookId=${partner.id}`, expense);
  await admin.post(`/books/${admin.id}/members`, { contact: CONTACT, role: 'reader' });
  await partner.post('/ledger', {
    id: randomUUID(),
    type: 'purchase',
    amount: 165_375,
    date: server.today(),
    partyName: NAME,
    tradeId: sale.id,
  });
}

async function fillModeration() {
  const other = await server.addUser();
  await leaver.post('/reports', { userId: other.id, reason: 'other', note: marked('complaint') });
  await other.post('/reports', { userId: leaver.id, reason: 'other', note: `${NAME} was rude` });
  await leaver.put(`/blocks/${other.id}`);
  await other.put(`/blocks/${leaver.id}`);
}

beforeAll(async () => {
  admin = await server.addUser({ staffRole: 'admin' });
  leaver = await server.addUser({ name: NAME, contact: CONTACT, roleType: 'broker' });
  partner = await server.addUser({ contact: 'partner@example.com' });
  await admin.put(`/users/${leaver.id}/staff-role`, { staffRole: 'admin' });
  await addPasskey(leaver);
  await leaver.post('/me/passkeys/options');
  await server.visitor.post('/auth/code', { contact: CONTACT });
  await leaver.patch('/alerts/preferences', { prices: false });
  for (const user of [leaver, partner]) await user.post('/pushes/collect');
  for (const fill of [fillPrices, fillContent, fillMarket, fillOrganisations, fillBooks, fillModeration]) await fill();
  request = await leaver.post('/deletion-requests');
});

test('the set-up has put the user in every table that refers to users', async () => {
  const referring = await column(
    `select distinct conrelid::regclass::text from pg_constraint where confrelid = 'users'::regclass`,
  );
  expect(difference(referring, await tablesHolding(leaver.id))).toEqual([]);
  expect(await tablesHolding(MARK)).toEqual(
    expect.arrayContaining(['alerts', 'invitations', 'sign_in_codes', 'trades']),
  );
  expect(await filesHolding(MARK)).toHaveLength(2);
});

test("the download holds all that the user wrote, and no secret or other person's contact", async () => {
  const download = JSON.stringify(await leaver.get('/me/data'));
  expect([NAME, CONTACT, ...written].filter((text) => !download.includes(text))).toEqual([]);
  expect(download).not.toMatch(/partner@|tokenHash|publicKey|was rude/);
});

describe('once the deletion is complete', () => {
  const partnersFigures = async () => ({
    balances: (await itemsAt(partner, '/ledger/parties')).map((party) => pick(party, ['name', 'balance'])),
    rating: pick(await partner.get('/me'), ['ratingAvg', 'ratingCount']),
    deals: await Promise.all(
      [sale, purchase].map(async ({ id }) =>
        pick(await partner.get(`/trades/${id}`), [
          'status',
          'quantity',
          'pricePerUnit',
          'agreedPrice',
          'agreedQuantity',
        ]),
      ),
    ),
  });
  let figuresBefore;

  beforeAll(async () => {
    figuresBefore = await partnersFigures();
    await admin.post(`/deletion-requests/${request.id}/complete`);
  });

  test("no table, job or file holds their name, contact or words, outside other people's own books", async () => {
    expect(await tablesHolding(MARK)).toEqual(['book_records']);
    expect(await column('select distinct book_id from book_records')).toEqual([partner.id]);
    await expect.poll(() => filesHolding(MARK)).toEqual([]);
  });

  test('a deal keeps the figures of its confirmed trucks, and its remainder is closed', async () => {
    expect(await partner.get(`/trades/${halfDelivered.id}`)).toMatchObject({
      status: 'completed',
      fulfilment: { deliveredQuantity: 10, pendingQuantity: 0, payable: 54_900 },
    });
  });

  test('only records of figures and staff work still point to them', async () => {
    expect(difference(await tablesHolding(leaver.id), MAY_KEEP_THE_ID)).toEqual([]);
  });

  test("their counterparty's balance, rating and completed trades are unchanged", async () => {
    expect(figuresBefore).toMatchObject({
      balances: [{ balance: -165_375 }],
      rating: { ratingAvg: 4 },
      deals: [{ agreedPrice: 5512.5 }, {}],
    });
    expect(await partnersFigures()).toEqual(figuresBefore);
    expect(await partner.get(`/trades/${sale.id}`)).toMatchObject({ owner: { name: 'Deleted user' } });
  });
});
