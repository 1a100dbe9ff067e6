import type { Act, Book, Kind } from './engine/kind';
import type { AccountKey, Posting } from './engine/postings';
import type { Party } from './parties';

import * as z from 'zod';

import { amountField, dayField, idField, noteField, pageQuerySchema, textField } from '../input';
import { Refusal, rule } from '../messages';
import { lotSchema, lotTotal } from './charges';
import { doubleEntry } from './engine/postings';
import { headSchema } from './engine/records';
import { moneyAccountOf, paidBySchema, placeMoneyAccount } from './moneyAccounts';
import { PARTY_NEEDED, partyFieldsSchema, placeParty } from './parties';
import { repeatableSchema, versionedSchema } from './versions';

export const ENTRY_TYPES = ['sale', 'purchase', 'payment_in', 'payment_out', 'brokerage', 'expense'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const MAX_RECEIPT_ENTRIES = 500;

const entryDetailsSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  amount: amountField,
  date: dayField,
  note: noteField.nullish(),
  tradeId: idField.nullish(),
  billNumber: textField(40).nullish(),
  ...paidBySchema.shape,
  dueDate: dayField.nullish(),
  lot: lotSchema.nullish(),
  partyId: idField.nullish(),
});

/** A party is named by id, by name, or by both when the id is new. Only an expense can do without one. */
export const entryFieldsSchema = entryDetailsSchema
  .extend({ partyName: partyFieldsSchema.shape.name.nullish() })
  .refine(({ type, partyId, partyName }) => type === 'expense' || Boolean(partyId ?? partyName), {
    ...PARTY_NEEDED,
    path: ['partyName'],
  })
  .refine(({ date, dueDate }) => !dueDate || dueDate >= date, { ...rule('due_before_entry'), path: ['dueDate'] })
  .refine(({ amount, lot }) => !lot || lotTotal(lot) === amount, {
    ...rule('amount_not_lot_total'),
    path: ['amount'],
    when: ({ issues }) => issues.length === 0,
  });
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export const newEntrySchema = entryFieldsSchema.safeExtend({ id: idField });

export const entryEditSchema = entryFieldsSchema.safeExtend(versionedSchema.shape);

/** Marks brokerage as received on a day, or with null as due again. */
export const receiptSchema = repeatableSchema.extend({
  entryIds: z.array(idField).min(1).max(MAX_RECEIPT_ENTRIES),
  receivedOn: dayField.nullable(),
});

const entryContentSchema = entryDetailsSchema.extend({
  receivedOn: dayField.nullish(),
  saudaId: idField.nullish(),
  saudaNumber: z.int().nullish(),
  saudaPaper: headSchema.shape.paper,
});
export type EntryContent = z.infer<typeof entryContentSchema>;

export const entrySchema = entryContentSchema.extend(headSchema.shape);
export type Entry = z.infer<typeof entrySchema>;

export const namedEntrySchema = entrySchema.extend({ userId: idField, partyName: z.string().nullable() });
export type NamedEntry = z.infer<typeof namedEntrySchema>;

export const bookQuerySchema = pageQuerySchema.extend({
  bookId: idField.optional(),
  partyId: idField.optional(),
  from: dayField.optional(),
  to: dayField.optional(),
  includeVoided: z.stringbool().optional(),
});
export type BookQuery = z.infer<typeof bookQuerySchema>;

function entryPostings(entry: Entry): Posting[] {
  const { type, amount, date, dueDate, partyId, receivedOn } = entry;
  const [party, due, money] = [`party:${partyId}`, `due:${partyId}`, moneyAccountOf(entry)] as const;
  const accounts: Record<EntryType, [debit: AccountKey, credit: AccountKey]> = {
    sale: [party, 'income:sales'],
    purchase: ['expense:purchases', party],
    payment_in: [money, party],
    payment_out: [party, money],
    brokerage: [due, 'income:brokerage'],
    expense: ['expense:expenses', money],
  };
  return [
    ...doubleEntry(...accounts[type], { type, amount, date, dueDate }),
    ...(receivedOn ? doubleEntry(money, due, { type: 'brokerage_received', amount, date: receivedOn }) : []),
  ];
}

/** Booking one's own deal ties the party to the other side's account, so the next deal finds it under any name. */
async function linkTrade(book: Book, tradeId: string, party: Party | undefined): Promise<void> {
  if (!book.outside) return;
  const trade = await book.outside.trade(tradeId);
  if (!trade) throw new Refusal('invalid', 'linked_trade_unknown', { field: 'tradeId' });
  if (party && !party.accountId && trade.otherAccountId)
    await book.amend({ ...party, accountId: trade.otherAccountId });
}

export const entryKind: Kind<EntryFields, EntryContent> = {
  name: 'entry',
  fields: entryFieldsSchema,
  content: entryContentSchema,
  together: [['type', 'amount', 'lot']],

  postings: entryPostings,
  parties: ({ partyId }) => [partyId],
  links: ({ tradeId }) => [tradeId],
  madeBy: ({ saudaId }) => (saudaId ? { kind: 'sauda', id: saudaId } : undefined),

  async write(book, fields, earlier) {
    const { partyId, partyName, tradeId, type } = fields;
    const party = partyId || partyName ? await placeParty(book, 'partyName', partyId, partyName) : undefined;
    await placeMoneyAccount(book, 'bankId', fields.bankId);
    if (tradeId) await linkTrade(book, tradeId, type === 'sale' || type === 'purchase' ? party : undefined);
    return { ...fields, partyId: party?.id, receivedOn: type === 'brokerage' ? earlier?.receivedOn : null };
  },
};

export const markReceived: Act<Omit<z.infer<typeof receiptSchema>, 'changeId'>> = {
  name: 'markReceived',
  input: receiptSchema.omit({ changeId: true }),
  async run(book, { entryIds, receivedOn }) {
    for (const id of entryIds) {
      const entry = await book.get(entryKind, id);
      if (entry?.type !== 'brokerage') throw new Refusal('invalid', 'receipt_not_brokerage', { field: 'entryIds' });
      // A day that another phone has already set stands.
      if (!receivedOn !== !entry.receivedOn) await book.amend({ ...entry, receivedOn });
    }
  },
};
