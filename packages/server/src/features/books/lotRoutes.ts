import type { AgentLot, Step } from '@tarazu/domain/books';
import type * as z from 'zod';
import type { OpenBook } from './access';

import {
  adding,
  bookChoiceSchema,
  bookQuerySchema,
  lotEditSchema,
  lotKind,
  newLotSchema,
  versionedSchema,
  workedLotSchema,
  workLot,
} from '@tarazu/domain/books';
import { pageOf } from '@tarazu/domain/input';
import { onlyRow } from '#platform/db';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { openBook } from './access';
import { listRecords, partyNamesIn, toReply, writtenRecord } from './queries';
import { writeBook } from './writing';

type LotReply = z.input<typeof workedLotSchema>;

async function workedOut(book: OpenBook, lots: AgentLot[]): Promise<LotReply[]> {
  const nameOf = await partyNamesIn(book, lots);
  return lots.map((lot) => {
    const { farmer, buyers, income, held, payable } = workLot(lot);
    return toReply(workedLotSchema, {
      ...lot,
      farmerName: nameOf(lot.farmerId),
      sales: lot.sales.map((part) => ({ ...part, buyerName: part.buyerId ? nameOf(part.buyerId) : null })),
      buyers: buyers.map(({ buyerId, total }) => ({ buyerId, buyerName: nameOf(buyerId), total })),
      value: farmer.value,
      income,
      held,
      payable,
    });
  });
}

async function writeLot(book: OpenBook, step: Step & { id: string }, changeId?: string): Promise<LotReply> {
  await writeBook(book, [step], changeId);
  return onlyRow(await workedOut(book, [await writtenRecord(book, lotKind, step.id)]));
}

export const lotRoutes = createRouter()
  .openapi(
    route('get', '/lots', allow('signed_in'), {
      summary: 'A commission agent’s lots, newest first',
      request: { query: bookQuerySchema },
      responses: jsonReply(pageOf(workedLotSchema)),
    }),
    async (c) => {
      const book = await openBook(c);
      const { items, nextCursor } = await listRecords(book, lotKind, c.req.valid('query'));
      return c.json({ items: await workedOut(book, items), nextCursor }, 200);
    },
  )
  .openapi(
    route('post', '/lots', allow('signed_in'), {
      summary: 'Add a lot, which books the farmer, the buyers and each charge. Sending its id again adds nothing',
      request: { query: bookChoiceSchema, body: jsonBody(newLotSchema) },
      responses: jsonReply(workedLotSchema),
    }),
    async (c) => {
      const { id, ...fields } = c.req.valid('json');
      return c.json(await writeLot(await openBook(c), adding(lotKind, id, fields), id), 200);
    },
  )
  .openapi(
    route('put', '/lots/{id}', allow('signed_in'), {
      summary: 'Price or correct a lot, or bring a void one back',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(lotEditSchema) },
      responses: jsonReply(workedLotSchema),
    }),
    async (c) => {
      const { changeId, version, ...fields } = c.req.valid('json');
      const step = { action: 'edit', kind: lotKind.name, ...c.req.valid('param'), version, fields } as const;
      return c.json(await writeLot(await openBook(c), step, changeId), 200);
    },
  )
  .openapi(
    route('post', '/lots/{id}/void', allow('signed_in'), {
      summary: 'Void a lot, with the interest and the payment on its slip',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(versionedSchema) },
      responses: jsonReply(workedLotSchema),
    }),
    async (c) => {
      const { changeId, version } = c.req.valid('json');
      const step = { action: 'void', kind: lotKind.name, ...c.req.valid('param'), version } as const;
      return c.json(await writeLot(await openBook(c), step, changeId), 200);
    },
  );
