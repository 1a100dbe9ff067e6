import { commoditySchema, mandiSchema, mergeInputSchema } from '@tarazu/domain/catalogue';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply } from '#platform/http';
import { mergeCommodities, mergeMandis } from './merge';

const request = { params: idParams, body: jsonBody(mergeInputSchema) };

export const mergingRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/mandis/{id}/merge',
      summary: 'Merge a duplicate mandi into the one to keep',
      ...allow('admin'),
      request,
      responses: jsonReply(mandiSchema),
    }),
    async (c) => {
      const merge = { fromId: c.req.valid('param').id, ...c.req.valid('json'), actorId: c.var.user.id };
      return c.json(await mergeMandis(c.var.platform, merge), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/commodities/{id}/merge',
      summary: 'Merge a duplicate commodity into the one to keep',
      ...allow('admin'),
      request,
      responses: jsonReply(commoditySchema),
    }),
    async (c) => {
      const merge = { fromId: c.req.valid('param').id, ...c.req.valid('json'), actorId: c.var.user.id };
      return c.json(await mergeCommodities(c.var.platform, merge), 200);
    },
  );
