import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { MergedField } from './moving/moveSeries';

import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import { lockCatalogue } from '#features/catalogue';
import { priceAlerts, pricePins, supportPrices } from '#schema/prices';
import { moveClosures } from './calendar/closures';
import { resetCrossings } from './following/crossings';
import { moveHomeCrops } from './following/moveHomes';
import { moveSeries } from './moving/moveSeries';
import { removeDays } from './write/days';
import { lockCommodities, priceStep, priceTransaction } from './write/locks';

interface Move {
  field: MergedField;
  fromId: string;
  intoId: string;
}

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

async function moveFollowers(tx: Transaction, { field, fromId, intoId }: Move): Promise<void> {
  if (field === 'commodityId') await moveHomeCrops(tx, fromId, intoId);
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

/**
 * For a merge: moves prices from one mandi or commodity to another in short steps. All else about them moves in the last
 * step, together with whatever `conclude` does. Safe to run again. Call `rebuildStaleDays` afterwards.
 */
export async function movePrices(
  platform: Platform,
  move: Move,
  conclude: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const { field, fromId, intoId } = move;
  await moveSeries((work) => priceStep(platform, work), field, fromId, intoId);
  await priceTransaction(platform, async (tx) => {
    await lockCatalogue(tx);
    // For any price that was typed in meanwhile.
    await moveSeries((work) => work(tx), field, fromId, intoId);
    if (field === 'mandiId') {
      await moveClosures(tx, fromId, intoId);
    } else {
      await lockCommodities(tx, [fromId, intoId]);
      await moveSupportPrices(tx, fromId, intoId);
      await removeDays(tx, fromId);
    }
    await moveFollowers(tx, move);

    // The market has not moved, so alerts follow the joined prices in silence.
    const watched = await tx
      .selectDistinct({ id: priceAlerts.commodityId })
      .from(priceAlerts)
      .where(eq(priceAlerts[field], intoId));
    const watchedIds = watched.map(({ id }) => id);
    await lockCommodities(tx, watchedIds);
    await resetCrossings(tx, watchedIds);
    await conclude(tx);
  });
}
