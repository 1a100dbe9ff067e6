/// <reference lib="dom" />
import type { Frame } from '../layout/frame';
import type { Path } from '../layout/shapes';
import type { Ink, Pen } from '../render/pen';

import { FONT_SIZE } from '../layout/frame';
import { snap } from '../layout/projection';
import { outlineOf } from '../layout/shapes';

/** Digits are about 0.72 of their size high in every system's font. */
const DIGITS_HALF_HEIGHT = FONT_SIZE * 0.36;

/** A pen for one drawing, on a canvas that has `frame.pixelRatio` pixels to the point. It wipes the canvas first. */
export function canvasPen(context: CanvasRenderingContext2D, frame: Frame, fontFamily = 'system-ui, sans-serif'): Pen {
  context.resetTransform();
  context.clearRect(0, 0, context.canvas.width, context.canvas.height);
  context.scale(frame.pixelRatio, frame.pixelRatio);
  context.font = `500 ${FONT_SIZE}px ${fontFamily}`;
  context.lineJoin = 'bevel';

  function begin(style: 'fillStyle' | 'strokeStyle', { color, opacity = 1 }: Ink): void {
    context[style] = color;
    context.globalAlpha = opacity;
    context.beginPath();
  }

  function trace(paths: Path[]): void {
    for (const path of paths) path.forEach(({ x, y }, index) => (index ? context.lineTo(x, y) : context.moveTo(x, y)));
  }

  function stroke(paths: Path[], ink: Ink, width: number, dashes: number[] = []): void {
    begin('strokeStyle', ink);
    context.lineWidth = width;
    context.setLineDash(dashes);
    trace(paths);
    context.stroke();
  }

  return {
    box({ x, y, width, height }, ink, cornerRadius) {
      begin('fillStyle', ink);
      context.roundRect(x, y, width, height, cornerRadius ?? 0);
      context.fill();
    },
    dot({ x, y }, radius, color) {
      begin('fillStyle', { color });
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    },
    rule: (from, to, color, dashes) => stroke([[from, to]], { color }, 1, dashes),
    paths: stroke,
    ribbons(ribbons, ink) {
      begin('fillStyle', ink);
      trace(ribbons.map(outlineOf));
      context.fill();
    },
    write(text, { x, y }, color) {
      begin('fillStyle', { color });
      context.fillText(text, x, snap(frame, y + DIGITS_HALF_HEIGHT));
    },
    widthOf: (text) => context.measureText(text).width,
    within({ x, y, width, height }, shift, draw) {
      context.save();
      context.beginPath();
      context.rect(x, y, width, height);
      context.clip();
      context.translate(shift, 0);
      draw();
      context.restore();
    },
  };
}
