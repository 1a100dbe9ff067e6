import { escapeRegExp } from 'es-toolkit';

import { loadSample } from '@tarazu/dev/sample/index';
import { LOCALES } from '@tarazu/domain/format';
import { expect, expectAccessible, SIZES, test } from './support';
import { everyScreen, visit } from './support/everyScreen';

/** An unfilled placeholder, a missing value, an id or an enum's value. */
const RAW_TEXT = /{{|undefined|NaN|\bnull\b|\[object|[\da-f]{8}-[\da-f]{4}-|\b[a-z]+_[a-z]+\b/;
const { states } = await LOCALES.hi.texts.screens();
const FAILURES = [states.unavailableTitle, states.errorTitle, states.crashTitle, states.offlineTitle];
const FAILED_TO_LOAD = new RegExp(FAILURES.map(escapeRegExp).join('|'));

test('a screen that fails to load is told from one that opens', async ({ open, server }) => {
  const page = await open({ user: await server.addUser(), language: 'hi' });
  await visit(page, `trades/${crypto.randomUUID()}`);
  await expect(page.getByRole('main')).toContainText(FAILED_TO_LOAD);
});

test('every screen opens in Hindi and is accessible, dark on the smallest phone and light on a laptop', async ({
  open,
  server,
}) => {
  test.slow();
  for (const [user, addresses] of await everyScreen(await loadSample(server))) {
    const page = await open({ user, language: 'hi' });
    for (const address of addresses) {
      await test.step(address, async () => {
        await visit(page, address);
        for (const [colorScheme, size] of [
          ['dark', SIZES.small],
          ['light', SIZES.laptop],
        ] as const) {
          await page.emulateMedia({ colorScheme });
          await page.setViewportSize(size);
          await expectAccessible(page);
        }
        const text = await page.getByRole('main').innerText();
        expect.soft(text).not.toMatch(RAW_TEXT);
        expect.soft(text).not.toMatch(FAILED_TO_LOAD);
      });
    }
    await page.close();
  }
});
