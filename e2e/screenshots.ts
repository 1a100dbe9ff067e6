import type { LoginName } from '@tarazu/dev/logins';
import type { Device } from './support/browser';

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { loadSample } from '@tarazu/dev/sample/index';
import { startTestServer } from '@tarazu/server/test/harness';
import { commodityId } from '@tarazu/server/test/trades';
import { LAUNCH_OPTIONS, newDevice } from './support/browser';
import { visit } from './support/everyScreen';

const IMAGES = path.join(import.meta.dirname, '../docs/images');
/** For what arrives with no skeleton to wait on: counts, and the chart's first frame. */
const SETTLING_MS = 1500;
const GAP = 32;
/** A grey edge, so that a screen stands out from a page of its own colour. */
const EDGE = { top: 2, right: 2, bottom: 2, left: 2, background: '#8e9199' };

type Shot = [who: LoginName, address: string, device?: Device];

const server = await startTestServer({ database: 'embedded' });
const browser = await chromium.launch(LAUNCH_OPTIONS);
const { users } = await loadSample(server);

async function choosePictures(): Promise<Record<string, Shot[]>> {
  const list = async (who: LoginName, route: string) => (await users[who].get(route)).items;
  const crops = await Promise.all(['Soybean', 'Chana', 'Wheat'].map((name) => commodityId(users.trader, name)));
  const [soybean, chana] = crops;
  const [lot] = await list('trader', `/trades?ownerId=${users.trader.id}`);
  const [bid] = (await users.trader.get(`/trades/${lot.id}`)).negotiations;
  const [party] = await list('agent', '/ledger/parties');
  const [sauda] = await list('broker', '/saudas');
  const priceFile = (await list('admin', '/imports')).find(({ status }) => status === 'saved');

  const hindi: Device = { language: 'hi' };
  const dark: Device = { theme: 'dark' };
  const laptop: Device = { size: 'laptop' };
  return {
    overview: [
      ['farmer', 'prices', hindi],
      ['trader', `commodities/${soybean}`, dark],
      ['trader', 'market'],
      ['agent', 'books', dark],
    ],
    prices: [
      ['farmer', 'prices'],
      ['trader', `commodities/${chana}`],
      ['farmer', `where-to-sell?commodityId=${soybean}`, hindi],
    ],
    compare: [
      ['trader', `compare?pairs=${JSON.stringify(crops.map((id) => ({ commodityId: id })))}`, dark],
      ['trader', `commodities/${soybean}/discovery`, dark],
      ['trader', 'news', dark],
    ],
    market: [
      ['farmer', 'market', hindi],
      ['trader', `trades/${lot.id}`],
      ['trader', `negotiations/${bid.id}`],
    ],
    books: [
      ['agent', 'books'],
      ['agent', `books/parties/${party.id}`],
      ['agent', 'books?view=summary', hindi],
    ],
    saudas: [
      ['broker', 'books?view=saudas', dark],
      ['broker', `books/saudas/${sauda.id}`, { ...dark, ...hindi }],
      ['broker', 'books/brokerage', dark],
    ],
    organisation: [['orgAdmin', 'corporate?tab=report', laptop]],
    import: [['admin', `staff/imports/${priceFile.id}`, { ...laptop, ...dark }]],
    profile: [
      ['farmer', 'profile', hindi],
      ['trader', 'alerts'],
      ['trader', 'profile/delete'],
    ],
  };
}

async function capture([who, address, device]: Shot): Promise<Buffer> {
  const user = await users[who].patch('/me', { language: device?.language ?? 'en' });
  const page = await newDevice(browser, server.url, {
    size: 'tall',
    pixelRatio: 1.5,
    ...device,
    user: { token: users[who].token, user },
  });
  await visit(page, address);
  await page.getByText('Loading the chart').waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLING_MS);
  const screen = await page.screenshot();
  await page.context().close();
  return sharp(screen).extend(EDGE).ensureAlpha().toBuffer();
}

try {
  await mkdir(IMAGES, { recursive: true });
  for (const [name, shots] of Object.entries(await choosePictures())) {
    const screens: Buffer[] = [];
    for (const shot of shots) screens.push(await capture(shot));
    const join = { across: screens.length, shim: GAP, background: 'transparent' };
    const picture = screens.length > 1 ? sharp(screens, { join }) : sharp(screens[0]);
    await picture.png({ palette: true, dither: 0 }).toFile(path.join(IMAGES, `${name}.png`));
    console.log(`docs/images/${name}.png`);
  }
} finally {
  await browser.close();
  await server.close();
}
