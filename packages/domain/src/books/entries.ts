import { pick } from 'es-toolkit';
import * as z from 'zod';

import { amountField, dayField, idField, noteField, pageQuerySchema, textField } from '../input';
import { rule } from '../messages';
import { lotSchema, lotTotal } from './charges';
import { PARTY_NEEDED, partyFieldsSchema } from './parties';
import { repeatableSchema, versionedSchema } from './versions';

export const ENTRY_TYPES = ['sale', 'purchase', 'payment_in', 'payment_out', 'brokerage', 'expense'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'cheque'] as const;

export const MAX_RECEIPT_ENTRIES = 500;

const entryDetailsSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  amount: amountField,
  date: dayField,
  note: noteField.nullish(),
  tradeId: idField.nullish(),
  billNumber: textField(40).nullish(),
  paymentMode: z.enum(PAYMENT_MODES).nullish(),
  dueDate: dayField.nullish(),
  lot: lotSchema.nullish(),
  partyId: idField.nullish(),
});
const ENTRY_DETAILS = entryDetailsSchema.keyof().options;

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
export type EntryEdit = z.infer<typeof entryEditSchema>;

/** Marks brokerage as received on a day, or with null as due again. */
export const receiptSchema = repeatableSchema.extend({
  entryIds: z.array(idField).min(1).max(MAX_RECEIPT_ENTRIES),
  receivedOn: dayField.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const entrySchema = entryDetailsSchema.extend({
  id: idField,
  version: idField,
  /** Counts a user's entries from 1 in the order they arrived, and never changes. */
  number: z.int(),
  voided: z.boolean(),
  receivedOn: dayField.nullish(),
  saudaId: idField.nullish(),
  saudaNumber: z.int().nullish(),
});
export type Entry = z.infer<typeof entrySchema>;

export const namedEntrySchema = entrySchema.extend({ userId: idField, partyName: z.string().nullable() });
export type NamedEntry = z.infer<typeof namedEntrySchema>;

export const bookQuerySchema = pageQuerySchema.extend({
  partyId: idField.optional(),
  from: dayField.optional(),
  to: dayField.optional(),
  includeVoided: z.stringbool().optional(),
});
export type BookQuery = z.infer<typeof bookQuerySchema>;

/** The order of a ledger: by date, and within a day as written. */
export function compareByDate(a: Pick<Entry, 'date' | 'number'>, b: Pick<Entry, 'date' | 'number'>): number {
  if (a.date === b.date) return a.number - b.number;
  return a.date < b.date ? -1 : 1;
}

/** What an added or edited entry holds. An edit also brings a void entry back. */
export function writtenEntry(
  fields: EntryFields,
  identity: Pick<Entry, 'id' | 'version' | 'partyId'>,
  earlier?: Entry,
): Omit<Entry, 'number'> {
  const receivedOn = fields.type === 'brokerage' ? earlier?.receivedOn : null;
  return { ...pick(fields, ENTRY_DETAILS), ...identity, receivedOn, voided: false };
}
