import type { Page } from '@playwright/test';

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import sharp from 'sharp';

import { postTrade, samplePdf, uploadDocument } from '@tarazu/server/test/trades';
import { expect, test } from './support';

// The app's package is CommonJS, for Metro's sake.
const require = createRequire(import.meta.url);
const bundleViewer = require('../packages/app/scripts/bundleViewer.js');
const { webViewPage } = require('../packages/app/src/platform/viewer/webViewPage.ts');

const photo = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'green' } });

test("the page that a phone's web view runs draws a PDF and a picture, asking for nothing but the document", async ({
  server,
  context,
}, testInfo) => {
  const user = await server.addUser();
  const trade = await postTrade(user);
  const scriptFile = testInfo.outputPath('viewer.js');
  bundleViewer(scriptFile);
  const script = `data:text/javascript;charset=utf-8;base64,${await readFile(scriptFile, 'base64')}`;

  async function view(
    { fileKey, mimeType }: { fileKey: string; mimeType: string },
    outcome: string,
    token = user.token,
  ): Promise<Page> {
    const url = `${server.url}/documents/${fileKey}`;
    const page = await context.newPage();
    const requested: string[] = [];
    page.on('request', (request) => request.url().startsWith('http') && requested.push(request.url()));
    await page.addInitScript('ReactNativeWebView = { postMessage: (message) => (document.title = message) }');
    const body = webViewPage({ url, token, mimeType, title: '"बिल" <1>' }, '#fff', script);
    await page.route(`${server.url}/`, (route) => route.fulfill({ contentType: 'text/html', body }));
    await page.goto(server.url);

    await expect(page).toHaveTitle(outcome);
    expect(requested).toEqual([`${server.url}/`, url]);
    return page;
  }

  const pdf = (await uploadDocument(user, trade, samplePdf(['Lab report'], 2_000_000))).body;
  const sheet = (await view(pdf, 'loaded')).getByRole('img', { name: '"बिल" <1> 1/1' }).locator('canvas');
  const corner = await sheet.evaluate((canvas: HTMLCanvasElement) => [
    ...canvas.getContext('2d')!.getImageData(20, 20, 1, 1).data,
  ]);
  expect(corner).toEqual([0, 128, 0, 255]);

  const picture = (await uploadDocument(user, trade, await photo(40, 30).png().toBuffer(), 'slip.png')).body;
  await expect((await view(picture, 'loaded')).getByRole('img')).toHaveJSProperty('naturalWidth', 40);

  await view(pdf, 'failed', 'a-token-that-has-ended');
  await view((await uploadDocument(user, trade, Buffer.from('%PDF-1.4 cut short'))).body, 'failed');
});

test("in a phone's browser a photo is shrunk and turned upright before it is sent", async ({ server, open }) => {
  const user = await server.addUser();
  const trade = await postTrade(user);
  const page = await open({ user, path: `trades/${trade.id}` });
  await page.addInitScript("Object.defineProperty(navigator, 'userAgent', { value: 'Android Mobile' })");
  await page.reload();

  const sideways = await photo(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Camera' }).click(),
  ]);
  await chooser.setFiles({ name: 'पर्ची.jpg', mimeType: 'image/jpeg', buffer: sideways });
  await page.getByRole('button', { name: /^पर्ची\.jpg/ }).click();

  const shown = page.getByRole('img', { name: 'पर्ची.jpg' });
  await expect(shown).toHaveJSProperty('naturalWidth', 1800);
  await expect(shown).toHaveJSProperty('naturalHeight', 2400);
});
