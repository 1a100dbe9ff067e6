import type { PriceFilters } from '#queries/prices';

import * as z from 'zod/mini';

import { STATES } from '@tarazu/domain/places';
import { userStore } from '#state';

const filtersSchema = z.partial(z.object({ commodityId: z.string(), state: z.enum(STATES), mandiId: z.string() }));

/** The date and the search are left out on purpose: tomorrow the list must open on tomorrow's prices. */
export const $priceFilters = userStore<PriceFilters>('priceFilters', { schema: filtersSchema, initial: {} });
