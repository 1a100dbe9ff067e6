import * as z from 'zod';

import {
  MAX_PARTY_FILE_BYTES,
  newPartySchema,
  partyEditSchema,
  partyImportSchema,
  partyMergeSchema,
  partyWithBalanceSchema,
} from '@tarazu/domain/books';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import {
  allow,
  createRouter,
  fileField,
  idParams,
  jsonBody,
  jsonReply,
  languageOf,
  multipartBody,
  route,
} from '#platform/http';
import { orIdTaken, writeBook } from './book';
import { addParty, editParty, mergeParty } from './parties';
import { importParties } from './partyImport';
import { getParty, listParties } from './queries';

const partyFileSchema = z.object({
  file: fileField,
  dryRun: z.stringbool().default(false),
});

const partyPage = pageOf(partyWithBalanceSchema);

export const partyRoutes = createRouter()
  .openapi(
    route('get', '/ledger/parties', allow('signed_in'), {
      summary: 'My parties by name. A positive balance is owed to me',
      request: { query: pageQuerySchema },
      responses: jsonReply(partyPage),
    }),
    async (c) =>
      c.json(partyPage.encode(await listParties(c.var.platform.db, c.var.user.id, c.req.valid('query'))), 200),
  )
  .openapi(
    route('post', '/ledger/parties', allow('signed_in'), {
      summary: 'Add a party',
      request: { body: jsonBody(newPartySchema) },
      responses: jsonReply(partyWithBalanceSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const party = c.req.valid('json');
      await writeBook(platform, user.id, party.id, (book) => addParty(book, party));
      return c.json(partyWithBalanceSchema.encode(orIdTaken(await getParty(platform.db, user.id, party.id))), 200);
    },
  )
  .openapi(
    route(
      'post',
      '/ledger/parties/import',
      allow('signed_in', { maxBodyBytes: MAX_PARTY_FILE_BYTES, tooLarge: 'party_file_too_large' }),
      {
        summary: 'Add the parties of a CSV file, with their opening balances',
        request: { body: multipartBody(partyFileSchema) },
        responses: jsonReply(partyImportSchema),
      },
    ),
    async (c) => {
      const { platform, user } = c.var;
      const { file, dryRun } = c.req.valid('form');
      return c.json(
        partyImportSchema.encode(await importParties(platform, user.id, file, { dryRun, language: languageOf(c) })),
        200,
      );
    },
  )
  .openapi(
    route('put', '/ledger/parties/{id}', allow('signed_in'), {
      summary: 'Change a party’s name, phone or opening balance',
      request: { params: idParams, body: jsonBody(partyEditSchema) },
      responses: jsonReply(partyWithBalanceSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { id } = c.req.valid('param');
      const edit = c.req.valid('json');
      await writeBook(platform, user.id, edit.changeId, (book) => editParty(book, id, edit));
      return c.json(partyWithBalanceSchema.encode(orNotFound(await getParty(platform.db, user.id, id))), 200);
    },
  )
  .openapi(
    route('post', '/ledger/parties/{id}/merge', allow('signed_in'), {
      summary: 'Merge a party into another, which is returned',
      request: { params: idParams, body: jsonBody(partyMergeSchema) },
      responses: jsonReply(partyWithBalanceSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { id } = c.req.valid('param');
      const { changeId, intoId } = c.req.valid('json');
      await writeBook(platform, user.id, changeId, (book) => mergeParty(book, id, intoId));
      return c.json(partyWithBalanceSchema.encode(orNotFound(await getParty(platform.db, user.id, id))), 200);
    },
  );
