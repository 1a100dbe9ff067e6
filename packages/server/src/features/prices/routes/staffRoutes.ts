import * as z from 'zod';

import { idField, pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { priceEntrySchema, pricePointSchema, supportPriceInputSchema, supportPriceSchema } from '@tarazu/domain/prices';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply } from '#platform/http';
import { enterPrice, listRecentEntries, undoEntry } from '../entries';
import { listSupportPrices, removeSupportPrice, setSupportPrice } from '../supportPrices';

export const staffRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/prices',
      summary: 'Enter a price, replacing any for that series and day',
      ...allow('analyst'),
      request: { body: jsonBody(priceEntrySchema) },
      responses: jsonReply(pricePointSchema),
    }),
    async (c) => c.json(await enterPrice(c.get('platform'), c.get('user').id, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/price-entries',
      summary: 'The prices that I entered last',
      ...allow('analyst'),
      responses: jsonReply(pageOf(pricePointSchema)),
    }),
    async (c) => c.json({ items: await listRecentEntries(c.var.platform, c.var.user.id), nextCursor: null }, 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/price-entries/{id}',
      summary: 'Undo an entry, restoring any price that it replaced',
      ...allow('analyst'),
      request: { params: z.object({ id: z.coerce.number<string>().pipe(z.int32()) }) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await undoEntry(c.get('platform'), c.get('user').id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/support-prices',
      summary: 'Minimum support prices, latest season first',
      ...allow('signed_in'),
      request: { query: pageQuerySchema.extend({ commodityId: idField.optional() }) },
      responses: jsonReply(pageOf(supportPriceSchema)),
    }),
    async (c) => c.json(await listSupportPrices(c.get('platform').db, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/support-prices',
      summary: "Set a season's minimum support price",
      ...allow('analyst'),
      request: { body: jsonBody(supportPriceInputSchema) },
      responses: jsonReply(supportPriceSchema),
    }),
    async (c) => c.json(await setSupportPrice(c.get('platform'), c.get('user').id, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/support-prices/{id}',
      summary: 'Remove a minimum support price',
      ...allow('analyst'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await removeSupportPrice(c.get('platform'), c.get('user').id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
