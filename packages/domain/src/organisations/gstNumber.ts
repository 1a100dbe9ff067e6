import { textField, toLatinDigits } from '../input';
import { rule } from '../messages';

const BASE = 36;

/** State code, the holder's PAN or TAN, the registration's number, its kind, and the check character. */
const GST_NUMBER = /^\d{2}[A-Z]{4}[A-Z\d]\d{4}[A-Z][1-9A-Z][A-Z\d]{2}$/;

/** Luhn's method in base 36, which catches every single wrong character. */
function hasRightCheckCharacter(gstNumber: string): boolean {
  const total = [...gstNumber].reduce((sum, character, index) => {
    const product = parseInt(character, BASE) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(product / BASE) + (product % BASE);
  }, 0);
  return total % BASE === 0;
}

/** Takes a GSTIN as people copy it from an invoice, in any case and with spaces or dashes. It may be blank. */
export const gstNumberText = textField(40)
  .overwrite((typed) => toLatinDigits(typed).replace(/[\s-]/g, '').toUpperCase())
  .refine((gstNumber) => gstNumber === '' || GST_NUMBER.test(gstNumber), {
    ...rule('gst_number_malformed'),
    abort: true,
  })
  .refine(hasRightCheckCharacter, rule('gst_number_mistyped'));

export const gstNumberField = gstNumberText.nullish().transform((gstNumber) => gstNumber || null);
