import type { TradeSide } from '@tarazu/domain/trades';
import type { Feature } from '#features';

export type MarketView = TradeSide | 'mine';

declare module '#state/router' {
  interface ScreenParams {
    Market: { commodityId?: string; view?: MarketView } | undefined;
    /** `copyOf` starts from another trade's terms, with `quantity` for listing what a deal left over. */
    NewTrade: { side?: TradeSide; commodityId?: string; copyOf?: string; quantity?: string } | undefined;
    EditTrade: { tradeId: string };
    TradeDetail: { tradeId: string };
    TradeDocument: { tradeId: string; fileKey: string };
    Negotiation: { negotiationId: string };
    Rate: { tradeId: string };
    Watchlist: undefined;
    PublicProfile: { userId: string };
  }
}

export const trades: Feature = {
  whileSignedIn: () => import('./LiveTrades'),
  screens: {
    Market: { path: 'market', title: 'tabs.Market', load: () => import('./list/MarketScreen') },
    NewTrade: { path: 'new-trade', title: 'trades.form.newTitle', load: () => import('./form/NewTradeScreen') },
    EditTrade: {
      path: 'trades/:tradeId/edit',
      title: 'trades.form.editTitle',
      load: () => import('./form/EditTradeScreen'),
    },
    TradeDetail: {
      path: 'trades/:tradeId',
      title: 'trades.detail.title',
      load: () => import('./detail/TradeDetailScreen'),
    },
    TradeDocument: {
      path: 'trades/:tradeId/documents/:fileKey',
      title: 'trades.documents.one',
      load: () => import('./documents/DocumentScreen'),
    },
    Negotiation: {
      path: 'negotiations/:negotiationId',
      title: 'trades.thread.title',
      load: () => import('./negotiation/NegotiationScreen'),
    },
    Rate: { path: 'trades/:tradeId/rate', title: 'trades.rate.title', load: () => import('./ratings/RateScreen') },
    Watchlist: {
      path: 'watchlist',
      title: 'trades.watchlist.title',
      load: () => import('./watchlist/WatchlistScreen'),
    },
    PublicProfile: {
      path: 'users/:userId',
      title: 'trades.profile.title',
      load: () => import('./ratings/PublicProfileScreen'),
    },
  },
};
