import type { Transaction } from '#platform/db';

import { sql } from 'drizzle-orm';

/** Writers of one commodity take turns, or each would summarise without the other's points. Sorted, so none deadlock. */
export async function lockCommodities(tx: Transaction, commodityIds: Iterable<string>): Promise<void> {
  const ids = [...new Set(commodityIds)].sort();
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended('prices ' || id, 0)) from unnest(${sql.param(ids)}::text[]) as id`,
  );
}
