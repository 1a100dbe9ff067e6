import type { Platform } from '#platform';

import { Mutex } from 'es-toolkit';

import { perPlatform } from '#platform';

// One import is written at a time, across all processes. So whoever has the turn knows that any import still marked
// "saving" belongs to a process that died. PostgreSQL frees a dead process's lock; the embedded database has one process.

const LOCK = `hashtext('tarazu imports')`;

const processTurn = perPlatform(() => new Mutex());

export async function inImportTurn<Result>(platform: Platform, work: () => Promise<Result>): Promise<Result> {
  const turn = processTurn(platform);
  await turn.acquire();
  try {
    if (platform.engine.kind === 'embedded') return await work();
    const client = await platform.engine.pool.connect();
    // Closing the connection frees the lock.
    return await client
      .query(`select pg_advisory_lock(${LOCK})`)
      .then(work)
      .finally(() => client.release(true));
  } finally {
    turn.release();
  }
}

export async function isImportTurnFree(platform: Platform): Promise<boolean> {
  const { rows } = await platform.engine.pool.query<{ free: boolean }>(
    `select pg_try_advisory_xact_lock(${LOCK}) as free`,
  );
  return !processTurn(platform).isLocked && rows[0]?.free === true;
}
