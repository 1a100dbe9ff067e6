import type { Day } from '../days';
import type { Paise } from '../money';
import type { Contract } from './terms';

import Big from 'big.js';
import * as z from 'zod';

import { addDays } from '../days';
import { amountField, dayField, nameField, quantityField, textField } from '../input';
import { roundToPaise, subtractPaise, sumPaise } from '../money';
import { sharePercentField } from './terms';

export const MAX_TRUCKS = 300;
export const MAX_DEDUCTIONS_PER_TRUCK = 10;
const MAX_VEHICLE_LENGTH = 40;
const MAX_BAGS = 1_000_000;

export const truckFieldsSchema = z.object({
  date: dayField,
  vehicle: textField(MAX_VEHICLE_LENGTH).nullish(),
  bags: z.int().positive().max(MAX_BAGS).nullish(),
  loadedQuantity: quantityField,
  receivedQuantity: quantityField.nullish().describe('Until it is given, the loaded weight stands for it.'),
  moisturePct: sharePercentField.nullish(),
  foreignMatterPct: sharePercentField.nullish(),
  deductions: z
    .array(z.object({ name: nameField, amount: amountField }))
    .max(MAX_DEDUCTIONS_PER_TRUCK)
    .optional(),
  paidAtOnce: z.boolean().optional().describe('Takes the cash discount in place of the days of credit.'),
});
export type Truck = z.infer<typeof truckFieldsSchema>;

/** A deduction that follows from the terms. */
export interface Claim {
  kind: 'moisture' | 'foreignMatter' | 'cashDiscount';
  percent: number;
  amount: Paise;
}

export interface TruckValue {
  finalQuantity: number;
  goodsValue: Paise;
  claims: Claim[];
  /** The claims and the typed deductions together. */
  deductions: Paise;
  payable: Paise;
  /** Null where the terms say nothing of credit. */
  dueOn: Day | null;
}

function pointsAbove(basis: number | null | undefined, found: number | null | undefined): number {
  return basis == null || found == null ? 0 : Big(found).minus(basis).toNumber();
}

function dueDayOf({ creditDays }: Contract, { date, paidAtOnce }: Truck): Day | null {
  if (paidAtOnce) return date;
  return creditDays == null ? null : addDays(date, creditDays);
}

export function valueOfTruck(contract: Contract, truck: Truck): TruckValue {
  const { loadedQuantity, receivedQuantity } = truck;
  const finalQuantity = contract.finalWeight === 'loaded' ? loadedQuantity : (receivedQuantity ?? loadedQuantity);
  const exactValue = Big(contract.pricePerUnit).times(finalQuantity);

  const shares: Omit<Claim, 'amount'>[] = [
    { kind: 'moisture', percent: pointsAbove(contract.moisturePct, truck.moisturePct) },
    { kind: 'foreignMatter', percent: pointsAbove(contract.foreignMatterPct, truck.foreignMatterPct) },
    { kind: 'cashDiscount', percent: truck.paidAtOnce ? (contract.cashDiscountPct ?? 0) : 0 },
  ];
  const claims = shares
    .filter(({ percent }) => percent > 0)
    .map((share) => ({ ...share, amount: roundToPaise(exactValue.times(share.percent).div(100)) }));

  const goodsValue = roundToPaise(exactValue);
  const deductions = sumPaise([...claims, ...(truck.deductions ?? [])].map(({ amount }) => amount));
  const payable = subtractPaise(goodsValue, deductions);
  return { finalQuantity, goodsValue, claims, deductions, payable, dueOn: dueDayOf(contract, truck) };
}
