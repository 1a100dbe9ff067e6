import type { Paise } from '@tarazu/domain/money';
import type { Side } from './words';

import { partyFieldsSchema } from '@tarazu/domain/books';
import { parseOrRefuse, readTypedNumber } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { sideNamed } from './words';

const MAX_AMOUNT_LENGTH = 60;
const BLANK = /^([-–—]?|nil|settled( up)?)$/i;
const CURRENCY = /₹|\b(rs|inr)(?![a-z])\.?|रु\.?|\/-/gi;
const AROUND_FIGURE =
  /^([\p{L}\p{M}'’. ]*?) ?([-−(]*\)? ?\.?[\d०-९](?:[\d०-९,. ]*[\d०-९])?[-)]?)([\p{L}\p{M}'’.() ]*)$/u;
/** Tally writes "(-)500". */
const NEGATIVE = /^\(-\) ?(.*)$|^\((.*)\)$|^[-−] (.*)$|^(.*\d)-$/;
const SPACED_GROUP = /(?<=\d) (?=\d{2,3}\b)/g;
/** 8.400 may be eight thousand four hundred. */
const POINT_AS_THOUSANDS = /^[-−]?[1-9]\d{0,2}\.\d{3}$/;

function splitAmount(cell: string): { figure: string; side?: Side } {
  const text = cell.replace(CURRENCY, '').trim();
  const [, before = '', written = text, after = ''] =
    (text.length <= MAX_AMOUNT_LENGTH && AROUND_FIGURE.exec(text)) || [];
  const words = `${before}${after}`.trim();
  const side = words ? sideNamed(words) : undefined;
  const figure = written.replace(NEGATIVE, '-$1$2$3$4').replace(SPACED_GROUP, ',').replace('- ', '-');
  return words && !side ? { figure: text } : { figure, side };
}

export function isAmount(cell: string): boolean {
  return 'value' in readTypedNumber(splitAmount(cell).figure);
}

/** The figure in "1,25,000.50", "(800)", "800-", "₹ 800 Cr" and "Dr 800". */
export function readAmount(cell: string): Paise {
  const { figure } = splitAmount(cell);
  if (BLANK.test(figure)) return ZERO_PAISE;
  const reading = readTypedNumber(figure);
  if ('fault' in reading) throw new Refusal('invalid', reading.fault);
  if (POINT_AS_THOUSANDS.test(figure)) throw new Refusal('invalid', 'too_many_decimals', { params: { places: 2 } });
  return parseOrRefuse(partyFieldsSchema.shape.openingBalance, reading.value);
}

/** 1, -1, or 0 for a cell with no amount, and the side that a Dr, a Cr or the like in the cell gives it. */
export function glanceAt(cell: string): { sign: number; side?: Side } {
  const { figure, side } = splitAmount(cell);
  const reading = readTypedNumber(figure);
  return { sign: 'value' in reading ? Math.sign(reading.value) : 0, side };
}

export function looksLikePhone(cell: string): boolean {
  return /^(\+?91|0)?[6-9]\d{9}$/.test(cell.replace(/[ -]/g, ''));
}

/** The first number that can be read. A party is not lost for the sake of one that a spreadsheet has made 9.19E+11. */
export function firstPhone(cells: string[]): string | null {
  const numbers = cells.flatMap((cell) => cell.split(/[,;/|&]|\bor\b|(?<=\d{10}) /i));
  for (const written of numbers) {
    const number = written.replace(/^[\p{L}\p{M}.: ]+|\.0+$|[()]/gu, '').trim();
    const phone = number && partyFieldsSchema.shape.phone.safeParse(number).data;
    if (phone) return phone;
  }
  return null;
}
