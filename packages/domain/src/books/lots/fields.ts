import type * as z from 'zod';
import type { MessageCode } from '#messages';
import type { LotFigures } from './schema';

import { partition, pick, sumBy } from 'es-toolkit';

import { idField, MAX_AMOUNT_RUPEES } from '#input';
import { rule } from '#messages';
import { toRupees } from '#money';
import { checkChargesFit } from '../charges';
import { commodityNamesSchema } from '../commodities';
import { PARTY_NEEDED, partyFieldsSchema } from '../parties';
import { versionedSchema } from '../versions';
import { checkWeighing } from '../weighing';
import { lotDetailsSchema, uncheckedFiguresSchema } from './schema';
import { soldParts, workLot } from './working';

function checkFigures(lot: LotFigures, context: z.RefinementCtx): void {
  const complain = (message: MessageCode, ...path: PropertyKey[]): void =>
    context.addIssue({ code: 'custom', path, message });
  for (const [index, { pricePerUnit, ...part }] of lot.sales.entries()) {
    const [goods, at] = [{ ...part, unit: lot.unit }, ['sales', index]];
    checkWeighing(goods, context, at);
    if (pricePerUnit) checkChargesFit(lot.charges, { ...goods, pricePerUnit }, context, at);
  }
  if (context.issues.length > 0) return;

  const sold = soldParts(lot);
  const recovers = lot.advance || lot.interest?.amount;
  if (sumBy(sold, ({ quantity, pricePerUnit }) => quantity * toRupees(pricePerUnit)) > MAX_AMOUNT_RUPEES)
    complain('amount_too_large', 'sales', 0, 'quantity');
  else if (sold.length === 0 && (recovers || lot.paid)) complain('lot_rate_needed', 'sales', 0, 'pricePerUnit');
  else if (recovers && workLot(lot).payable < 0) complain('lot_recovers_too_much', 'advance');
}

/** All that a lot's sums follow from. */
export const lotFiguresSchema = uncheckedFiguresSchema.superRefine(checkFigures);

export const lotFieldsSchema = lotDetailsSchema
  .extend({
    farmerId: idField.nullish(),
    farmerName: partyFieldsSchema.shape.name.nullish(),
    commodity: commodityNamesSchema.nullish(),
  })
  .refine((lot) => Boolean(lot.farmerId ?? lot.farmerName), { ...PARTY_NEEDED, path: ['farmerName'] })
  .refine(({ date, dueDate }) => !dueDate || dueDate >= date, { ...rule('due_before_entry'), path: ['dueDate'] })
  .superRefine((lot, context) => {
    for (const [index, { pricePerUnit, buyerId, buyerName }] of lot.sales.entries()) {
      if (pricePerUnit && !buyerId && !buyerName)
        context.addIssue({ code: 'custom', path: ['sales', index, 'buyerName'], message: 'party_needed' });
    }
    checkFigures(lot, context);
  });
export type LotFields = z.infer<typeof lotFieldsSchema>;

export const newLotSchema = lotFieldsSchema.safeExtend({ id: idField });

export const lotEditSchema = lotFieldsSchema.safeExtend(versionedSchema.shape);

/** What is left of a partly sold lot waits as a lot of its own, so that selling it later changes no earlier bill. */
export function splitOffUnsold(lot: LotFields): [lot: LotFields, rest?: LotFields] {
  const [sold, unsold] = partition(lot.sales, ({ pricePerUnit }) => !!pricePerUnit);
  if (sold.length === 0 || unsold.length === 0) return [lot];
  const rest = {
    ...pick(lot, ['date', 'weighedOn', 'farmerId', 'farmerName', 'commodityId', 'commodity', 'unit', 'note']),
    sales: unsold,
    charges: lot.charges.filter(({ basis, borneBy }) => basis !== 'fixed' || borneBy !== 'farmer'),
  };
  return [{ ...lot, sales: sold }, rest];
}
