import type { ChartProps } from '@tarazu/chart';
import type { ComponentType } from 'react';

export async function loadChart(): Promise<ComponentType<ChartProps>> {
  return (await import('@tarazu/chart')).loadChart();
}
