import { makeOffer, postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { choose, tap, tapInSheet } from './support/taps';

test('on day one the console leads an admin to appoint staff, and will not let the last admin go', async ({
  server,
  open,
}) => {
  const admin = await server.addUser({ name: 'Test Admin', staffRole: 'admin' });
  await server.addUser({ name: 'Test Deputy', contact: '+919876500055' });
  const page = await open({ user: admin, path: 'staff', size: 'small' });
  await expect(page.getByText('1 of 7 done')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Appoint an analyst');
  await tap(page, /^Appoint an analyst$/);
  await page.getByRole('dialog').getByRole('textbox').fill('analyst@example.com');
  await tapInSheet(page, 'Appoint an analyst');
  await expect(page.getByRole('button', { name: 'analyst@example.com Analyst' })).toBeVisible();

  await tap(page, 'Test Admin');
  await choose(page, 'Not staff');
  await tapInSheet(page, 'Change role');
  await expect(page.getByRole('alert')).toContainText('Make someone else an admin first');
  await tap(page, 'Back');

  await choose(page, 'All');
  await page.getByRole('searchbox').fill('00055');
  await expect(page.getByRole('button', { name: 'Test Admin' })).toBeHidden();
  await tap(page, 'Test Deputy');
  await choose(page, 'Admin');
  await tapInSheet(page, 'Change role');
  await expect(page.getByRole('radio', { name: 'Admin' })).toBeChecked();

  await tap(page, 'Back');
  await page.getByRole('searchbox').waitFor();
  await tap(page, 'Back');
  await expect(page.getByText('3 of 7 done')).toBeVisible();
});

test('a user reports and blocks a seller, and an admin reads the thread, acts, and is logged', async ({
  server,
  open,
}) => {
  const [seller, buyer] = [await server.addUser({ name: 'Test Seller' }), await server.addUser()];
  const admin = await server.addUser({ name: 'Test Admin', staffRole: 'admin' });
  const trade = await postTrade(seller);
  const { negotiationId } = await makeOffer(buyer, trade);
  await makeOffer(seller, trade, { negotiationId, message: 'Pay half in advance' });

  const phone = await open({ user: buyer, path: `trades/${trade.id}` });
  await tap(phone, 'Report or block');
  await tapInSheet(phone, 'Report this trade');
  await choose(phone, 'Something else');
  await tapInSheet(phone, 'Send report');
  await expect(phone.getByRole('alert')).toHaveText('Say what happened');
  await phone.getByLabel('What happened?').fill('They want an advance');
  await tapInSheet(phone, 'Send report');
  await expect(phone.getByRole('dialog')).toBeHidden();

  await tap(phone, 'Report or block');
  await tapInSheet(phone, 'Block Test Seller', /^Block$/);
  await expect(phone.getByText('You can undo this in Profile')).toBeVisible();
  await phone.goto('profile/blocked');
  await tap(phone, 'Unblock Test Seller');
  await expect(phone.getByText('You have not blocked anyone')).toBeVisible();

  const desk = await open({ user: admin, path: 'staff/reports', size: 'laptop' });
  await desk.getByRole('row', { name: 'Something else Test Seller Mustard' }).click();
  await expect(desk.getByText('They want an advance')).toBeVisible();
  await tap(desk, /^Mustard/);
  await expect(desk.getByText('Pay half in advance')).toBeVisible();
  await tap(desk, 'Back');
  await tap(desk, 'Uphold');
  await desk.getByRole('checkbox', { name: 'Close the trade' }).click();
  await desk.getByRole('checkbox', { name: 'Suspend the user' }).click();
  await tapInSheet(desk, 'Uphold and act');
  await expect(desk.getByText('No reports here')).toBeVisible();
  expect((await seller.request('GET', '/me')).status).toBe(401);

  await desk.goto('staff/log');
  await expect(desk.getByRole('row', { name: 'Test Admin' })).toContainText([
    'Suspended a user',
    'Closed a reported trade',
    'Upheld a report',
    'Read a reported trade’s offers',
  ]);
});
