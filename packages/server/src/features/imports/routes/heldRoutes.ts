import { heldDecisionSchema, heldPriceSchema } from '@tarazu/domain/imports';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { allow, createRoute, createRouter, DONE, doneSchema, jsonBody, jsonReply } from '#platform/http';
import { confirmHeldPrices, discardHeldPrices, listHeldPrices } from '../heldPrices';

export const heldRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/held-prices',
      summary: 'Implausible prices that wait for staff',
      ...allow('analyst'),
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(heldPriceSchema)),
    }),
    async (c) => c.json(await listHeldPrices(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/held-prices/decisions',
      summary: 'Confirm or discard held prices',
      ...allow('analyst'),
      request: { body: jsonBody(heldDecisionSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { ids, decision } = c.req.valid('json');
      await (decision === 'confirm' ? confirmHeldPrices : discardHeldPrices)(c.var.platform, ids, c.var.user.id);
      return c.json(DONE, 200);
    },
  );
