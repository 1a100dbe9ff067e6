import type { Page } from '@playwright/test';

import { addDays } from '@tarazu/domain/days';
import { addMandi, loadPrices, priceRow } from '@tarazu/server/test/prices';
import { commodityId, postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('each kind of page is accessible and whole in one request, and a price is kept through sign-up', async ({
  open,
  server,
}) => {
  const analyst = await server.addUser({ staffRole: 'analyst' });
  const soybean = await commodityId(analyst, 'Soybean');
  const dewas = await addMandi(server, { name: 'Dewas', nameHi: 'देवास', district: 'Dewas' });
  await loadPrices(
    server,
    [7161, 7100].map((price, age) => priceRow(soybean, dewas, addDays(server.today(), -age), price)),
  );
  const post = await analyst.post('/news', {
    category: 'updates',
    language: 'en',
    title: 'Rain',
    body: '| a |\n|-|\n| 1 |',
  });
  const { url } = await analyst.put(`/trades/${(await postTrade(analyst)).id}/link`);

  const page = await open({ path: 'icon.svg', size: 'small' });
  await page.goto('/en/');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  const state = 'mandi/madhya-pradesh';
  const paths = [
    'crops',
    'crop/soybean',
    'crop/soybean/madhya-pradesh',
    state,
    `${state}/dewas`,
    `${state}/dewas/soybean`,
    'news',
    `news/rain-${post.id}`,
    url.split('/en/')[1],
    'search?q=dewas',
    '',
  ];
  for (const [index, path] of paths.entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? 'light' : 'dark' });
    await page.goto(`/hi/${path}`);
    await expectAccessible(page);
    expect(await page.evaluate('document.documentElement.scrollWidth - innerWidth'), path).toBeLessThanOrEqual(0);
  }
  expect(requests).toHaveLength(paths.length);

  await page.getByRole('searchbox').fill('dewas soya');
  await button(page, 'खोजें').click();
  await page.getByRole('link', { name: /₹7,161/ }).click();
  await page.getByRole('link', { name: 'तराज़ू में इस भाव पर नज़र रखें' }).click();

  await page.getByLabel('मोबाइल नंबर या ईमेल').fill('9876543210');
  await button(page, 'कोड भेजें').click();
  await expect(page.getByText('+91 98765 43210')).toBeVisible();
  await page.getByLabel('6 अंकों का कोड').fill(server.inbox.codeFor('+919876543210'));
  await page.getByLabel('आपका या फ़र्म का नाम').fill('नमूना किसान');
  await page.getByRole('radio', { name: 'किसान' }).click();
  for (const [field, choice] of Object.entries({ राज्य: 'मध्य प्रदेश', ज़िला: 'देवास' })) {
    await button(page, field).click();
    await page.getByRole('searchbox').fill(choice);
    await button(page, new RegExp(`^${choice}`)).click();
  }
  await page.getByRole('checkbox').click();
  for (const step of ['आगे बढ़ें', 'बाद में']) await button(page, step).click();
  await expect(page.getByText('₹7,161').filter({ visible: true }).first()).toBeVisible();
  expect(page.url()).toContain(`/app/commodities/${soybean}?mandiId=${dewas}`);
});

test('a poster shares a trade, its reader lands on the offer form, and the link is taken back', async ({
  open,
  server,
}) => {
  const poster = await server.addUser({ staffRole: 'admin' });
  const page = await open({ user: poster, path: `trades/${(await postTrade(poster)).id}` });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  for (const name of [/^More/, 'Share', 'Share public link']) await button(page, name).click();
  await expect(button(page, 'Share public link')).toBeHidden();
  const link = new URL((await page.evaluate(() => navigator.clipboard.readText())).split('\n').at(-1)!).pathname;

  const reader = await open({ user: await server.addUser(), path: 'icon.svg' });
  await reader.goto(link);
  await reader.getByRole('link', { name: 'Make offer' }).click();
  await expect(reader.getByRole('dialog').getByLabel(/price/i).first()).toBeVisible();

  for (const name of [/^More/, 'Share']) await button(page, name).click();
  await expect(button(page, 'Take link back')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Take link back').click();
  await expect(page.getByText('The link no longer opens')).toBeVisible();
  expect((await server.visitor.request('GET', link)).status).toBe(404);

  await page.goto('staff/public-pages');
  await page.getByRole('switch').click();
  await expect(page.getByText('Every link asks for sign-in')).toBeVisible();
  expect((await server.visitor.request('GET', '/en/')).status).toBe(404);
});

test("a mandi's rates are shared as a current picture, with its page's link", async ({ open, server }) => {
  const user = await server.addUser();
  const dewas = await addMandi(server, { name: 'Dewas', district: 'Dewas' });
  const crops = await Promise.all(['Soybean', 'Wheat'].map((name) => commodityId(user, name)));
  await loadPrices(
    server,
    crops.map((crop) => priceRow(crop, dewas, server.today(), 3000)),
  );
  const page = await open({ user, path: `mandis/${dewas}` });
  await button(page, 'Share rates').click();
  await expect(page.getByText(/\/en\/mandi\/madhya-pradesh\/dewas$/).first()).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share picture').click()]);
  const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');

  const picture = page.locator('img[src^="data:image/png"]');
  const first = await picture.getAttribute('src');
  await loadPrices(server, [priceRow(crops[0], dewas, server.today(), 3100)]);
  await expect(page.getByRole('dialog')).toContainText('₹3,100');
  await expect.poll(async () => (await picture.getAttribute('src')) === first, 'the old picture').toBe(false);
});
