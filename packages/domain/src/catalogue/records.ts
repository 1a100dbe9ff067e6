import type { Language } from '../format';

import * as z from 'zod';

import { LOCALES } from '../format';
import { nameIn } from '../languages';
import { UNITS } from '../units';

export const COMMODITY_CATEGORIES = ['pulses', 'spices', 'grain', 'vegoil_oilseed', 'oil_meal', 'other'] as const;
export type CommodityCategory = (typeof COMMODITY_CATEGORIES)[number];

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

/** A commodity's or mandi's name for a reader of that language. */
export function localName(named: { name: string; nameHi: string | null }, language: Language): string {
  const { nameField } = LOCALES[language];
  return nameField ? named[nameField] || named.name : nameIn('commodities', named.name, language);
}

/** Every name that a commodity or mandi is searched and imported by. */
export function allNames(named: { name: string; nameHi: string | null; otherNames: string[] }): string[] {
  return [named.name, ...(named.nameHi ? [named.nameHi] : []), ...named.otherNames];
}
