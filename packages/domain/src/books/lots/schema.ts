import * as z from 'zod';

import {
  dayField,
  idField,
  MAX_AMOUNT_RUPEES,
  moneyBetween,
  noteField,
  paiseFrom,
  priceField,
  rupeesSchema,
} from '#input';
import { chargeNameField, chargeRateSchema, MAX_CHARGES, weighedGoodsSchema } from '../charges';
import { commodityNamesSchema } from '../commodities';
import { headSchema } from '../engine/records';
import { interestSchema } from '../interest';
import { paidBySchema } from '../moneyAccounts';
import { partyFieldsSchema } from '../parties';

export const LOT_SIDES = ['buyer', 'farmer'] as const;
export const MAX_LOT_PARTS = 20;

/** What is not the agent's income is held for others, such as the mandi or the labourers. */
const lotChargeSchema = chargeRateSchema.and(
  z.object({ name: chargeNameField, borneBy: z.enum(LOT_SIDES), isIncome: z.boolean() }),
);
export type LotCharge = z.infer<typeof lotChargeSchema>;

export const lotChargeListField = z.array(lotChargeSchema).max(MAX_CHARGES);

/** A part with no rate has been weighed and is not sold yet. */
const partSchema = weighedGoodsSchema
  .omit({ unit: true })
  .extend({ pricePerUnit: priceField.nullish(), buyerId: idField.nullish() });

const namedPartSchema = partSchema.extend({ buyerName: partyFieldsSchema.shape.name.nullish() });
export type LotPart = z.infer<typeof namedPartSchema>;

const sumField = moneyBetween(0, MAX_AMOUNT_RUPEES);

/** What the slip takes back from the farmer, and what he was paid on the spot. */
export const lotSettlementSchema = paidBySchema.extend({
  /** It is in the farmer's balance already, so it posts nothing. */
  advance: sumField.nullish(),
  interest: interestSchema.pick({ terms: true, amount: true }).nullish(),
  paid: sumField.nullish(),
});
export type LotSettlement = z.infer<typeof lotSettlementSchema>;

export const uncheckedFiguresSchema = lotSettlementSchema.extend({
  unit: weighedGoodsSchema.shape.unit,
  sales: z.array(namedPartSchema).min(1).max(MAX_LOT_PARTS),
  charges: lotChargeListField,
});
export type LotFigures = z.infer<typeof uncheckedFiguresSchema>;

export const lotDetailsSchema = uncheckedFiguresSchema.extend({
  date: dayField,
  /** For goods that were sold on a later day than they came. */
  weighedOn: dayField.nullish(),
  commodityId: idField,
  /** By when the buyers are to pay. */
  dueDate: dayField.nullish(),
  note: noteField.nullish(),
});

export const lotContentSchema = lotDetailsSchema.extend({
  farmerId: idField,
  commodity: commodityNamesSchema,
  sales: z.array(partSchema).min(1).max(MAX_LOT_PARTS),
});
export type LotContent = z.infer<typeof lotContentSchema>;

const agentLotSchema = lotContentSchema.extend(headSchema.shape);
/** One farmer's goods, which a commission agent sells to one buyer or several. */
export type AgentLot = z.infer<typeof agentLotSchema>;

const workedSum = paiseFrom(rupeesSchema);

export const workedLotSchema = agentLotSchema.extend({
  farmerName: z.string(),
  sales: z.array(namedPartSchema),
  value: workedSum,
  income: workedSum,
  held: workedSum,
  /** To the farmer, after his charges, the advance and its interest. */
  payable: workedSum,
  buyers: z.array(z.object({ buyerId: idField, buyerName: z.string(), total: workedSum })),
});
