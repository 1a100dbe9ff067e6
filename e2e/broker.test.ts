import type { Locator, Page } from '@playwright/test';
import type { TestUser } from '@tarazu/server/test/harness';

import { randomUUID } from 'node:crypto';

import { commodityId } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { printPapers } from './support/papers';
import { choose } from './support/taps';

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const inSheet = (page: Page, name: string | RegExp): Locator => button(page.getByRole('dialog').last(), name);
const perQuintal = (rate: number) => ({ basis: 'per_quintal', rate });

async function type(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

async function addSauda(user: TestUser, fields: object) {
  const goods = { commodityId: await commodityId(user, 'Chana'), quantity: 100, unit: 'quintal', pricePerUnit: 5900 };
  const sides = { sellerName: 'Test Farm', buyerName: 'Test Mill', buyerBrokerage: perQuintal(5) };
  return user.post('/saudas', { id: randomUUID(), date: '2026-05-01', ...goods, ...sides, ...fields });
}

async function trialBalance(user: TestUser) {
  const { items } = await user.get('/ledger/trial-balance');
  return Object.fromEntries(items.map(({ name, balance }: { name: string; balance: number }) => [name, balance]));
}

test('₹500 of brokerage shows beside the balance everywhere, and Got ₹500 settles it', async ({ server, open }) => {
  const user = await server.addUser({ roleType: 'broker' });
  await addSauda(user, {});
  const page = await open({ user, path: 'books?view=parties' });
  await expect(button(page, /^Test Mill/)).toContainText('₹500Brokerage due');
  await button(page, /^Test Mill/).click();
  await expect(page.getByTestId('balance')).toHaveText('Brokerage due ₹500');
  for (const paper of ['Statement', 'Remind']) {
    await button(page, paper).click();
    await expect(page.getByTestId('message')).toContainText(/brokerage.{1,8}₹500/i);
    await inSheet(page, 'Close').click();
  }

  await button(page, 'Got ₹').click();
  await type(page, { Amount: '500' });
  await expect(page.getByRole('checkbox', { name: /₹500 of this is brokerage/ })).toBeChecked();
  await button(page, 'Save entry').click();
  await expect(page.getByTestId('balance')).toHaveText('Settled');
  await expect.poll(() => trialBalance(user)).toEqual({ 'Not stated': 500, Brokerage: -500 });
});

test('a new sauda takes only its own parties’ rates, and is delivered and settled with no signal', async ({
  server,
  open,
}) => {
  const user = await server.addUser({ roleType: 'broker' });
  const { sellerId, buyerId } = await addSauda(user, { terms: 'Last terms', sellerBrokerage: perQuintal(3) });
  for (const partyId of [sellerId, buyerId])
    await user.put('/ledger/brokerage/rates', { partyId, brokerage: perQuintal(10) });
  const page = await open({ user, path: 'books' });
  await button(page, /^Test Farm/).waitFor();
  await page.route('**/ledger/sync*', (route) => route.abort());

  await button(page, 'New sauda').click();
  await type(page, { Seller: 'Test Farm', Buyer: 'Test Mill' });
  await expect(page.getByText('Usual rates: Seller ₹10/qtl, Buyer ₹10/qtl')).toBeInViewport();
  await type(page, { Seller: 'New Farm' });
  for (const name of ['Seller’s brokerage', 'Terms']) await expect(field(page, name)).toHaveValue('');
  await button(page, 'Commodity').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('chana');
  await inSheet(page, /^Chana/)
    .first()
    .click();
  await type(page, { Quantity: '750', Rate: '5900', 'Seller’s brokerage': '4', Moisture: '10' });
  await page.getByRole('checkbox', { name: /^Keep as their usual rates/ }).click();
  await button(page, 'Save sauda').click();

  await button(page, 'Add truck').click();
  await type(page, { 'Loaded weight': '250', 'Received weight': '248.5', Moisture: '11.5' });
  await button(page, 'Save truck').click();
  await expect(page.getByTestId('running-account')).toContainText(/500 qtl.*₹14,44,157.75/);
  await button(page, 'Back').click();
  await button(page, 'Pending saudas').click();
  await button(page, /^New Farm.*500 qtl/).click();
  await button(page, 'Settle the rest').click();
  await type(page, { 'Settlement rate': '6000' });
  await inSheet(page, 'Save').click();
  await expect(page.getByTestId('running-account')).toContainText('₹13,94,157.75');

  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await user.get('/ledger/brokerage/rates')).items).toHaveLength(3);
  const [{ id }] = (await user.get('/saudas')).items;
  expect((await user.get(`/saudas/${id}`)).fulfilment).toMatchObject({ pendingQuantity: 0, payable: 13_94_157.75 });
});

test('every party is billed in one run with no signal, and pays less tax or a discount', async ({ server, open }) => {
  const user = await server.addUser({ roleType: 'broker' });
  for (const quantity of [5000, 7000])
    await addSauda(user, { quantity, buyerBrokerage: perQuintal(10), sellerBrokerage: perQuintal(1) });
  const page = await open({ user, path: 'books/brokerage' });
  await button(page, /^Test Mill/).waitFor();
  await page.route('**/ledger/sync*', (route) => route.abort());

  await button(page, 'Make bills').click();
  await choose(page, 'Delivered weight');
  await expect(page.getByText('2 saudas are left for a later bill')).toBeVisible();
  await choose(page, 'Agreed weight');
  await type(page, { 'Tax to add': '18' });
  await button(page, 'Make 2 bills, ₹1,55,760').click();
  await button(page, 'Send 2 bills').click();
  expect((await printPapers(page)).pages).toEqual([
    expect.stringMatching(/Test Farm[^]*14,160/),
    expect.stringMatching(/Test Mill[^]*5,000 qtl[^]*1,20,000[^]*21,600[^]*1,41,600/),
  ]);
  await inSheet(page, 'Close').click();

  async function collect(party: RegExp, enter: () => Promise<void>) {
    await button(page, party).click();
    await button(page, 'Got brokerage').click();
    await enter();
    await expectAccessible(page);
    await button(page, 'Save receipt').click();
    await expect(button(page, 'Send bill')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, party)).toContainText('Paid');
  }
  await collect(/^Test Mill/, () => type(page, { Amount: '139200', 'Tax deducted (TDS)': '2400' }));
  await collect(/^Test Farm/, async () => {
    await type(page, { Amount: '14000' });
    await button(page, 'Give ₹160 as discount').click();
  });

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Nothing to bill')).toBeVisible();
  await expect
    .poll(() => trialBalance(user))
    .toEqual({
      'Not stated': 1_53_200,
      'Tax deducted by parties': 2400,
      'Discount on brokerage': 160,
      Brokerage: -1_32_000,
      'Tax on brokerage': -23_760,
    });
});
