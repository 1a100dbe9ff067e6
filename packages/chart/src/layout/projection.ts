'worklet';

import type { DayRange } from '../types';
import type { Extent } from '../viewport/points';
import type { Viewport } from '../viewport/viewport';
import type { Scene } from './scene';

import { extentOf, indexesAround, indexesIn } from '../viewport/points';
import { daysInView } from '../viewport/viewport';

/** Turns days and values into points on the canvas, for one viewport. */
export interface Projection {
  shown: DayRange;
  startDay: number;
  dayWidth: number;
  zeroY: number;
  unitHeight: number;
}

const NOTHING: Extent = { low: Infinity, high: -Infinity };
/** The least height of the value axis, as a share of the value, so that a flat line lies mid-plot. */
const MIN_SPREAD = 0.02;
/** How far the band may stretch the axis beyond the lines: one mistyped maximum must not flatten them. */
const BAND_REACH = 0.15;

export function overlaps(a: DayRange, b: DayRange): boolean {
  return a.from <= b.to && b.from <= a.to;
}

function union(a: Extent, b: Extent): Extent {
  return { low: Math.min(a.low, b.low), high: Math.max(a.high, b.high) };
}

function extentOfLines({ lines }: Scene, shown: DayRange): Extent {
  const inView = lines.reduce((all, line) => union(all, extentOf(line.values, indexesIn(line.days, shown))), NOTHING);
  if (inView.low <= inView.high) return inView;
  // Inside a long gap, the points on either side of it set the scale.
  return lines.reduce((all, line) => union(all, extentOf(line.values, indexesAround(line.days, shown))), NOTHING);
}

/** The values that the axis must cover for these days. */
export function fitValues(scene: Scene, shown: DayRange): Extent {
  const { band, forecast, references } = scene;
  if (scene.lines.length === 0) return { low: 0, high: 1 };

  let extent = extentOfLines(scene, shown);
  if (band) {
    const indexes = indexesIn(band.days, shown);
    extent = union(extent, {
      low: Math.max(extentOf(band.lows, indexes).low, extent.low * (1 - BAND_REACH)),
      high: Math.min(extentOf(band.highs, indexes).high, extent.high * (1 + BAND_REACH)),
    });
  }
  if (forecast && overlaps(forecast, shown)) extent = union(extent, forecast);
  for (const reference of references) {
    if (overlaps(reference, shown)) extent = union(extent, { low: reference.value, high: reference.value });
  }

  const shortfall = Math.max(0, (Math.abs(extent.high) || 1) * MIN_SPREAD - (extent.high - extent.low));
  return { low: extent.low - shortfall / 2, high: extent.high + shortfall / 2 };
}

export function project(scene: Scene, viewport: Viewport): Projection {
  const { daysWidth, linesTop, linesBottom } = scene.frame;
  const shown = daysInView(viewport);
  const { low, high } = fitValues(scene, shown);
  const unitHeight = (linesBottom - linesTop) / (high - low);
  return {
    shown,
    startDay: viewport.end - viewport.span,
    dayWidth: daysWidth / viewport.span,
    zeroY: linesBottom + low * unitHeight,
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
