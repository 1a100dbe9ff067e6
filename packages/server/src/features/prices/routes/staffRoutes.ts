import * as z from 'zod';

import { idField, pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { priceEntrySchema, pricePointSchema, supportPriceInputSchema, supportPriceSchema } from '@tarazu/domain/prices';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { enterPrice, listRecentEntries, undoEntry } from '../entries';
import { listSupportPrices, removeSupportPrice, setSupportPrice } from '../supportPrices';

export const staffRoutes = createRouter()
  .openapi(
    route('post', '/prices', allow('reporter'), {
      summary: 'Enter a price, replacing any for that series and day',
      request: { body: jsonBody(priceEntrySchema) },
      responses: jsonReply(pricePointSchema),
    }),
    async (c) => c.json(await enterPrice(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    route('get', '/price-entries', allow('reporter'), {
      summary: 'The prices that I entered last',
      responses: jsonReply(pageOf(pricePointSchema)),
    }),
    async (c) => c.json({ items: await listRecentEntries(c.var.platform, c.var.user.id), nextCursor: null }, 200),
  )
  .openapi(
    route('delete', '/price-entries/{id}', allow('reporter'), {
      summary: 'Undo an entry, restoring any price that it replaced',
      request: { params: z.object({ id: z.coerce.number<string>().pipe(z.int32()) }) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await undoEntry(c.var.platform, c.var.user, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/support-prices', allow('signed_in'), {
      summary: 'Minimum support prices, latest season first',
      request: { query: pageQuerySchema.extend({ commodityId: idField.optional() }) },
      responses: jsonReply(pageOf(supportPriceSchema)),
    }),
    async (c) => c.json(await listSupportPrices(c.get('platform').db, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/support-prices', allow('analyst'), {
      summary: "Set a season's minimum support price",
      request: { body: jsonBody(supportPriceInputSchema) },
      responses: jsonReply(supportPriceSchema),
    }),
    async (c) => c.json(await setSupportPrice(c.get('platform'), c.get('user').id, c.req.valid('json')), 200),
  )
  .openapi(
    route('delete', '/support-prices/{id}', allow('analyst'), {
      summary: 'Remove a minimum support price',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await removeSupportPrice(c.get('platform'), c.get('user').id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
