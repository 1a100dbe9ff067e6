import { addDays } from '@tarazu/domain/days';
import { createMandi } from '@tarazu/server/features/catalogue';
import { loadPrices, priceRow } from '@tarazu/server/test/prices';
import { commodityId, makeOffer, postTrade } from '@tarazu/server/test/trades';
import { expect, test } from './support';
import { watchApiRequests } from './support/browser';
import { chartOn } from './support/chart';

async function addGrower(server) {
  const user = await server.addUser({ district: 'Dewas' });
  const wheat = await commodityId(user, 'Wheat');
  const { id } = await createMandi(server.platform, { name: 'Dewas', state: 'Madhya Pradesh', district: 'Dewas' });
  const row = (rupees: number, daysAgo = 0) => priceRow(wheat, id, addDays(server.today(), -daysAgo), rupees);
  // The news of these prices must pass before the app opens, or it would rightly fetch them again.
  const socket = await user.socket();
  await loadPrices(server, [row(2400, 2), row(2500, 1)]);
  await socket.next('prices.changed');
  socket.close();
  await user.put('/price-home', { mandiId: id, commodityIds: [wheat] });
  return { user, row };
}

test('a first and a later start make four requests, and an idle app one a minute', async ({ server, open }) => {
  const { user } = await addGrower(server);
  await user.post('/ledger/parties', { id: crypto.randomUUID(), name: 'Ramesh' });
  const page = await open({ user, path: 'icon.svg' });
  await page.clock.install();
  const requests = watchApiRequests(page);
  const paths = () => requests.map((request) => new URL(request.url()).pathname).sort();

  // The first start makes the device known, and the second has a push to acknowledge.
  for (const [visit, pushes] of [
    [1, '/pushes/collect'],
    [2, '/pushes/received'],
  ]) {
    await makeOffer(await server.addUser(), await postTrade(user));
    requests.length = 0;
    await page.goto('');
    await expect(page.getByTestId('crop-head')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Market' })).toContainText(String(visit));
    await expect(page.getByRole('button', { name: /^Alerts/ })).toContainText(String(visit));

    const start = ['/batch', '/batch', '/ledger/sync', pushes];
    await expect.poll(paths).toEqual(start);
    const reply = await requests.find((request) => request.url().includes('commodity-list'))!.response();
    expect((await reply!.text()).includes('Turmeric'), 'the commodities were sent').toBe(visit === 1);
    await page.clock.runFor(65_000);
    await expect.poll(paths).toEqual([...start, '/health'].sort());
    await page.goto('icon.svg');
  }
});

test('an open chart takes in a new price, as does the list behind it', async ({ server, open }) => {
  const { user, row } = await addGrower(server);
  const page = await open({ user });
  await page.getByTestId('price-row').click();
  await expect(chartOn(page)).toHaveAccessibleName(/with 2 days of prices/);

  await loadPrices(server, [row(2650)]);
  await expect(chartOn(page)).toHaveAccessibleName(/with 3 days of prices.*₹2,650/);
  await page.goBack();
  await expect(page.getByTestId('price-row')).toContainText('₹2,650');
});
