import type { Transaction } from '#platform/db';

import { arrayContains, eq, sql } from 'drizzle-orm';

import { priceHomes } from '#schema/prices';

/** For a merge. */
export async function moveHomes(
  tx: Transaction,
  field: 'mandiId' | 'commodityId',
  fromId: string,
  intoId: string,
): Promise<void> {
  const { mandiId, commodityIds } = priceHomes;
  if (field === 'mandiId') {
    await tx.update(priceHomes).set({ mandiId: intoId }).where(eq(mandiId, fromId));
  } else {
    const replaced = sql`array_replace(${commodityIds}, ${fromId}::uuid, ${intoId}::uuid)`;
    await tx
      .update(priceHomes)
      .set({ commodityIds: replaced })
      .where(arrayContains(commodityIds, [fromId]));
  }
}
