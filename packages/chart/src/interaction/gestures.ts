'worklet';

// What each gesture does. Drag to pan and pinch to zoom. Tap or hold for the crosshair, which a finger can then drag.
import type { Controls } from './moves';

import { glide, gripsCrosshair, pan, pointedDay, rest, setCrosshair } from './moves';

/** A drag is the chart's once it has gone this far sideways, and the page's once it has gone further up or down. */
export const SIDEWAYS_SLOP = 6;
export const UPRIGHT_SLOP = 12;
export const HOLD_MS = 300;
/** In points a second. A finger that is lifted more slowly was meant to stop. */
const MIN_GLIDE_SPEED = 50;

export function touchDown(controls: Controls, x: number, isMouse: boolean): void {
  // Catches a glide.
  controls.end.set(controls.end.get());
  // A mouse always has the crosshair under it.
  controls.dragsCrosshair.set(!isMouse && gripsCrosshair(controls, x));
}

export function drag(controls: Controls, x: number, distance: number): void {
  if (controls.dragsCrosshair.get()) setCrosshair(controls, pointedDay(controls, x));
  else pan(controls, distance);
}

export function letGo(controls: Controls, speed: number): void {
  if (controls.dragsCrosshair.get() || Math.abs(speed) < MIN_GLIDE_SPEED) rest(controls);
  else glide(controls, speed);
}

export function hold(controls: Controls, x: number, isMouse: boolean): void {
  controls.dragsCrosshair.set(!isMouse);
  setCrosshair(controls, pointedDay(controls, x));
}

export function tap(controls: Controls, x: number, isMouse: boolean): void {
  const day = pointedDay(controls, x);
  const putsAway = !isMouse && day === controls.crosshair.get();
  setCrosshair(controls, putsAway ? null : day);
}
