import * as z from 'zod';

import { commoditySchema } from '../catalogue';
import { dayField, idField, nameField, rupeesSchema } from '../input';
import { stateField } from '../places';
import { priceSelectionQuerySchema } from './inputs';
import { MAX_HOME_CROPS } from './limits';
import { NEAR_KM } from './nearness';
import { distanceFields, latestPriceSchema, namedMandiSchema, priceChartSchema, supportPriceSchema } from './records';

const MAX_NEARBY_KM = 500;

export const homeInputSchema = z.object({
  mandiId: idField.nullable().describe("Distances start here. Without one, they start at the district's centre."),
  commodityIds: z.array(idField).max(MAX_HOME_CROPS),
});
export type HomeInput = z.infer<typeof homeInputSchema>;

export const nearbyQuerySchema = z.object({
  withinKm: z.coerce.number<number | string>().int().min(1).max(MAX_NEARBY_KM).default(NEAR_KM),
});

const nearbySeriesSchema = latestPriceSchema.extend({
  ...distanceFields,
  recent: priceChartSchema.pick({ days: true, min: true, modal: true, max: true, arrivals: true }),
});
export type NearbySeries = z.infer<typeof nearbySeriesSchema>;

export const nearbyCropSchema = z.object({
  commodity: commoditySchema.pick({ id: true, name: true, nameHi: true, otherNames: true, category: true }),
  unit: latestPriceSchema.shape.unit,
  msp: supportPriceSchema.nullable(),
  series: z.array(nearbySeriesSchema).describe('Nearest first. The nearest few mandis are here however far they are.'),
});
export type NearbyCrop = z.infer<typeof nearbyCropSchema>;

export const priceHomeSchema = z.object({ mandi: namedMandiSchema.nullable(), crops: z.array(nearbyCropSchema) });
export type PriceHome = z.infer<typeof priceHomeSchema>;

export const homeSuggestionsSchema = z.object({
  mandis: z.array(namedMandiSchema).describe("Those with prices that are nearest to the district's centre."),
  commodityIds: z.array(z.string()).describe('Those traded at the most mandis nearby come first.'),
});
export type HomeSuggestions = z.infer<typeof homeSuggestionsSchema>;

export const localLevelQuerySchema = z.object({
  state: stateField,
  district: nameField,
  variety: priceSelectionQuerySchema.shape.variety.describe('In either script. Left out, it is the usual one.'),
  date: dayField.optional(),
});
export type LocalLevelQuery = z.infer<typeof localLevelQuerySchema>;

/** Where a local level comes from. */
export const levelSourceSchema = z.object({
  mandi: namedMandiSchema.pick({ id: true, name: true, nameHi: true }),
  date: z.string(),
  variety: z.string().nullable().describe('Null where it says no more than the commodity does.'),
  varietyHi: z.string().nullable(),
});
export type LevelSource = z.infer<typeof levelSourceSchema>;

export const localLevelSchema = z.object({ level: levelSourceSchema.extend({ price: rupeesSchema }).nullable() });
