import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createLog } from '#platform/log';
import { ApiClient } from '#test/client';
import { FROM_SOURCE, runCommand, waitUntilServing } from '#test/command';
import { temporaryFolder } from '#test/harness';
import { SOURCE_LAYOUT } from '#test/layout';
import { freePort } from '#test/ports';
import { findProgram } from '#test/programs';
import { openEmbeddedEngine } from '.';
import { rewriteInSteps } from './rewrite';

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

test('a snapshot shows one moment, though writes go on while the folder is copied', async () => {
  const { pool, readSnapshot, close } = await open(folder);
  onTestFinished(close);
  // Larger than the buffers, so that changed pages reach the files during the copy.
  await pool.query(
    `create table purses as select id, 100 as coins, repeat('x', 1000) as lining from generate_series(0, 29999) id`,
  );
  await pool.query('create index on purses (id)');
  const tally = (client) => client.query('select sum(coins)::int as coins, count(*)::int as purses from purses');

  let [moves, movesBeforeCopy, snapshot] = [0, 0, undefined];
  const reading = readSnapshot(tally, () => (movesBeforeCopy = moves)).finally(() => (snapshot = 'read'));
  while (!snapshot) {
    await pool.query(
      `update purses set coins = coins + case when id < 15000 then 1 else -1 end
       where id = any(array(select generate_series($1::int, 29999, 300)))`,
      [(moves++ * 7) % 300],
    );
  }
  expect((await reading).rows).toEqual([{ coins: 3_000_000, purses: 30_000 }]);
  expect(moves).toBeGreaterThan(movesBeforeCopy + 1);
  await pool.query('drop table purses');
});

test('scrubbing leaves no byte of a deleted row in any file, and the database opens afterwards', async () => {
  const { pool, tidy, scrub, close } = await open(folder);
  async function filesHolding(text) {
    const entries = await readdir(path.join(folder, 'database'), { recursive: true, withFileTypes: true });
    const files = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
    const holding = [];
    for (const file of files) if ((await readFile(file)).includes(text)) holding.push(file);
    return holding;
  }
  await pool.query(`
    create table people (name text primary key); create table notes (note text);
    insert into people select 'Zqxleaver ' || n from generate_series(1, 30000) n union select 'Stayer';
    insert into notes select name from people limit 500`);
  await tidy();
  await pool.query(`delete from people where name <> 'Stayer'; delete from notes`);
  await tidy();
  expect(await filesHolding('Zqxleaver')).not.toEqual([]);

  await scrub({ spared: [], requireRoom() {} });
  expect.soft(await filesHolding('Zqxleaver')).toEqual([]);
  await close();
  const again = await open(folder);
  onTestFinished(again.close);
  expect((await again.pool.query('select name from people')).rows).toEqual([{ name: 'Stayer' }]);
});

test('a table that is rewritten in steps keeps every write made meanwhile, and its keys, triggers and sequence', async () => {
  const { pool, close } = await open(folder);
  onTestFinished(close);
  const rowsOf = async (query) => (await pool.query(query)).rows;
  for (const name of ['lots', 'control']) {
    await pool.query(`
      create table ${name} (
        id int generated always as identity primary key, gone int, place int unique check (place <> 0), note text default '',
        size int generated always as (length(note)) stored, parent int references ${name} on delete cascade);
      alter table ${name} drop gone;
      create index on ${name} (size) where size > 5;
      create trigger idle before update on ${name} for each row execute function suppress_redundant_updates_trigger();
      create table ${name}_bids (lot int references ${name});
      insert into ${name} (place, note, parent) select n, repeat('x', 500), nullif(n - n % 2, 0) from generate_series(1, 6000) n`);
  }
  const shape = `
    select conname || replace(pg_get_constraintdef(oid), ' NOT VALID', '') from pg_constraint where 'lots'::regclass in (conrelid, confrelid)
    union select indexdef from pg_indexes where tablename = 'lots'
    union select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    union select concat_ws(' ', schemaname, sequencename, data_type, max_value) from pg_sequences order by 1`;
  const before = await rowsOf(shape);

  let [rounds, isDone] = [0, false];
  const rewritten = rewriteInSteps(pool, 'public.lots').finally(() => (isDone = true));
  // As an import does, once the rewrite has begun.
  await pool.query('create temp view lots_bids as table public.lots_bids');
  while (!isDone) {
    const [early, late] = [++rounds, 6000 - rounds];
    for (const name of ['lots', 'control']) {
      await pool.query(`
        update ${name} set place = -place, note = 'moved' where id = ${early};
        update ${name} set place = ${early} where id = ${late};
        delete from ${name} where id = ${1000 + ((rounds * 614) % 4000)};
        insert into ${name} (place) values (${10_000 + rounds})`);
    }
    await setTimeout(5);
  }
  await rewritten;
  await pool.query('drop view lots_bids');
  await rewriteInSteps(pool, 'public.lots');

  expect(rounds).toBeGreaterThan(1);
  expect(await rowsOf('table lots order by id')).toEqual(await rowsOf('table control order by id'));
  expect(await rowsOf(shape)).toEqual(before);
  await expect(pool.query('insert into lots_bids values (-1)')).rejects.toThrow('foreign key');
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
