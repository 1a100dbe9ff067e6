import { idField, pageOf } from '@tarazu/domain/input';
import {
  phoneDealSchema,
  positionDealSchema,
  positionDealsQuerySchema,
  positionQuerySchema,
  positionSchema,
} from '@tarazu/domain/trades';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route, wholeList } from '#platform/http';
import { removePhoneDeal, savePhoneDeal } from './phoneDeals';
import { listPositionDeals, readPosition } from './position';

export const positionRoutes = createRouter()
  .openapi(
    route('get', '/position', allow('signed_in'), {
      summary: 'What is wanted, agreed, delivered and pending of each commodity',
      request: { query: positionQuerySchema },
      responses: jsonReply(pageOf(positionSchema)),
    }),
    async (c) => c.json(wholeList(await readPosition(c.var.platform, c.var.user, c.req.valid('query'))), 200),
  )
  .openapi(
    route('get', '/position/deals', allow('signed_in'), {
      summary: 'The deals behind a position',
      request: { query: positionDealsQuerySchema },
      responses: jsonReply(pageOf(positionDealSchema)),
    }),
    async (c) => c.json(await listPositionDeals(c.var.platform, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('put', '/phone-deals/{id}', allow('with_profile'), {
      summary: 'Enter or change a deal that was closed outside the Market',
      request: { params: idParams, body: jsonBody(phoneDealSchema) },
      responses: jsonReply(phoneDealSchema.extend({ id: idField })),
    }),
    async (c) => {
      const [{ id }, deal] = [c.req.valid('param'), c.req.valid('json')];
      await savePhoneDeal(c.var.platform, c.var.user.id, id, deal);
      return c.json({ id, ...phoneDealSchema.encode(deal) }, 200);
    },
  )
  .openapi(
    route('delete', '/phone-deals/{id}', allow('signed_in'), {
      summary: 'Remove a deal that was closed outside the Market',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await removePhoneDeal(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
