import type { Day } from '@tarazu/domain/days';
import type { DaySpan, Observation, PriceSelection, VarietyObservation } from '@tarazu/domain/prices';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '#platform/db';

import { getTableColumns, sql } from 'drizzle-orm';

import { labelKey, LEVEL_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { pricePoints, priceSeries } from '#schema/prices';

export type Series = typeof priceSeries.$inferSelect;

export type SeriesObservation = VarietyObservation;

type Columns<Row> = { [Field in keyof Row]: Row[Field][] };

/** Tens of thousands of rows are written and parsed several times faster as one JSON array for each column. */
function asColumns(columns: Record<string, PgColumn>): SQL {
  const packed = Object.entries(columns).map(
    ([field, column]) => sql`coalesce(json_agg(${column}), '[]') as ${sql.identifier(field)}`,
  );
  return sql.join(packed, sql`, `);
}

/** Every series of these commodities, by commodity. */
export async function readSeries(db: Database, commodityIds: string[]): Promise<Map<string, Series[]>> {
  const { commodityId: owner, ...columns } = getTableColumns(priceSeries);
  const { rows } = await db.execute<Columns<Series> & { wanted: string }>(sql`
    select * from unnest(${sql.param(commodityIds)}::uuid[]) as wanted,
      lateral (select ${asColumns(columns)} from ${priceSeries} where ${owner} = wanted) as series`);
  return new Map(
    rows.map((all) => [
      all.wanted,
      all.id.map((id, at) => ({
        id,
        commodityId: all.wanted,
        mandiId: all.mandiId[at],
        variety: all.variety[at],
        varietyKey: all.varietyKey[at],
        latestDate: all.latestDate[at],
        minPrice: all.minPrice[at],
        modalPrice: all.modalPrice[at],
        maxPrice: all.maxPrice[at],
        arrivalsTonnes: all.arrivalsTonnes[at],
        previousModalPrice: all.previousModalPrice[at],
      })) as Series[],
    ]),
  );
}

/** The points of these series that the span's figures depend on, which start six days before it. */
export async function readObservations(
  db: Database,
  series: readonly Series[],
  span: DaySpan,
): Promise<SeriesObservation[]> {
  const { from } = spanEndingOn(span.from, LEVEL_DAYS);
  const reporting = series.filter(({ latestDate }) => latestDate >= from);
  if (reporting.length === 0) return [];
  const { seriesId, date, minPrice, modalPrice, maxPrice, arrivalsTonnes } = pricePoints;
  const { rows } = await db.execute<Columns<Observation>>(sql`
    select points.*
    from unnest(${sql.param(reporting.map(({ id }) => id))}::int[]) with ordinality as wanted(id, place), lateral (
      select ${asColumns({ date, minPrice, modalPrice, maxPrice, arrivalsTonnes })}
      from ${pricePoints} where ${seriesId} = id and ${date} between ${from} and ${span.to}) as points
    order by place`);
  return rows.flatMap((all, place) =>
    all.date.map((day, at) => ({
      mandiId: reporting[place]?.mandiId,
      varietyKey: reporting[place]?.varietyKey,
      date: day,
      minPrice: all.minPrice[at],
      modalPrice: all.modalPrice[at],
      maxPrice: all.maxPrice[at],
      arrivalsTonnes: all.arrivalsTonnes[at],
    })),
  ) as SeriesObservation[];
}

export function latestObservation(series: Series): SeriesObservation {
  const { mandiId, varietyKey, latestDate, minPrice, modalPrice, maxPrice, arrivalsTonnes } = series;
  return { mandiId, varietyKey, date: latestDate, minPrice, modalPrice, maxPrice, arrivalsTonnes };
}

export function latestDateOf(series: readonly Series[]): Day | null {
  return series.reduce((latest, { latestDate }) => (latestDate > latest ? latestDate : latest), '') || null;
}

/** The last day, up to and including `upTo`, on which any of these series has a price. */
export async function lastPricedDay(db: Database, series: readonly Series[], upTo?: Day): Promise<Day | null> {
  const latest = latestDateOf(series);
  if (!latest || !upTo || latest <= upTo) return latest;
  const { seriesId, date } = pricePoints;
  const { rows } = await db.execute<{ day: Day | null }>(sql`
    select max((select max(${date}) from ${pricePoints} where ${seriesId} = id and ${date} <= ${upTo})) as day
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
