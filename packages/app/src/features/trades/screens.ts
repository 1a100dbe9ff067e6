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
  whileSignedIn: async () => (await import('./LiveTrades')).LiveTrades,
  screens: {
    Market: {
      path: 'market',
      title: 'tabs.Market',
      load: async () => (await import('./list/MarketScreen')).MarketScreen,
    },
    NewTrade: {
      path: 'new-trade',
      title: 'trades.form.newTitle',
      load: async () => (await import('./form/NewTradeScreen')).NewTradeScreen,
    },
    EditTrade: {
      path: 'trades/:tradeId/edit',
      title: 'trades.form.editTitle',
      load: async () => (await import('./form/EditTradeScreen')).EditTradeScreen,
    },
    TradeDetail: {
      path: 'trades/:tradeId',
      title: 'trades.detail.title',
      load: async () => (await import('./detail/TradeDetailScreen')).TradeDetailScreen,
    },
    TradeDocument: {
      path: 'trades/:tradeId/documents/:fileKey',
      title: 'trades.documents.one',
      load: async () => (await import('./documents/DocumentScreen')).DocumentScreen,
    },
    Negotiation: {
      path: 'negotiations/:negotiationId',
      title: 'trades.thread.title',
      load: async () => (await import('./negotiation/NegotiationScreen')).NegotiationScreen,
    },
    Rate: {
      path: 'trades/:tradeId/rate',
      title: 'trades.rate.title',
      load: async () => (await import('./ratings/RateScreen')).RateScreen,
    },
    Watchlist: {
      path: 'watchlist',
      title: 'trades.watchlist.title',
      load: async () => (await import('./watchlist/WatchlistScreen')).WatchlistScreen,
    },
    PublicProfile: {
      path: 'users/:userId',
      title: 'trades.profile.title',
      load: async () => (await import('./ratings/PublicProfileScreen')).PublicProfileScreen,
    },
  },
};
