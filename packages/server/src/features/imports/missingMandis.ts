import type { MissingMandi, MissingMandisQuery } from '@tarazu/domain/imports';
import type { Platform } from '#platform';

import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { addDays } from '@tarazu/domain/days';
import { readCatalogue } from '#features/catalogue';
import { todayOn } from '#platform';
import { pricePoints, priceSeries } from '#schema/prices';

const DAYS_LOOKED_BACK = 7;

/** A mandi usually reports if it did on more than half of the days of the week before that have any prices. */
export async function findMissingMandis(
  platform: Platform,
  query: MissingMandisQuery,
): Promise<{ usualCount: number; missing: MissingMandi[] }> {
  const { date = todayOn(platform), state } = query;
  const from = addDays(date, -DAYS_LOOKED_BACK);
  // Lateral, so that each live series' week is read through the primary key and the whole table never is.
  const { rows } = await platform.db.execute<{ mandiId: string; days: string[] }>(sql`
    select ${priceSeries.mandiId} as "mandiId", array_agg(distinct week.day order by week.day)::text[] as days
    from ${priceSeries}, lateral (select ${pricePoints.date} as day from ${pricePoints}
      where ${pricePoints.seriesId} = ${priceSeries.id} and ${pricePoints.date} between ${from} and ${date} offset 0) week
    where ${priceSeries.latestDate} >= ${from}
    group by ${priceSeries.mandiId}`);
  const daysByMandi = new Map(rows.map(({ mandiId, days }) => [mandiId, days]));
  const pricedDays = new Set(rows.flatMap(({ days }) => days).filter((day) => day < date)).size;

  const usual = (await readCatalogue(platform)).mandis
    .filter((mandi) => mandi.active && (!state || mandi.state === state))
    .map((mandi) => {
      const days = daysByMandi.get(mandi.id) ?? [];
      return { mandi, daysReported: days.filter((day) => day < date).length, lastDate: days.at(-1) ?? '' };
    })
    .filter(({ daysReported }) => daysReported > pricedDays / 2);
  const missing = usual.filter(({ lastDate }) => lastDate < date);
  return {
    usualCount: usual.length,
    missing: sortBy(missing, [({ mandi }) => mandi.state, ({ mandi }) => mandi.district]),
  };
}
