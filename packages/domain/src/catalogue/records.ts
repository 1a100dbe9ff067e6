import * as z from 'zod';

import { UNITS } from '../units';
import { COMMODITY_CATEGORIES } from './categories';

export const commoditySchema = z.object({
  id: z.string(),
  name: z.string(),
  nameHi: z.string(),
  needsHindiName: z.boolean(),
  otherNames: z.array(z.string()),
  category: z.enum(COMMODITY_CATEGORIES),
  unit: z.enum(UNITS),
  active: z.boolean(),
});
export type Commodity = z.infer<typeof commoditySchema>;

export const mandiSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameHi: z.string().nullable(),
  otherNames: z.array(z.string()),
  state: z.string(),
  district: z.string(),
  active: z.boolean(),
});
export type Mandi = z.infer<typeof mandiSchema>;
