import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name });

test('pasted rates have their mandi and day confirmed, and are previewed and saved', async ({ server, open }) => {
  const admin = await server.addUser({ staffRole: 'admin' });
  await admin.post('/mandis', { name: 'Kota', state: 'Rajasthan', district: 'Kota' });
  const page = await open({ user: admin, path: 'staff/imports', size: 'small' });
  await button(page, 'Paste rates').click();
  await page.getByRole('textbox', { name: 'Rate message' }).fill('Kota mandi 24/07/2026\nCrop | Modal\nWheat | 2650');
  await button(page, 'Show preview').click();
  await expect(button(page, /^Mandi/)).toContainText('Kota');
  await button(page, 'Continue').click();
  await expect(page.getByText('1 row has no min or max')).toBeVisible();
  await button(page, 'Save 1 row').click();
  await expect(page.getByText('1 row was saved')).toBeVisible();
  expect((await admin.get('/prices')).items).toMatchObject([{ date: '2026-07-24', minPrice: 2650, maxPrice: 2650 }]);
});

test('a list of parties is asked for its columns and side, shows its totals, and is undone', async ({
  server,
  open,
}) => {
  const user = await server.addUser();
  const page = await open({ user, path: 'books/import', size: 'small', theme: 'dark' });
  const address = page.url();
  const balances = async () => (await user.get('/ledger/parties')).items.map(({ balance }) => balance);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
  const buffer = Buffer.from('\ufeff"Sample Buyer",-118000.50\n"Sample Mill",-2000\n"Demo Supplier",30000', 'utf16le');
  await chooser.setFiles({ name: 'GrpSum.txt', mimeType: 'text/plain', buffer });
  await button(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: 'You will get it' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByRole('main')).toContainText('₹1,20,000.50');
  await button(page, 'Add 3 parties').click();
  await expect.poll(balances).toEqual([-30_000, 118_000.5, 2000]);

  await page.goto(address);
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect.poll(balances).toEqual([]);
});
