import type { Log } from '../log';
import type { Engine } from './engine';

import { asyncNoop, noop } from 'es-toolkit';

import { OperatorError } from '../operatorError';
import { createPool, inReadTransaction } from './engine';
import { PATIENCE_MS, startWatchdog } from './watchdog';

export async function openPostgresEngine(
  url: string,
  poolSize: number,
  log: Log,
  patienceMs = PATIENCE_MS,
): Promise<Engine> {
  const watchdog = startWatchdog(url, log, patienceMs);
  const pool = createPool(
    { connectionString: url, max: poolSize, keepAlive: true, idleTimeoutMillis: 300_000, onConnect: watchdog.watch },
    log,
  );
  const close = (): Promise<void> => pool.end().finally(watchdog.stop);
  await pool.query('select 1').catch(async (error: NodeJS.ErrnoException) => {
    await close();
    throw new OperatorError(`DATABASE_URL: Cannot connect (${error.message || error.code})`);
  });

  return {
    kind: 'postgres',
    pool,
    // A server that is away is waited for, and looks after its own files.
    died: new Promise(noop),
    giveWay: asyncNoop,
    tidy: asyncNoop,
    scrub: asyncNoop,
    async alone(work) {
      const client = await pool.connect();
      try {
        await client.query(`select pg_advisory_lock(hashtext('tarazu start-up'))`);
        return await work();
      } finally {
        client.release(true); // Closing the connection frees the lock.
      }
    },
    readSnapshot: (read) => inReadTransaction(pool, read),
    close,
  };
}
