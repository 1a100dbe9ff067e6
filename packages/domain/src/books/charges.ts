import type { Paise } from '../money';
import type { Kind } from './engine/kind';

import Big from 'big.js';
import { NIL } from 'uuid';
import * as z from 'zod';

import {
  idField,
  MAX_AMOUNT_RUPEES,
  MAX_PRICE_RUPEES,
  MAX_QUANTITY,
  moneyBetween,
  percentField,
  priceField,
  quantityField,
  textField,
} from '../input';
import { rule } from '../messages';
import { multiplyPaise, roundToPaise, signedPaise, sumPaise } from '../money';
import { convertQuantity, UNITS } from '../units';
import { versionedSchema } from './versions';
import { checkWeighing, weighingSchema, weightField } from './weighing';

export const CHARGE_BASES = ['per_quintal', 'per_bag', 'percent', 'fixed'] as const;
type ChargeBasis = (typeof CHARGE_BASES)[number];

export const MAX_CHARGES = 12;

/** How a brokerage, a commission or a mandi charge is worked out. A percent is of the goods' value. */
export const chargeRateSchema = z.discriminatedUnion(
  'basis',
  [
    z.object({ basis: z.enum(CHARGE_BASES).exclude(['percent']), rate: moneyBetween(0, MAX_PRICE_RUPEES) }),
    z.object({ basis: z.literal('percent'), rate: percentField }),
  ],
  rule('choice_invalid'),
);
export type ChargeRate = z.infer<typeof chargeRateSchema>;

export const chargeNameField = textField(40).min(1);

const chargeSchema = chargeRateSchema.and(
  z.object({ name: chargeNameField, effect: z.enum(['add', 'deduct']), isIncome: z.boolean().optional() }),
);
export type Charge = z.infer<typeof chargeSchema>;

export const chargeListField = z.array(chargeSchema).max(MAX_CHARGES);

export const goodsSchema = z.object({
  bags: z.int().positive().max(MAX_QUANTITY).nullish(),
  quantity: quantityField,
  unit: z.enum(UNITS),
  pricePerUnit: priceField,
});
export type Goods = z.infer<typeof goodsSchema>;

export const weighedGoodsSchema = goodsSchema.extend({ ...weighingSchema.shape, quantity: weightField });

export function goodsValue({ quantity, pricePerUnit }: Goods): Paise {
  return multiplyPaise(pricePerUnit, quantity);
}

function exactPaise({ basis, rate }: ChargeRate, goods: Goods): Big {
  if (rate === 0) return Big(0);
  switch (basis) {
    case 'per_quintal':
      return Big(rate).times(convertQuantity(goods.quantity, goods.unit, 'quintal'));
    case 'per_bag':
      return Big(rate).times(goods.bags ?? 0);
    case 'percent':
      return Big(goods.pricePerUnit).times(goods.quantity).times(rate).div(100);
    case 'fixed':
      return Big(rate);
  }
}

/** Over several parts it is still rounded once, and a fixed sum is charged once. */
export function chargeAmount(charge: ChargeRate, ...parts: Goods[]): Paise {
  const charged = charge.basis === 'fixed' ? parts.slice(0, 1) : parts;
  return roundToPaise(charged.reduce((sum, goods) => sum.plus(exactPaise(charge, goods)), Big(0)));
}

/** Complains of charges that cannot be worked out for these goods. */
export function checkChargesFit(
  charges: ChargeRate[],
  goods: Goods,
  context: z.RefinementCtx,
  at: PropertyKey[] = [],
): void {
  if (context.issues.length > 0) return;
  const uses = (wanted: ChargeBasis): boolean => charges.some(({ basis, rate }) => basis === wanted && rate > 0);

  if (uses('per_bag') && !goods.bags) {
    context.addIssue({ code: 'custom', path: [...at, 'bags'], message: 'bags_needed' });
  } else if (uses('per_quintal') && goods.unit === 'litre') {
    context.addIssue({ code: 'custom', path: ['unit'], message: 'litres_not_per_quintal' });
  } else if (charges.some((charge) => exactPaise(charge, goods).div(100).gt(MAX_AMOUNT_RUPEES))) {
    context.addIssue({ code: 'custom', path: [...at, 'quantity'], message: 'amount_too_large' });
  }
}

export const chargedGoodsSchema = goodsSchema
  .extend({ charge: chargeRateSchema })
  .superRefine((goods, context) => checkChargesFit([goods.charge], goods, context));

/** The working behind a sale's or a purchase's amount: weight × rate, plus or minus charges. */
export const lotSchema = weighedGoodsSchema
  .extend({ charges: chargeListField })
  .superRefine((lot, context) => checkWeighing(lot, context))
  .superRefine((lot, context) => checkChargesFit(lot.charges, lot, context));
export type Lot = z.infer<typeof lotSchema>;

/** Negative for a deduction. */
export function signedCharge(charge: Charge, goods: Goods): Paise {
  return signedPaise(charge.effect === 'add' ? 1 : -1, chargeAmount(charge, goods));
}

/** A charge with the other effect is one that the user bears, so it is part of the price. */
export const COLLECTING_EFFECT = { sale: 'add', purchase: 'deduct' } as const;

const NAMES_A_COMMISSION = /comm|kami?sh|broker|dalal|\baa?[dr]h?at|कम[िी]शन|आ[डढ]\u093c?त|दलाल/;
const NAMES_A_LEVY =
  /\b(fees?|cess|tax|[csi]?gst|t[cd]s|h?rdf|apmc)\b|mandi|shulk|nirashrit|मंडी|मण्डी|शुल्क|फ\u093c?ीस|टैक्स|जीएसटी|निराश्रित/;
const NAMES_LABOUR =
  /labou?r|hamm?ali|ma[jz]d|palled|tulai|weigh(ing|ment)|loading|ह(म्)?माली|मज\u093c?दूर|पल्लेद|तुलाई|लेबर/;

/** 0.1.0 did not ask whose money a charge is, so its name tells: a mandi's fee, a tax and labour are never the user's. */
export function isOwnIncome({ name, isIncome }: Charge): boolean {
  if (isIncome !== undefined) return isIncome;
  const words = name.normalize('NFD').toLowerCase();
  return NAMES_A_COMMISSION.test(words) || !(NAMES_A_LEVY.test(words) || NAMES_LABOUR.test(words));
}

/** Those that the user collects for the mandi or the labourers. */
export function heldCharges(type: 'sale' | 'purchase', { charges }: Lot): Charge[] {
  return charges.filter((charge) => charge.effect === COLLECTING_EFFECT[type] && !isOwnIncome(charge));
}

/** Each line is rounded by itself, so that the lines of a bill add up to its total. */
export function lotTotal(lot: Lot): Paise {
  return sumPaise([goodsValue(lot), ...lot.charges.map((charge) => signedCharge(charge, lot))]);
}

/** An agent deducts charges from a farmer and adds others to a buyer's bill, so each direction has its own list. */
const usualChargesSchema = z.object({ sale: chargeListField, purchase: chargeListField });
export type UsualCharges = z.infer<typeof usualChargesSchema>;

export const savedChargesSchema = usualChargesSchema.extend({ version: idField });
export type SavedCharges = z.infer<typeof savedChargesSchema>;

export const chargesEditSchema = usualChargesSchema.extend(versionedSchema.shape);

export const NO_SAVED_CHARGES: SavedCharges = { sale: [], purchase: [], version: NIL };

export const chargesKind: Kind<UsualCharges> = {
  name: 'charges',
  fields: usualChargesSchema,
  content: usualChargesSchema,
  resident: true,
};
