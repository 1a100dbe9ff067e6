import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { LOCALES } from '@tarazu/domain/format';
import { expect, test } from './support';

const FIRST_LOAD_BUDGET_BYTES = 400_000;
const post = { category: 'policy', language: 'en', title: 'Stock limit eased', body: 'Mills may hold more.' };

function gzippedSize(url: string): number {
  const file = new URL(new URL(url).pathname.replace('/app/', '../packages/app/dist/'), import.meta.url);
  return gzipSync(readFileSync(file), { level: 9 }).length;
}

test('the first load stays within its budget, and holds one language', async ({ open, server }) => {
  for (const user of [undefined, await server.addUser()]) {
    const page = await open({ user, language: 'hi' });
    await expect(user ? page.getByRole('searchbox') : page.getByRole('textbox')).toBeVisible();
    await page.waitForLoadState('networkidle');
    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    const files = [...new Set(urls)].filter((url) => url.includes('/app/assets/'));
    const bytes = files.reduce((sum, url) => sum + gzippedSize(url), 0);

    expect(files.filter((url) => /\/(en|hi)-/.test(url))).toEqual([expect.stringContaining('/hi-')]);
    expect(bytes).toBeLessThanOrEqual(FIRST_LOAD_BUDGET_BYTES);
  }
});

test("no file of the app holds the server's own texts", async () => {
  const folder = new URL('../packages/app/dist/assets/', import.meta.url);
  const scripts = readdirSync(folder).filter((file) => file.endsWith('.js'));
  const holding = (text: string) =>
    scripts.filter((file) => readFileSync(new URL(file, folder), 'utf8').includes(text));
  const { shared, server } = LOCALES.hi.texts;

  expect(holding((await shared()).common.refusals.number_two_points)).toEqual([expect.stringMatching(/^hi-/)]);
  expect(holding((await server()).common.refusals.server_fault)).toEqual([]);
});

test('with no network the app reloads signed in, with what it had and with screens it had not yet opened', async ({
  open,
  server,
}) => {
  const analyst = await server.addUser({ staffRole: 'analyst' });
  await analyst.post('/news', post);
  const page = await open({ user: await server.addUser(), path: 'news', serviceWorker: true });
  await expect(page.getByText(post.title)).toBeVisible();

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(post.title)).toBeVisible();
  await expect(page.getByText(/^As of/)).toBeVisible();
  await expect(page.getByRole('status')).toHaveText('No connection');

  await page.getByText(post.title).click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
});

test('links, reload and back keep their place, and the rail stays beside inner screens', async ({ open, server }) => {
  const analyst = await server.addUser({ staffRole: 'analyst' });
  const { id } = await analyst.post('/news', post);
  const page = await open({ user: await server.addUser(), path: 'staff/news', size: 'laptop' });
  await expect(page.getByText('does not have access')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/app\/profile$/);

  await page.getByRole('tab', { name: 'News' }).click();
  await page.getByRole('radio', { name: 'Policy' }).press('Space');
  const listReachesMargin = () => !!document.elementFromPoint(innerWidth - 40, innerHeight / 2)?.closest('[data-list]');
  await expect.poll(() => page.evaluate(listReachesMargin)).toBe(true);
  await page.getByText(post.title).click();
  await expect(page).toHaveURL(`${server.url}/app/news/${id}`);
  await expect(page.getByRole('tab', { name: 'News', selected: true })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('radio', { name: 'Policy' })).toBeChecked();

  await page.getByRole('tab', { name: 'Prices' }).click();
  await page.getByRole('button', { name: 'State', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto(`news/${id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/app\/news$/);
});
