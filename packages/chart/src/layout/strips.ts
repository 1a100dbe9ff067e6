'worklet';

import type { DayRange } from '../types';
import type { Points } from '../viewport/points';
import type { Projection } from './projection';
import type { Scene, SceneBand } from './scene';

import { at, extentOf, indexesAround, indexesIn } from '../viewport/points';
import { xOf, yOf } from './projection';
import { daysPerColumn, splitAtGaps, splitIntoColumns, thin } from './thinning';

interface Vertex {
  x: number;
  y: number;
}

/**
 * A triangle strip, whose vertices alternate between its two edges. Skia is slow to work out the outline of a
 * long jagged path, whereas triangles go to the GPU as they are.
 */
export type Strip = Vertex[];

/** Half the length of the dash that stands for a point with a gap on both sides. */
const LONE_POINT_REACH = 1.5;
const BAR_FILL = 0.7;
const MAX_BAR_WIDTH = 18;
const USUAL_BARS_SHARE = 0.9;
const MAX_BAR_EXCESS = 2;

/** Starts a separate piece at `first`, by way of triangles that have no area. */
function jumpTo(strip: Strip, first: Vertex): void {
  const last = strip[strip.length - 1];
  if (last) strip.push(last, first);
}

/** One rectangle for each segment. The triangles between two of them bevel the corner. */
function addStroke(strip: Strip, path: Vertex[], width: number): void {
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

/** The line where it has points, and the bridges that lead the eye over its gaps. */
export function lineStrips(
  line: Points,
  range: DayRange,
  projection: Projection,
  width: number,
): { solid: Strip; bridges: Strip } {
  const vertex = (index: number, shift = 0): Vertex => ({
    x: xOf(projection, at(line.days, index)) + shift,
    y: yOf(projection, at(line.values, index)),
  });
  const solid: Strip = [];
  const bridges: Strip = [];
  splitAtGaps(line.days, indexesAround(line.days, range)).forEach(([start, end], order) => {
    const path =
      end - start === 1
        ? [vertex(start, -LONE_POINT_REACH), vertex(start, LONE_POINT_REACH)]
        : thin(line, [start, end], daysPerColumn(projection.dayWidth)).map((index) => vertex(index));
    addStroke(solid, path, width);
    if (order > 0) addStroke(bridges, [vertex(start - 1), vertex(start)], width);
  });
  return { solid, bridges };
}

function addBox(strip: Strip, x: number, reach: number, top: number, bottom: number): void {
  const first = { x: x - reach, y: top };
  jumpTo(strip, first);
  strip.push(first, { x: x - reach, y: bottom }, { x: x + reach, y: top }, { x: x + reach, y: bottom });
}

export function bandStrip({ days, lows, highs }: SceneBand, range: DayRange, projection: Projection): Strip {
  const strip: Strip = [];
  for (const run of splitAtGaps(days, indexesAround(days, range))) {
    splitIntoColumns(days, run, daysPerColumn(projection.dayWidth)).forEach((column, order, columns) => {
      const x = xOf(projection, (at(days, column[0]) + at(days, column[1] - 1)) / 2);
      const top = { x, y: yOf(projection, extentOf(highs, column).high) };
      const bottom = { x, y: yOf(projection, extentOf(lows, column).low) };
      if (columns.length === 1) return addBox(strip, x, 2 * LONE_POINT_REACH, top.y, bottom.y);
      if (order === 0) jumpTo(strip, top);
      strip.push(top, bottom);
    });
  }
  return strip;
}

/** The value that fills the bars' height. One that towers over nearly all the others is cut off there. */
function fullBar(values: number[]): number {
  const sorted = Float64Array.from(values).sort();
  const tallest = at(sorted, sorted.length - 1);
  return Math.min(tallest, at(sorted, Math.floor(sorted.length * USUAL_BARS_SHARE)) * MAX_BAR_EXCESS || tallest);
}

/** Each column's tallest bar, standing on the bottom of the plot. */
export function barsStrip({ bars, frame }: Scene, range: DayRange, projection: Projection): Strip {
  const columnDays = daysPerColumn(projection.dayWidth * BAR_FILL);
  const reach = Math.min(columnDays * projection.dayWidth * BAR_FILL, MAX_BAR_WIDTH) / 2;
  const columns = splitIntoColumns(bars.days, indexesIn(bars.days, range), columnDays).map((column) => ({
    day: Math.floor(at(bars.days, column[0]) / columnDays) * columnDays + (columnDays - 1) / 2,
    value: extentOf(bars.values, column).high,
  }));
  const full = fullBar(columns.map((column) => column.value));

  const strip: Strip = [];
  for (const { day, value } of columns.filter((column) => column.value > 0)) {
    const top = frame.plotBottom - Math.min(value / full, 1) * frame.barsHeight;
    addBox(strip, xOf(projection, day), reach, top, frame.plotBottom);
  }
  return strip;
}
