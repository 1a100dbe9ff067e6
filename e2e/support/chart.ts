import type { Locator, Page } from '@playwright/test';

import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

/** The light theme's first three lines. */
export const LINE_COLORS = ['1f7a3f', '07739a', 'c2410c'];
/** The plot has at least this share of a chart's width. The value axis, whose tags have the lines' colours, is beyond. */
const PLOT_SHARE = 0.75;

export function chartOn(page: Page): Locator {
  return page.getByRole('img', { name: /chart/i });
}

/** Which of the plot's pixels have that colour, or nearly. */
export async function pixelsOf(chart: Locator, color: string): Promise<Set<number>> {
  const { data, width } = PNG.sync.read(await chart.page().screenshot({ clip: (await chart.boundingBox())! }));
  const wanted = Buffer.from(color, 'hex');
  const found = new Set<number>();
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    const isInPlot = pixel % width < width * PLOT_SHARE;
    if (isInPlot && wanted.every((channel, index) => Math.abs(channel - data[pixel * 4 + index]!) < 40))
      found.add(pixel);
  }
  return found;
}

/** Waits for a line of that colour. The dotted rule of a last price has too few pixels to pass for one. */
export async function expectLine(chart: Locator, color: string): Promise<void> {
  await expect.poll(async () => (await pixelsOf(chart, color)).size).toBeGreaterThan(150);
}

/** Fingers on the chart, each placed by its share of the chart's width. */
export async function fingersOn(chart: Locator) {
  const session = await chart.page().context().newCDPSession(chart.page());
  await session.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 2 });
  const box = (await chart.boundingBox())!;

  async function send(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    shares: number[],
    rise = 0,
    timestamp?: number,
  ): Promise<void> {
    const touchPoints = shares.map((share, id) => ({
      id,
      x: box.x + share * box.width,
      y: box.y + box.height / 2 - rise,
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  return {
    press: (...shares: number[]) => send('touchStart', shares),
    lift: () => send('touchEnd', []),
    /** Both halves are sent at once, or a slow machine would turn the tap into a hold. */
    tap: (share: number) => Promise.all([send('touchStart', [share]), send('touchEnd', [])]),
    /** Its touches carry their own times, so it is as fast on any machine. */
    async flick(from: number, to: number): Promise<void> {
      const start = Date.now() / 1000;
      await send('touchStart', [from], 0, start);
      for (let step = 1; step <= 5; step++)
        await send('touchMove', [from + ((to - from) * step) / 5], 0, start + step / 100);
      await send('touchEnd', [], 0, start + 0.05);
    },
    async slide(from: number[], to: number[], rise = 0): Promise<void> {
      for (let step = 1; step <= 10; step++) {
        await send(
          'touchMove',
          from.map((start, finger) => start + ((to[finger]! - start) * step) / 10),
          (rise * step) / 10,
        );
      }
    },
  };
}

/** Reloads the page with a counter where React's developer tools would be. */
export async function countRenders(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(`
    window.renders = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => renders++ };
  `);
  await page.reload();
  return () => page.evaluate<number>('renders');
}
