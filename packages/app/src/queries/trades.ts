import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '@tarazu/domain/input';
import type {
  DealStage,
  MarketFilters,
  MyDeal,
  Trade,
  TradeDetail,
  TradeDocument,
  TradeValues,
} from '@tarazu/domain/trades';
import type { PagedQuery, Query, Write } from '#api';
import type { Upload } from '#platform/files';

import { useIsFocused } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';

import { api, invalidate, json, persisted, queryClient, upload, useApiPages, useApiQuery, write } from '#api';

const tradeApi = api.trades[':id'];

/** Starts the keys of negotiations, ratings and the watchlist too. */
export const TRADES_KEY = ['trades'];
export const MARKET_KEY = [...TRADES_KEY, 'market'];
export const MY_DEALS_KEY = [...TRADES_KEY, 'mine'];
export const tradeKey = (id: string): QueryKey => [...TRADES_KEY, 'trade', id];

/** Coming back from a trade should not fetch every loaded page of the market again. */
const MARKET_FRESH_MS = 60_000;
/** Someone who neither bids on a trade nor watches it gets no events about it. */
const ONLOOKER_REFRESH_MS = 15_000;

export const refreshTrades = (): Promise<void> => invalidate(TRADES_KEY);
export const refreshMarket = (): Promise<void> => invalidate(MARKET_KEY);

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
export function useTrade(id: string): Query<TradeDetail> {
  const isOnTop = useIsFocused();
  return useApiQuery(
    tradeKey(id),
    tradeApi.$get,
    { param: { id } },
    {
      ...(isAmongCurrentDeals(id) && persisted),
      refetchInterval: ({ state }) => isOnTop && !!state.data?.canOffer && ONLOOKER_REFRESH_MS,
    },
  );
}

/** A write answers with the trade, so its screen need not wait for another fetch. */
export function showTrade(trade: TradeDetail): TradeDetail {
  queryClient.setQueryData(tradeKey(trade.id), trade);
  void invalidate(MARKET_KEY, MY_DEALS_KEY);
  return trade;
}

export function postTrade(values: TradeValues, key: string): Promise<TradeDetail> {
  return json(api.trades.$post({ json: values, header: { 'idempotency-key': key } })).then(showTrade);
}

export function editTrade(id: string, changes: Partial<TradeValues>): Promise<TradeDetail> {
  return json(tradeApi.$patch({ param: { id }, json: changes })).then(showTrade);
}

const STEPS = {
  close: tradeApi.close.$post,
  deliver: tradeApi.delivered.$post,
  askToCancel: tradeApi.cancellation.$post,
  agreeToCancel: tradeApi.cancellation.$post,
  keepDeal: tradeApi.cancellation.$delete,
};
export type TradeStep = keyof typeof STEPS;

export function takeTradeStep(id: string, step: TradeStep): Write {
  return write([tradeKey(id)], () => json(STEPS[step]({ param: { id } })).then(showTrade));
}

export async function attachDocument(
  tradeId: string,
  { truckId, ...request }: Omit<Upload, 'path' | 'token'> & { truckId?: string },
): Promise<void> {
  const path = `/trades/${tradeId}/documents${truckId ? `?truckId=${truckId}` : ''}`;
  const document = await upload<TradeDocument>({ ...request, path });
  queryClient.setQueryData<TradeDetail>(
    tradeKey(tradeId),
    (trade) => trade && { ...trade, documents: uniqBy([...trade.documents, document], ({ id }) => id) },
  );
}

export function removeDocument({ tradeId, fileKey }: TradeDocument): Write {
  return write([tradeKey(tradeId)], () => api.documents[':fileKey'].$delete({ param: { fileKey } }));
}
