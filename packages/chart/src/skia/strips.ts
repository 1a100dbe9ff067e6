'worklet';

import type { Path, Ribbon, Vertex } from '../layout/shapes';

/**
 * A triangle strip, whose vertices alternate between its two edges. Skia is slow to work out the outline of a
 * long jagged path, whereas triangles go to the GPU as they are.
 */
export type Strip = Vertex[];

/** Starts a separate piece at `first`, by way of triangles that have no area. */
function jumpTo(strip: Strip, first: Vertex): void {
  const last = strip[strip.length - 1];
  if (last) strip.push(last, first);
}

/** One rectangle for each segment. The triangles between two of them bevel the corner. */
export function stripOfPaths(paths: Path[], width: number): Strip {
  const strip: Strip = [];
  for (const path of paths) {
    path.forEach((to, index) => {
      const from = path[index - 1];
      if (!from) return;
      const scale = width / 2 / Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
      const acrossX = (from.y - to.y) * scale;
      const acrossY = (to.x - from.x) * scale;
      const first = { x: from.x + acrossX, y: from.y + acrossY };
      if (index === 1) jumpTo(strip, first);
      strip.push(
        first,
        { x: from.x - acrossX, y: from.y - acrossY },
        { x: to.x + acrossX, y: to.y + acrossY },
        { x: to.x - acrossX, y: to.y - acrossY },
      );
    });
  }
  return strip;
}

export function stripOfRibbons(ribbons: Ribbon[]): Strip {
  const strip: Strip = [];
  for (const ribbon of ribbons) {
    ribbon.forEach(({ x, top, bottom }, index) => {
      if (index === 0) jumpTo(strip, { x, y: top });
      strip.push({ x, y: top }, { x, y: bottom });
    });
  }
  return strip;
}
