import { createRouter } from '#platform/http';
import { commodityRoutes } from './routes/commodityRoutes';
import { followingRoutes } from './routes/followingRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { listRoutes } from './routes/listRoutes';
import { staffRoutes } from './routes/staffRoutes';

export { finishPriceBatch, openPriceBatch, savePrices, undoPriceBatch } from './batches';
export { erasePricesOf, exportPricesOf } from './following/personalData';
export { movePrices } from './movePrices';
export { currentLevels, isPricedDay, levelHistory, levelsOn } from './read/levels';
export { localLevels } from './read/localLevels';
export { watchPrices } from './watchPrices';
export { compareWithStored } from './write/writePrices';

export const pricesRoutes = createRouter()
  .route('/', listRoutes)
  .route('/', commodityRoutes)
  .route('/', homeRoutes)
  .route('/', staffRoutes)
  .route('/', followingRoutes);
