import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { startServerProcess } from '#test/command';
import { addUser, startTestServer } from '#test/harness';
import { fileForm, priceFile } from '#test/imports';
import { SOURCE_LAYOUT } from '#test/layout';
import { beginUpload } from '#test/rawUpload';
import { mountSmallDisk } from '#test/smallDisk';
import { alertKinds, outcomeOf, postTrade, samplePdf, uploadDocument } from '#test/trades';
import { openEmbeddedEngine } from './platform/db/embedded';
import { createLog } from './platform/log';
import { nightlyBackupJob } from './workflows/backup';
import { watchStorageJob } from './workflows/storage';

const MB = 2 ** 20;
const disk = mountSmallDisk(250);
afterAll(() => disk?.remove());

describe.runIf(disk)('on a disk that fills up', () => {
  const logged = [];
  const log = createLog('warn', { write: (line) => logged.push(line) });
  let server, admin, trade;

  beforeAll(async () => {
    server = await startTestServer({ database: 'embedded', environment: { DATA_DIR: disk.folder }, log });
    admin = await server.addUser({ staffRole: 'admin' });
    trade = await postTrade(admin);
  });
  afterEach(() => disk.leaveFree());

  const rename = () => outcomeOf(admin.request('PATCH', '/me', { name: 'New Name' }));
  const importPrices = (count) => {
    const file = priceFile(range(count).map((index) => ({ variety: `Lot ${index}` })));
    return outcomeOf(admin.request('POST', '/prices/bulk', fileForm(file, { createMissing: 'true' })));
  };

  test('admins are warned beforehand, once, and again when it is nearly full', async () => {
    for (const left of [100, 90, 50]) {
      disk.leaveFree(left);
      await watchStorageJob.run(server.platform, {});
    }
    expect(await alertKinds(admin)).toEqual(['disk_low', 'disk_scarce']);
    expect((await admin.get('/staff/storage')).disks).toMatchObject([{ state: 'scarce', totalBytes: 250 * MB }]);
  });

  test('large writes are refused first, by what they would take, and small ones go on', async () => {
    disk.leaveFree(70);
    expect(await importPrices(15_000)).toBe('503 disk_full');
    expect(await outcomeOf(uploadDocument(admin, trade, samplePdf([], 9 * MB)))).toBe('503 disk_full');
    await expect(nightlyBackupJob.run(server.platform, {})).rejects.toMatchObject({ code: 'disk_full' });
    expect((await admin.get('/staff/storage')).recent).toMatchObject([{ outcome: 'no_room' }]);
    expect(await rename()).toBe('200');
  });

  test('with 12 MB left it only reads, says why, and recovers when room is made', async () => {
    disk.leaveFree(12);
    expect([await importPrices(1), await rename()]).toEqual(['503 disk_full', '503 disk_full']);
    expect(await admin.get(`/trades/${trade.id}`)).toMatchObject({ status: 'open' });
    expect(logged.join()).toContain('the disk is too full');
    disk.leaveFree();
    expect([await importPrices(1), await rename()]).toEqual(['200', '200']);
  });

  test('a file that meets the end of the disk is removed', async () => {
    disk.leaveFree(3);
    await expect(server.platform.files.put('bill', Buffer.alloc(9 * MB))).rejects.toMatchObject({ code: 'disk_full' });
    expect(disk.freeMegabytes()).toBeGreaterThan(2);
  });

  test('a database that cannot write its log stops, names the disk, and has lost nothing', async () => {
    const { pool, died } = server.platform.engine;
    disk.leaveFree(1);
    const outgrowTheLog = `select pg_logical_emit_message(true, '', repeat('x', 1000000)) from generate_series(1, 200)`;
    await expect(pool.query(outgrowTheLog)).rejects.toThrow('has stopped');
    expect((await died).message).toMatch(/disk is full.* free/);
    await server.close();

    disk.leaveFree();
    const again = await openEmbeddedEngine(disk.folder, SOURCE_LAYOUT, log);
    onTestFinished(again.close);
    expect((await again.pool.query('select name from users')).rows).toEqual([{ name: 'New Name' }]);
  });
});

test("a killed server's unfinished upload is cleared away, and a live one's is not", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const other = await startServerProcess(server.environment);
  const scratch = path.join(server.environment.DATA_DIR, 'scratch');
  await mkdir(scratch);
  await writeFile(path.join(scratch, 'another-machine+1+upload'), '');

  const analyst = await addUser(server.platform, other.url, { staffRole: 'analyst' });
  const upload = beginUpload(analyst, '/prices/bulk', Buffer.alloc(MB));
  await upload.send(upload.body.subarray(0, MB / 2));
  await expect.poll(() => readdir(scratch)).toHaveLength(2);
  await watchStorageJob.run(server.platform, {});
  expect.soft(await readdir(scratch)).toHaveLength(2);

  await other.stop('SIGKILL');
  await watchStorageJob.run(server.platform, {});
  expect(await readdir(scratch)).toEqual(['another-machine+1+upload']);
});
