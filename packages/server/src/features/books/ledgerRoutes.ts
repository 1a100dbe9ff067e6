import type { AccountKey } from '@tarazu/domain/books';

import {
  bookChangesSchema,
  bookChoiceSchema,
  bookQuerySchema,
  copyQuerySchema,
  copyStandingSchema,
  earlierVersionSchema,
  MAX_SYNC_BYTES,
  readAccount,
  sortedIntoLists,
  syncReplySchema,
  syncRequestSchema,
  trialBalance,
  trialBalanceRowSchema,
} from '@tarazu/domain/books';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { allow, createRouter, idParams, jsonBody, jsonReply, languageOf, route, wholeList } from '#platform/http';
import { openBook } from './access';
import { readBalances } from './postings';
import { listHistory } from './queries';
import { readerOf } from './shelf';
import { recordsAfter, standingOfCopy, syncBook } from './sync';

const trialBalanceSchema = pageOf(trialBalanceRowSchema);

/** The routes that span every kind of record. */
export const ledgerRoutes = createRouter()
  .openapi(
    route('post', '/ledger/sync', allow('signed_in', { maxBodyBytes: MAX_SYNC_BYTES }), {
      summary: 'Make a device’s queued changes, and fetch the records that changed after its cursor',
      description: 'This route copies records as they are stored, so its money is in paise.',
      request: { query: bookChoiceSchema, body: jsonBody(syncRequestSchema) },
      responses: jsonReply(syncReplySchema),
    }),
    async (c) => c.json(await syncBook(await openBook(c), c.req.valid('json'), languageOf(c)), 200),
  )
  .openapi(
    route('post', '/book-copies/check', allow('public'), {
      summary: 'Whether a device whose session has ended may erase its copy of a book',
      request: { body: jsonBody(copyQuerySchema) },
      responses: jsonReply(copyStandingSchema),
    }),
    async (c) => c.json({ standing: await standingOfCopy(c.var.platform, c.req.valid('json')) }, 200),
  )
  .openapi(
    route('get', '/ledger/changes', allow('signed_in'), {
      summary: 'The parties, entries, saudas and charges that changed after a cursor',
      request: { query: bookQuerySchema.pick({ bookId: true, cursor: true }) },
      responses: jsonReply(bookChangesSchema),
    }),
    async (c) => {
      const { records, ...position } = await recordsAfter(await openBook(c), c.req.valid('query').cursor);
      return c.json(bookChangesSchema.encode({ ...sortedIntoLists(records), ...position }), 200);
    },
  )
  .openapi(
    route('get', '/ledger/trial-balance', allow('signed_in'), {
      summary: 'Every account that is not at zero at the end of a day. Debits are positive',
      request: { query: bookQuerySchema.pick({ bookId: true, to: true }) },
      responses: jsonReply(trialBalanceSchema),
    }),
    async (c) => {
      const book = await openBook(c);
      const balances = await readBalances(book, c.req.valid('query'));
      const ids = (Object.keys(balances) as AccountKey[]).flatMap((account) => readAccount(account).recordId ?? []);
      const names = new Map((await readerOf(book).preload(ids)).map(({ id, name }) => [id, name]));
      return c.json(
        trialBalanceSchema.encode(wholeList(trialBalance(balances, languageOf(c), (id) => names.get(id)))),
        200,
      );
    },
  )
  .openapi(
    route('get', '/ledger/history/{id}', allow('signed_in'), {
      summary: 'The earlier versions of a record, newest first',
      request: { params: idParams, query: pageQuerySchema.extend(bookChoiceSchema.shape) },
      responses: jsonReply(pageOf(earlierVersionSchema)),
    }),
    async (c) => c.json(await listHistory(await openBook(c), c.req.valid('param').id, c.req.valid('query')), 200),
  );
