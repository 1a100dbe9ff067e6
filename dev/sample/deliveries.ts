import type { SampleStep } from './context';

import { addDays } from '@tarazu/domain/days';
import { answerRecord, deliverTruck, enterPhoneDeal, proposeSettlement, recordTruck } from '@tarazu/server/test/deals';
import { agreeDeal, commodityId, makeOffer, postTrade } from '@tarazu/server/test/trades';
import { usualPriceOf } from './markets';

/** The feed company fills 500 t of maize in parts, which have got as far as a truck to check, a settlement and a complaint. */
export const sampleDeliveries: SampleStep = async ({ server, users, today }) => {
  const { orgMember: buyer, trader, agent, broker, farmer } = users;
  const goBack = (days: number): string => {
    server.setTime(`${addDays(today, -days)}T11:00:00+05:30`);
    return server.today();
  };
  const { level } = await buyer.get(`/commodities/${await commodityId(buyer, 'Maize')}/summary`);
  const price = Math.round((level?.price ?? usualPriceOf('Maize')) / 10) * 100;

  const listing = await postTrade(buyer, {
    validUntil: addDays(goBack(9), 30),
    commodity: 'Maize',
    side: 'buy',
    quantity: 500,
    unit: 'tonne',
    pricePerUnit: price,
    inParts: true,
    minQuantity: 20,
    moisturePct: 14,
    foreignMatterPct: 2,
    deliveryTerms: 'delivered',
    paymentTerms: 'By bank transfer',
    deliverBy: addDays(today, -2),
    tolerancePct: 2,
    creditDays: 7,
    cashDiscountPct: 1,
    specsNote: 'Sample trade',
  });
  const steady = await agreeDeal(buyer, trader, listing, { price, quantity: 100 });
  const short = await agreeDeal(buyer, agent, listing, { price: price + 200, quantity: 60 });
  const absent = await agreeDeal(buyer, broker, listing, {
    price: price - 100,
    quantity: 90,
    onBehalfOf: 'Sample Client',
  });

  const load = (number: number, days: number) => ({
    date: goBack(days),
    vehicle: `SAMPLE ${number}`,
    bags: 500,
    loadedQuantity: 25,
  });
  await deliverTruck(trader, buyer, steady, { ...load(1101, 7), receivedQuantity: 24.94, moisturePct: 13.2 });
  await deliverTruck(agent, buyer, short, { ...load(2207, 6), receivedQuantity: 24.9, paidAtOnce: true });
  await deliverTruck(trader, buyer, steady, { ...load(1148, 5), receivedQuantity: 24.85, moisturePct: 15.5 });

  const deductions = [{ name: 'Torn bags', amount: 840 }];
  const wet = await recordTruck(buyer, steady, { ...load(1163, 4), receivedQuantity: 24.2, moisturePct: 17 });
  await answerRecord(trader, 'dispute', wet, 'Sample objection: our weighbridge slip says 24.9 t.');
  await recordTruck(buyer, steady, {
    ...load(1172, 3),
    bags: 300,
    loadedQuantity: 15,
    receivedQuantity: 14.96,
    moisturePct: 14.8,
    deductions,
  });

  const date = goBack(1);
  await proposeSettlement(agent, short, price + 500);
  await buyer.post(`/trades/${absent.id}/failure`, { note: 'Sample complaint: no truck has come.' });
  await buyer.patch(`/trades/${listing.id}`, { deliverBy: addDays(today, 10) });
  await makeOffer(farmer, listing, { price: price + 100, quantity: 20 });
  await enterPhoneDeal(buyer, { date, quantity: 40, pricePerUnit: price - 300, deliveredQuantity: 18 });
};
