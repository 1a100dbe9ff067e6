import type { Locator, Page } from '@playwright/test';
import type { TestUser } from '@tarazu/server/test/harness';

import { randomUUID } from 'node:crypto';

import { addDays } from '@tarazu/domain/days';
import { agreeDeal, postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const enter = (user: TestUser, fields: object) =>
  user.post('/ledger', { id: randomUUID(), partyName: 'Test Mill', ...fields });
const entries = async (user: TestUser) => (await user.get('/ledger')).items;

async function balances(user: TestUser) {
  const { items } = await user.get('/ledger/trial-balance');
  return Object.fromEntries(items.map(({ name, balance }: { name: string; balance: number }) => [name, balance]));
}

test('a farmer has parties, Gave and Got, until he switches a tool on', async ({ server, open }) => {
  const user = await server.addUser({ roleType: 'farmer' });
  await user.post('/ledger/parties', { id: randomUUID(), name: 'Test Slip' });
  const page = await open({ user, path: 'books' });
  await button(page, 'Got ₹').click();
  await field(page, 'Party').fill('Test Agent');
  await field(page, 'Amount').fill('85000');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await button(page, 'Save entry').click();
  await expect(button(page, /^Test Agent/)).toContainText('₹85,000You will give');
  await expectAccessible(page);

  await button(page, /^Test Slip/).click();
  await button(page, 'More options').click();
  await button(page, 'Delete party').click();
  await expect(page.getByText('Delete Test Slip?')).toBeVisible();
  await button(page, 'Delete party').click();
  await expect(button(page, /^Test /)).toHaveCount(1);

  await button(page, 'More options').click();
  await button(page, 'Choose tools').click();
  await page.getByRole('switch', { name: /^Stock/ }).click();
  await button(page, 'Back').click();
  await expect(button(page, 'Stock')).toBeVisible();
});

test('with no signal an agent charges interest, closes the day short, and lets a late entry explain it', async ({
  server,
  open,
}) => {
  const user = await server.addUser({ roleType: 'commission_agent' });
  await enter(user, { type: 'payment_out', amount: 50_000, date: addDays(server.today(), -120), paymentMode: 'cash' });
  const page = await open({ user, path: 'books' });
  await expect(button(page, /^Test Mill/)).toBeVisible();
  await page.route('**/ledger/sync*', (route) => route.abort());

  await button(page, 'Advances').click();
  await button(page, /^Test Mill/).click();
  await field(page, 'Interest rate').fill('1.5');
  await expect(field(page, 'Interest to charge')).toHaveValue('3000');
  await button(page, 'Charge ₹3,000').click();
  await expect(button(page, /^Test Mill/)).toContainText('₹53,000');
  await button(page, 'Back').click();

  await button(page, 'Cash and bank').click();
  await button(page, 'Add a bank account').click();
  await field(page, 'Name').fill('Test Current');
  await field(page, 'Opening balance').fill('90000');
  await button(page, 'Save').click();
  await button(page, 'Move money').click();
  await field(page, 'Amount').fill('600');
  await button(page, 'Save transfer').click();
  await expect(button(page, /^Test Current/)).toContainText('₹89,400');
  await button(page, 'Back').click();

  await button(page, 'Day book').click();
  await button(page, 'Set opening cash').click();
  await field(page, 'Opening balance').fill('3,00,000');
  await button(page, 'Save').click();
  await expect(page.getByTestId('expected')).toContainText('₹2,50,600');
  await button(page, 'Count cash and close the day').click();
  await field(page, 'Cash counted').fill('250100');
  await button(page, 'Close the day').click();
  await expect(page.getByRole('main')).toContainText('Closed with ₹2,50,100 counted₹500 short');
  await button(page, 'Back').click();

  await button(page, /^Test Mill/).click();
  await button(page, 'Gave ₹').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('500');
  await choose(page, 'Cash');
  await button(page, 'Save entry').click();
  await expect(page.getByTestId('balance')).toHaveText('You will get ₹53,000');
  await button(page, /^Needs attention/).click();
  await page.unrouteAll();
  await button(page, 'Let it in').click();
  await expect
    .poll(() => balances(user))
    .toEqual({
      'Test Mill': 53_500,
      Cash: 250_100,
      'Test Current': 89_400,
      Interest: -3000,
      'Opening balances': -390_000,
    });
});

test('a payment settles the bill that it is tied to, and a post-dated cheque none yet', async ({ server, open }) => {
  const user = await server.addUser();
  const day = (count: number) => addDays(server.today(), count);
  await enter(user, { type: 'sale', amount: 1000.5, date: day(-40), dueDate: day(-30) });
  await enter(user, { type: 'sale', amount: 700, date: day(-2), dueDate: day(3) });
  const page = await open({ user, path: 'books' });
  await button(page, /^Test Mill/).click();
  await button(page, 'Got ₹').click();
  await button(page, 'Date, note and more').click();
  await button(page, /^Against bills/).click();
  await page.getByRole('checkbox', { name: /^₹700/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save entry').click();
  await expect(page.getByTestId('balance')).toHaveText('You will get ₹1,000.50');

  await enter(user, { type: 'payment_in', amount: 1000.5, date: day(30), paymentMode: 'cheque' });
  await expect(page.getByRole('main')).toContainText('Today: You will get ₹1,000.5030 days overdue');
  await button(page, 'Back').click();
  await button(page, '1 party overdue').click();
  await expect(button(page, /^Test Mill/)).toContainText('30 days overdue₹1,000.50');
  await choose(page, 'This week');
  await expect(page.getByText('Nothing falls due this week')).toBeVisible();

  await button(page, 'Back').click();
  await choose(page, 'Entries');
  await page.getByRole('searchbox').fill('₹1,000.50');
  await expect(button(page, /^Test Mill/)).toHaveCount(2);
});

test('a mill types entries into the grid and corrects one, by keyboard alone', async ({ server, open }) => {
  const user = await server.addUser({ roleType: 'dal_mill' });
  const page = await open({ user, path: 'books/grid', size: 'laptop' });
  const typeRow = (...cells: string[]) => page.keyboard.type(`${cells.join('\n')}\n`);
  await expect(field(page, 'Type')).toBeFocused();
  await page.keyboard.type('pu\nTest Farm\n');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await typeRow('chana', '40', '2,32,000', '007', '+7', '');
  await expect(page.getByText(/^1 entry saved/)).toBeVisible();
  await typeRow('4', 'test f', '12,5', 'cash', '');
  await expect(field(page, 'Amount')).toBeFocused();
  await expectAccessible(page);
  await typeRow('1250', '', '');
  await expect(page.getByText(/^2 entries saved/)).toBeVisible();

  for (let cell = 0; cell < 5; cell++) await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Amount')).toHaveValue('1250');
  await page.keyboard.press('ControlOrMeta+A');
  await typeRow('12500', '', '');
  await expect
    .poll(() => entries(user))
    .toMatchObject([
      { type: 'payment_out', partyName: 'Test Farm', amount: 12_500, paymentMode: 'cash', billNumber: null },
      { type: 'purchase', quantity: 40, billNumber: '007', dueDate: addDays(server.today(), 7) },
    ]);
  await page.goto('books/stock');
  await expect(button(page, /^Chana/)).toContainText('Cost ₹5,800/qtl40 qtl');
});

test('an entry that changes its type takes that type’s values', async ({ server, open }) => {
  const user = await server.addUser();
  const sale = [{ name: 'Commission', basis: 'percent', rate: 2, effect: 'add' }];
  const purchase = [{ name: 'Labour', basis: 'fixed', rate: 50, effect: 'deduct' }];
  await user.put('/ledger/charges', { ...(await user.get('/ledger/charges')), sale, purchase });
  const lot = { quantity: 1, unit: 'quintal', pricePerUnit: 1000, charges: sale };
  await enter(user, { type: 'sale', amount: 1020, date: server.today(), lot });
  await enter(user, { type: 'payment_in', amount: 5, date: server.today(), paymentMode: 'cash' });

  const page = await open({ user, path: 'books?view=entries' });
  for (const [line, type] of [
    [/₹1,020/, 'Purchase'],
    [/Cash/, 'Sale'],
  ] as const) {
    await button(page, line).click();
    await button(page, 'Edit entry').click();
    await choose(page, type);
    await button(page, 'Save entry').click();
    await expect(button(page, 'Edit entry')).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect
    .poll(() => entries(user))
    .toMatchObject([
      { type: 'sale', paymentMode: null },
      { type: 'purchase', amount: 950, lot: { charges: purchase } },
    ]);
});

test('deals with two users of one name make two parties, and a cancelled one asks to be voided', async ({
  server,
  open,
}) => {
  const buyer = await server.addUser();
  const page = await open({ user: buyer, path: 'books' });
  const sellers = await Promise.all([1, 2].map(() => server.addUser({ name: 'Test Twin' })));
  let tradeId;
  for (const seller of sellers) {
    tradeId = (await agreeDeal(seller, buyer, await postTrade(seller, { creditDays: 7 }))).id;
    await page.goto(`trades/${tradeId}`);
    await button(page, 'Add to books').click();
    await button(page, 'Save entry').click();
    await expect(page.getByText('In your books')).toBeVisible();
  }
  const dueDate = addDays(server.today(), 7);
  await expect.poll(() => entries(buyer)).toMatchObject([{ dueDate }, { dueDate }]);
  expect((await buyer.get('/ledger/parties')).items).toHaveLength(2);

  for (const side of [buyer, sellers[1]!]) await side.post(`/trades/${tradeId}/cancellation`);
  await button(page, 'Void it in my books').click();
  await expect.poll(() => entries(buyer)).toHaveLength(1);
});

test('a mandi fee on a sale is left out of the gain, and waits to be paid over', async ({ server, open }) => {
  const user = await server.addUser({ roleType: 'merchant' });
  const page = await open({ user, path: 'books' });
  await button(page, 'Add entry').click();
  await field(page, 'Party').fill('Test Mill');
  await button(page, 'Lot calculator').click();
  await button(page, 'Mandi fee').click();
  await field(page, 'Charge').fill('1');
  await field(page, 'Bags').fill('40');
  await field(page, 'Kg in a bag').fill('100');
  await page.getByRole('textbox', { name: /^Rate/ }).fill('7000');
  await button(page, 'Use ₹2,82,800').click();
  await button(page, 'Save entry').click();
  await expect.poll(() => balances(user)).toEqual({ 'Test Mill': 282_800, Sales: -280_000, 'Mandi fee': -2800 });
  await button(page, 'Mandi fee').click();
  await expect(page.getByRole('main')).toContainText('Collected in this period₹2,800Still to pay, in all₹2,800');
});
