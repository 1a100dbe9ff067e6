import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { recoverImports } from '#features/imports';
import { pricePoints } from '#schema/prices';
import { runCommand, startCommand } from '#test/command';
import { finishImport, priceFile } from '#test/imports';
import { useServer } from '#test/useServer';

const server = useServer();
const storedPoints = () => server.platform.db.$count(pricePoints);

async function save(name, content) {
  const file = path.join(server.environment.DATA_DIR, name);
  await writeFile(file, content);
  return file;
}

test('after a kill in mid-import the next start leaves none of the batch, and says so', async () => {
  const file = await save('day.csv', priceFile(range(20).map((index) => ({ variety: `Kind ${index}` }))));
  // The import's last step writes to the staff log, so this stops it with its prices written but not yet shown.
  const blocker = await server.platform.engine.pool.connect();
  await blocker.query('begin; lock table staff_actions');
  const running = startCommand(['import', file, '--create-missing'], server.environment);
  const waitingLocks = `select from pg_locks where relation = 'staff_actions'::regclass and not granted
    and database = (select oid from pg_database where datname = current_database())`;
  await expect.poll(async () => (await blocker.query(waitingLocks)).rowCount, { timeout: 60_000 }).toBe(1);
  expect(await storedPoints()).toBe(0);

  await recoverImports(server.platform);
  const analyst = await server.addUser({ staffRole: 'analyst' });
  expect((await analyst.get('/imports')).items, 'one that is still alive is left alone').toMatchObject([
    { status: 'saving' },
  ]);

  running.child.kill('SIGKILL');
  await running.ended;
  blocker.release(true);
  const next = await runCommand(['import', file, '--dry-run'], { ...server.environment, LOG_LEVEL: 'warn' });
  expect(next.stderr).toContain('none of its prices are saved');
  expect(next.stdout).toContain('20 rows, 20 saved, 0 repeated, 0 held, 0 rejected');
  expect(await storedPoints()).toBe(0);

  const [record] = (await analyst.get('/imports')).items;
  expect(record).toMatchObject({ fileName: 'day.csv', status: 'interrupted' });
  await finishImport(analyst, record.id, 'save');
  expect(await storedPoints()).toBe(20);
}, 120_000);

test('each file gets its own line of JSON, and a refused one stops no other', async () => {
  const bare = await save('bare.csv', 'Kolar,06/01/2014,800,1200,1000');
  const onion = await save(
    'onion.csv',
    'Market,Date,Min,Max,Modal\nKolar,06/01/2014,800,1200,1000\n,07/01/2014,NR,NR,NR',
  );
  const options = ['--commodity', 'pyaz', '--state', 'karnataka', '--create-missing', '--json'];
  const { code, stdout } = await runCommand(['import', bare, `${bare}.gone`, onion, ...options], server.environment);
  expect(code).toBe(1);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: bare, code: 'import_no_header', message: expect.stringContaining('--columns') },
    { code: 'file_unreadable' },
    { file: onion, rows: 2, saved: 1, rejected: 1, rejectedRows: [{ line: 3 }] },
  ]);
}, 120_000);

test('--mandi takes a known mandi that has no price yet', async () => {
  const file = await save('yard.csv', 'Commodity,Modal\nWheat,2550');
  const { stdout } = await runCommand(
    ['import', file, '--mandi', 'Neemuch', '--date', '2025-04-22'],
    server.environment,
  );
  expect(stdout).toContain('22 Apr 2025: 1 new');
});
