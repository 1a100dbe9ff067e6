import { createRouter } from '#platform/http';
import { blockRoutes } from './blockRoutes';
import { consoleRoutes } from './consoleRoutes';
import { reportRoutes } from './reportRoutes';

export { alertAdmins } from './admins';
export {
  closeDeletionRequest,
  listDeletionRequests,
  openDeletionRequest,
  remindOfDeletionsJob,
  withdrawDeletionRequest,
} from './deletionRequests';
export { eraseModerationOf, exportModerationOf } from './personalData';

export const moderationRoutes = createRouter()
  .route('/', blockRoutes)
  .route('/', reportRoutes)
  .route('/', consoleRoutes);
