import type { InfiniteData, QueryKey, UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tarazu/domain/input';
import type { DealStage, MarketQuery, MyDeal, Offer, Thread, Trade, TradeDetail } from '@tarazu/domain/trades';
import type { PagedQuery } from '#api';

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { hasTerms } from '@tarazu/domain/trades';
import { api, invalidate, json, persisted, queryClient, useApiPages, useApiQuery } from '#api';

export const tradeApi = api.trades[':id'];
export const threadApi = api.negotiations[':id'];

export const TRADES_KEY = ['trades'];
export const MARKET_KEY = [...TRADES_KEY, 'market'];
export const MY_DEALS_KEY = [...TRADES_KEY, 'mine'];
export const WATCHLIST_KEY = [...TRADES_KEY, 'watchlist'];
export const THREADS_KEY = [...TRADES_KEY, 'thread'];
export const tradeKey = (id: string): QueryKey => [...TRADES_KEY, 'trade', id];

/** Coming back from a trade should not fetch every loaded page of the market again. */
const MARKET_FRESH_MS = 60_000;
/** Someone who neither bids on a trade nor watches it gets no events about it. */
const ONLOOKER_REFRESH_MS = 15_000;

export type MarketFilters = Partial<Omit<MarketQuery, 'cursor'>>;

// Lists under another screen stay mounted. They are disabled there, so that live events cost no data until they show.

export function useMarket(filters: MarketFilters): PagedQuery<Trade> {
  const options = { enabled: useIsFocused(), staleTime: MARKET_FRESH_MS };
  return useApiPages([...MARKET_KEY, filters], api.trades.$get, { query: filters }, options);
}

export function useMyDeals(stage: DealStage): PagedQuery<MyDeal> {
  const options = { enabled: useIsFocused(), persist: stage === 'current' };
  return useApiPages([...MY_DEALS_KEY, stage], api['my-deals'].$get, { query: { stage } }, options);
}

export function useAttentionCount(): number | undefined {
  return useApiQuery([...MY_DEALS_KEY, 'attention'], api['my-deals'].attention.$get, {}).data?.count;
}

function isAmongCurrentDeals(tradeId: string): boolean {
  const deals = queryClient.getQueryData<InfiniteData<Page<MyDeal>>>([...MY_DEALS_KEY, 'current']);
  return !!deals?.pages.some(({ items }) => items.some(({ trade }) => trade.id === tradeId));
}

/** The user's own deals are kept on the device, so that terms and phone number are at hand where there is no data. */
export function useTrade(id: string): UseQueryResult<TradeDetail> {
  const isOnTop = useIsFocused();
  return useQuery({
    ...(isAmongCurrentDeals(id) && persisted),
    queryKey: tradeKey(id),
    queryFn: ({ signal }) => json(tradeApi.$get({ param: { id } }, { init: { signal } })),
    refetchInterval: ({ state }) => isOnTop && !!state.data?.canOffer && ONLOOKER_REFRESH_MS,
  });
}

export function useThread(id: string): UseQueryResult<Thread> {
  return useApiQuery([...THREADS_KEY, id], threadApi.$get, { param: { id } });
}

/** A write answers with the trade, so its screen need not wait for another fetch. */
export function showTrade(trade: TradeDetail): void {
  queryClient.setQueryData(tradeKey(trade.id), trade);
  void invalidate(MARKET_KEY, MY_DEALS_KEY);
}

/** Adds an entry to its thread without fetching the whole thread, unless one before it was missed. */
export function showEntry(tradeId: string, entry: Offer): void {
  const key = [...THREADS_KEY, entry.negotiationId];
  const state = queryClient.getQueryState<Thread>(key);
  const thread = state?.data;
  if (thread && entry.position <= thread.offers.length) return;

  const isCurrent = thread && !state.isInvalidated && state.fetchStatus === 'idle';
  if (isCurrent && entry.position === thread.offers.length + 1) {
    queryClient.setQueryData<Thread>(key, {
      ...thread,
      offers: [...thread.offers, entry],
      latestOffer: hasTerms(entry) ? entry : thread.latestOffer,
      unread: entry.fromParty === thread.myParty ? 0 : thread.unread + 1,
    });
  } else {
    void invalidate(key);
  }
  void invalidate(tradeKey(tradeId), MY_DEALS_KEY);
}
