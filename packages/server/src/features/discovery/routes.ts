import { discoverySchema } from '@tarazu/domain/discovery';
import { allow, createRouter, idParams, jsonReply, route } from '#platform/http';
import { discoverPrice } from './discovery';

export const discoveryRoutes = createRouter().openapi(
  route('get', '/commodities/{id}/discovery', allow('signed_in'), {
    summary: "The last seven days' mandi prices beside the deals agreed in them",
    request: { params: idParams },
    responses: jsonReply(discoverySchema),
  }),
  async (c) => c.json(await discoverPrice(c.var.platform, c.req.valid('param').id), 200),
);
