import type { RefObject } from 'react';
import type { Controls } from './moves';

import { drag, hold, HOLD_MS, letGo, SIDEWAYS_SLOP, tap, touchDown, UPRIGHT_SLOP } from './gestures';
import { rest, zoom } from './moves';

/** Where a pointer was, and when. */
interface Spot {
  x: number;
  y: number;
  time: number;
}

interface Finger {
  first: Spot;
  last: Spot;
  recent: Spot[];
}

const SPEED_WINDOW_MS = 100;

/** In points a second, over the last moments before the finger was lifted. */
function speedOf({ recent }: Finger, lifted: Spot): number {
  const from = recent.find(({ time }) => lifted.time - time < SPEED_WINDOW_MS);
  return from && from.time < lifted.time ? (1000 * (lifted.x - from.x)) / (lifted.time - from.time) : 0;
}

/** Never zero, since a pinch divides by it. */
function distance(a: Spot, b: Spot): number {
  return Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));
}

/** Tells a tap, a hold, a drag and a pinch apart, as gesture-handler does on a phone. */
export function recogniseGestures(area: HTMLElement, controls: RefObject<Controls>, signal: AbortSignal): void {
  const fingers = new Map<number, Finger>();
  let gesture: 'tap' | 'hold' | 'drag' | 'pinch' | 'none' = 'none';
  let holding: number | undefined;
  let left = 0;

  const spotOf = (event: PointerEvent): Spot => ({ x: event.clientX - left, y: event.clientY, time: event.timeStamp });

  function become(next: typeof gesture): void {
    window.clearTimeout(holding);
    gesture = next;
    area.style.cursor = next === 'drag' ? 'grabbing' : '';
  }

  function press(event: PointerEvent): void {
    if (event.button !== 0 || fingers.size === 2) return;
    area.setPointerCapture(event.pointerId);
    left = area.getBoundingClientRect().left;
    const spot = spotOf(event);
    fingers.set(event.pointerId, { first: spot, last: spot, recent: [spot] });
    if (fingers.size === 2) return become('pinch');

    const isMouse = event.pointerType === 'mouse';
    become('tap');
    touchDown(controls.current, spot.x, isMouse);
    holding = window.setTimeout(() => {
      become('hold');
      hold(controls.current, spot.x, isMouse);
    }, HOLD_MS);
  }

  function move(event: PointerEvent): void {
    const finger = fingers.get(event.pointerId);
    if (!finger) return;
    const { first, last, recent } = finger;
    const spot = spotOf(event);
    finger.last = spot;
    finger.recent = [...recent.filter(({ time }) => spot.time - time < SPEED_WINDOW_MS), spot];

    if (gesture === 'tap' || gesture === 'hold') {
      if (Math.abs(spot.x - first.x) > SIDEWAYS_SLOP) become('drag');
      else if (Math.abs(spot.y - first.y) > UPRIGHT_SLOP) become('none');
    }
    if (gesture === 'drag') return drag(controls.current, spot.x, spot.x - last.x);
    const other = [...fingers.values()].find((each) => each !== finger)?.last;
    if (other) zoom(controls.current, distance(spot, other) / distance(last, other), other.x);
  }

  /** The browser cancels a pointer when it takes it to scroll the page. */
  function lift(event: PointerEvent): void {
    const finger = fingers.get(event.pointerId);
    if (!finger) return;
    fingers.delete(event.pointerId);
    const finished = event.type === 'pointerup' ? gesture : 'none';
    become('none');

    if (finished === 'tap') tap(controls.current, finger.last.x, event.pointerType === 'mouse');
    if (finished === 'drag') letGo(controls.current, speedOf(finger, spotOf(event)));
    else rest(controls.current);
  }

  area.addEventListener('pointerdown', press, { signal });
  area.addEventListener('pointermove', move, { signal });
  area.addEventListener('pointerup', lift, { signal });
  area.addEventListener('pointercancel', lift, { signal });
  signal.addEventListener('abort', () => become('none'));
}
