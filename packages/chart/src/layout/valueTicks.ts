'worklet';

import type { ChartContent } from '../types';
import type { Extent } from '../viewport/points';

import { formatNumber, formatRupees } from '@tarazu/domain/format';

const ROUND_STEPS = [1, 2, 2.5, 5];
/** Labels have two decimals, so a finer step could not be written. */
const MIN_STEP = 0.05;

export function formatValue(value: number, axis: ChartContent['valueAxis']): string {
  return axis === 'index' ? formatNumber(Math.round(value * 100) / 100) : formatRupees(value);
}

/** Round values inside the extent, at least `leastStep` apart and never below zero. */
export function valueTicks({ low, high }: Extent, leastStep: number): number[] {
  const wanted = Math.max(leastStep, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(wanted));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= wanted) ?? 10);

  const ticks = [];
  for (let count = Math.max(0, Math.ceil(low / step)); count * step <= high; count++) ticks.push(count * step);
  return ticks;
}
