import { createRouter } from '#platform/http';
import { accountantRoutes } from './accountant/routes';
import { brokerageRoutes } from './brokerageRoutes';
import { entryRoutes } from './entryRoutes';
import { ledgerRoutes } from './ledgerRoutes';
import { lotRoutes } from './lotRoutes';
import { memberRoutes } from './members/routes';
import { partyRoutes } from './partyRoutes';
import { saudaDeliveryRoutes } from './saudaDeliveryRoutes';
import { saudaRoutes } from './saudaRoutes';

export { moveSaudasToCommodity } from './commodities';
export { deliverBookInvitationJob, pruneBookInvitationsJob } from './members/invitations';
export { eraseBookMembershipsOf, exportBookMembershipsOf, warnBookMembersOfDeletion } from './members/personalData';
export { exportBooksOf, thinOutBooksOf } from './personalData';
export { postBooksJob } from './postings';
export { skipForgottenSeries } from './series';

export const booksRoutes = createRouter()
  .route('/', memberRoutes)
  .route('/', ledgerRoutes)
  .route('/', accountantRoutes)
  .route('/', partyRoutes)
  .route('/', entryRoutes)
  .route('/', lotRoutes)
  .route('/', saudaRoutes)
  .route('/', saudaDeliveryRoutes)
  .route('/', brokerageRoutes);
