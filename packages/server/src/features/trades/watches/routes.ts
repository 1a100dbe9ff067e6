import * as z from 'zod';

import { pageOf, pageQuerySchema, priceField } from '@tarazu/domain/input';
import { watchItemSchema } from '@tarazu/domain/trades';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { listWatchlist, markPriceSeen, unwatchTrade, watchTrade } from './watches';

export const watchRoutes = createRouter()
  .openapi(
    route('get', '/watchlist', allow('signed_in'), {
      summary: 'The trades that I watch, last changed first',
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(watchItemSchema)),
    }),
    async (c) => c.json(await listWatchlist(c.var.platform, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('put', '/trades/{id}/watch', allow('signed_in'), {
      summary: 'Watch a trade',
      request: { params: idParams },
      responses: jsonReply(watchItemSchema),
    }),
    async (c) => c.json(await watchTrade(c.var.platform, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    route('patch', '/trades/{id}/watch', allow('signed_in'), {
      summary: 'Record the price at which I last saw a watched trade',
      request: { params: idParams, body: jsonBody(z.object({ lastSeenPrice: priceField })) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await markPriceSeen(c.var.platform, c.var.user.id, c.req.valid('param').id, c.req.valid('json').lastSeenPrice);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('delete', '/trades/{id}/watch', allow('signed_in'), {
      summary: 'Stop watching a trade',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await unwatchTrade(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
