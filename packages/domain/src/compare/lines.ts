import type { Rupees } from '../money';
import type { NamedVariety, PriceChart } from '../prices';

import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';

/** Prices by day number, oldest first. A day without a price is absent. */
export interface PriceLine {
  days: readonly number[];
  values: readonly Rupees[];
}

export interface LinePoint {
  day: number;
  value: Rupees;
}

/** How long a price stands in for the days after it that have none. */
const CARRIED_DAYS = 7;

export function pointAt({ days, values }: PriceLine, index: number): LinePoint | null {
  const [day, value] = [days[index], values[index]];
  return day === undefined || value === undefined ? null : { day, value };
}

/** The price that stands on a day: its own, or else the last one of the week before. */
export function priceOn(line: PriceLine, day: number): LinePoint | null {
  const point = pointAt(line, sortedLastIndex(line.days, day) - 1);
  return point && day - point.day <= CARRIED_DAYS ? point : null;
}

/**
 * The one line of a chart that moves only when prices do. Across mandis that is the level, since the spot moves with
 * who reported. At a mandi with several varieties it is the leading one, which is named.
 */
export function steadyLine(chart: PriceChart, { mandiId }: { mandiId?: string }): PriceLine & NamedVariety {
  const lead = chart.varieties?.[0];
  if (lead) return { days: lead.days, values: lead.modal, variety: lead.variety, varietyHi: lead.varietyHi };
  return { days: chart.days, values: mandiId ? chart.modal : chart.level };
}
