import type { PriceRow } from '@tarazu/domain/prices';
import type { Platform } from '#platform';

import { eq, sql } from 'drizzle-orm';
import { chunk, groupBy, range } from 'es-toolkit';

import { onlyRow } from '#platform/db';
import { priceAlerts, priceBatches, pricePoints, priceSeries } from '#schema/prices';
import { announceCrossings, resetCrossings } from './following/crossings';
import { lockCommodities } from './write/locks';
import { undoPoints } from './write/undo';
import { writePrices } from './write/writePrices';

/** Short enough that requests waiting for the embedded database's one connection get their turn. */
const ROWS_PER_TRANSACTION = 2500;
/** While the database stores one lot, this process prepares the next. */
const WRITERS = { embedded: 1, postgres: 3 };

export async function openPriceBatch(platform: Platform, enteredBy: string | null): Promise<number> {
  const batch = { source: 'file', enteredBy, createdAt: platform.now() } as const;
  return onlyRow(await platform.db.insert(priceBatches).values(batch).returning()).id;
}

/**
 * Lots share no commodity, so they can be saved side by side. A commodity's rows stay together and in order of day,
 * so that its summaries are worked out as few times as can be.
 */
function intoLots(rows: readonly PriceRow[]): PriceRow[][] {
  const lots: PriceRow[][] = [];
  for (const ofCommodity of Object.values(groupBy(rows, (row) => row.commodityId))) {
    ofCommodity.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
    const last = lots.at(-1);
    if (last && last.length + ofCommodity.length <= ROWS_PER_TRANSACTION) last.push(...ofCommodity);
    else lots.push(ofCommodity);
  }
  return lots;
}

/**
 * Saves valid rows into a batch, in several transactions, and may be called again with more.
 * Whoever opened the batch must in the end finish it or, after any failure, undo it.
 */
export async function savePrices(
  platform: Platform,
  batchId: number,
  rows: readonly PriceRow[],
  onProgress?: (rowsSaved: number) => void,
): Promise<void> {
  const lots = intoLots(rows);
  const failures: unknown[] = [];
  let rowsSaved = 0;

  async function saveLots(): Promise<void> {
    for (let lot = lots.shift(); lot && failures.length === 0; lot = lots.shift()) {
      for (const part of chunk(lot, ROWS_PER_TRANSACTION)) {
        await platform.transaction((tx) => writePrices(tx, batchId, part));
        rowsSaved += part.length;
        onProgress?.(rowsSaved);
      }
    }
  }

  // A failure is thrown only when every writer has stopped, so that none adds to a batch that is being undone.
  const writers = range(WRITERS[platform.engine.kind]);
  await Promise.all(writers.map(() => saveLots().catch((error: unknown) => failures.push(error))));
  if (failures.length > 0) throw failures[0];
}

/** Price alerts wait for the whole batch, so that half a file, or one that is then rolled back, sets none off. */
export async function finishPriceBatch(platform: Platform, batchId: number): Promise<void> {
  const inBatch = platform.db
    .select({ commodityId: priceSeries.commodityId })
    .from(pricePoints)
    .innerJoin(priceSeries, eq(priceSeries.id, pricePoints.seriesId))
    .where(eq(pricePoints.batchId, batchId));
  const watched = await platform.db
    .selectDistinct({ id: priceAlerts.commodityId })
    .from(priceAlerts)
    .where(sql`${priceAlerts.commodityId} in ${inBatch}`);
  for (const { id } of watched) {
    await platform.transaction(async (tx) => {
      await lockCommodities(tx, [id]);
      await announceCrossings(platform, tx, id);
    });
  }
}

/** Safe to run again, and so also the way to finish an undo, or clear a batch, that a kill cut short. */
export async function undoPriceBatch(platform: Platform, batchId: number): Promise<void> {
  const changed = new Set<string>();
  for (;;) {
    const commodityIds = await platform.transaction((tx) => undoPoints(tx, batchId, ROWS_PER_TRANSACTION));
    if (commodityIds.length === 0) break;
    for (const id of commodityIds) changed.add(id);
  }
  await platform.transaction(async (tx) => {
    await lockCommodities(tx, changed);
    await resetCrossings(tx, [...changed]);
  });
}
