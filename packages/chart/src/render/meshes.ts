'worklet';

import type { SkVertices } from '@shopify/react-native-skia';
import type { Projection } from '../layout/projection';
import type { Scene } from '../layout/scene';
import type { Strip } from '../layout/strips';
import type { DayRange } from '../types';

import { Skia, VertexMode } from '@shopify/react-native-skia';

import { bandStrip, barsStrip, lineStrips } from '../layout/strips';

interface LineMesh {
  solid: SkVertices | null;
  bridges: SkVertices | null;
  color: string;
  feather: number;
}

/** The series as triangles, for the days in view and some on each side. Most frames only move and stretch them. */
export interface Meshes {
  projection: Projection;
  range: DayRange;
  /** Bottom first. */
  lines: LineMesh[];
  band: SkVertices | null;
  bars: SkVertices | null;
}

const LINE_WIDTH = 2;
const THIN_LINE_WIDTH = 1.25;
/** Days built on each side of the view, as a share of it. */
const OVERSCAN = 0.35;
/** Stretching changes a line's thickness too. Up to here the eye cannot tell. */
const MAX_STRETCH = 1.15;

function meshOf(strip: Strip): SkVertices | null {
  return strip.length === 0 ? null : Skia.MakeVertices(VertexMode.TriangleStrip, strip);
}

/** Texture x runs from one edge of the strip to the other, which is what `stripPaint` shades by. */
function shadedMeshOf(strip: Strip): SkVertices | null {
  const texture = strip.map((_, index) => ({ x: index & 1, y: index & 2 }));
  return strip.length === 0 ? null : Skia.MakeVertices(VertexMode.TriangleStrip, strip, texture);
}

export function buildMeshes(scene: Scene, projection: Projection): Meshes {
  const { from, to } = projection.shown;
  const margin = Math.ceil((to - from + 1) * OVERSCAN);
  const range = { from: from - margin, to: to + margin };
  const pixel = 1 / scene.frame.pixelRatio;
  const isCrowded = projection.dayWidth < 1;

  const lines = scene.lines.map((line) => {
    const width = (line.muted || isCrowded ? THIN_LINE_WIDTH : LINE_WIDTH) + pixel;
    const { solid, bridges } = lineStrips(line, range, projection, width);
    const feather = Math.min(pixel / width, 0.5);
    return { solid: shadedMeshOf(solid), bridges: shadedMeshOf(bridges), color: line.color, feather };
  });
  return {
    projection,
    range,
    lines: lines.reverse(),
    band: scene.band ? meshOf(bandStrip(scene.band, range, projection)) : null,
    bars: meshOf(barsStrip(scene.bars, range, projection)),
  };
}

function isNear(a: number, b: number): boolean {
  return a < b * MAX_STRETCH && b < a * MAX_STRETCH;
}

export function meshesServe({ range, projection: built }: Meshes, projection: Projection): boolean {
  return (
    range.from <= projection.shown.from &&
    range.to >= projection.shown.to &&
    isNear(built.dayWidth, projection.dayWidth) &&
    isNear(built.unitHeight, projection.unitHeight)
  );
}

export function releaseMeshes({ lines, band, bars }: Meshes): void {
  for (const mesh of [band, bars, ...lines.flatMap((line) => [line.solid, line.bridges])]) mesh?.dispose();
}
