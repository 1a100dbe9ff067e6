import * as z from 'zod';

import { mandiInputSchema, mandiQuerySchema, mandiSchema } from '@tarazu/domain/catalogue';
import { pageOf } from '@tarazu/domain/input';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply, pageOfList } from '#platform/http';
import { findLikelyDuplicates } from './duplicates';
import { changeMandi, createMandi, getMandi } from './mandis';
import { searchMandis } from './search';

export const mandiRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/mandis',
      summary: 'Mandis by name, or best match first',
      ...allow('signed_in'),
      request: { query: mandiQuerySchema },
      responses: jsonReply(pageOf(mandiSchema)),
    }),
    async (c) => {
      const query = c.req.valid('query');
      return c.json(pageOfList(await searchMandis(c.var.platform, query), query), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/mandi-duplicates',
      summary: 'Pairs of mandis that may be one',
      ...allow('admin'),
      request: { query: mandiQuerySchema },
      responses: jsonReply(pageOf(z.object({ first: mandiSchema, second: mandiSchema }))),
    }),
    async (c) => {
      const query = c.req.valid('query');
      return c.json(pageOfList(findLikelyDuplicates(await searchMandis(c.var.platform, query)), query), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/mandis/{id}',
      summary: 'A mandi',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(mandiSchema),
    }),
    async (c) => c.json(await getMandi(c.var.platform.db, c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/mandis',
      summary: 'Add a mandi',
      ...allow('admin'),
      request: { body: jsonBody(mandiInputSchema) },
      responses: jsonReply(mandiSchema),
    }),
    async (c) => c.json(await createMandi(c.var.platform, c.req.valid('json'), c.var.user.id), 200),
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/mandis/{id}',
      summary: 'Change or deactivate a mandi',
      ...allow('admin'),
      request: { params: idParams, body: jsonBody(mandiInputSchema.partial()) },
      responses: jsonReply(mandiSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(await changeMandi(platform, c.req.valid('param').id, c.req.valid('json'), user.id), 200);
    },
  );
