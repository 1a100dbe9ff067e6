import type { Book, Kind } from './engine/kind';
import type { AccountKey } from './engine/postings';
import type { Stored } from './engine/records';

import * as z from 'zod';

import { amountField, dayField, idField, MAX_AMOUNT_RUPEES, moneyBetween, nameField, noteField } from '#input';
import { Refusal, rule } from '#messages';
import { ZERO_PAISE } from '#money';
import { BEFORE_ALL, doubleEntry } from './engine/postings';
import { derivedId } from './engine/records';

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'cheque'] as const;

/** Every book has these. Each gets a record, under this id, only once it is given an opening balance. */
export const CASH_ID = derivedId('money', 'cash');
export const BANK_ID = derivedId('money', 'bank');
export const UNSTATED_ID = derivedId('money', 'unstated');

const STANDING_LABELS: Record<string, string> = { [CASH_ID]: 'cash', [BANK_ID]: 'bank', [UNSTATED_ID]: 'unstated' };

export function isStandingAccount(id: string): boolean {
  return id in STANDING_LABELS;
}

export function moneyAccountKey(id: string): AccountKey {
  return `money:${STANDING_LABELS[id] ?? id}`;
}

export const CASH = moneyAccountKey(CASH_ID);

/** How money changed hands, for every kind of record that moves some. */
export const paidBySchema = z.object({ paymentMode: z.enum(PAYMENT_MODES).nullish(), bankId: idField.nullish() });
export type PaidBy = z.infer<typeof paidBySchema>;

/** A payment that names no mode is never taken for cash. */
export function moneyAccountOf({ paymentMode, bankId }: PaidBy): AccountKey {
  if (paymentMode === 'cash') return CASH;
  return moneyAccountKey(bankId ?? (paymentMode ? BANK_ID : UNSTATED_ID));
}

export const moneyAccountSchema = z.object({
  name: nameField,
  /** Negative for an overdraft. */
  openingBalance: moneyBetween(-MAX_AMOUNT_RUPEES, MAX_AMOUNT_RUPEES),
});
export type MoneyAccountFields = z.infer<typeof moneyAccountSchema>;
export type MoneyAccount = Stored<MoneyAccountFields>;

export const moneyAccountKind: Kind<MoneyAccountFields> = {
  name: 'moneyAccount',
  fields: moneyAccountSchema,
  content: moneyAccountSchema,
  resident: true,

  postings: ({ id, openingBalance: amount }) =>
    doubleEntry(moneyAccountKey(id), 'capital:opening', { amount, date: BEFORE_ALL, type: 'opening' }),

  async afterWrite(book, { id, name, voided }) {
    if (voided && (await book.balance(moneyAccountKey(id))) !== 0) throw new Refusal('conflict', 'bank_in_use');
    const namesakes = voided ? [] : await book.named(moneyAccountKind, name);
    if (namesakes.some((other) => other.id !== id && !other.voided))
      throw new Refusal('conflict', 'bank_name_taken', { field: 'name' });
  },
};

/** Refuses an account that the book never had, and brings back one that was deleted while this was on its way. */
export async function placeMoneyAccount(book: Book, field: string, id: string | null | undefined): Promise<void> {
  if (!id || isStandingAccount(id)) return;
  const account = await book.get(moneyAccountKind, id);
  if (!account) throw new Refusal('invalid', 'bank_unknown', { field });
  if (account.voided) await book.put(moneyAccountKind, id, { ...account, openingBalance: ZERO_PAISE });
}

export const transferSchema = z
  .object({ date: dayField, fromId: idField, toId: idField, amount: amountField, note: noteField.nullish() })
  .refine(({ fromId, toId }) => fromId !== toId, { ...rule('transfer_to_itself'), path: ['toId'] });
export type TransferFields = z.infer<typeof transferSchema>;

export const transferKind: Kind<TransferFields> = {
  name: 'transfer',
  fields: transferSchema,
  content: transferSchema,
  together: [['fromId', 'toId']],

  postings: ({ fromId, toId, amount, date }) =>
    doubleEntry(moneyAccountKey(toId), moneyAccountKey(fromId), { amount, date, type: 'transfer' }),

  async write(book, fields) {
    for (const end of ['fromId', 'toId'] as const) await placeMoneyAccount(book, end, fields[end]);
    return fields;
  },
};
