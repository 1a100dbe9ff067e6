import type { RefObject } from 'react';
import type { Controls } from './moves';

import { clamp } from '../viewport/viewport';
import { pan, pointedDay, rest, setCrosshair, zoom } from './moves';

const ZOOM_PER_PIXEL = 0.01;
/** A wheel's notch reports about a hundred pixels at once, a touchpad's pinch only a few. */
const MAX_PIXELS_PER_TURN = 25;
/** A wheel never says that it has stopped. */
const REST_AFTER_MS = 250;

/**
 * The crosshair follows the mouse, and sideways scrolling pans. The wheel zooms with Ctrl or ⌘, which is also how a
 * touchpad reports a pinch, and by itself from a click until the mouse leaves. Otherwise it scrolls the page.
 */
export function followMouse(area: HTMLElement, controls: RefObject<Controls>, signal: AbortSignal): void {
  let wasClicked = false;
  let resting: number | undefined;

  const turn = (event: WheelEvent): void => {
    if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) {
      pan(controls.current, -event.deltaX);
    } else if (wasClicked || event.ctrlKey || event.metaKey) {
      const pixels = clamp(event.deltaY, -MAX_PIXELS_PER_TURN, MAX_PIXELS_PER_TURN);
      zoom(controls.current, Math.exp(-pixels * ZOOM_PER_PIXEL), event.offsetX);
    } else {
      return;
    }
    event.preventDefault();
    window.clearTimeout(resting);
    resting = window.setTimeout(() => rest(controls.current), REST_AFTER_MS);
  };

  const hover = (event: PointerEvent): void => {
    if (event.pointerType === 'mouse' && event.buttons === 0)
      setCrosshair(controls.current, pointedDay(controls.current, event.offsetX));
  };
  const leave = ({ pointerType }: PointerEvent): void => {
    wasClicked = false;
    if (pointerType === 'mouse') setCrosshair(controls.current, null);
  };

  const options = { signal, passive: false };
  area.addEventListener('wheel', turn, options);
  area.addEventListener('pointerdown', () => (wasClicked = true), options);
  area.addEventListener('pointermove', hover, options);
  area.addEventListener('pointerleave', leave, options);
}
