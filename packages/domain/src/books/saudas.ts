import type { Paise } from '../money';
import type { Entry } from './entries';

import { v5 as nameBasedId } from 'uuid';
import * as z from 'zod';

import { dayField, idField, noteField, paiseFrom, rupeesSchema } from '../input';
import { rule } from '../messages';
import { ZERO_PAISE } from '../money';
import { chargeAmount, chargeRateSchema, checkChargesFit, goodsSchema } from './charges';
import { PARTY_NEEDED, partyFieldsSchema } from './parties';
import { versionedSchema } from './versions';

export const SAUDA_SIDES = ['seller', 'buyer'] as const;
export type SaudaSide = (typeof SAUDA_SIDES)[number];

const BROKERAGE_ID_NAMESPACE = '5d1c7f0e-8a43-4c5b-9b52-6f0d3a7e21c4';

const saudaDetailsSchema = goodsSchema.extend({
  date: dayField,
  commodityId: idField,
  terms: noteField.nullish(),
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
  /** The number on a note that was written offline. It is kept unless another sauda has taken it. */
  number: z.int().positive().max(1_000_000_000).optional(),
});
export type NewSauda = z.infer<typeof newSaudaSchema>;

export const saudaEditSchema = saudaFieldsSchema.safeExtend(versionedSchema.shape);
export type SaudaEdit = z.infer<typeof saudaEditSchema>;

export const saudaSchema = saudaDetailsSchema.extend({
  id: idField,
  version: idField,
  number: z.int(),
  voided: z.boolean(),
  sellerId: idField,
  buyerId: idField,
  commodity: z.object({ name: z.string(), nameHi: z.string() }),
});
export type Sauda = z.infer<typeof saudaSchema>;

export const namedSaudaSchema = saudaSchema.extend({
  sellerName: z.string(),
  buyerName: z.string(),
  sellerBrokerageAmount: paiseFrom(rupeesSchema),
  buyerBrokerageAmount: paiseFrom(rupeesSchema),
});
export type NamedSauda = z.infer<typeof namedSaudaSchema>;

export function brokerageAmount(sauda: Omit<SaudaDetails, 'date' | 'commodityId'>, side: SaudaSide): Paise {
  const rate = sauda[`${side}Brokerage`];
  return rate ? chargeAmount(rate, sauda) : ZERO_PAISE;
}

/** Follows from the sauda's id, so a phone can mark brokerage received before the server has heard of the sauda. */
export function brokerageEntryId(saudaId: string, side: SaudaSide): string {
  return nameBasedId(`${saudaId}/${side}`, BROKERAGE_ID_NAMESPACE);
}

/**
 * One side's brokerage entry as the sauda now stands, given what was `booked` for that side before.
 * A side that pays nothing has no entry, or a void one if it used to pay.
 */
export function brokerageEntry(
  sauda: Omit<Sauda, 'commodity'>,
  side: SaudaSide,
  booked: Entry | undefined,
): Omit<Entry, 'number'> | undefined {
  const amount = brokerageAmount(sauda, side);
  const partyId = sauda[`${side}Id`];
  const receivedOn = booked?.partyId === partyId ? booked.receivedOn : null;
  if (sauda.voided) return booked && { ...booked, version: sauda.version, voided: true };
  if (amount === 0) return booked && { ...booked, version: sauda.version, voided: true, partyId, receivedOn };

  return {
    id: brokerageEntryId(sauda.id, side),
    version: sauda.version,
    voided: false,
    type: 'brokerage',
    amount,
    date: sauda.date,
    partyId,
    receivedOn,
    saudaId: sauda.id,
    saudaNumber: sauda.number,
  };
}
