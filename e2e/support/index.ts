import type { Page } from '@playwright/test';
import type { TestServer, TestUser } from '@tarazu/server/test/harness';
import type { Device } from './browser';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { startTestServer } from '@tarazu/server/test/harness';
import { MIDNIGHT_MARGIN_MS, waitOutMidnight } from '@tarazu/server/test/midnight';
import { newDevice, SIZES, waitForOfflineCopy } from './browser';

export { expect, SIZES };

interface Opening extends Device {
  user?: TestUser;
  /** Under /app, such as `trades/…`. */
  path?: string;
  /** Another server than the test's own. */
  server?: TestServer;
}

interface Fixtures {
  withinOneDay: undefined;
  /** The real server on an empty install, for this test alone. */
  server: TestServer;
  /** Opens the app in a browser of its own. The test fails if that browser logs an error or a warning. */
  open(opening?: Opening): Promise<Page>;
}

// Chromium itself logs each refused or failed request, and tests bring those about on purpose.
const BROWSER_NOISE = /^Failed to load resource|^WebSocket connection to|blocked by Playwright/;

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  withinOneDay: [async ({}, use) => use(await waitOutMidnight()), { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS }],

  async server({ withinOneDay: _ }, use) {
    const server = await startTestServer();
    await use(server);
    await server.close();
  },

  async open({ browser, server: ownServer }, use) {
    const pages: Page[] = [];
    const complaints: string[] = [];

    await use(async ({ path = '', server = ownServer, user, ...device } = {}) => {
      if (user && device.language) await user.patch('/me', { language: device.language });
      const session = user && { token: user.token, user: await user.get('/me') };
      const page = await newDevice(browser, server.url, { ...device, user: session });
      pages.push(page);
      page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !BROWSER_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      await page.goto(path.replace(/^\//, ''));
      if (device.serviceWorker) await waitForOfflineCopy(page);
      return page;
    });

    for (const page of pages) await page.context().close();
    expect(complaints, "the browser's console").toEqual([]);
  },
});

/** Fails on a serious or critical axe fault, and on anything that reaches past the side of the screen. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(faults).toEqual([]);

  const overhanging = await page.evaluate(() => {
    const inSidewaysScroller = (element: Element | null): boolean =>
      !!element &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) || inSidewaysScroller(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input')]
      .filter(
        (element) =>
          element.getBoundingClientRect().right > innerWidth + 1 && !inSidewaysScroller(element.parentElement),
      )
      .map((element) => element.textContent || element.outerHTML);
  });
  expect.soft(overhanging, 'past the side of the screen').toEqual([]);
}
