import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { freePort } from './ports';
import { findProgram } from './programs';

export interface Postgres {
  url: string;
  start(): Promise<void>;
  /** As abrupt as a crash. */
  stop(): Promise<void>;
  remove(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

/** A real PostgreSQL on loopback, in a temporary folder. Benchmarks pass settings of their own. */
export async function startPostgres(settings: Record<string, string> = { fsync: 'off' }): Promise<Postgres> {
  const control = findProgram('pg_ctl');
  if (!control) throw new Error('PostgreSQL is not on PATH. Install it: sudo apt-get install postgresql');
  const folder = await mkdtemp(path.join(tmpdir(), 'tarazu-postgres-'));
  const owner = unprivileged();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = async (...words: string[]) =>
    void (await promisify(execFile)(control, ['-D', folder, ...words], { ...owner, cwd: folder }));

  const port = await freePort();
  const options = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, ...settings });
  const start = () =>
    run('start', '-l', 'server.log', '-o', options.map(([name, value]) => `-c ${name}=${value}`).join(' '));
  const stop = () => run('stop', '-m', 'immediate');
  const stopAtExit = () => execFileSync(control, ['-D', folder, 'stop', '-m', 'immediate'], { ...owner, cwd: folder });

  await run('init', '-o', '--username=postgres --auth=trust --encoding=UTF8 --locale=C --no-sync');
  await start();
  process.once('exit', stopAtExit);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      process.off('exit', stopAtExit);
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}

/** Returns the address of a new, empty database. */
export async function createDatabase(clusterUrl = process.env.TEST_POSTGRES_URL!): Promise<string> {
  const name = `tarazu_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}
