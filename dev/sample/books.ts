import type { TestUser } from '@tarazu/server/test/harness';
import type { SampleStep } from './context';

import { randomUUID } from 'node:crypto';

import { brokerageEntryId, lotSchema, lotTotal, SAUDA_SIDES } from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { toRupees } from '@tarazu/domain/money';
import { commodityId } from '@tarazu/server/test/trades';

export const FARMERS = [
  'Sample Farmer, Dewas',
  'नमूना किसान, तराना',
  'Sample Farmer, Badnagar',
  'नमूना किसान, महिदपुर',
  'Sample Farmers’ Company',
];
export const BUYERS = ['Sample Dal Mill', 'Sample Oil Mill', 'Sample Flour Mill', 'Sample Feeds'];
const SELLERS = ['Sample Traders', 'Sample Commission Agent', 'नमूना ट्रेडिंग कंपनी'];
export const GOODS = [
  { name: 'Soybean', price: 4600 },
  { name: 'Chana', price: 5800 },
  { name: 'Wheat', price: 2550 },
];

const CHARGES = {
  sale: [
    { name: 'Commission', basis: 'percent', rate: 2, effect: 'add' },
    { name: 'Mandi fee', basis: 'percent', rate: 1, effect: 'add' },
  ],
  purchase: [{ name: 'Labour', basis: 'per_bag', rate: 7.5, effect: 'deduct' }],
};

export const inTurn = <Item>(items: Item[], turn: number): Item => items[turn % items.length] as Item;

/** A lot is bought from a farmer and sold on every few days. The latest ones are not yet paid for. */
async function keepLedger(user: TestUser, today: string, lots: number): Promise<void> {
  const add = (fields: object) => user.post('/ledger', { id: randomUUID(), ...fields });
  await user.put('/ledger/charges', { ...(await user.get('/ledger/charges')), ...CHARGES });
  await user.post('/ledger/parties', {
    id: randomUUID(),
    name: BUYERS[0],
    phone: '90000 00010',
    openingBalance: 42_000,
  });

  for (let turn = lots - 1; turn >= 0; turn--) {
    const date = addDays(today, -9 * turn);
    const { name: note, price } = inTurn(GOODS, turn);
    const bags = 20 + ((turn * 37) % 11) * 8;
    const goods = { bags, quantity: bags / 2, unit: 'quintal', pricePerUnit: price + ((turn * 7) % 5) * 25 } as const;

    for (const [type, payment, names, paidAfterLots] of [
      ['purchase', 'payment_out', FARMERS, 2],
      ['sale', 'payment_in', BUYERS, 6],
    ] as const) {
      const lot = { ...goods, charges: CHARGES[type] };
      const bill = { partyName: inTurn(names, turn), amount: toRupees(lotTotal(lotSchema.parse(lot))) };
      await add({ ...bill, type, date, lot, note, billNumber: String(200 - turn), dueDate: addDays(date, 10) });
      if (turn >= paidAfterLots)
        await add({
          ...bill,
          type: payment,
          date: addDays(date, 9),
          paymentMode: inTurn(['upi', 'bank', 'cash'], turn),
        });
    }
    if (turn % 4 === 1) {
      const expense = await add({ type: 'expense', date, amount: 2400, note: 'Sample godown rent' });
      if (turn === 1) await user.put(`/ledger/${expense.id}`, { ...expense, amount: 2600 });
    }
  }
}

async function keepRegister(broker: TestUser, today: string): Promise<void> {
  const commodityIds = await Promise.all(GOODS.map(({ name }) => commodityId(broker, name)));
  for (let turn = 23; turn >= 0; turn--) {
    const date = addDays(today, -5 * Math.floor(turn / 3));
    const sauda = await broker.post('/saudas', {
      id: randomUUID(),
      date,
      sellerName: inTurn(SELLERS, turn + Math.floor(turn / 3)),
      buyerName: inTurn(BUYERS, turn),
      commodityId: inTurn(commodityIds, turn),
      quantity: 100 + ((turn * 3) % 7) * 50,
      unit: 'quintal',
      pricePerUnit: inTurn(GOODS, turn).price + (turn % 4) * 20,
      terms: 'Sample terms: delivery in 3 days, payment in 7',
      sellerBrokerage: { basis: 'per_quintal', rate: 5 },
      buyerBrokerage: { basis: 'percent', rate: 0.25 },
    });
    if (turn === 4) await broker.post(`/saudas/${sauda.id}/void`, sauda);
    if (turn > 14)
      await broker.post('/ledger/receipts', {
        entryIds: SAUDA_SIDES.map((side) => brokerageEntryId(sauda.id, side)),
        receivedOn: addDays(date, 12),
      });
  }
}

export const sampleBooks: SampleStep = async ({ users, today }) => {
  await keepLedger(users.agent, today, 30);
  await keepLedger(users.trader, today, 8);
  await keepRegister(users.broker, today);
};
