import type { Locator, Page } from '@playwright/test';

import { makeOffer, postTrade, samplePdf } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';

const button = (scope: Page | Locator, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const screen = (page: Page) => page.getByRole('main');
const sheet = (page: Page) => page.getByRole('dialog');

async function loseReply(page: Page, label: string, path: string) {
  await page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, label).click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
}

test('a bargain survives lost replies, edited terms, a new price and an offer that crosses a rejection', async ({
  open,
  server,
}) => {
  const [seller, buyer] = [await server.addUser(), await server.addUser()];
  const trade = await postTrade(seller);
  const { negotiationId } = await makeOffer(buyer, trade, { price: 5000 });
  const reply = (entry: object) => makeOffer(seller, trade, { negotiationId, ...entry });
  const page = await open({ user: buyer, path: `negotiations/${negotiationId}`, size: 'small' });
  const log = page.getByRole('log');

  await test.step('the same offer or message after an answer is a new one', async () => {
    await button(page, 'Change offer').click();
    await field(page, 'Price').fill('5500');
    await loseReply(page, 'Send offer', '**/offers');
    await reply({ price: 5580 });
    await expect(page.getByText('₹5,580/qtl')).toBeAttached();
    await button(page, 'Send offer').click();
    await expect(log.getByText('₹5,500/qtl')).toHaveCount(2);

    await field(page, 'Message').fill('Yes');
    await loseReply(page, 'Send', '**/offers');
    await reply({ message: 'With bags?' });
    await expect(log).toContainText('With bags?');
    await button(page, 'Send').click();
    await expect(log.getByText('Yes', { exact: true })).toHaveCount(2);
  });

  await test.step('an open sheet shows edited terms, and sends on them', async () => {
    await button(page, 'Change offer').click();
    await field(page, 'Price').fill('5510');
    await seller.patch(`/trades/${trade.id}`, { moisturePct: 12 });
    await expect(sheet(page)).toContainText(/terms have just changed.*Moisture12%/);
    await expectAccessible(page);
    await button(page, 'Send offer').click();
    await expect(log).toContainText('₹5,510/qtl');
  });

  await test.step('a newer offer is not rejected unseen', async () => {
    await reply({ price: 5590 });
    await button(page, 'Reject').click();
    await reply({ price: 5515 });
    await expect(page.getByText('₹5,515/qtl')).toBeAttached();
    await button(sheet(page), 'Reject').click();
    await expect(page.getByText('A newer offer has replaced this one')).toBeVisible();
  });

  await test.step('an owner who raises the price is told that his counter stands', async () => {
    const owner = await open({ user: seller, path: `trades/${trade.id}/edit` });
    await field(owner, 'Price').fill('6000');
    await button(owner, 'Save').click();
    await expect(sheet(owner)).toContainText('What you offered (₹5,515/qtl) can still be accepted');
  });
});

test('a draft with files survives a restart, a lost reply and a hung upload, as one trade', async ({
  open,
  server,
}) => {
  const user = await server.addUser();
  const { commodityId } = await postTrade(await server.addUser());
  const page = await open({ user, path: `new-trade?commodityId=${commodityId}` });
  await field(page, 'Quantity').fill('1');
  await field(page, 'Quantity').clear();
  await page.goto(`new-trade?side=buy&commodityId=${commodityId}`);
  await expect(page.getByRole('radio', { name: 'Buy', exact: true })).toBeChecked();

  await field(page, 'Quantity').fill('10');
  await field(page, 'Price').fill('5500');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach file').click()]);
  await chooser.setFiles([
    ...['first.pdf', 'second.pdf'].map((name) => ({ name, mimeType: 'application/pdf', buffer: samplePdf() })),
    { name: 'terms.docx', mimeType: 'application/octet-stream', buffer: Buffer.from('PK') },
  ]);
  await expect(page.getByRole('alert')).toHaveText('This file is not a PDF, JPG or PNG');
  const restart = async () => {
    await page.evaluate(() => navigator.locks.request('uploads/1/', () => undefined));
    await page.reload();
  };
  await page.clock.install();
  await restart();
  await expect(screen(page).getByText('sent once the trade is posted')).toHaveCount(2);

  await loseReply(page, 'Post trade', '**/trades');
  await field(page, 'Price').fill('5450');
  await page.route('**/documents', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/documents'), button(page, 'Post trade').click()]);
  await expect(button(page, 'Close trade')).toBeVisible();
  await page.clock.fastForward('01:01');
  await expect(button(page, /^\w+\.pdf/)).toHaveCount(1);

  await restart();
  await button(page, 'Try again').click();
  await expect(button(page, /^\w+\.pdf/)).toHaveCount(2);
  expect((await user.get(`/trades?ownerId=${user.id}`)).items).toMatchObject([
    { pricePerUnit: 5450, documentCount: 2 },
  ]);
});

test('a Watchlist that is first opened offline has each starred trade as last heard', async ({ open, server }) => {
  const owner = await server.addUser();
  const trade = await postTrade(owner);
  await postTrade(owner, { commodity: 'Wheat', pricePerUnit: 2500 });
  const page = await open({ user: await server.addUser(), path: 'market', serviceWorker: true });
  for (const index of [0, 1]) {
    await Promise.all([
      page.waitForResponse('**/watch'),
      page.getByRole('switch', { name: 'Watch' }).nth(index).click(),
    ]);
  }
  await owner.patch(`/trades/${trade.id}`, { pricePerUnit: 5700 });
  await Promise.all([
    page.waitForResponse(
      async (reply) => reply.url().includes('watchlist') && (await reply.text().catch(String)).includes(':5650'),
    ),
    owner.patch(`/trades/${trade.id}`, { pricePerUnit: 5650 }),
  ]);

  await page.context().setOffline(true);
  await button(page, 'Watchlist').click();
  await expect(button(page, /^Mustard.*Was/)).toContainText(/₹5,650.*\+₹50.*Was ₹5,600/);
  await expect(button(page, /^Wheat.*Posted/)).toBeVisible();
});
