import type { QuotedUnit } from '@tarazu/domain/desk';
import type { HeldDecision, HeldOutcome } from '@tarazu/domain/imports';
import type { SQL } from 'drizzle-orm';
import type { Reporter } from '#features/prices';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { HeldRow } from './waiting';

import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupBy, uniq, uniqBy } from 'es-toolkit';

import { inQuintals, likelyUnits, quoteKey } from '@tarazu/domain/desk';
import { Refusal } from '@tarazu/domain/messages';
import { standardUnit } from '@tarazu/domain/units';
import { recordStaffAction } from '#features/accounts';
import { getCommodity } from '#features/catalogue';
import { addToBatch, compareWithStored, finishPriceBatch, requireOwnMandis } from '#features/prices';
import { heldPrices, priceImports } from '#schema/imports';
import { inImportTurn } from '../saving/turn';
import { rememberUnit } from './quotedUnits';
import { heldQuote, isWaiting } from './waiting';

type Waiting = HeldRow & { batchId: number | null };

const heldPair = sql`${heldPrices.mandiId}, ${heldPrices.commodityId}`;

/** The waiting rows that agree in these columns with any of those named. */
function waitingAlike(db: Database, columns: SQL, ids: string[]): Promise<Waiting[]> {
  return db
    .select({ ...getTableColumns(heldPrices), batchId: priceImports.priceBatchId })
    .from(heldPrices)
    .innerJoin(priceImports, eq(priceImports.id, heldPrices.importId))
    .where(
      and(isWaiting, sql`(${columns}) in (select ${columns} from ${heldPrices} where ${inArray(heldPrices.id, ids)})`),
    )
    .orderBy(heldPrices.date);
}

/** As the list shows them, where a row that several files hold is one. */
function countOf(rows: Waiting[]): number {
  return uniqBy(rows, (row) => [row.commodityId, row.mandiId, row.date, row.variety, quoteKey(row)].join()).length;
}

async function remove(tx: Transaction, rows: Waiting[]): Promise<void> {
  await tx.delete(heldPrices).where(sql`${heldPrices.id} = any(${sql.param(rows.map(({ id }) => id))})`);
}

async function discard(platform: Platform, actorId: string, rows: Waiting[]): Promise<HeldOutcome> {
  const count = countOf(rows);
  await platform.transaction(async (tx) => {
    await remove(tx, rows);
    if (count > 0) await recordStaffAction(tx, { action: 'held_price_discarded', actorId, at: platform.now(), count });
  });
  return { done: true, saved: 0, discarded: count, typedStanding: 0 };
}

/** Each price joins the batch of its file, so that undoing the import takes it back too. */
async function confirm(
  platform: Platform,
  actorId: string,
  rows: Waiting[],
  replacesTyped = false,
): Promise<HeldOutcome> {
  const compared = replacesTyped ? [] : await compareWithStored(platform.db, rows);
  const typedStanding = countOf(compared.flatMap(({ row, effect }) => (effect === 'typed' ? row : [])));
  for (const [key, ofBatch] of Object.entries(groupBy(rows, (row) => Number(row.batchId)))) {
    const batch = { batchId: Number(key), isTyped: false, replacesTyped, addsGrades: true };
    await addToBatch(platform, { batch, slices: [ofBatch], conclude: (tx) => remove(tx, ofBatch) });
    await finishPriceBatch(platform, batch.batchId);
  }
  const count = countOf(rows);
  if (count > 0)
    await recordStaffAction(platform.db, { action: 'held_price_confirmed', actorId, at: platform.now(), count });
  return { done: true, saved: count - typedStanding, discarded: 0, typedStanding };
}

/** Remembers the unit of these rows' mandis and commodities, and gives every waiting row that it explains. */
async function explainBy(platform: Platform, actorId: string, unit: QuotedUnit, named: Waiting[]): Promise<Waiting[]> {
  const isExplained = (row: Waiting): boolean => likelyUnits(row.modalPrice, row.usualPrice).includes(unit);
  if (!named.every(isExplained)) throw new Refusal('invalid', 'held_unit_unlikely', { field: 'unit' });
  await platform.transaction(async (tx) => {
    for (const id of uniq(named.map(({ commodityId }) => commodityId))) {
      const isByWeight = standardUnit((await getCommodity(tx, id)).unit) === 'quintal';
      if (!isByWeight) throw new Refusal('invalid', 'unit_mismatch', { field: 'unit' });
    }
    for (const row of named) await rememberUnit(tx, row, unit, { actorId, at: platform.now() });
  });
  return (
    await waitingAlike(
      platform.db,
      heldPair,
      named.map(({ id }) => id),
    )
  ).filter(isExplained);
}

export function decideHeldPrices(platform: Platform, actor: Reporter, input: HeldDecision): Promise<HeldOutcome> {
  return inImportTurn(platform, async () => {
    const named = await waitingAlike(platform.db, heldQuote, input.ids);
    requireOwnMandis(
      actor,
      named.map(({ mandiId }) => mandiId),
    );
    if (input.decision === 'discard') return discard(platform, actor.id, named);
    if (input.decision === 'confirm') return confirm(platform, actor.id, named, input.replaceTyped);

    const { unit } = input;
    const rows = await explainBy(platform, actor.id, unit, named);
    if (unit === 'piece') return discard(platform, actor.id, rows);
    return confirm(
      platform,
      actor.id,
      rows.map((row) => inQuintals(row, unit)),
      input.replaceTyped,
    );
  });
}
