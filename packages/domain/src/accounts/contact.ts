import * as z from 'zod';

import { textField, toLatinDigits, withoutInvisible } from '../input';
import { rule } from '../messages';

const INDIAN_MOBILE = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;
const MAX_EMAIL_LENGTH = 254;

/** The one spelling of a contact: a lower-case e-mail address, or `+91` and ten digits. Null if it is neither. */
export function normaliseContact(typed: string): string | null {
  const text = withoutInvisible(typed).trim().toLowerCase();
  if (text.includes('@')) return z.regexes.email.test(text) ? text : null;
  const digits = INDIAN_MOBILE.exec(toLatinDigits(text).replace(/[\s().-]/g, ''))?.[1];
  return digits ? `+91${digits}` : null;
}

export function isPhoneNumber(contact: string): boolean {
  return !contact.includes('@');
}

/** "+91 98765 43210". An e-mail address stays as it is. */
export function formatContact(contact: string): string {
  return contact.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}

export const contactField = textField(MAX_EMAIL_LENGTH)
  .min(1, { abort: true })
  .refine((typed) => normaliseContact(typed) !== null, rule('contact_invalid'))
  .overwrite((typed) => normaliseContact(typed) ?? typed);

export const contactInputSchema = z.object({ contact: contactField });
