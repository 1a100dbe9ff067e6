import type { Paise } from '@tarazu/domain/money';

import { quickselect } from 'simple-statistics';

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
export function at<Value>(values: ArrayLike<Value>, index: number): Value {
  return values[index] as Value;
}

/** The `count` values that end at `index`, or as many as there are. Nothing later can be reached through it. */
export function upTo(values: number[], index: number, count: number): number[] {
  return values.slice(Math.max(0, index + 1 - count), index + 1);
}

/** Reorders its argument. Most of a refresh is spent here, and a selection is far quicker than a sort. */
export function medianOf(values: number[]): number {
  const middle = values.length >> 1;
  quickselect(values, middle);
  if (values.length % 2 === 1) return at(values, middle);
  let below = -Infinity;
  for (let index = 0; index < middle; index++) below = Math.max(below, at(values, index));
  return (below + at(values, middle)) / 2;
}
