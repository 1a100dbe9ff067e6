import type { Locator, Page } from '@playwright/test';
import type { TestUser } from '@tarazu/server/test/harness';

import { randomUUID } from 'node:crypto';

import { range, sumBy } from 'es-toolkit';

import { addDays } from '@tarazu/domain/days';
import { addBookMember } from '@tarazu/server/test/books';
import { readTally } from '@tarazu/server/test/tally';
import { commodityId } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { printPapers, waitForOfflinePapers } from './support/papers';
import { choose, tapInSheet } from './support/taps';

const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).last().click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true }).last();
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const rupees = (amount: number) => `₹${amount.toLocaleString('en-IN')}`;

async function balancesOf(user: TestUser) {
  const { items } = await user.get('/ledger/trial-balance');
  return Object.fromEntries(items.map(({ name, balance }) => [name, balance]));
}

test('a munim’s day of 25 lots, offline and by keyboard, reaches the owner’s register, trial balance and Tally', async ({
  server,
  open,
}) => {
  const buyers = ['Anaj Co', 'Besan Mill', 'Chakki House', 'Dal Works', 'Export Firm', 'Feed Plant'];
  // The figures are such that every charge is whole rupees.
  const lots = range(25).map((index) => {
    const [bags, rate] = [10 + 2 * index, 5000 + 100 * (index % 7)];
    return { farmer: `Grower ${index + 10}`, buyer: buyers[index % 6], bags, rate, value: (bags / 2) * rate };
  });
  const [bags, value, paid] = [sumBy(lots, (lot) => lot.bags), sumBy(lots, (lot) => lot.value), 20_000];
  const billOf = (name) => sumBy(lots, (lot) => (lot.buyer === name ? (lot.value * 103) / 100 : 0));
  const slipOf = (lot) => lot.value - 10 * lot.bags;

  const [owner, munim] = [await server.addUser({ roleType: 'commission_agent' }), await server.addUser()];
  await addBookMember(owner, munim);
  const float = { type: 'payment_in', partyName: 'Partner', amount: 50_000, paymentMode: 'cash' };
  await owner.post('/ledger', { ...float, id: randomUUID(), date: addDays(server.today(), -1) });

  const page = await open({ user: munim, path: 'books/all', size: 'laptop', serviceWorker: true });
  await page.getByRole('main').getByText(owner.user.name).last().click();
  await expect(page.getByRole('button', { name: /Partner/ })).toBeVisible();
  await waitForOfflinePapers(page);
  await page.context().setOffline(true);

  await choose(page, 'Lots');
  await press(page, 'New lot');
  await press(page, 'Crop');
  await page.getByRole('searchbox').fill('Chana');
  await page.getByRole('dialog').getByText('Chana', { exact: true }).first().click();
  await press(page, 'Set your charges');
  for (const [name, rate] of Object.entries({ Commission: '2', 'Mandi fee': '1', Hammali: '10' })) {
    await press(page, name);
    await field(page, 'Charge').fill(rate);
  }
  await press(page, 'Use these charges');
  await field(page, 'Farmer').click();

  for (const [index, lot] of lots.entries()) {
    await expect(field(page, 'Farmer')).toBeFocused();
    const bagWeight = index === 0 ? '50\n\n' : '';
    const buyer = index < buyers.length ? lot.buyer : `${lot.buyer.slice(0, 3)}\n`;
    await page.keyboard.insertText(lot.farmer);
    await page.keyboard.type(`\n${lot.bags}\n${bagWeight}${lot.rate}\n${buyer}\n`);
    await expect(page.getByText(new RegExp(`^Lot [A-Z]*${index + 1}/.* saved$`))).toBeVisible();
  }
  await expectAccessible(page);
  await press(page, 'Back');

  await page.getByRole('row', { name: lots[0].farmer }).click();
  await press(page, 'Advance and payment');
  await field(page, 'Paid now').fill(String(paid));
  await choose(page, 'Cash');
  await press(page, 'Put on the slip');
  await press(page, 'Back');

  await press(page, 'Slips');
  const slips = await printPapers(page, '80 mm');
  expect(slips.pages).toEqual(lots.map((lot) => expect.stringMatching(`${lot.farmer}[^]*${rupees(slipOf(lot))}`)));
  await tapInSheet(page, 'Close');
  await press(page, 'Bills');
  const bills = await printPapers(page);
  expect(bills.pages).toEqual(buyers.map((name) => expect.stringMatching(`${name}[^]*${rupees(billOf(name))}`)));
  await tapInSheet(page, 'Close');

  await choose(page, 'Parties');
  await press(page, 'Day book');
  await press(page, 'Count cash and close the day');
  await field(page, 'Cash counted').fill(String(float.amount - paid));
  await press(page, 'Close the day');
  await expect(page.getByText('Closed with ₹30,000 counted')).toBeVisible();
  expect((await owner.get('/lots')).items).toEqual([]);
  await page.context().setOffline(false);

  const desk = await open({ user: owner, path: 'books/day' });
  await expect(desk.getByText('Closed with ₹30,000 counted')).toBeVisible();
  await desk.goto('books?view=lots');
  await expect(desk.getByTestId('day-totals')).toHaveText(
    `25 lots · ${bags} bags, ${bags / 2} qtlValue of goods${rupees(value)}` +
      `Commission${rupees(value / 50)}Held for others${rupees(value / 100 + 10 * bags)}`,
  );
  await expectAccessible(desk);

  const expected = {
    ...Object.fromEntries(buyers.map((name) => [name, billOf(name)])),
    ...Object.fromEntries(lots.map((lot, index) => [lot.farmer, (index === 0 ? paid : 0) - slipOf(lot)])),
    ...{ Commission: -value / 50, 'Mandi fee': -value / 100, Hammali: -10 * bags },
    ...{ Partner: -float.amount, Cash: float.amount - paid },
  };
  expect(await balancesOf(owner)).toEqual(expected);
  const xml = await owner.get(`/ledger/tally.xml?from=${server.today()}&to=${server.today()}`);
  const { vouchers, balances } = readTally(String(xml));
  expect([vouchers.length, balances]).toEqual([lots.length + 1, expected]);
});

test('on a phone a lot takes four taps; one is split, repays an advance and has its rest priced later', async ({
  server,
  open,
}) => {
  const agent = await server.addUser({ roleType: 'commission_agent' });
  const loan = { type: 'payment_out', partyName: 'Borrower', amount: 50_000, paymentMode: 'cash' };
  await agent.post('/ledger', { ...loan, id: randomUUID(), date: addDays(server.today(), -120) });
  await agent.post('/lots', {
    id: randomUUID(),
    date: addDays(server.today(), -1),
    farmerName: 'Grower',
    commodityId: await commodityId(agent, 'Chana'),
    unit: 'quintal',
    sales: [{ buyerName: 'Mill', bags: 5, kgPerBag: 100, quantity: 5 }],
    charges: [
      { name: 'Mandi fee', basis: 'percent', rate: 1, borneBy: 'buyer', isIncome: false },
      { name: 'Hammali', basis: 'per_bag', rate: 10, borneBy: 'farmer', isIncome: false },
    ],
  });
  const page = await open({ user: agent, path: 'books?view=lots' });
  await press(page, /^Grower.*No rate yet/);
  await press(page, 'Enter the rate');
  await expect(field(page, 'Rate')).toBeFocused();
  await page.keyboard.type('6000\n\n');
  await press(page, 'New lot');

  await page.getByRole('button', { name: 'Grower', exact: true }).first().click();
  await page.keyboard.type('10\n7000');
  await press(page, 'Mill');
  await press(page, 'Save, next lot');
  await expect(field(page, 'Farmer')).toHaveValue('');

  await page.keyboard.type('bor\n40\n7000\nm\n');
  await press(page, 'Another buyer');
  await page.keyboard.type('8');
  await field(page, 'Rate').clear();
  await press(page, 'Advance and payment');
  await field(page, 'Interest rate').fill('1.5');
  await press(page, 'All ₹2,26,600');
  await choose(page, 'Cash');
  await expectAccessible(page);
  await press(page, 'Put on the slip');
  await press(page, 'Save lot');
  await press(page, 'Farmer’s slip');
  await expect(page.getByTestId('message')).toContainText(/₹50,000.*1.5% a month.*₹3,000.*₹2,26,600/s);

  const booked = { Mill: 383_800, Grower: -99_850, Cash: -276_600, Interest: -3000, 'Mandi fee': -3800, Hammali: -550 };
  await expect.poll(() => balancesOf(agent)).toEqual(booked);
  expect((await agent.get(`/lots?from=${server.today()}`)).items).toMatchObject([
    { farmerName: 'Borrower', value: 0, sales: [{ quantity: 8 }] },
    { payable: 226_600 },
    { value: 70_000 },
    { value: 30_000, weighedOn: addDays(server.today(), -1) },
  ]);

  await page.goto('books/mandi-fee');
  await expect(group(page, 'Collected in this period')).toContainText('₹3,800');
  await press(page, 'Pay it over');
  await press(page, 'Save payment');
  await expect(group(page, 'Still to pay, in all')).toContainText('₹0');
});

test('in the lot calculator the quantity follows the bags and the tare, and the rate follows the unit', async ({
  server,
  open,
}) => {
  const user = await server.addUser({ roleType: 'trader' });
  const charges = [{ name: 'Cartage', basis: 'fixed', rate: 500, effect: 'add' }];
  const lot = { bags: 100, quantity: 49.5, unit: 'quintal', pricePerUnit: 5850, charges };
  const sale = { type: 'sale', partyName: 'Mill', date: '2026-05-01', amount: 290_075, lot };
  const { id } = await user.post('/ledger', { ...sale, id: randomUUID() });
  const page = await open({ user, path: `books/entry?entryId=${id}` });

  await press(page, 'Change the lot');
  await field(page, 'Bags').fill('120');
  await expect(field(page, 'Quantity')).toHaveValue('59.4');
  await press(page, /^Unit/);
  await page
    .getByRole('dialog')
    .last()
    .getByText(/^k(ilo)?g(ram)?$/i)
    .click();
  await expect(field(page, 'Quantity')).toHaveValue('5940');
  await expect(field(page, 'Rate')).toHaveValue('58.5');

  await page.getByRole('checkbox', { name: 'Gross and tare' }).click();
  await field(page, 'Gross kg').fill('9100');
  await field(page, 'Tare kg').fill('3100');
  await press(page, 'Use ₹3,51,500');
  await choose(page, 'Purchase');
  await press(page, 'Save entry');
  await expect
    .poll(async () => (await user.get('/ledger')).items)
    .toMatchObject([{ amount: 351_000, lot: { quantity: 6000, tareKg: 3100, charges: [] } }]);
});
