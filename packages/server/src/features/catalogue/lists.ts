import type { Commodity, HindiNameEntry, Mandi } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { MandiAddress } from './placeNames';
import type { MandiPosition } from './positions';

import { sql } from 'drizzle-orm';
import { memoize, once } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { labelKey } from '@tarazu/domain/prices';
import { createSearch, nameKey } from '@tarazu/domain/search';
import { perPlatform } from '#platform';
import { lockName, onlyRow } from '#platform/db';
import { commodities, formerMandis, mandiJoins, mandis, varietyNames } from '#schema/catalogue';
import { dataVersions } from '#schema/platform';
import { writeInHindi } from './hindi/writeInHindi';
import { knownAs } from './identity/knownMandis';
import { mandiKey, placeWords, tidyMandiName, withTownRenamed } from './identity/mandiNames';
import { indexByName } from './nameIndex';
import { addressKey, districtNames } from './placeNames';
import { mandiPosition } from './positions';

export type Join = typeof mandiJoins.$inferSelect;
type VarietyInHindi = Pick<HindiNameEntry, 'nameHi' | 'source'>;

/** Both lists, by name, with the indexes that searches and imports use. Inactive entries are included. */
export interface Catalogue {
  version: number;
  commodities: Commodity[];
  mandis: Mandi[];
  joins: Join[];
  commoditiesById: Map<string, Commodity>;
  mandisById: Map<string, Mandi>;
  commodityNamed(name: string): Commodity | undefined;
  /** All over the country. */
  mandisNamed(name: string): Mandi[];
  /** Exactly there, now or before a move or a merge. */
  mandiAt(address: MandiAddress): Mandi | undefined;
  /** Its town, else its district's centre. */
  positionOf(mandiId: string): MandiPosition | undefined;
  /** Null for no variety. */
  varietyHi(variety: string | null): string | null;
  varietyInHindi(variety: string): VarietyInHindi;
  searchCommodities(query: string): Commodity[];
  searchMandis(query: string): Mandi[];
}

/** Triggers raise it at every write to the catalogue's tables. */
export const catalogueVersion = sql`
  coalesce((select ${dataVersions.version} from ${dataVersions} where ${dataVersions.name} = 'catalogue'), 0)::float8`;

async function readVersion(db: Database): Promise<number> {
  return onlyRow((await db.execute<{ version: number }>(sql`select ${catalogueVersion} as version`)).rows).version;
}

export function mandiSearchNames(mandi: Mandi): string[] {
  return [...allNames(mandi), ...withTownRenamed(mandi.name), ...(knownAs(mandi)?.otherNames ?? [])];
}

/** Also by district, and whatever committee words are typed with the name. */
export function createMandiSearch(list: Mandi[]): (query: string) => Mandi[] {
  const search = createSearch(list, (mandi) => [
    ...mandiSearchNames(mandi),
    [mandi.name, mandi.nameHi, ...districtNames(mandi)].join(' '),
  ]);
  return (query) => search(placeWords(tidyMandiName(query)).join(' ') || query);
}

export async function loadCatalogue(db: Database): Promise<Catalogue> {
  const version = await readVersion(db);
  const commodityList = await db
    .select()
    .from(commodities)
    .orderBy(sql`lower(${commodities.name})`);
  const mandiList = await db
    .select()
    .from(mandis)
    .orderBy(sql`lower(${mandis.name})`, mandis.state, mandis.district);
  const formerList = await db.select().from(formerMandis);
  const joins = await db.select().from(mandiJoins).orderBy(mandiJoins.state, mandiJoins.name, mandiJoins.district);
  const varietyList = await db.select().from(varietyNames);
  const mandisById = new Map(mandiList.map((mandi) => [mandi.id, mandi]));
  const movedMandis = new Map(formerList.map((former) => [addressKey(former), mandisById.get(former.mandiId)]));
  const commoditiesByName = once(() => indexByName(commodityList, nameKey));
  const mandisByName = once(() => indexByName(mandiList, mandiKey));
  const mandisNamed = (name: string): Mandi[] => mandisByName().get(mandiKey(name)) ?? [];
  const commodityNamed = (name: string): Commodity | undefined => commoditiesByName().get(nameKey(name))?.[0];
  const positions = once(() => new Map(mandiList.map((mandi) => [mandi.id, mandiPosition(mandi)])));
  const corrected = new Map(varietyList.map(({ varietyKey, nameHi }) => [varietyKey, nameHi]));
  const varietyInHindi = memoize((variety: string): VarietyInHindi => {
    const byStaff = corrected.get(labelKey(variety));
    if (byStaff) return { nameHi: byStaff, source: 'staff' };
    const { nameHi, needsHindiName } = writeInHindi(variety, (text) => commodityNamed(text)?.nameHi);
    return { nameHi, source: needsHindiName ? 'sound' : 'model' };
  });
  return {
    version,
    commodities: commodityList,
    mandis: mandiList,
    commoditiesById: new Map(commodityList.map((commodity) => [commodity.id, commodity])),
    mandisById,
    commodityNamed,
    positionOf: (mandiId) => positions().get(mandiId),
    varietyHi: (variety) => (variety ? varietyInHindi(variety).nameHi : null),
    varietyInHindi,
    joins,
    mandisNamed,
    mandiAt: (address) =>
      mandisNamed(address.name).find(
        ({ state, district }) => state === address.state && district === address.district,
      ) ?? movedMandis.get(addressKey(address)),
    searchCommodities: createSearch(commodityList, allNames),
    searchMandis: createMandiSearch(mandiList),
  };
}

const lastLoaded = perPlatform((): { catalogue?: Catalogue } => ({}));

/** From memory, unless any process has changed the lists since. Call it outside a transaction. */
export async function readCatalogue(platform: Platform): Promise<Catalogue> {
  const loaded = lastLoaded(platform);
  const version = await readVersion(platform.db);
  if (loaded.catalogue?.version !== version) loaded.catalogue = await loadCatalogue(platform.db);
  return loaded.catalogue;
}

/** `readCatalogue` for inside a transaction, whose view may yet be rolled back and so is not kept. */
export async function catalogueWithin(platform: Platform, tx: Transaction): Promise<Catalogue> {
  const { catalogue } = lastLoaded(platform);
  return catalogue?.version === (await readVersion(tx)) ? catalogue : loadCatalogue(tx);
}

/** Makes changes queue, so that a name found free stays free. */
export function lockCatalogue(tx: Transaction): Promise<void> {
  return lockName(tx, 'catalogue');
}
