import { expect, test } from 'vitest';

import { ledgerLines } from '@tarazu/domain/books';
import { chatText, wordPaper } from '@tarazu/domain/papers';
import { createWords, translatorFor } from '#i18n';
import { OVERVIEW } from '../store/pages';
import { entryPaper } from './entryPaper';
import { statementPaper } from './statementPaper';

const [english, hindi] = [createWords(await translatorFor('en'), 'en'), createWords(await translatorFor('hi'), 'hi')];
const TODAY = '2026-06-01';
const party = { id: 'p', name: 'Mill', openingBalance: -500_00 };
const overview = { ...OVERVIEW.blank, parties: { p: party } };
let count = 0;
const entry = (type, rupees, more) => {
  return { kind: 'entry', number: ++count, partyId: 'p', type, amount: rupees * 100, date: '2026-05-01', ...more };
};
const ledger = ledgerLines('p', [
  entry('sale', 2000, { billNumber: '7' }),
  entry('expense', 40),
  entry('sale', 999, { voided: true }),
  entry('payment_in', 300, { date: '2026-05-20' }),
  entry('payment_in', 1200, { date: '2026-07-01', paymentMode: 'cheque' }),
]);

test('a statement adds up, and counts neither a void entry, an expense nor next month’s cheque', () => {
  const { table, total, notes } = statementPaper(english, party, ledger, {}, TODAY);
  expect([...table.rows.map(({ cells }) => cells), table.totals]).toEqual([
    ['', 'Opening balance', '', '', '₹500 Cr'],
    ['1 May 2026', 'Sale · Bill 7', '₹2,000', '', '₹1,500 Dr'],
    ['20 May 2026', 'Payment in', '', '₹300', '₹1,200 Dr'],
    ['', 'Total', '₹2,000', '₹300', ''],
  ]);
  expect(total).toEqual({ label: 'Payable by Mill', amount: 1200_00 });
  expect(notes).toEqual(['Not counted yet: Payment in of ₹1,200, dated 1 Jul 2026']);
});

test('a statement for a period brings the balance forward, and says who owes whom at its end', () => {
  const { table } = statementPaper(english, party, ledger, { from: '2026-05-02' }, TODAY);
  expect(table.rows[0].cells).toEqual(['', 'Brought forward', '', '', '₹1,500 Dr']);
  expect(statementPaper(hindi, party, ledger, { to: '2026-04-30' }, TODAY)).toMatchObject({
    total: { label: 'Mill को देना बाकी', amount: 500_00 },
    notes: [],
  });
});

test('a receipt has its lasting number and its amount in words', () => {
  const receipt = entryPaper(
    english,
    overview,
    entry('payment_in', 125_000, { paper: 'B3/26-27', paymentMode: 'cash' }),
  );
  expect(chatText(wordPaper(receipt, { firmName: 'Agent' }, 'en')).split('\n\n')).toEqual([
    'Agent',
    'Receipt\nNo. B3/26-27 · 1 May 2026\nReceived from: Mill\nPaid by: Cash',
    'Amount received: ₹1,25,000\nOne lakh twenty-five thousand rupees only',
  ]);
});
