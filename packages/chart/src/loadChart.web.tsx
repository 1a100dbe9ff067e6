import type { ComponentType } from 'react';
import type { ChartProps } from './props';

import { memo } from 'react';

import { CanvasLayers } from './canvas/CanvasLayers';
import { Chart } from './Chart';

/** A browser has its own canvas and fonts, so there is nothing to wait for. */
export async function loadChart(): Promise<ComponentType<ChartProps>> {
  return memo((props: ChartProps) => <Chart {...props} Layers={CanvasLayers} />);
}
