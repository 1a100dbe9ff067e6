'worklet';

import type { DayRange } from '../types';
import type { Extent } from '../viewport/points';
import type { Scene } from './scene';

import { extentOf, indexesAround, indexesIn } from '../viewport/points';
import { overlaps } from '../viewport/viewport';

const NOTHING: Extent = { low: Infinity, high: -Infinity };
/** The least height of the value axis, as a share of the value, so that a flat line lies mid-plot. */
const MIN_SPREAD = 0.02;
/** How far the band may stretch the axis beyond the lines: one mistyped maximum must not flatten them. */
const BAND_REACH = 0.15;
/** A reference further than this from the lines is left out of view, for the same reason. */
const REFERENCE_REACH = 0.25;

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
    const { value } = reference;
    const isNear = value >= extent.low * (1 - REFERENCE_REACH) && value <= extent.high * (1 + REFERENCE_REACH);
    if (isNear && overlaps(reference, shown)) extent = union(extent, { low: value, high: value });
  }

  const shortfall = Math.max(0, (Math.abs(extent.high) || 1) * MIN_SPREAD - (extent.high - extent.low));
  return { low: extent.low - shortfall / 2, high: extent.high + shortfall / 2 };
}
