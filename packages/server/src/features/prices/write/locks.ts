import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { sql } from 'drizzle-orm';
import { Mutex } from 'es-toolkit';

import { perPlatform } from '#platform';

const penOf = perPlatform(() => new Mutex());

/** A process's writers of prices queue here, so that none holds a connection while it waits for a whole file. */
export async function asOnlyWriter<Result>(platform: Platform, work: () => Promise<Result>): Promise<Result> {
  const pen = penOf(platform);
  await pen.acquire();
  return work().finally(() => pen.release());
}

/** Every write to the price tables goes through this or `inOneStep`. */
export function priceTransaction<Result>(
  platform: Platform,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return asOnlyWriter(platform, () => platform.transaction(work));
}

/** One of the many `priceTransaction`s of a merge or an undo. */
export async function priceStep<Result>(
  platform: Platform,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  await platform.engine.giveWay();
  return priceTransaction(platform, work);
}

/** Writers of one commodity take turns, or each would summarise without the other's points. Sorted, so none deadlock. */
export async function lockCommodities(tx: Transaction, commodityIds: Iterable<string>): Promise<void> {
  const ids = [...new Set(commodityIds)].sort();
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended('prices ' || id, 0)) from unnest(${sql.param(ids)}::text[]) as id`,
  );
}
