'worklet';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Panorama } from '../layout/panorama';
import type { SceneLine } from '../layout/scene';
import type { Strip } from '../layout/strips';
import type { ValueTag } from '../layout/tags';
import type { Stage } from './stage';

import { BlendMode, Skia, VertexMode } from '@shopify/react-native-skia';

import { xOf, yOf } from '../layout/projection';
import { bandStrip, barsStrip, lineStrips } from '../layout/strips';
import { at, indexesIn } from '../viewport/points';
import { fillPaint, stripPaint } from './paints';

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

function drawStrip(canvas: SkCanvas, strip: Strip, paint: SkPaint): void {
  if (strip.length === 0) return;
  // Texture x runs from one edge of the strip to the other, which is what `stripPaint` shades by.
  const texture = strip.map((_, index) => ({ x: index & 1, y: index & 2 }));
  const mesh = Skia.MakeVertices(VertexMode.TriangleStrip, strip, texture);
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  mesh.dispose();
}

function drawLine(canvas: SkCanvas, { scene, paints }: Stage, { days, projection }: Panorama, line: SceneLine): void {
  const pixel = 1 / scene.frame.pixelRatio;
  const width = (line.muted || projection.dayWidth < CROWDED_DAY_WIDTH ? THIN_LINE_WIDTH : LINE_WIDTH) + pixel;
  const feather = Math.min(pixel / width, 0.5);
  const { solid, bridges } = lineStrips(line, days, projection, width);
  drawStrip(canvas, bridges, stripPaint(paints, line.color, feather, BRIDGE_OPACITY));
  drawStrip(canvas, solid, stripPaint(paints, line.color, feather));
  if (projection.dayWidth < DOTTED_DAY_WIDTH) return;

  const dot = fillPaint(paints, line.color);
  const [start, end] = indexesIn(line.days, days);
  for (let index = start; index < end; index++) {
    canvas.drawCircle(xOf(projection, at(line.days, index)), yOf(projection, at(line.values, index)), DOT_RADIUS, dot);
  }
}

export function drawSeries(canvas: SkCanvas, stage: Stage, panorama: Panorama): void {
  const { scene, paints } = stage;
  const { band, lines, theme } = scene;
  const { days, projection } = panorama;

  drawStrip(canvas, barsStrip(scene, days, projection), fillPaint(paints, theme.text, BARS_OPACITY));
  if (band) drawStrip(canvas, bandStrip(band, days, projection), fillPaint(paints, band.color, BAND_OPACITY));
  for (const line of lines.slice().reverse()) drawLine(canvas, stage, panorama, line);
}

/** Picks out the points that the tags speak of. */
export function drawMarks(canvas: SkCanvas, { scene, paints }: Stage, tags: ValueTag[]): void {
  for (const { x, y, color } of tags.slice().reverse()) {
    canvas.drawCircle(x, y, MARK_HALO_RADIUS, fillPaint(paints, scene.theme.background));
    canvas.drawCircle(x, y, MARK_RADIUS, fillPaint(paints, color));
  }
}
