'worklet';

import type { DayRange } from '../types';
import type { Points } from '../viewport/points';
import type { Projection } from './projection';
import type { Scene, SceneBand } from './scene';

import { at, extentOf, indexesAround, indexesIn } from '../viewport/points';
import { xOf, yOf } from './projection';
import { daysPerColumn, splitAtGaps, splitIntoColumns, thin } from './thinning';

export interface Vertex {
  x: number;
  y: number;
}

export type Path = Vertex[];

/** An area, as its upright cuts from left to right. */
export type Ribbon = { x: number; top: number; bottom: number }[];

/** Half the length of the dash that stands for a point with a gap on both sides. */
const LONE_POINT_REACH = 1.5;
const BAR_FILL = 0.7;
const MAX_BAR_WIDTH = 18;
const USUAL_BARS_SHARE = 0.9;
const MAX_BAR_EXCESS = 2;

/** Along the top and back along the bottom. */
export function outlineOf(ribbon: Ribbon): Path {
  return [
    ...ribbon.map(({ x, top }) => ({ x, y: top })),
    ...ribbon.map(({ x, bottom }) => ({ x, y: bottom })).reverse(),
  ];
}

/** The line where it has points, and the bridges that lead the eye over its gaps. */
export function linePaths(line: Points, range: DayRange, projection: Projection): { solid: Path[]; bridges: Path[] } {
  const vertex = (index: number, shift = 0): Vertex => ({
    x: xOf(projection, at(line.days, index)) + shift,
    y: yOf(projection, at(line.values, index)),
  });
  const solid: Path[] = [];
  const bridges: Path[] = [];
  splitAtGaps(line.days, indexesAround(line.days, range)).forEach(([start, end], order) => {
    const path =
      end - start === 1
        ? [vertex(start, -LONE_POINT_REACH), vertex(start, LONE_POINT_REACH)]
        : thin(line, [start, end], daysPerColumn(projection.dayWidth)).map((index) => vertex(index));
    solid.push(path);
    if (order > 0) bridges.push([vertex(start - 1), vertex(start)]);
  });
  return { solid, bridges };
}

function widen(cut: Ribbon[number], reach: number): Ribbon {
  return [-reach, reach].map((shift) => ({ x: cut.x + shift, top: cut.top, bottom: cut.bottom }));
}

export function bandRibbons({ days, lows, highs }: SceneBand, range: DayRange, projection: Projection): Ribbon[] {
  return splitAtGaps(days, indexesAround(days, range)).map((run) => {
    const cuts = splitIntoColumns(days, run, daysPerColumn(projection.dayWidth)).map((column) => ({
      x: xOf(projection, (at(days, column[0]) + at(days, column[1] - 1)) / 2),
      top: yOf(projection, extentOf(highs, column).high),
      bottom: yOf(projection, extentOf(lows, column).low),
    }));
    return cuts.length > 1 ? cuts : cuts.flatMap((cut) => widen(cut, 2 * LONE_POINT_REACH));
  });
}

/** The value that fills the bars' height. One that towers over nearly all the others is cut off there. */
function fullBar(values: number[]): number {
  const sorted = Float64Array.from(values).sort();
  const tallest = at(sorted, sorted.length - 1);
  return Math.min(tallest, at(sorted, Math.floor(sorted.length * USUAL_BARS_SHARE)) * MAX_BAR_EXCESS || tallest);
}

/** Each column's tallest bar, standing on the bottom of the plot. */
export function barRibbons({ bars, frame }: Scene, range: DayRange, projection: Projection): Ribbon[] {
  const columnDays = daysPerColumn(projection.dayWidth * BAR_FILL);
  const reach = Math.min(columnDays * projection.dayWidth * BAR_FILL, MAX_BAR_WIDTH) / 2;
  const columns = splitIntoColumns(bars.days, indexesIn(bars.days, range), columnDays).map((column) => ({
    day: Math.floor(at(bars.days, column[0]) / columnDays) * columnDays + (columnDays - 1) / 2,
    value: extentOf(bars.values, column).high,
  }));
  const full = fullBar(columns.map((column) => column.value));

  return columns
    .filter((column) => column.value > 0)
    .map(({ day, value }) => {
      const top = frame.plotBottom - Math.min(value / full, 1) * frame.barsHeight;
      return widen({ x: xOf(projection, day), top, bottom: frame.plotBottom }, reach);
    });
}
