import { heldDecisionSchema, heldPriceSchema } from '@tarazu/domain/imports';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { allow, createRouter, DONE, doneSchema, jsonBody, jsonReply, route } from '#platform/http';
import { confirmHeldPrices, discardHeldPrices, listHeldPrices } from '../heldPrices';

export const heldRoutes = createRouter()
  .openapi(
    route('get', '/held-prices', allow('analyst'), {
      summary: 'Implausible prices that wait for staff',
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(heldPriceSchema)),
    }),
    async (c) => c.json(await listHeldPrices(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/held-prices/decisions', allow('analyst'), {
      summary: 'Confirm or discard held prices',
      request: { body: jsonBody(heldDecisionSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { ids, decision } = c.req.valid('json');
      await (decision === 'confirm' ? confirmHeldPrices : discardHeldPrices)(c.var.platform, ids, c.var.user.id);
      return c.json(DONE, 200);
    },
  );
