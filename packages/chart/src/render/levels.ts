'worklet';

import type { Projection } from '../layout/projection';
import type { DayRange } from '../types';
import type { Stage } from './pen';

import { TAG_HEIGHT, TAG_PADDING } from '../layout/frame';
import { snap, xOf, yOf } from '../layout/projection';
import { drawLabel, drawTagBox } from './labels';
import { DASHED } from './pen';

type Edges = [left: number, right: number];

const FORECAST_OPACITY = 0.14;
/** A caption can be read over a line, and the line can still be followed under it. */
const CAPTION_BACKING_OPACITY = 0.75;
const CAPTION_OFFSET = TAG_HEIGHT / 2 + 1;

/** The part of a canvas of that width which these days take up. */
function edgesOf(projection: Projection, { from, to }: DayRange, width: number): Edges {
  return [Math.max(0, xOf(projection, from - 0.5)), Math.min(width, xOf(projection, to + 0.5))];
}

/** Writes a level's label between its edges, if there is room. */
function drawCaption(
  stage: Stage,
  level: { label?: string; color: string },
  [left, right]: Edges,
  middle: number,
): void {
  if (!level.label) return;
  const width = stage.pen.widthOf(level.label);
  const spare = right - left - width;
  if (spare < 0) return;
  const place = { left: left + Math.min(spare / 2, TAG_PADDING), middle, width };
  drawTagBox(stage, place, { color: stage.scene.theme.background, opacity: CAPTION_BACKING_OPACITY });
  drawLabel(stage, level.label, level.color, place.left, middle);
}

export function drawForecast(stage: Stage, projection: Projection): void {
  const { forecast, frame } = stage.scene;
  if (!forecast) return;
  const [left, right] = edgesOf(projection, forecast, frame.panoramaWidth);
  if (left >= right) return;

  const top = snap(frame, yOf(projection, forecast.high));
  const bottom = snap(frame, yOf(projection, forecast.low));
  const area = { x: left, y: top, width: right - left, height: bottom - top };
  stage.pen.box(area, { color: forecast.color, opacity: FORECAST_OPACITY });
  for (const y of [top, bottom]) stage.pen.rule({ x: left, y }, { x: right, y }, forecast.color, DASHED);

  // A short forecast on a long range is narrower than its caption, which then reaches back over the lines.
  const captionLeft = Math.min(left, right - stage.pen.widthOf(forecast.label) - 1);
  drawCaption(stage, forecast, [captionLeft, right], top - CAPTION_OFFSET);
}

export function drawReferences(stage: Stage, projection: Projection): void {
  const { references, frame } = stage.scene;
  for (const reference of references) {
    const [left, right] = edgesOf(projection, reference, frame.plotRight);
    const y = snap(frame, yOf(projection, reference.value));
    if (left >= right || y > frame.plotBottom - frame.barsHeight) continue;

    stage.pen.rule({ x: left, y }, { x: right, y }, reference.color, DASHED);
    // The label goes on the side nearer the plot's edge, where the lines are least likely to be.
    const side = y < (frame.linesTop + frame.linesBottom) / 2 ? -1 : 1;
    drawCaption(stage, reference, [left, right], y + side * CAPTION_OFFSET);
  }
}
