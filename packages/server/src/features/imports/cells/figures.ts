import type { Measure } from '@tarazu/domain/imports';

import { readTypedNumber } from '@tarazu/domain/input';
import { readMeasure } from './measures';

export type Figure = { value: number; measure?: Measure } | { fault: 'row_number_unreadable' | 'row_number_ambiguous' };

const SCIENTIFIC = /^\d(\.\d+)?e[+-]\d\d?$/i;
const SPACED_GROUP = /(?<=\d) (?=\d{2,3}\b)/g;
const WITH_UNIT = /^(\D{0,5}[\d०-९][\d०-९,.]*) ?((?:[/(]|\p{L}).*)$/u;

/** Reads "2,565.00", "₹ 2 565" and "25.65/kg". */
export function readFigure(cell: string): Figure {
  const plain = readTypedNumber(cell);
  if ('value' in plain) return plain;
  if (SCIENTIFIC.test(cell)) return { value: Number(cell) };
  if (plain.fault !== 'number_unreadable') return { fault: 'row_number_ambiguous' };

  const text = cell.replace(SPACED_GROUP, ',');
  const [, digits = text, unit] = WITH_UNIT.exec(text) ?? [];
  const number = readTypedNumber(digits);
  const measure = unit === undefined ? undefined : readMeasure(unit);
  return 'value' in number && (unit === undefined || measure)
    ? { ...number, measure }
    : { fault: 'row_number_unreadable' };
}

export function isFigure(cell: string): boolean {
  return 'value' in readFigure(cell);
}
