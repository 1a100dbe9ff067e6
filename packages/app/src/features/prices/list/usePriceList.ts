import type { Day } from '@tarazu/domain/days';
import type { LatestPrice } from '@tarazu/domain/prices';
import type { PagedQuery } from '#api';
import type { PriceFilters } from './filters';

import { api, json, usePagedQuery } from '#api';
import { PRICES_KEY } from '../queries';

/** One day's prices, or with no day each series' latest. */
export function usePriceList(filters: PriceFilters, search: string, day: Day | undefined): PagedQuery<LatestPrice> {
  const query = { ...filters, q: search || undefined };
  return usePagedQuery<LatestPrice>({
    queryKey: [...PRICES_KEY, 'list', { ...query, day }],
    fetchPage: (cursor, signal) =>
      day
        ? json(api.prices.$get({ query: { ...query, from: day, to: day, cursor } }, { init: { signal } }))
        : json(api.prices.latest.$get({ query: { ...query, cursor } }, { init: { signal } })),
    // Every pause in typing is a query, and those would crowd the lists worth keeping off the device.
    persist: !search,
    keepPrevious: true,
  });
}
