import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { addDays, addMinutes } from '@tarazu/domain/days';
import { backupRuns } from '#schema/backups';
import { alertKinds, postTrade, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';
import { nightlyBackupJob, reportInterruptedBackup } from '.';

const server = useServer();
let admin, folder;

beforeEach(async () => {
  admin = await server.addUser({ staffRole: 'admin' });
  folder = server.platform.settings.BACKUP_DIR;
  await rm(folder, { recursive: true, force: true });
  await server.platform.db.delete(backupRuns);
});

const runNightly = () => nightlyBackupJob.run(server.platform, {});
const named = (age) => `nightly-${addDays(server.today(), -age)}.tar.gz`;

async function keptOf(names) {
  await mkdir(folder, { recursive: true });
  for (const name of names) await writeFile(path.join(folder, name), '');
  await runNightly();
  return (await readdir(folder)).filter((name) => name.includes('.tar.gz')).sort();
}

test('the last seven are kept, and none for 30 days', async () => {
  const kept = await keptOf(['mine.tar.gz', named(30), named(29), `${named(1)}.partial`]);
  expect(kept).toEqual(['mine.tar.gz', named(29), named(0)]);
  expect(await keptOf([1, 2, 3, 4, 5, 6, 7].map(named))).toEqual(['mine.tar.gz', ...[6, 5, 4, 3, 2, 1, 0].map(named)]);
});

test('one that lacks a document displaces no whole one, however old, and admins are told', async () => {
  const { fileKey } = (await uploadDocument(admin, await postTrade(admin))).body;
  await server.platform.files.remove(fileKey);
  const incomplete = `${named(0)}.incomplete`;
  expect(await keptOf([named(41), named(40)])).toEqual([named(40), incomplete]);
  const week = [6, 5, 4, 3, 2, 1, 0].map(named);
  expect(await keptOf(week)).toEqual([...week, incomplete]);

  expect(await admin.get('/staff/storage')).toMatchObject({ lastGood: null, recent: [{ outcome: 'incomplete' }] });
  expect(await alertKinds(admin)).toEqual(['backup_failed']);
  await admin.delete(`/documents/${fileKey}`);
});

test('an admin starts one, sees it as the last good one, and hears once of a failure that repeats', async () => {
  await admin.post('/staff/backups');
  await expect
    .poll(() => admin.get('/staff/storage'))
    .toMatchObject({ place: 'same_disk', lastGood: { outcome: 'whole' } });
  expect(await alertKinds(admin)).toEqual([]);

  await rm(folder, { recursive: true });
  await writeFile(folder, 'in the way');
  for (let attempt = 0; attempt < 2; attempt++) await expect(runNightly()).rejects.toThrow('EEXIST');
  const { lastGood, recent } = await admin.get('/staff/storage');
  expect(recent).toMatchObject([{ outcome: 'failed' }, lastGood]);
  expect(await alertKinds(admin)).toEqual(['backup_failed']);
});

test('one whose process died is reported, but not one that has only just been asked for', async () => {
  await server.platform.db.insert(backupRuns).values({ startedAt: new Date() });
  await reportInterruptedBackup(server.platform);
  expect(await alertKinds(admin)).toEqual([]);

  await server.platform.db.update(backupRuns).set({ startedAt: addMinutes(new Date(), -2) });
  await reportInterruptedBackup(server.platform);
  expect((await admin.get('/staff/storage')).recent).toMatchObject([{ outcome: 'interrupted' }]);
  expect(await alertKinds(admin)).toEqual(['backup_failed']);
});
