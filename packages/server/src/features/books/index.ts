import { createRouter } from '#platform/http';
import { entryRoutes } from './entryRoutes';
import { partyRoutes } from './partyRoutes';
import { saudaRoutes } from './saudaRoutes';

export { eraseBooksOf, exportBooksOf } from './personalData';
export { moveSaudasToCommodity } from './saudas';

export const booksRoutes = createRouter().route('/', partyRoutes).route('/', entryRoutes).route('/', saudaRoutes);
