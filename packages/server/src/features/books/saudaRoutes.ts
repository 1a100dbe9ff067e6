import type { Sauda, Step } from '@tarazu/domain/books';
import type { OpenBook } from './access';

import * as z from 'zod';

import {
  adding,
  bookChoiceSchema,
  bookQuerySchema,
  brokerageAmount,
  headSchema,
  namedSaudaSchema,
  newSaudaSchema,
  readDeliveries,
  saudaEditSchema,
  saudaKind,
  saudaSettlementSchema,
  saudaTruckSchema,
  versionedSchema,
} from '@tarazu/domain/books';
import { fulfilmentOf, fulfilmentSchema } from '@tarazu/domain/deliveries';
import { pageOf } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { onlyRow } from '#platform/db';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { openBook } from './access';
import { listRecords, partyNamesIn, toReply, writtenRecord } from './queries';
import { readerOf } from './shelf';
import { writeBook } from './writing';

type SaudaReply = z.input<typeof namedSaudaSchema>;

const truckSchema = saudaTruckSchema.extend(headSchema.shape);
const settlementSchema = saudaSettlementSchema.extend(headSchema.shape);
const saudaDetailSchema = namedSaudaSchema.extend({
  fulfilment: fulfilmentSchema,
  deliveries: z.array(truckSchema),
  settlements: z.array(settlementSchema),
});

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
    route('get', '/saudas/{id}', allow('signed_in'), {
      summary: 'A sauda with its trucks, settlements and running account',
      request: { params: idParams, query: bookChoiceSchema },
      responses: jsonReply(saudaDetailSchema),
    }),
    async (c) => {
      const book = await openBook(c);
      const sauda = orNotFound(await readerOf(book).get(saudaKind, c.req.valid('param').id));
      const { trucks, settlements } = await readDeliveries(readerOf(book), sauda.id);
      const detail = {
        ...onlyRow(await withNames(book, [sauda])),
        fulfilment: fulfilmentSchema.encode(fulfilmentOf(sauda, trucks, settlements)),
        deliveries: trucks.map((truck) => toReply(truckSchema, truck)),
        settlements: settlements.map((settlement) => toReply(settlementSchema, settlement)),
      };
      return c.json(detail, 200);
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
