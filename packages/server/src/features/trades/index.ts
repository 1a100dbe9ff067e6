import { createRouter } from '#platform/http';
import { documentRoutes } from './documents/routes';
import { fulfilmentRoutes } from './fulfilment/routes';
import { negotiationRoutes } from './negotiations/routes';
import { positionRoutes } from './position/routes';
import { tradeRoutes } from './routes';
import { savedSearchRoutes } from './savedSearches/routes';
import { watchRoutes } from './watches/routes';

export { requireParty } from './access';
export { refreshPanels } from './alerts/panels';
export * from './conditions';
export { removeUnusedFilesJob } from './documents/files';
export { expireTradesJob, warnOfExpiryJob } from './expiry';
export { isSaidToHaveFailed, upholdFailureAsAdmin, upholdUnansweredFailuresJob } from './fulfilment/failures';
export { handOverLiveDeals } from './handOver';
export * from './interventions';
export { searchWordsOf, textQueryOf } from './market/search';
export { offerIsLatest } from './negotiations/bids';
export { mayFollowNegotiation } from './negotiations/reading';
export { eraseTradesOf, exportTradesOf } from './personalData';
export { deliveredOfDeal, sideOfBidder, standingOfDeal } from './position/lines';
export { releasePhoneDeals } from './position/phoneDeals';
export { matchSavedSearchesJob } from './savedSearches/matching';
export { readTrackRecord } from './trackRecords';
export { hasProfile } from './traders';

export const tradesRoutes = createRouter()
  .route('/', tradeRoutes)
  .route('/', negotiationRoutes)
  .route('/', fulfilmentRoutes)
  .route('/', positionRoutes)
  .route('/', documentRoutes)
  .route('/', watchRoutes)
  .route('/', savedSearchRoutes);
