import type { Paise, Rupees } from '../money';

import * as z from 'zod';

import { rule } from '../messages';
import { toPaise, toRupees } from '../money';
import { withoutInvisible } from './invisible';

// The largest price times the largest quantity is 10^15 paise, which a JavaScript number still holds exactly.
export const MAX_PRICE_RUPEES = 10_000_000;
export const MAX_QUANTITY = 1_000_000;
export const MAX_AMOUNT_RUPEES = 100_000_000_000;

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const STORABLE_TEXT = /^[^\0\ud800-\udfff]*$/u;

export function hasAtMostDecimals(value: number, places: number): boolean {
  return Number(value.toFixed(places)) === value;
}

function withDecimals(figure: z.ZodNumber, places: 2 | 3): z.ZodNumber {
  return figure.refine((value) => hasAtMostDecimals(value, places), rule('too_many_decimals', { places }));
}

const positiveDecimal = (max: number, places: 2 | 3): z.ZodNumber =>
  withDecimals(z.number().positive().max(max), places);

export type RupeesSchema = z.ZodType<Rupees, Rupees>;

/** zod's own `brand` would tie the type to zod, which the chart's formatters must do without. */
export function inRupees(figure: z.ZodNumber): RupeesSchema {
  return figure as unknown as RupeesSchema;
}

/** Where money comes in: rupees are parsed to paise, and `encode` on the whole schema turns them back for a request. */
export function paiseFrom(rupees: RupeesSchema): z.ZodCodec<RupeesSchema, z.ZodCustom<Paise, Paise>> {
  return z.codec(rupees, z.custom<Paise>(), { decode: toPaise, encode: (paise) => toRupees(paise) });
}

/** For money that may be nothing, or less. The limits are in rupees. */
export function moneyBetween(min: number, max: number): ReturnType<typeof paiseFrom> {
  return paiseFrom(inRupees(withDecimals(z.number().min(min).max(max), 2)));
}

/** Money in a reply. */
export const rupeesSchema = inRupees(z.number());
export const priceInRupees = inRupees(positiveDecimal(MAX_PRICE_RUPEES, 2));
const amountInRupees = inRupees(positiveDecimal(MAX_AMOUNT_RUPEES, 2));
/** What one unit of a commodity costs. */
export const priceField = paiseFrom(priceInRupees);
export const amountField = paiseFrom(amountInRupees);
export const quantityField = positiveDecimal(MAX_QUANTITY, 3);
export const percentField = withDecimals(z.number().min(0).max(100), 3);

export const idField = z.guid().toLowerCase();

export const dayField = z.iso
  .date({ ...rule('day_invalid'), abort: true })
  .refine((day) => day >= '1950' && day < '2100', { ...rule('day_invalid'), abort: true });

/** Every string that comes from outside passes through this. It may be empty. */
export function textField(maxLength: number): z.ZodString {
  return (
    z
      .string()
      .trim()
      // Hindi needs its joiners, so they go only where there is nothing else.
      .overwrite((text) => withoutInvisible(text).trim() && text)
      .max(maxLength, { abort: true })
      .refine((text) => STORABLE_TEXT.test(text), rule('text_unstorable'))
  );
}

export const nameField = textField(MAX_NAME_LENGTH).min(1);
export const noteField = textField(MAX_NOTE_LENGTH);
