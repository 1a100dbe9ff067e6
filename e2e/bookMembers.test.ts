import type { Locator, Page } from '@playwright/test';

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, expectAccessible, test } from './support';

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const inSheet = (page: Page, name: string) => button(page.getByRole('dialog').last(), name).click();
const sale = () => ({
  id: randomUUID(),
  partyName: 'Test Mill',
  type: 'sale',
  amount: 5000,
  date: '2026-05-01',
  note: 'Test note',
});

async function addEntry(page: Page, amount: string) {
  await page.goto('books/entry');
  await page.getByRole('textbox', { name: 'Party', exact: true }).fill('Test Mill');
  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill(amount);
  await button(page, 'Save entry').click();
}

const storedOn = (page: Page) =>
  page.evaluate(async () => {
    const done = (request: IDBRequest) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = (await done(indexedDB.open('tarazu'))) as IDBDatabase;
    return String(await done(database.transaction('records').objectStore('records').getAll()));
  });

test('an owner invites a munim, sees who wrote what, and removes them', async ({ server, open }) => {
  const [owner, munim] = [await server.addUser({ name: 'Test Owner' }), await server.addUser({ name: 'Test Munim' })];
  await owner.post('/ledger', sale());
  const [desk, phone] = [
    await open({ user: owner, path: 'books/members' }),
    await open({ user: munim, path: 'books' }),
  ];

  await button(desk, 'Invite someone').click();
  await desk.getByLabel('Their mobile number or e-mail').fill(munim.user.contact!);
  await button(desk, 'Send invitation').click();
  await button(phone, 'See invitation').click();
  await button(phone, 'Join').click();
  await expect(phone.getByRole('heading', { level: 1 })).toHaveText('Test Owner');
  await expect(desk.getByRole('main')).toContainText('Test MunimMunim');
  await expectAccessible(desk);

  await addEntry(phone, '700');
  await expect.poll(async () => (await owner.get('/ledger')).items).toHaveLength(2);
  await desk.goto(`books/entries/${(await owner.get('/ledger')).items[0].id}`);
  await expect(desk.getByRole('main')).toContainText('Written byTest Munim');

  await phone.route('**/ledger/sync*', (route) => route.abort());
  await addEntry(phone, '850');
  await desk.goto('books/members');
  await button(desk, 'Test Munim').click();
  await inSheet(desk, 'Remove from the books');
  await inSheet(desk, 'Remove');
  await expect(desk.getByRole('main')).not.toContainText('Test Munim');
  await phone.unrouteAll();
  await phone.goto('books');

  const [download] = await Promise.all([phone.waitForEvent('download'), button(phone, 'Save unsent changes').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Entry: new,Test Mill,Sale,.*₹850/);
  expect(await storedOn(phone)).not.toContain('Test note');
  await button(phone, 'Discard and go to my own books').click();
  await inSheet(phone, 'Discard');
  await expect(phone.getByText('Start your books')).toBeVisible();
  expect(await storedOn(phone)).not.toContain('Test Mill');
});

test('a phone that was signed out as lost while it was closed erases its copy on opening', async ({ server, open }) => {
  const user = await server.addUser();
  await user.post('/ledger', sale());
  const page = await open({ user, path: 'books' });
  await expect.poll(() => button(page, /Test Mill/).count()).toBe(1);
  expect(await storedOn(page)).toContain('Test note');

  await page.goto('icon.svg');
  await user.delete(`/me/sessions/${(await user.get('/me/sessions')).items[0].id}`);
  await page.goto('prices');
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toMatch(/Test Mill|Test note/);
});
