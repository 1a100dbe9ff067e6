'worklet';

import type { Viewport } from './viewport';

/** A value that changes without a React render. On a phone it is one of reanimated's shared values. */
export interface Cell<Value> {
  get(): Value;
  /** Also stops any animation of it. */
  set(value: Value): void;
  addListener(id: number, listener: (value: Value) => void): void;
  removeListener(id: number): void;
}

/** Two numbers and not one object, so that momentum can animate `end` by itself. */
interface SharedViewport {
  end: Cell<number>;
  span: Cell<number>;
}

/** What gestures write and the drawing reads. */
export interface SharedView extends SharedViewport {
  crosshair: Cell<number | null>;
  /** 1 while a pan or zoom lasts. It then eases to 0. */
  motion: Cell<number>;
}

export function readViewport({ end, span }: SharedViewport): Viewport {
  return { end: end.get(), span: span.get() };
}

/** Also stops any momentum. */
export function writeViewport({ end, span }: SharedViewport, viewport: Viewport): void {
  end.set(viewport.end);
  span.set(viewport.span);
}
