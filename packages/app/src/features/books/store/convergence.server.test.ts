import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { pickBy, sortBy, sum, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import {
  acting,
  adding,
  BANK_ID,
  brokerageBillKind,
  brokerageEntriesIn,
  brokerageReceiptKind,
  CASH_ID,
  dayCloseId,
  dayCloseKind,
  editing,
  ENTRY_TYPES,
  entryKind,
  isListedParty,
  mergeParty,
  ofKind,
  partyKind,
  postingsOf,
  restoring,
  saudaKind,
  transferKind,
  truckKind,
  voiding,
  waitingKind,
} from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { addBookMember } from '@tarazu/server/test/books';
import { useServer as serverForThisFile } from '@tarazu/server/test/useServer';
import { NetworkError } from '#api';
import { startSession as signIn } from '#state';
import { backUp, openBooks, record, TestStorage } from '#test/booksPhone';
import { findConflict } from './conflicts';
import { residentsOf } from './reading';
import { readAll, readBalances } from './shelf';

const SEED = Number(process.env.SEED ?? 17);
const RUNS = Number(process.env.RUNS ?? 5);
const MOVES = 240;
const NAMES = ['Ramesh', 'RAMESH', 'Gupta', 'Mill', 'रमेश', 'Feeds', 'Oil mill'];
const MIDDLE_DAY = '2026-04-10';

class PowerCut extends Error {}

const realFetch = fetch;
const server = serverForThisFile();
/** How often each thing that the test is about has happened. */
const seen = {};
const note = (event) => (seen[event] = (seen[event] ?? 0) + 1);

const recordsOn = async (books) => sortBy(await books.read(readAll), ['kind', 'number', 'id']);

/** Something that a user might do, given what their device shows. */
function anyStep({ below, oneOf }, records, commodity) {
  const day = () => addDays('2026-03-20', below(40));
  const money = () => 1 + below(50_000_000);
  const rate = () => oneOf([null, { basis: 'per_quintal', rate: 1 + below(1000) }, { basis: 'percent', rate: 0.25 }]);
  // The oldest few and the newest, so that devices often meet on one record.
  const pick = (list) => oneOf([...list.slice(0, 2), ...list.slice(-1)]);
  const parties = ofKind(partyKind, records).filter(isListedParty);
  const party = pick(parties);
  const entry = pick(ofKind(entryKind, records).filter(({ saudaId }) => !saudaId));
  const sauda = pick(ofKind(saudaKind, records));
  const edit = (kind, held, changes) => held && editing(kind, held, { ...held, ...oneOf(changes) });
  const toggle = (kind, held) => held && (held.voided ? restoring : voiding)(kind, held);
  const addEntry = () =>
    adding(entryKind, randomUUID(), {
      ...{ partyId: oneOf([null, randomUUID(), party?.id]), partyName: oneOf(NAMES) },
      ...{ type: oneOf(ENTRY_TYPES), amount: money(), date: day(), paymentMode: oneOf([null, 'cash', 'upi']) },
    });
  const earned = pick(brokerageEntriesIn(records));
  const bill = ({ id: entryId, partyId, amount }) =>
    adding(brokerageBillKind, randomUUID(), {
      partyId,
      date: day(),
      weight: 'agreed',
      taxPct: 18,
      lines: [{ entryId, booked: amount, amount }],
    });
  const closeDay = (date) => adding(dayCloseKind, dayCloseId(date), { date, counted: money() });

  const step = oneOf([
    addEntry,
    addEntry,
    () => edit(entryKind, entry, [{ amount: money() }, { note: `Note ${below(99)}` }]),
    () => edit(entryKind, entry, [{ amount: money() }, { date: day() }, { partyId: party?.id }]),
    () => toggle(entryKind, entry),
    () => adding(partyKind, randomUUID(), { name: `Shop ${below(8)}`, openingBalance: money() - 25_000_000 }),
    () =>
      edit(partyKind, party, [
        { phone: `90000000${10 + below(9)}` },
        { openingBalance: money() },
        { name: `Firm ${below(999)}` },
      ]),
    () =>
      party &&
      oneOf([acting(mergeParty, { id: oneOf(parties).id, intoId: party.id }), voiding(partyKind, parties.at(-1))]),
    () =>
      adding(saudaKind, randomUUID(), {
        ...{ date: day(), sellerName: oneOf(NAMES), buyerName: oneOf(NAMES), commodityId: commodity.id, commodity },
        ...{
          quantity: 1 + below(500),
          unit: 'quintal',
          pricePerUnit: 5800_00,
          sellerBrokerage: rate(),
          buyerBrokerage: rate(),
        },
      }),
    () =>
      oneOf([
        edit(saudaKind, sauda, [{ quantity: 1 + below(500) }, { buyerBrokerage: rate() }]),
        toggle(saudaKind, sauda),
      ]),
    () =>
      oneOf([
        adding(transferKind, randomUUID(), { date: day(), fromId: BANK_ID, toId: CASH_ID, amount: money() }),
        closeDay(day()),
        toggle(dayCloseKind, ofKind(dayCloseKind, records).at(-1)),
      ]),
    () =>
      oneOf([
        earned && bill(earned),
        toggle(brokerageBillKind, pick(ofKind(brokerageBillKind, records))),
        party &&
          adding(brokerageReceiptKind, randomUUID(), {
            partyId: party.id,
            date: day(),
            amount: money(),
            taxDeducted: money(),
          }),
        sauda && adding(truckKind, randomUUID(), { saudaId: sauda.id, date: day(), loadedQuantity: 1 + below(100) }),
      ]),
  ])();
  return step ?? addEntry();
}

/** hledger refuses a transaction that does not balance, and does its own sums. */
function balancesByHledger(records, day) {
  const journal = records.flatMap((held) => {
    const postings = postingsOf(held);
    return uniq(postings.map(({ date }) => date)).flatMap((date) => [
      `${date || '1950-01-01'} ${held.kind} ${held.id}`,
      ...postings.flatMap((posting) =>
        posting.date === date ? `  ${posting.account}  ${(posting.amount / 100).toFixed(2)}` : [],
      ),
    ]);
  });
  const words = ['-f-', 'balance', '--flat', '--no-total', '-O', 'csv', ...(day ? ['--end', addDays(day, 1)] : [])];
  const [, ...rows] = execFileSync('hledger', words, { input: `${journal.join('\n')}\n`, encoding: 'utf8' })
    .trim()
    .split('\n');
  return Object.fromEntries(
    rows.map((row) => JSON.parse(`[${row}]`)).map(([account, rupees]) => [account, Math.round(rupees * 100)]),
  );
}

async function play(seed) {
  const draws = fc.sample(fc.noBias(fc.nat({ max: 999_999_999 })), { seed, numRuns: 60_000 });
  const below = (limit) => draws.pop() % limit;
  const chance = { below, oneOf: (list) => list[below(list.length)] };
  let isCalm = false;
  const strikes = (fault, perThousand) => !isCalm && below(1000) < perThousand && note(fault);

  const [owner, munim] = [await server.addUser(), await server.addUser()];
  await addBookMember(owner, munim);
  const [commodity] = (await owner.get('/commodities?q=chana')).items;

  const devices = [owner, owner, munim].map((user) => {
    const device = { user, storage: new TestStorage(), isOff: false };
    device.storage.beforeWrite = () => {
      if ((device.isOff ||= strikes('kill', 4))) throw new PowerCut();
    };
    return Object.assign(device, { books: openBooks(user, device.storage, owner.id) });
  });
  async function weakNetwork(...request) {
    if (strikes('lost request', 80)) throw new TypeError('Network request failed');
    const reply = await realFetch(...request);
    if (strikes('lost reply', 150)) throw new TypeError('Network request failed');
    return reply;
  }
  async function onDevice(device, work) {
    await signIn(device.user);
    vi.stubGlobal('fetch', weakNetwork);
    await work(device.books)
      .catch((error) => {
        if (![Refusal, NetworkError, PowerCut].some((expected) => error instanceof expected)) throw error;
      })
      .finally(vi.unstubAllGlobals);
    if (device.isOff) Object.assign(device, { isOff: false, books: openBooks(device.user, device.storage, owner.id) });
  }

  /** The records that a user saw saved, with their paper numbers, unless they themselves gave them up. */
  const promised = new Map();
  async function write(books) {
    const step = anyStep(chance, await recordsOn(books), commodity);
    if (step.action === 'void') promised.delete(step.id);
    await record(books, step);
    if (step.action === 'add') promised.set(step.id, books.$state.get().queue.at(-1).change.steps[0].paper);
  }
  async function turnDown(books, approval) {
    const [{ id }] = approval.change.steps;
    const waiting = residentsOf(books.$state.get().overview, waitingKind).find((held) => held.id === id);
    for (const step of waiting?.change.steps ?? []) promised.delete(step.id);
    if (approval.refusal) await books.discard(approval);
    if (waiting) await record(books, { action: 'decide', id, approved: false });
  }
  async function decide(books) {
    await books.load();
    for (const refused of books.$state.get().queue.filter(({ refusal }) => refusal)) {
      const [step] = refused.change.steps;
      const conflict = await books.read((pages) => findConflict(pages, refused));
      if (conflict) note(step.action === 'recover' ? 'conflict after the restore' : 'conflict');
      if (step.action === 'add') promised.delete(step.id);
      if (conflict && below(2) === 0) await record(books, conflict.override, refused);
      else if (step.action === 'decide' && step.approved) await turnDown(books, refused);
      else await books.discard(refused);
    }
    const { overview, role } = books.$state.get();
    for (const { id, voided } of role === 'owner' ? residentsOf(overview, waitingKind) : []) {
      const change = { steps: [{ action: 'decide', id, approved: true }] };
      if (!voided && note('late entry')) await record(books, change.steps).catch(() => turnDown(books, { change }));
    }
  }
  const sync = (books) => books.sync();

  let restore;
  for (let move = 0; move < MOVES; move++) {
    if (move === MOVES / 3) restore = await backUp(server);
    if (move === (MOVES * 2) / 3) await restore();
    await onDevice(chance.oneOf(devices), chance.oneOf([write, write, write, write, sync, sync, decide]));
  }

  isCalm = true;
  for (let round = 0; round < 3 || devices.some(({ books }) => books.$state.get().queue.length > 0); round++) {
    expect(round).toBeLessThan(20);
    for (const device of devices) for (const work of [decide, sync]) await onDevice(device, work);
  }
  for (const device of devices) await onDevice(device, sync);

  const fresh = { user: owner, books: openBooks(owner) };
  await onDevice(fresh, sync);
  const records = await recordsOn(fresh.books);
  expect(new Map(records.filter(({ id }) => promised.has(id)).map(({ id, paper }) => [id, paper]))).toEqual(promised);
  const papers = ofKind(saudaKind, records).map(({ paper }) => paper);
  expect(uniq(papers)).toEqual(papers);
  const billed = ofKind(brokerageBillKind, records).flatMap(({ voided, lines }) => (voided ? [] : lines[0].entryId));
  expect(uniq(billed)).toEqual(billed);

  for (const { books } of devices) {
    expect(await recordsOn(books)).toEqual(records);
    expect(books.$state.get().overview.accounts).toEqual(fresh.books.$state.get().overview.accounts);
  }
  for (const day of [undefined, MIDDLE_DAY]) {
    const { items } = await munim.get(`/ledger/trial-balance?bookId=${owner.id}${day ? `&to=${day}` : ''}`);
    const balances = Object.fromEntries(items.map(({ account, balance }) => [account, Math.round(balance * 100)]));
    expect(sum(Object.values(balances))).toBe(0);
    expect(items.length).toBeGreaterThan(8);
    expect(balancesByHledger(records, day)).toEqual(balances);
    for (const { books } of devices)
      expect(pickBy(await books.read((pages) => readBalances(pages, day)), Boolean)).toEqual(balances);
  }
}

test('three devices of two members end with equal books that balance, as hledger finds too', async () => {
  await fc.assert(fc.asyncProperty(fc.noBias(fc.integer()), play), { seed: SEED, numRuns: RUNS, endOnFailure: true });
  expect(Object.keys(seen)).toEqual(
    expect.arrayContaining([
      'conflict',
      'conflict after the restore',
      'kill',
      'late entry',
      'lost reply',
      'lost request',
    ]),
  );
});
