import {
  hindiCorrectionsSchema,
  hindiNameEntrySchema,
  hindiNamesQuerySchema,
  mandiJoinSchema,
  mandiJoinsQuerySchema,
} from '@tarazu/domain/catalogue';
import { pageOf } from '@tarazu/domain/input';
import {
  allow,
  createRouter,
  DONE,
  doneSchema,
  idParams,
  jsonBody,
  jsonReply,
  pageOfList,
  route,
} from '#platform/http';
import { correctHindiNames, listHindiNames } from './hindi/corrections';
import { confirmJoin, listJoins } from './identity/joins';
import { readCatalogue } from './lists';

export const nameRoutes = createRouter()
  .openapi(
    route('get', '/mandi-joins', allow('admin'), {
      summary: 'Names in files that were taken to be a mandi listed otherwise',
      request: { query: mandiJoinsQuerySchema },
      responses: jsonReply(pageOf(mandiJoinSchema)),
    }),
    async (c) => {
      const query = c.req.valid('query');
      return c.json(
        pageOfList(listJoins(await readCatalogue(c.var.platform), query.status === 'confirmed'), query),
        200,
      );
    },
  )
  .openapi(
    route('post', '/mandi-joins/{id}/confirm', allow('admin'), {
      summary: 'Confirm that both are one mandi',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await confirmJoin(c.var.platform, c.req.valid('param').id, c.var.user.id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/hindi-names', allow('analyst'), {
      summary: 'The Hindi names of mandis, commodities or varieties, with who wrote each',
      request: { query: hindiNamesQuerySchema },
      responses: jsonReply(pageOf(hindiNameEntrySchema)),
    }),
    async (c) => {
      const query = c.req.valid('query');
      return c.json(pageOfList(await listHindiNames(c.var.platform, query), query), 200);
    },
  )
  .openapi(
    route('patch', '/hindi-names', allow('analyst'), {
      summary: 'Correct many Hindi names at once',
      request: { body: jsonBody(hindiCorrectionsSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await correctHindiNames(c.var.platform, c.req.valid('json').names, c.var.user.id);
      return c.json(DONE, 200);
    },
  );
