import type pg from 'pg';

import { setTimeout } from 'node:timers/promises';

const LOOK_EVERY_MS = 2;
/** So that long work still ends on a server that is never idle. */
const MAX_WAIT_MS = 200;

/** The queue alone would put a step of long work between every two statements of a request. */
export async function giveWay(pool: pg.Pool): Promise<void> {
  const deadline = performance.now() + MAX_WAIT_MS;
  while (pool.idleCount < pool.totalCount && performance.now() < deadline) await setTimeout(LOOK_EVERY_MS);
}

export async function queryWhenFree(pool: pg.Pool, statements: string): Promise<void> {
  await giveWay(pool);
  await pool.query(statements);
}
