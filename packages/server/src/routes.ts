import type { OpenAPIHono } from '@hono/zod-openapi';
import type { HttpEnv } from './platform/http';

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
  discoveryRoutes,
  contentRoutes,
];

// The app's typed clients are made from these. One type for each feature keeps the compiler quick.
export type AccountsRoutes = typeof accountsRoutes;
export type BooksRoutes = typeof booksRoutes;
export type CatalogueRoutes = typeof catalogueRoutes;
export type AlertsRoutes = typeof alertsRoutes;
export type PricesRoutes = typeof pricesRoutes;
export type MergingRoutes = typeof mergingRoutes;
export type ImportsRoutes = typeof importsRoutes;
export type TradesRoutes = typeof tradesRoutes;
export type RatingsRoutes = typeof ratingsRoutes;
export type OrganisationsRoutes = typeof organisationsRoutes;
export type ModerationRoutes = typeof moderationRoutes;
export type LeavingRoutes = typeof leavingRoutes;
export type DeletionRoutes = typeof deletionRoutes;
export type DataDownloadRoutes = typeof dataDownloadRoutes;
export type DiscoveryRoutes = typeof discoveryRoutes;
export type OutlooksRoutes = typeof outlooksRoutes;
export type ContentRoutes = typeof contentRoutes;
