import { readdirSync, readFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

import { memoize, noop, sumBy } from 'es-toolkit';

import { LOCALES } from '@tarazu/domain/format';
import { expect, expectAccessible, test } from './support';

const post = { category: 'policy', language: 'en', title: 'Stock limit eased', body: 'Mills may hold more.' };

const DIST = new URL('../packages/app/dist/', import.meta.url);
const read = (file: string) => readFileSync(new URL(`assets/${file}`, DIST), 'utf8');
const kilobytesOf = memoize((file: string) => brotliCompressSync(read(file)).length / 1000);
const nameOf = (file: string) => file.replace(/-.{8}\.js$/, '');

function withImports(file: string): string[] {
  const imported = [...read(file).matchAll(/(?:from|import)"\.\/([^"]+)"/g)].map((match) => match[1]!);
  return [...new Set([file, ...imported.flatMap(withImports)])];
}

// A file too many usually means that a screen took a constant from a module that also holds schemas: see docs/app.md.
for (const [screen, names, kilobytes] of [
  ['Sign-in', ['signIn', 'hi', 'forms', 'schemas'], 235],
  ['the price list', ['home', 'hi'], 228],
  ['Commodity Detail', ['commodity', 'home', 'hi', 'hi-rest'], 285],
] as [string, string[], number][]) {
  test(`${screen} loads in a few files, within ${kilobytes} kB`, () => {
    const own = readdirSync(new URL('assets', DIST)).filter((file) => names.includes(nameOf(file)));
    const files = [...new Set(own.flatMap(withImports))];
    expect(files.map(nameOf).sort()).toEqual([...names, 'index', 'common', 'rolldown-runtime'].sort());
    expect(sumBy(files, (file) => kilobytesOf(file))).toBeLessThanOrEqual(kilobytes);
  });
}

test('Sign-in and the price list open in Hindi with no other files than their own', async ({ open, server }) => {
  for (const user of [undefined, await server.addUser()]) {
    const page = await open({ user, language: 'hi', path: 'icon.svg' });
    const own = `firstScreen|index|rolldown-runtime|common|hi|${user ? 'home' : 'signIn|forms|schemas'}`;
    await page.route(new RegExp(`/assets/(?!(${own})-.{8}\\.js)`), noop);
    await page.goto('');
    const { accounts, prices } = await LOCALES.hi.texts.opening();
    await expect(user ? page.getByLabel(prices.search) : page.getByText(accounts.tagline)).toBeVisible();
    // A text that is not among the opening ones would leave a control with no name.
    await expectAccessible(page);
  }
});

test('Commodity Detail has its title while the other texts are on their way', async ({ open, server }) => {
  const page = await open({ user: await server.addUser(), language: 'hi', path: 'icon.svg' });
  await page.route(/hi-rest/, noop);
  await page.goto(`commodities/${crypto.randomUUID()}`);
  const { catalogue } = await LOCALES.hi.texts.opening();
  await expect(page.getByRole('heading', { name: catalogue.commodity })).toBeVisible();
});

test("no file of the app holds the server's own texts", async () => {
  const scripts = readdirSync(new URL('assets', DIST)).filter((file) => file.endsWith('.js'));
  const holding = (text: string) => scripts.filter((file) => read(file).includes(text));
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
