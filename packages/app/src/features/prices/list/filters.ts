import type { State } from '@tarazu/domain/places';

import { userStore } from '#state';

export interface PriceFilters {
  commodityId?: string;
  state?: State;
  mandiId?: string;
}

/** The date and the search are left out on purpose: tomorrow the list must open on tomorrow's prices. */
export const $priceFilters = userStore<PriceFilters>('priceFilters', { version: 1, initial: {} });
