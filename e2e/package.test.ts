import { execFile } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { LOGINS } from '@tarazu/dev/logins';
import { ApiClient } from '@tarazu/server/test/client';
import { runCommand, startServerProcess } from '@tarazu/server/test/command';
import { temporaryFolder } from '@tarazu/server/test/harness';
import { startInbox } from '@tarazu/server/test/inbox';
import { createDatabase } from '@tarazu/server/test/postgres';
import { agreeDeal, postTrade, uploadDocument } from '@tarazu/server/test/trades';

const ROOT = path.dirname(import.meta.dirname);
const PROFILE = { roleType: 'trader', state: 'Madhya Pradesh', district: 'Indore', language: 'en', acceptTerms: true };
const PRICES = `State,District,Market,Commodity,Variety,Grade,Arrival_Date,Min_x0020_Price,Max_x0020_Price,Modal_x0020_Price
Madhya Pradesh,Indore,Indore,Wheat,Lokwan,FAQ,25/04/2025,2200,2400,2300`;

const run = async (cwd: string, program: string, ...words: string[]) =>
  (await promisify(execFile)(program, words, { cwd })).stdout;

const SOURCES = {
  async 'npm pack'(folder: string) {
    await run(ROOT, 'npm', 'pack', '--ignore-scripts', '--pack-destination', folder);
    return path.join(folder, (await readdir(folder))[0]!);
  },
  'a git URL': async () => `git+file://${ROOT}`,
};

for (const [name, makeSource] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command runs the main job`, async ({ page }) => {
    test.skip(
      name === 'a git URL' && !process.env.TEST_GIT_INSTALL,
      'It builds everything again, which takes minutes.',
    );
    test.setTimeout(900_000);
    const [folder, inbox] = await Promise.all([temporaryFolder(), startInbox()]);
    await run(folder, 'npm', 'install', '--prefix', '.', await makeSource(folder));
    await writeFile(path.join(folder, 'prices.csv'), PRICES);
    await writeFile(path.join(folder, '.env'), 'DATA_DIR=kept');
    const tarazu = (...words: string[]) => run(folder, 'node_modules/.bin/tarazu', ...words);
    const command = [path.join(folder, 'node_modules/tarazu/dist/cli.js')];
    expect((await readFile(command[0]!, 'utf8')).includes(LOGINS.admin.contact), 'a test login in the package').toBe(
      false,
    );

    const adminCode = (await tarazu('admin', 'owner@example.com')).match(/\d{6}/)![0];
    expect(JSON.parse(await tarazu('import', 'prices.csv', '--create-missing', '--json'))).toMatchObject({ saved: 1 });
    const server = await startServerProcess({ ...inbox.environment, DATA_DIR: path.join(folder, 'kept') }, command);
    try {
      const visitor = new ApiClient(server.url);
      async function signIn(contact: string, code: string) {
        const client = new ApiClient(server.url, (await visitor.post('/auth/code/verify', { contact, code })).token);
        await client.patch('/me', { name: 'Test Trader', ...PROFILE });
        return client;
      }
      await visitor.post('/auth/code', { contact: 'buyer@example.com' });
      const owner = await signIn('owner@example.com', adminCode);
      const buyer = await signIn('buyer@example.com', inbox.codeFor('buyer@example.com'));
      expect((await buyer.get('/prices/latest')).items).toMatchObject([{ modalPrice: 2300 }]);
      expect((await visitor.get('/hi/card.png')).toString('latin1', 1, 4)).toBe('PNG');

      await page.goto(server.url);
      await expect(page.getByRole('textbox')).toBeVisible();
      const trade = await postTrade(owner);
      expect((await uploadDocument(owner, trade, await page.screenshot(), 'lot.png')).status).toBe(200);
      expect(await agreeDeal(owner, buyer, trade)).toMatchObject({ status: 'agreed', agreedPrice: 5500 });
    } finally {
      await Promise.all([server.stop(), inbox.close()]);
    }

    await tarazu('backup', 'moved.tar.gz');
    await expect(tarazu('backup', 'moved.tar.gz')).rejects.toThrow('already exists');
    const onPostgres = { DATABASE_URL: await createDatabase(), DATA_DIR: path.join(folder, 'moved') };
    expect((await runCommand(['restore', path.join(folder, 'moved.tar.gz')], onPostgres, command)).stdout).toContain(
      '1 document',
    );
    await rm(folder, { recursive: true });
  });
}
