import { pageOf } from '@tarazu/domain/input';
import { priceAlertInputSchema, priceAlertSchema, pricePinSchema, priceSelectionSchema } from '@tarazu/domain/prices';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply } from '#platform/http';
import { addPin, listPins, removePin } from '../following/pins';
import { addPriceAlert, listPriceAlerts, removePriceAlert } from '../following/priceAlerts';

export const followingRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/price-pins',
      summary: "My pinned prices, each with a month's trend",
      ...allow('signed_in'),
      responses: jsonReply(pageOf(pricePinSchema)),
    }),
    async (c) => c.json({ items: await listPins(c.var.platform, c.var.user.id), nextCursor: null }, 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/price-pins',
      summary: 'Pin a price',
      ...allow('signed_in'),
      request: { body: jsonBody(priceSelectionSchema) },
      responses: jsonReply(pricePinSchema),
    }),
    async (c) => c.json(await addPin(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/price-pins/{id}',
      summary: 'Unpin a price',
      ...allow('signed_in'),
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
    createRoute({
      method: 'get',
      path: '/price-alerts',
      summary: 'My price alerts',
      ...allow('signed_in'),
      responses: jsonReply(pageOf(priceAlertSchema)),
    }),
    async (c) => c.json({ items: await listPriceAlerts(c.var.platform, c.var.user.id), nextCursor: null }, 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/price-alerts',
      summary: 'Ask to be told whenever a price crosses a threshold',
      ...allow('signed_in'),
      request: { body: jsonBody(priceAlertInputSchema) },
      responses: jsonReply(priceAlertSchema),
    }),
    async (c) => c.json(await addPriceAlert(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/price-alerts/{id}',
      summary: 'Remove a price alert',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await removePriceAlert(platform.db, user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
