'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Projection } from '../layout/projection';
import type { ValueTag } from '../layout/tags';
import type { Stage } from './stage';

import { formatCrosshairDay } from '../layout/dayTicks';
import { TAG_PADDING } from '../layout/frame';
import { xOf } from '../layout/projection';
import { clamp } from '../viewport/viewport';
import { drawLabel, drawTagBox, labelOf } from './labels';
import { fillPaint, rulePaint } from './paints';

/** The crosshair's day, written on the day axis. */
interface DayTag {
  x: number;
  text: string;
  left: number;
  middle: number;
  width: number;
}

const MARK_RADIUS = 3.5;
const MARK_HALO_RADIUS = 5;

export function placeDayTag(stage: Stage, projection: Projection, day: number): DayTag {
  const { frame, theme } = stage.scene;
  const x = xOf(projection, day);
  const text = formatCrosshairDay(day, stage.scene);
  const { width } = labelOf(stage, text, theme.background);
  const left = clamp(x - width / 2, TAG_PADDING, frame.width - width - TAG_PADDING);
  return { x, text, left, width, middle: (frame.plotBottom + frame.height) / 2 };
}

export function drawCrosshair(canvas: SkCanvas, stage: Stage, dayTag: DayTag, lead: ValueTag | undefined): void {
  const { frame, theme } = stage.scene;
  const dashes = rulePaint(stage.paints, theme.text, 'dashed');
  canvas.drawLine(dayTag.x, 0, dayTag.x, frame.plotBottom, dashes);
  if (lead) canvas.drawLine(0, lead.y, frame.plotRight, lead.y, dashes);
  drawTagBox(canvas, stage, dayTag, theme.strongText);
  drawLabel(canvas, stage, labelOf(stage, dayTag.text, theme.background), dayTag.left, dayTag.middle);
}

export function drawLastValueRule(canvas: SkCanvas, { scene, paints }: Stage, { y, color }: ValueTag): void {
  canvas.drawLine(0, y, scene.frame.plotRight, y, rulePaint(paints, color, 'dotted'));
}

export function drawValueTags(canvas: SkCanvas, stage: Stage, tags: ValueTag[]): void {
  const { frame, theme } = stage.scene;
  const left = frame.plotRight + TAG_PADDING;
  const width = frame.width - left - TAG_PADDING;

  // One kind of shape at a time, so that Skia batches them.
  for (const { x, y, color } of tags.filter((tag) => tag.x <= frame.plotRight).reverse()) {
    canvas.drawCircle(x, y, MARK_HALO_RADIUS, fillPaint(stage.paints, theme.background));
    canvas.drawCircle(x, y, MARK_RADIUS, fillPaint(stage.paints, color));
  }
  for (const { tagY, color } of tags) drawTagBox(canvas, stage, { left, middle: tagY, width }, color);
  for (const { tagY, text } of tags) drawLabel(canvas, stage, labelOf(stage, text, theme.background), left, tagY);
}
