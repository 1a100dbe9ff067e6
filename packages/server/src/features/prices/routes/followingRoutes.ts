import { pageOf } from '@tarazu/domain/input';
import { priceAlertInputSchema, priceAlertSchema, pricePinSchema, priceSelectionSchema } from '@tarazu/domain/prices';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { addPin, listPins, removePin } from '../following/pins';
import { addPriceAlert, listPriceAlerts, removePriceAlert } from '../following/priceAlerts';

export const followingRoutes = createRouter()
  .openapi(
    route('get', '/price-pins', allow('signed_in'), {
      summary: "My pinned prices, each with a month's trend",
      responses: jsonReply(pageOf(pricePinSchema)),
    }),
    async (c) => c.json({ items: await listPins(c.var.platform, c.var.user.id), nextCursor: null }, 200),
  )
  .openapi(
    route('post', '/price-pins', allow('signed_in'), {
      summary: 'Pin a price',
      request: { body: jsonBody(priceSelectionSchema) },
      responses: jsonReply(pricePinSchema),
    }),
    async (c) => c.json(await addPin(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    route('delete', '/price-pins/{id}', allow('signed_in'), {
      summary: 'Unpin a price',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await removePin(platform.db, user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/price-alerts', allow('signed_in'), {
      summary: 'My price alerts',
      responses: jsonReply(pageOf(priceAlertSchema)),
    }),
    async (c) => c.json({ items: await listPriceAlerts(c.var.platform, c.var.user.id), nextCursor: null }, 200),
  )
  .openapi(
    route('post', '/price-alerts', allow('signed_in'), {
      summary: 'Ask to be told whenever a price crosses a threshold',
      request: { body: jsonBody(priceAlertInputSchema) },
      responses: jsonReply(priceAlertSchema),
    }),
    async (c) => c.json(await addPriceAlert(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    route('delete', '/price-alerts/{id}', allow('signed_in'), {
      summary: 'Remove a price alert',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await removePriceAlert(platform.db, user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
