import type { TrackRecord } from '@tarazu/domain/content';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { ForecastRow } from './readAnalyses';

import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { isEqual, zip } from 'es-toolkit';

import { scoreForecast } from '@tarazu/domain/content';
import { addDays, dayInIndia } from '@tarazu/domain/days';
import { levelHistory, levelsOn } from '#features/prices';
import { onlyRow, roundHalfUp } from '#platform/db';
import { analyses } from '#schema/content';
import { isForecast, isPastHorizon, teaserColumns } from './readAnalyses';

/** A day's prices are often loaded late, and on a holiday there are none. */
const DAYS_TO_WAIT_FOR_PRICES = 3;

type Score = Pick<ForecastRow, 'startLevel' | 'endLevel' | 'inRange' | 'actualDirection'>;

function isScorable({ publishedAt, dueOn }: ForecastRow, pricedDays: Day[], today: Day): boolean {
  const lastDayToWait = addDays(dueOn, DAYS_TO_WAIT_FOR_PRICES);
  const publishedOn = dayInIndia(publishedAt);
  // A level lingers for six days, so without a price after publication a short forecast would be judged by its own start.
  const priced = pricedDays.filter((day) => day > publishedOn && day <= lastDayToWait);
  const isDueDayLoaded = priced.some((day) => day >= dueOn) || today > lastDayToWait;
  return dueOn < today && isDueDayLoaded && priced.some((day) => day <= dueOn);
}

async function rescore({ db, now }: Platform, commodityId: string): Promise<void> {
  const forecasts = await db.select(teaserColumns).from(analyses).where(eq(analyses.commodityId, commodityId));
  const pricedDays = (await levelHistory(db, commodityId)).map(({ date }) => date);
  const calls = forecasts.filter(isForecast);
  const levelsAt = (dayOf: (forecast: ForecastRow) => Day): Promise<(Paise | null)[]> =>
    levelsOn(
      db,
      calls.map((forecast) => ({ commodityId, date: dayOf(forecast) })),
    );
  const starts = await levelsAt(({ publishedAt }) => dayInIndia(publishedAt));
  const ends = await levelsAt(({ dueOn }) => dueOn);

  for (const [forecast, startLevel, endLevel] of zip(calls, starts, ends)) {
    const range = { low: forecast.forecastLow, high: forecast.forecastHigh };
    const score: Score =
      endLevel && isScorable(forecast, pricedDays, dayInIndia(now()))
        ? { startLevel, endLevel, ...scoreForecast(range, startLevel, endLevel) }
        : { startLevel, endLevel: null, inRange: null, actualDirection: null };
    if (!isEqual({ ...forecast, ...score }, forecast))
      await db.update(analyses).set(score).where(eq(analyses.id, forecast.id));
  }
}

/** Scores every forecast afresh, so that a price that is loaded late, corrected or undone moves its score too. */
export const scoreForecastsJob: Job = {
  name: 'score-forecasts',
  schedule: '*/5 * * * *',
  async run(platform) {
    const subjects = platform.db.selectDistinct({ id: analyses.commodityId }).from(analyses);
    for (const { id } of await subjects.where(eq(analyses.kind, 'forecast'))) await rescore(platform, id);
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
