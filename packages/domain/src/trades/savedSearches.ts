import type { MarketFilters } from './inputs';

import * as z from 'zod';

import { rupeesSchema } from '../input';
import { marketQuerySchema } from './inputs';
import { TRADE_SIDES } from './vocabulary';

export const MAX_SAVED_SEARCHES = 20;
/** For all of one user's searches, so that a wide one does not bury the news of their deals. */
export const MAX_MATCH_ALERTS_PER_DAY = 30;

/** The Market's filters. Ranges are in quintals, or in a litre commodity's litres. */
export const savedSearchInputSchema = marketQuerySchema
  .omit({ cursor: true, limit: true, sort: true, ownerId: true, unit: true })
  .extend({ side: z.enum(TRADE_SIDES) });
export type SavedSearchInput = z.infer<typeof savedSearchInputSchema>;

export const savedSearchSchema = savedSearchInputSchema.extend({
  id: z.string(),
  minQuantity: z.number().optional(),
  maxQuantity: z.number().optional(),
  minPrice: rupeesSchema.optional(),
  maxPrice: rupeesSchema.optional(),
  createdAt: z.iso.datetime(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

const SEARCH_FILTERS = savedSearchInputSchema.keyof().options;

export function isSameSearch(one: MarketFilters, other: MarketFilters): boolean {
  const meaning = (value: string | number = ''): string => String(value).trim().toLowerCase();
  return SEARCH_FILTERS.every((name) => meaning(one[name]) === meaning(other[name]));
}
