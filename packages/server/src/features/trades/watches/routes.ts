import * as z from 'zod';

import { pageOf, pageQuerySchema, priceField } from '@tarazu/domain/input';
import { watchItemSchema } from '@tarazu/domain/trades';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply } from '#platform/http';
import { listWatchlist, markPriceSeen, unwatchTrade, watchTrade } from './watches';

export const watchRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/watchlist',
      summary: 'The trades that I watch, last changed first',
      ...allow('signed_in'),
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(watchItemSchema)),
    }),
    async (c) => c.json(await listWatchlist(c.var.platform, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/trades/{id}/watch',
      summary: 'Watch a trade',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(watchItemSchema),
    }),
    async (c) => c.json(await watchTrade(c.var.platform, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/trades/{id}/watch',
      summary: 'Record the price at which I last saw a watched trade',
      ...allow('signed_in'),
      request: { params: idParams, body: jsonBody(z.object({ lastSeenPrice: priceField })) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await markPriceSeen(c.var.platform, c.var.user.id, c.req.valid('param').id, c.req.valid('json').lastSeenPrice);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/trades/{id}/watch',
      summary: 'Stop watching a trade',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await unwatchTrade(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
