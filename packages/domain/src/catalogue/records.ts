import * as z from 'zod';

import { PRICE_UNITS } from '../units';
import { COMMODITY_CATEGORIES } from './categories';

const needsHindiName = z.boolean().describe('The Hindi name was only guessed from the sound of the English one.');

export const commoditySchema = z.object({
  id: z.string(),
  name: z.string(),
  nameHi: z.string(),
  needsHindiName,
  otherNames: z.array(z.string()),
  category: z.enum(COMMODITY_CATEGORIES),
  unit: z.enum(PRICE_UNITS),
  active: z.boolean(),
});
export type Commodity = z.infer<typeof commoditySchema>;

export const mandiSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameHi: z.string().nullable(),
  needsHindiName,
  otherNames: z.array(z.string()),
  state: z.string(),
  district: z.string(),
  active: z.boolean(),
});
export type Mandi = z.infer<typeof mandiSchema>;
