import { expect, test } from 'vitest';

import { adding, entryKind, ledgerLines } from '@tarazu/domain/books';
import { createFormat, translatorFor } from '#i18n';
import { OVERVIEW } from '../store/pages';
import { entriesTable, ledgerTable, refusedEntries, summaryTable } from './tables';
import { reminderText } from './texts';

async function wordsIn(language) {
  const t = await translatorFor(language);
  return { t, format: createFormat(t, language), language };
}

const TODAY = '2026-06-01';
const party = { id: 'p', name: 'Mill', openingBalance: -500_00 };
const overview = { ...OVERVIEW.blank, parties: { p: party } };
let count = 0;
const entry = (type, rupees, more) => ({
  kind: 'entry',
  number: ++count,
  partyId: 'p',
  type,
  amount: rupees * 100,
  date: '2026-05-01',
  ...more,
});
const entries = [
  entry('sale', 2000, { billNumber: '7', dueDate: '2026-05-10' }),
  entry('expense', 40, { note: 'Tea' }),
  entry('sale', 999, { voided: true }),
  entry('sale', 300, { date: '2026-05-20', pending: true }),
];
const ledger = ledgerLines('p', entries);

test('a reminder names the balance and the part of it that is overdue', async () => {
  expect(reminderText(await wordsIn('en'), 'Agent', { party, ledger }, TODAY)).toMatch(
    /₹1,800 to be paid. Of this, ₹1,500 is overdue, the oldest since 10 May 2026/,
  );
});

test('an export holds every row, and its amounts add up to what the books count', async () => {
  const words = await wordsIn('en');
  const queue = [{ change: { steps: [adding(entryKind, 'e', entry('sale', 5))] }, refusal: {} }];
  const [, ...rows] = entriesTable(words, overview, [...entries, ...refusedEntries(queue, {})]);
  expect(rows.map((row) => [row[3], row[4], row.at(-1)])).toEqual([
    [2000, '', null],
    [40, '', null],
    [null, 'Void', 999],
    [300, 'Pending', null],
    [null, 'Needs attention', 5],
  ]);
  expect(ledgerTable(words, overview, party, ledger, {}).map((row) => row.at(-1))).toEqual([
    'Balance',
    -500,
    1500,
    1500,
    1500,
    1800,
  ]);
});

test('a cheque dated next month leaves today’s reminder as it was', async () => {
  const words = await wordsIn('en');
  const cheque = entry('payment_in', 1800, { date: '2026-07-05', paymentMode: 'cheque' });
  expect(reminderText(words, 'Agent', { party, ledger: ledgerLines('p', [...entries, cheque]) }, TODAY)).toBe(
    reminderText(words, 'Agent', { party, ledger }, TODAY),
  );
});

test('the summary’s export holds only the chosen year', async () => {
  const months = { '2026-03': {}, '2026-04': {}, '2027-03': {}, '2027-04': {} };
  const rows = summaryTable(await wordsIn('en'), { ...overview, months }, { from: '2026-04-01', to: '2027-03-31' });
  expect(rows.map(([month]) => month)).toEqual(['Month', '2026-04', '2027-03']);
});
