import type { Commodity, CommodityInput } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';

import { eq, ne } from 'drizzle-orm';

import { allNames, COMMODITY_CATEGORIES } from '@tarazu/domain/catalogue';
import { nameIn } from '@tarazu/domain/languages';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { nameKey } from '@tarazu/domain/search';
import { recordStaffAction } from '#features/accounts';
import { onlyRow } from '#platform/db';
import { bookRecords, refersTo } from '#schema/books';
import { commodities } from '#schema/catalogue';
import { phoneDeals } from '#schema/deals';
import { priceSeries } from '#schema/prices';
import { trades } from '#schema/trades';
import { STARTING_COMMODITIES, STARTING_UNITS } from './data/commodities';
import { typedOr, writeInHindi } from './hindi/writeInHindi';
import { loadCatalogue, lockCatalogue } from './lists';
import { refuseTakenNames, renamed, withOtherNames } from './names';

const TABLES_THAT_LOCK_THE_UNIT = [priceSeries, trades, phoneDeals];

async function findCommodity(db: Database, id: string): Promise<Commodity | undefined> {
  return (await db.select().from(commodities).where(eq(commodities.id, id)))[0];
}

export async function getCommodity(db: Database, id: string): Promise<Commodity> {
  return orNotFound(await findCommodity(db, id));
}

/** For an id in a request's body. */
export async function requireActiveCommodity(db: Database, id: string): Promise<Commodity> {
  const commodity = await findCommodity(db, id);
  if (commodity?.active) return commodity;
  throw new Refusal('invalid', commodity ? 'commodity_inactive' : 'commodity_unknown', { field: 'commodityId' });
}

/** By any of its names. */
export async function findCommodityByName(db: Database, name: string): Promise<Commodity | undefined> {
  return (await loadCatalogue(db)).commodityNamed(name);
}

export async function isUnitLocked(db: Database, id: string): Promise<boolean> {
  for (const table of TABLES_THAT_LOCK_THE_UNIT) {
    const uses = await db.select({ id: table.commodityId }).from(table).where(eq(table.commodityId, id)).limit(1);
    if (uses.length > 0) return true;
  }
  return (await db.select({ id: bookRecords.id }).from(bookRecords).where(refersTo(id)).limit(1)).length > 0;
}

export function createCommodity(platform: Platform, input: CommodityInput, actorId: string): Promise<Commodity> {
  return platform.transaction(async (tx) => {
    await lockCatalogue(tx);
    const values = withOtherNames(
      { ...input, ...typedOr(input.nameHi, writeInHindi(input.name)) },
      input.otherNames ?? [],
      nameKey,
    );
    refuseTakenNames(values, await tx.select().from(commodities), nameKey, 'commodity_name_taken');
    const row = onlyRow(await tx.insert(commodities).values(values).returning());
    await recordStaffAction(tx, { action: 'commodity_added', actorId, at: platform.now(), commodityId: row.id });
    return row;
  });
}

/** Call it with the catalogue locked. */
export async function updateCommodity(
  tx: Transaction,
  id: string,
  change: Partial<CommodityInput>,
): Promise<Commodity> {
  const before = await getCommodity(tx, id);
  const commodity = renamed(before, change, ({ name }) => writeInHindi(name), nameKey);
  if (commodity.unit !== before.unit && (await isUnitLocked(tx, id))) {
    throw new Refusal('conflict', 'commodity_unit_locked', { field: 'unit' });
  }
  const others = await tx.select().from(commodities).where(ne(commodities.id, id));
  refuseTakenNames(commodity, others, nameKey, 'commodity_name_taken');
  await tx.update(commodities).set(commodity).where(eq(commodities.id, id));
  return commodity;
}

export function changeCommodity(
  platform: Platform,
  id: string,
  change: Partial<CommodityInput>,
  actorId: string,
): Promise<Commodity> {
  return platform.transaction(async (tx) => {
    await lockCatalogue(tx);
    await recordStaffAction(tx, { action: 'commodity_edited', actorId, at: platform.now(), commodityId: id });
    return updateCommodity(tx, id, change);
  });
}

/** The last step of a merge, once nothing refers to the duplicate. */
export async function absorbCommodity(tx: Transaction, duplicate: Commodity, kept: Commodity): Promise<Commodity> {
  const merged = withOtherNames(kept, [...kept.otherNames, ...allNames(duplicate)], nameKey);
  await tx.delete(commodities).where(eq(commodities.id, duplicate.id));
  await tx.update(commodities).set({ otherNames: merged.otherNames }).where(eq(commodities.id, kept.id));
  return merged;
}

export type StartingCommodity = Omit<Commodity, 'id' | 'active' | 'needsHindiName'>;

export function startingCommodities(): StartingCommodity[] {
  return COMMODITY_CATEGORIES.flatMap((category) =>
    STARTING_COMMODITIES[category].map(([name, ...otherNames]) => ({
      name,
      nameHi: nameIn('commodities', name, 'hi'),
      otherNames,
      category,
      unit: STARTING_UNITS[name] ?? 'quintal',
    })),
  );
}

/** Only into an empty list: after that the list is the admin's. */
export async function installStartingCatalogue({ db }: Platform): Promise<void> {
  if ((await db.$count(commodities)) === 0) await db.insert(commodities).values(startingCommodities());
}
