import { createRouter } from '#platform/http';
import { entryRoutes } from './entryRoutes';
import { ledgerRoutes } from './ledgerRoutes';
import { partyRoutes } from './partyRoutes';
import { saudaRoutes } from './saudaRoutes';

export { moveSaudasToCommodity } from './commodities';
export { eraseBooksOf, exportBooksOf, thinOutBooksOf } from './personalData';

export const booksRoutes = createRouter()
  .route('/', ledgerRoutes)
  .route('/', partyRoutes)
  .route('/', entryRoutes)
  .route('/', saudaRoutes);
