import type { Paise } from '@tarazu/domain/money';

/** One series' reports, oldest first. Days are day numbers. */
export interface History {
  days: number[];
  min: Paise[];
  modal: Paise[];
  max: Paise[];
}

/** A forecast is judged by the first report from its horizon to this many days later. */
export const OUTCOME_GRACE_DAYS = 3;

/** For an index that the surrounding loop keeps in range. */
export function at(values: ArrayLike<number>, index: number): number {
  return values[index] as number;
}

/** The `count` values that end at `index`, or as many as there are. Nothing later can be reached through it. */
export function upTo(values: Float64Array, index: number, count: number): Float64Array {
  return values.subarray(Math.max(0, index + 1 - count), index + 1);
}

export function medianOf(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  return (at(sorted, (sorted.length - 1) >> 1) + at(sorted, sorted.length >> 1)) / 2;
}
