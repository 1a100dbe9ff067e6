import { useLiveEvent } from '#api';
import { refreshTradeAndThreads, showEntry } from '#queries/negotiations';
import { useAttentionCount } from '#queries/trades';
import { refreshWatched } from '#queries/watchlist';
import { useTabBadge } from '#state';

export default function LiveTrades(): null {
  useTabBadge('Market', useAttentionCount());
  useLiveEvent('offer.created', ({ tradeId, offer }) => showEntry(tradeId, offer));
  useLiveEvent('trade.updated', ({ tradeId }) => refreshTradeAndThreads(tradeId));
  useLiveEvent('watch.changed', ({ tradeId }) => refreshWatched(tradeId));
  return null;
}
