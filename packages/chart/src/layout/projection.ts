'worklet';

import type { Extent } from '../viewport/points';
import type { Viewport } from '../viewport/viewport';
import type { Frame } from './frame';

/** Turns days and values into points on a canvas. */
export interface Projection {
  startDay: number;
  dayWidth: number;
  zeroY: number;
  unitHeight: number;
}

export function project(frame: Frame, { end, span }: Viewport, { low, high }: Extent): Projection {
  const unitHeight = (frame.linesBottom - frame.linesTop) / (high - low);
  return {
    startDay: end - span,
    dayWidth: frame.daysWidth / span,
    zeroY: frame.linesBottom + low * unitHeight,
    unitHeight,
  };
}

export function xOf(projection: Projection, day: number): number {
  return (day - projection.startDay) * projection.dayWidth;
}

export function yOf(projection: Projection, value: number): number {
  return projection.zeroY - value * projection.unitHeight;
}

export function valueAtY(projection: Projection, y: number): number {
  return (projection.zeroY - y) / projection.unitHeight;
}

/** The nearest edge between two of the screen's pixels, where text and rules are sharp. */
export function snap({ pixelRatio }: Frame, position: number): number {
  return Math.round(position * pixelRatio) / pixelRatio;
}
