import { createRouter } from '#platform/http';
import { commodityRoutes } from './commodityRoutes';
import { mandiRoutes } from './mandiRoutes';
import { nameRoutes } from './nameRoutes';

export type { Additions } from './additions';
export type { Catalogue } from './lists';
export type { MandiAddress } from './placeNames';
export { addToCatalogue } from './additions';
export { draftCommodity } from './drafts';
export { forgetJoin, giveJoinItsOwnMandi, recordJoin } from './identity/joins';
export { findSplitCommodities, updateCommodities } from './upgrade/commodities';
export { findSplitMandis, updateMandis } from './upgrade/mandis';
export { MandiFinder } from './identity/mandiFinder';
export type { OtherMeaning } from './identity/meanings';
export { otherMeaningOf } from './identity/meanings';
export { searchWithUnused } from './identity/unusedMandis';
export {
  absorbCommodity,
  findCommodityByName,
  getCommodity,
  installStartingCatalogue,
  requireActiveCommodity,
} from './commodities';
export { catalogueVersion, catalogueWithin, lockCatalogue, mandiSearchNames, readCatalogue } from './lists';
export { absorbMandi, createMandi, getMandi, requireActiveMandi, requireUsableMandi, takeMandiIntoUse } from './mandis';
export { mandiKey, tidyCase, wordsKey } from './identity/mandiNames';
export { addressKey, districtNames, recogniseDistrict, recogniseState } from './placeNames';
export type { Nearness } from './nearness';
export { nearnessOf, placeKey } from './nearness';
export { districtCentre } from './positions';

export const catalogueRoutes = createRouter()
  .route('/', commodityRoutes)
  .route('/', mandiRoutes)
  .route('/', nameRoutes);
