import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Catalogue } from '#features/catalogue';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Series } from './series';

import { sql } from 'drizzle-orm';
import { chunk, groupBy, memoize } from 'es-toolkit';

import { COMMODITY_CATEGORIES } from '@tarazu/domain/catalogue';
import { isPlainVariety, isTwinAmong, LEVEL_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { catalogueVersion, readCatalogue } from '#features/catalogue';
import { perPlatform } from '#platform';
import { inRounds, onlyRow } from '#platform/db';
import { priceVersions } from '#schema/prices';
import { readSeries } from './series';

/** All of them at once would hold the embedded database, and then this thread, for a sixth of a second each. */
const COMMODITIES_AT_ONCE = 20;

export interface ListedSeries extends Series {
  commodity: Commodity;
  mandi: Mandi;
  varietyHi: string | null;
  hasPlainTwin: boolean;
  /** Its row of the list, once asked for. A write makes many lists stale, but few of their rows. */
  encoded: string | undefined;
}

/** One commodity's series. Each list is newest first, and then in `compareNames` order. */
export interface PricedCommodity {
  commodity: Commodity;
  version: number;
  series: ListedSeries[];
  byMandi: Map<string, ListedSeries[]>;
  /** This and `byState` leave out retired mandis. */
  inUse: ListedSeries[];
  byState: Map<string, ListedSeries[]>;
}

/**
 * Every series with its latest price and its names, as of one version of the price data. Each process keeps one. It
 * grows with the number of series, some tens of thousands for all India, and not with the years of history.
 */
export interface Board {
  version: number;
  catalogue: Catalogue;
  /** In `compareNames` order. */
  priced: Map<string, PricedCommodity>;
  /** Of every commodity in use, in the same order. */
  byMandi: Map<string, ListedSeries[]>;
}

export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareCommodities(a: Commodity, b: Commodity): number {
  const byCategory = COMMODITY_CATEGORIES.indexOf(a.category) - COMMODITY_CATEGORIES.indexOf(b.category);
  return byCategory || compareText(a.name, b.name);
}

/** The order of prices within a day. */
export function compareNames(a: ListedSeries, b: ListedSeries): number {
  if (a.commodityId !== b.commodityId) return compareCommodities(a.commodity, b.commodity);
  return (
    compareText(a.mandi.name, b.mandi.name) ||
    compareText(a.mandiId, b.mandiId) ||
    compareText(a.varietyKey, b.varietyKey)
  );
}

export function compareListed(a: ListedSeries, b: ListedSeries): number {
  return compareText(b.latestDate, a.latestDate) || compareNames(a, b);
}

/** A twin that has not been priced for a week does not put "Other" on the price that goes on. */
function markPlainTwins(commodity: Commodity, byMandi: PricedCommodity['byMandi']): void {
  const isPlain = memoize((one: ListedSeries) => isPlainVariety(one, commodity), { getCacheKey: (one) => one.variety });
  for (const atMandi of byMandi.values()) {
    const plain = atMandi.length > 1 ? atMandi.filter((one) => isPlain(one)) : [];
    for (const one of plain.length > 1 ? plain : []) {
      const { from } = spanEndingOn(one.latestDate, LEVEL_DAYS);
      const others = plain.filter((other) => other !== one && other.latestDate >= from);
      one.hasPlainTwin = isTwinAmong(one, others);
    }
  }
}

function arrange(commodity: Commodity, version: number, stored: Series[], catalogue: Catalogue): PricedCommodity {
  const series = stored
    .flatMap((one) => {
      // Missing only if it was added since the catalogue was read, in which case a newer version follows.
      const mandi = catalogue.mandisById.get(one.mandiId);
      const varietyHi = catalogue.varietyHi(one.variety);
      if (!mandi) return [];
      return [
        Object.assign(one, { mandiId: mandi.id, commodity, mandi, varietyHi, hasPlainTwin: false, encoded: undefined }),
      ];
    })
    .sort(compareListed);
  const inUse = series.filter(({ mandi }) => mandi.active);
  const byState = new Map(Object.entries(groupBy(inUse, ({ mandi }) => mandi.state)));
  const byMandi = new Map(Object.entries(groupBy(series, ({ mandiId }) => mandiId)));
  markPlainTwins(commodity, byMandi);
  return { commodity, version, series, byMandi, inUse, byState };
}

export function inNameOrder(series: ListedSeries[]): ListedSeries[] {
  return series.length > 1 ? series.toSorted(compareNames) : series;
}

function gatherByMandi(priced: PricedCommodity[]): Board['byMandi'] {
  const gathered: Board['byMandi'] = new Map();
  for (const { byMandi } of priced.filter(({ commodity }) => commodity.active)) {
    for (const [mandiId, series] of byMandi) {
      if (!gathered.has(mandiId)) gathered.set(mandiId, []);
      gathered.get(mandiId)?.push(...inNameOrder(series));
    }
  }
  return gathered;
}

/** Versions only grow, so their sum moves whenever one does, and writers of different commodities share no lock. */
const versionQuery = perPlatform(({ db }) =>
  db
    .select({ version: sql<number>`${catalogueVersion} + coalesce(sum(${priceVersions.version}), 0)` })
    .from(priceVersions)
    .prepare('board_version'),
);

export async function readPricesVersion(platform: Platform): Promise<number> {
  return onlyRow(await versionQuery(platform).execute()).version;
}

async function loadCommodities(
  db: Database,
  wanted: (typeof priceVersions.$inferSelect)[],
  catalogue: Catalogue,
): Promise<Map<string, PricedCommodity>> {
  const loaded = new Map<string, PricedCommodity>();
  for (const some of chunk(wanted, COMMODITIES_AT_ONCE)) {
    const ids = some.map(({ commodityId }) => commodityId);
    const series = await readSeries(db, ids);
    for (const { commodityId: id, version } of some) {
      const commodity = catalogue.commoditiesById.get(id);
      if (commodity) loaded.set(id, arrange(commodity, version, series.get(id) ?? [], catalogue));
    }
  }
  return loaded;
}

/** Reloads only the commodities that have changed. Versions are read first, so nothing is older than its own says. */
async function refreshBoard(platform: Platform, previous: Board | undefined): Promise<Board> {
  const version = await readPricesVersion(platform);
  if (previous?.version === version) return previous;

  const versions = await platform.db.select().from(priceVersions);
  const catalogue = await readCatalogue(platform);
  const kept = previous?.catalogue.version === catalogue.version ? previous.priced : undefined;
  const stale = versions.filter((row) => kept?.get(row.commodityId)?.version !== row.version);
  const fresh = await loadCommodities(platform.db, stale, catalogue);
  const priced = versions
    .flatMap(({ commodityId }) => fresh.get(commodityId) ?? kept?.get(commodityId) ?? [])
    .sort((a, b) => compareCommodities(a.commodity, b.commodity));
  const byMandi = gatherByMandi(priced);
  return { version, catalogue, byMandi, priced: new Map(priced.map((one) => [one.commodity.id, one])) };
}

const refresherOf = perPlatform((platform) => {
  let board: Board | undefined;
  return inRounds(async () => (board = await refreshBoard(platform, board)));
});

export function currentBoard(platform: Platform): Promise<Board> {
  return refresherOf(platform)();
}

/** Changes whenever anything about this commodity may have, or, with none named, anything at all. */
export function stampOf({ version, catalogue, priced }: Board, commodityId: string | undefined): number {
  return commodityId ? catalogue.version + (priced.get(commodityId)?.version ?? 0) : version;
}
