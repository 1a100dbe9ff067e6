import type { Party, Step } from '@tarazu/domain/books';
import type * as z from 'zod';
import type { OpenBook } from './access';

import {
  acting,
  adding,
  bookChoiceSchema,
  findParty,
  mergeParty,
  newPartySchema,
  partyEditSchema,
  partyKind,
  partyMergeSchema,
  partyWithBalanceSchema,
} from '@tarazu/domain/books';
import { pageOf, pageQuerySchema, paiseFrom, rupeesSchema } from '@tarazu/domain/input';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { onlyRow } from '#platform/db';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { openBook } from './access';
import { partyListRoutes } from './partyLists/routes';
import { readBalances } from './postings';
import { listParties, toReply, writtenRecord } from './queries';
import { readerOf } from './shelf';
import { writeBook } from './writing';

const partyReplySchema = partyWithBalanceSchema.extend({
  brokerageDue: paiseFrom(rupeesSchema).describe('It is no part of the balance. Below zero, it was paid in advance.'),
});
type PartyReply = z.input<typeof partyReplySchema>;

async function withBalances(book: OpenBook, parties: Party[]): Promise<PartyReply[]> {
  const balances = await readBalances(book, {
    accounts: parties.flatMap(({ id }) => [`party:${id}`, `due:${id}`] as const),
  });
  return parties.map((party) =>
    toReply(partyReplySchema, {
      ...party,
      balance: balances[`party:${party.id}`] ?? ZERO_PAISE,
      brokerageDue: balances[`due:${party.id}`] ?? ZERO_PAISE,
    }),
  );
}

async function writeParty(book: OpenBook, id: string, step: Step, changeId?: string): Promise<PartyReply> {
  await writeBook(book, [step], changeId);
  const party = (await findParty(readerOf(book), id)) ?? (await writtenRecord(book, partyKind, id));
  return onlyRow(await withBalances(book, [party]));
}

export const partyRoutes = createRouter()
  .route('/', partyListRoutes)
  .openapi(
    route('get', '/ledger/parties', allow('signed_in'), {
      summary: 'A book’s parties by name. A positive balance is owed to the firm',
      request: { query: pageQuerySchema.extend(bookChoiceSchema.shape) },
      responses: jsonReply(pageOf(partyReplySchema)),
    }),
    async (c) => {
      const book = await openBook(c);
      const { items, nextCursor } = await listParties(book, c.req.valid('query'));
      return c.json({ items: await withBalances(book, items), nextCursor }, 200);
    },
  )
  .openapi(
    route('post', '/ledger/parties', allow('signed_in'), {
      summary: 'Add a party',
      request: { query: bookChoiceSchema, body: jsonBody(newPartySchema) },
      responses: jsonReply(partyReplySchema),
    }),
    async (c) => {
      const { id, ...fields } = c.req.valid('json');
      return c.json(await writeParty(await openBook(c), id, adding(partyKind, id, fields), id), 200);
    },
  )
  .openapi(
    route('put', '/ledger/parties/{id}', allow('signed_in'), {
      summary: 'Change a party’s particulars or opening balance',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(partyEditSchema) },
      responses: jsonReply(partyReplySchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const { changeId, version, ...fields } = c.req.valid('json');
      const step = { action: 'edit', kind: partyKind.name, id, version, fields } as const;
      return c.json(await writeParty(await openBook(c), id, step, changeId), 200);
    },
  )
  .openapi(
    route('post', '/ledger/parties/{id}/merge', allow('signed_in'), {
      summary: 'Merge a party into another, which is returned. Only the book’s owner may',
      request: { params: idParams, query: bookChoiceSchema, body: jsonBody(partyMergeSchema) },
      responses: jsonReply(partyReplySchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const { changeId, intoId } = c.req.valid('json');
      return c.json(await writeParty(await openBook(c), id, acting(mergeParty, { id, intoId }), changeId), 200);
    },
  );
