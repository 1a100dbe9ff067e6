'worklet';

import type { Ink, Stage } from './pen';

import { TAG_HEIGHT, TAG_PADDING } from '../layout/frame';
import { snap } from '../layout/projection';

const TAG_RADIUS = 3;

export function drawLabel({ scene, pen }: Stage, text: string, color: string, left: number, middle: number): void {
  pen.write(text, { x: snap(scene.frame, left), y: middle }, color);
}

/** The box behind a label that starts at `left`. */
export function drawTagBox(
  { scene, pen }: Stage,
  place: { left: number; middle: number; width: number },
  ink: Ink,
): void {
  const box = {
    x: snap(scene.frame, place.left - TAG_PADDING),
    y: snap(scene.frame, place.middle - TAG_HEIGHT / 2),
    width: place.width + 2 * TAG_PADDING,
    height: TAG_HEIGHT,
  };
  pen.box(box, ink, TAG_RADIUS);
}
