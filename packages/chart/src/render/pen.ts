import type { Scene } from '../layout/scene';
import type { Path, Ribbon, Vertex } from '../layout/shapes';

export interface Box extends Vertex {
  width: number;
  height: number;
}

export interface Ink {
  color: string;
  /** 1 unless given. */
  opacity?: number;
}

/** The length of a dash, and of the gap after it. */
export type Dashes = [number, number];

export const DOTTED: Dashes = [1.5, 3];
export const DASHED: Dashes = [4, 4];

/** All that the layers draw with, in points. Skia is behind it on a phone, and the canvas in a browser. */
export interface Pen {
  box(box: Box, ink: Ink, cornerRadius?: number): void;
  dot(centre: Vertex, radius: number, color: string): void;
  /** One point wide. */
  rule(from: Vertex, to: Vertex, color: string, dashes: Dashes): void;
  /** With bevelled corners and cut ends. */
  paths(paths: Path[], ink: Ink, width: number): void;
  ribbons(ribbons: Ribbon[], ink: Ink): void;
  /** At `FONT_SIZE`, from `x` rightwards, with the middle of its digits at `y`. */
  write(text: string, start: Vertex, color: string): void;
  widthOf(text: string): number;
  /** Whatever `draw` draws is moved right by `shift`, and then cut to the box. */
  within(box: Box, shift: number, draw: () => void): void;
}

/** A scene, and what it is being drawn with. */
export interface Stage {
  scene: Scene;
  pen: Pen;
}
