import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  acting,
  adding,
  editing,
  entryKind,
  importParties,
  isListedParty,
  makeshiftSeries,
  mergeParty,
  numberPapers,
  partyKind,
  restoring,
  saudaKind,
  serialsAfter,
  undoPartyImport,
  voiding,
  waitingKind,
} from '..';
import { BOOK_RULES } from '../rules';
import { MUNIM, TestBook } from '../test/testBook';

let book;
beforeEach(() => void (book = new TestBook()));

const addParty = (name, openingBalance = 0, more = {}) => book.add(partyKind, { name, openingBalance, ...more });
const addEntry = (more, author) =>
  book.add(entryKind, { partyName: 'Mill', type: 'sale', amount: 100, date: '2026-05-01', ...more }, author);
const edit = (kind, base, changed) => editing(kind, base, { ...base, ...changed });
const openings = async () =>
  Object.fromEntries(
    (await book.all(partyKind)).filter(isListedParty).map((party) => [party.name, party.openingBalance]),
  );

test('each type of entry posts to its own accounts, and a payment with no mode is not cash', async () => {
  const { id } = await addParty('Mill', 1);
  await addEntry({ amount: 10 });
  await addEntry({ type: 'purchase', amount: 100 });
  await addEntry({ type: 'payment_in', amount: 1000 });
  await addEntry({ type: 'payment_out', amount: 10_000, paymentMode: 'upi' });
  await addEntry({ type: 'expense', amount: 100_000, paymentMode: 'cash' });
  await addEntry({ type: 'brokerage', amount: 1_000_000 });
  expect(book.balances()).toEqual({
    [`party:${id}`]: 8911,
    [`due:${id}`]: 1_000_000,
    'capital:opening': -1,
    'income:sales': -10,
    'income:brokerage': -1_000_000,
    'expense:purchases': 100,
    'expense:expenses': 100_000,
    'money:unstated': 1000,
    'money:bank': -10_000,
    'money:cash': -100_000,
  });
});

test('a change is made whole or not at all, and a reader makes none', async () => {
  const party = adding(partyKind, randomUUID(), { name: 'Mill', openingBalance: 5 });
  const entry = adding(entryKind, randomUUID(), { partyId: party.id, type: 'sale', amount: 0.5, date: '2026-05-01' });
  expect(await book.refusalOf([party, entry])).toBe('too_many_decimals');
  expect(await book.refusalOf(party, { id: MUNIM.id, role: 'reader' })).toBe('books_read_only');
  expect(book.written).toEqual([]);
  expect(await addEntry({}, MUNIM)).toMatchObject({ number: 1, authorId: MUNIM.id, authorRole: 'munim' });
});

describe('two edits from one version', () => {
  test.each([
    [{ note: 'Theirs' }, { amount: 7 }, undefined],
    [{ amount: 7 }, { amount: 7, note: 'Mine' }, undefined],
    [{ amount: 7 }, { amount: 8 }, 'books_changed_elsewhere'],
    [{ amount: 7 }, { type: 'purchase' }, 'books_changed_elsewhere'],
    [{ date: '2026-06-01' }, { dueDate: '2026-05-10' }, 'books_changed_elsewhere'],
  ])('%j and %j are refused with %s', async (theirs, mine, code) => {
    const entry = await addEntry();
    await book.change(edit(entryKind, entry, theirs));
    expect(await book.refusalOf(edit(entryKind, entry, mine))).toBe(code);
    expect(await book.get(entryKind, entry.id)).toMatchObject({ ...theirs, ...(!code && mine), revised: true });
  });

  test('an edit and a void clash either way round, and the one that is kept leaves the other’s fields', async () => {
    const entry = await addEntry();
    await book.change(edit(entryKind, entry, { amount: 7, note: 'Theirs' }));
    expect(await book.refusalOf(voiding(entryKind, entry))).toBe('books_changed_elsewhere');
    const overrides = await book.change(voiding(entryKind, await book.get(entryKind, entry.id)));
    const mine = edit(entryKind, entry, { amount: 8 });
    expect(await book.refusalOf(mine)).toBe('books_changed_elsewhere');
    await book.change({ ...mine, overrides });
    expect(await book.get(entryKind, entry.id)).toMatchObject({ amount: 8, note: 'Theirs', voided: false });
  });

  test('a field that the editing device does not know is kept', async () => {
    const { billNumber, ...asItKnows } = await addEntry({ billNumber: '007' });
    const step = edit(entryKind, { ...asItKnows, fromLaterRelease: 1 }, { amount: 7 });
    expect(step.base).not.toHaveProperty('fromLaterRelease');
    await book.change(step);
    expect(await book.get(entryKind, step.id)).toMatchObject({ amount: 7, billNumber });
  });
});

describe('an edit of a party that was merged meanwhile', () => {
  test.each([
    ['source', { phone: '9000000001' }, 600],
    ['target', { phone: '9000000001' }, 600],
    ['source', { openingBalance: 150 }, 650],
    ['target', { openingBalance: 450 }, 550],
  ])('of the %s, %j, leaves an opening balance of %i', async (edited, changed, openingBalance) => {
    const parties = { source: await addParty('Shop', 100), target: await addParty('Mill', 500) };
    await book.change(acting(mergeParty, { id: parties.source.id, intoId: parties.target.id }));
    await book.change(edit(partyKind, parties[edited], changed));
    expect(await book.get(partyKind, parties.target.id)).toMatchObject({ ...changed, name: 'Mill', openingBalance });
    expect(await openings()).toEqual({ Mill: openingBalance });
  });

  test('counts once a correction that both devices made', async () => {
    const [source, target] = [await addParty('Shop', 100), await addParty('Mill', 500)];
    const merging = acting(mergeParty, { id: source.id, intoId: target.id });
    await book.change(edit(partyKind, source, { openingBalance: 150 }));
    expect(await book.refusalOf(merging, MUNIM)).toBe('books_owner_only');
    await book.change(merging);
    await book.change(edit(partyKind, source, { openingBalance: 150 }));
    expect(await book.refusalOf(edit(partyKind, source, { openingBalance: 160 }))).toBe('books_changed_elsewhere');
    expect(await openings()).toEqual({ Mill: 650 });
  });
});

test('only an unused party can be deleted, and an entry that was on its way brings it back', async () => {
  const party = await addParty('Mill', 500);
  await book.change(voiding(partyKind, party));
  expect([await openings(), book.balances()]).toEqual([{}, {}]);
  await addEntry({ partyId: party.id });
  expect(await openings()).toEqual({ Mill: 0 });
  expect(await book.refusalOf(voiding(partyKind, await book.get(partyKind, party.id)))).toBe('party_in_use');
});

test('undoing an import takes back every balance that it brought, and no other', async () => {
  const [old, other] = [await addParty('Old', 1), await addParty('Other', 2)];
  const parties = ['old', 'Unused', 'Used', 'Joined', 'Host'].map((name) => ({ name, openingBalance: 100 }));
  const importId = await book.change(acting(importParties, { parties }));
  const idOf = async (name) => (await book.named(partyKind, name))[0].id;
  await addEntry({ partyName: 'Used' });
  await book.change(acting(mergeParty, { id: await idOf('Joined'), intoId: old.id }));
  await book.change(acting(mergeParty, { id: other.id, intoId: await idOf('Host') }));
  expect(await openings()).toEqual({ Old: 101, Unused: 100, Used: 100, Host: 102 });

  for (const time of [1, 2]) {
    const partyIds = (await book.all(partyKind)).map(({ id }) => id);
    await book.change(acting(undoPartyImport, { importId, partyIds }));
    expect(await openings(), `time ${time}`).toEqual({ Old: 1, Used: 0, Host: 2 });
  }
});

describe('a change that a rule of the book sets aside', () => {
  const waiting = async () => (await book.all(waitingKind)).filter(({ voided }) => !voided);
  beforeEach(() => {
    BOOK_RULES.push(async (_, writes) =>
      writes.some(({ record }) => record.note === 'Late') ? 'not_allowed' : undefined,
    );
    onTestFinished(() => void BOOK_RULES.pop());
  });

  test('takes in its later edits, and counts under its author once the owner lets it in', async () => {
    const fields = { partyName: 'Mill', type: 'sale', amount: 85, date: '2026-05-01', note: 'Late' };
    const id = randomUUID();
    const version = await book.change(adding(entryKind, id, fields), MUNIM);
    await book.change(edit(entryKind, { ...fields, id, version }, { amount: 850 }), MUNIM);
    expect([book.balances(), await openings(), await waiting()]).toMatchObject([{}, {}, [{ reason: 'not_allowed' }]]);

    const approving = { action: 'decide', id: (await waiting())[0].id, approved: true };
    expect(await book.refusalOf(approving, MUNIM)).toBe('books_owner_only');
    await book.change(approving);
    await book.change(approving);
    expect(await book.get(entryKind, id)).toMatchObject({ amount: 850, authorId: MUNIM.id });
    expect([book.balances()['income:sales'], await waiting()]).toEqual([-850, []]);
  });

  test('leaves nothing when it is turned down, and cannot be brought back by an edit', async () => {
    await addEntry({ note: 'Late' }, MUNIM);
    const [held] = await waiting();
    await book.change({ action: 'decide', id: held.id, approved: false });
    expect(await book.refusalOf(restoring(waitingKind, held), MUNIM)).toBe('books_change_unknown');
    expect([book.balances(), await waiting()]).toEqual([{}, []]);
  });
});

test('papers are numbered by financial year, in a series for each device', () => {
  const steps = ['2027-03-31', '2027-04-01', '2026-04-01'].map((date) => adding(saudaKind, randomUUID(), { date }));
  const papersIn = (series, used = {}) =>
    numberPapers({ steps }, series, used, '').change.steps.map(({ paper }) => paper);
  expect(papersIn(1)).toEqual(['1/26-27', '1/27-28', '2/26-27']);
  expect([2, 26, 27, 28].map((series) => papersIn(series)[0])).toEqual([
    'B1/26-27',
    'Z1/26-27',
    'AA1/26-27',
    'AB1/26-27',
  ]);
  expect(papersIn(makeshiftSeries())[0]).toMatch(/^[A-Z]{4}1\/26-27$/);

  const givenBack = ['A7/26-27', 'AA9/26-27', '12/26-27'].map((paper) => ({ kind: 'sauda', paper }));
  expect(papersIn(0, serialsAfter(givenBack, 0, {}))).toEqual(['A8/26-27', 'A1/27-28', 'A9/26-27']);
});
