import * as z from 'zod';

import {
  fileNameSchema,
  isRemembered,
  LISTED_OUTCOMES,
  listedRowSchema,
  priceImportDetailSchema,
  priceImportSchema,
} from '@tarazu/domain/imports';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { readCatalogue } from '#features/catalogue';
import { allow, createRouter, idParams, jsonReply, languageOf, pageOfList, route } from '#platform/http';
import { allowAuthor } from '../authors';
import { withSuggestions } from '../names/suggestions';
import { getFindings, getImport, listImports, toListedRow } from '../records';
import { rejectedRowsCsv } from '../rejectedFile';

export const readRoutes = createRouter()
  .openapi(
    route('get', '/imports', allow('reporter'), {
      summary: 'Imports and drafts, newest first',
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(priceImportSchema)),
    }),
    async (c) => c.json(await listImports(c.var.platform.db, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('get', '/imports/{id}', allowAuthor, {
      summary: 'An import with its questions, counts and progress',
      request: { params: idParams },
      responses: jsonReply(priceImportDetailSchema),
    }),
    async (c) => c.json(await getImport(c.var.platform.db, c.req.valid('param').id, languageOf(c)), 200),
  )
  .openapi(
    route('get', '/imports/{id}/rows', allowAuthor, {
      summary: 'The listed rows of one outcome, with their lines and reasons',
      request: { params: idParams, query: pageQuerySchema.extend({ outcome: z.enum(LISTED_OUTCOMES) }) },
      responses: jsonReply(pageOf(listedRowSchema)),
    }),
    async (c) => {
      const query = c.req.valid('query');
      const findings = await getFindings(c.var.platform.db, c.req.valid('param').id);
      const { items, nextCursor } = pageOfList(findings?.listed[query.outcome] ?? [], query);
      return c.json({ items: items.map((row) => toListedRow(row, languageOf(c))), nextCursor }, 200);
    },
  )
  .openapi(
    route('get', '/imports/{id}/names', allowAuthor, {
      summary: 'Names that the catalogue does not know, with their likely matches',
      request: {
        params: idParams,
        query: pageQuerySchema.extend({ group: z.enum(['unknown', 'remembered']).default('unknown') }),
      },
      responses: jsonReply(pageOf(fileNameSchema)),
    }),
    async (c) => {
      const { platform } = c.var;
      const query = c.req.valid('query');
      const names = (await getFindings(platform.db, c.req.valid('param').id))?.names ?? [];
      const { items, nextCursor } = pageOfList(
        names.filter((name) => isRemembered(name) === (query.group === 'remembered')),
        query,
      );
      return c.json({ items: withSuggestions(items, await readCatalogue(platform)), nextCursor }, 200);
    },
  )
  .openapi(
    route('get', '/imports/{id}/rejected.csv', allowAuthor, {
      summary: 'The rejected rows, to mend and import again',
      request: { params: idParams },
      responses: { 200: { description: 'A CSV file', content: { 'text/csv': { schema: z.string() } } } },
    }),
    async (c) =>
      c.body(await rejectedRowsCsv(c.var.platform, c.req.valid('param').id, languageOf(c)), 200, {
        'Content-Type': 'text/csv; charset=utf-8',
        'Content-Disposition': 'attachment; filename="rejected-rows.csv"',
      }),
  );
