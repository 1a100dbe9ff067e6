import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';

import { sql } from 'drizzle-orm';

import { trades } from '#schema/trades';

export const tradeLock = (id: string): SQL => sql`select from ${trades} where ${trades.id} = ${id} for no key update`;

async function countWaiters({ db }: Platform): Promise<number> {
  const { rows } = await db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Holds a lock, and starts each act only once the one before it has ended or is seen to wait. Then lets them all go. */
export async function queueBehind<Result>(
  platform: Platform,
  lock: SQL,
  acts: (() => Promise<Result>)[],
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  let ended = 0;
  await platform.transaction(async (tx) => {
    await tx.execute(lock);
    for (const act of acts) {
      results.push(act().finally(() => ended++));
      while (ended + (await countWaiters(platform)) < results.length);
    }
  });
  return Promise.all(results);
}
