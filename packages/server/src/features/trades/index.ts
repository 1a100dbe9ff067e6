import { createRouter } from '#platform/http';
import { documentRoutes } from './documents/routes';
import { negotiationRoutes } from './negotiations/routes';
import { tradeRoutes } from './routes';
import { watchRoutes } from './watches/routes';

export { requireParty } from './access';
export * from './conditions';
export { removeUnusedFilesJob } from './documents/files';
export { expireTradesJob, warnOfExpiryJob } from './expiry';
export { handOverLiveDeals } from './handOver';
export * from './interventions';
export { searchWordsOf } from './market/search';
export { offerIsLatest } from './negotiations/bids';
export { mayFollowNegotiation } from './negotiations/reading';
export { eraseTradesOf, exportTradesOf } from './personalData';
export { hasProfile } from './traders';

export const tradesRoutes = createRouter()
  .route('/', tradeRoutes)
  .route('/', negotiationRoutes)
  .route('/', documentRoutes)
  .route('/', watchRoutes);
