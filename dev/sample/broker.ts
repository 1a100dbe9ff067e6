import type { SampleStep } from './context';

import { randomUUID } from 'node:crypto';

import { addDays } from '@tarazu/domain/days';
import { commodityId } from '@tarazu/server/test/trades';

const perQuintal = (rate: number) => ({ basis: 'per_quintal', rate });

const TRUCKS = [
  { vehicle: 'MP 00 AA 0001', bags: 500, loadedQuantity: 250, receivedQuantity: 248.5, moisturePct: 11.5 },
  { vehicle: 'MP 00 AA 0002', bags: 500, loadedQuantity: 250, receivedQuantity: 250, moisturePct: 9.8 },
];

/** Deliveries, usual rates, bills and receipts, on top of the register that `sampleBooks` keeps. */
export const sampleBroker: SampleStep = async ({ users: { broker }, today }) => {
  const add = (path: string, daysAgo: number, fields: object) =>
    broker.post(path, { id: randomUUID(), date: addDays(today, -daysAgo), ...fields });
  const chana = await commodityId(broker, 'Chana');
  const addSauda = (daysAgo: number, fields: object = {}) =>
    add('/saudas', daysAgo, {
      ...{ sellerName: 'Sample Traders', buyerName: 'Sample Dal Mill', commodityId: chana, unit: 'quintal' },
      ...{ quantity: 750, pricePerUnit: 5900, moisturePct: 10, tolerancePct: 2, creditDays: 7 },
      ...{ deliverBy: addDays(today, 7 - daysAgo), sellerBrokerage: perQuintal(5), buyerBrokerage: perQuintal(10) },
      ...fields,
    });
  const deliver = async ({ id }: { id: string }, daysAgo: number, trucks: object[]): Promise<void> => {
    for (const truck of trucks) await add(`/saudas/${id}/deliveries`, daysAgo, truck);
  };

  const season = await addSauda(120, { buyerName: 'Sample Exporters', quantity: 12_000, sellerBrokerage: null });
  await deliver(season, 115, [{ vehicle: 'Sample rake', loadedQuantity: 12_000 }]);
  const settled = await addSauda(20);
  await deliver(settled, 17, TRUCKS);
  await add(`/saudas/${settled.id}/settlement`, 12, { pricePerUnit: 6100 });
  await deliver(await addSauda(9, { buyerName: 'Sample Flour Mill' }), 5, TRUCKS.slice(0, 1));
  await deliver(await addSauda(0), 0, TRUCKS);

  const bill = async (daysAgo: number, partyId: string, weight: string): Promise<object> => {
    const { items } = await add('/ledger/brokerage/bills', daysAgo, { partyId, weight, taxPct: 18 });
    return { partyId, billIds: [items[0].id] };
  };
  const receive = (daysAgo: number, fields: object) => add('/ledger/brokerage/receipts', daysAgo, fields);
  await receive(80, {
    ...(await bill(100, season.buyerId, 'agreed')),
    amount: 1_39_200,
    taxDeducted: 2400,
    paymentMode: 'bank',
  });
  await receive(6, {
    ...(await bill(11, settled.sellerId, 'delivered')),
    amount: 2900,
    discount: 41.15,
    paymentMode: 'cash',
  });
  await receive(2, { ...(await bill(4, settled.buyerId, 'agreed')), amount: 5000, paymentMode: 'upi' });

  for (const rate of [
    { side: 'seller', brokerage: perQuintal(5) },
    { side: 'buyer', brokerage: { basis: 'percent', rate: 0.25 } },
    { partyId: settled.buyerId, commodityId: chana, brokerage: perQuintal(10) },
  ])
    await broker.put('/ledger/brokerage/rates', rate);
};
