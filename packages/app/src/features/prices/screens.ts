import type { Feature } from '#features';

import { isStaff } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Prices: undefined;
    PriceAlerts: undefined;
    WhereToSell: { commodityId?: string } | undefined;
    PriceEntry: undefined;
    SupportPrices: undefined;
  }
}

export const prices: Feature = {
  screens: {
    Prices: { path: 'prices', title: 'tabs.Prices', load: () => import('./list/PricesScreen') },
    PriceAlerts: {
      path: 'price-alerts',
      title: 'prices.alerts.title',
      load: () => import('./alerts/PriceAlertsScreen'),
    },
    WhereToSell: {
      path: 'where-to-sell',
      title: 'prices.sell.title',
      load: () => import('./selling/WhereToSellScreen'),
    },
    PriceEntry: {
      path: 'staff/prices',
      title: 'prices.entry.title',
      allows: isStaff,
      load: () => import('./staff/PriceEntryScreen'),
    },
    SupportPrices: {
      path: 'staff/support-prices',
      title: 'prices.msp.title',
      allows: isStaff,
      load: () => import('./staff/SupportPricesScreen'),
    },
  },
};
