import type { MessageCode } from '#messages';
import type { Kind } from './engine/kind';

import * as z from 'zod';

import { MAX_NAME_LENGTH, textField, toLatinDigits } from '#input';
import { Refusal, rule } from '#messages';
import { gstNumberText } from '#organisations';

/** Takes a code as people copy it from a passbook, in groups or in Hindi digits. It may be blank. */
function codeField(pattern: RegExp, refusal: MessageCode): z.ZodString {
  return textField(100)
    .overwrite((typed) => toLatinDigits(typed).replace(/\s/g, ''))
    .refine((code) => code === '' || pattern.test(code), rule(refusal));
}

export const letterheadSchema = z.object({
  /** Where it is blank, papers carry the book's name. */
  firmName: textField(MAX_NAME_LENGTH).nullish(),
  address: textField(300).nullish(),
  phone: textField(60).nullish(),
  licenceNumber: textField(60).nullish(),
  gstNumber: gstNumberText.nullish(),
  bankName: textField(MAX_NAME_LENGTH).nullish(),
  bankAccount: codeField(/^[\dA-Z]{6,20}$/i, 'bank_account_malformed').nullish(),
  ifsc: codeField(/^[A-Z]{4}0[A-Z\d]{6}$/i, 'ifsc_malformed')
    .toUpperCase()
    .nullish(),
  upiId: codeField(/^[\w.-]{2,}@[a-z][a-z\d.]+$/i, 'upi_id_malformed').nullish(),
  footnote: textField(300).nullish(),
});
export type Letterhead = z.infer<typeof letterheadSchema>;

export const letterheadKind: Kind<Letterhead> = {
  name: 'letterhead',
  fields: letterheadSchema,
  content: letterheadSchema,
  resident: true,
  together: [['bankName', 'bankAccount', 'ifsc']],

  // It tells parties where to send their money.
  check({ authorRole }) {
    if (authorRole !== 'owner') throw new Refusal('forbidden', 'books_owner_only');
  },
};
