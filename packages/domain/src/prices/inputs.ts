import * as z from 'zod';

import { dayField, idField, pageQuerySchema, priceField, priceInRupees, quantityField, textField } from '../input';
import { rule } from '../messages';
import { ZERO_RUPEES } from '../money';
import { stateField } from '../places';
import { PRICE_UNITS } from '../units';
import { CROSSING_DIRECTIONS } from './crossing';
import { MAX_CHART_DAYS, MAX_VARIETY_LENGTH } from './limits';
import { isModalInRange } from './quotes';

export const MAX_SEARCH_LENGTH = 100;
const MAX_SEASON_LENGTH = 40;
const DEFAULT_CHART_DAYS = 365;

const varietyField = textField(MAX_VARIETY_LENGTH);
const confirmedField = z.boolean().optional().describe('Saves a price that was refused as price_implausible.');
const searchField = textField(MAX_SEARCH_LENGTH);

/** The modal is judged against a limit as soon as both are sound, however much else is blank. */
function onceKnown(limit: 'minPrice' | 'maxPrice'): z.core.$ZodCustomParams {
  return {
    ...rule('modal_out_of_range'),
    path: ['modalPrice'],
    when: ({ issues }) => issues.every(({ path: [field] = [] }) => field && field !== limit && field !== 'modalPrice'),
  };
}

export const priceEntrySchema = z
  .object({
    commodityId: idField,
    mandiId: idField,
    date: dayField,
    variety: varietyField.nullish(),
    minPrice: priceField,
    modalPrice: priceField,
    maxPrice: priceField,
    unit: z.enum(PRICE_UNITS).optional().describe("What the prices are for. The commodity's own unit, if left out."),
    arrivalsTonnes: quantityField
      .or(z.literal(0))
      .nullish()
      .describe('If left out, a correction keeps the stored arrivals.'),
    confirmed: confirmedField,
  })
  .refine((entry) => isModalInRange({ ...entry, maxPrice: entry.modalPrice }), onceKnown('minPrice'))
  .refine((entry) => isModalInRange({ ...entry, minPrice: entry.modalPrice }), onceKnown('maxPrice'));
export type PriceEntry = z.infer<typeof priceEntrySchema>;

/** Narrows a commodity to a mandi, a variety or both. */
export const priceSelectionQuerySchema = z.object({
  mandiId: idField.optional(),
  variety: varietyField.optional().describe('Leave out for all varieties. Empty means the series with no variety.'),
});

export const priceSelectionSchema = priceSelectionQuerySchema.extend({ commodityId: idField });
export type PriceSelection = z.infer<typeof priceSelectionSchema>;

export const latestPricesQuerySchema = pageQuerySchema.extend({
  ...priceSelectionSchema.partial().shape,
  state: stateField.optional(),
  q: searchField.optional().describe('Words from the names of a commodity, variety, mandi, district or state.'),
  sort: z
    .enum(['newest', 'nearest', 'nearest_fresh'])
    .optional()
    .describe('`nearest_fresh` is `nearest` with prices that are a week behind the newest put last.'),
});
export type LatestPricesQuery = z.infer<typeof latestPricesQuerySchema>;

export const pricesQuerySchema = latestPricesQuerySchema.extend({ from: dayField.optional(), to: dayField.optional() });
export type PricesQuery = z.infer<typeof pricesQuerySchema>;

export const priceChartQuerySchema = priceSelectionQuerySchema.extend({
  days: z.coerce.number<number | string>().int().min(1).max(MAX_CHART_DAYS).default(DEFAULT_CHART_DAYS),
  to: dayField.optional().describe('The days end on the last priced day up to this one.'),
});
export type PriceChartQuery = z.infer<typeof priceChartQuerySchema>;

export const priceHistoryQuerySchema = pageQuerySchema.extend(priceSelectionQuerySchema.shape);

export const pricedMandisQuerySchema = latestPricesQuerySchema.omit({ commodityId: true, mandiId: true });

export const priceAlertInputSchema = priceSelectionSchema.extend({
  direction: z.enum(CROSSING_DIRECTIONS),
  threshold: priceField,
});
export type PriceAlertInput = z.infer<typeof priceAlertInputSchema>;

export const supportPriceInputSchema = z.object({
  commodityId: idField,
  season: textField(MAX_SEASON_LENGTH).min(1),
  effectiveFrom: dayField,
  price: priceField,
  confirmed: confirmedField,
});
export type SupportPriceInput = z.infer<typeof supportPriceInputSchema>;

/** Never sent, so it stays as it was typed. */
export const freightField = priceInRupees.or(z.literal(ZERO_RUPEES));
