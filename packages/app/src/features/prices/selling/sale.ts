import type { Rupees } from '@tarazu/domain/money';
import type { PricedMandi } from '@tarazu/domain/prices';

import * as z from 'zod/mini';

import { quantityField, rupeesSchema } from '@tarazu/domain/input';
import { subtractPaise, toPaise, toRupees } from '@tarazu/domain/money';
import { STATES } from '@tarazu/domain/places';
import { freightField, rankByMoneyInHand } from '@tarazu/domain/prices';
import { userStore } from '#state';

const typedValue = z.optional(z.union([z.number(), z.string()]));

/** What the seller has typed. Freight is in rupees a quintal, or litre. */
const saleSchema = z.object({
  commodityId: z.optional(z.string()),
  /** The seller's own, unless chosen. */
  state: z.optional(z.enum(STATES)),
  quantity: typedValue,
  nearFreight: typedValue,
  farFreight: typedValue,
  freightByMandi: z.record(z.string(), z.optional(rupeesSchema)),
});
export type Sale = z.infer<typeof saleSchema>;

export interface RankedMandi {
  mandi: PricedMandi;
  freight: Rupees;
  inHand: Rupees;
  /** Than the best. */
  less: Rupees;
}

export const $sale = userStore('sale', { schema: saleSchema, initial: { quantity: 10, freightByMandi: {} } });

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
