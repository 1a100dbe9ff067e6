import type { UseQueryResult } from '@tanstack/react-query';
import type { Commodity, Mandi } from '@tarazu/domain/catalogue';

import { useMemo } from 'react';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { localName } from '@tarazu/domain/catalogue';
import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { api, json, persisted } from '#api';
import { useLanguage } from '#i18n';

export const CATALOGUE_KEY = ['catalogue'];
export const mandiKey = (id: string | null | undefined): unknown[] => [...CATALOGUE_KEY, 'mandi', id];

/** The lists change rarely, and a weak network has better things to fetch. */
const FRESH_MS = 60 * 60_000;

async function fetchAllCommodities(cursor?: string): Promise<Commodity[]> {
  const { items, nextCursor } = await json(
    api.commodities.$get({ query: { status: 'all', limit: MAX_PAGE_SIZE, cursor } }),
  );
  return nextCursor ? [...items, ...(await fetchAllCommodities(nextCursor))] : items;
}

export const commoditiesQuery = queryOptions({
  queryKey: [...CATALOGUE_KEY, 'commodities'],
  queryFn: () => fetchAllCommodities(),
  staleTime: FRESH_MS,
  ...persisted,
});

/** The whole list, kept on the device. It includes inactive commodities, which old records still name. */
export function useCommodities(): UseQueryResult<Commodity[]> {
  return useQuery(commoditiesQuery);
}

export function useCommodity(id: string | null | undefined): Commodity | undefined {
  const isListed = (commodities?: Commodity[]): boolean =>
    !id || !!commodities?.some((commodity) => commodity.id === id);
  // An id that the kept list lacks belongs to a commodity added since.
  const { data } = useQuery({ ...commoditiesQuery, staleTime: ({ state }) => (isListed(state.data) ? FRESH_MS : 0) });
  return data?.find((commodity) => commodity.id === id);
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

export function fetchMandi(id: string): Promise<Mandi> {
  return json(api.mandis[':id'].$get({ param: { id } }));
}

export function useMandi(id: string | null | undefined): Mandi | undefined {
  const queryFn = id ? () => fetchMandi(id) : skipToken;
  return useQuery({ queryKey: mandiKey(id), queryFn, staleTime: FRESH_MS, ...persisted }).data;
}
