import type { PriceRow } from '@tarazu/domain/prices';
import type { Database, Transaction } from '#platform/db';
import type { Series } from '../read/series';
import type { Point } from './points';

import { sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy, memoize, pick } from 'es-toolkit';

import { labelKey, tidyLabel } from '@tarazu/domain/prices';
import { insertAll, updateAll } from '#platform/db';
import { pricePoints, priceSeries } from '#schema/prices';
import { readSeries } from '../read/series';
import { FIGURES } from './points';

/** The rows of one series, in the order given. */
export interface SeriesRows<Row extends PriceRow = PriceRow> {
  varietyKey: string;
  rows: SomeRows<Row>;
  /** As it stood before these rows. */
  stored: Series | undefined;
}

type SomeRows<Row> = [Row, ...Row[]];

const LATEST = ['latestDate', ...FIGURES, 'previousModalPrice'] as const;
type Latest = Pick<Series, 'id' | (typeof LATEST)[number]>;

/** Groups rows by series. Also gives every stored series of their commodities. */
export async function matchSeries<Row extends PriceRow>(
  db: Database,
  rows: readonly Row[],
  read = readSeries,
): Promise<{ groups: SeriesRows<Row>[]; stored: Map<string, Series[]> }> {
  const varietyKeyOf = memoize(labelKey);
  const byCommodity = new Map<string, Map<string, SeriesRows<Row>[]>>();
  const groups: SeriesRows<Row>[] = [];
  for (const row of rows) {
    let byMandi = byCommodity.get(row.commodityId);
    if (!byMandi) byCommodity.set(row.commodityId, (byMandi = new Map()));
    const varieties = byMandi.get(row.mandiId) ?? [];
    const varietyKey = varietyKeyOf(row.variety);
    const known = varieties.find((group) => group.varietyKey === varietyKey);
    if (known) {
      known.rows.push(row);
    } else {
      const group: SeriesRows<Row> = { varietyKey, rows: [row], stored: undefined };
      byMandi.set(row.mandiId, varieties.concat(group));
      groups.push(group);
    }
  }

  const stored = await read(db, [...byCommodity.keys()]);
  for (const [commodityId, byMandi] of byCommodity) {
    for (const series of stored.get(commodityId) ?? []) {
      const group = byMandi.get(series.mandiId)?.find(({ varietyKey }) => varietyKey === series.varietyKey);
      if (group) group.stored = series;
    }
  }
  return { groups, stored };
}

/** The rows of each of a series' points. */
export function byDay<Row extends PriceRow>({ rows }: SeriesRows<Row>): SomeRows<Row>[] {
  return rows.length === 1 ? [rows] : (Object.values(groupBy(rows, ({ date }) => date)) as SomeRows<Row>[]);
}

/** Returns each group with its series' id. A new series starts from its first row; with more, call `recopyLatest`. */
export async function createSeries(tx: Transaction, groups: SeriesRows[]): Promise<Map<SeriesRows, number>> {
  if (groups.length === 0) return new Map();
  const values = groups.map(({ rows: [first], varietyKey }) => ({
    ...first,
    variety: tidyLabel(first.variety),
    varietyKey,
    latestDate: first.date,
  }));
  const fields = ['commodityId', 'mandiId', 'variety', 'varietyKey', 'latestDate', ...FIGURES] as const;
  const seriesKey = sql`concat(${priceSeries.commodityId}, ${priceSeries.mandiId}, ${priceSeries.varietyKey})`;
  const { rows } = await tx.execute<{ id: number; key: string }>(
    sql`${insertAll(priceSeries, fields, values)} returning ${priceSeries.id} as id, ${seriesKey} as key`,
  );
  const ids = new Map(rows.map(({ id, key }) => [key, id]));
  return new Map(
    groups.map((group) => {
      const { commodityId, mandiId } = group.rows[0];
      return [group, ids.get(commodityId + mandiId + group.varietyKey) ?? NaN];
    }),
  );
}

/** A series' latest figures once it has gained this point, which is later than all that it had. */
export function advanceLatest(series: Latest, point: Point): Latest {
  const { date, minPrice, modalPrice, maxPrice, arrivalsTonnes } = point;
  const previousModalPrice = series.modalPrice;
  return { id: series.id, latestDate: date, minPrice, modalPrice, maxPrice, arrivalsTonnes, previousModalPrice };
}

export async function setLatest(tx: Transaction, series: Latest[]): Promise<void> {
  if (series.length === 0) return;
  // Without the list, the planner would hash every series in the country for each statement.
  const ids = `{${series.map(({ id }) => id).join()}}`;
  await tx.execute(sql`${updateAll(priceSeries, ['id'], LATEST, series)} and stored.id = any(${ids}::int[])`);
}

/** Copies the latest figures afresh from the points, and removes any series that has none left. */
export async function recopyLatest(tx: Transaction, seriesIds: number[]): Promise<void> {
  if (seriesIds.length === 0) return;
  const ids = sql`${sql.param(seriesIds)}::int[]`;
  const { seriesId, date, modalPrice } = pricePoints;
  const lastDay = sql`(select max(${date}) from ${pricePoints} where ${seriesId} = ${priceSeries.id})`;
  await tx.delete(priceSeries).where(sql`${priceSeries.id} = any(${ids}) and ${lastDay} is null`);

  const latest = alias(pricePoints, 'latest');
  const newestFirst = sql`${pricePoints} where ${seriesId} = wanted order by ${date} desc`;
  const previousModalPrice = sql`(select ${modalPrice} from ${newestFirst} offset 1 limit 1)`;
  await tx
    .update(priceSeries)
    .set({ ...pick(latest, FIGURES), latestDate: latest.date, previousModalPrice })
    .from(sql`unnest(${ids}) as wanted, lateral (select * from ${newestFirst} limit 1) as ${latest}`)
    .where(sql`${priceSeries.id} = wanted`);
}
