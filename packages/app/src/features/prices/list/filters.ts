import type { PriceFilters } from '#queries/prices';

import * as v from 'valibot';

import { STATES } from '@tarazu/domain/places';
import { userStore } from '#state';

const filtersSchema = v.partial(v.object({ commodityId: v.string(), state: v.picklist(STATES), mandiId: v.string() }));

/** The date and the search are left out on purpose: tomorrow the list must open on tomorrow's prices. */
export const $priceFilters = userStore<PriceFilters>('priceFilters', { schema: filtersSchema, initial: {} });
