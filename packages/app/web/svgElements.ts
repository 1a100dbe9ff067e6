// Stands for react-native-svg in a browser, which has these elements itself. The library's web half is 10 kB of parsers.
import type { ReactElement } from 'react';

import { createElement } from 'react';

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';

export function Svg({ testID, ...props }: { testID?: string }): ReactElement {
  return createElement('svg', { ...props, 'data-testid': testID });
}

/** @alias */
export default Svg;
