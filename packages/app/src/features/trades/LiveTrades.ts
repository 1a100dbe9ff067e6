import { useEffect } from 'react';

import { useLiveEvent } from '#api';
import { refreshTradeAndThreads, showEntry } from '#queries/negotiations';
import { refreshPosition } from '#queries/position';
import { refreshMarket, useAttentionCount } from '#queries/trades';
import { refreshWatched, useKeepWatchlist } from '#queries/watchlist';
import { useTabBadge } from '#state';
import { resumeUploads } from './documents/uploads';

export default function LiveTrades(): null {
  useTabBadge('Market', useAttentionCount());
  useKeepWatchlist();
  useEffect(resumeUploads, []);
  useLiveEvent('offer.created', ({ tradeId, offer }) => showEntry(tradeId, offer));
  useLiveEvent('trade.updated', ({ tradeId }) => refreshTradeAndThreads(tradeId));
  useLiveEvent('watch.changed', ({ tradeId }) => refreshWatched(tradeId));
  useLiveEvent('trade.updated', refreshPosition);
  useLiveEvent('alert.pushed', ({ alert }) => alert.kind === 'search_matched' && refreshMarket());
  useLiveEvent('position.changed', refreshPosition);
  return null;
}
