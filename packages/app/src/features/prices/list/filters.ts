import type { PriceFilters } from '#queries/prices';

import { userStore } from '#state';

/** The date and the search are left out on purpose: tomorrow the list must open on tomorrow's prices. */
export const $priceFilters = userStore<PriceFilters>('priceFilters', { version: 1, initial: {} });
