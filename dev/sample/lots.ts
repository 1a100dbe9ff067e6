import type { SampleStep } from './context';

import { randomUUID } from 'node:crypto';

import { weighedQuantity } from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { commodityId } from '@tarazu/server/test/trades';
import { BUYERS, FARMERS, GOODS, inTurn } from './books';

const CHARGES = [
  { name: 'Commission', basis: 'percent', rate: 2, borneBy: 'buyer', isIncome: true },
  { name: 'Mandi fee', basis: 'percent', rate: 1, borneBy: 'buyer', isIncome: false },
  { name: 'Hammali', basis: 'per_bag', rate: 10, borneBy: 'farmer', isIncome: false },
];
const LOTS_A_DAY = 6;

function soldPart(turn: number, price: number): object {
  const weighing = { bags: 12 + ((turn * 29) % 47), kgPerBag: 60, looseKg: (turn * 17) % 40 };
  return {
    ...weighing,
    quantity: weighedQuantity(weighing, 'quintal'),
    pricePerUnit: price + ((turn * 7) % 9) * 15,
    buyerName: inTurn(BUYERS, turn),
  };
}

/** Three days at the agent's shop, with split lots, one that has no rate yet and one that repays an advance. */
export const sampleLots: SampleStep = async ({ users: { agent }, today }) => {
  const crops = await Promise.all(
    GOODS.map(async ({ name, price }) => ({ price, id: await commodityId(agent, name) })),
  );
  const addLot = (turn: number, fields = {}) => {
    const { id, price } = inTurn(crops, turn);
    return agent.post('/lots', {
      id: randomUUID(),
      date: addDays(today, -Math.floor(turn / LOTS_A_DAY)),
      farmerName: inTurn(FARMERS, turn),
      commodityId: id,
      unit: 'quintal',
      sales: (turn % 5 === 3 ? [turn, turn + 1] : [turn]).map((part) => soldPart(part, price)),
      charges: CHARGES,
      ...fields,
    });
  };

  await addLot(LOTS_A_DAY, { sales: [{ bags: 22, kgPerBag: 60, quantity: 13.2 }] });
  for (let turn = 3 * LOTS_A_DAY - 1; turn > 0; turn--) await addLot(turn);

  const [name, advance] = ['Sample Farmer, Ghatiya', 20_000];
  const loan = { type: 'payment_out', partyName: name, amount: advance, paymentMode: 'bank' };
  await agent.post('/ledger', { ...loan, id: randomUUID(), date: addDays(today, -120) });
  const interest = { terms: { rate: 1.5, per: 'month' }, amount: 1200 };
  await addLot(0, { farmerName: name, advance, interest, paid: 10_000, paymentMode: 'upi' });
};
