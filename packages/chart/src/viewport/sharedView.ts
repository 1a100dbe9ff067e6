'worklet';

import type { SharedValue } from 'react-native-reanimated';
import type { Viewport } from './viewport';

/** Two numbers and not one object, so that momentum can animate `end` by itself. */
interface SharedViewport {
  end: SharedValue<number>;
  span: SharedValue<number>;
}

/** What gestures write and the drawing reads, both on the UI thread. */
export interface SharedView extends SharedViewport {
  crosshair: SharedValue<number | null>;
  /** 1 while a pan or zoom lasts. It then eases to 0. */
  motion: SharedValue<number>;
}

export function readViewport({ end, span }: SharedViewport): Viewport {
  return { end: end.get(), span: span.get() };
}

/** Also stops any momentum. */
export function writeViewport({ end, span }: SharedViewport, viewport: Viewport): void {
  end.set(viewport.end);
  span.set(viewport.span);
}
