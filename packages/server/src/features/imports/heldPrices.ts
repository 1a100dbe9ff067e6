import type { HeldPrice } from '@tarazu/domain/imports';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import * as z from 'zod';

import { dayField, idField } from '@tarazu/domain/input';
import { toRupees } from '@tarazu/domain/money';
import { recordStaffAction } from '#features/accounts';
import { finishPriceBatch, savePrices } from '#features/prices';
import { readCursor, toPage } from '#platform/http';
import { commodities, mandis } from '#schema/catalogue';
import { heldPrices, priceImports } from '#schema/imports';
import { toFilePrice } from './records';
import { toPriceFinding } from './review/tally';
import { inImportTurn } from './saving/turn';

const ofSavedImport = and(eq(priceImports.id, heldPrices.importId), eq(priceImports.status, 'saved'));

/** Newest day first, with each commodity's rows together. */
export async function listHeldPrices(db: Database, { limit, cursor }: PageQuery): Promise<Page<HeldPrice>> {
  const { date, commodityId, id } = heldPrices;
  const after = readCursor(cursor, z.tuple([dayField, idField, idField]));
  const rows = await db
    .select({ held: heldPrices, commodity: commodities, mandi: mandis, fileName: priceImports.fileName })
    .from(heldPrices)
    .innerJoin(priceImports, ofSavedImport)
    .innerJoin(commodities, eq(commodities.id, commodityId))
    .innerJoin(mandis, eq(mandis.id, heldPrices.mandiId))
    .where(after && sql`(${date}, ${commodityId}, ${id}) < ${after}`)
    .orderBy(desc(date), desc(commodityId), desc(id))
    .limit(limit + 1);

  const { items, nextCursor } = toPage(rows, limit, ({ held }) => [held.date, held.commodityId, held.id]);
  return {
    nextCursor,
    items: items.map(({ held, commodity, mandi, fileName }) => ({
      id: held.id,
      fileName,
      line: held.line,
      price: toFilePrice(toPriceFinding({ ...held, commodity, mandi })),
      usualPrice: toRupees(held.usualPrice),
    })),
  };
}

function removeHeldPrices(
  platform: Platform,
  ids: string[],
  action: 'held_price_confirmed' | 'held_price_discarded',
  actorId: string,
): Promise<void> {
  return platform.transaction(async (tx) => {
    const { rowCount: count } = await tx.delete(heldPrices).where(inArray(heldPrices.id, ids));
    if (count) await recordStaffAction(tx, { action, actorId, at: platform.now(), count });
  });
}

/** Each price joins the batch of its file, so that undoing the import takes it back too. */
export function confirmHeldPrices(platform: Platform, ids: string[], actorId: string): Promise<void> {
  return inImportTurn(platform, async () => {
    const rows = await platform.db
      .select({ ...getTableColumns(heldPrices), batchId: priceImports.priceBatchId })
      .from(heldPrices)
      .innerJoin(priceImports, ofSavedImport)
      .where(inArray(heldPrices.id, ids));
    for (const [batchId, ofBatch] of Object.entries(groupBy(rows, (row) => Number(row.batchId)))) {
      await savePrices(platform, Number(batchId), ofBatch);
      await finishPriceBatch(platform, Number(batchId));
    }
    await removeHeldPrices(platform, ids, 'held_price_confirmed', actorId);
  });
}

export function discardHeldPrices(platform: Platform, ids: string[], actorId: string): Promise<void> {
  return removeHeldPrices(platform, ids, 'held_price_discarded', actorId);
}
