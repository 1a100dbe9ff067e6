import type { Page, Route } from '@playwright/test';

import { startTestServer } from '@tarazu/server/test/harness';
import { expect, expectAccessible, test } from './support';
import { addAuthenticator } from './support/passkeys';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function askForCode(page: Page, contact: string, how = 'Send code') {
  await page.getByLabel('Mobile number or e-mail').fill(contact);
  await button(page, how).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
}

test('a farmer signs up by phone, in Hindi, and lands on the link that they followed', async ({ open, server }) => {
  const page = await open({ path: 'news', size: 'small', theme: 'dark' });
  await button(page, 'हिन्दी').click();
  await page.getByLabel('मोबाइल नंबर या ईमेल').fill('98765');
  await button(page, 'कोड भेजें').click();
  await expect(page.getByRole('alert')).toContainText('10');
  await expectAccessible(page);

  await page.getByLabel('मोबाइल नंबर या ईमेल').fill('098765-43210');
  await button(page, 'कोड भेजें').click();
  await expect(page.getByText('+91 98765 43210')).toBeVisible();
  await page.getByLabel('6 अंकों का कोड').fill(server.inbox.codeFor('+919876543210'));

  await button(page, 'आगे बढ़ें').click();
  await expect(page.getByRole('alert')).toHaveCount(5);
  await expectAccessible(page);
  await page.getByLabel('आपका या फ़र्म का नाम').fill('नमूना किसान');
  await page.getByRole('radio', { name: 'किसान' }).click();
  await button(page, 'राज्य').click();
  await page.getByRole('searchbox').fill('madhya');
  await button(page, /^मध्य प्रदेश/).click();
  await button(page, 'ज़िला').click();
  await page.getByRole('searchbox').fill('इंदौर');
  await expectAccessible(page);
  await button(page, /^इंदौर/).click();
  await page.getByRole('checkbox').click();
  await button(page, 'आगे बढ़ें').click();
  await button(page, 'बाद में').click();

  await expect(page.getByRole('tab', { name: 'समाचार', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'खाता' }).click();
  await expect(page).toHaveURL(/\/app\/books$/);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'खाता', selected: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'समाचार', selected: true })).toBeVisible();
});

test('a wrong, expired or reused code shows the reason and keeps the user on Sign-in', async ({ open, server }) => {
  const contact = 'mill@example.com';
  await server.addUser({ contact });
  const page = await open();
  const code = page.getByLabel('6-digit code');
  await askForCode(page, 'Mill@Example.com');
  const first = server.inbox.codeFor(contact);

  await code.fill(first === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(page);

  server.setTime(new Date(Date.now() + 11 * 60_000));
  await code.fill(first);
  await expect(page.getByRole('alert')).toContainText('expired');

  await button(page, 'Back').click();
  await server.visitor.post('/auth/code', { contact });
  const used = server.inbox.codeFor(contact);
  await server.visitor.post('/auth/code/verify', { contact, code: used });
  await askForCode(page, contact, 'I already have a code');
  await code.fill(used);
  await expect(page.getByRole('alert')).toContainText('already used');
  expect(server.inbox.messages).toHaveLength(2);

  await page.clock.setFixedTime(Date.now() + 31_000);
  await button(page, 'Send a new code').click();
  await expect(code).toHaveValue('');
  await code.fill(server.inbox.codeFor(contact));
  await expect(page.getByRole('tab', { name: 'Prices', selected: true })).toBeVisible();
});

test('a passkey made after an e-mail sign-in signs the user in once the session has ended', async ({
  open,
  server,
}) => {
  const contact = 'trader@example.com';
  await server.addUser({ contact });
  const page = await open({ size: 'laptop' });
  await addAuthenticator(page);
  await askForCode(page, contact);
  await page.getByLabel('6-digit code').fill(server.inbox.codeFor(contact));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Make a passkey').click();
  await expect(button(page, 'Not now')).toBeHidden();

  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  await server.visitor.post('/auth/sign-out', undefined, { authorization: `Bearer ${token}` });
  await expect(page.getByText('You were signed out')).toBeVisible();

  const answerTooLate = async (route: Route) => {
    server.setTime(new Date(Date.now() + 3_600_000));
    await route.continue();
  };
  await page.route('**/auth/passkey/verify', answerTooLate, { times: 1 });
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('alert')).toContainText('That passkey was not accepted');

  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('tab', { name: 'Prices' })).toBeVisible();
  expect(server.inbox.messages).toHaveLength(1);
});

test('with no SMS gateway, Sign-in offers e-mail only and says why', async ({ open }) => {
  const server = await startTestServer({ environment: { SMS_URL: '' } });
  const page = await open({ server });
  await expect(page.getByText('This server cannot send SMS yet')).toBeVisible();
  await expect(page.getByLabel('E-mail', { exact: true })).toBeVisible();
  await server.close();
});
