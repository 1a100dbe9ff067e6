import type { Log } from '../log';
import type { Engine } from './engine';

import { OperatorError } from '../operatorError';
import { createPool, inReadTransaction } from './engine';

export async function openPostgresEngine(url: string, poolSize: number, log: Log): Promise<Engine> {
  const pool = createPool({ connectionString: url, max: poolSize, keepAlive: true, idleTimeoutMillis: 300_000 }, log);
  await pool.query('select 1').catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    throw new OperatorError(`DATABASE_URL: Cannot connect (${error.message || error.code})`);
  });

  return {
    kind: 'postgres',
    pool,
    // The server's own autovacuum does this.
    tidy: () => Promise.resolve(),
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
    close: () => pool.end(),
  };
}
