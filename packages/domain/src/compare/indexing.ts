import type { Rupees } from '../money';
import type { LinePoint, PriceLine } from './lines';
import type { RangeDays } from './ranges';

import { pointAt, priceOn } from './lines';

export const MAX_COMPARED = 4;
export const INDEX_BASE = 100;

export interface Comparison {
  /** The day on which every line is 100. Null if there is none, so that each starts at its own first price. */
  commonDay: number | null;
  /** For each line, the price that counts as 100. Null for a line with no price in the range. */
  bases: (Rupees | null)[];
}

function firstPointIn(line: PriceLine, { from, to }: RangeDays): LinePoint | null {
  const first = line.days.findIndex((day) => day >= from && day <= to);
  return pointAt(line, first);
}

function firstCommonDay(lines: readonly PriceLine[], { from, to }: RangeDays): number | null {
  if (lines.length === 0) return null;
  for (let day = from; day <= to; day++) {
    if (lines.every((line) => priceOn(line, day))) return day;
  }
  return null;
}

export function compareLines(lines: readonly PriceLine[], range: RangeDays): Comparison {
  const priced = lines.filter((line) => firstPointIn(line, range));
  const commonDay = firstCommonDay(priced, range);
  const baseOf = (line: PriceLine): Rupees | null =>
    (commonDay === null ? firstPointIn(line, range) : priceOn(line, commonDay))?.value ?? null;
  return { commonDay, bases: lines.map((line) => (priced.includes(line) ? baseOf(line) : null)) };
}

export function toIndex(price: Rupees, base: Rupees): number {
  return Math.round((price / base) * INDEX_BASE * 100) / 100;
}
