import type { Paise } from '../money';
import type { Kind } from './engine/kind';
import type { Entry, EntryContent } from './entries';

import * as z from 'zod';

import { fulfilmentTermsSchema } from '../deliveries';
import { dayField, idField, noteField, paiseFrom, rupeesSchema } from '../input';
import { Refusal, rule } from '../messages';
import { ZERO_PAISE } from '../money';
import { chargeAmount, chargeRateSchema, checkChargesFit, goodsSchema } from './charges';
import { commodityNamesSchema, placeCommodity } from './commodities';
import { derivedId, headSchema } from './engine/records';
import { entryKind } from './entries';
import { PARTY_NEEDED, partyFieldsSchema, placeParty } from './parties';
import { versionedSchema } from './versions';

export const SAUDA_SIDES = ['seller', 'buyer'] as const;
export type SaudaSide = (typeof SAUDA_SIDES)[number];

const saudaDetailsSchema = goodsSchema.extend({
  date: dayField,
  commodityId: idField,
  terms: noteField.nullish(),
  ...fulfilmentTermsSchema.shape,
  sellerBrokerage: chargeRateSchema.nullish(),
  buyerBrokerage: chargeRateSchema.nullish(),
});
type SaudaDetails = z.infer<typeof saudaDetailsSchema>;

export const saudaFieldsSchema = saudaDetailsSchema
  .extend({
    sellerId: idField.nullish(),
    sellerName: partyFieldsSchema.shape.name.nullish(),
    buyerId: idField.nullish(),
    buyerName: partyFieldsSchema.shape.name.nullish(),
    commodity: commodityNamesSchema.nullish(),
  })
  .refine((sauda) => Boolean(sauda.sellerId ?? sauda.sellerName), { ...PARTY_NEEDED, path: ['sellerName'] })
  .refine((sauda) => Boolean(sauda.buyerId ?? sauda.buyerName), { ...PARTY_NEEDED, path: ['buyerName'] })
  .refine(({ sellerId, buyerId }) => !sellerId || sellerId !== buyerId, {
    ...rule('sauda_same_party'),
    path: ['buyerName'],
  })
  .superRefine((sauda, context) => {
    const rates = SAUDA_SIDES.flatMap((side) => sauda[`${side}Brokerage`] ?? []);
    checkChargesFit(rates, sauda, context);
  });
export type SaudaFields = z.infer<typeof saudaFieldsSchema>;

export const newSaudaSchema = saudaFieldsSchema.safeExtend({
  id: idField,
  /** The number on a note that is already written. It is kept unless the register has reached it. */
  number: z.int().positive().max(1_000_000_000).optional(),
});

export const saudaEditSchema = saudaFieldsSchema.safeExtend(versionedSchema.shape);

const saudaContentSchema = saudaDetailsSchema.extend({
  sellerId: idField,
  buyerId: idField,
  commodity: commodityNamesSchema,
});

export const saudaSchema = saudaContentSchema.extend(headSchema.shape);
export type Sauda = z.infer<typeof saudaSchema>;

export const namedSaudaSchema = saudaSchema.extend({
  sellerName: z.string(),
  buyerName: z.string(),
  sellerBrokerageAmount: paiseFrom(rupeesSchema),
  buyerBrokerageAmount: paiseFrom(rupeesSchema),
});

export function brokerageAmount(sauda: Omit<SaudaDetails, 'date' | 'commodityId'>, side: SaudaSide): Paise {
  const rate = sauda[`${side}Brokerage`];
  return rate ? chargeAmount(rate, sauda) : ZERO_PAISE;
}

/** Follows from the sauda's id, so a phone can mark brokerage received before the server has heard of the sauda. */
export function brokerageEntryId(saudaId: string, side: SaudaSide): string {
  return derivedId(saudaId, side);
}

/**
 * One side's brokerage entry as the sauda now stands, given what was `booked` for that side before.
 * A side that pays nothing has no entry, or a void one if it used to pay.
 */
export function brokerageEntry(
  sauda: Omit<Sauda, 'commodity'>,
  side: SaudaSide,
  booked: Entry | undefined,
): (EntryContent & { voided: boolean }) | undefined {
  const amount = brokerageAmount(sauda, side);
  const partyId = sauda[`${side}Id`];
  const receivedOn = booked?.partyId === partyId ? booked.receivedOn : null;
  if (sauda.voided) return booked && { ...booked, voided: true };
  if (amount === 0) return booked && { ...booked, voided: true, partyId, receivedOn };

  return {
    voided: false,
    type: 'brokerage',
    amount,
    date: sauda.date,
    partyId,
    receivedOn,
    saudaId: sauda.id,
    saudaNumber: sauda.number,
    saudaPaper: sauda.paper,
  };
}

export const saudaKind: Kind<SaudaFields, z.infer<typeof saudaContentSchema>> = {
  name: 'sauda',
  fields: saudaFieldsSchema,
  content: saudaContentSchema,
  numbered: true,
  together: [
    ['sellerId', 'buyerId'],
    ['commodityId', 'commodity', 'unit', 'quantity', 'bags', 'pricePerUnit'],
  ],

  parties: ({ sellerId, buyerId }) => [sellerId, buyerId],

  async write(book, fields) {
    const commodity = await placeCommodity(book, fields);
    const seller = await placeParty(book, 'sellerName', fields.sellerId, fields.sellerName);
    const buyer = await placeParty(book, 'buyerName', fields.buyerId, fields.buyerName);
    if (seller.id === buyer.id) throw new Refusal('invalid', 'sauda_same_party', { field: 'buyerName' });
    return { ...fields, commodity, sellerId: seller.id, buyerId: buyer.id };
  },

  async afterWrite(book, sauda) {
    const { version } = sauda;
    for (const side of SAUDA_SIDES) {
      const id = brokerageEntryId(sauda.id, side);
      const booked = await book.get(entryKind, id);
      const entry = booked?.version === version ? undefined : brokerageEntry(sauda, side, booked);
      if (entry) await book.put(entryKind, id, entry, { version, voided: entry.voided });
    }
  },
};
