import type { Kind, Stored } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Fulfilment } from '@tarazu/domain/deliveries';
import type { OpenBook } from './access';

import {
  adding,
  bookChoiceSchema,
  headSchema,
  readDeliveries,
  saudaKind,
  saudaSettlementSchema,
  saudaTruckSchema,
  settlementKind,
  truckKind,
  versionedSchema,
} from '@tarazu/domain/books';
import { dayInIndia } from '@tarazu/domain/days';
import {
  assertHasHappened,
  fulfilmentOf,
  fulfilmentSchema,
  settlementFieldsSchema,
  truckFieldsSchema,
} from '@tarazu/domain/deliveries';
import { idField } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { openBook } from './access';
import { toReply, writtenRecord } from './queries';
import { readerOf } from './shelf';
import { voidRoute } from './voidRoute';
import { writeBook } from './writing';

const withAccount = { ...headSchema.shape, fulfilment: fulfilmentSchema };
const truckReplySchema = saudaTruckSchema.extend(withAccount);
const settlementReplySchema = saudaSettlementSchema.extend(withAccount);

interface OfSauda {
  saudaId: string;
  date: Day;
}

/** Adds a truck or a settlement, or with a `version` rewrites it. It comes back with its sauda's running account. */
async function writeDelivery<Fields extends OfSauda, Content extends OfSauda>(
  book: OpenBook,
  kind: Kind<Fields, Content>,
  fields: NoInfer<Fields>,
  { id, version, changeId }: { id: string; version?: string; changeId?: string },
): Promise<Stored<Content> & { fulfilment: Fulfilment }> {
  assertHasHappened(fields, dayInIndia(book.platform.now()));
  const step = adding<Fields>(kind, id, fields);
  await writeBook(book, [version ? { ...step, action: 'edit', version } : step], version ? changeId : id);

  const [written, reader] = [await writtenRecord(book, kind, id), readerOf(book)];
  const sauda = orNotFound(await reader.get(saudaKind, written.saudaId));
  const { trucks, settlements } = await readDeliveries(reader, sauda.id);
  return { ...written, fulfilment: fulfilmentOf(sauda, trucks, settlements) };
}

export const saudaDeliveryRoutes = createRouter()
  .openapi(
    route('post', '/saudas/{id}/deliveries', allow('signed_in'), {
      summary: 'Record a truck, in the sauda’s unit. Sending its id again adds nothing',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(truckFieldsSchema.extend({ id: idField })) },
      responses: jsonReply(truckReplySchema),
    }),
    async (c) => {
      const { id, ...truck } = c.req.valid('json');
      const fields = { ...truck, saudaId: c.req.valid('param').id };
      return c.json(toReply(truckReplySchema, await writeDelivery(await openBook(c), truckKind, fields, { id })), 200);
    },
  )
  .openapi(
    route('put', '/saudas/deliveries/{id}', allow('signed_in'), {
      summary: 'Rewrite a truck, or bring a void one back',
      request: {
        params: idParams,
        query: bookChoiceSchema,
        body: jsonBody(saudaTruckSchema.extend(versionedSchema.shape)),
      },
      responses: jsonReply(truckReplySchema),
    }),
    async (c) => {
      const { version, changeId, ...fields } = c.req.valid('json');
      const head = { ...c.req.valid('param'), version, changeId };
      return c.json(toReply(truckReplySchema, await writeDelivery(await openBook(c), truckKind, fields, head)), 200);
    },
  )
  .openapi(
    route('post', '/saudas/{id}/settlement', allow('signed_in'), {
      summary: 'Settle all that is pending at a rate, or without one cancel it',
      request: {
        params: idParams,
        query: bookChoiceSchema,
        body: jsonBody(settlementFieldsSchema.extend({ id: idField })),
      },
      responses: jsonReply(settlementReplySchema),
    }),
    async (c) => {
      const { id, ...settlement } = c.req.valid('json');
      const fields = { ...settlement, saudaId: c.req.valid('param').id };
      const written = await writeDelivery(await openBook(c), settlementKind, fields, { id });
      return c.json(toReply(settlementReplySchema, written), 200);
    },
  )
  .route('/', voidRoute('/saudas/deliveries', truckKind, 'Void a truck'))
  .route(
    '/',
    voidRoute('/saudas/settlements', settlementKind, 'Void a settlement, so that its quantity is pending again'),
  );
