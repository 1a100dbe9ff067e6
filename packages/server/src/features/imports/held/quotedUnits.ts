import type { QuotedUnit, QuotingHabit, RememberedUnit, RememberedUnitsQuery } from '@tarazu/domain/desk';
import type { Page } from '@tarazu/domain/input';
import type { PriceRow } from '@tarazu/domain/prices';
import type { MergedField, Reporter } from '#features/prices';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { heldPrices } from '#schema/imports';

import { and, eq, notInArray } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';

import { habitOf } from '@tarazu/domain/desk';
import { orNotFound } from '@tarazu/domain/messages';
import { recordStaffAction } from '#features/accounts';
import { isOwnMandi, requireOwnMandis } from '#features/prices';
import { pagedByTime, toPage } from '#platform/http';
import { commodities, mandis } from '#schema/catalogue';
import { quotedUnits } from '#schema/desk';

const NAMES = ['id', 'name', 'nameHi'] as const;

export async function readHabits(db: Database): Promise<(row: PriceRow) => QuotingHabit | undefined> {
  const byMandi = new Map(Object.entries(groupBy(await db.select().from(quotedUnits), ({ mandiId }) => mandiId)));
  return (row) => byMandi.get(row.mandiId)?.find(({ commodityId }) => commodityId === row.commodityId);
}

export async function rememberUnit(
  tx: Transaction,
  { mandiId, commodityId, modalPrice, usualPrice }: typeof heldPrices.$inferSelect,
  unit: QuotedUnit,
  by: { actorId: string; at: Date },
): Promise<void> {
  const habit = { ...habitOf(unit, modalPrice, usualPrice), createdAt: by.at };
  await tx
    .insert(quotedUnits)
    .values({ mandiId, commodityId, ...habit })
    .onConflictDoUpdate({ target: [quotedUnits.mandiId, quotedUnits.commodityId], set: habit });
  await recordStaffAction(tx, { action: 'unit_remembered', mandiId, commodityId, ...by });
}

export async function listUnits(
  db: Database,
  reporter: Reporter,
  { mandiId, limit, cursor }: RememberedUnitsQuery,
): Promise<Page<RememberedUnit>> {
  const { id, unit, createdAt } = quotedUnits;
  const { after, order } = pagedByTime('newest', cursor, createdAt, id);
  const rows = await db
    .select({ id, unit, createdAt, mandi: pick(mandis, NAMES), commodity: pick(commodities, NAMES) })
    .from(quotedUnits)
    .innerJoin(mandis, eq(mandis.id, quotedUnits.mandiId))
    .innerJoin(commodities, eq(commodities.id, quotedUnits.commodityId))
    .where(and(after, isOwnMandi(reporter, mandis.id), mandiId ? eq(mandis.id, mandiId) : undefined))
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(
    rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    limit,
    (row) => [row.createdAt, row.id],
  );
}

/** Prices that were converted by it stay. */
export function forgetUnit(platform: Platform, actor: Reporter, id: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const { mandiId, commodityId } = orNotFound(
      (await tx.delete(quotedUnits).where(eq(quotedUnits.id, id)).returning())[0],
    );
    requireOwnMandis(actor, [mandiId]);
    await recordStaffAction(tx, {
      action: 'unit_forgotten',
      actorId: actor.id,
      at: platform.now(),
      mandiId,
      commodityId,
    });
  });
}

/** For a merge. Where both sides have a unit, the kept one's stands. */
export async function moveUnits(tx: Transaction, field: MergedField, fromId: string, intoId: string): Promise<void> {
  const shared = quotedUnits[field === 'mandiId' ? 'commodityId' : 'mandiId'];
  const isMoved = eq(quotedUnits[field], fromId);
  const taken = tx.select({ shared }).from(quotedUnits).where(eq(quotedUnits[field], intoId));
  await tx
    .update(quotedUnits)
    .set({ [field]: intoId })
    .where(and(isMoved, notInArray(shared, taken)));
  await tx.delete(quotedUnits).where(isMoved);
}
