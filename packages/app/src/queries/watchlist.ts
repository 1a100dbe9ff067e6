import type { Rupees } from '@tarazu/domain/money';
import type { Trade, WatchItem } from '@tarazu/domain/trades';
import type { PagedQuery } from '#api';

import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { cloneDeepWith } from 'es-toolkit';

import { api, invalidate, queryClient, useApiPages } from '#api';
import { MARKET_KEY, refreshTrades, tradeKey, TRADES_KEY } from './trades';

const watchApi = api.trades[':id'].watch;
const WATCHLIST_KEY = [...TRADES_KEY, 'watchlist'];

export type Watch = Pick<Trade, 'id' | 'watched'>;

export function useWatchlist(): PagedQuery<WatchItem> {
  return useApiPages(WATCHLIST_KEY, api.watchlist.$get, { query: {} }, { enabled: useIsFocused(), persist: true });
}

export function refreshWatched(tradeId: string): Promise<void> {
  return invalidate(tradeKey(tradeId), WATCHLIST_KEY, MARKET_KEY);
}

/** Sets the star on every loaded copy of the trade, without making any of them look freshly fetched. */
function showStar({ id, watched }: Watch): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: TRADES_KEY })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const starred: unknown = cloneDeepWith(data, (part) => (part?.id === id ? { ...part, watched } : undefined));
    queryClient.setQueryData(query.queryKey, starred, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** The star changes at once, and changes back if the request fails. */
export function useSetWatched(tradeId: string): (watch: Watch) => Promise<unknown> {
  return useMutation({
    // Quick taps reach the server in the order in which they were made.
    scope: { id: `watch:${tradeId}` },
    mutationFn: ({ id, watched }: Watch): Promise<unknown> => watchApi[watched ? '$put' : '$delete']({ param: { id } }),
    onMutate: showStar,
    onSuccess: () => void invalidate(WATCHLIST_KEY),
    onError: (_, { id, watched }) => {
      showStar({ id, watched: !watched });
      void refreshTrades();
    },
  }).mutateAsync;
}

export async function markPriceSeen(id: string, lastSeenPrice: Rupees): Promise<void> {
  await watchApi.$patch({ param: { id }, json: { lastSeenPrice } });
  await invalidate(WATCHLIST_KEY);
}
