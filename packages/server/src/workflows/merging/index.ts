import { commoditySchema, mandiSchema, mergeInputSchema } from '@tarazu/domain/catalogue';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { mergeCommodities, mergeMandis } from './merge';
import { takeJoinBack } from './takeJoinBack';

const request = { params: idParams, body: jsonBody(mergeInputSchema) };

export const mergingRoutes = createRouter()
  .openapi(
    route('post', '/mandis/{id}/merge', allow('admin'), {
      summary: 'Merge a duplicate mandi into the one to keep',
      request,
      responses: jsonReply(mandiSchema),
    }),
    async (c) => {
      const merge = { fromId: c.req.valid('param').id, ...c.req.valid('json'), actorId: c.var.user.id };
      return c.json(await mergeMandis(c.var.platform, merge), 200);
    },
  )
  .openapi(
    route('post', '/mandi-joins/{id}/separate', allow('admin'), {
      summary: 'Take a join back: the name becomes a mandi, with the prices that came under it',
      request: { params: idParams },
      responses: jsonReply(mandiSchema),
    }),
    async (c) => c.json(await takeJoinBack(c.var.platform, c.req.valid('param').id, c.var.user.id), 200),
  )
  .openapi(
    route('post', '/commodities/{id}/merge', allow('admin'), {
      summary: 'Merge a duplicate commodity into the one to keep',
      request,
      responses: jsonReply(commoditySchema),
    }),
    async (c) => {
      const merge = { fromId: c.req.valid('param').id, ...c.req.valid('json'), actorId: c.var.user.id };
      return c.json(await mergeCommodities(c.var.platform, merge), 200);
    },
  );
