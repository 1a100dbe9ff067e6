'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Projection } from '../layout/projection';
import type { DayRange } from '../types';
import type { Stage } from './stage';

import { TAG_HEIGHT, TAG_PADDING } from '../layout/frame';
import { overlaps, xOf, yOf } from '../layout/projection';
import { drawLabel, labelOf, snap } from './labels';
import { fillPaint, rulePaint } from './paints';

const FORECAST_OPACITY = 0.14;

/** The part of the plot's width that these days take up. */
function edgesOf({ scene }: Stage, projection: Projection, { from, to }: DayRange): [number, number] {
  return [Math.max(0, xOf(projection, from - 0.5)), Math.min(scene.frame.plotRight, xOf(projection, to + 0.5))];
}

export function drawForecast(canvas: SkCanvas, stage: Stage, projection: Projection): void {
  const { forecast } = stage.scene;
  if (!forecast || !overlaps(forecast, projection.shown)) return;
  const [left, right] = edgesOf(stage, projection, forecast);
  const top = snap(stage, yOf(projection, forecast.high));
  const bottom = snap(stage, yOf(projection, forecast.low));
  const area = { x: left, y: top, width: right - left, height: bottom - top };
  canvas.drawRect(area, fillPaint(stage.paints, forecast.color, FORECAST_OPACITY));
  for (const y of [top, bottom]) canvas.drawLine(left, y, right, y, rulePaint(stage.paints, forecast.color, 'dashed'));
}

export function drawReferences(canvas: SkCanvas, stage: Stage, projection: Projection): void {
  const { references, frame } = stage.scene;
  for (const reference of references) {
    if (!overlaps(reference, projection.shown)) continue;
    const [left, right] = edgesOf(stage, projection, reference);
    const y = snap(stage, yOf(projection, reference.value));
    canvas.drawLine(left, y, right, y, rulePaint(stage.paints, reference.color, 'dashed'));
    if (!reference.label) continue;

    // The label goes on the side nearer the plot's edge, where the lines are least likely to be.
    const side = y < (frame.linesTop + frame.linesBottom) / 2 ? -1 : 1;
    const label = labelOf(stage, reference.label, reference.color);
    if (label.width + 2 * TAG_PADDING > right - left) continue;
    drawLabel(canvas, stage, label, left + TAG_PADDING, y + (side * TAG_HEIGHT) / 2);
  }
}
