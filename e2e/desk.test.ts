import { addDays } from '@tarazu/domain/days';
import { fileForm, priceFile } from '@tarazu/server/test/imports';
import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name });

test('a local agent says a unit once, types in it, and marks the yard closed for its readers', async ({
  server,
  open,
}) => {
  const [admin, agent, farmer] = await Promise.all(
    ['admin', 'analyst', 'none'].map((staffRole) => server.addUser({ staffRole })),
  );
  for (const [daysAgo, modal] of [
    [2, 2400],
    [1, 25],
  ]) {
    const date = addDays(server.today(), -daysAgo);
    const rows = ['Indore', 'Mhow'].map((mandi) => ({ mandi, commodity: 'Papaya', date, modal }));
    await admin.post('/prices/bulk', fileForm(priceFile(rows), { createMissing: true }));
  }

  const users = await open({ user: admin, path: `staff/users/${agent.id}` });
  await button(users, 'Limit to a mandi').click();
  await button(users.getByRole('dialog'), /^Mhow/).click();
  await expect(button(users, 'Remove Mhow')).toBeVisible();

  const page = await open({ user: agent, path: 'staff' });
  await button(page, /^Held prices.*1$/).click();
  await button(page, 'Unit').click();
  await button(page, /By the kg.*₹2,500 a quintal/).click();
  await expect(page.getByText('No prices are waiting')).toBeVisible();

  await page.goto('staff/prices');
  await button(page, 'Papaya · Local').click();
  await expect(page.getByText('Last modal: ₹25/kg · Yesterday')).toBeVisible();
  await page.keyboard.type('250\n260\n270\n');
  await expect(page.getByText('₹260 is very far from the usual ₹24.50')).toBeVisible();

  const missing = await open({ user: agent, path: 'staff/missing-mandis' });
  await button(missing, 'Mark Mhow as closed').click();
  await button(missing, 'Closed for a holiday').click();
  await missing.getByRole('textbox', { name: 'Name', exact: true }).fill('Amavasya');
  await expectAccessible(missing);
  await button(missing, 'Save').click();
  await expect(missing.getByText('The mandis are closed on this day')).toBeVisible();

  const [mhow] = (await agent.get('/me')).mandiLimit;
  const board = await open({ user: farmer, path: `mandis/${mhow}` });
  await expect(board.getByText(/^Closed today for Amavasya\. Opens on/)).toBeVisible();
});
