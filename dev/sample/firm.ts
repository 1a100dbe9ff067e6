import type { Kind } from '@tarazu/domain/books';
import type { TestUser } from '@tarazu/server/test/harness';
import type { SampleStep } from './context';

import { randomUUID } from 'node:crypto';

import {
  adding,
  BANK_ID,
  CASH_ID,
  dayCloseId,
  dayCloseKind,
  interestKind,
  interestTermsKind,
  moneyAccountKind,
  SETTING_ID,
  transferKind,
} from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { commodityId } from '@tarazu/server/test/trades';

/** Adds a record of a kind that has no route of its own, as a device would. `fields` are in rupees. */
async function add(user: TestUser, kind: Kind, fields: object, id: string = randomUUID()): Promise<string> {
  const changes = [{ id: randomUUID(), steps: [adding(kind, id, kind.fields.parse(fields))] }];
  const { refusals } = await user.post('/ledger/sync', { changes });
  if (Object.keys(refusals).length > 0) throw new Error(JSON.stringify(refusals));
  return id;
}

const enter = (user: TestUser, fields: object) => user.post('/ledger', { id: randomUUID(), ...fields });

async function lend(agent: TestUser, today: string): Promise<void> {
  const terms = { rate: 1.5, per: 'month' };
  await add(agent, interestTermsKind, terms, SETTING_ID);
  for (const [name, village, amount, days] of [
    ['नमूना किसान, घट्टिया', 'घट्टिया', 50_000, 120],
    ['Sample Grower', 'Unhel', 20_000, 75],
  ] as const) {
    const { id: partyId } = await agent.post('/ledger/parties', { id: randomUUID(), name, village });
    await enter(agent, { partyId, type: 'payment_out', amount, date: addDays(today, -days), paymentMode: 'cash' });
    if (days === 75) await add(agent, interestKind, { partyId, terms, date: addDays(today, -15), amount: 600 });
  }
}

async function keepCash(agent: TestUser, today: string): Promise<void> {
  const yesterday = addDays(today, -1);
  await add(agent, moneyAccountKind, { name: 'Cash', openingBalance: 500_000 }, CASH_ID);
  await add(agent, moneyAccountKind, { name: 'Bank', openingBalance: 600_000 }, BANK_ID);
  const bankId = await add(agent, moneyAccountKind, { name: 'Sample current account', openingBalance: 850_000 });

  const buyer = { partyName: 'Sample Oil Mill' };
  const dueDate = addDays(today, 3);
  const bill = await enter(agent, {
    ...buyer,
    type: 'sale',
    amount: 184_000,
    date: yesterday,
    billNumber: '12/3',
    dueDate,
  });
  const payment = { ...buyer, type: 'payment_in', billIds: [bill.id] };
  await enter(agent, { ...payment, amount: 34_000, date: today, paymentMode: 'cash' });
  await enter(agent, { ...payment, amount: 150_000, date: addDays(today, 20), paymentMode: 'cheque', bankId });
  for (const date of [yesterday, today]) {
    await add(agent, transferKind, { date, fromId: bankId, toId: CASH_ID, amount: 100_000 });
    await enter(agent, {
      partyName: 'Sample Farmer, Dewas',
      type: 'payment_out',
      amount: 15_000,
      date,
      paymentMode: 'cash',
    });
  }

  const { items } = await agent.get(`/ledger/trial-balance?to=${yesterday}`);
  const { balance } = items.find(({ account }: { account: string }) => account === 'money:cash');
  await add(agent, dayCloseKind, { date: yesterday, counted: Math.floor(balance) - 500 }, dayCloseId(yesterday));
}

async function keepStock(mill: TestUser, today: string): Promise<void> {
  for (const [name, price] of [
    ['Chana', 5800],
    ['Soybean', 4600],
  ] as const) {
    const goods = { commodityId: await commodityId(mill, name), unit: 'quintal' };
    for (const [type, partyName, quantity, premium, days] of [
      ['purchase', 'Sample Traders', 250, 0, 20],
      ['purchase', 'Sample Commission Agent', 120, 75, 9],
      ['sale', 'Sample Feeds', 90, 260, 2],
    ] as const)
      await enter(mill, {
        ...goods,
        type,
        partyName,
        quantity,
        amount: quantity * (price + premium),
        date: addDays(today, -days),
      });
  }
}

/** It closes a day, so it runs after every other step that writes to the agent's books. */
export const sampleFirm: SampleStep = async ({ users: { agent, mill, farmer }, today }) => {
  await lend(agent, today);
  await keepCash(agent, today);
  await keepStock(mill, today);
  await enter(farmer, { partyName: 'नमूना आढ़तिया', type: 'payment_in', amount: 50_000, date: addDays(today, -40) });
  await enter(farmer, { partyName: 'नमूना ट्रैक्टर वाला', type: 'payment_out', amount: 3500, date: today });
};
