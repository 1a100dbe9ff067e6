import type { Day } from '@tarazu/domain/days';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { SupportPrice, SupportPriceInput } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { and, desc, eq, lte, sql } from 'drizzle-orm';
import * as z from 'zod';

import { dayField, idField } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { recordStaffAction } from '#features/accounts';
import { requireActiveCommodity } from '#features/catalogue';
import { onlyRow } from '#platform/db';
import { readCursor, toPage } from '#platform/http';
import { supportPrices } from '#schema/prices';
import { lockCommodities } from './write/locks';

function toSupportPrice(row: typeof supportPrices.$inferSelect): SupportPrice {
  return { ...row, price: toRupees(row.price) };
}

/** A season's price stays in force until the next season's starts. */
export async function supportPriceOn(db: Database, commodityId: string, day: Day): Promise<SupportPrice | null> {
  const [row] = await db
    .select()
    .from(supportPrices)
    .where(and(eq(supportPrices.commodityId, commodityId), lte(supportPrices.effectiveFrom, day)))
    .orderBy(desc(supportPrices.effectiveFrom))
    .limit(1);
  return row ? toSupportPrice(row) : null;
}

export async function listSupportPrices(
  db: Database,
  { commodityId, limit, cursor }: PageQuery & { commodityId?: string },
): Promise<Page<SupportPrice>> {
  const after = readCursor(cursor, z.tuple([dayField, idField]));
  const rows = await db
    .select()
    .from(supportPrices)
    .where(
      and(
        commodityId ? eq(supportPrices.commodityId, commodityId) : undefined,
        after && sql`(${supportPrices.effectiveFrom}, ${supportPrices.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(supportPrices.effectiveFrom), desc(supportPrices.id))
    .limit(limit + 1);
  return toPage(rows.map(toSupportPrice), limit, ({ effectiveFrom, id }) => [effectiveFrom, id]);
}

/** Replaces any price of that commodity that starts on the same day. */
export function setSupportPrice(platform: Platform, actorId: string, input: SupportPriceInput): Promise<SupportPrice> {
  const { commodityId } = input;
  return platform.transaction(async (tx) => {
    await lockCommodities(tx, [commodityId]);
    await requireActiveCommodity(tx, commodityId);
    const rows = await tx
      .insert(supportPrices)
      .values(input)
      .onConflictDoUpdate({ target: [supportPrices.commodityId, supportPrices.effectiveFrom], set: input })
      .returning();
    await recordStaffAction(tx, { action: 'msp_set', actorId, at: platform.now(), commodityId });
    return toSupportPrice(onlyRow(rows));
  });
}

export function removeSupportPrice(platform: Platform, actorId: string, id: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const { commodityId } = orNotFound((await tx.select().from(supportPrices).where(eq(supportPrices.id, id)))[0]);
    await lockCommodities(tx, [commodityId]);
    orNotFound((await tx.delete(supportPrices).where(eq(supportPrices.id, id)).returning())[0]);
    await recordStaffAction(tx, { action: 'msp_removed', actorId, at: platform.now(), commodityId });
  });
}
