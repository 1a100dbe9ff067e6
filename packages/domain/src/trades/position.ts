import type { Paise } from '../money';
import type { Unit } from '../units';

import Big from 'big.js';
import * as z from 'zod';

import {
  dayField,
  hasAtMostDecimals,
  idField,
  MAX_QUANTITY,
  nameField,
  pageQuerySchema,
  priceField,
  quantityField,
  rupeesSchema,
} from '../input';
import { rule } from '../messages';
import { roundToPaise, sumPaise, toRupees } from '../money';
import { localLevelSchema } from '../prices';
import { convertQuantity, UNITS } from '../units';
import { TRADE_SIDES } from './vocabulary';

/** A purchase or sale that was closed outside the Market. Only its own side knows of it. */
export const phoneDealSchema = z.object({
  side: z.enum(TRADE_SIDES),
  commodityId: idField,
  partyName: nameField,
  date: dayField,
  quantity: quantityField,
  unit: z.enum(UNITS),
  pricePerUnit: priceField,
  deliveredQuantity: z
    .number()
    .min(0)
    .max(MAX_QUANTITY)
    .refine((value) => hasAtMostDecimals(value, 3), rule('too_many_decimals', { places: 3 }))
    .nullish(),
  closed: z.boolean().optional().describe('Nothing more will be delivered.'),
});
export type PhoneDeal = z.infer<typeof phoneDealSchema>;
export type PhoneDealValues = z.input<typeof phoneDealSchema>;

export const POSITION_SCOPES = ['mine', 'organisation'] as const;
export type PositionScope = (typeof POSITION_SCOPES)[number];

const positionFilterSchema = z.object({
  scope: z
    .enum(POSITION_SCOPES)
    .default('mine')
    .describe("An organisation's is whole for its admins, and a member's own."),
  from: dayField
    .optional()
    .describe('Finished deals count if they were agreed between these days. Unfinished ones always do.'),
  to: dayField.optional(),
});
export type PositionFilter = z.infer<typeof positionFilterSchema>;

export const positionQuerySchema = positionFilterSchema.extend({
  unit: z
    .enum(UNITS)
    .optional()
    .describe('For all that converts to it. By default, the one that most trades of a commodity have.'),
});
export type PositionQuery = z.infer<typeof positionQuerySchema>;

export const positionDealsQuerySchema = pageQuerySchema.extend({
  ...positionFilterSchema.shape,
  commodityId: idField.optional(),
  side: z.enum(TRADE_SIDES).optional(),
});
export type PositionDealsQuery = z.infer<typeof positionDealsQuerySchema>;

const totalsSchema = z.object({
  unit: z.enum(UNITS),
  wantedQuantity: z.number().describe('What is agreed, and what is still listed.'),
  agreedQuantity: z.number().describe('Less what was settled, cancelled or failed.'),
  deliveredQuantity: z.number(),
  pendingQuantity: z.number(),
  averagePrice: rupeesSchema.nullable().describe('Of the agreed quantity, weighted.'),
  payable: rupeesSchema.describe('For what was delivered, after deductions and settlements.'),
});

export const positionSchema = totalsSchema.extend({
  commodityId: z.string(),
  side: z.enum(TRADE_SIDES),
  nearby: localLevelSchema.shape.level.describe("The latest price near the reader, in the position's unit."),
});
export type Position = z.infer<typeof positionSchema>;

export const positionDealSchema = z.object({
  id: z.string(),
  byPhone: z.boolean().describe("Otherwise the id is a trade's."),
  editable: z.boolean(),
  side: z.enum(TRADE_SIDES),
  commodityId: z.string(),
  partyName: z.string(),
  date: z.iso.date(),
  quantity: z.number(),
  unit: z.enum(UNITS),
  pricePerUnit: rupeesSchema,
  deliveredQuantity: z.number(),
  pendingQuantity: z.number(),
  deliverBy: z.iso.date().nullable(),
});
export type PositionDeal = z.infer<typeof positionDealSchema>;

type Weight = 'listed' | 'agreed' | 'delivered' | 'pending';

/** Exact sums, as decimal text, over listings and deals that share a unit. `value` is the agreed quantity's, in paise. */
export type PositionSums = Record<Weight | 'value', string> & { unit: Unit; payable: Paise };

export function totalPosition(sums: readonly PositionSums[], unit: Unit): z.infer<typeof totalsSchema> {
  const total = (weight: Weight): Big =>
    sums.reduce((sum, each) => sum.plus(Big(each[weight]).times(convertQuantity(1, each.unit, unit))), Big(0));
  const agreed = total('agreed');
  const value = sums.reduce((sum, each) => sum.plus(each.value), Big(0));
  return {
    unit,
    wantedQuantity: agreed.plus(total('listed')).toNumber(),
    agreedQuantity: agreed.toNumber(),
    deliveredQuantity: total('delivered').toNumber(),
    pendingQuantity: total('pending').toNumber(),
    averagePrice: agreed.eq(0) ? null : toRupees(roundToPaise(value.div(agreed))),
    payable: toRupees(sumPaise(sums.map(({ payable }) => payable))),
  };
}
