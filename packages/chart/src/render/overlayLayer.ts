'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Axes, Panorama } from '../layout/panorama';
import type { Projection } from '../layout/projection';
import type { Scene } from '../layout/scene';
import type { ValueTag } from '../layout/tags';
import type { Stage } from './stage';

import { dayTicks, formatCrosshairDay } from '../layout/dayTicks';
import { FONT_SIZE, TAG_HEIGHT, TAG_PADDING } from '../layout/frame';
import { project, xOf, yOf } from '../layout/projection';
import { valueTags } from '../layout/tags';
import { formatValue, valueTicks } from '../layout/valueTicks';
import { clamp, daysInView, includes } from '../viewport/viewport';
import { drawLabel, drawTagBox, labelOf } from './labels';
import { drawReferences } from './levels';
import { fillPaint, rulePaint } from './paints';
import { drawMarks } from './series';

const TAG_CLEARANCE = (TAG_HEIGHT + FONT_SIZE) / 2;

function drawValueAxis(canvas: SkCanvas, stage: Stage, projection: Projection, tags: ValueTag[]): void {
  const { frame, theme, valueAxis } = stage.scene;
  const left = frame.plotRight + TAG_PADDING;
  const edge = { x: frame.plotRight, y: 0, width: 1, height: frame.plotBottom };
  canvas.drawRect(edge, fillPaint(stage.paints, theme.grid));

  for (const value of valueTicks(stage.scene, projection)) {
    const y = yOf(projection, value);
    if (tags.some((tag) => Math.abs(tag.tagY - y) < TAG_CLEARANCE)) continue;
    drawLabel(canvas, stage, labelOf(stage, formatValue(value, valueAxis), theme.text), left, y);
  }
  for (const { tagY, text, color } of tags) {
    drawTagBox(canvas, stage, { left, middle: tagY, width: frame.width - left - TAG_PADDING }, color);
    drawLabel(canvas, stage, labelOf(stage, text, theme.background), left, tagY);
  }
}

function drawDayTag(canvas: SkCanvas, stage: Stage, { viewport }: Axes, projection: Projection, day: number): void {
  const { frame, theme } = stage.scene;
  const label = labelOf(stage, formatCrosshairDay(day, stage.scene), theme.background);
  const { width } = label;
  const left = clamp(xOf(projection, day) - width / 2, TAG_PADDING, frame.width - width - TAG_PADDING);
  const middle = (frame.plotBottom + frame.height) / 2;

  // The panorama's labels that would peep out from under the tag are painted over.
  for (const tick of dayTicks(daysInView(viewport), projection.dayWidth, stage.scene)) {
    const covered = labelOf(stage, tick.label, theme.text).width;
    const start = xOf(projection, tick.day) - covered / 2;
    const gap = Math.max(left - start - covered, start - left - width);
    if (gap < 2 * TAG_PADDING) drawTagBox(canvas, stage, { left: start, middle, width: covered }, theme.background);
  }
  drawTagBox(canvas, stage, { left, middle, width }, theme.strongText);
  drawLabel(canvas, stage, label, left, middle);
}

/** Whether anything in the overlay belongs to a day, and so has to be drawn again as the panorama slides. */
export function overlayFollowsDays({ references }: Scene, { days }: Panorama, crosshair: number | null): boolean {
  const anchors = references.flatMap(({ from, to }) => [from, to]).concat(crosshair ?? []);
  return anchors.some((day) => includes(days, day));
}

/** All that lies over the panorama: references, the value axis with its tags, and the crosshair. */
export function drawOverlay(canvas: SkCanvas, stage: Stage, axes: Axes, crosshair: number | null): void {
  const { frame, theme } = stage.scene;
  const projection = project(frame, axes.viewport, axes.values);
  const day = crosshair !== null && includes(daysInView(axes.viewport), crosshair) ? crosshair : null;
  const tags = valueTags(stage.scene, projection, day);
  const lead = tags[0];

  drawReferences(canvas, stage, projection);
  if (day !== null) {
    const x = xOf(projection, day);
    const dashes = rulePaint(stage.paints, theme.text, 'dashed');
    canvas.drawLine(x, 0, x, frame.plotBottom, dashes);
    if (lead) canvas.drawLine(0, lead.y, frame.plotRight, lead.y, dashes);
    drawMarks(canvas, stage, tags);
    drawDayTag(canvas, stage, axes, projection, day);
  } else if (lead) {
    canvas.drawLine(0, lead.y, frame.plotRight, lead.y, rulePaint(stage.paints, lead.color, 'dotted'));
  }
  drawValueAxis(canvas, stage, projection, tags);
}
