import { addDays } from '@tarazu/domain/days';
import { formatDay } from '@tarazu/domain/format';
import { createMandi, findCommodityByName } from '@tarazu/server/features/catalogue';
import { loadPrices, priceRow } from '@tarazu/server/test/prices';
import { expect, expectAccessible, test } from './support';

const commodityId = async (server, name) => (await findCommodityByName(server.platform.db, name)).id;
const mandiId = async (server, name, district = name, state = 'Madhya Pradesh') =>
  (await createMandi(server.platform, { name, state, district })).id;

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const box = (scope, name) => scope.getByRole('textbox', { name, exact: true });

async function choose(page, picker, option) {
  await button(page, new RegExp(`^${picker}(:|$)`)).click();
  const sheet = page.getByRole('dialog', { name: picker, exact: true });
  await sheet.getByRole('searchbox').fill(option);
  await sheet.getByText(option, { exact: true }).first().click();
  await expect(sheet).toBeHidden();
}

async function enter(page, [min, modal, max]) {
  await box(page, 'Min').fill(min);
  await box(page, 'Modal').fill(modal);
  await box(page, 'Max').fill(max);
  await button(page, 'Save price').click();
}

/** Soybean in three mandis and chana in one. Kota last reported yesterday. */
async function loadMarket(server) {
  const [soybean, chana] = [await commodityId(server, 'Soybean'), await commodityId(server, 'Chana')];
  const [indore, dewas] = [await mandiId(server, 'Indore'), await mandiId(server, 'Dewas')];
  const kota = await mandiId(server, 'Kota', 'Kota', 'Rajasthan');
  const [today, yesterday] = [server.today(), addDays(server.today(), -1)];
  await loadPrices(server, [
    priceRow(soybean, indore, yesterday, 4530),
    priceRow(soybean, indore, today, 4580),
    priceRow(soybean, dewas, today, 4650),
    priceRow(soybean, kota, yesterday, 4400),
    priceRow(chana, indore, today, 6000, { variety: 'Desi' }),
  ]);
  return { soybean, indore, today, yesterday };
}

test('check 1 and check 2: an analyst enters a price, a wrong one is refused, and a user sees the row', async ({
  server,
  open,
}) => {
  await mandiId(server, 'Indore');
  const analyst = await open({ user: await server.addUser({ staffRole: 'analyst' }) });
  await expect(analyst.getByText('No prices for this date')).toBeVisible();
  await button(analyst, 'Enter prices').click();
  await choose(analyst, 'Mandi', 'Indore');
  await choose(analyst, 'Commodity', 'Wheat');

  await enter(analyst, ['', '2500', '2400']);
  await expect(analyst.getByText('Modal must be between min and max')).toBeVisible();
  await expect(box(analyst, 'Modal')).toHaveValue('2500');
  await expectAccessible(analyst);

  await enter(analyst, ['2,200', '2300', '2400']);
  await expect(analyst.getByTestId('recent-entry')).toContainText('₹2,300');
  await expect(box(analyst, 'Modal')).toHaveValue('');

  const reader = await open({ user: await server.addUser() });
  await expect(reader.getByTestId('price-row')).toHaveText(/Wheat · Indore₹2,300.*Today · ₹2,200–₹2,400—/);

  await test.step('an implausible price is asked about, and can be undone', async () => {
    await enter(analyst, ['22', '23', '24']);
    await expect(analyst.getByText('₹23 is very far from the usual ₹2,300')).toBeVisible();
    await button(analyst, 'Save anyway').click();
    await button(analyst, 'Undo Wheat · Indore, ₹23/qtl').click();
    await button(analyst, 'Undo entry').click();
    await expect(analyst.getByTestId('recent-entry')).toContainText('₹2,300');
  });
});

test("an analyst types a mandi's usual prices in a row, and a season's support price", async ({ server, open }) => {
  const { soybean } = await loadMarket(server);
  const user = await server.addUser({ staffRole: 'analyst' });
  const page = await open({ user, path: 'staff/prices' });
  await choose(page, 'Mandi', 'Kota');
  await button(page, 'Soybean').click();
  await expect(page.getByText('Last modal: ₹4,400/qtl · Yesterday')).toBeVisible();
  for (const [name, figure] of Object.entries({ Min: '4300', Modal: '4450', Max: '4500' })) {
    await expect(box(page, name)).toBeFocused();
    await page.keyboard.type(`${figure}\n`);
  }
  await expect(page.getByTestId('recent-entry')).toContainText('₹4,450');
  await expect(page.getByText('Still to enter')).toBeHidden();

  await page.goto('staff/support-prices');
  await button(page, 'Add a support price').click();
  await choose(page, 'Commodity', 'Soybean');
  await box(page, 'Season').fill('Kharif');
  await box(page, 'Support price').fill('5328');
  await button(page, 'Save').click();
  await expect(page.getByText('₹5,328')).toBeVisible();
  expect((await user.get(`/commodities/${soybean}/summary`)).msp).toMatchObject({ season: 'Kharif', price: 5328 });
});

test('prices are searched, filtered, shared, and there offline with the filters remembered', async ({
  server,
  open,
}) => {
  const { soybean, indore, today, yesterday } = await loadMarket(server);
  const user = await server.addUser();
  await user.post('/price-pins', { commodityId: soybean, mandiId: indore });
  const page = await open({ user, serviceWorker: true });
  const rows = page.getByTestId('price-row');
  await expect(rows).toHaveText([/Chana · Desi/, /Indore.*\+₹50/, /Dewas.*~36\skm/, /Kota.*Yesterday/]);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('kotaa');
  await expect(rows).toHaveText([/Kota/]);
  await expect(page.getByText('No exact match for “kotaa”')).toBeVisible();
  await button(page, 'Clear').click();

  await button(page, 'Date').click();
  await button(page, 'Previous month').click();
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
  await expect(page.getByText('No prices for this date')).toBeVisible();
  await button(page, 'Show latest prices').click();

  await choose(page, 'Commodity', 'Soybean');
  await expect(rows).toHaveCount(3);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, /^More/).click();
  await button(page, 'Share rates').click();
  await expect(button(page, 'Share picture')).toBeEnabled();
  await button(page, 'Share text').click();
  await expect
    .poll(async () => (await page.evaluate(() => navigator.clipboard.readText())).split('\n'))
    .toEqual([
      `*Mandi rates, ${formatDay(today, 'en')}*`,
      'Modal price per quintal',
      '',
      '*Soybean*',
      'Indore: ₹4,580 (+₹50)',
      'Dewas: ₹4,650',
      `Kota: ₹4,400 · ${formatDay(yesterday, 'en')}`,
      '',
      expect.stringMatching(/^Latest rates on Tarazu: http.*\/en\/mandi\/madhya-pradesh\/indore\/soybean$/),
    ]);

  await test.step('the remembered filter does not hide what is typed, and returns afterwards', async () => {
    await page.getByRole('searchbox').fill('चना');
    await expect(rows).toHaveText([/Chana/]);
    await button(page, 'Clear').click();
    await expect(rows).toHaveCount(3);
  });

  await choose(page, 'State', 'Madhya Pradesh');
  await expect(rows).toHaveCount(2);
  await page.context().setOffline(true);
  await page.reload();
  await expect(rows).toHaveText([/^Indore/, /^Dewas/]);
  await expect(page.getByTestId('pin')).toContainText('₹4,580');
  await expect(page.getByText(/^As of .* today/)).toBeVisible();
  await expect(page.getByText('No connection')).toBeVisible();
});

test('a farmer pins a price, sets an alert on it, and finds where to sell', async ({ server, open }) => {
  const { soybean, indore, today } = await loadMarket(server);
  const page = await open({ user: await server.addUser({ roleType: 'farmer' }) });
  await page.getByTestId('price-row').filter({ hasText: '₹4,580' }).click();
  await button(page, 'Pin').click();
  await expect(button(page, 'Unpin')).toBeVisible();
  await button(page, 'Set alert').click();
  await box(page, 'Price').fill('4,800');
  await button(page.getByRole('dialog'), 'Set alert').click();
  await expect(button(page, '1 alert')).toBeVisible();

  await button(page, 'Where to sell').click();
  await box(page, 'Quantity').fill('30');
  const ranked = page.getByTestId('ranked-mandi');
  await expect(ranked).toHaveText([/^Indore.*₹4,555/, /^Dewas.*₹4,650/]);
  await expect(page.getByText('Most in hand')).toBeHidden();
  await box(page, 'Freight per km').fill('100');
  await expect(ranked).toHaveText([/^Indore.*₹1,36,650Most in hand/, /^Dewas.*₹1,35,900₹750 less/]);
  await ranked.last().click();
  await box(page, 'Freight to this mandi').fill('1500');
  await button(page, 'Save').click();
  await expect(ranked.first()).toHaveText(/^Dewas.*₹1,38,000/);

  await loadPrices(server, [priceRow(soybean, indore, today, 4850)]);
  await page.goto('prices');
  await expect(page.getByTestId('pin')).toContainText('₹4,850');
  await expect(page.getByTestId('trend-line').locator('polyline')).toHaveAttribute('points', /^\S+ \S+$/);
  await button(page, /^Alerts/).click();
  await page.getByText('Indore Soybean rose to ₹4,850').last().click();
  await expect(button(page, 'Unpin')).toBeVisible();

  await page.goto('price-alerts');
  await button(page, 'Remove the alert at ₹4,800').click();
  await expect(page.getByText('No price alerts yet')).toBeVisible();
});
