import { expect, expectAccessible, test } from './support';
import { tap } from './support/taps';

test('the set-up list asks for another disk, and an admin makes a backup and sees it finish', async ({
  server,
  open,
}) => {
  const page = await open({ user: await server.addUser({ staffRole: 'admin' }), path: 'staff', size: 'small' });
  await tap(page, 'Keep backups on another disk');
  await expect(page.getByText('If this disk fails, the backups go with it')).toBeVisible();
  await expect(page.getByText('None yet')).toBeVisible();

  await tap(page, 'Back up now');
  await expect(page.getByText('Good', { exact: true })).toBeVisible();
  await expect(page.getByText('None yet')).toBeHidden();
  await expectAccessible(page);
});
