// The chart without React, React Native or a browser, for whatever brings a pen of its own.
export type { Path, Ribbon, Vertex } from './layout/shapes';
export type { Box, Dashes, Ink, Pen } from './render/pen';
export type * from './types';

export { FONT_SIZE } from './layout/frame';
export { composeScene } from './layout/scene';
export { outlineOf } from './layout/shapes';
export { drawStill } from './render/still';
export { viewportOf } from './viewport/viewport';
