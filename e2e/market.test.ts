import type { Locator, Page } from '@playwright/test';

import { agreeDeal, makeOffer, postTrade, samplePdf, uploadDocument } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { allowNotifications, shownNotifications, untilPushed } from './support/notifications';

const MB = 1024 * 1024;

const button = (scope: Page | Locator, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const screen = (page: Page) => page.getByRole('main');
const sheet = (page: Page) => page.getByRole('dialog');

async function pick(page: Page, picker: string | RegExp, option: string) {
  await button(page, picker).click();
  await sheet(page).getByRole('searchbox').fill(option);
  await button(sheet(page), new RegExp(`^${option}`))
    .first()
    .click();
}

async function attach(page: Page, files: Record<string, Buffer>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Attach file').click()]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/pdf' })),
  );
}

/** Taps a button, then agrees to the question that it asks. */
async function confirmed(page: Page, name: string, answer = name) {
  await button(page, name).click();
  await button(sheet(page), answer).click();
}

test('checks 4 and 5: a trade is posted with a PDF that opens, and without the files that are refused', async ({
  open,
  server,
}) => {
  const page = await open({ user: await server.addUser(), path: 'market' });
  await expect(screen(page)).toContainText('Nothing is for sale yet');
  await button(page, 'Create').click();
  await button(page, 'Post trade').click();
  await expect(page.getByRole('alert')).toHaveCount(3);

  await pick(page, 'Commodity', 'Mustard');
  await field(page, 'Quantity').fill('50');
  await field(page, 'Price').fill('5,600');
  await page.getByRole('radio', { name: 'Kg' }).click();
  await expect(field(page, 'Quantity')).toHaveValue('5000');
  await expect(field(page, 'Price')).toHaveValue('56');
  await page.getByRole('radio', { name: 'Quintal' }).click();
  await page.reload();
  await expect(screen(page)).toContainText('This is the draft that you left');
  await expect(screen(page)).toContainText('₹2,80,000');

  await attach(page, {
    'बिल.pdf': samplePdf(['Lab report'], 2 * MB),
    'huge.pdf': samplePdf([], 12 * MB),
    'empty.pdf': Buffer.alloc(0),
    'program.pdf': Buffer.from('MZ'.padEnd(4096, '\0')),
  });
  await expect(page.getByRole('alert')).toHaveText(['This file is larger than 10 MB', 'This file is empty']);
  await expectAccessible(page);

  await page.route('**/documents', (route) => route.abort(), { times: 1 });
  await button(page, 'Post trade').click();
  await expect(screen(page)).toContainText('This file is not a PDF, JPG or PNG');
  await button(page, 'Try again').click();
  await button(page, /^बिल\.pdf/).click();
  const firstPage = page.getByRole('document', { name: 'बिल.pdf' }).locator('canvas');
  await expect
    .poll(() =>
      firstPage.evaluate((canvas: HTMLCanvasElement) => [...canvas.getContext('2d')!.getImageData(20, 20, 1, 1).data]),
    )
    .toEqual([0, 128, 0, 255]);

  await page.goto('market');
  await expect(page.getByRole('radio', { name: 'Sell' })).toBeChecked();
  await expect(button(page, /^Mustard/)).toContainText(/₹5,600\/qtl.*50 qtl.*Open/);
  await button(page, 'Create').click();
  await expect(field(page, 'Quantity')).toBeEmpty();
  await attach(page, Object.fromEntries(Array.from({ length: 11 }, (_, index) => [`${index}.pdf`, samplePdf()])));
  await expect(page.getByRole('alert')).toHaveText('A trade can have at most 10 documents');
});

test('checks 6, 7 and 9: an offer arrives live and is accepted, delivered and rated', async ({ open, server }) => {
  const [seller, buyer] = [await server.addUser({ name: 'Test Seller' }), await server.addUser({ name: 'Test Buyer' })];
  const path = `trades/${(await postTrade(seller)).id}`;
  const [owner, bidder] = [await open({ user: seller, path }), await open({ user: buyer, path, theme: 'dark' })];
  const third = await open({ user: await server.addUser(), path });
  await expect(button(third, 'Make offer')).toBeVisible();
  await expect(screen(owner)).toContainText('None yet');

  await test.step('check 6: the owner sees the offer live, and the trade is negotiating', async () => {
    await button(bidder, 'Make offer').click();
    await field(bidder, 'Price').fill('5500');
    await expectAccessible(bidder);
    await button(bidder, 'Send offer').click();
    await expect(bidder.getByRole('log')).toContainText('₹5,500/qtl');
    await expect(button(owner, /^Test Buyer/)).toContainText('₹5,500');
    await expect(screen(owner)).toContainText('Negotiating');
    await expect(bidder.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('check 7: the trade is agreed at 5,500, and a third user cannot offer', async () => {
    await button(owner, /^Test Buyer/).click();
    await confirmed(owner, 'Accept', 'Agree deal');
    await expect(bidder.getByRole('log')).toContainText('Deal agreed');
    await expectAccessible(bidder);
    await expect(screen(owner)).toContainText(buyer.user.contact!);
    await third.reload();
    for (const page of [owner, third])
      await expect(page.getByRole('group', { name: 'Agreed price' })).toContainText('₹5,500');
    await expect(button(third, 'Make offer')).toBeHidden();
    await expect(screen(third)).not.toContainText('Test Buyer');
  });

  await test.step('check 9: both deliver and rate 4 stars, once', async () => {
    await button(bidder, 'Open deal').click();
    for (const page of [owner, bidder]) await confirmed(page, 'Mark delivered');
    for (const page of [owner, bidder]) {
      await button(page, 'Rate this deal').click();
      await page.getByRole('radio', { name: '4 stars' }).click();
      await field(page, 'Comment').fill('As described');
      await button(page, 'Send rating').click();
      await expect(screen(page)).toContainText('You rated');
      await expect(button(page, 'Rate this deal')).toBeHidden();
    }
    await expectAccessible(owner);
    await bidder.goto(`${path}/rate`);
    await expect(screen(bidder)).toContainText('You have already rated this deal');

    await button(third, /^Test Seller/).click();
    await expect(third.getByRole('group', { name: 'Rating' })).toContainText('4.0');
    await expect(screen(third)).toContainText('As described');
    await expect(screen(third)).not.toContainText('Test Buyer');
  });
});

test('check 8: a watcher gets a push and sees the new price, also offline', async ({ open, server }) => {
  const owner = await server.addUser();
  const trade = await postTrade(owner);
  const page = await open({ user: await server.addUser(), path: 'market', serviceWorker: true });
  await page.getByRole('switch', { name: 'Watch' }).click();
  await button(page, 'Watchlist').click();
  await expect(button(page, /^Mustard/)).toContainText('₹5,600');
  await expect(screen(page)).toContainText('Notifications are off');
  await allowNotifications(page);

  const editor = await open({ user: owner, path: `trades/${trade.id}` });
  await button(editor, 'Edit').click();
  await field(editor, 'Price').fill('5450');
  await untilPushed(page, () => button(editor, 'Save').click());
  await expect(editor.getByRole('group', { name: 'Asking price' })).toContainText('₹5,450');

  await expect
    .poll(() => shownNotifications(page))
    .toEqual([{ title: 'Mustard: price changed', body: 'Now ₹5,450/qtl, was ₹5,600/qtl' }]);
  await expect(button(page, /^Mustard/)).toContainText(/₹5,450.*−₹150.*Was ₹5,600/);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await page.reload();
  await expect(screen(page)).toContainText(/As of.*₹5,450/);
  await page.getByRole('switch', { name: 'Watch' }).click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Watch' })).toBeChecked();
});

test('a bargain over part of a trade: a changed offer is not accepted unseen, and the rest stays listed', async ({
  open,
  server,
}) => {
  const [seller, buyer] = [await server.addUser(), await server.addUser()];
  const trade = await postTrade(seller, { quantity: 100, moisturePct: 8 });
  const page = await open({ user: seller, path: 'market?view=mine' });
  await expect(button(page, /^Mustard/)).toContainText('Selling 100 qtl');

  const { negotiationId } = await makeOffer(buyer, trade, { price: 5400, quantity: 30 });
  await expect(page.getByRole('tab', { name: /Market/ })).toContainText('1');
  await button(page, /^Mustard.*Your turn/).click();
  await button(page, 'Counter').click();
  await button(page, 'Meet halfway: ₹5,500').click();
  await button(page, 'Send offer').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  await field(page, 'Message').fill('Bags included');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('log')).toContainText('Bags included');
  await expect(field(page, 'Message')).toBeEmpty();

  await makeOffer(buyer, trade, { price: 5450 });
  await button(page, 'Accept').click();
  await expect(sheet(page)).toContainText(/other 70 qtl.*₹5,450/);
  await makeOffer(buyer, trade, { price: 5300 });
  await button(page, 'Agree deal').click();
  await expect(page.getByRole('alert')).toContainText('A newer offer has replaced this one');
  await expect(page.getByRole('log')).toContainText('₹5,300/qtl');
  expect(await buyer.get(`/negotiations/${negotiationId}`)).toMatchObject({ status: 'active' });

  await expect(button(page, 'Accept')).not.toHaveAttribute('aria-busy', 'true');
  await confirmed(page, 'Accept', 'Keep the other 70 qtl listed');
  await expect(sheet(page)).toContainText('The other 70 qtl stays in the market');
  await button(page, 'Agree deal').click();
  await button(page, 'Part of a larger trade').click();
  await expect(screen(page)).toContainText(/₹5,600.*Still open70 qtl.*Moisture8%/);
  await confirmed(page, 'Close trade');
  await expect(button(page, 'List again')).toBeVisible();

  await button(page, /30 qtl × ₹5,300/).click();
  await expect(button(page, 'Add to books')).toBeVisible();
  const { tradeId: partId } = await buyer.get(`/negotiations/${negotiationId}`);
  await buyer.post(`/trades/${partId}/cancellation`);
  await confirmed(page, 'Cancel deal');
  await expect(screen(page)).toContainText('This deal was cancelled');
});

test('a question becomes an offer, which lapses with the terms, is rejected, and is made again', async ({
  open,
  server,
}) => {
  const [seller, buyer] = [await server.addUser(), await server.addUser({ name: 'Test Buyer', roleType: 'broker' })];
  const trade = await postTrade(seller, { deliveryTerms: 'delivered' });
  await uploadDocument(seller, trade);
  const path = `trades/${trade.id}`;
  const [owner, bidder] = [await open({ user: seller, path }), await open({ user: buyer, path, serviceWorker: true })];

  await button(bidder, 'Ask').click();
  await field(bidder, 'Message').fill('How dry is it?');
  await bidder.getByLabel('On behalf of').fill('Test Client');
  await button(bidder, 'Send').click();
  await expect(bidder.getByRole('log')).toContainText('How dry is it?');
  await confirmed(bidder, 'Make offer', 'Send offer');
  await expect(screen(owner)).toContainText(/Your turn.*Seller delivers/);
  await expect(screen(bidder)).toContainText('for Test Client');

  await button(owner, 'Edit').click();
  await expect(owner.getByRole('radio', { name: 'Tonne' })).toBeDisabled();
  await confirmed(owner, 'Remove report.pdf', 'Remove');
  await expect(screen(owner)).not.toContainText('report.pdf');
  await field(owner, 'Moisture').fill('12');
  await confirmed(owner, 'Save', 'Change terms');
  await expect(bidder.getByRole('log')).toContainText('must be made again');

  await button(owner, /^Test Buyer/).click();
  await expect(button(owner, 'Reject')).toBeVisible();
  await expect(button(owner, 'Accept')).toBeHidden();
  await confirmed(owner, 'Reject');
  await button(bidder, 'Make a new offer').click();
  await confirmed(bidder, 'Make offer', 'Send offer');
  await confirmed(bidder, 'Withdraw');
  await expect(bidder.getByRole('log')).toContainText('The offer was withdrawn');

  await test.step("the deal, once agreed, opens offline with the other party's contact", async () => {
    await agreeDeal(seller, buyer, trade, { price: 5500, onBehalfOf: 'Second Client' });
    await bidder.goto('market?view=mine');
    await button(bidder, /^Mustard/).click();
    await expect(screen(bidder)).toContainText(seller.user.contact!);
    await expect(screen(bidder)).toContainText(/Agreedfor Second Client.*for Test Client/);
    await bidder.context().setOffline(true);
    await bidder.reload();
    await expect(screen(bidder)).toContainText(seller.user.contact!);
  });
});

test('the market is searched, filtered and sorted across units', async ({ open, server }) => {
  const owner = await server.addUser();
  await postTrade(owner, { variety: 'Black', unit: 'kg', quantity: 500, pricePerUnit: 57 });
  await postTrade(owner, { variety: 'Yellow', state: 'Rajasthan', district: 'Kota' });
  await postTrade(owner, { commodity: 'Wheat', unit: 'tonne', quantity: 20, pricePerUnit: 25_000 });
  await postTrade(owner, { commodity: 'Chana', side: 'buy' });
  await agreeDeal(owner, await server.addUser(), await postTrade(owner));
  const page = await open({ user: await server.addUser(), path: 'market', size: 'small' });
  const cards = button(page, /₹.*Open/);
  await expect(cards).toContainText(['Wheat', 'Yellow', 'Black']);
  await expectAccessible(page);

  await confirmed(page, 'Sort: Newest first', 'Highest price first');
  await expect(cards).toHaveText([/Black.*= ₹5,700\/qtl/, /Yellow[^=]*$/, /Wheat.*= ₹2,500\/qtl/]);
  await page.getByRole('searchbox').fill('सरसों');
  await expect(cards).toHaveText([/Black/, /Yellow/]);
  await button(page, 'Price').click();
  await field(page, 'At least').fill('5650');
  await button(page, 'Apply').click();
  await expect(cards).toHaveText([/Black/]);
  await pick(page, 'State', 'Rajasthan');
  await button(page, 'Clear filters').click();
  await page.getByRole('radio', { name: 'Buy' }).click();
  await expect(cards).toHaveText([/Chana/]);
});

test('offline, posting and offering say so and keep the form, and a lost reply doubles nothing', async ({
  open,
  server,
}) => {
  const [seller, buyer] = [await server.addUser(), await server.addUser()];
  const trade = await postTrade(seller);
  const page = await open({ user: buyer, path: `trades/${trade.id}` });

  async function submitThroughFaults(label: string, path: string) {
    await field(page, 'Price').fill('5500');
    await page.context().setOffline(true);
    await button(page, label).click();
    await expect(page.getByText('This needs a connection')).toBeVisible();
    await expect(field(page, 'Price')).toHaveValue('5500');
    await page.context().setOffline(false);
    await expect(page.getByText('No connection')).toHaveCount(0);

    await page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
      button(page, label).click(),
    ]);
    await expect(button(page, label)).not.toHaveAttribute('aria-busy', 'true');
    await button(page, label).click();
  }

  await button(page, 'Make offer').click();
  await submitThroughFaults('Send offer', '**/offers');
  await expect(page.getByRole('log').getByText('₹5,500/qtl')).toHaveCount(1);

  await page.context().setOffline(true);
  const { negotiations } = await seller.get(`/trades/${trade.id}`);
  await makeOffer(seller, trade, { negotiationId: negotiations[0].id, price: 5550 });
  await page.context().setOffline(false);
  await expect(page.getByRole('log')).toContainText('₹5,550/qtl');

  await page.goto(`new-trade?commodityId=${trade.commodityId}`);
  await field(page, 'Quantity').fill('10');
  await submitThroughFaults('Post trade', '**/trades');
  await expect(button(page, 'Close trade')).toBeVisible();
  expect((await buyer.get(`/trades?ownerId=${buyer.id}`)).items).toHaveLength(1);
});
