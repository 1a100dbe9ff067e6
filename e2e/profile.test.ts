import { signInWithCode } from '@tarazu/server/test/people';
import { agreeDeal, postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { addAuthenticator } from './support/passkeys';
import { choose, tap, tapInSheet, tapToDownload } from './support/taps';

test('check 12: Delete my data hides the profile from the market and gives the admin a pending request', async ({
  server,
  open,
}) => {
  const leaver = await server.addUser({ name: 'Leaving Trader' });
  const admin = await server.addUser({ staffRole: 'admin' });
  await postTrade(leaver);
  await postTrade(await server.addUser({ name: 'Staying Trader' }));
  await agreeDeal(leaver, await server.addUser(), await postTrade(leaver));

  const desk = await open({ user: admin, path: 'market', size: 'laptop' });
  await expect(desk.getByText('Leaving Trader')).toBeVisible();

  const phone = await open({ user: leaver, path: 'profile' });
  await tap(phone, 'Delete my data');
  await expect(phone.getByRole('heading', { name: 'What stays' })).toBeVisible();
  expect(JSON.parse(await tapToDownload(phone, 'Download my data')).market.trades).toHaveLength(2);
  await tap(phone, 'Delete my data');
  await tapInSheet(phone, 'Yes, delete');
  await expect(phone.getByRole('button', { name: 'Keep my account' })).toBeInViewport();

  await desk.reload();
  await expect(desk.getByText('Staying Trader')).toBeVisible();
  await expect(desk.getByText('Leaving Trader')).toBeHidden();

  await desk.getByRole('tab', { name: 'Profile' }).click();
  await tap(desk, 'Staff Console');
  await tap(desk, /^Deletion requests/);
  await desk.getByRole('row', { name: /Leaving Trader.*days left/ }).click();
  await expect(desk.getByText('1 agreed deal is not yet delivered')).toBeVisible();
  await tapInSheet(desk, 'Delete for good');
  await expect(desk.getByText('No requests here')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a person asks for deletion on the plain web page, and later withdraws it in the app', async ({
  server,
  open,
}) => {
  const user = await server.addUser({ contact: '+919876500321' });
  const page = await open({ user, path: '../delete-account', size: 'small', theme: 'dark' });
  await page.getByRole('link', { name: 'हिन्दी' }).click();
  await page.getByRole('textbox').fill('98765 00321');
  await tap(page, 'कोड भेजें');
  await page.getByLabel('6 अंकों का कोड').waitFor();
  await page.getByRole('textbox').fill(server.inbox.codeFor('+919876500321'));
  await expectAccessible(page);
  await tap(page, 'मेरा डेटा मिटाएँ');
  await expect(page.getByRole('status')).toContainText('प्रोफ़ाइल छिपा दी गई है');

  await page.getByRole('link', { name: 'तराज़ू खोलें' }).click();
  await tap(page, 'Keep my account');
  await expect(page.getByRole('button', { name: 'How others see you' })).toBeVisible();
});

test('a user edits their details, secures their account, changes language and theme, and signs out', async ({
  server,
  open,
}) => {
  const user = await server.addUser({ contact: 'mill@example.com' });
  const lostPhone = await signInWithCode(server, 'mill@example.com', { 'user-agent': 'okhttp/4.12' });
  const page = await open({ user, path: 'profile', size: 'small' });
  await addAuthenticator(page);

  await tap(page, 'Edit profile');
  await page.getByLabel('Your name or firm').fill('Test Dal Mill');
  await choose(page, 'Dal mill');
  await tap(page, 'Save');
  await expect(page.getByText('Dal mill · Indore, Madhya Pradesh')).toBeVisible();

  await tap(page, 'Passkeys and devices');
  await tap(page, 'Add a passkey');
  await tap(page, 'Remove');
  await tapInSheet(page, 'Remove');
  await expect(page.getByRole('button', { name: 'Remove' })).toBeHidden();
  await tap(page, 'Sign out');
  await tapInSheet(page, 'Sign out');
  await expect(page.getByText('Android', { exact: true })).toBeHidden();
  expect((await lostPhone.request('GET', '/me')).status).toBe(401);
  await tap(page, 'Back');

  await choose(page, 'Dark');
  await choose(page, 'हिन्दी');
  await tap(page, 'गोपनीयता सूचना');
  await expect(page.getByRole('heading', { name: 'आपके अधिकार' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'डार्क' })).toBeChecked();
  await expectAccessible(page);

  await tap(page, 'साइन आउट');
  await tapInSheet(page, 'साइन आउट');
  await expect(page.getByRole('button', { name: 'कोड भेजें' })).toBeVisible();
  expect((await user.request('GET', '/me')).status).toBe(401);
});
