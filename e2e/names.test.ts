import { fileForm, priceFile } from '@tarazu/server/test/imports';
import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name });

test('an unknown name reaches an admin, who adds it, corrects its Hindi and takes a join back', async ({
  server,
  open,
}) => {
  const admin = await server.addUser({ staffRole: 'admin' });
  const analyst = await server.addUser({ staffRole: 'analyst' });
  const rows = [
    { mandi: 'Bagli', district: 'Dewas' },
    { mandi: 'Bagli', district: 'Ujjain', date: '26/04/2025' },
    { mandi: 'Depalpur' },
  ];
  const { importId } = await analyst.post('/prices/bulk', fileForm(priceFile(rows)));
  const desk = await open({ user: analyst, path: `staff/imports/${importId}` });
  await button(desk, 'Send the unknown names to an admin').click();
  await expect(button(desk, 'Sent to the admins')).toBeDisabled();

  const page = await open({ user: admin, path: (await admin.get('/alerts')).items[0].link.slice(1) });
  await button(page, 'Add the unknown names and load their rows').click();
  await button(page, 'Save 1 row').click();
  await expect(page.getByText('1 row was saved.')).toBeVisible();

  await page.goto('staff/hindi-names');
  await page.getByRole('textbox', { name: 'Depalpur' }).fill('देपालपुर');
  await expectAccessible(page);
  await button(page, 'Save 1 name').click();
  await expect(page.getByText('Names saved')).toBeVisible();

  await page.goto('staff/mandis/joins');
  await button(page, 'Separate: Bagli').click();
  await button(page.getByRole('dialog'), 'Separate').click();
  await expect(page.getByText('No joins here')).toBeVisible();
  expect((await admin.get('/mandis')).items).toMatchObject([
    { district: 'Dewas' },
    { district: 'Ujjain' },
    { nameHi: 'देपालपुर' },
  ]);
});
