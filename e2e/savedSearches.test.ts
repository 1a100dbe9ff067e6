import { postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';

test('an empty Market saves its search, which then alerts, opens and is removed', async ({ open, server }) => {
  const [seller, user] = [await server.addUser(), await server.addUser()];
  const page = await open({ user, path: 'market', size: 'small' });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await page.getByRole('searchbox').pressSequentially('maize');
  await button('Tell me when there is one').click();
  await expect(page.getByRole('switch', { name: 'Alert me to new trades like these' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('searchbox').clear();

  await postTrade(seller, { commodity: 'Maize', pricePerUnit: 2100 });
  await postTrade(seller);
  await button(/^Alerts/).click();
  await expect(button(/Maize for sale: ₹2,100\/qtl/)).toBeVisible({ timeout: 15_000 });

  await page.goBack();
  await button('Watchlist').click();
  await button(/^Saved searches/).click();
  await button(/^“maize”/).click();
  await expect(page.getByRole('searchbox')).toHaveValue('maize');
  await expect(button(/₹.*Open/)).toHaveText([/Maize/]);

  await page.goto('saved-searches');
  await button('Remove the search for “maize”').click();
  await expect(page.getByRole('main')).toContainText('No saved searches');
});

test('a screen that opens the Market on a commodity leaves the last search behind', async ({ open, server }) => {
  const [seller, user] = [await server.addUser(), await server.addUser()];
  const [gone] = [await postTrade(seller), await postTrade(seller, { variety: 'Yellow' })];
  await user.post(`/trades/${gone.id}/offers`, { price: 5500 });
  await seller.post(`/trades/${gone.id}/close`);
  const page = await open({ user, path: 'market' });

  await page.getByRole('searchbox').fill('wheat');
  await page.getByRole('radio', { name: /^My deals/ }).click();
  await page.getByText('Past', { exact: true }).click();
  await page.getByRole('button', { name: /^Mustard/ }).click();
  await page
    .getByRole('button', { name: /₹5,500/ })
    .or(page.getByRole('log'))
    .first()
    .click();
  await page.getByRole('button', { name: 'See similar trades' }).click();
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(page.getByRole('button', { name: /Yellow/ })).toBeVisible();
});
