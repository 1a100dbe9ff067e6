import { foundOrganisation } from '@tarazu/server/test/people';
import { addMandi, loadPrices, priceRow } from '@tarazu/server/test/prices';
import { completeDeal, postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { choose, tap, tapInSheet, tapToDownload } from './support/taps';

test('check 11: Profile has a Corporate Panel entry only while the user is in an organisation', async ({
  server,
  open,
}) => {
  const head = await open({ user: await server.addUser({ name: 'Test Head' }), path: 'profile' });
  await expect(head.getByRole('button', { name: 'Create an organisation' })).toBeVisible();
  await expect(head.getByText('Corporate Panel')).toHaveCount(0);

  await tap(head, 'Create an organisation');
  await head.getByLabel('Name of the organisation').fill('Test Feeds');
  await head.getByLabel('GST number').fill('27AAPFU0939F1ZW');
  await tap(head, 'Create an organisation');
  await expect(head.getByRole('alert')).toContainText('This GST number has a mistake');
  await head.getByLabel('GST number').fill('27aapfu0939f1zv');
  await tap(head, 'Create an organisation');
  await expect(head.getByText('GST 27AAPFU0939F1ZV (self-declared)')).toBeVisible();

  await tap(head, 'Invite');
  await head.getByLabel('Mobile number or e-mail').fill('98765 00011');
  await tapInSheet(head, 'Send invitation');
  await expect(head.getByText('+91 98765 00011')).toBeVisible();

  const buyer = await open({
    user: await server.addUser({ name: 'Test Buyer', contact: '+919876500011' }),
    path: 'profile',
  });
  await tap(buyer, 'See the invitation');
  await tap(buyer, 'Accept');
  await tapInSheet(buyer, 'Join');
  await expect(buyer.getByRole('heading', { name: '2 members' })).toBeVisible();
  await expect(buyer.getByRole('radio')).toHaveText(['Volume', 'Position', 'Trades', 'Members']);

  await expect(head.getByRole('heading', { name: '2 members' })).toBeVisible();
  await tap(head, 'More options');
  await tapInSheet(head, 'Hand over and leave', 'Test Buyer', 'Hand over and leave');
  await expect(head.getByRole('button', { name: 'Create an organisation' })).toBeVisible();
  await expect(head.getByText('Corporate Panel')).toHaveCount(0);

  await tap(buyer, 'Back');
  await tap(buyer, 'Corporate Panel');
  await expect(buyer.getByRole('radio', { name: 'Report' })).toBeVisible();
});

test("an org admin reads the panel, exports its report, and takes over a removed member's trade", async ({
  server,
  open,
}) => {
  const [head, farmer] = [await server.addUser({ name: 'Test Head' }), await server.addUser()];
  const buyer = await server.addUser({ name: '=Test Buyer' });
  await foundOrganisation(head, [buyer]);
  const { commodityId } = await postTrade(buyer, { side: 'buy', quantity: 20, unit: 'tonne', pricePerUnit: 55_000 });
  await loadPrices(server, [priceRow(commodityId, await addMandi(server), server.today(), 5000)]);
  await completeDeal(farmer, buyer, await postTrade(farmer), { price: 4900, quantity: 30 });

  const page = await open({ user: head, path: 'corporate', size: 'laptop', theme: 'dark' });
  await page.getByRole('row', { name: 'Mustard 1 200 qtl' }).click();
  await expect(page.getByRole('row', { name: /Test Buyer.*20 t.*Open/ })).toBeVisible();
  await choose(page, 'Offers made');
  await expect(page.getByRole('row', { name: /Buy Mustard.*30 qtl.*Completed/ })).toBeVisible();

  await choose(page, 'Report');
  await page.getByRole('row', { name: 'Bought Mustard 30 qtl 30 qtl ₹1,47,000 ₹4,900 ₹5,000 −2.00%' }).click();
  await expect(page.getByRole('row', { name: /Test Buyer.*₹4,900/ })).toBeVisible();
  await expectAccessible(page);
  expect(await tapToDownload(page, 'Export CSV')).toContain(
    `Mustard,"'=Test Buyer",Buy,1,Quintal,30,30,147000,4900,5000,-2,1`,
  );

  await choose(page, 'Members');
  await tap(page, /^=Test Buyer$/);
  await tapInSheet(page, 'Remove from the organisation', /^Remove$/);
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();
  await tap(page, 'Test Head (you)');
  await expect(page.getByRole('row', { name: /Test Head.*20 t.*Open/ })).toBeVisible();
});
