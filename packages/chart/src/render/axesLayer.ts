'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Projection } from '../layout/projection';
import type { ValueTag } from '../layout/tags';
import type { Stage } from './stage';

import { dayTicks } from '../layout/dayTicks';
import { FONT_SIZE, TAG_HEIGHT, TAG_PADDING } from '../layout/frame';
import { valueAtY, xOf, yOf } from '../layout/projection';
import { formatValue, valueTicks } from '../layout/valueTicks';
import { drawLabel, labelOf, snap } from './labels';
import { fillPaint } from './paints';

/** What the tags cover on each axis. A label that would peep out from under one is left out. */
interface Covered {
  tags: ValueTag[];
  dayTag: { left: number; width: number } | null;
}

const MIN_ROW_HEIGHT = 32;
const TAG_CLEARANCE = (TAG_HEIGHT + FONT_SIZE) / 2;

function gridValues({ scene }: Stage, projection: Projection): number[] {
  if (scene.lines.length === 0) return [];
  const low = valueAtY(projection, scene.frame.plotBottom - scene.frame.barsHeight - FONT_SIZE / 2);
  return valueTicks({ low, high: valueAtY(projection, FONT_SIZE / 2) }, MIN_ROW_HEIGHT / projection.unitHeight);
}

export function drawAxes(canvas: SkCanvas, stage: Stage, projection: Projection, { tags, dayTag }: Covered): void {
  const { frame, theme, valueAxis } = stage.scene;
  const { plotRight, plotBottom } = frame;
  const values = gridValues(stage, projection);
  const days = dayTicks(projection.shown, projection.dayWidth, stage.scene);

  // All the rules come before all the text, so that Skia sends each kind to the GPU in one batch.
  const grid = fillPaint(stage.paints, theme.grid);
  for (const y of values.map((value) => yOf(projection, value)).concat(plotBottom)) {
    canvas.drawRect({ x: 0, y: snap(stage, y), width: plotRight, height: 1 }, grid);
  }
  for (const x of days.map(({ day }) => xOf(projection, day)).concat(plotRight)) {
    canvas.drawRect({ x: snap(stage, x - 0.5), y: 0, width: 1, height: plotBottom }, grid);
  }

  for (const value of values) {
    const y = yOf(projection, value);
    if (tags.some((tag) => Math.abs(tag.tagY - y) < TAG_CLEARANCE)) continue;
    drawLabel(canvas, stage, labelOf(stage, formatValue(value, valueAxis), theme.text), plotRight + TAG_PADDING, y);
  }
  for (const tick of days) {
    const label = labelOf(stage, tick.label, theme.text);
    const left = xOf(projection, tick.day) - label.width / 2;
    const clearance = dayTag ? Math.max(dayTag.left - left - label.width, left - dayTag.left - dayTag.width) : Infinity;
    if (left >= 0 && clearance > TAG_PADDING) drawLabel(canvas, stage, label, left, (plotBottom + frame.height) / 2);
  }
}
