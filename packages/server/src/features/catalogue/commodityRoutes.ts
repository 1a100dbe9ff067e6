import type { RouteAccess } from '#platform/http';

import { every } from 'hono/combine';
import { etag } from 'hono/etag';
import * as z from 'zod';

import { commodityInputSchema, commodityQuerySchema, commoditySchema } from '@tarazu/domain/catalogue';
import { pageOf } from '@tarazu/domain/input';
import { allow, createRouter, idParams, jsonBody, jsonReply, pageOfList, route } from '#platform/http';
import { changeCommodity, createCommodity, getCommodity, isUnitLocked } from './commodities';
import { readCatalogue } from './lists';
import { searchCommodities } from './search';

const tagged = (access: RouteAccess): RouteAccess => ({
  ...access,
  middleware: every(access.middleware, etag({ weak: true })),
});

export const commodityRoutes = createRouter()
  .openapi(
    route('get', '/commodities', allow('signed_in'), {
      summary: 'Commodities by name, or best match first',
      request: { query: commodityQuerySchema },
      responses: jsonReply(pageOf(commoditySchema)),
    }),
    async (c) => {
      const query = c.req.valid('query');
      return c.json(pageOfList(await searchCommodities(c.var.platform, query), query), 200);
    },
  )
  .openapi(
    route('get', '/commodity-list', tagged(allow('signed_in')), {
      summary: 'Every commodity, active or not, for a device to keep',
      responses: jsonReply(pageOf(commoditySchema)),
    }),
    async (c) => c.json({ items: (await readCatalogue(c.var.platform)).commodities, nextCursor: null }, 200),
  )
  .openapi(
    route('get', '/commodities/{id}', allow('signed_in'), {
      summary: 'A commodity',
      request: { params: idParams },
      responses: jsonReply(commoditySchema.extend({ unitLocked: z.boolean() })),
    }),
    async (c) => {
      const { db } = c.var.platform;
      const commodity = await getCommodity(db, c.req.valid('param').id);
      return c.json({ ...commodity, unitLocked: await isUnitLocked(db, commodity.id) }, 200);
    },
  )
  .openapi(
    route('post', '/commodities', allow('admin'), {
      summary: 'Add a commodity',
      request: { body: jsonBody(commodityInputSchema) },
      responses: jsonReply(commoditySchema),
    }),
    async (c) => c.json(await createCommodity(c.var.platform, c.req.valid('json'), c.var.user.id), 200),
  )
  .openapi(
    route('patch', '/commodities/{id}', allow('admin'), {
      summary: 'Change or deactivate a commodity',
      request: { params: idParams, body: jsonBody(commodityInputSchema.partial()) },
      responses: jsonReply(commoditySchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(await changeCommodity(platform, c.req.valid('param').id, c.req.valid('json'), user.id), 200);
    },
  );
