import { createRouter } from '#platform/http';
import { deviceRoutes } from './deviceRoutes';
import { legalRoutes } from './legal';
import { passkeyRoutes } from './passkeyRoutes';
import { signInRoutes } from './signInRoutes';
import { userRoutes } from './userRoutes';

export { sendCode } from './codeDelivery';
export { proveContact } from './codes';
export { moveMandiLimits } from './mandiLimits';
export { moveOwnMandis, setOwnMandi } from './ownMandi';
export { pruneSignInsJob } from './pruning';
export { authenticate, endSessions, startSession } from './sessions';
export { appointAdmin, listAdminIds, refuseIfLastAdmin } from './staffRoles';
export { eraseAccount, exportAccount } from './personalData';
export { recordStaffAction } from './staffLog';
export * from './standing';
export { findUserByContact, getUser, lockUser, storeRating, toMe } from './users';

export const accountsRoutes = createRouter()
  .route('/', signInRoutes)
  .route('/', passkeyRoutes)
  .route('/', userRoutes)
  .route('/', deviceRoutes)
  .route('/', legalRoutes);
