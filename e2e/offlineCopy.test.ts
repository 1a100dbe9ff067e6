import type { Route } from '@playwright/test';

import { expect, test } from './support';
import { newDevice, waitForOfflineCopy } from './support/browser';

test('the service worker breaks off for the user, and goes on once the link is spare', async ({ browser, server }) => {
  const user = await server.addUser();
  const page = await newDevice(browser, server.url, { user, serviceWorker: true });
  const context = page.context();
  const held = { worker: [] as Route[], user: [] as Route[] };
  await context.route('**/assets/*', (route) =>
    route.request().serviceWorker() && route.request().url().includes('/SeasonalScreen-')
      ? held.worker.push(route)
      : route.continue(),
  );
  await context.route(/[?&]q=wheat/, (route) => held.user.push(route));
  await page.goto('');
  await expect.poll(() => held.worker.length).toBe(1);

  await page.getByRole('searchbox').fill('wheat');
  await expect.poll(() => held.worker[0]!.request().failure()).toBeTruthy();
  // Long enough for several tries, if it were trying.
  await page.waitForTimeout(1000);
  expect(held.worker).toHaveLength(1);

  for (const route of held.user) await route.continue();
  await expect.poll(() => held.worker.length).toBe(2);
  await context.unrouteAll();
  await waitForOfflineCopy(page);
  await context.close();
});

test('a new release downloads only what the device lacks, and takes over once it is whole', async ({
  open,
  server,
}) => {
  const page = await open({ user: await server.addUser(), serviceWorker: true });
  const fetched: string[] = [];
  page.context().on('request', (request) => request.serviceWorker() && fetched.push(request.url()));

  // The same worker under another address stands for its successor.
  const kept = await page.evaluate(async () => {
    const assets = await caches.open('assets');
    await assets.delete((await assets.keys()).find(({ url }) => url.includes('/SeasonalScreen-'))!);
    await assets.put('assets/outdated.js', new Response(''));
    await caches.open('workbox-precache');
    const { installing } = await navigator.serviceWorker.register('sw.js?next');
    while (installing!.state !== 'activated') await new Promise((resolve) => (installing!.onstatechange = resolve));
    return [...(await caches.keys()), ...(await assets.keys()).map(({ url }) => url)].join();
  });

  expect(fetched.filter((url) => url.includes('/assets/'))).toEqual([expect.stringContaining('/SeasonalScreen-')]);
  expect(kept).toContain('/SeasonalScreen-');
  expect(kept).not.toMatch(/outdated|workbox/);
});
