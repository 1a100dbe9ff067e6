import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { openInstall, readSettings } from '@tarazu/server';
import { ApiClient } from '#test/client';
import { runCommand } from '#test/command';
import { startTestServer, temporaryFolder } from '#test/harness';
import { fileForm, priceFile } from '#test/imports';
import { SOURCE_LAYOUT } from '#test/layout';
import { createDatabase } from '#test/postgres';
import { addMandi, loadPrices, priceRow } from '#test/prices';
import { agreeDeal, postTrade, samplePdf, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';
import { restoreBackup, writeBackup } from '.';

const source = useServer({ database: 'embedded' });
let folder, archive, owner, document, price, original;

async function everyRow({ engine: { pool } }) {
  const contents = {};
  for (const { tablename } of (await pool.query(`select tablename from pg_tables where schemaname = 'public'`)).rows) {
    const [, { rows }] = await pool.query(`set timezone = 'UTC'; select to_jsonb(t)::text as row from ${tablename} t`);
    contents[tablename] = rows.map(({ row }) => row).sort();
  }
  // Each restore adds its own line there.
  delete contents.skipped_series;
  return contents;
}

async function emptyInstall({ layout = SOURCE_LAYOUT, embedded = false } = {}) {
  const environment = {
    DATABASE_URL: embedded ? '' : await createDatabase(),
    DATA_DIR: path.join(folder, crypto.randomUUID()),
  };
  const platform = await openInstall({ settings: readSettings(environment), layout });
  onTestFinished(() => platform.close());
  return { platform, environment };
}

beforeAll(async () => {
  folder = await temporaryFolder();
  archive = path.join(folder, 'backup.tar.gz');
  owner = await source.addUser({ name: 'दाल "मिल", (प्रा.) \\ लि.' });
  const trade = await postTrade(owner, { quantity: 10.001, specsNote: 'two\nlines' });
  document = (await uploadDocument(owner, trade)).body;
  await agreeDeal(owner, await source.addUser(), trade);
  price = priceRow(trade.commodityId, await addMandi(source), source.today(), 5600.5);
  await loadPrices(source, [price, { ...price, grade: 'FAQ' }]);
  await vi.waitUntil(async () => (await everyRow(source.platform)).trades_to_match.length === 0, 20_000);
  await writeBackup(source.platform, archive);
  original = await everyRow(source.platform);
});
afterAll(() => rm(folder, { recursive: true }));

test('an embedded install moves to PostgreSQL and back with every row and file equal', async () => {
  const { platform, environment } = await emptyInstall();
  await restoreBackup(platform, archive);
  expect(original.trades).toHaveLength(1);
  expect(await everyRow(platform)).toEqual(original);

  const back = await emptyInstall({ embedded: true });
  await writeBackup(platform, `${archive}.second`);
  await restoreBackup(back.platform, `${archive}.second`);
  expect(await everyRow(back.platform)).toEqual(original);

  const moved = await startTestServer({ environment });
  onTestFinished(() => moved.close());
  expect(await new ApiClient(moved.url, owner.token).get(`/documents/${document.fileKey}`)).toEqual(samplePdf());
  expect(await loadPrices(moved, [{ ...price, variety: 'Yellow' }])).toBe(2);
  await expect(restoreBackup(platform, archive, { overwrite: true })).rejects.toThrow('Stop it before restoring');
});

test('data is replaced only when asked, and never by a damaged archive', async () => {
  const { platform } = await emptyInstall();
  await addMandi({ platform });
  const before = await everyRow(platform);
  await writeFile(`${archive}.cut`, (await readFile(archive)).subarray(0, -5));

  await expect(restoreBackup(platform, archive)).rejects.toThrow('--overwrite');
  await expect(restoreBackup(platform, `${archive}.cut`, { overwrite: true })).rejects.toThrow(
    'This backup is damaged',
  );
  for (const share of [0.01, 0.3, 0.6, 0.99]) {
    const bytes = await readFile(archive);
    bytes[Math.floor(share * bytes.length)] ^= 4;
    await writeFile(`${archive}.flipped`, bytes);
    await expect(restoreBackup(platform, `${archive}.flipped`, { overwrite: true })).rejects.toThrow(
      'This backup is damaged',
    );
  }
  await expect(restoreBackup(platform, `${archive}.absent`, { overwrite: true })).rejects.toThrow('ENOENT');
  await expect(writeBackup(platform, path.join(folder, 'absent', 'backup'))).rejects.toThrow('ENOENT');
  expect(await everyRow(platform)).toEqual(before);

  await restoreBackup(platform, archive, { overwrite: true });
  expect(await everyRow(platform)).toEqual(original);
});

test('the command backs up no install that it would first have to make', async () => {
  const outcome = await runCommand(['backup', '--overwrite', archive], { DATA_DIR: path.join(folder, 'mistyped') });
  expect(outcome).toMatchObject({ code: 1, stderr: expect.stringContaining('There is no database') });
});

test("a table of the operator's own neither spoils a backup nor is lost to a restore", async () => {
  const { platform } = await emptyInstall();
  const { pool } = platform.engine;
  await pool.query('create table own_notes as select 1 as note');
  await writeBackup(platform, `${archive}.beside`);
  await restoreBackup(platform, `${archive}.beside`);
  expect((await pool.query('select * from own_notes')).rows).toEqual([{ note: 1 }]);
});

test('a backup says how many documents the file store no longer had', async () => {
  const { platform } = await emptyInstall();
  await restoreBackup(platform, archive);
  await platform.files.remove(document.fileKey);
  expect(await writeBackup(platform, `${archive}.short`)).toMatchObject({
    documents: 1,
    missingDocuments: 1,
    file: `${archive}.short.incomplete`,
  });
});

test('restored imports do not offer the uploads that a backup leaves out', async () => {
  const analyst = await source.addUser({ staffRole: 'analyst' });
  await analyst.post('/imports', fileForm(priceFile([{}])));
  await analyst.post('/prices/bulk', fileForm(priceFile([{}])));
  await writeBackup(source.platform, `${archive}.imports`);
  const { platform } = await emptyInstall();
  await restoreBackup(platform, `${archive}.imports`);
  const { rows } = await platform.engine.pool.query('select status, has_file from price_imports');
  expect(rows).toEqual([{ status: 'saved', has_file: false }]);
});

test('a later version migrates what it restores, and an earlier one refuses its backups', async () => {
  const migrations = path.join(folder, 'migrations');
  await cp(SOURCE_LAYOUT.migrations, migrations, { recursive: true });
  const journal = JSON.parse(await readFile(`${migrations}/meta/_journal.json`, 'utf8'));
  journal.entries.push({ tag: 'later', when: journal.entries.at(-1).when + 1 });
  await writeFile(`${migrations}/meta/_journal.json`, JSON.stringify(journal));
  await writeFile(
    `${migrations}/later.sql`,
    `alter table trades add lots numeric;
     update trades set lots = quantity * 2;
     CREATE TYPE "public"."tallied" AS ENUM('trades');
     create table tallies (name tallied primary key, total int);
     insert into tallies select 'trades', count(*) from trades;
     create view newest_version as select 2 as version;
     create function tally() returns trigger language plpgsql as 'begin update tallies set total = total + 1; return null; end';
     create trigger tally after insert or update on trades for each row execute function tally()`,
  );

  const { platform: later } = await emptyInstall({ layout: { ...SOURCE_LAYOUT, migrations } });
  await restoreBackup(later, archive);
  expect((await later.engine.pool.query('select lots from trades')).rows).toEqual([{ lots: '20.002' }]);
  await writeBackup(later, `${archive}.later`);
  await expect(restoreBackup(source.platform, `${archive}.later`)).rejects.toThrow('newer version');

  const tallies = async () => (await later.engine.pool.query('select total from tallies')).rows;
  await restoreBackup(later, `${archive}.later`, { overwrite: true });
  expect(await tallies()).toEqual([{ total: 1 }]);
  await later.engine.pool.query('update trades set lots = 0');
  expect(await tallies()).toEqual([{ total: 2 }]);
});

test('a new device is not given the series of paper numbers that another took after the backup', async () => {
  const seriesFrom = async ({ url }) =>
    (await new ApiClient(url, owner.token).post('/ledger/sync', { changes: [], series: null })).series;
  await seriesFrom(source);
  await writeBackup(source.platform, `${archive}.series`);
  const forgotten = await seriesFrom(source);

  const { platform, environment } = await emptyInstall();
  await restoreBackup(platform, `${archive}.series`);
  const restored = await startTestServer({ environment });
  onTestFinished(() => restored.close());
  expect(await seriesFrom(restored)).toBeGreaterThan(forgotten);
});
