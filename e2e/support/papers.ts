import type { Page } from '@playwright/test';

import { execFileSync } from 'node:child_process';

import { choose } from './taps';

/** Resolves once the service worker has the PDF library and its fonts. */
export async function waitForOfflinePapers(page: Page): Promise<void> {
  const kept = `caches.open('assets').then((cache) => cache.keys()).then((keys) => keys.map(({ url }) => url).join())`;
  const hasAll = (urls: string): boolean => ['paperPdf', 'Devanagari', 'Arabic'].every((name) => urls.includes(name));
  while (!hasAll(await page.evaluate(kept))) await page.waitForTimeout(200);
}

/** Downloads the PDF that the open sheet offers. Its figures and English read back exactly, but its Hindi does not. */
export async function printPapers(page: Page, size = 'A4'): Promise<{ name: string; pages: string[]; text: string }> {
  await choose(page, size);
  const print = page.getByRole('dialog').locator('[role=button]:not([aria-busy=true])', { hasText: 'PDF' });
  const [download] = await Promise.all([page.waitForEvent('download'), print.click()]);
  const text = execFileSync('pdftotext', ['-layout', await download.path(), '-'], { encoding: 'utf8' });
  return { name: download.suggestedFilename(), pages: text.split('\f').slice(0, -1), text };
}
