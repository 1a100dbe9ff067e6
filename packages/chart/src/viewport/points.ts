'worklet';

import type { DayRange } from '../types';

/** A series without its nulls. Typed arrays reach the UI thread as one copy, where plain ones go number by number. */
export interface Points {
  days: Float64Array;
  values: Float64Array;
}

/** With nothing in it, `low` is above `high`. */
export interface Extent {
  low: number;
  high: number;
}

/** Reads past either end as NaN, which fails every comparison. */
export function at(numbers: Float64Array, index: number): number {
  return numbers[index] ?? NaN;
}

/** The index of the first of `days` that is not before `day`, or their count. */
function firstIndexFrom(days: Float64Array, day: number): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (at(days, middle) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The indexes of the days in range, as `[start, end)`. */
export function indexesIn(days: Float64Array, range: DayRange): [number, number] {
  return [firstIndexFrom(days, range.from), firstIndexFrom(days, range.to + 1)];
}

/** As `indexesIn`, with one more on each side, so that a line runs on to the edges. */
export function indexesAround(days: Float64Array, range: DayRange): [number, number] {
  const [start, end] = indexesIn(days, range);
  return [Math.max(0, start - 1), Math.min(days.length, end + 1)];
}

export function extentOf(values: Float64Array, [start, end]: [number, number]): Extent {
  let low = Infinity;
  let high = -Infinity;
  for (let index = start; index < end; index++) {
    const value = values[index] ?? NaN;
    if (value < low) low = value;
    if (value > high) high = value;
  }
  return { low, high };
}

export function valueOn({ days, values }: Points, day: number): number | null {
  const index = firstIndexFrom(days, day);
  return at(days, index) === day ? at(values, index) : null;
}

/** The day in range, nearest to `target`, on which some line has a point. */
export function nearestDay(lines: readonly Points[], target: number, range: DayRange): number | null {
  const sought = Math.min(Math.max(target, range.from), range.to);
  let nearest: number | null = null;
  for (const { days } of lines) {
    const after = firstIndexFrom(days, sought);
    for (const day of [at(days, after - 1), at(days, after)]) {
      const isNearer = nearest === null || Math.abs(day - sought) < Math.abs(nearest - sought);
      if (day >= range.from && day <= range.to && isNearer) nearest = day;
    }
  }
  return nearest;
}
