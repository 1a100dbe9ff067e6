import { pageOf } from '@tarazu/domain/input';
import { outlookSchema } from '@tarazu/domain/outlooks';
import { priceSelectionQuerySchema } from '@tarazu/domain/prices';
import { allow, createRoute, createRouter, idParams, jsonReply, wholeList } from '#platform/http';
import { listOutlooks } from './queries';

export const outlooksRoutes = createRouter().openapi(
  createRoute({
    method: 'get',
    path: '/commodities/{id}/outlooks',
    summary: "The computed outlook of a mandi's series or of the all-India level, one item for each horizon",
    ...allow('signed_in'),
    request: { params: idParams, query: priceSelectionQuerySchema },
    responses: jsonReply(pageOf(outlookSchema)),
  }),
  async (c) => {
    const selection = { commodityId: c.req.valid('param').id, ...c.req.valid('query') };
    return c.json(wholeList(await listOutlooks(c.var.platform.db, selection)), 200);
  },
);
