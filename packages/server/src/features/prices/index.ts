import { createRouter } from '#platform/http';
import { commodityRoutes } from './routes/commodityRoutes';
import { followingRoutes } from './routes/followingRoutes';
import { listRoutes } from './routes/listRoutes';
import { staffRoutes } from './routes/staffRoutes';

export { finishPriceBatch, openPriceBatch, savePrices, undoPriceBatch } from './batches';
export { erasePricesOf, exportPricesOf } from './following/personalData';
export { movePrices } from './movePrices';
export { currentLevels, isPricedDay, levelHistory, levelsOn } from './read/levels';
export { compareWithStored } from './write/writePrices';

export const pricesRoutes = createRouter()
  .route('/', listRoutes)
  .route('/', commodityRoutes)
  .route('/', staffRoutes)
  .route('/', followingRoutes);
