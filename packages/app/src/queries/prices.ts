import type { UseQueryOptions } from '@tanstack/react-query';
import type { Day } from '@tarazu/domain/days';
import type { Discovery } from '@tarazu/domain/discovery';
import type { Rupees } from '@tarazu/domain/money';
import type {
  HistoryRow,
  LatestPrice,
  LevelSource,
  LocalLevelQuery,
  PriceChart,
  PricedMandi,
  PriceSelection,
  PricesQuery,
  PriceSummary,
  SearchMatch,
} from '@tarazu/domain/prices';
import type { PagedQuery, Query } from '#api';
import type { OptionSource } from '#ui';

import { keepPreviousData, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { minBy } from 'es-toolkit';

import { MAX_CHART_DAYS } from '@tarazu/domain/prices';
import { api, batched, invalidate, json, persisted, queryClient, useApiQuery, usePagedQuery } from '#api';
import { $language } from '#state';
import { orKept, useKeptDetails } from './priceHome';
import { PRICES_KEY } from './pricesKey';

const commodityApi = api.commodities[':id'];

export { PRICES_KEY };

/** Twice the longest fixed range, so that a first pan has somewhere to go while earlier prices load. */
const RECENT_DAYS = 730;
const FIRST_HISTORY_ROWS = 10;
const MORE_HISTORY_ROWS = 30;

export type PriceFilters = Pick<PricesQuery, 'commodityId' | 'state' | 'mandiId'>;

export function refreshPrices(): Promise<void> {
  return invalidate(PRICES_KEY);
}

/** For when nobody is looking: they are fetched again as the app comes back into view. */
export function outdatePrices(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PRICES_KEY, refetchType: 'none' });
}

export type ListedPrice = LatestPrice & { match?: SearchMatch };

/** One day's prices, or with no day each series' latest. */
export function usePriceList(filters: PriceFilters, search: string, day: Day | undefined): PagedQuery<ListedPrice> {
  const wanted = { ...filters, q: search || undefined };
  return usePagedQuery<ListedPrice>({
    queryKey: [...PRICES_KEY, 'list', { ...wanted, day }],
    async fetchPage(cursor, signal, held) {
      const query = { ...wanted, cursor, sort: filters.mandiId ? 'newest' : 'nearest_fresh' } as const;
      const page = await (day
        ? json(api.prices.$get({ query: { ...query, from: day, to: day } }, { init: { signal } }))
        : json(api.prices.latest.$get({ query }, batched(signal, held))));
      return { ...page, items: page.items.map((price) => ({ ...price, match: page.match })) };
    },
    // Every pause in typing is a query, and those would crowd the lists worth keeping off the device.
    persist: !search,
    keepPrevious: true,
  });
}

/** `keepPrevious` is for a screen that dims the previous selection's figures while the new ones load. */
export function usePriceSummary(
  { commodityId: id = '', mandiId, variety }: Partial<PriceSelection>,
  { keepPrevious = false } = {},
): Query<PriceSummary> {
  const selection = { commodityId: id, mandiId, variety };
  const options = { ...persisted, enabled: !!id, placeholderData: keepPrevious ? keepPreviousData : undefined };
  const args = { param: { id }, query: { mandiId, variety } };
  const query = useApiQuery([...PRICES_KEY, 'summary', selection], commodityApi.summary.$get, args, options);
  const kept = useKeptDetails();
  return orKept(query, { ...kept, data: kept.data?.(selection)?.summary }, ({ spot }) => spot);
}

export interface PriceCharts {
  /** One for each selection. */
  charts: (PriceChart | undefined)[];
  /** For each selection, whether its prices could not be fetched. */
  unreachable: boolean[];
  /** When the oldest of them was fetched. */
  updatedAt: number | undefined;
  /** For `FetchTrouble`. */
  fetching: Pick<Query<PriceChart>, 'error' | 'isFetching' | 'isRefetchError'> & { refetch: () => unknown };
}

const lastPointOf = ({ days, modal }: PriceChart): unknown => [days.at(-1), modal.at(-1)];

function combine(queries: Query<PriceChart>[]): PriceCharts {
  const loaded = queries.filter((query) => query.data);
  return {
    charts: queries.map((query) => query.data),
    unreachable: queries.map((query) => !query.data && (query.isPaused || query.isError)),
    updatedAt: minBy(loaded, (query) => query.dataUpdatedAt)?.dataUpdatedAt,
    fetching: {
      error: queries.find((query) => query.error)?.error ?? null,
      isFetching: queries.some((query) => query.isFetching),
      isRefetchError: queries.some((query) => query.isRefetchError),
      refetch: refreshPrices,
    },
  };
}

/** Recent prices are kept on the device. A whole history can be fifteen years long, and is not. */
export function usePriceCharts(
  selections: readonly PriceSelection[],
  depth: 'recent' | 'whole',
  isWanted?: boolean[],
): PriceCharts {
  const queries = selections.map(({ commodityId: id, mandiId, variety }, index): UseQueryOptions<PriceChart> => {
    const query = { mandiId, variety, days: depth === 'recent' ? RECENT_DAYS : MAX_CHART_DAYS };
    return {
      ...(depth === 'recent' && persisted),
      queryKey: [...PRICES_KEY, 'chart', id, query],
      queryFn: ({ signal }) => json(commodityApi.chart.$get({ param: { id }, query }, { init: { signal } })),
      enabled: isWanted?.[index],
    };
  });
  const kept = useKeptDetails();
  const keptCharts = selections.map((selection) => (depth === 'recent' ? kept.data?.(selection)?.chart : undefined));
  return useQueries({
    queries,
    combine: (results) =>
      combine(results.map((one, at) => orKept(one, { ...kept, data: keptCharts[at] }, lastPointOf))),
  });
}

export function usePriceHistory(selection: PriceSelection): PagedQuery<HistoryRow> {
  const { commodityId: id, mandiId, variety } = selection;
  const history = usePagedQuery({
    queryKey: [...PRICES_KEY, 'history', id, mandiId, variety],
    persist: true,
    fetchPage(cursor, signal) {
      const query = { mandiId, variety, cursor, limit: cursor ? MORE_HISTORY_ROWS : FIRST_HISTORY_ROWS };
      return json(commodityApi.history.$get({ param: { id }, query }, { init: { signal } }));
    },
  });
  const kept = useKeptDetails();
  const lastDayOf = (rows: HistoryRow[]): unknown =>
    rows.flatMap(({ date, modalPrice }) => (date === rows[0]?.date ? date + modalPrice : [])).sort();
  return orKept(history, { ...kept, data: kept.data?.(selection)?.history }, lastDayOf);
}

export async function fetchHistoryCsv({ commodityId: id, mandiId, variety }: PriceSelection): Promise<string> {
  const reply = await commodityApi['history.csv'].$get({ param: { id }, query: { mandiId, variety } });
  // Reading a reply as text may drop the byte-order mark, without which spreadsheets garble Hindi.
  return (await reply.text()).replace(/^\uFEFF?/, '\uFEFF');
}

/** Nearest first. */
export function pricedMandiOptions<Item>(id: string, toOption: (mandi: PricedMandi) => Item): OptionSource<Item> {
  return {
    queryKey: [...PRICES_KEY, 'mandiOptions', id, $language.get()],
    async load(q, signal, cursor) {
      const query = { q, cursor, sort: 'nearest_fresh' } as const;
      const { items, nextCursor } = await json(
        commodityApi.mandis.$get({ param: { id }, query }, { init: { signal } }),
      );
      return { items: items.map(toOption), nextCursor };
    },
  };
}

export function useDiscovery(id: string): Query<Discovery> {
  // A deal that the user has just agreed should be in it.
  const options = { ...persisted, staleTime: 0 };
  return useApiQuery([...PRICES_KEY, 'discovery', id], commodityApi.discovery.$get, { param: { id } }, options);
}

/** What a trade in these goods would be judged against. Null until that is known, and where there is nothing. */
export function useLocalLevel(
  id = '',
  { state, district = '', variety }: Partial<LocalLevelQuery>,
): (LevelSource & { price: Rupees }) | null {
  const queryKey = [...PRICES_KEY, 'local-level', id, state, district, variety];
  const query = id && state && district && { state, district, variety };
  const read = query && (() => json(commodityApi['local-level'].$get({ param: { id }, query })));
  return useQuery({ queryKey, queryFn: read || skipToken }).data?.level ?? null;
}
