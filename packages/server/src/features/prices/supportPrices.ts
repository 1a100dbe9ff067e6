import type { Day } from '@tarazu/domain/days';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { SupportPrice, SupportPriceInput } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import * as z from 'zod';

import { looksLikeSlip } from '@tarazu/domain/desk';
import { formatRupees } from '@tarazu/domain/format';
import { dayField, idField } from '@tarazu/domain/input';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { toPaise, toRupees } from '@tarazu/domain/money';
import { recordStaffAction } from '#features/accounts';
import { requireActiveCommodity } from '#features/catalogue';
import { onlyRow } from '#platform/db';
import { readCursor, toPage } from '#platform/http';
import { supportPrices } from '#schema/prices';
import { currentLevels } from './read/levels';
import { lockCommodities, priceTransaction } from './write/locks';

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

async function askIfImplausible(db: Database, { commodityId, effectiveFrom, price }: SupportPriceInput): Promise<void> {
  const yardsticks = [
    await supportPriceOn(db, commodityId, effectiveFrom).then((last) => last && toPaise(last.price)),
    (await currentLevels(db, [commodityId])).get(commodityId)?.price,
  ];
  // Either may itself be a slip, so being near one of them is enough.
  const [usual, other = usual] = compact(yardsticks);
  if (!usual || !other || !looksLikeSlip(price, usual) || !looksLikeSlip(price, other)) return;
  const params = { price: formatRupees(toRupees(price)), usual: formatRupees(toRupees(usual)) };
  throw new Refusal('conflict', 'price_implausible', { field: 'price', params });
}

/** Replaces any price of that commodity that starts on the same day. */
export function setSupportPrice(
  platform: Platform,
  actorId: string,
  { confirmed, ...input }: SupportPriceInput,
): Promise<SupportPrice> {
  const { commodityId } = input;
  return priceTransaction(platform, async (tx) => {
    await lockCommodities(tx, [commodityId]);
    await requireActiveCommodity(tx, commodityId);
    if (!confirmed) await askIfImplausible(tx, input);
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
  return priceTransaction(platform, async (tx) => {
    const { commodityId } = orNotFound((await tx.select().from(supportPrices).where(eq(supportPrices.id, id)))[0]);
    await lockCommodities(tx, [commodityId]);
    orNotFound((await tx.delete(supportPrices).where(eq(supportPrices.id, id)).returning())[0]);
    await recordStaffAction(tx, { action: 'msp_removed', actorId, at: platform.now(), commodityId });
  });
}
