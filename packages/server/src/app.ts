import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Platform } from './platform';
import type { HttpEnv } from './platform/http';
import type { Metrics } from './platform/metrics';

import { once } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { authenticate } from './features/accounts';
import { siteRoutes } from './features/pages';
import { createRouter } from './platform/http';
import { batchRoutes } from './platform/http/batch';
import { compressReplies } from './platform/http/compression';
import { errorReply, refusalReply } from './platform/http/errors';
import { observeRequests } from './platform/http/observe';
import { describeApi } from './platform/http/openApi';
import { watchTransfers } from './platform/http/transfers';
import { webAppRoutes } from './platform/http/webApp';
import { ROUTERS } from './routes';
import { followMerges } from './workflows/merging/following';

export function createApp(platform: Platform, metrics: Metrics): OpenAPIHono<HttpEnv> {
  const app = createRouter();
  app.use(
    observeRequests(platform, { authenticate, amendInput: followMerges }, metrics),
    watchTransfers,
    compressReplies,
  );
  for (const router of ROUTERS) app.route('/', router);
  app.route('/', batchRoutes(app));

  const apiDocument = once(() => describeApi(app));
  app.get('/openapi.json', (c) => c.json(apiDocument()));
  app.route('/', webAppRoutes(platform.layout.webApp));
  app.route('/', siteRoutes);
  app.notFound((c) => refusalReply(c, new Refusal('missing', 'not_found')));
  app.onError(errorReply);
  return app;
}
