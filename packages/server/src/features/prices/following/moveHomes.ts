import type { Transaction } from '#platform/db';

import { arrayContains, sql } from 'drizzle-orm';

import { priceHomes } from '#schema/prices';

/** For a merge. */
export async function moveHomeCrops(tx: Transaction, fromId: string, intoId: string): Promise<void> {
  const { commodityIds } = priceHomes;
  await tx
    .update(priceHomes)
    .set({ commodityIds: sql`array_replace(${commodityIds}, ${fromId}::uuid, ${intoId}::uuid)` })
    .where(arrayContains(commodityIds, [fromId]));
}
