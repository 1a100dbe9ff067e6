import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { PriceEntry, PricePoint, PriceRow, PriceSelection } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { and, desc, eq } from 'drizzle-orm';

import { dayInIndia } from '@tarazu/domain/days';
import { formatRupees } from '@tarazu/domain/format';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { isImplausible } from '@tarazu/domain/prices';
import { convertPrice, standardUnit } from '@tarazu/domain/units';
import { recordStaffAction } from '#features/accounts';
import { requireActiveCommodity, requireActiveMandi } from '#features/catalogue';
import { onlyRow } from '#platform/db';
import { priceBatches, pricePoints, priceSeries } from '#schema/prices';
import { announceCrossings, resetCrossings } from './following/crossings';
import { currentBoard } from './read/board';
import { levelsOn } from './read/levels';
import { isEntry, listPricePoints } from './read/pricePoints';
import { undoPoints } from './write/undo';
import { writePrices } from './write/writePrices';

const RECENT_ENTRIES = 20;

async function toPriceRow(tx: Transaction, entry: PriceEntry): Promise<PriceRow> {
  const commodity = await requireActiveCommodity(tx, entry.commodityId);
  await requireActiveMandi(tx, entry.mandiId);
  const perStandardUnit = (price: Paise): Paise =>
    convertPrice(price, entry.unit ?? commodity.unit, standardUnit(commodity.unit));
  const minPrice = perStandardUnit(entry.minPrice);
  if (minPrice === 0) throw new Refusal('invalid', 'number_not_above', { field: 'minPrice', params: { limit: 0 } });
  return {
    commodityId: entry.commodityId,
    mandiId: entry.mandiId,
    date: entry.date,
    variety: entry.variety ?? '',
    grade: '',
    minPrice,
    modalPrice: perStandardUnit(entry.modalPrice),
    maxPrice: perStandardUnit(entry.maxPrice),
    arrivalsTonnes: entry.arrivalsTonnes ?? null,
  };
}

async function refuseIfImplausible(tx: Transaction, row: PriceRow): Promise<void> {
  const [level] = await levelsOn(tx, [row]);
  if (!level || !isImplausible(row.modalPrice, level)) return;
  const params = { price: formatRupees(toRupees(row.modalPrice)), level: formatRupees(toRupees(level)) };
  throw new Refusal('conflict', 'price_implausible', { field: 'modalPrice', params });
}

async function readPoint(platform: Platform, key: PriceSelection & { date: Day }): Promise<PricePoint[]> {
  const board = await currentBoard(platform);
  return (await listPricePoints(platform.db, board, { ...key, from: key.date, to: key.date, limit: 1 })).items;
}

export async function enterPrice(platform: Platform, actorId: string, entry: PriceEntry): Promise<PricePoint> {
  const at = platform.now();
  if (entry.date > dayInIndia(at)) throw new Refusal('invalid', 'price_in_future', { field: 'date' });

  const saved = await platform.transaction(async (tx) => {
    const row = await toPriceRow(tx, entry);
    const { commodityId, mandiId } = row;
    if (!entry.confirmed) await refuseIfImplausible(tx, row);
    const batch = onlyRow(
      await tx.insert(priceBatches).values({ source: 'entry', enteredBy: actorId, createdAt: at }).returning(),
    );
    await recordStaffAction(tx, { action: 'price_entered', actorId, at, commodityId, mandiId });
    await writePrices(tx, batch.id, [row]);
    await announceCrossings(platform, tx, commodityId);
    return row;
  });
  const [point] = await readPoint(platform, saved);
  return orNotFound(point);
}

/** The analyst's own latest entries that still stand, newest first. */
export async function listRecentEntries(platform: Platform, userId: string): Promise<PricePoint[]> {
  const { commodityId, mandiId, variety } = priceSeries;
  const keys = await platform.db
    .select({ commodityId, mandiId, variety, date: pricePoints.date })
    .from(priceBatches)
    .innerJoin(pricePoints, eq(pricePoints.batchId, priceBatches.id))
    .innerJoin(priceSeries, eq(priceSeries.id, pricePoints.seriesId))
    .where(and(eq(priceBatches.enteredBy, userId), isEntry))
    .orderBy(desc(priceBatches.id))
    .limit(RECENT_ENTRIES);
  return (await Promise.all(keys.map((key) => readPoint(platform, key)))).flat();
}

/** Takes back a price that was typed in, and restores any that it replaced. */
export function undoEntry(platform: Platform, actorId: string, entryId: number): Promise<void> {
  return platform.transaction(async (tx) => {
    const isThisEntry = and(eq(priceBatches.id, entryId), isEntry);
    orNotFound((await tx.select().from(priceBatches).where(isThisEntry))[0]);
    const [commodityId] = await undoPoints(tx, entryId, 1);
    if (!commodityId) return;
    await resetCrossings(tx, [commodityId]);
    await recordStaffAction(tx, { action: 'price_removed', actorId, at: platform.now(), commodityId });
  });
}
