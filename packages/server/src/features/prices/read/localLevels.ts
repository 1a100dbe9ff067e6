import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { LevelSource } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Board, ListedSeries } from './board';

import { sql } from 'drizzle-orm';
import { groupBy, pick, sortBy } from 'es-toolkit';

import { daysBetween } from '@tarazu/domain/days';
import { isPlainVariety, LEVEL_DAYS, likelyKm, namesVariety, NEAR_KM, PERIOD_DAYS } from '@tarazu/domain/prices';
import { nearnessOf } from '#features/catalogue';
import { pricePoints } from '#schema/prices';
import { currentBoard } from './board';

export interface Goods {
  commodityId: string;
  /** As a trader typed it, in either script. */
  variety?: string | null;
  state: string;
  district: string;
}

export interface LocalLevel extends LevelSource {
  /** For a quintal, or a litre. */
  price: Paise;
}

const plainSeries = new WeakMap<ListedSeries, boolean>();

function isPlain(series: ListedSeries): boolean {
  if (!plainSeries.has(series)) plainSeries.set(series, isPlainVariety(series, series.commodity));
  return plainSeries.get(series) === true;
}

/** Goods of no stated variety are the plain kind, or else the only kind that the mandi trades. */
function usualOf(newestFirst: ListedSeries[]): ListedSeries[] {
  const plain = newestFirst.filter(isPlain);
  const [newest, next] = newestFirst;
  if (!newest || plain.includes(newest)) return plain;
  return !next || daysBetween(next.latestDate, newest.latestDate) > PERIOD_DAYS.month ? [newest, ...plain] : plain;
}

/** The series that could price these goods, nearest first. */
function candidatesFor(board: Board, { commodityId, variety, state, district }: Goods): ListedSeries[] {
  const priced = board.priced.get(commodityId);
  if (!priced) return [];
  const named = isPlainVariety({ variety }, priced.commodity) ? null : variety;
  const nearness = nearnessOf(board.catalogue, { mandiId: null, state, district });
  const found: { km: number; series: ListedSeries[] }[] = [];
  for (const mandi of nearness.mandis) {
    const atMandi = mandi.active && priced.byMandi.get(mandi.id);
    if (!atMandi) continue;
    const km = likelyKm(nearness.distanceOf(mandi));
    if (km > NEAR_KM) break;
    found.push({ km, series: named ? atMandi.filter((one) => namesVariety(named, one)) : usualOf(atMandi) });
  }
  return sortBy(found, ['km']).flatMap(({ series }) => series);
}

function toLevel(series: ListedSeries, date: Day, price: Paise): LocalLevel {
  const variety = isPlain(series) ? { variety: null, varietyHi: null } : pick(series, ['variety', 'varietyHi']);
  return { price, date, mandi: pick(series.mandi, ['id', 'name', 'nameHi']), ...variety };
}

/**
 * For each of these, in order, what the same variety fetched at the nearest mandi within 100 km that priced it in the
 * seven days to that date. Null where none did. Call it outside a transaction.
 */
export async function localLevels(
  platform: Platform,
  wanted: readonly (Goods & { date: Day })[],
): Promise<(LocalLevel | null)[]> {
  const levels: (LocalLevel | null)[] = wanted.map(() => null);
  if (wanted.length === 0) return levels;
  const board = await currentBoard(platform);
  const byGoods = groupBy(
    wanted.map((one, index) => ({ ...one, index })),
    ({ commodityId, variety, state, district }) => JSON.stringify([commodityId, variety, state, district]),
  );
  const groups = Object.values(byGoods)
    .map((alike) => ({ alike, series: alike[0] ? candidatesFor(board, alike[0]) : [] }))
    .filter(({ series }) => series.length > 0);
  if (groups.length === 0) return levels;

  const idLists = groups.map(({ series }) => `{${series.map(({ id }) => id).join()}}`);
  const dayLists = groups.map(({ alike }) => `{${alike.map(({ date }) => date).join()}}`);
  const { seriesId, date, modalPrice } = pricePoints;
  const { rows } = await platform.db.execute<
    Record<'goods' | 'asked' | 'place', number> & { day: Day; price: Paise }
  >(sql`
    select goods::int - 1 as goods, asked::int - 1 as asked, nearest.*
    from unnest(${sql.param(idLists)}::text[], ${sql.param(dayLists)}::text[]) with ordinality as lists(ids, days, goods),
      unnest(days::date[]) with ordinality as wanted(up_to, asked),
      lateral (
        select place::int - 1 as place, latest.* from unnest(ids::int[]) with ordinality as candidate(id, place), lateral (
          select ${date} as day, ${modalPrice}::float8 as price from ${pricePoints}
          where ${seriesId} = candidate.id and ${date} <= up_to and ${date} > up_to - ${LEVEL_DAYS}::int
          order by ${date} desc limit 1) as latest
        order by candidate.place limit 1) as nearest`);
  for (const { goods, asked, place, day, price } of rows) {
    const [one, series] = [groups[goods]?.alike[asked], groups[goods]?.series[place]];
    if (one && series) levels[one.index] = toLevel(series, day, price);
  }
  return levels;
}
