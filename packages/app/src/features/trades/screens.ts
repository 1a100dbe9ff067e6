import type { PositionScope, TradeSide } from '@tarazu/domain/trades';
import type { Feature } from '#features';

export type MarketView = TradeSide | 'mine';

declare module '#state/router' {
  interface ScreenParams {
    Market: { commodityId?: string; view?: MarketView; filtered?: 'yes' } | undefined;
    /** `copyOf` starts from another trade's terms. */
    NewTrade: { side?: TradeSide; commodityId?: string; copyOf?: string } | undefined;
    EditTrade: { tradeId: string };
    TradeDetail: { tradeId: string; sheet?: 'offer' };
    TradeDocument: { tradeId: string; fileKey: string };
    NewTruck: { tradeId: string };
    Truck: { tradeId: string; truckId: string };
    CorrectTruck: { tradeId: string; truckId: string };
    Position: undefined;
    PositionDeals: { commodityId: string; side?: TradeSide; scope?: PositionScope };
    Negotiation: { negotiationId: string };
    Rate: { tradeId: string };
    Watchlist: undefined;
    SavedSearches: undefined;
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
    NewTruck: {
      path: 'trades/:tradeId/new-truck',
      title: 'deliveries.truck.add',
      load: () => import('./fulfilment/NewTruckScreen'),
    },
    Truck: {
      path: 'trades/:tradeId/trucks/:truckId',
      title: 'deliveries.truck.one',
      load: () => import('./fulfilment/TruckScreen'),
    },
    CorrectTruck: {
      path: 'trades/:tradeId/trucks/:truckId/correct',
      title: 'deals.trucks.correctTitle',
      load: () => import('./fulfilment/CorrectTruckScreen'),
    },
    Position: { path: 'position', title: 'position.title', load: () => import('./position/PositionScreen') },
    PositionDeals: {
      path: 'position/:commodityId',
      title: 'position.title',
      load: () => import('./position/PositionDealsScreen'),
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
    SavedSearches: {
      path: 'saved-searches',
      title: 'savedSearches.title',
      load: () => import('./savedSearches/SavedSearchesScreen'),
    },
    PublicProfile: {
      path: 'users/:userId',
      title: 'trades.profile.title',
      load: () => import('./ratings/PublicProfileScreen'),
    },
  },
};
