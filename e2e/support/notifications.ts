import type { Page } from '@playwright/test';

/** Needs a page opened with `serviceWorker: true`. It resolves once the server knows the device. */
export async function allowNotifications(page: Page): Promise<void> {
  await page.context().grantPermissions(['notifications']);
  const known = page.waitForResponse(
    async (reply) => reply.url().includes('pushes') && (await reply.text().catch(String)).includes('pushToken'),
  );
  await Promise.all([known, page.reload()]);
}

/** What the browser itself is showing in its tray. */
export function shownNotifications(page: Page): Promise<{ title: string; body: string }[]> {
  return page.evaluate(async () => {
    const workers = await navigator.serviceWorker.getRegistrations();
    const shown = await Promise.all(workers.map((worker) => worker.getNotifications()));
    return shown.flat().map(({ title, body }) => ({ title, body }));
  });
}

/** A test cannot reach the system's tray, so it hands the worker the event that a tap would. */
export async function tapNotification(page: Page, title: string): Promise<void> {
  const worker = page
    .context()
    .serviceWorkers()
    .find((candidate) => candidate.url().includes('notificationWorker'));
  await worker!.evaluate(`registration.getNotifications().then((shown) => {
    const notification = shown.find(({ title }) => title === ${JSON.stringify(title)});
    const tap = new NotificationEvent('notificationclick', { notification });
    // Only a real tap may bring a window to the front, so the worker's last step is refused.
    dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
  })`);
}

/** Reading the tray while a notification is being shown can lose it, so this waits for the device's receipt. */
export async function untilPushed(page: Page, cause: () => Promise<unknown>): Promise<void> {
  await Promise.all([page.waitForRequest('**/pushes/received'), cause()]);
}
