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
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { orIdTaken, writeBook } from './book';
import { getCharges, saveCharges } from './charges';
import { editEntry, markReceived, voidEntry, writeEntry } from './entries';
import { getEntry, listEntries, listHistory } from './queries';
import { changesAfter } from './sync';

const entryPage = pageOf(namedEntrySchema);
const historyPage = pageOf(earlierVersionSchema);

export const entryRoutes = createRouter()
  .openapi(
    route('get', '/ledger', allow('signed_in'), {
      summary: 'My entries, newest first',
      request: { query: bookQuerySchema },
      responses: jsonReply(entryPage),
    }),
    async (c) =>
      c.json(entryPage.encode(await listEntries(c.var.platform.db, c.var.user.id, c.req.valid('query'))), 200),
  )
  .openapi(
    route('post', '/ledger', allow('signed_in'), {
      summary: 'Add an entry. Sending its id again adds nothing',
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
    route('get', '/ledger/changes', allow('signed_in'), {
      summary: 'What changed in my books after a cursor',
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
    route('post', '/ledger/receipts', allow('signed_in'), {
      summary: 'Mark brokerage received, or due again',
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
    route('get', '/ledger/charges', allow('signed_in'), {
      summary: 'My usual commission and charges',
      responses: jsonReply(savedChargesSchema),
    }),
    async (c) => c.json(savedChargesSchema.encode(await getCharges(c.var.platform.db, c.var.user.id)), 200),
  )
  .openapi(
    route('put', '/ledger/charges', allow('signed_in'), {
      summary: 'Save my usual commission and charges',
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
    route('put', '/ledger/{id}', allow('signed_in'), {
      summary: 'Rewrite an entry, or bring a void one back',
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
    route('post', '/ledger/{id}/void', allow('signed_in'), {
      summary: 'Void an entry',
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
    route('get', '/ledger/history/{id}', allow('signed_in'), {
      summary: 'The earlier versions of an entry or a sauda, newest first',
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
