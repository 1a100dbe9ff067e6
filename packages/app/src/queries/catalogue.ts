import type { UseQueryOptions } from '@tanstack/react-query';
import type {
  Commodity,
  CommodityInput,
  CommodityQuery,
  Mandi,
  MandiInput,
  MandiQuery,
} from '@tarazu/domain/catalogue';
import type { State } from '@tarazu/domain/places';
import type { PagedQuery, Query, Write } from '#api';
import type { OptionSource } from '#ui';

import { useMemo } from 'react';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { localName } from '@tarazu/domain/catalogue';
import {
  ALL_QUERIES,
  api,
  batched,
  fetchWithin,
  itemsOf,
  json,
  persisted,
  queryClient,
  useApiPages,
  useApiQuery,
  write,
} from '#api';
import { useLanguage } from '#i18n';
import { $language } from '#state';

const CATALOGUE_KEY = ['catalogue'];
const mandiKey = (id: string): unknown[] => [...CATALOGUE_KEY, 'mandi', id];

/** The lists change rarely, and a weak network has better things to fetch. */
const FRESH_MS = 60 * 60_000;
/** Years of prices move in one step. */
const MERGE_TIMEOUT_MS = 5 * 60_000;

export type CatalogueList = 'commodities' | 'mandis';
export type CatalogueSearch = Required<Pick<CommodityQuery, 'q' | 'status'>>;
export type StoredCommodity = Commodity & { unitLocked: boolean };

const commoditiesQuery = queryOptions({
  queryKey: [...CATALOGUE_KEY, 'all-commodities'],
  queryFn: ({ queryKey, signal }) =>
    json(api['commodity-list'].$get({}, batched(signal, queryClient.getQueryData(queryKey)))),
  select: itemsOf<Commodity>,
  staleTime: FRESH_MS,
  ...persisted,
});

/** The whole list, kept on the device. It includes inactive commodities, which old records still name. */
export function useCommodities(mayFetch = true): Query<Commodity[]> {
  return useQuery({ ...commoditiesQuery, enabled: mayFetch });
}

export function useCommodity(id: string | null | undefined): Commodity | undefined {
  const isListed = (commodities?: Commodity[]): boolean =>
    !id || !!commodities?.some((commodity) => commodity.id === id);
  // An id that the kept list lacks belongs to a commodity added since.
  const { data, isFetching } = useQuery({
    ...commoditiesQuery,
    enabled: !!id,
    staleTime: ({ state }) => (isListed(state.data?.items) ? FRESH_MS : 0),
  });
  // If even a fresh list lacks it, it was merged, and the server answers with the one that was kept.
  const options = { enabled: !!data && !isFetching && !isListed(data), staleTime: FRESH_MS };
  const kept = useApiQuery(
    [...CATALOGUE_KEY, 'kept', id],
    api.commodities[':id'].$get,
    { param: { id: id ?? '' } },
    options,
  );
  return data?.find((commodity) => commodity.id === (kept.data?.id ?? id));
}

/** Names commodities in the reader's language. The name is empty until the list has loaded. */
export function useCommodityName(): (id: string) => string {
  const { data } = useCommodities();
  const language = useLanguage();
  return useMemo(() => {
    const names = new Map(data?.map((commodity) => [commodity.id, localName(commodity, language)]));
    return (id) => names.get(id) ?? '';
  }, [data, language]);
}

/** For a picker that opens before the list has ever loaded, so that it shows that it is loading, or why it cannot. */
export function commodityOptions<Item>(search: (all: Commodity[], text: string) => Item[]): OptionSource<Item> {
  return {
    queryKey: [...CATALOGUE_KEY, 'commodity-options'],
    load: async (text) => search(itemsOf(await queryClient.fetchQuery(commoditiesQuery)), text),
  };
}

export function mandiOptions<Item>(scope: Partial<MandiQuery>, toOption: (mandi: Mandi) => Item): OptionSource<Item> {
  return {
    queryKey: [...CATALOGUE_KEY, 'mandi-options', scope, $language.get()],
    async load(q, signal, cursor) {
      const query = { ...scope, q, cursor };
      const { items, nextCursor } = await json(api.mandis.$get({ query }, { init: { signal } }));
      return { items: items.map(toOption), nextCursor };
    },
  };
}

function mandiQuery(id: string): UseQueryOptions<Mandi> {
  const queryFn = (): Promise<Mandi> => json(api.mandis[':id'].$get({ param: { id } }));
  return { ...persisted, queryKey: mandiKey(id), queryFn, enabled: !!id, staleTime: FRESH_MS };
}

export function useMandi(id = ''): Mandi | undefined {
  return useQuery(mandiQuery(id)).data;
}

export function useMandis(ids: string[]): Mandi[] {
  return useQueries({ queries: ids.map(mandiQuery) }).flatMap(({ data }) => data ?? []);
}

/** Spares `useMandi` a fetch. */
export function rememberMandi(mandi: Mandi): void {
  queryClient.setQueryData(mandiKey(mandi.id), mandi);
}

export function useCommodityList(query: CatalogueSearch): PagedQuery<Commodity> {
  return useApiPages(
    [...CATALOGUE_KEY, 'commodity-list', query],
    api.commodities.$get,
    { query },
    { keepPrevious: true },
  );
}

export function useMandiList(query: CatalogueSearch & { state?: State }): PagedQuery<Mandi> {
  return useApiPages([...CATALOGUE_KEY, 'mandi-list', query], api.mandis.$get, { query }, { keepPrevious: true });
}

export function useMandiDuplicates(state: State | undefined): PagedQuery<{ first: Mandi; second: Mandi }> {
  return useApiPages([...CATALOGUE_KEY, 'duplicates', state], api['mandi-duplicates'].$get, { query: { state } });
}

// A form starts from what is stored now, never from an earlier visit, so these two keep nothing.

export function useCommodityToEdit(id = ''): Query<StoredCommodity> {
  const options = { enabled: !!id, gcTime: 0 };
  return useApiQuery([...CATALOGUE_KEY, 'edited', id], api.commodities[':id'].$get, { param: { id } }, options);
}

export function useMandiToEdit(id = ''): Query<Mandi> {
  const options = { enabled: !!id, gcTime: 0 };
  return useApiQuery([...CATALOGUE_KEY, 'edited', id], api.mandis[':id'].$get, { param: { id } }, options);
}

// Any screen may show a name that has just changed, so these three outdate every query.

export const saveCommodity = write([ALL_QUERIES], ({ id, ...input }: CommodityInput & { id?: string }) => {
  const body = { json: { ...input, nameHi: input.nameHi || null } };
  return id ? api.commodities[':id'].$patch({ ...body, param: { id } }) : api.commodities.$post(body);
});

export const saveMandi = write([ALL_QUERIES], ({ id, ...input }: MandiInput & { id?: string }) => {
  const body = { json: { ...input, nameHi: input.nameHi || null } };
  return id ? api.mandis[':id'].$patch({ ...body, param: { id } }) : api.mandis.$post(body);
});

export function mergeWithin(list: CatalogueList): Write<{ duplicate: { id: string }; kept: { id: string } }> {
  const options = { fetch: fetchWithin(MERGE_TIMEOUT_MS) };
  return write([ALL_QUERIES], ({ duplicate: { id }, kept }): Promise<unknown> =>
    api[list][':id'].merge.$post({ param: { id }, json: { intoId: kept.id } }, options),
  );
}
