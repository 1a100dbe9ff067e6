import type { ComponentType } from 'react';
import type { Feature, Loader } from '#features';

import { isReporter, isStaff } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Prices: undefined;
    PriceAlerts: undefined;
    WhereToSell: { commodityId?: string; variety?: string } | undefined;
    MyCrops: undefined;
    Mandi: { mandiId: string };
    PriceEntry: undefined;
    SupportPrices: undefined;
  }
}

export const loadFirstCrops: Loader<ComponentType<{ onDone: () => void }>> = () => import('./home/FirstCropsScreen');

export const prices: Feature = {
  whileSignedIn: () => import('./LivePrices'),
  screens: {
    Prices: { path: 'prices', title: 'tabs.Prices', load: () => import('./list/PricesScreen') },
    MyCrops: {
      path: 'my-crops',
      title: 'home.title',
      load: () => import('./home/MyCropsScreen'),
    },
    Mandi: {
      path: 'mandis/:mandiId',
      title: 'catalogue.mandi',
      load: () => import('./mandi/MandiScreen'),
    },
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
      allows: isReporter,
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
