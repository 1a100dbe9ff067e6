import type { Day } from '../days';
import type { Paise } from '../money';
import type { Contract } from './terms';
import type { Truck } from './trucks';

import Big from 'big.js';
import * as z from 'zod';

import { dayField, paiseFrom, priceField, quantityField, rupeesSchema } from '../input';
import { Refusal } from '../messages';
import { multiplyPaise, subtractPaise, sumPaise, ZERO_PAISE } from '../money';
import { MAX_TRUCKS, valueOfTruck } from './trucks';

// A last truck often overshoots, and two weighbridges differ. Much more than this is a wrong unit or a stray digit.
const PLAUSIBLE_EXCESS_PERCENT = 10;

export const settlementFieldsSchema = z.object({
  date: dayField,
  pricePerUnit: priceField.nullish().describe('Without a rate, what is pending is cancelled.'),
});
export type SettlementFields = z.infer<typeof settlementFieldsSchema>;

/** It is for all that was pending when it was made. */
export const settlementSchema = settlementFieldsSchema.extend({ quantity: quantityField });
export type Settlement = z.infer<typeof settlementSchema>;

const money = paiseFrom(rupeesSchema);

export const fulfilmentSchema = z.object({
  loadedQuantity: z.number(),
  deliveredQuantity: z.number().describe('By the final weights.'),
  settledQuantity: z.number().describe('Settled at a rate, or cancelled.'),
  pendingQuantity: z.number(),
  goodsValue: money,
  deductions: money,
  difference: money.describe('What the seller owes on settlements. Below zero, the buyer owes it.'),
  payable: money.describe('By the buyer. Below zero, by the seller.'),
});
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

const total = (quantities: number[]): Big => quantities.reduce((sum, quantity) => sum.plus(quantity), Big(0));
const loadedOn = (trucks: readonly Truck[]): Big => total(trucks.map(({ loadedQuantity }) => loadedQuantity));
const settledBy = (settlements: readonly Settlement[]): Big => total(settlements.map(({ quantity }) => quantity));
const shareOf = (quantity: number, percent: number): Big => Big(quantity).times(percent).div(100);

export function pendingQuantity(
  { quantity, tolerancePct }: Contract,
  trucks: readonly Truck[],
  settlements: readonly Settlement[] = [],
): number {
  const left = Big(quantity).minus(loadedOn(trucks)).minus(settledBy(settlements));
  return left.gt(shareOf(quantity, tolerancePct ?? 0)) ? left.toNumber() : 0;
}

/** What the seller owes for not delivering. Below zero the price has fallen, and the buyer owes it. */
export function differenceOn(contract: Contract, { quantity, pricePerUnit }: Omit<Settlement, 'date'>): Paise {
  return pricePerUnit ? multiplyPaise(subtractPaise(pricePerUnit, contract.pricePerUnit), quantity) : ZERO_PAISE;
}

/** The running account. */
export function fulfilmentOf(
  contract: Contract,
  trucks: readonly Truck[],
  settlements: readonly Settlement[] = [],
): Fulfilment {
  const values = trucks.map((truck) => valueOfTruck(contract, truck));
  const goodsValue = sumPaise(values.map((value) => value.goodsValue));
  const deductions = sumPaise(values.map((value) => value.deductions));
  const difference = sumPaise(settlements.map((settlement) => differenceOn(contract, settlement)));
  return {
    loadedQuantity: loadedOn(trucks).toNumber(),
    deliveredQuantity: total(values.map(({ finalQuantity }) => finalQuantity)).toNumber(),
    settledQuantity: settledBy(settlements).toNumber(),
    pendingQuantity: pendingQuantity(contract, trucks, settlements),
    goodsValue,
    deductions,
    difference,
    payable: subtractPaise(subtractPaise(goodsValue, deductions), difference),
  };
}

export function assertHasHappened({ date }: { date: Day }, today: Day): void {
  if (date > today) throw new Refusal('invalid', 'delivery_in_future', { field: 'date' });
}

/** Checks a new or corrected truck against the contract's `others`. */
export function assertTruckFits(
  contract: Contract,
  truck: Truck,
  others: readonly Truck[],
  settlements: readonly Settlement[] = [],
): void {
  if (others.length >= MAX_TRUCKS) throw new Refusal('conflict', 'trucks_full', { params: { limit: MAX_TRUCKS } });

  const most = shareOf(contract.quantity, 100 + Math.max(contract.tolerancePct ?? 0, PLAUSIBLE_EXCESS_PERCENT));
  const accountedFor = loadedOn(others).plus(settledBy(settlements));
  if (accountedFor.plus(truck.loadedQuantity).gt(most)) {
    const limit = Math.max(Big(contract.quantity).minus(accountedFor).toNumber(), 0);
    throw new Refusal('invalid', 'truck_exceeds_contract', { field: 'loadedQuantity', params: { limit } });
  }
  if (shareOf(truck.loadedQuantity, 100 + PLAUSIBLE_EXCESS_PERCENT).lt(truck.receivedQuantity ?? 0)) {
    throw new Refusal('invalid', 'truck_gained_weight', { field: 'receivedQuantity' });
  }
  if (valueOfTruck(contract, truck).payable < 0) throw new Refusal('invalid', 'truck_deductions_exceed_value');
}

/** Settles or cancels all that is pending. */
export function settleRemainder(
  contract: Contract,
  { date, pricePerUnit = null }: SettlementFields,
  trucks: readonly Truck[],
  earlier: readonly Settlement[] = [],
): Settlement {
  const quantity = pendingQuantity(contract, trucks, earlier);
  if (quantity === 0) throw new Refusal('conflict', 'nothing_pending');
  return { date, pricePerUnit, quantity };
}
