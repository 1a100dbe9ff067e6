import type { Cell } from '../viewport/sharedView';

import { useState } from 'react';

import { clamp } from '../viewport/viewport';

/** A glide keeps 1/e of its speed after this long, as a phone's own lists do. */
const GLIDE_MS = 325;
/** By now it has covered 99% of its way. */
const GLIDE_LASTS_MS = 5 * GLIDE_MS;

const nextFrames = new WeakMap<object, number>();

function createCell<Value>(value: Value): Cell<Value> {
  const listeners = new Map<number, (value: Value) => void>();
  const cell: Cell<Value> = {
    get: () => value,
    set(next) {
      const frame = nextFrames.get(cell);
      if (frame) cancelAnimationFrame(frame);
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    addListener: (id, listener) => listeners.set(id, listener),
    removeListener: (id) => listeners.delete(id),
  };
  return cell;
}

export function useCell<Value>(initial: Value): Cell<Value> {
  return useState(() => createCell(initial))[0];
}

// A browser has one thread for React and for drawing.
export function scheduleOnUI(work: () => void): void {
  work();
}

export function tellReact<Value>(listener: (value: Value) => void, value: Value): void {
  listener(value);
}

/** Calls `step` on each frame for as long as it says to go on, and nothing else sets the cell. */
function animate(cell: Cell<number>, step: (elapsedMs: number) => boolean): void {
  const started = performance.now();
  const onNextFrame = (): void => {
    nextFrames.set(
      cell,
      requestAnimationFrame((now) => step(Math.max(0, now - started)) && onNextFrame()),
    );
  };
  cell.set(cell.get());
  onNextFrame();
}

export function easeTo(cell: Cell<number>, target: number, duration: number): void {
  const start = cell.get();
  animate(cell, (elapsed) => {
    const remaining = Math.max(0, 1 - elapsed / duration);
    cell.set(target + (start - target) * remaining ** 2);
    return remaining > 0;
  });
}

export function coast(cell: Cell<number>, velocity: number, limits: [number, number], onStop: () => void): void {
  const start = cell.get();
  animate(cell, (elapsed) => {
    const reached = start + ((velocity * GLIDE_MS) / 1000) * (1 - Math.exp(-elapsed / GLIDE_MS));
    cell.set(clamp(reached, ...limits));
    const goesOn = cell.get() === reached && elapsed < GLIDE_LASTS_MS;
    if (!goesOn) onStop();
    return goesOn;
  });
}
