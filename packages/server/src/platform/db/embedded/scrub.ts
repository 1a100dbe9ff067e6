// A deleted row's bytes linger in its page, in indexes, in the planner's samples and in the log.
import type pg from 'pg';
import type { Scrubbing } from '../engine';

import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { onlyRow } from '../results';
import { LOG_FOLDER } from './folder';
import { queryWhenFree } from './giveWay';
import { rewriteInSteps } from './rewrite';
import { analysing } from './upkeep';

/** The most that VACUUM FULL gets through in a moment. */
const SMALL_TABLE_BYTES = 2 * 2 ** 20;

export async function rewriteTables(pool: pg.Pool, { spared, requireRoom }: Scrubbing): Promise<void> {
  const { rows } = await pool.query<{ name: string; bytes: number; isPartition: boolean }>(
    `select format('%I.%I', schemaname, pg_class.relname) as name, pg_total_relation_size(relid)::float8 as bytes,
       relispartition as "isPartition"
     from pg_stat_user_tables join pg_class on pg_class.oid = relid
     where relkind = 'r' and relpersistence <> 't' and pg_class.relname <> all($1)`,
    [spared],
  );
  for (const { name, bytes, isPartition } of rows) {
    // Once for the new copy, and once for the log of it.
    requireRoom(2 * bytes);
    // The only partitions are the job queues, which hold half a day's jobs.
    if (isPartition || bytes <= SMALL_TABLE_BYTES) await queryWhenFree(pool, `vacuum full ${name}`);
    else await rewriteInSteps(pool, name);
    // Analysing a table that is now empty would leave its old samples.
    const oid = `'${name}'::regclass`;
    await queryWhenFree(
      pool,
      `delete from pg_statistic where starelid in (select ${oid} union select indexrelid from pg_index where indrelid = ${oid});
       ${analysing(name, bytes)}`,
    );
  }
  await pool.query('vacuum full pg_statistic');
}

/** Spent log files are renamed for later use with their contents, so those go, and the log moves on to a new one. */
export async function startFreshLog(pool: pg.Pool, folder: string): Promise<void> {
  const logs = path.join(folder, LOG_FOLDER);
  // Holding the connection keeps the log where it is.
  const client = await pool.connect();

  async function removeSpentFiles(): Promise<void> {
    const { rows } = await client.query<{ name: string }>(
      'select pg_walfile_name(pg_current_wal_insert_lsn()) as name',
    );
    const current = onlyRow(rows).name;
    for (const name of await readdir(logs)) {
      if (name.length === current.length && name > current) await rm(path.join(logs, name));
    }
  }

  try {
    await removeSpentFiles();
    await client.query('select pg_switch_wal()');
    await client.query('checkpoint');
    await removeSpentFiles();
  } finally {
    client.release();
  }
}
