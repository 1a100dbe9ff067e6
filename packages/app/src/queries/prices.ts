import type { UseQueryOptions } from '@tanstack/react-query';
import type { Day } from '@tarazu/domain/days';
import type { Discovery } from '@tarazu/domain/discovery';
import type { Rupees } from '@tarazu/domain/money';
import type { State } from '@tarazu/domain/places';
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
} from '@tarazu/domain/prices';
import type { PagedQuery, Query } from '#api';
import type { OptionSource } from '#ui';

import { keepPreviousData, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { minBy, uniqBy } from 'es-toolkit';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { isState } from '@tarazu/domain/places';
import { LEVEL_DAYS, MAX_CHART_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { api, invalidate, json, persisted, useApiQuery, usePagedQuery } from '#api';
import { $language } from '#state';

const commodityApi = api.commodities[':id'];

/** Starts the key of every query that a new price can change. */
export const PRICES_KEY = ['prices'];

/** Twice the longest fixed range, so that a first pan has somewhere to go while earlier prices load. */
const RECENT_DAYS = 730;
const FIRST_HISTORY_ROWS = 10;
const MORE_HISTORY_ROWS = 30;

export type PriceFilters = Pick<PricesQuery, 'commodityId' | 'state' | 'mandiId'>;

export function refreshPrices(): Promise<void> {
  return invalidate(PRICES_KEY);
}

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

/** `keepPrevious` is for a screen that dims the previous selection's figures while the new ones load. */
export function usePriceSummary(
  { commodityId: id = '', mandiId, variety }: Partial<PriceSelection>,
  { keepPrevious = false } = {},
): Query<PriceSummary> {
  const key = [...PRICES_KEY, 'summary', { commodityId: id, mandiId, variety }];
  const options = { ...persisted, enabled: !!id, placeholderData: keepPrevious ? keepPreviousData : undefined };
  return useApiQuery(key, commodityApi.summary.$get, { param: { id }, query: { mandiId, variety } }, options);
}

export interface PriceCharts {
  /** One for each selection. */
  charts: (PriceChart | undefined)[];
  /** For each selection, whether its prices could not be fetched. */
  unreachable: boolean[];
  /** When the oldest of them was fetched. */
  updatedAt: number | undefined;
}

function combine(queries: Query<PriceChart>[]): PriceCharts {
  const loaded = queries.filter((query) => query.data);
  return {
    charts: queries.map((query) => query.data),
    unreachable: queries.map((query) => !query.data && (query.isPaused || query.isError)),
    updatedAt: minBy(loaded, (query) => query.dataUpdatedAt)?.dataUpdatedAt,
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
  return useQueries({ combine, queries });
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
export function pricedMandiOptions<Item>(
  id: string,
  ownState: string | null,
  toOption: (mandi: PricedMandi) => Item,
): OptionSource<Item> {
  return {
    queryKey: [...PRICES_KEY, 'mandiOptions', id, ownState, $language.get()],
    async load(q, signal) {
      const queries = q === '' && ownState && isState(ownState) ? [{ state: ownState }, {}] : [{ q }];
      const pages = queries.map((query) =>
        json(commodityApi.mandis.$get({ param: { id }, query }, { init: { signal } })),
      );
      const mandis = (await Promise.all(pages)).flatMap((page) => page.items);
      return uniqBy(mandis, (mandi) => mandi.id).map(toOption);
    },
  };
}

/** A state's mandis that priced the commodity within a week of the last one to do so, newest first. */
export function useRecentMandis(commodityId?: string, state?: State, variety?: string): Query<PricedMandi[]> {
  async function fetchFrom(id: string, signal: AbortSignal, cursor?: string, newest?: string): Promise<PricedMandi[]> {
    const query = { state, variety, cursor, limit: MAX_PAGE_SIZE };
    const { items, nextCursor } = await json(commodityApi.mandis.$get({ param: { id }, query }, { init: { signal } }));
    if (!items[0]) return [];
    const week = spanEndingOn(newest ?? items[0].date, LEVEL_DAYS);
    const recent = items.filter(({ date }) => date >= week.from);
    const mayHaveMore = nextCursor && recent.length === items.length;
    return mayHaveMore ? [...recent, ...(await fetchFrom(id, signal, nextCursor, week.to))] : recent;
  }
  return useQuery({
    queryKey: [...PRICES_KEY, 'recent-mandis', { commodityId, state, variety }],
    queryFn: commodityId ? ({ signal }) => fetchFrom(commodityId, signal) : skipToken,
    ...persisted,
  });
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
