import * as z from 'zod';

import { commoditySchema, mandiSchema } from '../catalogue';
import { rupeesSchema } from '../input';
import { STANDARD_UNITS } from '../units';
import { CROSSING_DIRECTIONS } from './crossing';
import { DISTANCE_ENDS } from './nearness';

// What the API answers. Every price here is for one `unit`.

const unit = z.enum(STANDARD_UNITS);
const commodity = commoditySchema.pick({ id: true, name: true, nameHi: true });
export const namedMandiSchema = mandiSchema.pick({ id: true, name: true, nameHi: true, state: true, district: true });
export type NamedMandi = z.infer<typeof namedMandiSchema>;

export const distanceFields = {
  distanceKm: z.number().nullable().describe("A straight line from the caller's mandi, or their district's centre."),
  distanceTo: z.enum(DISTANCE_ENDS).describe("`district` is its centre, where the mandi's town is unknown."),
};
/** Only a list that is sorted by distance has these. */
const distances = z.object(distanceFields).partial().shape;
const varietyHi = z.string().nullable();
const varietiesHi = z.array(varietyHi).optional().describe('One for each of `varieties`.');

export const searchMatchSchema = z.enum(['exact', 'near']).optional().describe('Whether `q` was found as typed.');
export type SearchMatch = z.infer<typeof searchMatchSchema>;

const figures = {
  minPrice: rupeesSchema,
  modalPrice: rupeesSchema,
  maxPrice: rupeesSchema,
  arrivalsTonnes: z.number().nullable(),
};

const change = rupeesSchema.nullable().describe('Since the previous price of the same series. Null for a first price.');
const grades = z.array(z.object({ grade: z.string(), ...figures })).describe('The quotes behind a graded point.');

function byPeriod<Figure extends z.ZodType>(
  figure: Figure,
): z.ZodObject<Record<'week' | 'month' | 'year', z.ZodNullable<Figure>>> {
  return z.object({ week: figure.nullable(), month: figure.nullable(), year: figure.nullable() });
}

export const latestPriceSchema = z.object({
  id: z.string(),
  commodityId: z.string(),
  commodityName: z.string(),
  commodityNameHi: z.string(),
  category: commoditySchema.shape.category,
  mandiId: z.string(),
  mandiName: z.string(),
  mandiNameHi: z.string().nullable(),
  state: z.string(),
  district: z.string(),
  ...distances,
  variety: z.string().nullable(),
  varietyHi,
  hasPlainTwin: z
    .boolean()
    .optional()
    .describe('The variety says nothing, as "Other" does, but tells this price from another at the mandi.'),
  unit,
  date: z.string(),
  ...figures,
  change,
});
export type LatestPrice = z.infer<typeof latestPriceSchema>;

export const pricePointSchema = latestPriceSchema.extend({
  grades,
  enteredBy: z.string().nullable(),
  entryId: z.number().nullable().describe('Names a price typed in by hand, so that it can be undone.'),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

export const supportPriceSchema = z.object({
  id: z.string(),
  commodityId: z.string(),
  season: z.string(),
  effectiveFrom: z.string(),
  price: rupeesSchema,
});
export type SupportPrice = z.infer<typeof supportPriceSchema>;

const subjectSchema = z.object({ commodity, mandi: namedMandiSchema.nullable(), unit });
/** The names behind a selection. */
export type PriceSubject = z.infer<typeof subjectSchema>;

export const priceSummarySchema = subjectSchema.extend({
  varieties: z.array(z.string()),
  varietiesHi,
  spot: z
    .object({
      price: rupeesSchema,
      date: z.string(),
      mandiCount: z.number(),
      minPrice: rupeesSchema,
      maxPrice: rupeesSchema,
      change,
    })
    .nullable(),
  spotVarietyCount: z.number().optional().describe('At one mandi, how many varieties the spot is the median of.'),
  level: z.object({ price: rupeesSchema, mandiCount: z.number() }).nullable(),
  performance: byPeriod(z.number()),
  nearestPerformance: byPeriod(z.object({ percent: z.number(), date: z.string() })),
  levelPerformance: byPeriod(z.number()),
  yearRange: z.object({ low: rupeesSchema, high: rupeesSchema }).nullable(),
  firstDate: z.string().optional().describe('Of the prices that `yearRange` draws on.'),
  msp: supportPriceSchema.nullable(),
});
export type PriceSummary = z.infer<typeof priceSummarySchema>;

/** Columns of equal length, oldest first, with an item for each priced day. */
export const priceChartSchema = z.object({
  days: z.array(z.number()).describe('Days since 1 January 1970.'),
  min: z.array(rupeesSchema),
  modal: z.array(rupeesSchema),
  max: z.array(rupeesSchema),
  arrivals: z.array(z.number().nullable()),
  level: z.array(rupeesSchema),
  mandiCount: z.array(z.number()),
  varieties: z
    .array(z.object({ variety: z.string(), varietyHi, days: z.array(z.number()), modal: z.array(rupeesSchema) }))
    .optional()
    .describe('A line for each, where one mandi has several. The most recently and often priced is first.'),
  earlier: z.string().nullable().describe('The last priced day before these. Pass it as `to` to read on.'),
});
export type PriceChart = z.infer<typeof priceChartSchema>;

/** For a mandi, one point. Across mandis, one day, which has a level and no change. */
export const historyRowSchema = z.object({
  date: z.string(),
  variety: z.string().nullable(),
  varietyHi,
  ...figures,
  change,
  mandiCount: z.number(),
  level: rupeesSchema.nullable(),
  grades,
});
export type HistoryRow = z.infer<typeof historyRowSchema>;

/** A mandi with its latest price for a commodity, and the varieties that made that price. */
export const pricedMandiSchema = namedMandiSchema.extend({
  ...distances,
  date: z.string(),
  price: rupeesSchema,
  varieties: z.array(z.string()),
  varietiesHi,
});
export type PricedMandi = z.infer<typeof pricedMandiSchema>;

const followedPrice = z.object({ price: rupeesSchema, date: z.string(), change });

/** A selection that a user follows. Without a mandi, its price is the 7-day level. */
const followedSchema = subjectSchema.extend({
  id: z.string(),
  variety: z.string().nullable().describe('Null for all varieties.'),
  varietyHi,
  latest: followedPrice.nullable(),
});

export const pricePinSchema = followedSchema.extend({
  trend: z.object({ days: z.array(z.number()), prices: z.array(rupeesSchema) }),
});
export type PricePin = z.infer<typeof pricePinSchema>;

export const priceAlertSchema = followedSchema.extend({
  latest: followedPrice
    .extend({ variety: z.string().optional(), varietyHi: varietyHi.optional() })
    .nullable()
    .describe("Of a mandi's several varieties, the one that is nearest to the threshold."),
  direction: z.enum(CROSSING_DIRECTIONS),
  threshold: rupeesSchema,
  reached: z.boolean(),
});
export type PriceAlert = z.infer<typeof priceAlertSchema>;

/** Any price may be new. It names none, since each reader asks again only for what is on their screen. */
export interface PricesEvent {
  type: 'prices.changed';
}
