import type { Commodity } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { PriceEntry, PricePoint, PriceRow, PriceSelection } from '@tarazu/domain/prices';
import type { PriceUnit } from '@tarazu/domain/units';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Reporter } from './reporters';

import { and, desc, eq } from 'drizzle-orm';

import { dayInIndia } from '@tarazu/domain/days';
import { AS_FILE, looksLikeSlip } from '@tarazu/domain/desk';
import { formatRupees } from '@tarazu/domain/format';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { convertPrice, standardUnit } from '@tarazu/domain/units';
import { recordStaffAction } from '#features/accounts';
import { requireActiveCommodity, takeMandiIntoUse } from '#features/catalogue';
import { onlyRow } from '#platform/db';
import { priceBatches, pricePoints, priceSeries } from '#schema/prices';
import { assessRows } from './assessment';
import { announceCrossings, resetCrossings } from './following/crossings';
import { withdrawCrossings } from './following/withdrawals';
import { currentBoard } from './read/board';
import { isEntry, listPricePoints } from './read/pricePoints';
import { requireOwnBatch, requireOwnMandis } from './reporters';
import { priceTransaction } from './write/locks';
import { undoPoints } from './write/undo';
import { writePrices } from './write/writePrices';

const RECENT_ENTRIES = 20;
const BOUNDS = ['minPrice', 'maxPrice'] as const;

function toPriceRow(commodity: Commodity, entry: PriceEntry): PriceRow {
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

/** The question gives its figures in the unit that they were typed in. */
async function askIfImplausible(tx: Transaction, row: PriceRow, unit: PriceUnit): Promise<void> {
  const asTyped = (price: Paise): string => formatRupees(toRupees(convertPrice(price, standardUnit(unit), unit)));
  const { usualPrice } = onlyRow(await assessRows(tx, [row]));
  if (usualPrice) {
    const params = { price: asTyped(row.modalPrice), usual: asTyped(usualPrice) };
    throw new Refusal('conflict', 'price_implausible', { field: 'modalPrice', params });
  }
  const field = BOUNDS.find((bound) => looksLikeSlip(row[bound], row.modalPrice));
  if (field) {
    const params = { price: asTyped(row[field]), usual: asTyped(row.modalPrice) };
    throw new Refusal('conflict', 'price_implausible', { field, params });
  }
}

async function readPoint(platform: Platform, key: PriceSelection & { date: Day }): Promise<PricePoint[]> {
  const board = await currentBoard(platform);
  return (await listPricePoints(platform.db, board, { ...key, from: key.date, to: key.date, limit: 1 })).items;
}

export async function enterPrice(platform: Platform, actor: Reporter, entry: PriceEntry): Promise<PricePoint> {
  const at = platform.now();
  if (entry.date > dayInIndia(at)) throw new Refusal('invalid', 'price_in_future', { field: 'date' });

  requireOwnMandis(actor, [entry.mandiId]);

  const saved = await priceTransaction(platform, async (tx) => {
    const { commodityId, mandiId } = entry;
    const commodity = await requireActiveCommodity(tx, commodityId);
    await takeMandiIntoUse(tx, mandiId);
    const row = toPriceRow(commodity, entry);
    if (!entry.confirmed) await askIfImplausible(tx, row, entry.unit ?? commodity.unit);
    const batch = onlyRow(
      await tx.insert(priceBatches).values({ source: 'entry', enteredBy: actor.id, createdAt: at }).returning(),
    );
    await recordStaffAction(tx, { action: 'price_entered', actorId: actor.id, at, commodityId, mandiId });
    await writePrices(tx, { ...AS_FILE, isTyped: true, batchId: batch.id }, [row]);
    await withdrawCrossings(tx, [row]);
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
export function undoEntry(platform: Platform, actor: Reporter, entryId: number): Promise<void> {
  return priceTransaction(platform, async (tx) => {
    const isThisEntry = and(eq(priceBatches.id, entryId), isEntry);
    orNotFound((await tx.select().from(priceBatches).where(isThisEntry))[0]);
    await requireOwnBatch(tx, actor, entryId);
    const [commodityId] = await undoPoints(tx, entryId, 1);
    if (!commodityId) return;
    await resetCrossings(tx, [commodityId]);
    await recordStaffAction(tx, { action: 'price_removed', actorId: actor.id, at: platform.now(), commodityId });
  });
}
