import {
  bookChangesSchema,
  bookQuerySchema,
  chargesEditSchema,
  earlierVersionSchema,
  entryEditSchema,
  namedEntrySchema,
  newEntrySchema,
  receiptSchema,
  savedChargesSchema,
  versionedSchema,
} from '@tarazu/domain/books';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply } from '#platform/http';
import { orIdTaken, writeBook } from './book';
import { getCharges, saveCharges } from './charges';
import { editEntry, markReceived, voidEntry, writeEntry } from './entries';
import { getEntry, listEntries, listHistory } from './queries';
import { changesAfter } from './sync';

const entryPage = pageOf(namedEntrySchema);
const historyPage = pageOf(earlierVersionSchema);

export const entryRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/ledger',
      summary: 'My entries, newest first',
      ...allow('signed_in'),
      request: { query: bookQuerySchema },
      responses: jsonReply(entryPage),
    }),
    async (c) =>
      c.json(entryPage.encode(await listEntries(c.var.platform.db, c.var.user.id, c.req.valid('query'))), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/ledger',
      summary: 'Add an entry. Sending its id again adds nothing',
      ...allow('signed_in'),
      request: { body: jsonBody(newEntrySchema) },
      responses: jsonReply(namedEntrySchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const entry = c.req.valid('json');
      await writeBook(platform, user.id, entry.id, (book) => writeEntry(book, entry));
      return c.json(namedEntrySchema.encode(orIdTaken(await getEntry(platform.db, user.id, entry.id))), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/ledger/changes',
      summary: 'What changed in my books after a cursor',
      ...allow('signed_in'),
      request: { query: pageQuerySchema.pick({ cursor: true }) },
      responses: jsonReply(bookChangesSchema),
    }),
    async (c) =>
      c.json(
        bookChangesSchema.encode(await changesAfter(c.var.platform.db, c.var.user.id, c.req.valid('query').cursor)),
        200,
      ),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/ledger/receipts',
      summary: 'Mark brokerage received, or due again',
      ...allow('signed_in'),
      request: { body: jsonBody(receiptSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const receipt = c.req.valid('json');
      await writeBook(c.var.platform, c.var.user.id, receipt.changeId, (book) => markReceived(book, receipt));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/ledger/charges',
      summary: 'My usual commission and charges',
      ...allow('signed_in'),
      responses: jsonReply(savedChargesSchema),
    }),
    async (c) => c.json(savedChargesSchema.encode(await getCharges(c.var.platform.db, c.var.user.id)), 200),
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/ledger/charges',
      summary: 'Save my usual commission and charges',
      ...allow('signed_in'),
      request: { body: jsonBody(chargesEditSchema) },
      responses: jsonReply(savedChargesSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const edit = c.req.valid('json');
      await writeBook(platform, user.id, edit.changeId, (book) => saveCharges(book, edit));
      return c.json(savedChargesSchema.encode(await getCharges(platform.db, user.id)), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/ledger/{id}',
      summary: 'Rewrite an entry, or bring a void one back',
      ...allow('signed_in'),
      request: { params: idParams, body: jsonBody(entryEditSchema) },
      responses: jsonReply(namedEntrySchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { id } = c.req.valid('param');
      const edit = c.req.valid('json');
      await writeBook(platform, user.id, edit.changeId, (book) => editEntry(book, id, edit));
      return c.json(namedEntrySchema.encode(orNotFound(await getEntry(platform.db, user.id, id))), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/ledger/{id}/void',
      summary: 'Void an entry',
      ...allow('signed_in'),
      request: { params: idParams, body: jsonBody(versionedSchema) },
      responses: jsonReply(namedEntrySchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { id } = c.req.valid('param');
      const { changeId, version } = c.req.valid('json');
      await writeBook(platform, user.id, changeId, (book) => voidEntry(book, id, version));
      return c.json(namedEntrySchema.encode(orNotFound(await getEntry(platform.db, user.id, id))), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/ledger/history/{id}',
      summary: 'The earlier versions of an entry or a sauda, newest first',
      ...allow('signed_in'),
      request: { params: idParams, query: pageQuerySchema },
      responses: jsonReply(historyPage),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(
        historyPage.encode(await listHistory(platform.db, user.id, c.req.valid('param').id, c.req.valid('query'))),
        200,
      );
    },
  );
