/// <reference lib="dom" />
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Controls } from './moves';

import { useEffect, useRef } from 'react';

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
export function useMouse(surface: RefObject<View | null>, controls: Controls): void {
  const clicked = useRef(false);

  useEffect(() => {
    const element: unknown = surface.current;
    if (!(element instanceof HTMLElement)) return;
    let resting: number | undefined;

    const turn = (event: WheelEvent): void => {
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) {
        pan(controls, -event.deltaX);
      } else if (clicked.current || event.ctrlKey || event.metaKey) {
        const pixels = clamp(event.deltaY, -MAX_PIXELS_PER_TURN, MAX_PIXELS_PER_TURN);
        zoom(controls, Math.exp(-pixels * ZOOM_PER_PIXEL), event.offsetX);
      } else {
        return;
      }
      event.preventDefault();
      window.clearTimeout(resting);
      resting = window.setTimeout(() => rest(controls), REST_AFTER_MS);
    };

    const hover = (event: PointerEvent): void => {
      if (event.pointerType === 'mouse' && event.buttons === 0)
        setCrosshair(controls, pointedDay(controls, event.offsetX));
    };
    const leave = ({ pointerType }: PointerEvent): void => {
      clicked.current = false;
      if (pointerType === 'mouse') setCrosshair(controls, null);
    };

    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    element.addEventListener('wheel', turn, options);
    element.addEventListener('pointerdown', () => (clicked.current = true), options);
    element.addEventListener('pointermove', hover, options);
    element.addEventListener('pointerleave', leave, options);
    return () => listening.abort();
  }, [surface, controls]);
}
