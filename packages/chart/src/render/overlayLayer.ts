'worklet';

import type { Axes, Panorama } from '../layout/panorama';
import type { Projection } from '../layout/projection';
import type { Scene } from '../layout/scene';
import type { ValueTag } from '../layout/tags';
import type { Viewport } from '../viewport/viewport';
import type { Stage } from './pen';

import { dayTicks, formatCrosshairDay } from '../layout/dayTicks';
import { FONT_SIZE, TAG_HEIGHT, TAG_PADDING } from '../layout/frame';
import { project, xOf, yOf } from '../layout/projection';
import { valueTags } from '../layout/tags';
import { formatValue, valueTicks } from '../layout/valueTicks';
import { clamp, daysInView, includes } from '../viewport/viewport';
import { drawLabel, drawTagBox } from './labels';
import { drawReferences } from './levels';
import { DASHED, DOTTED } from './pen';
import { drawMarks } from './series';

const TAG_CLEARANCE = (TAG_HEIGHT + FONT_SIZE) / 2;

function drawValueAxis(stage: Stage, projection: Projection, tags: ValueTag[]): void {
  const { frame, theme, valueAxis } = stage.scene;
  const left = frame.plotRight + TAG_PADDING;
  const edge = { x: frame.plotRight, y: 0, width: 1, height: frame.plotBottom };
  stage.pen.box(edge, { color: theme.grid });

  for (const value of valueTicks(stage.scene, projection)) {
    const y = yOf(projection, value);
    if (tags.some((tag) => Math.abs(tag.tagY - y) < TAG_CLEARANCE)) continue;
    drawLabel(stage, formatValue(value, valueAxis), theme.text, left, y);
  }
  for (const { tagY, text, color } of tags) {
    drawTagBox(stage, { left, middle: tagY, width: frame.width - left - TAG_PADDING }, { color });
    drawLabel(stage, text, theme.background, left, tagY);
  }
}

function drawDayTag(stage: Stage, { viewport }: Axes, projection: Projection, day: number): void {
  const { frame, theme } = stage.scene;
  const label = formatCrosshairDay(day, stage.scene);
  const width = stage.pen.widthOf(label);
  const left = clamp(xOf(projection, day) - width / 2, TAG_PADDING, frame.width - width - TAG_PADDING);
  const middle = (frame.plotBottom + frame.height) / 2;

  // The panorama's labels that would peep out from under the tag are painted over.
  for (const tick of dayTicks(daysInView(viewport), projection.dayWidth, stage.scene)) {
    const covered = stage.pen.widthOf(tick.label);
    const start = xOf(projection, tick.day) - covered / 2;
    const gap = Math.max(left - start - covered, start - left - width);
    if (gap < 2 * TAG_PADDING) drawTagBox(stage, { left: start, middle, width: covered }, { color: theme.background });
  }
  drawTagBox(stage, { left, middle, width }, { color: theme.strongText });
  drawLabel(stage, label, theme.background, left, middle);
}

/** The panorama's own, so that the overlay is not drawn again as that slides, unless something in it belongs to a day. */
export function overlayAxes(
  { references }: Scene,
  panorama: Panorama,
  viewport: Viewport,
  crosshair: number | null,
): Axes {
  const anchors = references.flatMap(({ from, to }) => [from, to]).concat(crosshair ?? []);
  return anchors.some((day) => includes(panorama.days, day)) ? { viewport, values: panorama.values } : panorama;
}

/** All that lies over the panorama: references, the value axis with its tags, and the crosshair. */
export function drawOverlay(stage: Stage, axes: Axes, crosshair: number | null): void {
  const { frame, theme } = stage.scene;
  const projection = project(frame, axes.viewport, axes.values);
  const day = crosshair !== null && includes(daysInView(axes.viewport), crosshair) ? crosshair : null;
  const tags = valueTags(stage.scene, projection, day);
  const lead = tags[0];

  drawReferences(stage, projection);
  if (day !== null) {
    const x = xOf(projection, day);
    stage.pen.rule({ x, y: 0 }, { x, y: frame.plotBottom }, theme.text, DASHED);
    if (lead) stage.pen.rule({ x: 0, y: lead.y }, { x: frame.plotRight, y: lead.y }, theme.text, DASHED);
    drawMarks(stage, tags);
    drawDayTag(stage, axes, projection, day);
  } else if (lead) {
    stage.pen.rule({ x: 0, y: lead.y }, { x: frame.plotRight, y: lead.y }, lead.color, DOTTED);
  }
  drawValueAxis(stage, projection, tags);
}
