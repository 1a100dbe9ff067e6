import type { Paise } from '../money';

import Big from 'big.js';

import { Refusal } from '../messages';
import { roundToPaise } from '../money';

export const UNITS = ['quintal', 'kg', 'tonne', 'litre'] as const;
export type Unit = (typeof UNITS)[number];

export const KG_PER_UNIT: Record<Exclude<Unit, 'litre'>, number> = { kg: 1, quintal: 100, tonne: 1000 };

/** The unit in which figures are compared and shown. Litres never convert. */
export function standardUnit(unit: Unit): 'quintal' | 'litre' {
  return unit === 'litre' ? 'litre' : 'quintal';
}

export function unitsConvert(from: Unit, to: Unit): boolean {
  return standardUnit(from) === standardUnit(to);
}

/** How many of `to` make one of `from`. */
function unitRatio(from: Unit, to: Unit): Big {
  if (from === to) return Big(1);
  if (from === 'litre' || to === 'litre') throw new Refusal('invalid', 'unit_mismatch', { field: 'unit' });
  return Big(KG_PER_UNIT[from]).div(KG_PER_UNIT[to]);
}

export function convertQuantity(quantity: number, from: Unit, to: Unit): number {
  return unitRatio(from, to).times(quantity).toNumber();
}

export function convertPrice(price: Paise, from: Unit, to: Unit): Paise {
  return from === to ? price : roundToPaise(unitRatio(to, from).times(price));
}
