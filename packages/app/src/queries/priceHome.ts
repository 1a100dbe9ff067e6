import type {
  HomeInput,
  HomeSuggestions,
  NearbyCrop,
  NearbyDetail,
  PriceHome,
  PriceSelection,
} from '@tarazu/domain/prices';
import type { Query } from '#api';

import { isEqual, memoize } from 'es-toolkit';

import { NEAR_KM, nearbyDetail, selectionKey } from '@tarazu/domain/prices';
import { ALL_QUERIES, api, isRefused, persisted, useApiQuery, write } from '#api';
import { PRICES_KEY } from './pricesKey';

const homeApi = api['price-home'];
const HOME_KEY = [...PRICES_KEY, 'home'];

/** The user's mandi, and a month of their crops' prices nearby. With `enabled` off it reads only the device's copy. */
export function useHome({ enabled = true } = {}): Query<PriceHome> {
  return useApiQuery(HOME_KEY, homeApi.$get, {}, { ...persisted, enabled });
}

export function useHomeSuggestions(): Query<HomeSuggestions> {
  return useApiQuery([...PRICES_KEY, 'home-suggestions'], homeApi.suggestions.$get, {});
}

/** Every distance starts at the user's mandi, those in pickers too. */
export const saveHome = write([ALL_QUERIES], (home: HomeInput) => homeApi.$put({ json: home }));

/** Part of the device's copy of the user's crops, and when that was fetched. */
export interface Kept<Data> {
  data: Data | undefined;
  updatedAt: number;
}

type DetailOf = (selection: PriceSelection) => NearbyDetail | undefined;

/** A chart starts afresh when its prices are another object, so each is worked out once. */
const details = new WeakMap<PriceHome, DetailOf>();

function detailsIn(home: PriceHome): DetailOf {
  const detailOf: DetailOf = (selection) => {
    const crop = home.crops.find(({ commodity }) => commodity.id === selection.commodityId);
    return crop && nearbyDetail(crop, selection);
  };
  if (!details.has(home)) details.set(home, memoize(detailOf, { getCacheKey: selectionKey }));
  return details.get(home) ?? detailOf;
}

export function useKeptDetails(): Kept<DetailOf> {
  const { data, dataUpdatedAt } = useHome({ enabled: false });
  return { data: data && detailsIn(data), updatedAt: dataUpdatedAt };
}

type Answer<Data> = Pick<Query<Data>, 'data' | 'dataUpdatedAt' | 'error' | 'isPlaceholderData'>;

/** Puts the kept prices in a query's place while it has none of its own, or only ones that end on an older price. */
export function orKept<Data, Result extends Answer<Data>>(
  query: Result,
  kept: Kept<Data>,
  latestOf: (data: Data) => unknown,
): Result {
  if (!kept.data || isRefused(query.error)) return query;
  const own = query.isPlaceholderData ? undefined : query.data;
  if (own && (query.dataUpdatedAt >= kept.updatedAt || isEqual(latestOf(own), latestOf(kept.data)))) return query;
  return {
    ...query,
    data: kept.data,
    dataUpdatedAt: kept.updatedAt,
    isPlaceholderData: false,
    isRefetchError: query.error !== null,
  };
}

/** One of the user's own crops needs no request of its own, and so is there offline. */
export function useNearbyCrop(id = '', withinKm = NEAR_KM): Query<NearbyCrop | undefined> {
  const select = ({ crops }: PriceHome): NearbyCrop | undefined =>
    crops.find(({ commodity }) => commodity.id === id && withinKm <= NEAR_KM);
  const own = useApiQuery(HOME_KEY, homeApi.$get, {}, { ...persisted, select });
  const other = useApiQuery(
    [...PRICES_KEY, 'nearby', id, withinKm],
    api.commodities[':id'].nearby.$get,
    { param: { id }, query: { withinKm } },
    { ...persisted, enabled: !!id && !own.data },
  );
  return own.data ? own : other;
}
