import { pageOf } from '@tarazu/domain/input';
import { outlookSchema } from '@tarazu/domain/outlooks';
import { priceSelectionQuerySchema } from '@tarazu/domain/prices';
import { allow, createRouter, idParams, jsonReply, route, wholeList } from '#platform/http';
import { listOutlooks } from './queries';

export const outlooksRoutes = createRouter().openapi(
  route('get', '/commodities/{id}/outlooks', allow('signed_in'), {
    summary: "The computed outlook of a mandi's series or of the all-India level, one item for each horizon",
    request: { params: idParams, query: priceSelectionQuerySchema },
    responses: jsonReply(pageOf(outlookSchema)),
  }),
  async (c) => {
    const selection = { commodityId: c.req.valid('param').id, ...c.req.valid('query') };
    return c.json(wholeList(await listOutlooks(c.var.platform.db, selection)), 200);
  },
);
