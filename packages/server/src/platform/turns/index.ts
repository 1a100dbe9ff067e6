import type { Platform } from '..';

import pLimit from 'p-limit';

import { perPlatform } from '..';

/** Long work of which one runs at a time, across all processes. A process that dies gives its turn up. */
export interface Turn {
  take<Result>(platform: Platform, work: () => Promise<Result>): Promise<Result>;
  isFree(platform: Platform): Promise<boolean>;
}

export function createTurn(name: string): Turn {
  const processTurn = perPlatform(() => pLimit(1));
  const key = [`tarazu ${name}`];

  return {
    take: (platform, work) =>
      processTurn(platform)(async () => {
        if (platform.engine.kind === 'embedded') return work();
        const client = await platform.engine.pool.connect();
        // Closing the connection frees the lock.
        return client
          .query('select pg_advisory_lock(hashtext($1))', key)
          .then(work)
          .finally(() => client.release(true));
      }),
    async isFree(platform) {
      const { rows } = await platform.engine.pool.query<{ free: boolean }>(
        'select pg_try_advisory_xact_lock(hashtext($1)) as free',
        key,
      );
      return processTurn(platform).activeCount === 0 && rows[0]?.free === true;
    },
  };
}
