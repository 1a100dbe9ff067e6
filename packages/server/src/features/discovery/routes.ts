import { discoverySchema } from '@tarazu/domain/discovery';
import { allow, createRoute, createRouter, idParams, jsonReply } from '#platform/http';
import { discoverPrice } from './discovery';

export const discoveryRoutes = createRouter().openapi(
  createRoute({
    method: 'get',
    path: '/commodities/{id}/discovery',
    summary: "The last seven days' mandi prices beside the deals agreed in them",
    ...allow('signed_in'),
    request: { params: idParams },
    responses: jsonReply(discoverySchema),
  }),
  async (c) => c.json(await discoverPrice(c.var.platform, c.req.valid('param').id), 200),
);
