import type { Day } from '@tarazu/domain/days';
import type { MissingMandi, MissingMandisQuery } from '@tarazu/domain/imports';
import type { Reporter } from '#features/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { sql } from 'drizzle-orm';
import { chunk, partition, sortBy, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { mayReportOn } from '@tarazu/domain/accounts';
import { addDays } from '@tarazu/domain/days';
import { isClosedOn } from '@tarazu/domain/desk';
import { currentBoard, readCalendars } from '#features/prices';
import { perPlatform, todayOn } from '#platform';
import { pricePoints, priceSeries } from '#schema/prices';

const DAYS_LOOKED_BACK = 7;
const MANDIS_PER_READ = 500;
const WEEKS_KEPT = 4;

/** Each mandi's priced days, in order. */
type Week = Map<string, Day[]>;

async function readWeek(db: Database, mandiIds: string[], from: Day, to: Day): Promise<Week> {
  const week: Week = new Map();
  for (const some of chunk(mandiIds, MANDIS_PER_READ)) {
    // Lateral, so that each live series' week is read through the primary key and the whole table never is.
    const { rows } = await db.execute<{ mandiId: string; days: Day[] }>(sql`
      select ${priceSeries.mandiId} as "mandiId", array_agg(distinct week.day order by week.day)::text[] as days
      from ${priceSeries}, lateral (select ${pricePoints.date} as day from ${pricePoints}
        where ${pricePoints.seriesId} = ${priceSeries.id} and ${pricePoints.date} between ${from} and ${to} offset 0) week
      where ${priceSeries.mandiId} = any(${sql.param(some)}::uuid[]) and ${priceSeries.latestDate} >= ${from}
      group by ${priceSeries.mandiId}`);
    for (const { mandiId, days } of rows) week.set(mandiId, days);
  }
  return week;
}

/** The console asks each time it is shown, and prices change far less often. */
const weeksOf = perPlatform(
  () =>
    new LRUCache<string, Week, () => Promise<Week>>({
      max: WEEKS_KEPT,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context: read }) => read(),
    }),
);

/** A mandi usually reports if it did on more than half of its open days in the week before that have any prices. */
export async function findMissingMandis(
  platform: Platform,
  { mandiLimit }: Reporter,
  { date = todayOn(platform), state }: Partial<MissingMandisQuery> = {},
): Promise<{ usualCount: number; closedCount: number; missing: MissingMandi[] }> {
  const from = addDays(date, -DAYS_LOOKED_BACK);
  const { version, catalogue } = await currentBoard(platform);
  const week = await weeksOf(platform).forceFetch(`${version} ${date}`, {
    context: () =>
      readWeek(
        platform.db,
        catalogue.mandis.map(({ id }) => id),
        from,
        date,
      ),
  });
  const pricedDays = uniq([...week.values()].flat()).filter((day) => day < date);
  const mandis = catalogue.mandis.filter(
    (mandi) =>
      week.has(mandi.id) && mandi.active && (!state || mandi.state === state) && mayReportOn(mandiLimit, mandi.id),
  );
  const calendars = await readCalendars(platform.db, mandis, from);
  const isClosed = (mandiId: string, day: Day): boolean => {
    const calendar = calendars.get(mandiId);
    return !!calendar && isClosedOn(calendar, day);
  };

  const usual = mandis
    .map((mandi) => {
      const days = week.get(mandi.id) ?? [];
      return { mandi, daysReported: days.filter((day) => day < date).length, lastDate: days.at(-1) ?? '' };
    })
    .filter(
      ({ mandi, daysReported }) => daysReported > pricedDays.filter((day) => !isClosed(mandi.id, day)).length / 2,
    );
  const [closed, missing] = partition(
    usual.filter(({ lastDate }) => lastDate < date),
    ({ mandi }) => isClosed(mandi.id, date),
  );
  return {
    usualCount: usual.length - closed.length,
    closedCount: closed.length,
    missing: sortBy(missing, [({ mandi }) => mandi.state, ({ mandi }) => mandi.district]),
  };
}
