import type { Kind } from './engine/kind';
import type { Stored } from './engine/records';

import * as z from 'zod';

import { dayField, idField, noteField, priceField, quantityField } from '#input';
import { rule } from '#messages';
import { UNITS } from '#units';
import { commodityNamesSchema, placeCommodity } from './commodities';

export const STOCK_REASONS = ['opening', 'made', 'used', 'lost'] as const;

export function addsToStock(reason: (typeof STOCK_REASONS)[number]): boolean {
  return reason === 'opening' || reason === 'made';
}

export const stockChangeSchema = z
  .object({
    date: dayField,
    reason: z.enum(STOCK_REASONS),
    commodityId: idField,
    commodity: commodityNamesSchema.nullish(),
    quantity: quantityField,
    unit: z.enum(UNITS),
    /** The cost of what comes in. What goes out leaves at the average. */
    pricePerUnit: priceField.nullish(),
    note: noteField.nullish(),
  })
  .refine(({ reason, pricePerUnit }) => !addsToStock(reason) || Boolean(pricePerUnit), {
    ...rule('value_required'),
    path: ['pricePerUnit'],
  });
export type StockChangeFields = z.infer<typeof stockChangeSchema>;
export type StockChange = Stored<StockChangeFields>;

/** Goods that come or go with no purchase or sale. The accounts do not value stock, so it posts nothing. */
export const stockChangeKind: Kind<StockChangeFields> = {
  name: 'stockChange',
  fields: stockChangeSchema,
  content: stockChangeSchema,
  together: [['reason', 'commodityId', 'commodity', 'quantity', 'unit', 'pricePerUnit']],

  write: async (book, fields) => ({
    ...fields,
    commodity: await placeCommodity(book, fields),
    pricePerUnit: addsToStock(fields.reason) ? fields.pricePerUnit : null,
  }),
};
