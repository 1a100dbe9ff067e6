import type { Paise } from '../money';
import type { Unit } from '../units';

import * as z from 'zod';

import { dayField, hasAtMostDecimals } from '../input';
import { rule } from '../messages';

export const FINAL_WEIGHTS = ['received', 'loaded'] as const;

export const DAYS_TO_DELIVER = 30;

const MAX_TOLERANCE_PERCENT = 25;
const MAX_CREDIT_DAYS = 365;

export const sharePercentField = z
  .number()
  .min(0, rule('percent_out_of_range'))
  .max(100, rule('percent_out_of_range'))
  .refine((value) => hasAtMostDecimals(value, 2), rule('too_many_decimals', { places: 2 }));

/** How a sauda or a Market deal is to be delivered and paid for. Every term is optional. */
export const fulfilmentTermsSchema = z.object({
  deliverBy: dayField.nullish(),
  tolerancePct: sharePercentField.max(MAX_TOLERANCE_PERCENT).nullish(),
  finalWeight: z.enum(FINAL_WEIGHTS).nullish().describe('Whose weight is paid for. Received, by default.'),
  moisturePct: sharePercentField.nullish(),
  foreignMatterPct: sharePercentField.nullish(),
  creditDays: z.int().min(0).max(MAX_CREDIT_DAYS).nullish(),
  cashDiscountPct: sharePercentField.nullish(),
});
export type FulfilmentTerms = z.infer<typeof fulfilmentTermsSchema>;

export const FULFILMENT_TERMS = fulfilmentTermsSchema.keyof().options;

/** What was agreed, in a sauda or in the Market. Its trucks are weighed in its unit. */
export interface Contract extends FulfilmentTerms {
  quantity: number;
  unit: Unit;
  pricePerUnit: Paise;
}
