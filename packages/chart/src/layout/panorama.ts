'worklet';

import type { DayRange } from '../types';
import type { Extent } from '../viewport/points';
import type { Viewport } from '../viewport/viewport';
import type { Frame } from './frame';
import type { Projection } from './projection';
import type { Scene } from './scene';

import { daysInView } from '../viewport/viewport';
import { fitValues } from './fitValues';
import { LINES_MARGIN } from './frame';
import { project, snap } from './projection';

/** What the two axes cover. */
export interface Axes {
  viewport: Viewport;
  values: Extent;
}

/** The plot, laid out wider than the view. Most frames of a gesture only slide it, and draw nothing. */
export interface Panorama extends Axes {
  /** From the panorama's own left edge. */
  projection: Projection;
  days: DayRange;
  motion: number;
  /** The value axis as it was when the gesture last moved. */
  heldValues: Extent;
}

/** A pinch stretches the panorama's text and lines too. Up to here the eye does not mind. */
const MAX_STRETCH = 1.08;
/** Room above and below the lines when a gesture outgrows the axis, so that the next frame does not outgrow it too. */
const HEADROOM = 0.1;
/** During a gesture, lines may shrink to this share of the axis before it is fitted to them again. */
const MIN_FILL = 0.55;

/** Where the panorama lies under a viewport, which need not be the one that it was laid out for. */
export function placePanorama(
  frame: Frame,
  panorama: Panorama,
  { end, span }: Viewport,
): { left: number; stretch: number } {
  const left = ((panorama.projection.startDay - (end - span)) * frame.daysWidth) / span;
  return { left: snap(frame, left), stretch: panorama.viewport.span / span };
}

function covers(frame: Frame, panorama: Panorama, viewport: Viewport): boolean {
  const { left, stretch } = placePanorama(frame, panorama, viewport);
  const isTrueToScale = stretch < MAX_STRETCH && 1 / stretch < MAX_STRETCH;
  return isTrueToScale && left <= 0 && left + frame.panoramaWidth * stretch >= frame.plotRight;
}

/** The axis holds still through a gesture for as long as the lines fit it well enough. */
function holdValues(frame: Frame, current: Extent, needed: Extent): Extent {
  const height = current.high - current.low;
  const slack = (height * LINES_MARGIN) / 2 / (frame.linesBottom - frame.linesTop);
  const spread = needed.high - needed.low;
  if (needed.low >= current.low - slack && needed.high <= current.high + slack && spread >= height * MIN_FILL) {
    return current;
  }
  return { low: needed.low - spread * HEADROOM, high: needed.high + spread * HEADROOM };
}

/** Gives back `previous` while it still serves. As `motion` eases to 0, the value axis eases to an exact fit. */
export function panoramaFor(scene: Scene, viewport: Viewport, motion: number, previous: Panorama | null): Panorama {
  const { frame } = scene;
  const needed = fitValues(scene, daysInView(viewport));
  const isMoving = motion === 1;
  const heldValues = isMoving
    ? holdValues(frame, previous?.values ?? needed, needed)
    : (previous?.heldValues ?? needed);
  if (isMoving && previous?.motion === 1 && heldValues === previous.values && covers(frame, previous, viewport)) {
    return previous;
  }

  const values = {
    low: needed.low + (heldValues.low - needed.low) * motion,
    high: needed.high + (heldValues.high - needed.high) * motion,
  };
  const inView = project(frame, viewport, values);
  const startDay = inView.startDay - frame.overscan / inView.dayWidth;
  const days = { from: Math.floor(startDay), to: Math.ceil(startDay + frame.panoramaWidth / inView.dayWidth) };
  return { viewport, values, projection: { ...inView, startDay }, days, motion, heldValues };
}
