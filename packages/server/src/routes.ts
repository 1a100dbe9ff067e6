import type { OpenAPIHono } from '@hono/zod-openapi';
import type { HttpEnv } from './platform/http';
import type { batchRoutes } from './platform/http/batch';

import { accountsRoutes } from './features/accounts';
import { alertsRoutes } from './features/alerts';
import { booksRoutes } from './features/books';
import { catalogueRoutes } from './features/catalogue';
import { contentRoutes } from './features/content';
import { discoveryRoutes } from './features/discovery';
import { importsRoutes } from './features/imports';
import { moderationRoutes } from './features/moderation';
import { organisationsRoutes } from './features/organisations';
import { outlooksRoutes } from './features/outlooks';
import { pagesRoutes } from './features/pages';
import { pricesRoutes } from './features/prices';
import { ratingsRoutes } from './features/ratings';
import { tradesRoutes } from './features/trades';
import { appLinkRoutes } from './platform/http/appLinks';
import { healthRoutes } from './platform/http/health';
import { dataDownloadRoutes } from './workflows/dataDownload';
import { deletionPageRoutes } from './workflows/deletion/pageRoutes';
import { deletionRoutes } from './workflows/deletion/routes';
import { leavingRoutes } from './workflows/leaveOrganisation';
import { mergingRoutes } from './workflows/merging';
import { storageRoutes } from './workflows/storage';

// prettier-ignore
export const ROUTERS: OpenAPIHono<HttpEnv>[] = [
  healthRoutes,
  appLinkRoutes,
  accountsRoutes,
  booksRoutes,
  catalogueRoutes,
  alertsRoutes,
  pricesRoutes,
  outlooksRoutes,
  importsRoutes,
  mergingRoutes,
  tradesRoutes,
  ratingsRoutes,
  organisationsRoutes,
  moderationRoutes,
  leavingRoutes,
  deletionRoutes,
  deletionPageRoutes,
  dataDownloadRoutes,
  storageRoutes,
  discoveryRoutes,
  contentRoutes,
  pagesRoutes,
];

/** The app's typed client is made from this. A union, since one chained router would slow the compiler. */
export type AppRoutes =
  | ReturnType<typeof batchRoutes>
  | typeof accountsRoutes
  | typeof booksRoutes
  | typeof catalogueRoutes
  | typeof alertsRoutes
  | typeof pricesRoutes
  | typeof mergingRoutes
  | typeof importsRoutes
  | typeof tradesRoutes
  | typeof ratingsRoutes
  | typeof organisationsRoutes
  | typeof moderationRoutes
  | typeof leavingRoutes
  | typeof deletionRoutes
  | typeof dataDownloadRoutes
  | typeof storageRoutes
  | typeof discoveryRoutes
  | typeof outlooksRoutes
  | typeof pagesRoutes
  | typeof contentRoutes;
