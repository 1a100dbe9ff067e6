import type { Feature } from '#features';

import { isAdmin, isStaff } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    CommodityList: undefined;
    /** Without an id it adds one, starting from the other params. */
    CommodityEditor: { commodityId?: string; name?: string } | undefined;
    MandiList: undefined;
    MandiEditor: { mandiId?: string; name?: string; state?: string; district?: string } | undefined;
    MandiDuplicates: undefined;
    MandiJoins: undefined;
    HindiNames: undefined;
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
    MandiJoins: {
      path: 'staff/mandis/joins',
      title: 'catalogue.joins.title',
      allows: isAdmin,
      load: () => import('./admin/MandiJoinsScreen'),
    },
    HindiNames: {
      path: 'staff/hindi-names',
      title: 'catalogue.hindi.title',
      allows: isStaff,
      load: () => import('./admin/HindiNamesScreen'),
    },
    MandiDuplicates: {
      path: 'staff/mandis/duplicates',
      title: 'catalogue.duplicates.title',
      allows: isAdmin,
      load: () => import('./admin/MandiDuplicatesScreen'),
    },
  },
};
