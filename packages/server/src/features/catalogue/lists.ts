import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { MandiAddress } from './placeNames';
import type { MandiPosition } from './positions';

import { sql } from 'drizzle-orm';
import { memoize, once } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { namesInEveryLanguage } from '@tarazu/domain/languages';
import { createSearch, nameKey } from '@tarazu/domain/search';
import { perPlatform } from '#platform';
import { lockName, onlyRow } from '#platform/db';
import { commodities, formerMandis, mandis } from '#schema/catalogue';
import { dataVersions } from '#schema/platform';
import { writeInHindi } from './hindi/writeInHindi';
import { mandiKey, placeWords } from './identity/mandiNames';
import { indexByName } from './names';
import { addressKey } from './placeNames';
import { mandiPosition } from './positions';

/** Both lists, by name, with the indexes that searches and imports use. Inactive entries are included. */
export interface Catalogue {
  version: number;
  commodities: Commodity[];
  mandis: Mandi[];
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
  searchCommodities(query: string): Commodity[];
  searchMandis(query: string): Mandi[];
}

/** Triggers raise it at every write to the catalogue's tables. */
export const catalogueVersion = sql`
  coalesce((select ${dataVersions.version} from ${dataVersions} where ${dataVersions.name} = 'catalogue'), 0)::float8`;

async function readVersion(db: Database): Promise<number> {
  return onlyRow((await db.execute<{ version: number }>(sql`select ${catalogueVersion} as version`)).rows).version;
}

export function toCommodity(row: typeof commodities.$inferSelect): Commodity {
  return { ...row, needsHindiName: row.nameHi === row.name };
}

function searchNamesOf(mandi: Mandi): string[] {
  return [...allNames(mandi), [mandi.name, ...namesInEveryLanguage('districts', mandi.district)].join(' ')];
}

export async function loadCatalogue(db: Database): Promise<Catalogue> {
  const version = await readVersion(db);
  const commodityList = (
    await db
      .select()
      .from(commodities)
      .orderBy(sql`lower(${commodities.name})`)
  ).map(toCommodity);
  const mandiList = await db
    .select()
    .from(mandis)
    .orderBy(sql`lower(${mandis.name})`, mandis.state, mandis.district);
  const formerList = await db.select().from(formerMandis);
  const mandisById = new Map(mandiList.map((mandi) => [mandi.id, mandi]));
  const movedMandis = new Map(formerList.map((former) => [addressKey(former), mandisById.get(former.mandiId)]));
  const commoditiesByName = once(() => indexByName(commodityList, nameKey));
  const mandisByName = once(() => indexByName(mandiList, mandiKey));
  const commoditySearch = once(() => createSearch(commodityList, allNames));
  const mandiSearch = once(() => createSearch(mandiList, searchNamesOf));
  const mandisNamed = (name: string): Mandi[] => mandisByName().get(mandiKey(name)) ?? [];
  const commodityNamed = (name: string): Commodity | undefined => commoditiesByName().get(nameKey(name))?.[0];
  const positions = once(() => new Map(mandiList.map((mandi) => [mandi.id, mandiPosition(mandi)])));
  const varietyHi = memoize((variety: string) => writeInHindi(variety, (text) => commodityNamed(text)?.nameHi));
  return {
    version,
    commodities: commodityList,
    mandis: mandiList,
    commoditiesById: new Map(commodityList.map((commodity) => [commodity.id, commodity])),
    mandisById,
    commodityNamed,
    positionOf: (mandiId) => positions().get(mandiId),
    varietyHi: (variety) => (variety ? varietyHi(variety) : null),
    mandisNamed,
    mandiAt: (address) =>
      mandisNamed(address.name).find(
        ({ state, district }) => state === address.state && district === address.district,
      ) ?? movedMandis.get(addressKey(address)),
    searchCommodities: (query) => commoditySearch()(query),
    searchMandis: (query) => [
      ...new Set([...mandisNamed(query), ...mandiSearch()(placeWords(query).join(' ') || query)]),
    ],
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
