import {
  bookQuerySchema,
  namedSaudaSchema,
  newSaudaSchema,
  saudaEditSchema,
  versionedSchema,
} from '@tarazu/domain/books';
import { pageOf } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { orIdTaken, writeBook } from './book';
import { getSauda, listSaudas } from './queries';
import { addSauda, editSauda, voidSauda } from './saudas';

const saudaPage = pageOf(namedSaudaSchema);

export const saudaRoutes = createRouter()
  .openapi(
    route('get', '/saudas', allow('signed_in'), {
      summary: 'My sauda register, newest first',
      request: { query: bookQuerySchema },
      responses: jsonReply(saudaPage),
    }),
    async (c) =>
      c.json(saudaPage.encode(await listSaudas(c.var.platform.db, c.var.user.id, c.req.valid('query'))), 200),
  )
  .openapi(
    route('post', '/saudas', allow('signed_in'), {
      summary: 'Add a sauda with its brokerage entries. Sending its id again adds nothing',
      request: { body: jsonBody(newSaudaSchema) },
      responses: jsonReply(namedSaudaSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const sauda = c.req.valid('json');
      await writeBook(platform, user.id, sauda.id, (book) => addSauda(book, sauda));
      return c.json(namedSaudaSchema.encode(orIdTaken(await getSauda(platform.db, user.id, sauda.id))), 200);
    },
  )
  .openapi(
    route('put', '/saudas/{id}', allow('signed_in'), {
      summary: 'Rewrite a sauda and its brokerage entries, or bring a void one back',
      request: { params: idParams, body: jsonBody(saudaEditSchema) },
      responses: jsonReply(namedSaudaSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { id } = c.req.valid('param');
      const edit = c.req.valid('json');
      await writeBook(platform, user.id, edit.changeId, (book) => editSauda(book, id, edit));
      return c.json(namedSaudaSchema.encode(orNotFound(await getSauda(platform.db, user.id, id))), 200);
    },
  )
  .openapi(
    route('post', '/saudas/{id}/void', allow('signed_in'), {
      summary: 'Void a sauda and its brokerage entries',
      request: { params: idParams, body: jsonBody(versionedSchema) },
      responses: jsonReply(namedSaudaSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { id } = c.req.valid('param');
      const { changeId, version } = c.req.valid('json');
      await writeBook(platform, user.id, changeId, (book) => voidSauda(book, id, version));
      return c.json(namedSaudaSchema.encode(orNotFound(await getSauda(platform.db, user.id, id))), 200);
    },
  );
