import * as z from 'zod';

import { rule } from '../messages';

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

function positiveDecimal(max: number, places: 2 | 3): z.ZodNumber {
  return z
    .number()
    .positive()
    .max(max)
    .refine((value) => hasAtMostDecimals(value, places), rule('too_many_decimals', { places }));
}

/** Rupees for one unit of a commodity. */
export const priceField = positiveDecimal(MAX_PRICE_RUPEES, 2);
/** A sum of rupees. */
export const amountField = positiveDecimal(MAX_AMOUNT_RUPEES, 2);
export const quantityField = positiveDecimal(MAX_QUANTITY, 3);

export const idField = z.guid().toLowerCase();

export const dayField = z.iso
  .date({ ...rule('day_invalid'), abort: true })
  .refine((day) => day >= '1950' && day < '2100', { ...rule('day_invalid'), abort: true });

/** Every string that comes from outside passes through this. It may be empty. */
export function textField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine((text) => STORABLE_TEXT.test(text), rule('text_unstorable'));
}

export const nameField = textField(MAX_NAME_LENGTH).min(1);
export const noteField = textField(MAX_NOTE_LENGTH);
