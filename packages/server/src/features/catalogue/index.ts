import { createRouter } from '#platform/http';
import { commodityRoutes } from './commodityRoutes';
import { mandiRoutes } from './mandiRoutes';

export type { Additions } from './additions';
export type { Catalogue } from './lists';
export type { MandiAddress } from './placeNames';
export { addToCatalogue, draftCommodity, draftMandi } from './additions';
export {
  absorbCommodity,
  findCommodityByName,
  getCommodity,
  installStartingCatalogue,
  requireActiveCommodity,
} from './commodities';
export { catalogueVersion, catalogueWithin, lockCatalogue, readCatalogue } from './lists';
export { absorbMandi, createMandi, getMandi, requireActiveMandi } from './mandis';
export { mandiKey, tidyCase } from './identity/mandiNames';
export { addressKey, recogniseDistrict, recogniseState } from './placeNames';
export type { Nearness } from './nearness';
export { nearnessOf, placeKey } from './nearness';
export { districtCentre, mandiPosition } from './positions';

export const catalogueRoutes = createRouter().route('/', commodityRoutes).route('/', mandiRoutes);
