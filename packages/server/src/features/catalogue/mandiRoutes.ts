import * as z from 'zod';

import { mandiInputSchema, mandiQuerySchema, mandiSchema } from '@tarazu/domain/catalogue';
import { pageOf } from '@tarazu/domain/input';
import { distanceFields } from '@tarazu/domain/prices';
import { allow, createRouter, idParams, jsonBody, jsonReply, pageOfList, route } from '#platform/http';
import { findLikelyDuplicates } from './duplicates';
import { readCatalogue } from './lists';
import { changeMandi, createMandi, getMandi } from './mandis';
import { nearnessOf, withDistances } from './nearness';
import { searchMandis } from './search';

export const mandiRoutes = createRouter()
  .openapi(
    route('get', '/mandis', allow('signed_in'), {
      summary: 'Mandis by name, or best match first',
      request: { query: mandiQuerySchema },
      responses: jsonReply(pageOf(mandiSchema.extend(z.object(distanceFields).partial().shape))),
    }),
    async (c) => {
      const query = c.req.valid('query');
      const { platform, user } = c.var;
      const found = await searchMandis(platform, query);
      const nearness = query.sort && nearnessOf(await readCatalogue(platform), user.place);
      return c.json(pageOfList(nearness ? withDistances(found, nearness, !!query.q) : found, query), 200);
    },
  )
  .openapi(
    route('get', '/mandi-duplicates', allow('admin'), {
      summary: 'Pairs of mandis that may be one',
      request: { query: mandiQuerySchema },
      responses: jsonReply(pageOf(z.object({ first: mandiSchema, second: mandiSchema }))),
    }),
    async (c) => {
      const query = c.req.valid('query');
      return c.json(pageOfList(findLikelyDuplicates(await searchMandis(c.var.platform, query)), query), 200);
    },
  )
  .openapi(
    route('get', '/mandis/{id}', allow('signed_in'), {
      summary: 'A mandi',
      request: { params: idParams },
      responses: jsonReply(mandiSchema),
    }),
    async (c) => c.json(await getMandi(c.var.platform.db, c.req.valid('param').id), 200),
  )
  .openapi(
    route('post', '/mandis', allow('admin'), {
      summary: 'Add a mandi',
      request: { body: jsonBody(mandiInputSchema) },
      responses: jsonReply(mandiSchema),
    }),
    async (c) => c.json(await createMandi(c.var.platform, c.req.valid('json'), c.var.user.id), 200),
  )
  .openapi(
    route('patch', '/mandis/{id}', allow('admin'), {
      summary: 'Change or deactivate a mandi',
      request: { params: idParams, body: jsonBody(mandiInputSchema.partial()) },
      responses: jsonReply(mandiSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(await changeMandi(platform, c.req.valid('param').id, c.req.valid('json'), user.id), 200);
    },
  );
