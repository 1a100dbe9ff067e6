'worklet';

import type { Points } from '../viewport/points';

import { at } from '../viewport/points';

/** Indexes from the first up to, but not including, the second. */
export type Stretch = [number, number];

/** Weekends and festivals are drawn straight across. A longer silence shows as a gap. */
const MAX_JOINED_DAYS = 15;
/** About a line's thickness: detail finer than this cannot be seen. */
const COLUMN_WIDTH = 2;

export function daysPerColumn(dayWidth: number): number {
  return Math.max(1, Math.round(COLUMN_WIDTH / dayWidth));
}

function splitWhere([start, end]: Stretch, startsAnother: (index: number) => boolean): Stretch[] {
  const parts: Stretch[] = [];
  let first = start;
  for (let index = start + 1; index <= end; index++) {
    if (index < end && !startsAnother(index)) continue;
    parts.push([first, index]);
    first = index;
  }
  return parts;
}

export function splitAtGaps(days: Float64Array, stretch: Stretch): Stretch[] {
  return splitWhere(stretch, (index) => at(days, index) - at(days, index - 1) > MAX_JOINED_DAYS);
}

/** Columns are counted from day zero and not from the plot's edge, so the drawing does not shimmer as it pans. */
export function splitIntoColumns(days: Float64Array, stretch: Stretch, columnDays: number): Stretch[] {
  return splitWhere(
    stretch,
    (index) => Math.floor(at(days, index) / columnDays) !== Math.floor(at(days, index - 1) / columnDays),
  );
}

/** The indexes worth drawing: both ends, and each column's lowest and highest point, so that no spike is lost. */
export function thin({ days, values }: Points, stretch: Stretch, columnDays: number): number[] {
  const kept = [stretch[0]];
  const keep = (index: number): void => {
    if (kept[kept.length - 1] !== index) kept.push(index);
  };
  for (const [start, end] of splitIntoColumns(days, stretch, columnDays)) {
    let lowest = start;
    let highest = end - 1;
    for (let index = start; index < end; index++) {
      if (at(values, index) < at(values, lowest)) lowest = index;
      if (at(values, index) > at(values, highest)) highest = index;
    }
    keep(Math.min(lowest, highest));
    keep(Math.max(lowest, highest));
  }
  keep(stretch[1] - 1);
  return kept;
}
