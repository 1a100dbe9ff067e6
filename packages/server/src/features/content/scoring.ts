import type { TrackRecord } from '@tarazu/domain/content';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { ForecastRow } from './readAnalyses';

import { and, count, eq, isNull, sql } from 'drizzle-orm';

import { scoreForecast } from '@tarazu/domain/content';
import { addDays, dayInIndia } from '@tarazu/domain/days';
import { levelHistory, levelsOn } from '#features/prices';
import { onlyRow, roundHalfUp } from '#platform/db';
import { analyses } from '#schema/content';
import { isForecast, isPastHorizon } from './readAnalyses';

/** A day's prices are often loaded late, and on a holiday there are none. */
const DAYS_TO_WAIT_FOR_PRICES = 3;

async function scoreIfPriced({ db, now }: Platform, forecast: ForecastRow): Promise<void> {
  const { commodityId, dueOn } = forecast;
  const publishedOn = dayInIndia(forecast.publishedAt);
  const lastDayToWait = addDays(dueOn, DAYS_TO_WAIT_FOR_PRICES);

  // A level lingers for six days, so without a price after publication a short forecast would be judged by its own start.
  const priced = await levelHistory(db, commodityId, { from: addDays(publishedOn, 1), to: lastDayToWait });
  const hasNewPrices = priced.some(({ date }) => date <= dueOn);
  const isDueDayLoaded = priced.some(({ date }) => date >= dueOn) || dayInIndia(now()) > lastDayToWait;
  if (!hasNewPrices || !isDueDayLoaded) return;

  const [levelThen = null, endLevel] = await levelsOn(
    db,
    [publishedOn, dueOn].map((date) => ({ commodityId, date })),
  );
  if (!endLevel) return;
  const startLevel = forecast.startLevel ?? levelThen;
  const score = scoreForecast({ low: forecast.forecastLow, high: forecast.forecastHigh }, startLevel, endLevel);
  await db
    .update(analyses)
    .set({ startLevel, endLevel, ...score })
    .where(and(eq(analyses.id, forecast.id), isNull(analyses.endLevel)));
}

export const scoreForecastsJob: Job = {
  name: 'score-forecasts',
  schedule: '5 * * * *',
  async run(platform) {
    const due = await platform.db
      .select()
      .from(analyses)
      .where(and(isPastHorizon(platform.now()), isNull(analyses.endLevel)));
    for (const forecast of due.filter(isForecast)) await scoreIfPriced(platform, forecast);
  },
};

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** Over every forecast whose horizon has passed, unpublished ones too. */
export async function trackRecord(platform: Platform, commodityId?: string): Promise<TrackRecord> {
  const { forecastLow: low, forecastHigh: high, endLevel } = analyses;
  const reach = sql`avg(100.0 * (${high} - ${low}) / (${high} + ${low})) filter (where ${endLevel} is not null)`;
  const rows = await platform.db
    .select({
      scored: count(endLevel),
      inRange: countWhere(eq(analyses.inRange, true)),
      directionsScored: count(analyses.actualDirection),
      directionsRight: countWhere(eq(analyses.actualDirection, analyses.forecastDirection)),
      rangePercent: sql<number | null>`${roundHalfUp(reach, 1)}::float`,
      awaitingPrices: countWhere(isNull(endLevel)),
    })
    .from(analyses)
    .where(and(isPastHorizon(platform.now()), commodityId ? eq(analyses.commodityId, commodityId) : undefined));
  return onlyRow(rows);
}
