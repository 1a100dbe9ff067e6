import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { DaySpan, Observation, PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '../../../platform/db';

import { sql } from 'drizzle-orm';

import { labelKey, LEVEL_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { pricePoints, priceSeries } from '../../../schema/prices';

export type Series = typeof priceSeries.$inferSelect;

// These reads return tens of thousands of rows. As JSON arrays they are parsed several times faster than as result rows.
type Figures = [date: Day, min: Paise, modal: Paise, max: Paise, arrivals: number | null];
type PackedSeries = [id: number, mandiId: string, variety: string, key: string, previous: Paise | null, ...Figures];

/** Every series of these commodities, by commodity. */
export async function readSeries(db: Database, commodityIds: string[]): Promise<Map<string, Series[]>> {
  const { rows } = await db.execute<{ commodityId: string; packed: PackedSeries[] | null }>(sql`
    select wanted as "commodityId", (
      select json_agg(json_build_array(id, mandi_id, variety, variety_key, previous_modal_price,
        latest_date, min_price, modal_price, max_price, arrivals_tonnes))
      from ${priceSeries} where commodity_id = wanted) as packed
    from unnest(${sql.param(commodityIds)}::uuid[]) as wanted`);
  return new Map(
    rows.map(({ commodityId, packed }) => [
      commodityId,
      (packed ?? []).map((series) => ({
        id: series[0],
        commodityId,
        mandiId: series[1],
        variety: series[2],
        varietyKey: series[3],
        previousModalPrice: series[4],
        latestDate: series[5],
        minPrice: series[6],
        modalPrice: series[7],
        maxPrice: series[8],
        arrivalsTonnes: series[9],
      })),
    ]),
  );
}

/** The points of these series that the span's figures depend on, which start six days before it. */
export async function readObservations(db: Database, series: readonly Series[], span: DaySpan): Promise<Observation[]> {
  const { from } = spanEndingOn(span.from, LEVEL_DAYS);
  const reporting = series.filter(({ latestDate }) => latestDate >= from);
  if (reporting.length === 0) return [];
  const { rows } = await db.execute<{ packed: Figures[] | null }>(sql`
    select (
      select json_agg(json_build_array(date, min_price, modal_price, max_price, arrivals_tonnes))
      from ${pricePoints} where series_id = id and date between ${from} and ${span.to}) as packed
    from unnest(${sql.param(reporting.map(({ id }) => id))}::int[]) with ordinality as wanted(id, place)
    order by place`);
  return reporting.flatMap(({ mandiId }, place) =>
    (rows[place]?.packed ?? []).map(([date, minPrice, modalPrice, maxPrice, arrivalsTonnes]) => ({
      mandiId,
      date,
      minPrice,
      modalPrice,
      maxPrice,
      arrivalsTonnes,
    })),
  );
}

export function latestObservation(series: Series): Observation {
  const { mandiId, latestDate, minPrice, modalPrice, maxPrice, arrivalsTonnes } = series;
  return { mandiId, date: latestDate, minPrice, modalPrice, maxPrice, arrivalsTonnes };
}

export function latestDateOf(series: readonly Series[]): Day | null {
  return series.reduce((latest, { latestDate }) => (latestDate > latest ? latestDate : latest), '') || null;
}

/** The last day, up to and including `upTo`, on which any of these series has a price. */
export async function lastPricedDay(db: Database, series: readonly Series[], upTo?: Day): Promise<Day | null> {
  const latest = latestDateOf(series);
  if (!latest || !upTo || latest <= upTo) return latest;
  const { rows } = await db.execute<{ day: Day | null }>(sql`
    select max((select max(date) from ${pricePoints} where series_id = id and date <= ${upTo})) as day
    from unnest(${sql.param(series.map(({ id }) => id))}::int[]) as id`);
  return rows[0]?.day ?? null;
}

export function selectSeries<Item extends Series>(
  series: readonly Item[],
  { mandiId, variety }: Omit<PriceSelection, 'commodityId'>,
): readonly Item[] {
  if (mandiId === undefined && variety === undefined) return series;
  const varietyKey = variety === undefined ? undefined : labelKey(variety);
  return series.filter(
    (one) => one.mandiId === (mandiId ?? one.mandiId) && one.varietyKey === (varietyKey ?? one.varietyKey),
  );
}
