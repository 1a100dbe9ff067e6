import type { OpenAPIHono } from '@hono/zod-openapi';
import type { HttpEnv } from './platform/http';

import { accountsRoutes } from './features/accounts';
import { healthRoutes } from './platform/http/health';

// prettier-ignore
export const ROUTERS: OpenAPIHono<HttpEnv>[] = [
  healthRoutes,
  accountsRoutes,
];

// The app's typed clients are made from these. One type for each feature keeps the compiler quick.
export type AccountsRoutes = typeof accountsRoutes;
