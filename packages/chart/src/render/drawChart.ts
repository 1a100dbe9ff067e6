'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '../viewport/viewport';
import type { Stage } from './stage';

import { ClipOp } from '@shopify/react-native-skia';

import { overlaps, project } from '../layout/projection';
import { valueTags } from '../layout/tags';
import { drawAxes } from './axesLayer';
import { drawForecast, drawReferences } from './levelsLayer';
import { drawSeries } from './seriesLayer';
import { drawCrosshair, drawLastValueRule, drawValueTags, placeDayTag } from './tagsLayer';

/** Draws one frame, bottom layer first. */
export function drawChart(canvas: SkCanvas, stage: Stage, viewport: Viewport, crosshair: number | null): void {
  const { frame } = stage.scene;
  if (frame.daysWidth <= 0 || frame.linesBottom <= frame.linesTop) return;

  const projection = project(stage.scene, viewport);
  const day = crosshair !== null && overlaps({ from: crosshair, to: crosshair }, projection.shown) ? crosshair : null;
  const tags = valueTags(stage.scene, projection, day);
  const dayTag = day === null ? null : placeDayTag(stage, projection, day);

  drawAxes(canvas, stage, projection, { tags, dayTag });

  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: frame.plotRight, height: frame.plotBottom }, ClipOp.Intersect, false);
  drawForecast(canvas, stage, projection);
  drawSeries(canvas, stage, projection);
  drawReferences(canvas, stage, projection);
  canvas.restore();

  if (dayTag) drawCrosshair(canvas, stage, dayTag, tags[0]);
  else if (tags[0]) drawLastValueRule(canvas, stage, tags[0]);
  drawValueTags(canvas, stage, tags);
}
