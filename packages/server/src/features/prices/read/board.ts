import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Catalogue } from '#features/catalogue';
import type { Platform } from '#platform';
import type { Series } from './series';

import { setImmediate } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { groupBy, xor } from 'es-toolkit';

import { COMMODITY_CATEGORIES } from '@tarazu/domain/catalogue';
import { catalogueVersion, readCatalogue } from '#features/catalogue';
import { perPlatform } from '#platform';
import { onlyRow } from '#platform/db';
import { priceVersions } from '#schema/prices';
import { readSeries } from './series';

export interface ListedSeries extends Series {
  commodity: Commodity;
  mandi: Mandi;
  varietyHi: string | null;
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
  /** What `seriesAtMandi` has gathered so far. */
  gathered: Map<string, ListedSeries[]>;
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

function arrange(commodity: Commodity, version: number, stored: Series[], catalogue: Catalogue): PricedCommodity {
  const series = stored
    .flatMap((one) => {
      // Missing only if it was added since the catalogue was read, in which case a newer version follows.
      const mandi = catalogue.mandisById.get(one.mandiId);
      const varietyHi = catalogue.varietyHi(one.variety);
      return mandi ? [Object.assign(one, { mandiId: mandi.id, commodity, mandi, varietyHi })] : [];
    })
    .sort((a, b) => compareText(b.latestDate, a.latestDate) || compareNames(a, b));
  const inUse = series.filter(({ mandi }) => mandi.active);
  const byState = new Map(Object.entries(groupBy(inUse, ({ mandi }) => mandi.state)));
  const byMandi = new Map(Object.entries(groupBy(series, ({ mandiId }) => mandiId)));
  return { commodity, version, series, byMandi, inUse, byState };
}

/** Of every commodity in use. Gathering them would be a third of a list's work, so it is done once until they change. */
export function seriesAtMandi({ priced, gathered }: Board, mandiId: string): ListedSeries[] {
  let series = gathered.get(mandiId);
  if (!series) {
    series = [...priced.values()]
      .filter(({ commodity, byMandi }) => commodity.active && byMandi.has(mandiId))
      .flatMap(({ byMandi }) => byMandi.get(mandiId) ?? [])
      .sort(compareNames);
    gathered.set(mandiId, series);
  }
  return series;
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

/** Reloads only the commodities that have changed. Versions are read first, so nothing is older than its own says. */
async function refreshBoard(platform: Platform, previous: Board | undefined): Promise<Board> {
  const version = await readPricesVersion(platform);
  if (previous?.version === version) return previous;

  const versions = await platform.db.select().from(priceVersions);
  const catalogue = await readCatalogue(platform);
  const kept = previous?.catalogue.version === catalogue.version ? previous.priced : undefined;
  const stale = versions.filter((row) => kept?.get(row.commodityId)?.version !== row.version);
  const fresh = await readSeries(
    platform.db,
    stale.map((row) => row.commodityId),
  );
  const priced = versions
    .flatMap((row) => {
      const commodity = catalogue.commoditiesById.get(row.commodityId);
      const series = fresh.get(row.commodityId);
      return commodity && series
        ? arrange(commodity, row.version, series, catalogue)
        : (kept?.get(row.commodityId) ?? []);
    })
    .sort((a, b) => compareCommodities(a.commodity, b.commodity));
  const gathered = new Map(kept && previous?.gathered);
  for (const changed of kept ? xor([...kept.values()], priced) : []) {
    for (const mandiId of changed.byMandi.keys()) gathered.delete(mandiId);
  }
  return { version, catalogue, gathered, priced: new Map(priced.map((one) => [one.commodity.id, one])) };
}

const refreshesOf = perPlatform((): { last?: Promise<Board | undefined>; next?: Promise<Board> } => ({}));

/** Callers share the next refresh to start, never one under way, so each sees every write made before it asked. */
export function currentBoard(platform: Platform): Promise<Board> {
  const refreshes = refreshesOf(platform);
  return (refreshes.next ??= Promise.all([refreshes.last, setImmediate()]).then(([previous]) => {
    const board = refreshBoard(platform, previous);
    refreshes.next = undefined;
    refreshes.last = board.catch(() => previous);
    return board;
  }));
}

/** Changes whenever anything about this commodity may have, or, with none named, anything at all. */
export function stampOf({ version, catalogue, priced }: Board, commodityId: string | undefined): number {
  return commodityId ? catalogue.version + (priced.get(commodityId)?.version ?? 0) : version;
}
