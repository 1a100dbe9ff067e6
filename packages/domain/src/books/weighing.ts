import type { Unit } from '#units';

import Big from 'big.js';
import * as z from 'zod';

import { hasAtMostDecimals, MAX_QUANTITY, quantityField } from '#input';
import { rule } from '#messages';
import { convertQuantity } from '#units';

/** A gram, in tonnes. */
const WEIGHT_DECIMALS = 6;

/** A quantity that is not rounded before it is priced: 103 bags of 49.75 kg are 51.2425 quintals. */
export const weightField = z
  .number()
  .positive()
  .max(MAX_QUANTITY)
  .refine(
    (weight) => hasAtMostDecimals(weight, WEIGHT_DECIMALS),
    rule('too_many_decimals', { places: WEIGHT_DECIMALS }),
  );

/** How a quantity came about: bags × kg a bag plus loose kg, or gross less tare. */
export const weighingSchema = z.object({
  kgPerBag: quantityField.nullish(),
  looseKg: quantityField.or(z.literal(0)).nullish(),
  grossKg: quantityField.nullish(),
  tareKg: quantityField.or(z.literal(0)).nullish(),
});
export type Weighing = z.infer<typeof weighingSchema> & { bags?: number | null };

type Weighed = Weighing & { quantity: number; unit: Unit };

function netKg({ bags, kgPerBag, looseKg, grossKg, tareKg }: Weighing): Big | undefined {
  if (grossKg) return Big(grossKg).minus(tareKg ?? 0);
  if (!bags) return looseKg ? Big(looseKg) : undefined;
  return kgPerBag ? Big(looseKg ?? 0).plus(Big(kgPerBag).times(bags)) : undefined;
}

/** Nothing where the figures do not tell it. */
export function weighedQuantity(weighing: Weighing, unit: Unit): number | undefined {
  const kg = unit === 'litre' ? undefined : netKg(weighing);
  return kg && convertQuantity(kg.toNumber(), 'kg', unit);
}

/** What each bag must have weighed, for goods that were saved with no weighing. Uneven bags give nothing. */
export function evenBagWeight({ bags, quantity, unit }: Weighed): number | undefined {
  if (!bags || unit === 'litre') return undefined;
  const kg = Big(convertQuantity(quantity, unit, 'kg')).div(bags);
  return quantityField.safeParse(kg.toNumber()).data;
}

export function checkWeighing(goods: Weighed, context: z.RefinementCtx, at: PropertyKey[] = []): void {
  if (context.issues.length > 0) return;
  const { tareKg, grossKg, quantity, unit } = goods;
  if (tareKg && tareKg >= (grossKg ?? 0)) {
    context.addIssue({ code: 'custom', path: [...at, 'grossKg'], message: 'gross_not_above_tare' });
  } else if ((weighedQuantity(goods, unit) ?? quantity) !== quantity) {
    context.addIssue({ code: 'custom', path: [...at, 'quantity'], message: 'quantity_not_as_weighed' });
  }
}
