import type { Rupees } from '@tarazu/domain/money';
import type { FreightRate, Outlet } from '@tarazu/domain/prices';

import * as z from 'zod';

import { quantityField, rupeesSchema } from '@tarazu/domain/input';
import { subtractPaise, toPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { freightField, freightOf, rankByMoneyInHand } from '@tarazu/domain/prices';
import { userStore } from '#state';

export const FREIGHT_BASES = ['km', 'unit'] as const;
type FreightBasis = (typeof FREIGHT_BASES)[number];

const MAX_TRIPS = 999;
export const tripsField = z.int().min(1).max(MAX_TRIPS).optional();

const typedValue = z.optional(z.union([z.number(), z.string()]));
const rupeesByMandi = z.record(z.string(), z.optional(rupeesSchema));

/** What the seller has typed. */
const saleSchema = z.object({
  commodityId: z.optional(z.string()),
  quantity: typedValue,
  basis: z.optional(z.enum(FREIGHT_BASES)),
  kmFreight: typedValue,
  trips: typedValue,
  /** These three are for a quintal, or litre. Near is the seller's district. */
  nearFreight: typedValue,
  farFreight: typedValue,
  freightByMandi: rupeesByMandi,
  tripFareByMandi: z.optional(rupeesByMandi),
});
export type Sale = z.infer<typeof saleSchema>;

export interface RankedOutlet extends Outlet {
  /** Absent while its freight is unknown. `less` is than the best, and absent while any other's is. */
  sums?: { freight: Rupees; inHand: Rupees; less?: Rupees };
}

export const $sale = userStore('sale', { schema: saleSchema, initial: { quantity: 10, freightByMandi: {} } });

export function changeSale(changes: Partial<Sale>): void {
  $sale.set({ ...$sale.get(), ...changes });
}

export function basisOf({ basis, nearFreight, farFreight }: Sale): FreightBasis {
  return basis ?? ((nearFreight ?? farFreight) === undefined ? 'km' : 'unit');
}

function rateOf(per: FreightRate['per'], typed: unknown): FreightRate | undefined {
  const rupees = freightField.safeParse(typed).data;
  return rupees === undefined ? undefined : { per, rate: toPaise(rupees) };
}

/** Those whose freight is known come first, the best of them at the top. The rest stay in order of distance. */
export function rankOutlets(outlets: Outlet[], sale: Sale, ownDistrict: string): RankedOutlet[] {
  const quantity = quantityField.safeParse(sale.quantity).data;
  const trips = tripsField.safeParse(sale.trips ?? 1).data;
  if (quantity === undefined || trips === undefined) return outlets;

  const costed = outlets.flatMap((outlet) => {
    const { mandiId, district } = outlet.series;
    const usual =
      basisOf(sale) === 'km'
        ? rateOf('km', sale.kmFreight)
        : rateOf('unit', district === ownDistrict ? sale.nearFreight : sale.farFreight);
    const rate =
      rateOf('trip', sale.tripFareByMandi?.[mandiId]) ?? rateOf('unit', sale.freightByMandi[mandiId]) ?? usual;
    return rate ? { ...outlet, freight: freightOf(rate, { quantity, trips }, outlet.km) } : [];
  });
  const ranked = rankByMoneyInHand(costed, quantity).map(({ freight, inHand, ...outlet }, _, [best]) => {
    const less =
      costed.length === outlets.length ? toRupees(subtractPaise(best?.inHand ?? ZERO_PAISE, inHand)) : undefined;
    return { ...outlet, sums: { freight: toRupees(freight), inHand: toRupees(inHand), less } };
  });
  return [...ranked, ...outlets.filter(({ series }) => !costed.some((one) => one.series === series))];
}
