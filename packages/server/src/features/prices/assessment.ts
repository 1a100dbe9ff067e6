import type { QuoteEffect, Standing, Yardsticks } from '@tarazu/domain/desk';
import type { Paise } from '@tarazu/domain/money';
import type { PriceRow } from '@tarazu/domain/prices';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { PointKey } from './write/points';
import type { SeriesReader } from './write/seriesMemory';

import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import {
  contradictedPrice,
  effectsOf,
  isVouchedFor,
  MIN_ROWS_FOR_DAY_MEDIAN,
  RECENT_PRICE_COUNT,
  replay,
} from '@tarazu/domain/desk';
import { medianPaise } from '@tarazu/domain/money';
import { given, onlyRow } from '#platform/db';
import { priceDays, pricePoints } from '#schema/prices';
import { pointId, readStoredPoints } from './write/points';
import { byDay, matchSeries } from './write/series';
import { possibleClashes } from './write/writePrices';

export interface AssessedRow extends PriceRow {
  /** The median of its file's rows for that commodity and day, where there are enough. */
  dayMedian?: Paise | null;
}

export interface Assessment<Row> {
  row: Row;
  effect: QuoteEffect;
  /** What is stored for its series and day. */
  standing: Standing | null;
  /** Set if the row is implausible: the price that it is too far from. */
  usualPrice: Paise | null;
}

type Market = Omit<Yardsticks, 'recent'>;
/** `history` is where its series' last prices end. */
type Compared<Row> = Assessment<Row> & { history: PointKey | null };

/** Stands for any day after a series' latest, since they all have the same history. */
const AFTER_ALL = '9999-12-31';
const NO_MARKET: Market = { dayMedian: null, market: null };

const commodityDay = (row: Pick<PriceRow, 'commodityId' | 'date'>): string => row.commodityId + row.date;

/** What saving the rows in a new batch would do to each of their points. A point's rows keep their order. */
export async function compareWithStored<Row extends PriceRow>(
  db: Database,
  rows: readonly Row[],
  readSeries?: SeriesReader,
): Promise<Compared<Row>[]> {
  const { groups } = await matchSeries(db, rows, readSeries);
  const clashes = await readStoredPoints(db, possibleClashes(groups));
  const compared: Compared<Row>[] = [];
  for (const group of groups) {
    const { stored } = group;
    for (const quotes of byDay(group)) {
      const [{ date }] = quotes;
      const isPast = stored && date <= stored.latestDate;
      const history = stored ? { seriesId: stored.id, date: isPast ? date : AFTER_ALL } : null;
      const clash = isPast && history && clashes.get(pointId(history));
      const standing = clash ? replay(clash.revisions) : null;
      const effects = standing && effectsOf(quotes, standing);
      quotes.forEach((row, at) =>
        compared.push({ row, effect: effects?.[at] ?? 'new', standing, usualPrice: null, history }),
      );
    }
  }
  return compared;
}

async function readMarkets(db: Database, rows: PriceRow[]): Promise<Map<string, Market>> {
  if (rows.length === 0) return new Map();
  const { commodityId, date, level, modalPrice, mandiCount } = priceDays;
  const days = await db
    .select({ commodityId, date, level, modalPrice, mandiCount })
    .from(priceDays)
    .innerJoin(
      given(priceDays, ['commodityId', 'date'], uniqBy(rows, commodityDay)),
      sql`(${commodityId}, ${date}) = row(given.*)`,
    );
  return new Map(
    days.map((day) => [
      commodityDay(day),
      { market: day.level, dayMedian: day.mandiCount >= MIN_ROWS_FOR_DAY_MEDIAN ? day.modalPrice : null },
    ]),
  );
}

/**
 * By `pointId`: the median of the series' last prices before that day or, if it has none, of its first. The day's own
 * price is left out where it can be, since it may be the very slip that is being corrected.
 */
async function readRecentPrices(db: Database, all: PointKey[]): Promise<Map<string, Paise | null>> {
  const keys = uniqBy(all, pointId);
  if (keys.length === 0) return new Map();
  const { seriesId, date, modalPrice } = pricePoints;
  const nearest = (side: SQL): SQL => sql`array(
    select ${modalPrice} from ${pricePoints} where ${seriesId} = given.series_id and ${side} limit ${sql.raw(String(RECENT_PRICE_COUNT))})`;
  const [before, after] = [sql`${date} < given.date order by ${date} desc`, sql`true order by ${date}`].map(nearest);
  const { rows } = await db.execute<{ found: [number, string, Paise[]][] }>(sql`
    select json_agg(json_build_array(given.series_id, given.date, coalesce(nullif(${before}, '{}'), ${after}))) as found
    from ${given(pricePoints, ['seriesId', 'date'], keys)}`);
  return new Map(
    onlyRow(rows).found.map(([id, day, prices]) => [pointId({ seriesId: id, date: day }), medianPaise(prices)]),
  );
}

/** Also says which rows are implausible. A price that is already stored is never doubted. Writes nothing. */
export async function assessRows<Row extends AssessedRow>(
  db: Database,
  rows: readonly Row[],
  readSeries?: SeriesReader,
): Promise<Assessment<Row>[]> {
  const compared = await compareWithStored(db, rows, readSeries);
  const open = compared.filter(
    ({ row, effect }) => effect !== 'same' && !isVouchedFor(row.modalPrice, row.dayMedian ?? null),
  );
  const markets = await readMarkets(
    db,
    open.flatMap(({ row }) => (row.dayMedian ? [] : row)),
  );
  const recentPrices = await readRecentPrices(
    db,
    open.flatMap(({ history }) => history ?? []),
  );
  for (const assessment of open) {
    const { row, history } = assessment;
    const { dayMedian } = row;
    const market = dayMedian ? { dayMedian, market: dayMedian } : (markets.get(commodityDay(row)) ?? NO_MARKET);
    const recent = (history && recentPrices.get(pointId(history))) ?? null;
    assessment.usualPrice = contradictedPrice(row.modalPrice, { ...market, recent });
  }
  return compared;
}
