import { expect, expectAccessible, test } from './support';

test('an app that is too old is asked to update, and sends its unsent entry afterwards', async ({ server, open }) => {
  const user = await server.addUser();
  const sale = { id: crypto.randomUUID(), partyName: 'Test Mill', type: 'sale', amount: 5000, date: '2026-05-01' };
  await user.post('/ledger', sale);
  const page = await open({ user, path: 'books' });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await button(/^Test Mill/).click();

  server.platform.settings.MIN_APP_VERSION = '999.0.0';
  await button('Gave ₹').click();
  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill('700');
  await button('Save entry').click();
  await expect(button('Update the app')).toBeVisible();
  await expect(button(/^Gave Today/)).toContainText('Pending');
  await expectAccessible(page);

  // The reload stands for the new release, which the server serves.
  page.on('framenavigated', () => (server.platform.settings.MIN_APP_VERSION = '0.1.0'));
  await button('Update the app').click();
  await expect.poll(() => user.get('/ledger/parties')).toMatchObject({ items: [{ balance: 5700 }] });
  await expect(button(/^Gave Today/)).not.toContainText('Pending');
  await expect(button('Update the app')).toBeHidden();
});
