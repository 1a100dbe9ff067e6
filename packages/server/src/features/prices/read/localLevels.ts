import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { LevelSource } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Board, ListedSeries } from './board';

import { sql } from 'drizzle-orm';
import { pick, sortBy } from 'es-toolkit';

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

interface LocalPrice {
  series: ListedSeries;
  date: Day;
  price: Paise;
}

/**
 * For each of these goods and each of its days, what the same variety fetched at the nearest mandi within 100 km that
 * priced it in the seven days to then. A day is left out where none did. Call it outside a transaction.
 */
export async function localPricesByDay(
  platform: Platform,
  wanted: readonly (Goods & { days: Day[] })[],
): Promise<Map<Day, LocalPrice>[]> {
  const prices = wanted.map(() => new Map<Day, LocalPrice>());
  if (wanted.length === 0) return prices;
  const board = await currentBoard(platform);
  const candidates = wanted.map((goods) => candidatesFor(board, goods));
  if (candidates.every((series) => series.length === 0)) return prices;

  const idLists = candidates.map((series) => `{${series.map(({ id }) => id).join()}}`);
  const dayLists = wanted.map(({ days }) => `{${days.join()}}`);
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
    const [upTo, series] = [wanted[goods]?.days[asked], candidates[goods]?.[place]];
    if (upTo && series) prices[goods]?.set(upTo, { series, date: day, price });
  }
  return prices;
}

function toLevel({ series, date, price }: LocalPrice): LocalLevel {
  const variety = isPlain(series) ? { variety: null, varietyHi: null } : pick(series, ['variety', 'varietyHi']);
  return { price, date, mandi: pick(series.mandi, ['id', 'name', 'nameHi']), ...variety };
}

/** The same for goods that each have one date, in order, with the mandi named. */
export async function localLevels(
  platform: Platform,
  wanted: readonly (Goods & { date: Day })[],
): Promise<(LocalLevel | null)[]> {
  const prices = await localPricesByDay(
    platform,
    wanted.map((goods) => ({ ...goods, days: [goods.date] })),
  );
  return prices.map((byDay) => [...byDay.values()].map(toLevel)[0] ?? null);
}
