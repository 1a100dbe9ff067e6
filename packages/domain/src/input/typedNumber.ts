import { withoutInvisible } from './invisible';

export type TypedNumberFault = 'number_comma_misplaced' | 'number_two_points' | 'number_unreadable';
export type TypedNumber = { value: number } | { fault: TypedNumberFault };

const DEVANAGARI_ZERO = 0x966;
const RUPEE_MARKS = /^(₹|rs\.?|inr|रु\.?)|\/-$/gi;
const PLAIN = /^-?(\d+(\.\d*)?|\.\d+)$/;
const GROUPED = /^-?([1-9]\d?(,\d\d)*,\d{3}|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;

export function toLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Reads `25,000`, `1,25,000.50`, `₹ 5600` and `५६००` as people mean them, and never guesses at `12,5`. */
export function readTypedNumber(typed: string): TypedNumber {
  if (PLAIN.test(typed)) return { value: Number(typed) };

  const text = toLatinDigits(withoutInvisible(typed)).trim().replace(RUPEE_MARKS, '').trim().replace('−', '-');
  if (PLAIN.test(text) || GROUPED.test(text)) return { value: Number(text.replaceAll(',', '')) };
  if (!/^-?[\d.,]+$/.test(text) || !/\d/.test(text)) return { fault: 'number_unreadable' };
  return { fault: text.indexOf('.') === text.lastIndexOf('.') ? 'number_comma_misplaced' : 'number_two_points' };
}
