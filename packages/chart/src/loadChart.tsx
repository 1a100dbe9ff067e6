import type { ComponentType } from 'react';
import type { LayersProps } from './Chart';
import type { ChartProps } from './props';

import { memo } from 'react';

import { Chart } from './Chart';
import { loadFonts } from './skia/loadFonts';
import { SkiaLayers } from './skia/SkiaLayers';

/** Resolves once the chart can draw. Browsers use this file's web twin. */
export async function loadChart(): Promise<ComponentType<ChartProps>> {
  const fonts = await loadFonts();
  const Layers = memo((props: LayersProps) => <SkiaLayers {...props} fonts={fonts} />);
  return memo((props: ChartProps) => <Chart {...props} Layers={Layers} />);
}
