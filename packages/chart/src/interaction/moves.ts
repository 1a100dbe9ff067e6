'worklet';

import type { ChartProps } from '../props';
import type { Points } from '../viewport/points';
import type { Cell, SharedView } from '../viewport/sharedView';
import type { Viewport } from '../viewport/viewport';

import { nearestDay } from '../viewport/points';
import { readViewport, writeViewport } from '../viewport/sharedView';
import { daysInView, endLimits, panViewport, zoomViewport } from '../viewport/viewport';
import { coast, easeTo, tellReact } from './cells';

/** What a finger, a mouse or a wheel acts on. Distances are in points from the chart's left. */
export interface Controls extends SharedView, Pick<ChartProps, 'onCrosshair' | 'onRest'> {
  /** The finger that is down moves the crosshair, and not the days. */
  dragsCrosshair: Cell<boolean>;
  lines: readonly Points[];
  daysWidth: number;
  /** The widest view there is. */
  bounds: Viewport;
}

/** Half of a touch target. */
const CROSSHAIR_GRIP = 22;
const SETTLING_MS = 180;

function move(controls: Controls, viewport: Viewport): void {
  controls.motion.set(1);
  writeViewport(controls, viewport);
}

export function pan(controls: Controls, distance: number): void {
  move(controls, panViewport(readViewport(controls), distance / controls.daysWidth, controls.bounds));
}

export function zoom(controls: Controls, factor: number, x: number): void {
  move(controls, zoomViewport(readViewport(controls), factor, x / controls.daysWidth, controls.bounds));
}

export function rest(controls: Controls): void {
  if (controls.motion.get() < 1) return;
  easeTo(controls.motion, 0, SETTLING_MS);
  if (controls.onRest) tellReact(controls.onRest, daysInView(readViewport(controls)));
}

/** Carries a pan on at the speed it was let go, in points a second, and then rests. */
export function glide(controls: Controls, speed: number): void {
  const span = controls.span.get();
  coast(controls.end, (-speed * span) / controls.daysWidth, endLimits(span, controls.bounds), () => rest(controls));
}

function dayAt(controls: Controls, x: number): number {
  const { end, span } = readViewport(controls);
  return end - span * (1 - x / controls.daysWidth);
}

/** The day of the real point in view that is nearest to `x`. */
export function pointedDay(controls: Controls, x: number): number | null {
  return nearestDay(controls.lines, dayAt(controls, x), daysInView(readViewport(controls)));
}

export function gripsCrosshair(controls: Controls, x: number): boolean {
  const day = controls.crosshair.get();
  return day !== null && day >= dayAt(controls, x - CROSSHAIR_GRIP) && day <= dayAt(controls, x + CROSSHAIR_GRIP);
}

export function setCrosshair(controls: Pick<Controls, 'crosshair' | 'onCrosshair'>, day: number | null): void {
  if (controls.crosshair.get() === day) return;
  controls.crosshair.set(day);
  if (controls.onCrosshair) tellReact(controls.onCrosshair, day);
}
