import type { ComponentType } from 'react';
import type { ChartProps } from './types';

import { memo } from 'react';

import { Chart } from './Chart';
import { loadFonts } from './render/loadFonts';

/** Resolves once the chart can draw. In a browser, CanvasKit must be loaded before this package is imported. */
export async function loadChart(): Promise<ComponentType<ChartProps>> {
  const fonts = await loadFonts();
  return memo((props: ChartProps) => <Chart {...props} fonts={fonts} />);
}
