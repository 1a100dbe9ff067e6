import { expect, test } from 'vitest';

import { OVERVIEW } from '../store/pages';
import { entryForDeal } from './dealEntry';

const trade = {
  id: 'trade',
  status: 'agreed',
  side: 'sell',
  unit: 'quintal',
  agreedPrice: 5500,
  agreedQuantity: 30,
  agreedAt: '2026-03-31T23:00:00Z',
  myParty: 'owner',
  owner: { id: 'poster', name: 'Poster' },
  deal: { negotiationId: 'thread', counterparty: { id: 'bidder', name: 'Bidder' } },
  negotiations: [{ id: 'thread' }],
};
const suggested = (changes, books) => entryForDeal({ ...trade, ...changes }, { ...OVERVIEW.blank, ...books })?.fields;

test.each([
  ['sell', 'owner', 'sale', 'Bidder'],
  ['sell', 'counterparty', 'purchase', 'Poster'],
  ['buy', 'owner', 'purchase', 'Bidder'],
  ['buy', 'counterparty', 'sale', 'Poster'],
])('a deal on a %s trade is for its %s a %s with %s', (side, myParty, type, partyName) => {
  expect(suggested({ side, myParty })).toMatchObject({ type, partyName, amount: 165_000_00, date: '2026-04-01' });
});

test('a broker acting for a client books brokerage only, and the other side its goods', () => {
  const brokerage = { type: 'brokerage', partyName: 'Client', tradeId: 'trade', date: '2026-04-01' };
  expect(suggested({ onBehalfOf: 'Client' })).toEqual(brokerage);
  expect(suggested({ myParty: 'counterparty', negotiations: [{ id: 'thread', onBehalfOf: 'Client' }] })).toEqual(
    brokerage,
  );
  expect(suggested({ myParty: 'counterparty', onBehalfOf: 'Client' }).type).toBe('purchase');
});

test('a party is found again under its new name, and the usual charges apply', () => {
  const parties = { p: { id: 'p', name: 'Renamed', accountId: 'bidder' } };
  const charges = { sale: [{ name: 'Commission', basis: 'percent', rate: 2, effect: 'add' }] };
  expect(suggested({}, { parties, residents: { charges: { only: { kind: 'charges', ...charges } } } })).toMatchObject({
    partyId: 'p',
    amount: 168_300_00,
  });
});

test('an onlooker and a cancelled deal get no entry', () => {
  expect([suggested({ myParty: null }), suggested({ status: 'closed' })]).toEqual([undefined, undefined]);
});

test('a deal with 7 days of credit falls due a week after it was agreed', () => {
  expect([suggested({ creditDays: 7 }).dueDate, suggested({}).dueDate]).toEqual(['2026-04-08', undefined]);
});
