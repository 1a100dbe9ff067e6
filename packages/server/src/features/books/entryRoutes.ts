import type { Entry, Step } from '@tarazu/domain/books';
import type * as z from 'zod';
import type { OpenBook } from './access';

import {
  acting,
  adding,
  bookChoiceSchema,
  bookQuerySchema,
  chargesEditSchema,
  chargesKind,
  entryEditSchema,
  entryKind,
  markReceived,
  namedEntrySchema,
  newEntrySchema,
  NO_SAVED_CHARGES,
  receiptSchema,
  savedChargesSchema,
  SETTING_ID,
  versionedSchema,
} from '@tarazu/domain/books';
import { pageOf } from '@tarazu/domain/input';
import { onlyRow } from '#platform/db';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { openBook } from './access';
import { listRecords, partyNamesIn, toReply, writtenRecord } from './queries';
import { readerOf } from './shelf';
import { writeBook } from './writing';

type EntryReply = z.input<typeof namedEntrySchema>;

async function withNames(book: OpenBook, entries: Entry[]): Promise<EntryReply[]> {
  const nameOf = await partyNamesIn(book, entries);
  return entries.map((entry) =>
    toReply(namedEntrySchema, {
      ...entry,
      userId: book.ownerId,
      partyName: entry.partyId ? nameOf(entry.partyId) : null,
    }),
  );
}

async function writeEntry(book: OpenBook, step: Step & { id: string }, changeId?: string): Promise<EntryReply> {
  await writeBook(book, [step], changeId);
  return onlyRow(await withNames(book, [await writtenRecord(book, entryKind, step.id)]));
}

async function readCharges(book: OpenBook): Promise<z.input<typeof savedChargesSchema>> {
  return savedChargesSchema.encode((await readerOf(book).get(chargesKind, SETTING_ID)) ?? NO_SAVED_CHARGES);
}

export const entryRoutes = createRouter()
  .openapi(
    route('get', '/ledger', allow('signed_in'), {
      summary: 'A book’s entries, newest first',
      request: { query: bookQuerySchema },
      responses: jsonReply(pageOf(namedEntrySchema)),
    }),
    async (c) => {
      const book = await openBook(c);
      const { items, nextCursor } = await listRecords(book, entryKind, c.req.valid('query'));
      return c.json({ items: await withNames(book, items), nextCursor }, 200);
    },
  )
  .openapi(
    route('post', '/ledger', allow('signed_in'), {
      summary: 'Add an entry. Sending its id again adds nothing',
      request: { query: bookChoiceSchema, body: jsonBody(newEntrySchema) },
      responses: jsonReply(namedEntrySchema),
    }),
    async (c) => {
      const { id, ...fields } = c.req.valid('json');
      return c.json(await writeEntry(await openBook(c), adding(entryKind, id, fields), id), 200);
    },
  )
  .openapi(
    route('post', '/ledger/receipts', allow('signed_in'), {
      summary: 'Mark brokerage received, or due again',
      request: { query: bookChoiceSchema, body: jsonBody(receiptSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { changeId, ...receipt } = c.req.valid('json');
      await writeBook(await openBook(c), [acting(markReceived, receipt)], changeId);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/ledger/charges', allow('signed_in'), {
      summary: 'The usual commission and charges',
      request: { query: bookChoiceSchema },
      responses: jsonReply(savedChargesSchema),
    }),
    async (c) => c.json(await readCharges(await openBook(c)), 200),
  )
  .openapi(
    route('put', '/ledger/charges', allow('signed_in'), {
      summary: 'Save the usual commission and charges',
      request: { query: bookChoiceSchema, body: jsonBody(chargesEditSchema) },
      responses: jsonReply(savedChargesSchema),
    }),
    async (c) => {
      const book = await openBook(c);
      const { changeId, version, ...fields } = c.req.valid('json');
      const step = adding(chargesKind, SETTING_ID, fields);
      await writeBook(
        book,
        [version === NO_SAVED_CHARGES.version ? step : { ...step, action: 'edit', version }],
        changeId,
      );
      return c.json(await readCharges(book), 200);
    },
  )
  .openapi(
    route('put', '/ledger/{id}', allow('signed_in'), {
      summary: 'Rewrite an entry, or bring a void one back',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(entryEditSchema) },
      responses: jsonReply(namedEntrySchema),
    }),
    async (c) => {
      const { changeId, version, ...fields } = c.req.valid('json');
      const step = { action: 'edit', kind: entryKind.name, ...c.req.valid('param'), version, fields } as const;
      return c.json(await writeEntry(await openBook(c), step, changeId), 200);
    },
  )
  .openapi(
    route('post', '/ledger/{id}/void', allow('signed_in'), {
      summary: 'Void an entry',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(versionedSchema) },
      responses: jsonReply(namedEntrySchema),
    }),
    async (c) => {
      const { changeId, version } = c.req.valid('json');
      const step = { action: 'void', kind: entryKind.name, ...c.req.valid('param'), version } as const;
      return c.json(await writeEntry(await openBook(c), step, changeId), 200);
    },
  );
