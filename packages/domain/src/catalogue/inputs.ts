import * as z from 'zod';

import { idField, MAX_NAME_LENGTH, nameField, pageQuerySchema, textField } from '../input';
import { rule } from '../messages';
import { districtField, stateField } from '../places';
import { PRICE_UNITS } from '../units';
import { COMMODITY_CATEGORIES } from './categories';

const MAX_OTHER_NAMES = 40;

/** Names are matched by their letters and digits, so one without any could never be found. */
const catalogueNameField = nameField.refine(
  (name) => name === '' || /[\p{L}\p{N}]/u.test(name),
  rule('name_without_letters'),
);
const hindiNameField = textField(MAX_NAME_LENGTH).nullish();
const otherNamesField = z.array(catalogueNameField).max(MAX_OTHER_NAMES).optional();

export const commodityInputSchema = z.object({
  name: catalogueNameField,
  nameHi: hindiNameField,
  otherNames: otherNamesField,
  category: z.enum(COMMODITY_CATEGORIES),
  unit: z.enum(PRICE_UNITS),
  active: z.boolean().optional(),
});
export type CommodityInput = z.infer<typeof commodityInputSchema>;

export const mandiInputSchema = z.object({
  name: catalogueNameField,
  nameHi: hindiNameField,
  otherNames: otherNamesField,
  state: stateField,
  district: districtField,
  active: z.boolean().optional(),
});
export type MandiInput = z.infer<typeof mandiInputSchema>;

export const mergeInputSchema = z.object({ intoId: idField });

/** Incomplete: a commodity that needs a Hindi name, or a mandi that needs a district from the list. */
const STATUSES = ['active', 'incomplete', 'inactive', 'all'] as const;

const listQuerySchema = pageQuerySchema.extend({
  q: textField(MAX_NAME_LENGTH).optional(),
  status: z.enum(STATUSES).default('active'),
});

export const commodityQuerySchema = listQuerySchema.extend({ category: z.enum(COMMODITY_CATEGORIES).optional() });
export type CommodityQuery = z.infer<typeof commodityQuerySchema>;

export const mandiQuerySchema = listQuerySchema.extend({
  status: z
    .enum([...STATUSES, 'known'])
    .default('active')
    .describe('Known adds those that await their first price.'),
  state: stateField.optional(),
  district: districtField.optional(),
  /** Only mandis that have a price for it. */
  commodityId: idField.optional(),
  /** With no `q`, mandis of this district come first, then those of this state. */
  nearState: stateField.optional(),
  nearDistrict: districtField.optional(),
  sort: z.enum(['nearest']).optional().describe('Adds distances from the caller, and with no `q` sorts by them.'),
});
export type MandiQuery = z.infer<typeof mandiQuerySchema>;
