import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createLog } from '#platform/log';
import { ApiClient } from '#test/client';
import { FROM_SOURCE, runCommand, waitUntilServing } from '#test/command';
import { temporaryFolder } from '#test/harness';
import { SOURCE_LAYOUT } from '#test/layout';
import { freePort } from '#test/ports';
import { findProgram } from '#test/programs';
import { openEmbeddedEngine } from '.';

const open = (dataDir) => openEmbeddedEngine(dataDir, SOURCE_LAYOUT, createLog('error'));
let folder;
beforeAll(async () => void (folder = await temporaryFolder()));
afterAll(() => rm(folder, { recursive: true }));

test('a first start that was killed half-way does not stop the next', async () => {
  await mkdir(path.join(folder, 'database.new'));
  await writeFile(path.join(folder, 'database.new', 'PG_VERSION'), '18');
  const { pool, close } = await open(folder);
  onTestFinished(close);
  expect((await pool.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
});

test('tidying stops a table that is rewritten from growing', async () => {
  const { pool, tidy, close } = await open(folder);
  onTestFinished(close);
  const size = async () => Number((await pool.query(`select pg_relation_size('churn') as size`)).rows[0].size);
  await pool.query('create table churn as select generate_series(1, 20000) as n');
  const fresh = await size();
  for (let round = 0; round < 6; round++) {
    await pool.query('update churn set n = n + 1');
    await tidy();
  }
  expect(await size()).toBeLessThan(3 * fresh);
});

test.runIf(findProgram('strace'))(
  'a server holds its folder alone, syncs each commit, and keeps them all when killed',
  async () => {
    const PORT = String(await freePort());
    const trace = path.join(folder, 'trace');
    const tracing = ['--seccomp-bpf', '-fy', '-e', 'trace=fsync', '-o', trace];
    const tracer = spawn('strace', [...tracing, process.execPath, ...FROM_SOURCE, 'serve'], {
      env: { PATH: process.env.PATH, PORT, DATA_DIR: folder },
      stdio: 'ignore',
    });
    const client = new ApiClient(`http://localhost:${PORT}`);
    await waitUntilServing(client.url, tracer);

    try {
      await symlink(folder, path.join(folder, 'link'));
      const second = await runCommand(['admin', 'a@example.com'], { DATA_DIR: path.join(folder, 'link') });
      expect(second).toMatchObject({ code: 1, stderr: expect.stringContaining('in use by another process') });

      const logSyncs = async () => (await readFile(trace, 'utf8')).split('pg_wal/').length;
      for (let commit = 0; commit < 10; commit++) {
        const before = await logSyncs();
        await client.post('/auth/passkey/options');
        expect(await logSyncs()).toBeGreaterThan(before);
      }
    } finally {
      process.kill(Number(await readFile(path.join(folder, 'database.pid'), 'utf8')), 'SIGKILL');
      await once(tracer, 'exit');
    }

    const { pool, close } = await open(folder);
    onTestFinished(close);
    expect((await pool.query('select from passkey_challenges')).rowCount).toBe(10);
  },
);
