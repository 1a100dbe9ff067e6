import type { Paise } from '../money';
import type { Trade } from './records';

import Big from 'big.js';

import { Refusal } from '../messages';
import { roundToPaise } from '../money';
import { remainingQuantity } from './figures';

/** How much of a trade its standing parts have taken. An ordinary trade has none. */
export interface Division {
  inParts: boolean;
  quantity: number;
  takenQuantity: number;
  minQuantity: number | null;
}

export function untakenQuantity({
  quantity,
  takenQuantity = 0,
}: Pick<Division, 'quantity'> & Partial<Division>): number {
  return remainingQuantity(quantity, takenQuantity);
}

/** The most that an offer can be for. */
export function quantityOnOffer(trade: Pick<Trade, 'quantity' | 'remainingQuantity'>): number {
  return trade.remainingQuantity ?? trade.quantity;
}

/** Whether other parts have left too little for an offer that fitted when it was made. */
export function exceedsWhatRemains(trade: Division, offeredQuantity: number): boolean {
  return trade.inParts && offeredQuantity > untakenQuantity(trade);
}

/** What the trade's parts have taken, once this one is split off. */
export function takenAfterPart(trade: Division, quantity: number): number {
  if (exceedsWhatRemains(trade, quantity)) {
    throw new Refusal('conflict', 'offer_exceeds_remainder', { params: { limit: untakenQuantity(trade) } });
  }
  return Big(trade.takenQuantity).plus(quantity).toNumber();
}

export function assertDivisible({
  quantity,
  takenQuantity = 0,
  minQuantity,
}: Pick<Division, 'quantity'> & Partial<Division>): void {
  if (quantity <= takenQuantity) {
    throw new Refusal('invalid', 'quantity_already_taken', { field: 'quantity', params: { limit: takenQuantity } });
  }
  if ((minQuantity ?? 0) > quantity) {
    throw new Refusal('invalid', 'offer_exceeds_trade', { field: 'minQuantity', params: { limit: quantity } });
  }
}

/** Weighted by quantity. Null when there is none. */
export function averagePriceOf(lots: readonly { quantity: number; price: Paise }[]): Paise | null {
  const quantity = lots.reduce((sum, lot) => sum.plus(lot.quantity), Big(0));
  const value = lots.reduce((sum, lot) => sum.plus(Big(lot.price).times(lot.quantity)), Big(0));
  return quantity.eq(0) ? null : roundToPaise(value.div(quantity));
}
