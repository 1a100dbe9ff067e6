import { loadSample } from '@tarazu/dev/sample/index';
import { expect, expectAccessible, SIZES, test } from './support';
import { everyScreen, visit } from './support/everyScreen';

/** An unfilled placeholder, a missing value, an id or an enum's value. */
const RAW_TEXT = /{{|undefined|NaN|\bnull\b|\[object|[\da-f]{8}-[\da-f]{4}-|\b[a-z]+_[a-z]+\b/;
const FAILED_TO_LOAD = /उपलब्ध नहीं है|खुल नहीं पाया|गड़बड़ हो गई/;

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
        expect(text).not.toMatch(RAW_TEXT);
        expect(text).not.toMatch(FAILED_TO_LOAD);
      });
    }
    await page.close();
  }
});
