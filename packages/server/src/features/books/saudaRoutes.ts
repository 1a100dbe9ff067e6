import type { Sauda, Step } from '@tarazu/domain/books';
import type * as z from 'zod';
import type { OpenBook } from './access';

import {
  adding,
  bookChoiceSchema,
  bookQuerySchema,
  brokerageAmount,
  namedSaudaSchema,
  newSaudaSchema,
  saudaEditSchema,
  saudaKind,
  versionedSchema,
} from '@tarazu/domain/books';
import { pageOf } from '@tarazu/domain/input';
import { onlyRow } from '#platform/db';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { openBook } from './access';
import { listRecords, partyNamesIn, toReply, writtenRecord } from './queries';
import { writeBook } from './writing';

type SaudaReply = z.input<typeof namedSaudaSchema>;

async function withNames(book: OpenBook, saudas: Sauda[]): Promise<SaudaReply[]> {
  const nameOf = await partyNamesIn(book, saudas);
  return saudas.map((sauda) =>
    toReply(namedSaudaSchema, {
      ...sauda,
      sellerName: nameOf(sauda.sellerId),
      buyerName: nameOf(sauda.buyerId),
      sellerBrokerageAmount: brokerageAmount(sauda, 'seller'),
      buyerBrokerageAmount: brokerageAmount(sauda, 'buyer'),
    }),
  );
}

async function writeSauda(book: OpenBook, step: Step & { id: string }, changeId?: string): Promise<SaudaReply> {
  await writeBook(book, [step], changeId);
  return onlyRow(await withNames(book, [await writtenRecord(book, saudaKind, step.id)]));
}

export const saudaRoutes = createRouter()
  .openapi(
    route('get', '/saudas', allow('signed_in'), {
      summary: 'A book’s sauda register, newest first',
      request: { query: bookQuerySchema },
      responses: jsonReply(pageOf(namedSaudaSchema)),
    }),
    async (c) => {
      const book = await openBook(c);
      const { items, nextCursor } = await listRecords(book, saudaKind, c.req.valid('query'));
      return c.json({ items: await withNames(book, items), nextCursor }, 200);
    },
  )
  .openapi(
    route('post', '/saudas', allow('signed_in'), {
      summary: 'Add a sauda with its brokerage entries. Sending its id again adds nothing',
      request: { query: bookChoiceSchema, body: jsonBody(newSaudaSchema) },
      responses: jsonReply(namedSaudaSchema),
    }),
    async (c) => {
      const { id, number, ...fields } = c.req.valid('json');
      return c.json(await writeSauda(await openBook(c), { ...adding(saudaKind, id, fields), number }, id), 200);
    },
  )
  .openapi(
    route('put', '/saudas/{id}', allow('signed_in'), {
      summary: 'Rewrite a sauda and its brokerage entries, or bring a void one back',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(saudaEditSchema) },
      responses: jsonReply(namedSaudaSchema),
    }),
    async (c) => {
      const { changeId, version, ...fields } = c.req.valid('json');
      const step = { action: 'edit', kind: saudaKind.name, ...c.req.valid('param'), version, fields } as const;
      return c.json(await writeSauda(await openBook(c), step, changeId), 200);
    },
  )
  .openapi(
    route('post', '/saudas/{id}/void', allow('signed_in'), {
      summary: 'Void a sauda and its brokerage entries',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(versionedSchema) },
      responses: jsonReply(namedSaudaSchema),
    }),
    async (c) => {
      const { changeId, version } = c.req.valid('json');
      const step = { action: 'void', kind: saudaKind.name, ...c.req.valid('param'), version } as const;
      return c.json(await writeSauda(await openBook(c), step, changeId), 200);
    },
  );
