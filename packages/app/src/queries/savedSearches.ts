import type { MarketFilters, SavedSearch, TradeSide } from '@tarazu/domain/trades';
import type { Query } from '#api';

import { api, itemsOf, persisted, useApiQuery, write } from '#api';

const searchesApi = api['saved-searches'];
const SEARCHES_KEY = ['savedSearches'];

export type Search = MarketFilters & { side: TradeSide };

export function useSavedSearches(): Query<SavedSearch[]> {
  return useApiQuery(SEARCHES_KEY, searchesApi.$get, {}, { ...persisted, select: itemsOf });
}

export const saveSearch = write([SEARCHES_KEY], (search: Search) => searchesApi.$post({ json: search }));

export const removeSearch = write([SEARCHES_KEY], (id: string) => searchesApi[':id'].$delete({ param: { id } }));
