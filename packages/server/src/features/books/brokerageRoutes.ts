import type { AccountKey, BrokerageBill } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { OpenBook } from './access';

import { uniq } from 'es-toolkit';
import * as z from 'zod';

import {
  adding,
  billRunSchema,
  billSums,
  bookChoiceSchema,
  bookQuerySchema,
  brokerageBillKind,
  brokerageBillSchema,
  brokerageReceiptKind,
  brokerageReceiptSchema,
  derivedId,
  draftBills,
  findParty,
  headSchema,
  readAccount,
  readUnbilled,
  settingUsualRate,
  unpaidBrokerage,
  usualRateKind,
  usualRateSchema,
} from '@tarazu/domain/books';
import { idField, pageOf, paiseFrom, rupeesSchema } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { allow, createRouter, jsonBody, jsonReply, route, wholeList } from '#platform/http';
import { openBook } from './access';
import { readBalances } from './postings';
import { listRecords, partyNamesIn, toReply, writtenRecord } from './queries';
import { readerOf } from './shelf';
import { voidRoute } from './voidRoute';
import { writeBook } from './writing';

const money = paiseFrom(rupeesSchema);
const rateReplySchema = headSchema.extend(usualRateSchema.shape);
const receiptReplySchema = headSchema.extend(brokerageReceiptSchema.shape);
const billReplySchema = headSchema
  .extend(brokerageBillSchema.shape)
  .extend({ partyName: z.string(), brokerage: money, tax: money, total: money, unpaid: money });

const runSchema = billRunSchema.extend({
  id: idField,
  partyId: idField.optional().describe('Without it, every party that owes brokerage is billed.'),
});

async function withSums(book: OpenBook, bills: BrokerageBill[]): Promise<z.input<typeof billReplySchema>[]> {
  const nameOf = await partyNamesIn(book, bills);
  const unpaid: Record<string, Paise> = {};
  for (const partyId of uniq(bills.map((bill) => bill.partyId)))
    Object.assign(unpaid, unpaidBrokerage(await readerOf(book).ofParty(partyId)));
  return bills.map((bill) =>
    toReply(billReplySchema, {
      ...bill,
      ...billSums(bill),
      partyName: nameOf(bill.partyId),
      unpaid: unpaid[bill.id] ?? ZERO_PAISE,
    }),
  );
}

async function partiesOwing(book: OpenBook): Promise<string[]> {
  return (Object.entries(await readBalances(book)) as [AccountKey, Paise][]).flatMap(([account, balance]) => {
    const { kind, recordId } = readAccount(account);
    return kind === 'due' && recordId && balance > 0 ? recordId : [];
  });
}

/** The bills' ids follow from the run's, so a run that is sent again finds what it made. */
async function runBills(book: OpenBook, { id, partyId, ...run }: z.infer<typeof runSchema>): Promise<BrokerageBill[]> {
  const idAt = (index: number): string => derivedId(id, String(index));
  const partyIds = partyId ? [orNotFound(await findParty(readerOf(book), partyId)).id] : await partiesOwing(book);
  const { bills } = draftBills(await readUnbilled(readerOf(book), partyIds), run);
  await writeBook(
    book,
    bills.map((bill, index) => adding(brokerageBillKind, idAt(index), bill)),
    id,
  );

  const reader = readerOf(book);
  await reader.preload(bills.map((_, index) => idAt(index)));
  const made: BrokerageBill[] = [];
  for (;;) {
    const bill = await reader.get(brokerageBillKind, idAt(made.length));
    if (!bill) return made;
    made.push(bill);
  }
}

export const brokerageRoutes = createRouter()
  .openapi(
    route('get', '/ledger/brokerage/rates', allow('signed_in'), {
      summary: 'The usual rates that the app fills into a new sauda',
      request: { query: bookChoiceSchema },
      responses: jsonReply(pageOf(rateReplySchema)),
    }),
    async (c) => {
      const rates = (await readerOf(await openBook(c)).all(usualRateKind)).filter(({ voided }) => !voided);
      return c.json(wholeList(rates.map((rate) => toReply(rateReplySchema, rate))), 200);
    },
  )
  .openapi(
    route('put', '/ledger/brokerage/rates', allow('signed_in'), {
      summary: 'Set the usual rate for a party, a commodity and a side. Each may be left out, to mean all',
      request: { query: bookChoiceSchema, body: jsonBody(usualRateSchema.omit({ commodity: true })) },
      responses: jsonReply(rateReplySchema),
    }),
    async (c) => {
      const book = await openBook(c);
      const step = settingUsualRate(await readerOf(book).all(usualRateKind), c.req.valid('json'));
      await writeBook(book, [step]);
      return c.json(toReply(rateReplySchema, await writtenRecord(book, usualRateKind, step.id)), 200);
    },
  )
  .openapi(
    route('get', '/ledger/brokerage/bills', allow('signed_in'), {
      summary: 'Brokerage bills, newest first, each with what is left to pay',
      request: { query: bookQuerySchema },
      responses: jsonReply(pageOf(billReplySchema)),
    }),
    async (c) => {
      const book = await openBook(c);
      const { items, nextCursor } = await listRecords(book, brokerageBillKind, c.req.valid('query'));
      return c.json({ items: await withSums(book, items), nextCursor }, 200);
    },
  )
  .openapi(
    route('post', '/ledger/brokerage/bills', allow('signed_in'), {
      summary: 'Bill all brokerage that is on no bill. Sending the run’s id again adds nothing',
      request: { query: bookChoiceSchema, body: jsonBody(runSchema) },
      responses: jsonReply(pageOf(billReplySchema)),
    }),
    async (c) => {
      const book = await openBook(c);
      return c.json(wholeList(await withSums(book, await runBills(book, c.req.valid('json')))), 200);
    },
  )
  .openapi(
    route('get', '/ledger/brokerage/receipts', allow('signed_in'), {
      summary: 'Brokerage that was received, newest first',
      request: { query: bookQuerySchema },
      responses: jsonReply(pageOf(receiptReplySchema)),
    }),
    async (c) => {
      const { items, nextCursor } = await listRecords(await openBook(c), brokerageReceiptKind, c.req.valid('query'));
      return c.json({ items: items.map((receipt) => toReply(receiptReplySchema, receipt)), nextCursor }, 200);
    },
  )
  .openapi(
    route('post', '/ledger/brokerage/receipts', allow('signed_in'), {
      summary: 'Record brokerage received, in part or in full. Sending its id again adds nothing',
      request: { query: bookChoiceSchema, body: jsonBody(brokerageReceiptSchema.safeExtend({ id: idField })) },
      responses: jsonReply(receiptReplySchema),
    }),
    async (c) => {
      const book = await openBook(c);
      const { id, ...fields } = c.req.valid('json');
      await writeBook(book, [adding(brokerageReceiptKind, id, fields)], id);
      return c.json(toReply(receiptReplySchema, await writtenRecord(book, brokerageReceiptKind, id)), 200);
    },
  )
  .route('/', voidRoute('/ledger/brokerage/rates', usualRateKind, 'Remove a usual rate'))
  .route(
    '/',
    voidRoute('/ledger/brokerage/bills', brokerageBillKind, 'Void a bill, so that its saudas can be billed again'),
  )
  .route('/', voidRoute('/ledger/brokerage/receipts', brokerageReceiptKind, 'Void a receipt of brokerage'));
