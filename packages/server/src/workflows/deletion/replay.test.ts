import { appendFile, copyFile, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { openInstall, readSettings } from '@tarazu/server';
import { getUser } from '#features/accounts';
import { ApiClient } from '#test/client';
import { runCommand } from '#test/command';
import { startTestServer, temporaryFolder } from '#test/harness';
import { SOURCE_LAYOUT } from '#test/layout';
import { itemsAt } from '#test/people';
import { createDatabase } from '#test/postgres';
import { addUsers, outcomeOf, postTrade, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';
import { restoreBackup } from '../backup';
import { DELETION_LIST } from './list';

const server = useServer();
let folder, archive, admin, erased, pending, returned, requests;

beforeAll(async () => {
  folder = await temporaryFolder();
  archive = path.join(folder, 'backup.tar.gz');
  admin = await server.addUser({ staffRole: 'admin' });
  erased = await server.addUser({ name: 'Zqxmark Traders', contact: 'zqxmark@example.com' });
  [pending, returned] = await addUsers(server, 2);
  await erased.post('/ledger', {
    id: crypto.randomUUID(),
    partyName: 'Zqxmark Mill',
    type: 'sale',
    amount: 100,
    date: server.today(),
  });
  await uploadDocument(erased, await postTrade(erased));
  await returned.post('/deletion-requests');
  expect(await runCommand(['backup', archive], server.environment)).toMatchObject({ code: 0 });

  await appendFile(path.join(folder, DELETION_LIST), '2026-01-01T00:00:00.000Z erased 1234');
  await admin.post(`/deletion-requests/${(await erased.post('/deletion-requests')).id}/complete`);
  await pending.post('/deletion-requests');
  await returned.delete('/me/deletion-request');
  requests = (await itemsAt(admin, '/deletion-requests')).map(({ id, ...request }) => request);
});
afterAll(() => rm(folder, { recursive: true }));

async function restore(file, settings = {}) {
  const environment = {
    DATABASE_URL: await createDatabase(),
    DATA_DIR: path.join(folder, crypto.randomUUID()),
    ...settings,
  };
  const platform = await openInstall({ settings: readSettings(environment), layout: SOURCE_LAYOUT });
  onTestFinished(() => platform.close());
  return { platform, environment, ...(await restoreBackup(platform, file)) };
}

async function copyElsewhere() {
  const copy = path.join(folder, crypto.randomUUID(), 'backup.tar.gz');
  await mkdir(path.dirname(copy));
  await copyFile(archive, copy);
  return copy;
}

test('on a new machine, the list beside a backup keeps the erased erased and each request as it stood', async () => {
  const { platform, environment, erasedAgain } = await restore(archive);
  expect(erasedAgain).toBe(1);
  const { rows } = await platform.engine.pool.query(
    `select schema_to_xml('public', true, false, '')::text as everything`,
  );
  expect(rows[0].everything.match(/zqxmark/gi)).toBeNull();
  expect(await readdir(path.join(environment.DATA_DIR, 'documents'))).toEqual([]);

  const moved = await startTestServer({ environment });
  onTestFinished(() => moved.close());
  const there = ({ token }) => new ApiClient(moved.url, token);
  expect(await outcomeOf(there(erased).request('GET', '/me'))).toBe('401 sign_in_needed');
  expect(requests.map(({ status }) => status)).toEqual(['pending', 'done']);
  expect(await itemsAt(there(admin), '/deletion-requests')).toMatchObject(requests);
  await expect(postTrade(there(pending))).rejects.toThrow('trading_stopped');
  expect(await postTrade(there(returned))).toMatchObject({ status: 'open' });
});

test("a backup that has strayed from its list meets the install's own, and that list holds only ids", async () => {
  const { BACKUP_DIR } = server.platform.settings;
  expect(await restore(await copyElsewhere(), { BACKUP_DIR })).toMatchObject({ erasedAgain: 1 });
  expect(await readFile(path.join(BACKUP_DIR, DELETION_LIST), 'utf8')).toMatch(
    /^([\dT:.-]+Z [a-z]+ [\da-f-]{36}\n){6}$/,
  );
});

test('with its list lost a backup is refused, and if it is forced, the database that it replaces is asked', async () => {
  const { platform } = await restore(archive);
  await rm(platform.settings.BACKUP_DIR, { recursive: true });
  const strayed = await copyElsewhere();
  await writeFile(path.join(strayed, '..', DELETION_LIST), `2026-01-01T00:00:00.000Z backup ${crypto.randomUUID()}\n`);
  await expect(restoreBackup(platform, strayed, { overwrite: true })).rejects.toThrow('--without-deletions');
  await restoreBackup(platform, strayed, { overwrite: true, withoutDeletions: true });
  expect(await getUser(platform.db, erased.id)).toMatchObject({ name: null, contact: null });
});
