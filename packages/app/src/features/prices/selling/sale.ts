import type { Rupees } from '@tarazu/domain/money';
import type { State } from '@tarazu/domain/places';
import type { PricedMandi } from '@tarazu/domain/prices';
import type { TypedValue } from '#ui';

import { quantityField } from '@tarazu/domain/input';
import { subtractPaise, toPaise, toRupees } from '@tarazu/domain/money';
import { freightField, rankByMoneyInHand } from '@tarazu/domain/prices';
import { userStore } from '#state';

/** What the seller has typed. Freight is in rupees a quintal, or litre. */
export interface Sale {
  commodityId?: string;
  /** The seller's own, unless chosen. */
  state?: State;
  quantity: TypedValue;
  nearFreight?: TypedValue;
  farFreight?: TypedValue;
  freightByMandi: Record<string, Rupees | undefined>;
}

export interface RankedMandi {
  mandi: PricedMandi;
  freight: Rupees;
  inHand: Rupees;
  /** Than the best. */
  less: Rupees;
}

export const $sale = userStore<Sale>('sale', { version: 1, initial: { quantity: 10, freightByMandi: {} } });

export function changeSale(changes: Partial<Sale>): void {
  $sale.set({ ...$sale.get(), ...changes });
}

/** Best first. Null while any figure is unreadable, since a ranking on a guess could mislead. */
export function rankMandis(
  mandis: PricedMandi[],
  sale: Sale,
  isNear: (mandi: PricedMandi) => boolean,
): RankedMandi[] | null {
  const quantity = quantityField.safeParse(sale.quantity).data;
  const near = freightField.safeParse(sale.nearFreight ?? 0).data;
  const far = freightField.safeParse(sale.farFreight ?? 0).data;
  if (quantity === undefined || near === undefined || far === undefined) return null;

  const outlets = mandis.map((mandi) => ({
    mandi,
    price: toPaise(mandi.price),
    freight: toPaise(sale.freightByMandi[mandi.id] ?? (isNear(mandi) ? near : far)),
  }));
  return rankByMoneyInHand(outlets, quantity).map(({ mandi, freight, inHand }, _, [best]) => ({
    mandi,
    freight: toRupees(freight),
    inHand: toRupees(inHand),
    less: toRupees(subtractPaise(best?.inHand ?? inHand, inHand)),
  }));
}
