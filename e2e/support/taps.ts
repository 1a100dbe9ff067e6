import type { Locator, Page } from '@playwright/test';

import { readFile } from 'node:fs/promises';

export function tap(within: Page | Locator, name: string | RegExp): Promise<void> {
  return within.getByRole('button', { name }).click();
}

export function choose(within: Page | Locator, name: string): Promise<void> {
  return within.getByRole('radio', { name, exact: true }).click();
}

/** Taps a button of the sheet that is on top, and then of each sheet that this leads to. */
export async function tapInSheet(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tap(page.getByRole('dialog').last(), name);
}

/** The text of the file that the button gives. */
export async function tapToDownload(page: Page, name: string): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return readFile(await download.path(), 'utf8');
}
