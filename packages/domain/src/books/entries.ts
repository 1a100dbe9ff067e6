import type { Day } from '../days';
import type { Book, Kind } from './engine/kind';
import type { AccountKey, Posting } from './engine/postings';

import * as z from 'zod';

import { amountField, dayField, idField, noteField, pageQuerySchema, textField } from '../input';
import { Refusal, rule } from '../messages';
import { addPaise, signedPaise, sumPaise } from '../money';
import { UNITS } from '../units';
import { chargeAmount, heldCharges, lotSchema, lotTotal } from './charges';
import { commodityNamesSchema, placeCommodity } from './commodities';
import { doubleEntry } from './engine/postings';
import { headSchema } from './engine/records';
import { moneyAccountOf, paidBySchema, placeMoneyAccount } from './moneyAccounts';
import { PARTY_NEEDED, partyFieldsSchema, placeParty } from './parties';
import { versionedSchema } from './versions';
import { weightField } from './weighing';

export const ENTRY_TYPES = ['sale', 'purchase', 'payment_in', 'payment_out', 'brokerage', 'expense'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const MAX_TIED_BILLS = 100;

export function isGoodsType(type: EntryType): type is 'sale' | 'purchase' {
  return type === 'sale' || type === 'purchase';
}

export function isPaymentType(type: string): type is 'payment_in' | 'payment_out' {
  return type === 'payment_in' || type === 'payment_out';
}

export function movesMoney(type: EntryType): boolean {
  return isPaymentType(type) || type === 'expense';
}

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
  /** The goods of a sale or a purchase, for the stock. A lot gives its own quantity. */
  commodityId: idField.nullish(),
  commodity: commodityNamesSchema.nullish(),
  quantity: weightField.nullish(),
  unit: z.enum(UNITS).nullish(),
  /** The records that a payment settles first, in this order. Those outside the party's ledger are passed over. */
  billIds: z.array(idField).max(MAX_TIED_BILLS).nullish(),
});

/** A party is named by id, by name, or by both when the id is new. Only an expense can do without one. */
export const entryFieldsSchema = entryDetailsSchema
  .extend({
    partyName: partyFieldsSchema.shape.name.nullish(),
    /** The other side of the linked deal, for a device that is offline. The server looks it up. */
    partyAccountId: idField.nullish(),
  })
  .refine(({ commodityId, lot, quantity, unit }) => !commodityId || Boolean(lot ?? (quantity && unit)), {
    ...rule('goods_quantity_needed'),
    path: ['quantity'],
  })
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

const entryContentSchema = entryDetailsSchema.extend({
  receivedOn: dayField.nullish(),
  hasReceipt: z.boolean().nullish(),
  saudaId: idField.nullish(),
  saudaNumber: z.int().nullish(),
  saudaPaper: headSchema.shape.paper,
});
export type EntryContent = z.infer<typeof entryContentSchema>;

export const entrySchema = entryContentSchema.extend(headSchema.shape);
export type Entry = z.infer<typeof entrySchema>;

export const namedEntrySchema = entrySchema.extend({ userId: idField, partyName: z.string().nullable() });

export const bookQuerySchema = pageQuerySchema.extend({
  bookId: idField.optional(),
  partyId: idField.optional(),
  from: dayField.optional(),
  to: dayField.optional(),
  includeVoided: z.stringbool().optional(),
});
export type BookQuery = z.infer<typeof bookQuerySchema>;

/** 0.1.0 made no receipts, so an entry that it marked received stands for the money too. */
export function holdsOwnReceipt(entry: Entry): entry is Entry & { receivedOn: Day } {
  return !!entry.receivedOn && !entry.hasReceipt;
}

/** What is held for others comes out of a sale's income, and is still owed on top of what a purchase's seller gets. */
function withHeldApart({ type, lot, date }: Entry, postings: Posting[]): Posting[] {
  if (!lot || !isGoodsType(type)) return postings;
  const held = heldCharges(type, lot).map((charge) => ({ name: charge.name, amount: chargeAmount(charge, lot) }));
  const total = sumPaise(held.map(({ amount }) => amount));
  return [
    ...postings.map((posting) =>
      posting.account.startsWith('party:') ? posting : { ...posting, amount: addPaise(posting.amount, total) },
    ),
    ...held.map(({ name, amount }): Posting => ({
      account: `held:${name}`,
      amount: signedPaise(-1, amount),
      date,
      type,
    })),
  ];
}

function entryPostings(entry: Entry): Posting[] {
  const { type, amount, date, dueDate, partyId } = entry;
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
    ...withHeldApart(entry, doubleEntry(...accounts[type], { type, amount, date, dueDate })),
    ...(holdsOwnReceipt(entry)
      ? doubleEntry(money, due, { type: 'brokerage_received', amount, date: entry.receivedOn })
      : []),
  ];
}

/** The user on the other side, where the entry books the goods of the author's own deal. */
async function otherSideOf({ outside }: Book, fields: EntryFields): Promise<string | null | undefined> {
  const { tradeId, type, partyAccountId } = fields;
  if (!tradeId) return undefined;
  const trade = outside ? await outside.trade(tradeId) : { otherAccountId: partyAccountId };
  if (!trade) throw new Refusal('invalid', 'linked_trade_unknown', { field: 'tradeId' });
  return isGoodsType(type) ? trade.otherAccountId : undefined;
}

type EntryGoods = Pick<EntryContent, 'commodityId' | 'commodity' | 'quantity' | 'unit'>;

async function goodsOf(book: Book, { type, commodityId, commodity, ...fields }: EntryFields): Promise<EntryGoods> {
  const { quantity, unit } = fields.lot ?? fields;
  if (!isGoodsType(type) || !commodityId || !unit)
    return { commodityId: null, commodity: null, quantity: null, unit: null };
  return { commodityId, quantity, unit, commodity: await placeCommodity(book, { commodityId, commodity, unit }) };
}

export const entryKind: Kind<EntryFields, EntryContent> = {
  name: 'entry',
  fields: entryFieldsSchema,
  content: entryContentSchema,
  edition: 2,
  numbered: true,
  together: [
    ['type', 'amount', 'lot'],
    ['commodityId', 'commodity', 'quantity', 'unit'],
    ['paymentMode', 'bankId'],
  ],

  postings: entryPostings,
  parties: ({ partyId }) => [partyId],
  links: ({ tradeId }) => [tradeId],
  madeBy: ({ saudaId }) => (saudaId ? { kind: 'sauda', id: saudaId } : undefined),

  async write(book, fields, earlier) {
    const { partyId, partyName, type, billIds } = fields;
    const accountId = await otherSideOf(book, fields);
    const party = partyId || partyName ? await placeParty(book, 'partyName', partyId, partyName, accountId) : undefined;
    // The next deal with that user then finds the party under any name.
    if (party && accountId && !party.accountId) await book.amend({ ...party, accountId });
    await placeMoneyAccount(book, 'bankId', fields.bankId);
    return {
      ...fields,
      ...(await goodsOf(book, fields)),
      partyId: party?.id,
      billIds: isPaymentType(type) ? billIds : null,
      receivedOn: type === 'brokerage' ? earlier?.receivedOn : null,
    };
  },
};
