import type { Paise } from '../money';

import Big from 'big.js';

import { Refusal } from '../messages';
import { roundToPaise } from '../money';

export const UNITS = ['quintal', 'kg', 'tonne', 'litre'] as const;
export type Unit = (typeof UNITS)[number];

/** Mandis also price some goods by the piece, head or bunch. Those have prices, and no trades. */
export const PRICE_UNITS = [...UNITS, 'piece'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export const STANDARD_UNITS = ['quintal', 'litre', 'piece'] as const;

export const KG_PER_UNIT: Record<Exclude<Unit, 'litre'>, number> = { kg: 1, quintal: 100, tonne: 1000 };

function isWeight(unit: PriceUnit): unit is keyof typeof KG_PER_UNIT {
  return unit in KG_PER_UNIT;
}

/** The unit in which figures are compared and shown. Only weights convert. */
export function standardUnit<Given extends PriceUnit>(unit: Given): Exclude<Given, 'kg' | 'tonne'> | 'quintal';
export function standardUnit(unit: PriceUnit): PriceUnit {
  return isWeight(unit) ? 'quintal' : unit;
}

/** The unit that a trade in a commodity starts with. For goods that are counted it does not convert, and is refused. */
export function tradeUnit(unit: PriceUnit): Unit {
  return unit === 'piece' ? 'quintal' : unit;
}

export function unitsConvert(from: PriceUnit, to: PriceUnit): boolean {
  return standardUnit(from) === standardUnit(to);
}

/** How many of `to` make one of `from`. */
function unitRatio(from: PriceUnit, to: PriceUnit): Big {
  if (from === to) return Big(1);
  if (!isWeight(from) || !isWeight(to)) throw new Refusal('invalid', 'unit_mismatch', { field: 'unit' });
  return Big(KG_PER_UNIT[from]).div(KG_PER_UNIT[to]);
}

export function convertQuantity(quantity: number, from: Unit, to: Unit): number {
  return unitRatio(from, to).times(quantity).toNumber();
}

export function convertPrice(price: Paise, from: PriceUnit, to: PriceUnit): Paise {
  return from === to ? price : roundToPaise(unitRatio(to, from).times(price));
}
