import type { Browser, LaunchOptions, Page, Request } from '@playwright/test';
import type { Me } from '@tarazu/domain/accounts';
import type { Language } from '@tarazu/domain/format';

import { findProgram } from '@tarazu/server/test/programs';

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findProgram('chromium', 'chromium-browser', 'google-chrome'),
  args: ['--disable-quic'],
};

export const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 360, height: 640 },
  tall: { width: 360, height: 740 },
  laptop: { width: 1280, height: 800 },
};

export interface Device {
  /** Signed out without one. */
  user?: { token: string; user: Me };
  /** The browser's own. A signed-in user sees the language of their profile. */
  language?: Language;
  theme?: 'light' | 'dark';
  size?: keyof typeof SIZES;
  pixelRatio?: number;
  /** Needed to reload or open new screens offline, and for notifications. It makes a start slower. */
  serviceWorker?: boolean;
}

/** A browser of its own, as one person's phone or laptop. It has not yet opened the app. */
export async function newDevice(browser: Browser, origin: string, device: Device): Promise<Page> {
  const { user, language = 'en', theme = 'light', size = 'phone', pixelRatio, serviceWorker } = device;
  const localStorage = user && [
    { name: 'sessionToken', value: user.token },
    { name: 'device/user', value: JSON.stringify({ version: 1, value: user.user }) },
  ];
  const context = await browser.newContext({
    baseURL: `${origin}/app/`,
    viewport: SIZES[size],
    deviceScaleFactor: pixelRatio,
    colorScheme: theme,
    locale: `${language}-IN`,
    serviceWorkers: serviceWorker ? 'allow' : 'block',
    storageState: localStorage && { cookies: [], origins: [{ origin, localStorage }] },
  });
  return context.newPage();
}

/** Resolves once the service worker has every screen. */
export async function waitForOfflineCopy(page: Page): Promise<void> {
  const isIncomplete = "navigator.serviceWorker.controller?.state !== 'activated' || caches.has('incomplete')";
  while (await page.evaluate(isIncomplete)) await page.waitForTimeout(200);
}

/** A list that grows with each request for anything but the app's own files. */
export function watchApiRequests(page: Page): Request[] {
  const requests: Request[] = [];
  page.on('request', (request) => new URL(request.url()).pathname.startsWith('/app/') || requests.push(request));
  return requests;
}
