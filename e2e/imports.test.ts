import { readFile } from 'node:fs/promises';

import { addDays } from '@tarazu/domain/days';
import { fileForm, priceFile } from '@tarazu/server/test/imports';
import { expect, expectAccessible, test } from './support';

async function upload(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function pick(page, field, option) {
  await page.getByRole('button', { name: new RegExp(`^${field}(:|$)`) }).click();
  await page.getByRole('dialog').getByRole('textbox').or(page.getByRole('dialog').getByRole('searchbox')).fill(option);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${option}`) })
    .first()
    .click();
}

const button = (page, name) => page.getByRole('button', { name });
const modals = async (user) =>
  (await user.get('/prices/latest')).items.map((point) => point.modalPrice).sort((a, b) => a - b);

test('an admin previews a file, releases a held row, mends a rejected one, saves and undoes', async ({
  server,
  open,
}) => {
  const admin = await server.addUser({ staffRole: 'admin' });
  const page = await open({ user: admin, path: 'staff/imports', size: 'laptop' });
  await upload(page, 'retail.csv', 'Date,Centre,Commodity,Price\n01-01-2013,Delhi,Potato,12');
  await expect(page.getByText('Missing columns: Min price, Modal price, Max price')).toBeVisible();

  const usual = Array.from({ length: 10 }, (_, index) => ({ mandi: `Yard ${index}` }));
  const odd = [
    { mandi: 'Mhow', modal: 23 },
    { mandi: 'Sanwer', min: 0 },
    { mandi: 'Depalpur', min: 2200, modal: 2500, max: 2400 },
  ];
  await upload(page, 'wheat.csv', priceFile([...usual, ...odd]));
  await expect(page.getByRole('tab', { name: '12 Rejected' })).toBeVisible();
  await page.getByRole('switch', { name: 'Add the unknown names' }).click();
  await page.getByRole('switch', { name: 'Use the modal' }).click();
  await expect(button(page, 'Save 11 rows')).toBeVisible();
  await expect(page.getByRole('row', { name: /^14 Modal must be between min and max/ })).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Download rejected rows').click();
  const rejected = await readFile(await (await download).path(), 'utf8');

  await page.getByRole('tab', { name: '1 Held' }).click();
  await page.getByRole('checkbox', { name: 'Save it anyway' }).click();
  expect(await modals(admin)).toEqual([]);
  await expect(button(page, 'Save 12 rows')).not.toHaveAttribute('aria-busy', 'true');
  await button(page, 'Save 12 rows').click();
  await expect(page.getByText('12 rows were saved.')).toBeVisible();
  expect(await modals(admin)).toEqual([23, ...Array(11).fill(2300)]);

  await button(page, 'Done').click();
  await upload(page, 'mended.csv', rejected.replace('2500', '2350'));
  await page.getByRole('switch', { name: 'Add the unknown names' }).click();
  await expect(button(page, 'Save 1 row')).not.toHaveAttribute('aria-busy', 'true');
  await button(page, 'Save 1 row').click();
  await button(page, 'Done').click();

  await page.getByRole('row', { name: /wheat\.csv.*Saved/ }).click();
  await button(page, 'Undo import').click();
  await button(page.getByRole('dialog'), 'Undo import').click();
  await expect(page.getByText('This import was undone.')).toBeVisible();
  expect(await modals(admin)).toEqual([2350]);
});

test('an analyst on a phone names the columns and matches a name, and the next file needs neither', async ({
  server,
  open,
}) => {
  const admin = await server.addUser({ staffRole: 'admin' });
  await admin.post('/mandis', { name: 'Yeola', state: 'Maharashtra', district: 'Nashik' });
  const page = await open({ user: await server.addUser({ staffRole: 'analyst' }), path: 'staff/imports' });

  await upload(page, 'onion.csv', 'YEOLA (UNHALI),06/01/2020,500,2362,1700');
  await expect(page.getByText('The file has no header row.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose a column for: Date, Mandi')).toBeVisible();
  for (const [index, role] of ['Mandi', 'Date', 'Min price', 'Max price', 'Modal price'].entries())
    await pick(page, `Column ${index + 1}`, role);
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await pick(page, 'Commodity', 'Onion');
  await pick(page, 'State', 'Several states');
  await button(page, 'Continue').click();

  await button(page, '1 name is not in the lists').click();
  await page.getByRole('checkbox', { name: 'Yeola · Nashik, Maharashtra' }).click();
  await page.getByRole('textbox', { name: 'Variety' }).fill('Unhali');
  await expectAccessible(page);
  await button(page, 'Apply 1 choice').click();
  await button(page, 'Save 1 row').click();
  await button(page, 'Done').click();
  expect((await admin.get('/prices/latest')).items).toMatchObject([
    { variety: 'Unhali', date: '2020-01-06', modalPrice: 1700 },
  ]);

  await upload(page, 'next.csv', 'YEOLA (UNHALI),07/01/2020,600,2400,1800');
  await expect(button(page, 'Commodity: Onion')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: '1 New' })).toBeVisible();
});

test('staff see the missing mandis, confirm a held price, mend the lists and merge a duplicate', async ({
  server,
  open,
}) => {
  const admin = await server.addUser({ staffRole: 'admin' });
  const date = addDays(server.today(), -1);
  const rows = [
    ...Array.from({ length: 10 }, (_, index) => ({ variety: `Kind ${index}` })),
    { mandi: 'Indor', modal: 23 },
    { mandi: 'Sanwer' },
    { mandi: 'Sanver', commodity: 'Aloe' },
  ];
  await admin.post('/prices/bulk', fileForm(priceFile(rows.map((row) => ({ ...row, date }))), { createMissing: true }));
  const page = await open({ user: admin, path: 'staff/missing-mandis' });
  await expect(page.getByText('0 of 3 usual mandis have reported')).toBeVisible();

  await page.goto('staff/held-prices');
  await button(page, 'Confirm').click();
  await expect(page.getByText('No prices are waiting')).toBeVisible();
  expect(await modals(admin)).toContain(23);

  await page.goto('staff/commodities');
  await page.getByRole('checkbox', { name: 'Check its Hindi' }).click();
  await button(page, 'Aloe').click();
  await expect(page.getByRole('radio', { name: 'Kg' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Hindi name' }).fill('घृतकुमारी');
  await page.getByRole('textbox', { name: 'Other names' }).fill('Kumari\nGehun');
  await button(page, 'Save').click();
  await expect(page.getByText('“Gehun” is already a name of the commodity Wheat')).toBeVisible();
  await page.getByRole('textbox', { name: 'Other names' }).fill('Kumari');
  await button(page, 'Save').click();
  await expect(page.getByText('Nothing found')).toBeVisible();
  expect((await admin.get('/commodities?q=kumari')).items).toMatchObject([{ name: 'Aloe', nameHi: 'घृतकुमारी' }]);

  await page.getByRole('checkbox', { name: 'Check its Hindi' }).click();
  await button(page, 'Aloe').click();
  await pick(page, 'Merge into another commodity', 'Kalonji');
  await button(page.getByRole('dialog'), 'Merge').click();
  await expect(button(page, 'Add commodity')).toBeVisible();
  await expect(button(page, 'Aloe')).toBeHidden();

  await page.goto('staff/mandis');
  await button(page, 'Add mandi').click();
  await page.getByRole('textbox', { name: 'English name' }).fill('Ramganj');
  await pick(page, 'State', 'Rajasthan');
  await pick(page, 'District', 'Kota');
  await button(page, 'Save').click();
  await expect(button(page, /Ramganj\s*Kota, Rajasthan/)).toBeVisible();

  await button(page, 'Duplicates').click();
  await button(page, 'Keep this: Sanwer').click();
  await button(page.getByRole('dialog'), 'Merge').click();
  await expect(page.getByText('No look-alike names')).toBeVisible();
  expect((await admin.get('/mandis?q=Sanver')).items).toMatchObject([{ name: 'Sanwer' }]);
});
