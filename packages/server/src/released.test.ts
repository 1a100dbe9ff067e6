// test/released/ holds a made-up install that each release wrote, with every table filled, and what its API answered.
// Those files never change. A reply may gain fields; one whose meaning changes on purpose is named in CHANGED_SINCE.
import { hash } from 'node:crypto';
import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';

import { openEmbeddedEngine } from '#platform/db/embedded';
import { createLog } from '#platform/log';
import { ApiClient } from '#test/client';
import { startTestServer, temporaryFolder } from '#test/harness';
import { fileForm } from '#test/imports';
import { SOURCE_LAYOUT } from '#test/layout';
import { createDatabase } from '#test/postgres';
import { restoreBackup } from '#workflows/backup';
import { openInstall, readSettings } from '.';
import { openPostgresEngine } from './platform/db/postgres';

const CHANGED_SINCE: { route: RegExp; fields: string[] }[] = [
  // Both are made again by the next refresh, on unseen outcomes.
  { route: /\/outlooks/, fields: ['trial', 'direction'] },
  // A trade is judged at the nearest mandi, and no longer against all India.
  { route: /./, fields: ['mandiLevel', 'percentFromLevel', 'comparedDeals'] },
  // They now include the known mandis that are not yet in use.
  { route: /\/names/, fields: ['suggestions'] },
];

/** The upgrade fills these in. */
const lacksHindi = (field, value) => field.endsWith('ameHi') && !/[\u0900-\u097f]/.test(value);

const fixture = (name) => path.join(import.meta.dirname, '../test/released/0.1.0', name);
const { askedAt, tokens, calls } = JSON.parse(await readFile(fixture('answers.json'), 'utf8'));

async function loadDatabase({ DATABASE_URL, DATA_DIR }) {
  const log = createLog('error');
  const engine = await (DATABASE_URL
    ? openPostgresEngine(DATABASE_URL, 1, log)
    : openEmbeddedEngine(DATA_DIR, SOURCE_LAYOUT, log));
  // The embedded database comes already migrated.
  await engine.pool.query('drop schema if exists public, drizzle, pgboss cascade; create schema public');
  await engine.pool.query(gunzipSync(await readFile(fixture('database.sql.gz'))).toString());
  // Jobs go by the database's own clock.
  await engine.pool.query(`update pgboss.job set start_after = now(), keep_until = 'infinity'`);
  await engine.close();
  await cp(fixture('documents'), path.join(DATA_DIR, 'documents'), { recursive: true });
}

async function loadBackup(environment) {
  const platform = await openInstall({ settings: readSettings(environment), layout: SOURCE_LAYOUT });
  await restoreBackup(platform, fixture('backup.tar.gz')).finally(() => platform.close());
}

async function serveAfter(load, engine) {
  const environment = {
    PUBLIC_URL: 'https://tarazu.example',
    DATA_DIR: await temporaryFolder(),
    DATABASE_URL: engine === 'postgres' ? await createDatabase() : '',
  };
  onTestFinished(() => rm(environment.DATA_DIR, { recursive: true }));
  await load(environment);
  const server = await startTestServer({ environment });
  onTestFinished(() => server.close());
  server.setTime(askedAt);
  expect((await server.visitor.request('GET', '/en/')).status, 'its public pages stay closed').toBe(404);
  return server;
}

async function expectAnswer(server, call, answer) {
  const client = new ApiClient(server.url, tokens[call.user]);
  const sent = call.file ? fileForm(call.file) : call.body;
  const { status, body } = await client.request(call.method, call.path, sent, call.headers);
  const changed = CHANGED_SINCE.flatMap(({ route, fields }) => (route.test(call.path) ? fields : []));
  const unchanged = JSON.parse(
    JSON.stringify(answer, (field, value) => (changed.includes(field) || lacksHindi(field, value) ? undefined : value)),
  );
  const reply = { status, body: Buffer.isBuffer(body) ? { sha256: hash('sha256', body) } : body };
  expect.soft(reply, `${call.method} ${call.path} as ${call.user}`).toMatchObject(unchanged);
}

test('the released migration is as it was, and each later one is dated after it, or it would be skipped', () => {
  const migrations = readMigrationFiles({ migrationsFolder: SOURCE_LAYOUT.migrations });
  const dates = migrations.map(({ folderMillis }) => folderMillis);
  expect(migrations[0].hash).toBe('fc7e229d14110201fa1f59134cbd361b0b3417ee2b96b8dcd4c435e5d10debc9');
  expect(dates[0]).toBe(1799348111974);
  expect(dates).toEqual([...new Set(dates)].sort((first, second) => first - second));
});

test.each(['postgres', 'embedded'])("0.1.0's %s database opens whole, and its waiting jobs run", async (engine) => {
  const server = await serveAfter(loadDatabase, engine);
  const unfinished = `select name from pgboss.job where keep_until = 'infinity' and state <> 'completed'`;
  await expect.poll(async () => (await server.platform.engine.pool.query(unfinished)).rows).toEqual([]);
  expect(server.inbox.messages).toMatchObject([{ to: 'invited@tarazu.example' }]);
  for (const call of calls) await expectAnswer(server, call, call.answer);
});

test("0.1.0's backup is restored whole, through every migration since", async () => {
  const server = await serveAfter(loadBackup, 'postgres');
  for (const call of calls) await expectAnswer(server, call, call.afterRestore ?? call.answer);
});
