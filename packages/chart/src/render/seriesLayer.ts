'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import type { Projection } from '../layout/projection';
import type { Meshes } from './meshes';
import type { Stage } from './stage';

import { BlendMode } from '@shopify/react-native-skia';

import { xOf, yOf } from '../layout/projection';
import { at, extentOf, indexesIn } from '../viewport/points';
import { buildMeshes, meshesServe, releaseMeshes } from './meshes';
import { fillPaint, stripPaint } from './paints';

const BAND_OPACITY = 0.14;
const BARS_OPACITY = 0.3;
const BRIDGE_OPACITY = 0.25;
/** Points get a dot each once they are this far apart. */
const DOTTED_DAY_WIDTH = 14;
const DOT_RADIUS = 2.5;

function currentMeshes(stage: Stage, projection: Projection): Meshes {
  if (stage.meshes && meshesServe(stage.meshes, projection)) return stage.meshes;
  if (stage.meshes) releaseMeshes(stage.meshes);
  stage.meshes = buildMeshes(stage.scene, projection);
  return stage.meshes;
}

function drawBars(canvas: SkCanvas, { scene, paints }: Stage, meshes: Meshes, projection: Projection): void {
  const tallest = extentOf(scene.bars.values, indexesIn(scene.bars.days, projection.shown)).high;
  if (!meshes.bars || tallest <= 0) return;
  canvas.save();
  canvas.translate(0, scene.frame.plotBottom);
  canvas.scale(1, -scene.frame.barsHeight / tallest);
  canvas.drawVertices(meshes.bars, BlendMode.Src, fillPaint(paints, scene.theme.text, BARS_OPACITY));
  canvas.restore();
}

function drawBandAndLines(canvas: SkCanvas, { scene, paints }: Stage, meshes: Meshes, projection: Projection): void {
  const stretch = projection.unitHeight / meshes.projection.unitHeight;
  canvas.save();
  canvas.translate(0, projection.zeroY - meshes.projection.zeroY * stretch);
  canvas.scale(1, stretch);
  if (meshes.band && scene.band) {
    canvas.drawVertices(meshes.band, BlendMode.Src, fillPaint(paints, scene.band.color, BAND_OPACITY));
  }
  for (const { solid, bridges, color, feather } of meshes.lines) {
    if (bridges) canvas.drawVertices(bridges, BlendMode.Src, stripPaint(paints, color, feather, BRIDGE_OPACITY));
    if (solid) canvas.drawVertices(solid, BlendMode.Src, stripPaint(paints, color, feather));
  }
  canvas.restore();
}

function drawDots(canvas: SkCanvas, { scene, paints }: Stage, projection: Projection): void {
  for (const { days, values, color } of scene.lines.slice().reverse()) {
    const paint = fillPaint(paints, color);
    const [start, end] = indexesIn(days, projection.shown);
    for (let index = start; index < end; index++) {
      canvas.drawCircle(xOf(projection, at(days, index)), yOf(projection, at(values, index)), DOT_RADIUS, paint);
    }
  }
}

export function drawSeries(canvas: SkCanvas, stage: Stage, projection: Projection): void {
  const meshes = currentMeshes(stage, projection);
  canvas.save();
  canvas.translate(xOf(projection, meshes.projection.startDay), 0);
  canvas.scale(projection.dayWidth / meshes.projection.dayWidth, 1);
  drawBars(canvas, stage, meshes, projection);
  drawBandAndLines(canvas, stage, meshes, projection);
  canvas.restore();
  if (projection.dayWidth >= DOTTED_DAY_WIDTH) drawDots(canvas, stage, projection);
}
