import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import type { Discovery } from '@tarazu/domain/discovery';
import type { HistoryRow, PriceChart, PricedMandi, PriceSelection, SupportPrice } from '@tarazu/domain/prices';
import type { PagedQuery } from '#api';

import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { isState } from '@tarazu/domain/places';
import { MAX_CHART_DAYS } from '@tarazu/domain/prices';
import { api, invalidate, json, persisted, usePagedQuery } from '#api';
import { PRICES_KEY } from '#features/prices';

const commodityApi = api.commodities[':id'];

/** Twice the longest fixed range, so that a first pan has somewhere to go while earlier prices load. */
const RECENT_DAYS = 730;
const FIRST_HISTORY_ROWS = 10;
const MORE_HISTORY_ROWS = 30;

export function refreshPrices(): Promise<void> {
  return invalidate(PRICES_KEY);
}

/** Recent prices are kept on the device. A whole history can be fifteen years long, and is not. */
export function chartQuery(
  { commodityId: id, mandiId, variety }: PriceSelection,
  depth: 'recent' | 'whole',
): UseQueryOptions<PriceChart> {
  const query = { mandiId, variety, days: depth === 'recent' ? RECENT_DAYS : MAX_CHART_DAYS };
  return {
    ...(depth === 'recent' && persisted),
    queryKey: [...PRICES_KEY, 'chart', id, query],
    queryFn: ({ signal }) => json(commodityApi.chart.$get({ param: { id }, query }, { init: { signal } })),
  };
}

export function usePriceHistory({ commodityId: id, mandiId, variety }: PriceSelection): PagedQuery<HistoryRow> {
  return usePagedQuery({
    queryKey: [...PRICES_KEY, 'history', id, mandiId, variety],
    persist: true,
    fetchPage(cursor, signal) {
      const query = { mandiId, variety, cursor, limit: cursor ? MORE_HISTORY_ROWS : FIRST_HISTORY_ROWS };
      return json(commodityApi.history.$get({ param: { id }, query }, { init: { signal } }));
    },
  });
}

export async function fetchHistoryCsv({ commodityId: id, mandiId, variety }: PriceSelection): Promise<string> {
  const reply = await commodityApi['history.csv'].$get({ param: { id }, query: { mandiId, variety } });
  // Reading a reply as text may drop the byte-order mark, without which spreadsheets garble Hindi.
  return (await reply.text()).replace(/^\uFEFF?/, '\uFEFF');
}

/** Until something is typed, the mandis of the user's own state come first. */
export async function searchPricedMandis(
  id: string,
  q: string,
  ownState: string | null,
  signal: AbortSignal,
): Promise<PricedMandi[]> {
  const queries = q === '' && ownState && isState(ownState) ? [{ state: ownState }, {}] : [{ q }];
  const pages = await Promise.all(
    queries.map((query) => json(commodityApi.mandis.$get({ param: { id }, query }, { init: { signal } }))),
  );
  return uniqBy(
    pages.flatMap((page) => page.items),
    (mandi) => mandi.id,
  );
}

/** The latest season first. */
export function useSupportPrices(commodityId: string): SupportPrice[] | undefined {
  return useQuery({
    ...persisted,
    queryKey: [...PRICES_KEY, 'seasonSupportPrices', commodityId],
    queryFn: ({ signal }) => json(api['support-prices'].$get({ query: { commodityId } }, { init: { signal } })),
  }).data?.items;
}

export function useDiscovery(id: string): UseQueryResult<Discovery> {
  return useQuery({
    ...persisted,
    queryKey: [...PRICES_KEY, 'discovery', id],
    // A deal that the user has just agreed should be in it.
    staleTime: 0,
    queryFn: ({ signal }) => json(commodityApi.discovery.$get({ param: { id } }, { init: { signal } })),
  });
}
