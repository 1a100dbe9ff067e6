import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '#platform/db';
import type { MergedField } from './write/movePoints';

import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import { priceAlerts, pricePins, supportPrices } from '#schema/prices';
import { moveHomes } from './following/moveHomes';
import { movePoints } from './write/movePoints';

async function moveSupportPrices(tx: Transaction, fromId: string, intoId: string): Promise<void> {
  const isMoved = eq(supportPrices.commodityId, fromId);
  const keptStarts = tx
    .select({ day: supportPrices.effectiveFrom })
    .from(supportPrices)
    .where(eq(supportPrices.commodityId, intoId));
  await tx
    .update(supportPrices)
    .set({ commodityId: intoId })
    .where(and(isMoved, notInArray(supportPrices.effectiveFrom, keptStarts)));
  await tx.delete(supportPrices).where(isMoved);
}

function whatIsFollowed(table: PgTable): PgColumn[] {
  return Object.values(omit(getTableColumns(table), ['id', 'createdAt', 'reached', 'reachedVarieties']));
}

/** For a merge: moves prices, pins, alerts and support prices from one mandi or commodity to another. */
export async function movePrices(tx: Transaction, field: MergedField, fromId: string, intoId: string): Promise<void> {
  await movePoints(tx, field, fromId, intoId);
  await moveHomes(tx, field, fromId, intoId);
  if (field === 'commodityId') await moveSupportPrices(tx, fromId, intoId);

  for (const table of [pricePins, priceAlerts]) {
    const moved = await tx
      .update(table)
      .set({ [field]: intoId })
      .where(eq(table[field], fromId))
      .returning({ id: table.id });
    // Someone who followed both is left following one.
    const kept = alias(table, 'kept');
    await tx.execute(sql`
      delete from ${table} using ${table} ${kept}
      where ${table.id} = any(${sql.param(moved.map(({ id }) => id))}) and ${kept.id} <> ${table.id}
        and ${kept.userId} = ${table.userId} and ${whatIsFollowed(kept)} is not distinct from ${whatIsFollowed(table)}`);
  }
}
