import { addDays, MS_PER_DAY } from '@tarazu/domain/days';
import { createMandi, findCommodityByName } from '@tarazu/server/features/catalogue';
import { loadPrices, priceRow } from '@tarazu/server/test/prices';
import { expect, expectAccessible, test } from './support';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

async function loadWheat(server) {
  const wheat = (await findCommodityByName(server.platform.db, 'Wheat')).id;
  const mandi = async (name) =>
    (await createMandi(server.platform, { name, state: 'Madhya Pradesh', district: name })).id;
  const [dewas, indore] = [await mandi('Dewas'), await mandi('Indore')];
  const row = (mandiId, variety, rupees, daysAgo = 0) =>
    priceRow(wheat, mandiId, addDays(server.today(), -daysAgo), rupees, { variety });
  await loadPrices(server, [
    row(dewas, 'Lokwan', 2851, 7),
    row(dewas, 'Lokwan', 2997),
    row(indore, 'Lokwan', 2900),
    row(indore, 'Sharbati', 5005),
  ]);
  return { wheat, dewas, row };
}

test('a farmer picks his mandi and crop, sees them first, and can search and open them offline', async ({
  server,
  open,
}) => {
  const { wheat } = await loadWheat(server);
  const analyst = await server.addUser({ staffRole: 'analyst' });
  await analyst.post('/support-prices', {
    commodityId: wheat,
    season: 'Rabi',
    effectiveFrom: '2026-04-01',
    price: 2585,
  });
  const page = await open({ user: await server.addUser({ district: 'Dewas' }), serviceWorker: true });
  const rows = page.getByTestId('price-row');

  await button(page, 'Choose your crops to see them first').click();
  for (const name of ['Dewas', 'Wheat']) await page.getByRole('checkbox', { name, exact: true }).click();
  await expectAccessible(page);
  await button(page, 'See my prices').click();
  await expect(page.getByTestId('crop-head')).toContainText(
    'Lokwan at Dewas is ₹146 more than last week and ₹412 above the MSP.',
  );
  await expect(rows).toHaveText([/^Dewas · Lokwan₹2,997Your mandi/, /^Indore · Lokwan.*~36\skm/, /Sharbati/]);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('searchbox').fill('शरबती indore');
  await expect(rows).toHaveText([/Sharbati.*₹5,005/]);
  await page.getByRole('searchbox').fill('sarbati');
  await expect(page.getByText(/“sarbati”/)).toBeVisible();
  await page.getByRole('searchbox').fill('dewas mandi me gehun ka bhav');
  await expect(rows).toHaveText([/Lokwan/]);
  await rows.click();
  await expect(page.getByText('+5.12%')).toBeVisible();
  await expect(page.getByTestId('readout')).toContainText('₹2,997');
  await expect(page.getByRole('table', { name: 'Price history' })).toContainText('₹2,851');

  await button(page, 'Where to sell').click();
  await expect(page.getByTestId('ranked-mandi')).toHaveText([/^Dewas.*₹2,997/, /^Indore.*₹2,900/]);
});

test('an open list takes in a new price, says when it cannot, and knows when the day has changed', async ({
  server,
  open,
}) => {
  const { wheat, dewas, row } = await loadWheat(server);
  const user = await server.addUser({ district: 'Dewas' });
  await user.post('/price-pins', { commodityId: wheat, mandiId: dewas });
  const page = await open({ user });
  const first = page.getByTestId('price-row').first();
  await expect(first).toHaveText(/₹2,997.*Today/);

  await loadPrices(server, [row(dewas, 'Lokwan', 3050)]);
  await expect(first).toContainText('₹3,050');
  await expect(page.getByTestId('pin')).toContainText('₹3,050');

  await page.route('**/{batch,prices/latest}?*', (route) =>
    route.request().url().includes('q=')
      ? undefined
      : route.fulfill({ status: 500, json: { code: 'server_fault', message: 'Fault' } }),
  );
  await button(page, /^More/).click();
  await button(page, 'Refresh').click();
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await page.getByRole('searchbox').fill('wheat');
  await expect(page.getByText('This is taking longer than usual')).toBeVisible();

  await page.clock.setFixedTime(Date.now() + MS_PER_DAY);
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expect(first).toContainText('Yesterday');
});
