import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { LatestPrice } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Series } from './series';

import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { COMMODITY_CATEGORIES } from '@tarazu/domain/catalogue';
import { readCatalogue } from '#features/catalogue';
import { perPlatform } from '#platform';
import { onlyRow } from '#platform/db';
import { dataVersions } from '#schema/platform';
import { priceVersions } from '#schema/prices';
import { readSeries } from './series';

/** The catalogue, by id. */
export interface Names {
  version: number;
  commodities: Map<string, Commodity>;
  mandis: Map<string, Mandi>;
}

export interface ListedSeries extends Series {
  commodity: Commodity;
  mandi: Mandi;
  /** Its row in the Prices list, once someone has asked for it. */
  listed?: LatestPrice;
}

/** One commodity's series. Each list is newest first, and then in `compareNames` order. */
export interface Sheet {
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
  names: Names;
  /** In `compareNames` order. */
  sheets: Map<string, Sheet>;
}

function compareText(a: string, b: string): number {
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

function toSheet(commodity: Commodity, version: number, stored: Series[], names: Names): Sheet {
  const series = stored
    .flatMap((one) => {
      // Missing only if it was merged away since its series were read, in which case a newer version follows.
      const mandi = names.mandis.get(one.mandiId);
      return mandi ? [Object.assign(one, { mandiId: mandi.id, commodity, mandi })] : [];
    })
    .sort((a, b) => compareText(b.latestDate, a.latestDate) || compareNames(a, b));
  const inUse = series.filter(({ mandi }) => mandi.active);
  const byState = new Map(Object.entries(groupBy(inUse, ({ mandi }) => mandi.state)));
  const byMandi = new Map(Object.entries(groupBy(series, ({ mandiId }) => mandiId)));
  return { commodity, version, series, byMandi, inUse, byState };
}

async function readNames(platform: Platform, version: number): Promise<Names> {
  const { commodities, mandis } = await readCatalogue(platform);
  const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> => new Map(rows.map((row) => [row.id, row]));
  return { version, commodities: byId(commodities), mandis: byId(mandis) };
}

/** The versions are read first, so nothing on a board is older than its version says. */
async function refreshBoard(platform: Platform, previous: Board | undefined): Promise<Board> {
  const { db } = platform;
  const { rows } = await db.execute<Record<'named' | 'byCommodity', Record<string, number> | null>>(sql`
    select (select json_object_agg(name, version) from ${dataVersions}) as named,
           (select json_object_agg(commodity_id, version) from ${priceVersions}) as "byCommodity"`);
  const { named, byCommodity } = onlyRow(rows);
  const catalogueVersion = named?.catalogue ?? 0;
  const kept = previous?.names.version === catalogueVersion ? previous : undefined;
  const versions = Object.entries(byCommodity ?? {});
  const staleIds = versions.filter(([id, version]) => kept?.sheets.get(id)?.version !== version).map(([id]) => id);
  const fresh = await readSeries(db, staleIds);

  const isKnown = ({ commodityId, mandiId }: Series): unknown =>
    kept?.names.commodities.has(commodityId) && kept.names.mandis.has(mandiId);
  const hasAllNames = kept && [...fresh.values()].every((series) => series.every(isKnown));
  const names = hasAllNames ? kept.names : await readNames(platform, catalogueVersion);

  const sheets = versions
    .flatMap(([id, version]) => {
      const commodity = names.commodities.get(id);
      const series = fresh.get(id);
      return (series ? commodity && toSheet(commodity, version, series, names) : kept?.sheets.get(id)) ?? [];
    })
    .sort((a, b) => compareCommodities(a.commodity, b.commodity));
  return {
    version: named?.prices ?? 0,
    names,
    sheets: new Map(sheets.map((sheet) => [sheet.commodity.id, sheet])),
  };
}

const keeperOf = perPlatform((): { board?: Board; refreshing?: Promise<Board> } => ({}));

/** A board no older than that version. Requests that find it stale share one refresh, of the changed commodities only. */
export async function boardAt(platform: Platform, version: number): Promise<Board> {
  const keeper = keeperOf(platform);
  if (keeper.board && keeper.board.version >= version) return keeper.board;
  // A refresh that is already under way may have read the versions before this one was written.
  const underWay = await keeper.refreshing;
  if (underWay && underWay.version >= version) return underWay;
  keeper.refreshing ??= refreshBoard(platform, keeper.board)
    .then((board) => (keeper.board = board))
    .finally(() => (keeper.refreshing = undefined));
  return keeper.refreshing;
}

/** Changes whenever anything about this commodity may have, or, with none named, anything at all. */
export function stampOf(board: Board, commodityId: string | undefined): number {
  const sheet = commodityId === undefined ? undefined : board.sheets.get(commodityId);
  return sheet ? Math.max(sheet.version, board.names.version) : board.version;
}
