'worklet';

import type { Rupees } from '@tarazu/domain/format';
import type { ChartContent } from '../types';
import type { Extent } from '../viewport/points';
import type { Frame } from './frame';
import type { Projection } from './projection';

import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { FONT_SIZE } from './frame';
import { valueAtY } from './projection';

const MIN_ROW_HEIGHT = 26;
const ROUND_STEPS = [1, 2, 2.5, 5];
/** Labels have two decimals, so a finer step could not be written. */
const MIN_STEP = 0.05;

export function formatValue(value: number, axis: ChartContent['valueAxis']): string {
  // eslint-disable-next-line money/no-cast -- The layout has plain numbers, but `ChartContent` lets only rupees onto this axis.
  return axis === 'index' ? formatNumber(Math.round(value * 100) / 100) : formatRupees(value as Rupees);
}

/** Round values inside the extent, at least `leastStep` apart and never below zero. */
export function roundValues({ low, high }: Extent, leastStep: number): number[] {
  const wanted = Math.max(leastStep, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(wanted));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= wanted) ?? 10);

  const ticks = [];
  for (let count = Math.max(0, Math.ceil(low / step)); count * step <= high; count++) ticks.push(count * step);
  return ticks;
}

/** The values that get a rule and a label. */
export function valueTicks({ lines, frame }: { lines: unknown[]; frame: Frame }, projection: Projection): number[] {
  if (lines.length === 0) return [];
  const low = valueAtY(projection, frame.plotBottom - frame.barsHeight - FONT_SIZE / 2);
  return roundValues({ low, high: valueAtY(projection, FONT_SIZE / 2) }, MIN_ROW_HEIGHT / projection.unitHeight);
}
