'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Panorama } from '../layout/panorama';
import type { Stage } from './stage';

import { ClipOp } from '@shopify/react-native-skia';

import { dayTicks } from '../layout/dayTicks';
import { snap, xOf, yOf } from '../layout/projection';
import { valueTags } from '../layout/tags';
import { valueTicks } from '../layout/valueTicks';
import { drawLabel, labelOf } from './labels';
import { drawForecast } from './levels';
import { fillPaint } from './paints';
import { drawMarks, drawSeries } from './series';

function drawGrid(canvas: SkCanvas, stage: Stage, { projection, days, motion }: Panorama): void {
  const { frame, theme } = stage.scene;
  const { plotBottom, overscan, panoramaWidth } = frame;
  const rule = fillPaint(stage.paints, theme.grid);

  const rows = valueTicks(stage.scene, projection).map((value) => snap(frame, yOf(projection, value)));
  for (const y of [...rows, plotBottom]) canvas.drawRect({ x: 0, y, width: panoramaWidth, height: 1 }, rule);

  for (const tick of dayTicks(days, projection.dayWidth, stage.scene)) {
    const x = xOf(projection, tick.day);
    canvas.drawRect({ x: snap(frame, x - 0.5), y: 0, width: 1, height: plotBottom }, rule);

    // Cut by the edge of the view, "29 Jun" would read as "9 Jun".
    const label = labelOf(stage, tick.label, theme.text);
    const left = x - label.width / 2;
    const isWhole = left >= overscan && left + label.width <= panoramaWidth - overscan;
    if (isWhole || motion === 1) drawLabel(canvas, stage, label, left, (plotBottom + frame.height) / 2);
  }
}

/** All that moves with the days. */
export function drawPanorama(canvas: SkCanvas, stage: Stage, panorama: Panorama): void {
  const { panoramaWidth, plotBottom } = stage.scene.frame;
  drawGrid(canvas, stage, panorama);
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: panoramaWidth, height: plotBottom }, ClipOp.Intersect, false);
  drawSeries(canvas, stage, panorama);
  drawForecast(canvas, stage, panorama.projection);
  drawMarks(canvas, stage, valueTags(stage.scene, panorama.projection, null));
  canvas.restore();
}
