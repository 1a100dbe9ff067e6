import type { Transaction } from '../db';

import { sql } from 'drizzle-orm';

import { dataVersions } from '#schema/platform';
import { priceVersions } from '#schema/prices';

/**
 * Tells every process that what it keeps of these commodities' prices is stale. With none named, all of it is, as after
 * a change to the catalogue. Call it last: it holds a lock until the commit, which keeps versions in commit order.
 */
export async function bumpPriceVersion(tx: Transaction, commodityIds?: string[]): Promise<void> {
  const stamp = commodityIds
    ? sql`insert into ${priceVersions} select unnest(${sql.param(commodityIds)}::uuid[]), version from bumped
          on conflict (commodity_id)`
    : sql`insert into ${dataVersions} select 'catalogue', version from bumped on conflict (name)`;
  await tx.execute(sql`
    with bumped as (
      insert into ${dataVersions} values ('prices', 1)
      on conflict (name) do update set version = ${dataVersions.version} + 1 returning version)
    ${stamp} do update set version = excluded.version`);
}
