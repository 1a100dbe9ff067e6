import type { PriceSelection } from '@tarazu/domain/prices';
import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    CommodityDetail: PriceSelection;
    Seasonal: PriceSelection;
    PriceDiscovery: { commodityId: string };
    /** `pairs` is written by `writePairs`. */
    Compare: { pairs?: string } | undefined;
  }
}

export const commodity: Feature = {
  screens: {
    CommodityDetail: {
      path: 'commodities/:commodityId',
      title: 'catalogue.commodity',
      hasChart: true,
      load: () => import('./detail/CommodityDetailScreen'),
    },
    Seasonal: {
      path: 'commodities/:commodityId/seasons',
      title: 'commodity.seasonal.title',
      hasChart: true,
      load: () => import('./seasonal/SeasonalScreen'),
    },
    PriceDiscovery: {
      path: 'commodities/:commodityId/discovery',
      title: 'commodity.discovery.title',
      load: () => import('./discovery/PriceDiscoveryScreen'),
    },
    Compare: {
      path: 'compare',
      title: 'prices.compare',
      hasChart: true,
      load: () => import('./compare/CompareScreen'),
    },
  },
};
