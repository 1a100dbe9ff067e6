'worklet';

import type { Panorama } from '../layout/panorama';
import type { SceneLine } from '../layout/scene';
import type { ValueTag } from '../layout/tags';
import type { Stage } from './pen';

import { xOf, yOf } from '../layout/projection';
import { bandRibbons, barRibbons, linePaths } from '../layout/shapes';
import { at, indexesIn } from '../viewport/points';

const LINE_WIDTH = 2;
const THIN_LINE_WIDTH = 1.25;
const BAND_OPACITY = 0.14;
const BARS_OPACITY = 0.3;
const BRIDGE_OPACITY = 0.25;
/** Lines are thin where days are closer than this, and each point has a dot where they are further apart than that. */
const CROWDED_DAY_WIDTH = 2;
const DOTTED_DAY_WIDTH = 14;
const DOT_RADIUS = 2.5;
const MARK_RADIUS = 3.5;
const MARK_HALO_RADIUS = 5;

function drawLine({ pen }: Stage, { days, projection }: Panorama, line: SceneLine): void {
  const { color } = line;
  const width = line.muted || projection.dayWidth < CROWDED_DAY_WIDTH ? THIN_LINE_WIDTH : LINE_WIDTH;
  const { solid, bridges } = linePaths(line, days, projection);
  pen.paths(bridges, { color, opacity: BRIDGE_OPACITY }, width);
  pen.paths(solid, { color }, width);
  if (projection.dayWidth < DOTTED_DAY_WIDTH) return;

  const [start, end] = indexesIn(line.days, days);
  for (let index = start; index < end; index++) {
    pen.dot(
      { x: xOf(projection, at(line.days, index)), y: yOf(projection, at(line.values, index)) },
      DOT_RADIUS,
      color,
    );
  }
}

export function drawSeries(stage: Stage, panorama: Panorama): void {
  const { scene, pen } = stage;
  const { band, lines, theme } = scene;
  const { days, projection } = panorama;

  pen.ribbons(barRibbons(scene, days, projection), { color: theme.text, opacity: BARS_OPACITY });
  if (band) pen.ribbons(bandRibbons(band, days, projection), { color: band.color, opacity: BAND_OPACITY });
  for (const line of lines.slice().reverse()) drawLine(stage, panorama, line);
}

/** Picks out the points that the tags speak of. */
export function drawMarks({ scene, pen }: Stage, tags: ValueTag[]): void {
  for (const tag of tags.slice().reverse()) {
    pen.dot(tag, MARK_HALO_RADIUS, scene.theme.background);
    pen.dot(tag, MARK_RADIUS, tag.color);
  }
}
