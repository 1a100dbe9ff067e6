import type { Feature } from '#features';

import { isAdmin } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    CommodityList: undefined;
    /** Without an id it adds one, starting from the other params. */
    CommodityEditor: { commodityId?: string; name?: string } | undefined;
    MandiList: undefined;
    MandiEditor: { mandiId?: string; name?: string; state?: string; district?: string } | undefined;
    MandiDuplicates: undefined;
  }
}

export const catalogue: Feature = {
  screens: {
    CommodityList: {
      path: 'staff/commodities',
      title: 'catalogue.commodities.title',
      allows: isAdmin,
      load: () => import('./admin/CommodityListScreen'),
    },
    CommodityEditor: {
      path: 'staff/commodities/edit',
      title: 'catalogue.commodity',
      allows: isAdmin,
      load: () => import('./admin/CommodityEditorScreen'),
    },
    MandiList: {
      path: 'staff/mandis',
      title: 'catalogue.mandis.title',
      allows: isAdmin,
      load: () => import('./admin/MandiListScreen'),
    },
    MandiEditor: {
      path: 'staff/mandis/edit',
      title: 'catalogue.mandi',
      allows: isAdmin,
      load: () => import('./admin/MandiEditorScreen'),
    },
    MandiDuplicates: {
      path: 'staff/mandis/duplicates',
      title: 'catalogue.duplicates.title',
      allows: isAdmin,
      load: () => import('./admin/MandiDuplicatesScreen'),
    },
  },
};
