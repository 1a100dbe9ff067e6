import type { Paise } from '#money';
import type { Kind } from '../engine/kind';
import type { AccountKey } from '../engine/postings';
import type { Stored } from '../engine/records';

import * as z from 'zod';

import { dayField, idField, MAX_AMOUNT_RUPEES, moneyBetween, noteField } from '#input';
import { rule } from '#messages';
import { signedPaise, sumPaise, ZERO_PAISE } from '#money';
import { MAX_TIED_BILLS } from '../entries';
import { moneyAccountOf, paidBySchema, placeMoneyAccount } from '../moneyAccounts';

const partField = moneyBetween(0, MAX_AMOUNT_RUPEES);

export const brokerageReceiptSchema = z
  .object({
    partyId: idField,
    date: dayField,
    amount: partField.describe('The money that came. It is 0 where all that is left is let go as a discount.'),
    discount: partField.nullish(),
    taxDeducted: partField.nullish(),
    ...paidBySchema.shape,
    note: noteField.nullish(),
    billIds: z.array(idField).max(MAX_TIED_BILLS).nullish().describe('The bills or entries that it settles first.'),
    isRefund: z.boolean().nullish().describe('The money went back to the party.'),
  })
  .refine(({ amount, discount, taxDeducted }) => Boolean(amount || discount || taxDeducted), {
    ...rule('value_required'),
    path: ['amount'],
  });
export type BrokerageReceiptFields = z.infer<typeof brokerageReceiptSchema>;
export type BrokerageReceipt = Stored<BrokerageReceiptFields>;

/** What it takes off the brokerage due. */
export function clearedBy({ amount, discount, taxDeducted, isRefund }: BrokerageReceiptFields): Paise {
  return signedPaise(isRefund ? -1 : 1, sumPaise([amount, discount ?? ZERO_PAISE, taxDeducted ?? ZERO_PAISE]));
}

export const brokerageReceiptKind: Kind<BrokerageReceiptFields> = {
  name: 'brokerageReceipt',
  fields: brokerageReceiptSchema,
  content: brokerageReceiptSchema,
  numbered: true,
  together: [
    ['amount', 'discount', 'taxDeducted', 'isRefund'],
    ['paymentMode', 'bankId'],
  ],

  postings(receipt) {
    const { partyId, date, amount, discount, taxDeducted, isRefund } = receipt;
    const signed = (part?: Paise | null): Paise => signedPaise(isRefund ? -1 : 1, part ?? ZERO_PAISE);
    const debits: [AccountKey, Paise][] = [
      [moneyAccountOf(receipt), signed(amount)],
      ['due:taxDeducted', signed(taxDeducted)],
      ['expense:brokerageDiscount', signed(discount)],
      [`due:${partyId}`, signedPaise(-1, clearedBy(receipt))],
    ];
    return debits.map(([account, debit]) => ({ account, amount: debit, date, type: 'brokerage_received' }));
  },
  parties: ({ partyId }) => [partyId],
  links: ({ billIds }) => billIds ?? [],

  async write(book, fields) {
    await placeMoneyAccount(book, 'bankId', fields.bankId);
    return fields;
  },
};
