import { createRouter } from '#platform/http';
import { calendarRoutes } from './calendar/routes';
import { commodityRoutes } from './routes/commodityRoutes';
import { followingRoutes } from './routes/followingRoutes';
import { homeRoutes } from './routes/homeRoutes';
import { listRoutes } from './routes/listRoutes';
import { staffRoutes } from './routes/staffRoutes';

export { finishPriceBatch, openPriceBatch, savePrices, undoPriceBatch } from './batches';
export { announceCrossingsJob } from './following/crossings';
export { erasePricesOf, exportPricesOf } from './following/personalData';
export { movePrices } from './movePrices';
export { currentLevels, isPricedDay, levelHistory, levelsOn } from './read/levels';
export { localLevels, localPricesByDay } from './read/localLevels';
export { watchPrices } from './watchPrices';
export type { Assessment } from './assessment';
export type { MergedField } from './moving/moveSeries';
export type { Separation } from './moving/separatePoints';
export type { Reporter } from './reporters';
export { assessRows, compareWithStored } from './assessment';
export { readCalendars } from './calendar/calendars';
export { bothPricedADay, markOrigin, refileSeries } from './moving/refiling';
export { rekeySeries } from './moving/rekeySeries';
export { separatePoints } from './moving/separatePoints';
export { rebuildStaleDays } from './moving/staleDays';
export type { Board, ListedSeries, PricedCommodity } from './read/board';
export { currentBoard, stampOf } from './read/board';
export { listHistory, readChart } from './read/history';
export { changeInRupees } from './read/listing';
export { readNearbyCrop } from './read/nearby';
export { latestDateOf } from './read/series';
export { readSummary } from './read/summary';
export { listPricePoints } from './read/pricePoints';
export { currentPriceOf, latestChangeOf, seriesOf } from './read/timeline';
export { searchPrices } from './read/search';
export { isOwnMandi, requireOwnBatch, requireOwnMandis } from './reporters';
export type { SeriesReader } from './write/seriesMemory';
export { rememberSeries } from './write/seriesMemory';
export { addToBatch, inOneStep } from './write/oneStep';

export const pricesRoutes = createRouter()
  .route('/', listRoutes)
  .route('/', commodityRoutes)
  .route('/', homeRoutes)
  .route('/', staffRoutes)
  .route('/', calendarRoutes)
  .route('/', followingRoutes);
