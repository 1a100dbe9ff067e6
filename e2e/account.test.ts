import { foundOrganisation } from '@tarazu/server/test/people';
import { expect, test } from './support';

test('an open app follows a role that is given and taken, and says why after a suspension', async ({
  open,
  server,
}) => {
  const [admin, user] = [await server.addUser({ staffRole: 'admin' }), await server.addUser()];
  const page = await open({ user, path: 'staff/users' });
  await expect(page.getByText('Not available')).toBeVisible();
  const setRole = (staffRole) => admin.request('PUT', `/users/${user.id}/staff-role`, { staffRole });
  // The socket may still be opening.
  await expect(async () => {
    for (const role of ['analyst', 'admin']) await setRole(role);
    await expect(page.getByText(admin.user.contact)).toBeVisible({ timeout: 5000 });
  }).toPass();
  await setRole('none');
  await expect(page.getByText(admin.user.contact)).toBeHidden();

  await admin.request('PUT', `/users/${user.id}/suspension`, { suspended: true });
  await expect(page.getByText(/suspended/)).toBeVisible();
});

test('a language chosen and a sign-out made offline reach the server on reconnecting', async ({ open, server }) => {
  const user = await server.addUser();
  const page = await open({ user, path: 'profile', serviceWorker: true });
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  const signOut = page.getByRole('button', { name: /^साइन आउट/ });
  await expect(signOut).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await user.get('/me')).language).toBe('hi');

  await page.context().setOffline(true);
  await signOut.click();
  await page.getByRole('dialog').locator(signOut).click();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.context().setOffline(false);
  await expect.poll(async () => (await user.request('GET', '/me')).status).toBe(401);
});

test('a place is found by its abbreviation or former name', async ({ open, server }) => {
  const page = await open({ user: await server.addUser(), path: 'profile/edit' });
  for (const [field, typed, place] of [
    [/^State/, 'UP', 'Uttar Pradesh'],
    [/^District/, 'Allahabad', 'Prayagraj'],
  ]) {
    await page.getByRole('button', { name: field }).click();
    await page.getByRole('dialog').locator('input').fill(typed);
    await page.getByRole('dialog').getByText(place).click();
    await expect(page.getByRole('button', { name: field })).toContainText(place);
  }
});

test("a demoted org admin's open panel drops the invited contacts", async ({ open, server }) => {
  const [head, user] = [await server.addUser(), await server.addUser()];
  await foundOrganisation(head, [user]);
  await head.post('/organisation/invitations', { contact: 'invited@example.com' });
  const setRole = (orgRole: string) => head.put(`/organisation/members/${user.id}/role`, { orgRole });
  await setRole('org_admin');
  const page = await open({ user, path: 'corporate?tab=members' });
  await expect(page.getByText('invited@example.com')).toBeVisible();

  await setRole('member');
  await expect(page.getByText('invited@example.com')).toHaveCount(0);
});
