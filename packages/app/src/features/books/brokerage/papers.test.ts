import { expect, test } from 'vitest';

import { ledgerLines } from '@tarazu/domain/books';
import { createFormat, translatorFor } from '#i18n';
import { statementPaper } from '../papers/statementPaper';
import { reminderText } from '../sharing/texts';

const t = await translatorFor('en');
const words = { t, format: createFormat(t, 'en'), language: 'en' };

const TODAY = '2026-06-01';
const head = { number: 1, partyId: 'p', date: '2026-05-01', amount: 500_00 };
const ledger = ledgerLines('p', [
  { ...head, id: 'e', kind: 'entry', type: 'brokerage' },
  { ...head, id: 'r', kind: 'brokerageReceipt', date: '2026-07-05', paymentMode: 'cheque' },
]);
const due = { label: 'Brokerage due', amount: 500_00 };

test('a client who owes only brokerage is told so, until the day of his cheque', () => {
  const party = { id: 'p', name: 'Mill', openingBalance: 0 };
  expect(statementPaper(words, party, ledger, {}, TODAY).total).toEqual(due);
  expect(reminderText(words, 'Broker', { party, ledger }, TODAY)).toContain('brokerage of ₹500 is to be paid');
  expect(statementPaper(words, party, ledger, {}, '2026-07-05').total.amount).toBe(0);
});

test('brokerage is told beside a balance, and is not added to it', () => {
  const party = { id: 'p', name: 'Mill', openingBalance: 2000_00 };
  expect(statementPaper(words, party, ledger, {}, TODAY)).toMatchObject({
    total: { amount: 2000_00 },
    afterTotal: [due],
  });
  expect(reminderText(words, 'Broker', { party, ledger }, TODAY)).toContain('₹2,000 to be paid. Brokerage of ₹500');
});
