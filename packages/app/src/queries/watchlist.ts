import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@tarazu/domain/input';
import type { Rupees } from '@tarazu/domain/money';
import type { Trade, WatchItem } from '@tarazu/domain/trades';
import type { PagedQuery } from '#api';

import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { cloneDeepWith } from 'es-toolkit';

import { api, invalidate, json, queryClient, useApiPages } from '#api';
import { MARKET_KEY, refreshTrades, tradeKey, TRADES_KEY } from './trades';

const watchApi = api.trades[':id'].watch;
const WATCHLIST_KEY = [...TRADES_KEY, 'watchlist'];

export type Watch = Pick<Trade, 'id' | 'watched'>;

export function useWatchlist(): PagedQuery<WatchItem> {
  return useApiPages(WATCHLIST_KEY, api.watchlist.$get, { query: {} }, { enabled: useIsFocused(), persist: true });
}

/** Follows every star and change whichever screen is showing, so that offline the Watchlist is as last heard. */
export function useKeepWatchlist(): void {
  useApiPages(WATCHLIST_KEY, api.watchlist.$get, { query: {} }, { staleTime: Infinity, persist: true });
}

/** The link may go before the list has been fetched again. */
function showWatched(item: WatchItem): void {
  queryClient.setQueryData<InfiniteData<Page<WatchItem>>>(
    WATCHLIST_KEY,
    ({ pages, pageParams } = { pages: [{ items: [], nextCursor: null }], pageParams: [null] }) => ({
      pageParams,
      pages: pages.map((page, index) => {
        const others = page.items.filter(({ tradeId }) => tradeId !== item.tradeId);
        return { ...page, items: index === 0 ? [item, ...others] : others };
      }),
    }),
  );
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
    mutationFn: ({ id, watched }: Watch): Promise<unknown> =>
      watched ? json(watchApi.$put({ param: { id } })).then(showWatched) : watchApi.$delete({ param: { id } }),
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
