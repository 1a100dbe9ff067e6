import { invalidate, useLiveEvent } from '#api';
import {
  MARKET_KEY,
  MY_DEALS_KEY,
  showEntry,
  THREADS_KEY,
  tradeKey,
  useAttentionCount,
  WATCHLIST_KEY,
} from '#queries/trades';
import { useTabBadge } from '#state';

export function LiveTrades(): null {
  useTabBadge('Market', useAttentionCount());
  useLiveEvent('offer.created', ({ tradeId, offer }) => showEntry(tradeId, offer));
  useLiveEvent('trade.updated', ({ tradeId }) => invalidate(tradeKey(tradeId), THREADS_KEY, MY_DEALS_KEY, MARKET_KEY));
  useLiveEvent('watch.changed', ({ tradeId }) => invalidate(tradeKey(tradeId), WATCHLIST_KEY, MARKET_KEY));
  return null;
}
