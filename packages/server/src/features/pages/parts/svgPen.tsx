/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Box, Path, Pen } from '@tarazu/chart/drawing';
import type { JSX } from 'preact';

import { round } from 'es-toolkit';

import { outlineOf } from '@tarazu/chart/drawing';

/** The reader's own font draws the labels, so their widths can only be estimated. */
const LETTER_WIDTH = 6.8;

const short = (value: number): number => round(value, 1);
const trace = (path: Path): string => `M${path.map(({ x, y }) => `${short(x)} ${short(y)}`).join(' ')}`;

function shortBox({ x, y, width, height }: Box): Box {
  return { x: short(x), y: short(y), width: short(width), height: short(height) };
}

/** What `draw` draws, as SVG elements. */
export function drawAsSvg(draw: (pen: Pen) => void): JSX.Element[] {
  const drawn: JSX.Element[] = [];
  draw({
    box: (box, { color, opacity }, radius) =>
      drawn.push(<rect {...shortBox(box)} rx={radius} fill={color} opacity={opacity} />),
    dot: ({ x, y }, radius, color) => drawn.push(<circle cx={short(x)} cy={short(y)} r={radius} fill={color} />),
    rule: (from, to, color, dashes) =>
      drawn.push(<path d={trace([from, to])} stroke={color} stroke-dasharray={dashes.join(' ') || undefined} />),
    paths(paths, { color, opacity }, width) {
      const d = paths.map(trace).join('');
      if (d)
        drawn.push(
          <path d={d} fill="none" stroke={color} stroke-width={width} stroke-linejoin="bevel" opacity={opacity} />,
        );
    },
    ribbons(ribbons, { color, opacity }) {
      const d = ribbons.map(outlineOf).map(trace).join('');
      if (d) drawn.push(<path d={d} fill={color} opacity={opacity} />);
    },
    write: (text, { x, y }, color) =>
      drawn.push(
        <text x={short(x)} y={short(y)} dy=".36em" fill={color}>
          {text}
        </text>,
      ),
    widthOf: (text) => text.length * LETTER_WIDTH,
    within(box, shift, drawInside) {
      const start = drawn.length;
      drawInside();
      const inside = drawn.splice(start);
      const { x, y, width, height } = shortBox(box);
      drawn.push(
        <svg {...shortBox(box)} viewBox={`${short(x - shift)} ${y} ${width} ${height}`}>
          {inside}
        </svg>,
      );
    },
  });
  return drawn;
}
