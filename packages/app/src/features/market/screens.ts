import type { TradeSide } from '@tarazu/domain/trades';
import type { Feature } from '../feature';

export type MarketView = TradeSide | 'mine';

declare module '../../state/router' {
  interface ScreenParams {
    Market: { commodityId?: string; view?: MarketView } | undefined;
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

export const market: Feature = {
  screens: {
    Market: { path: 'market', title: 'tabs.Market', load: async () => () => null },
  },
};
