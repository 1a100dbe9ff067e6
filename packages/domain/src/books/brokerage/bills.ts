import type { Paise } from '#money';
import type { Book, BookRule, Kind } from '../engine/kind';
import type { AccountKey } from '../engine/postings';
import type { Stored } from '../engine/records';

import Big from 'big.js';
import { keyBy, sumBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { sharePercentField } from '#deliveries';
import { dayField, idField, MAX_AMOUNT_RUPEES, moneyBetween } from '#input';
import { Refusal, rule } from '#messages';
import { addPaise, roundToPaise, signedPaise, subtractPaise, sumPaise, toRupees } from '#money';
import { ofKind } from '../engine/kind';
import { paperNumber } from '../engine/records';
import { entryKind } from '../entries';
import { placeParty } from '../parties';
import { restatedBrokerage } from './restated';

export const BILLED_WEIGHTS = ['agreed', 'delivered'] as const;
export const MAX_BILL_LINES = 1000;

const sumField = moneyBetween(0, MAX_AMOUNT_RUPEES);

const billLineSchema = z.object({
  entryId: idField,
  booked: sumField.describe('What the entry has put in the books, by the agreed weight.'),
  amount: sumField,
  quantity: z.number().min(0).nullish().describe('The weight that is billed, in the sauda’s unit.'),
});
export type BillLine = z.infer<typeof billLineSchema>;

export const billTermsSchema = z.object({
  date: dayField,
  weight: z.enum(BILLED_WEIGHTS),
  taxPct: sharePercentField.nullish(),
});

export const brokerageBillSchema = billTermsSchema.extend({
  partyId: idField,
  lines: z
    .array(billLineSchema)
    .min(1)
    .max(MAX_BILL_LINES)
    .refine((lines) => sumBy(lines, ({ amount }) => toRupees(amount)) <= MAX_AMOUNT_RUPEES, {
      ...rule('amount_too_large'),
      when: ({ issues }) => issues.length === 0,
    }),
});
export type BrokerageBillFields = z.infer<typeof brokerageBillSchema>;
export type BrokerageBill = Stored<BrokerageBillFields>;

export function billSums({ lines, taxPct }: BrokerageBillFields): { brokerage: Paise; tax: Paise; total: Paise } {
  const brokerage = sumPaise(lines.map(({ amount }) => amount));
  const tax = roundToPaise(
    Big(brokerage)
      .times(taxPct ?? 0)
      .div(100),
  );
  return { brokerage, tax, total: addPaise(brokerage, tax) };
}

/** The bill that each entry is on, by the entry's id. */
export function billsByEntry<Bill extends BrokerageBill>(bills: readonly Bill[]): Map<string, Bill> {
  return new Map(bills.flatMap((bill) => (bill.voided ? [] : bill.lines.map(({ entryId }) => [entryId, bill]))));
}

const alreadyBilled = (code: 'brokerage_billed_twice' | 'brokerage_is_billed', bill: BrokerageBill): Refusal =>
  new Refusal('conflict', code, { params: { number: paperNumber(bill) } });

async function assertNotBilled(book: Book, { id, partyId, lines, voided }: BrokerageBill): Promise<void> {
  if (voided) return;
  const billed = billsByEntry((await book.linked(brokerageBillKind, partyId)).filter((bill) => bill.id !== id));
  const other = lines.map(({ entryId }) => billed.get(entryId)).find(Boolean);
  if (other) throw alreadyBilled('brokerage_billed_twice', other);
}

/** It holds the figures that were printed. Its entries are in the books already, so it posts only what it adds to them. */
export const brokerageBillKind: Kind<BrokerageBillFields> = {
  name: 'brokerageBill',
  fields: brokerageBillSchema,
  content: brokerageBillSchema,
  numbered: true,
  together: [['partyId', 'weight', 'taxPct', 'lines']],

  postings(bill) {
    const { brokerage, tax, total } = billSums(bill);
    const booked = sumPaise(bill.lines.map((line) => line.booked));
    const debits: [AccountKey, Paise][] = [
      [`due:${bill.partyId}`, subtractPaise(total, booked)],
      ['income:brokerage', subtractPaise(booked, brokerage)],
      ['held:brokerageTax', signedPaise(-1, tax)],
    ];
    return debits.map(([account, amount]) => ({ account, amount, date: bill.date, type: 'brokerage_bill' }));
  },
  parties: ({ partyId }) => [partyId],
  links: ({ partyId }) => [partyId],

  async write(book, fields) {
    const { id: partyId } = await placeParty(book, 'partyId', fields.partyId);
    const entries = keyBy(ofKind(entryKind, await book.ofParty(partyId)), ({ id }) => id);
    const lines = uniqBy(fields.lines, ({ entryId }) => entryId);
    for (const { entryId, booked } of lines) {
      const entry = entries[entryId];
      if (entry?.type !== 'brokerage' || entry.voided || entry.amount !== booked)
        throw new Refusal('conflict', 'brokerage_bill_outdated');
    }
    return { ...fields, partyId, lines };
  },
  afterWrite: assertNotBilled,
  checkRecovered: assertNotBilled,
};

export const guardBilledBrokerage: BookRule = async (book, writes) => {
  for (const { earlier } of restatedBrokerage(writes)) {
    const bill = earlier.partyId && billsByEntry(await book.linked(brokerageBillKind, earlier.partyId)).get(earlier.id);
    if (bill) throw alreadyBilled('brokerage_is_billed', bill);
  }
  return undefined;
};
