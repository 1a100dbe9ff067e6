import type { ChartProps } from '@tarazu/chart';
import type { ComponentType } from 'react';

import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** Skia's loader never tries again after a failed download, so the file is brought into the browser's cache first. */
async function downloadCanvasKit(): Promise<void> {
  const response = await fetch(canvasKitUrl, { priority: 'low' });
  if (!response.ok) throw new Error(`CanvasKit was answered with status ${response.status}.`);
  await response.blob();
}

export async function loadChart(): Promise<ComponentType<ChartProps>> {
  await downloadCanvasKit();
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  return (await import('@tarazu/chart')).loadChart();
}
