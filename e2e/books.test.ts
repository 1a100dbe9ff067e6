import type { Locator, Page, Route } from '@playwright/test';
import type { TestUser } from '@tarazu/server/test/harness';

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { addDays } from '@tarazu/domain/days';
import { ApiClient } from '@tarazu/server/test/client';
import { agreeDeal, postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const confirmWith = (page: Page, name: string) => button(page.getByRole('dialog').last(), name).click();

const addSale = (user: TestUser, fields = {}) =>
  user.post('/ledger', {
    id: randomUUID(),
    partyName: 'Test Mill',
    type: 'sale',
    amount: 275000,
    date: '2026-05-01',
    ...fields,
  });

async function serverBalances(user: ApiClient) {
  const { items } = await user.get('/ledger/parties');
  return Object.fromEntries(items.map(({ name, balance }: { name: string; balance: number }) => [name, balance]));
}

async function restoreSignal(page: Page) {
  await page.unrouteAll();
  await button(page, 'More options').click();
  await button(page, 'Sync now').click();
}

async function downloaded(page: Page, trigger: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return readFile(await download.path(), 'utf8');
}

test('check 10: an entry added offline shows as pending, outlives a reload, and syncs', async ({ server, open }) => {
  const user = await server.addUser();
  await addSale(user);
  const page = await open({ user, path: 'books', serviceWorker: true });
  await expect(figure(page, 'You will get')).toContainText('₹2,75,000');

  await page.context().setOffline(true);
  await button(page, /^Test Mill/).click();
  await button(page, 'Add entry').click();
  await choose(page, 'Payment in');
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('2,40,000');
  await button(page, 'Save entry').click();
  await expect(button(page, /^Got Today/)).toContainText('Pending');

  await page.reload();
  await expect(button(page, /^Got Today/)).toContainText('Pending');
  await expect(page.getByRole('main')).toContainText(/1 pending · As of .*No connection.*You will get ₹35,000/);
  await expectAccessible(page);
  expect(await serverBalances(user)).toEqual({ 'Test Mill': 275000 });

  await page.context().setOffline(false);
  await expect(button(page, /^Got Today/)).not.toContainText('Pending');
  expect(await serverBalances(user)).toEqual({ 'Test Mill': 35000 });
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Books' }).click();
  await expect(figure(page, 'You will get')).toContainText('₹35,000');

  await addSale(user, { amount: 500 });
  await expect(figure(page, 'You will get')).toContainText('₹35,500');
});

test('unsent entries show in a second tab, are hidden from the next user, and wait for their own', async ({
  server,
  open,
}) => {
  const [user, next] = await Promise.all([server.addUser(), server.addUser()]);
  await addSale(user);
  const page = await open({ user, path: 'books' });
  const otherTab = await page.context().newPage();
  await otherTab.goto('books');
  await button(page, /^Test Mill/).click();
  await page.context().route('**/ledger/sync*', (route) => route.abort());
  await button(page, 'Gave ₹').click();
  await field(page, 'Amount').fill('10000');
  await button(page, 'Save entry').click();
  await expect(button(otherTab, /^Test Mill/)).toContainText('Pending₹2,85,000');
  await otherTab.close();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change to your books has not been sent yet');
  await confirmWith(page, 'Cancel');

  const signedIn = async () => new ApiClient(server.url, await page.evaluate(() => localStorage.sessionToken));
  async function handOverTo({ user: { contact } }: TestUser) {
    await (await signedIn()).post('/auth/sign-out');
    await page.getByLabel('Mobile number or e-mail').fill(contact!);
    await page.context().unrouteAll();
    await button(page, 'Send code').click();
    await expect(page.getByLabel('6-digit code')).toBeFocused();
    await page.keyboard.type(server.inbox.codeFor(contact!));
    await page.getByRole('tab', { name: 'Books' }).click();
  }

  await handOverTo(next);
  await expect(page.getByText('Start your books')).toBeVisible();
  expect(await serverBalances(next)).toEqual({});

  await handOverTo(user);
  await expect(button(page, /^Test Mill/)).toContainText('Today₹2,85,000');
  expect(await serverBalances(await signedIn())).toEqual({ 'Test Mill': 285000 });
});

test('books that are still on their way to a new phone are not called empty', async ({ server, open }) => {
  const user = await server.addUser();
  await addSale(user, { date: server.today() });
  const page = await open({ user, path: 'icon.svg' });
  const firstFetch = new Promise<Route>((hold) => void page.route('**/ledger/sync*', hold, { times: 1 }));
  await page.goto('books?view=summary');
  await expect(page.getByText('April to March')).toBeVisible();
  await expect(page.getByText(/^Nothing/)).toBeHidden();
  await (await firstFetch).continue();
  await expect(button(page, /^Whole year/)).toContainText('₹2,75,000');
});

test('an agent imports parties, merges two, chases a late bill and exports the books', async ({ server, open }) => {
  const user = await server.addUser({ name: 'Test Agent' });
  const date = addDays(server.today(), -40);
  await addSale(user, { date, dueDate: date, note: '=SUM(A1)' });
  const page = await open({ user, path: 'books/import', size: 'small', theme: 'dark' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
  const list = 'Party;Balance\nTest Mills;25,000 Dr\nनमूना किसान;8,400 Cr\nTest Feeds;1.2.3';
  await chooser.setFiles({ name: 'parties.csv', mimeType: 'text/csv', buffer: Buffer.from(list) });
  await expect(page.getByRole('main')).toContainText('Line 4 · Test FeedsA number can have only one decimal point');
  await button(page, 'Add 2 parties').click();
  await expect(figure(page, 'You will give')).toContainText('₹8,400');
  await expectAccessible(page);

  await button(page, /^Search/).click();
  await page.getByRole('searchbox').fill('mills');
  await button(page, /^Test Mills/).click();
  await button(page, 'More options').click();
  await button(page, 'Merge into another party').click();
  await button(page.getByRole('dialog'), /^Test Mill /).click();
  await confirmWith(page, 'Merge');
  await expect(page.getByTestId('balance')).toHaveText('You will get ₹3,00,000');

  await button(page, 'Got ₹').click();
  await field(page, 'Amount').fill('100000');
  await button(page, 'Save entry').click();
  await button(page, 'Remind').click();
  await choose(page, 'हिन्दी');
  await expect(page.getByTestId('message')).toContainText('नमस्ते Test Mill');
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/₹2,00,000 का भुगतान बाकी[^]*Test Agent$/);

  await button(page, 'All dates').click();
  await confirmWith(page, 'Today');
  await expect(page.getByRole('main')).toContainText('Brought forwardYou will get ₹3,00,000');
  await button(page, /^Got Today/).click();
  await button(page, 'Void entry').click();
  await confirmWith(page, 'Void entry');
  await expect(button(page, 'Restore')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Close').click();
  await button(page, '1 party overdue').click();
  await expect(button(page, /^Test Mill/)).toContainText('40 days overdue₹2,75,000');
  await button(page, 'Back').click();
  await button(page, 'Export CSV').click();
  expect((await downloaded(page, button(page, /^Export entries/))).split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffDate,Party,Type,Amount,Status,Note,/),
    `${date},Test Mill,Sale,275000,,"'=SUM(A1)",,,${date},,,,`,
    expect.stringMatching(/,Test Mill,Payment in,,"?Void.*,100000$/),
    '',
  ]);
  await expect.poll(() => serverBalances(user)).toEqual({ 'Test Mill': 300000, 'नमूना किसान': -8400 });
});

test('a conflict and a refused entry wait under “Needs attention” and block nothing', async ({ server, open }) => {
  const user = await server.addUser();
  const sale = await addSale(user);
  const page = await open({ user, path: 'books?view=entries' });
  await button(page, /^Test Mill/).click();
  await page.route('**/ledger{,/**}', (route) => route.abort());

  await button(page, 'Edit entry').click();
  await field(page, 'Amount').fill('280000');
  await button(page, 'Save entry').click();
  await expect(figure(page, 'Test Mill')).toContainText('₹2,80,000');
  await button(page, 'Back').click();
  for (const name of ['Test Twin', 'Test Feeds']) {
    await button(page, 'Add entry').click();
    await field(page, 'Party').fill(name);
    await field(page, 'Amount').fill('700');
    await button(page, 'Save entry').click();
  }
  await user.put(`/ledger/${sale.id}`, { ...sale, amount: 260000 });
  for (const phone of ['9000000001', '9000000002'])
    await user.post('/ledger/parties', { id: randomUUID(), name: 'Test Twin', phone, namesake: true });

  await restoreSignal(page);
  await button(page, 'Needs attention 2').click();
  await expect(figure(page, 'Other device')).toContainText('₹2,60,000');
  await expect(page.getByText('More than one party has this name')).toBeVisible();
  expect(await serverBalances(user)).toMatchObject({ 'Test Mill': 260000, 'Test Feeds': 700 });
  await expectAccessible(page);

  await button(figure(page, 'This device'), 'Keep this').click();
  await button(page, 'Correct').click();
  await button(page, 'Test Twin · 9000000002').click();
  await button(page, 'Save entry').click();
  await button(page, 'Done').click();
  await button(page, /^Test Mill/).click();
  await expect(page.getByRole('main')).toContainText(/₹2,80,000.*Earlier versions.*₹2,60,000.*₹2,75,000/);
  await expect
    .poll(async () => (await user.get('/ledger/parties')).items)
    .toContainEqual(expect.objectContaining({ phone: '9000000002', balance: 700 }));
});

test('with no signal a broker writes a sauda, shares its note, corrects it and collects the brokerage', async ({
  server,
  open,
}) => {
  const user = await server.addUser({ name: 'Test Broker', roleType: 'broker' });
  const page = await open({ user, path: 'books' });
  await page.route('**/ledger/sync*', (route) => route.abort());
  await button(page, 'New sauda').click();
  await button(page, 'Save sauda').click();
  await expect(page.getByText('Choose a party')).toHaveCount(2);
  await button(page, 'Commodity').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('chana');
  await button(page.getByRole('dialog'), /^Chana/)
    .first()
    .click();
  const typed = {
    Seller: 'Test Farm',
    Buyer: 'Test Mill',
    Quantity: '250',
    Rate: '5,800',
    'Seller’s brokerage': '5',
    'Buyer’s brokerage': '0.25',
  };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, /^Buyer pays/).click();
  await confirmWith(page, '% of value');
  await expectAccessible(page);
  await button(page, 'Save sauda').click();

  await expect(button(page, /^(Seller|Buyer): /)).toHaveText([/Seller: ₹1,250/, /Buyer: ₹3,625/]);
  await button(page, 'Buyer’s note').click();
  await expect(page.getByTestId('message')).toContainText(
    /Sauda confirmation[^]*1\/[^]*250 qtl[^]*₹5,800\/qtl[^]*₹3,625/,
  );
  await expect(page.getByTestId('message')).not.toContainText('₹1,250');
  await confirmWith(page, 'Close');

  await button(page, 'Edit sauda').click();
  await field(page, 'Quantity').fill('200');
  await button(page, 'Save sauda').click();
  await button(page, 'Seller’s note').click();
  await expect(page.getByTestId('message')).toContainText(/Revised[^]*200 qtl[^]*₹1,000/);
  await confirmWith(page, 'Close');
  await button(page, 'Back').click();
  await button(page, 'Brokerage due ₹3,900').click();
  await button(page, /^Test Mill/).click();
  await button(page, 'Got brokerage').click();
  await button(page, 'Save receipt').click();
  await expect(figure(page, 'Brokerage received')).toContainText('₹2,900');
  expect((await user.get('/saudas')).items).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await choose(page, 'Summary');
  await expect(figure(page, 'Brokerage')).toContainText('₹3,900');
  await restoreSignal(page);
  await expect
    .poll(async () => (await user.get('/ledger/parties')).items)
    .toMatchObject([
      { name: 'Test Farm', brokerageDue: 1000 },
      { name: 'Test Mill', brokerageDue: 0 },
    ]);
});

test('a deal goes into the books with the lot’s charges, and only once unasked', async ({ server, open }) => {
  const [seller, buyer] = await Promise.all([server.addUser({ name: 'Test Farmer' }), server.addUser()]);
  const trade = await agreeDeal(seller, buyer, await postTrade(seller));
  const page = await open({ user: buyer, path: `trades/${trade.id}` });
  await button(page, 'Add to books').click();
  await expect(page.getByRole('radio', { name: 'Purchase' })).toBeChecked();
  await expect(field(page, 'Amount')).toHaveValue('275000');
  await expect(field(page, 'Amount').locator('../..')).toContainText('₹2,75,000');

  await button(page, 'Lot calculator').click();
  await button(page, 'Add a charge').click();
  const typed = { Bags: '100', 'Kg in a bag': '49.5', 'Name of charge': 'Commission', Charge: '2' };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Use ₹2,66,805').click();
  await button(page, 'Save entry').click();
  await expect(page.getByText('In your books')).toBeVisible();
  await expect.poll(() => serverBalances(buyer)).toEqual({ 'Test Farmer': -266805 });

  await page.goto(`books/deals/${trade.id}`);
  await expect(field(page, 'Amount')).toHaveValue('269500');
  await button(page, 'Save entry').click();
  await expect(page.getByRole('dialog')).toContainText('This deal is already in your booksPurchase of ₹2,66,805');
});
