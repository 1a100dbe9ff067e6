import type { Paise } from '#money';
import type { Kind } from '../engine/kind';
import type { AccountKey, Posting } from '../engine/postings';
import type { LotFields } from './fields';
import type { AgentLot, LotCharge, LotContent } from './schema';

import { groupBy, isEqual } from 'es-toolkit';
import * as z from 'zod';

import { amountField, dayField, idField, noteField, paiseFrom, rupeesSchema } from '#input';
import { Refusal } from '#messages';
import { signedPaise, ZERO_PAISE } from '#money';
import { chargeNameField } from '../charges';
import { commodityNamesSchema, placeCommodity } from '../commodities';
import { doubleEntry } from '../engine/postings';
import { derivedId } from '../engine/records';
import { moneyAccountOf, paidBySchema, placeMoneyAccount } from '../moneyAccounts';
import { placeParty } from '../parties';
import { lotFieldsSchema } from './fields';
import { lotChargeListField, lotContentSchema } from './schema';
import { awaitsRate, hasSettlement, soldParts, sumOfCharges, workLot } from './working';

/** The link by which a device finds the lots that still have no rate, whatever their day. */
export const AWAITING_RATE = derivedId('lot', 'awaitingRate');

function chargeAccount({ name, isIncome }: Pick<LotCharge, 'name' | 'isIncome'>): AccountKey {
  return `${isIncome ? 'income' : 'held'}:${name}`;
}

/** The goods are never the agent's, so they pass from the buyers to the farmer with no sale or purchase between. */
function lotPostings(lot: AgentLot): Posting[] {
  const { date, dueDate, interest, paid } = lot;
  const { farmer, buyers, charges } = workLot(lot);
  const party = `party:${lot.farmerId}` as const;
  const debit = (account: AccountKey, amount: Paise): Posting => ({ account, amount, date, type: 'lot' });
  const byAccount = Object.entries(groupBy(charges, ({ charge }) => chargeAccount(charge)));
  return [
    ...doubleEntry(party, 'income:interest', { amount: interest?.amount ?? ZERO_PAISE, date, type: 'interest' }),
    ...buyers.map(({ buyerId, total }) => ({ ...debit(`party:${buyerId}`, total), dueDate })),
    debit(party, signedPaise(-1, farmer.total)),
    ...byAccount.map(([account, lines]) => debit(account as AccountKey, signedPaise(-1, sumOfCharges(lines)))),
    ...doubleEntry(party, moneyAccountOf(lot), { amount: paid ?? ZERO_PAISE, date, type: 'payment_out' }),
  ];
}

function saleOf(lot: LotContent): unknown[] {
  const { farmer, buyers } = workLot(lot);
  return [lot.date, lot.commodityId, lot.farmerId, farmer.total, buyers.map(({ buyerId, total }) => [buyerId, total])];
}

export const lotKind: Kind<LotFields, LotContent> = {
  name: 'lot',
  fields: lotFieldsSchema,
  content: lotContentSchema,
  numbered: true,
  together: [
    ['commodityId', 'commodity', 'unit', 'sales'],
    ['farmerId', 'advance', 'interest', 'paid', 'paymentMode', 'bankId'],
  ],

  postings: lotPostings,
  parties: ({ farmerId, sales }) => [farmerId, ...sales.map(({ buyerId }) => buyerId)],
  links: (lot) => (awaitsRate(lot) && !lot.voided ? [AWAITING_RATE] : []),

  completes(earlier, edited) {
    if (soldParts(earlier).length === 0) return soldParts(edited).length > 0;
    return !hasSettlement(earlier) && hasSettlement(edited) && isEqual(saleOf(earlier), saleOf(edited));
  },

  async write(book, fields) {
    const commodity = await placeCommodity(book, fields);
    const farmer = await placeParty(book, 'farmerName', fields.farmerId, fields.farmerName);
    await placeMoneyAccount(book, 'bankId', fields.bankId);
    const sales = [];
    for (const [index, { buyerId, buyerName, ...part }] of fields.sales.entries()) {
      const field = `sales.${index}.buyerName`;
      const buyer = buyerId || buyerName ? await placeParty(book, field, buyerId, buyerName) : undefined;
      if (buyer?.id === farmer.id) throw new Refusal('invalid', 'lot_same_party', { field });
      sales.push({ ...part, buyerId: buyer?.id });
    }
    return { ...fields, commodity, farmerId: farmer.id, sales };
  },
};

/** The charges that a new lot starts with: one crop's or, with no crop, those of all the others. */
const savedLotChargesSchema = z.object({
  commodityId: idField.nullish(),
  commodity: commodityNamesSchema.nullish(),
  charges: lotChargeListField,
});
export type SavedLotCharges = z.infer<typeof savedLotChargesSchema>;

export const lotChargesKind: Kind<SavedLotCharges> = {
  name: 'lotCharges',
  fields: savedLotChargesSchema,
  content: savedLotChargesSchema,
  resident: true,
};

/** Gives a buyer's bill for a day its number. The lines always come from the lots; `amount` is their first total. */
const issuedBillSchema = z.object({ buyerId: idField, date: dayField, amount: paiseFrom(rupeesSchema) });
export type IssuedBill = z.infer<typeof issuedBillSchema>;

export const buyerBillKind: Kind<IssuedBill> = {
  name: 'buyerBill',
  fields: issuedBillSchema,
  content: issuedBillSchema,
  numbered: true,
  parties: ({ buyerId }) => [buyerId],
};

/** Hands on money that was held for others. It was no income, so this is no expense. */
export const remittanceSchema = paidBySchema.extend({
  charge: chargeNameField,
  date: dayField,
  amount: amountField,
  note: noteField.nullish(),
});
export type Remittance = z.infer<typeof remittanceSchema>;

export const remittanceKind: Kind<Remittance> = {
  name: 'remittance',
  fields: remittanceSchema,
  content: remittanceSchema,
  together: [['paymentMode', 'bankId']],

  postings: ({ charge, amount, date, ...paidBy }) =>
    doubleEntry(`held:${charge}`, moneyAccountOf(paidBy), { amount, date, type: 'remittance' }),

  async write(book, fields) {
    await placeMoneyAccount(book, 'bankId', fields.bankId);
    return fields;
  },
};
