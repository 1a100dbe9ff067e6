import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { fulfilmentOf } from '@tarazu/domain/deliveries';
import { translator } from '@tarazu/domain/languages';
import { entriesForDeliveries } from './deliveryEntries';

const words = { t: translator('en'), format: { quantity: (quantity) => `${quantity} qtl` } };
const date = '2026-03-25';
const contract = { quantity: 750, unit: 'quintal', pricePerUnit: 590_000, moisturePct: 10, creditDays: 10 };
const truck = {
  id: 'first',
  status: 'confirmed',
  date,
  loadedQuantity: 250,
  receivedQuantity: 248.5,
  moisturePct: 11.5,
};
const trucks = [truck, { ...truck, id: 'second', status: 'disputed' }];

test('only a confirmed truck is offered, with its due date', () => {
  expect(entriesForDeliveries(words, { contract, trucks, settlement: null }, 'purchase')).toMatchObject([
    { fields: { type: 'purchase', amount: 144_415_775, date, dueDate: '2026-04-04' } },
  ]);
});

test.each([610_000, 580_000, 590_000, null])(
  "with the rest settled at %s, each side's entries come to the payable",
  (pricePerUnit) => {
    const settlement = { id: 'rest', status: 'confirmed', date, quantity: 500, pricePerUnit };
    for (const type of ['sale', 'purchase']) {
      const entries = entriesForDeliveries(words, { contract, trucks, settlement }, type);
      const balance = sumBy(entries, ({ fields }) => (fields.type === type ? fields.amount : -fields.amount));
      expect(balance).toBe(fulfilmentOf(contract, [truck], [settlement]).payable);
    }
  },
);
