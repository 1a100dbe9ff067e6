import type { Paise } from '@tarazu/domain/money';
import type { OutlookScore } from '@tarazu/domain/outlooks';
import type { Database } from '#platform/db';
import type { History } from './model/history';

import { and, eq, inArray, sql } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';

import { outlookCalls } from '#schema/outlooks';
import { SERIES_PER_QUERY } from './histories';
import { OUTCOME_GRACE_DAYS } from './model/history';
import { scoreOf } from './model/score';

/** An outlook that users saw before its outcome could be known. */
type Call = [day: number, price: Paise, low: Paise, middle: Paise, high: Paise];

/** One horizon's calls, by series. */
export type Calls = Map<number, Call[]>;

export async function readCalls(db: Database, commodityId: string, ids: number[], horizon: number): Promise<Calls> {
  const { seriesId, horizonDays, baseDate, basePrice, low, middle, high } = outlookCalls;
  const made = sql<
    Call[]
  >`json_agg(json_build_array(${baseDate} - date '1970-01-01', ${basePrice}, ${low}, ${middle}, ${high}))`;
  const calls: Calls = new Map();
  for (const some of chunk(ids, SERIES_PER_QUERY * horizon)) {
    const rows = await db
      .select({ seriesId, made })
      .from(outlookCalls)
      .where(and(eq(outlookCalls.commodityId, commodityId), inArray(seriesId, some), eq(horizonDays, horizon)))
      .groupBy(seriesId);
    for (const row of rows) calls.set(row.seriesId, row.made);
  }
  return calls;
}

/** Calls that overlap in time are hardly separate evidence, so a series makes its next once the last has run out. */
export function overlapsAnother(calls: Calls, seriesId: number, day: number, horizon: number): boolean {
  return !!calls.get(seriesId)?.some(([madeOn]) => madeOn !== day && Math.abs(madeOn - day) < horizon);
}

/** Judges every call afresh, so that the score follows the prices as they now stand. */
export function scoreCalls(calls: Calls, histories: (History & { id: number })[], horizon: number): OutlookScore {
  const judged = histories.flatMap(({ id, days, modal }) => {
    const made = calls.get(id);
    if (!made) return [];
    const prices = new Map(days.map((day, report) => [day, modal[report]]));
    return made.flatMap(([day, price, low, middle, high]) => {
      const outcome = range(OUTCOME_GRACE_DAYS + 1)
        .map((late) => prices.get(day + horizon + late))
        .find(Boolean);
      return outcome ? { price, low, middle, high, outcome } : [];
    });
  });
  return scoreOf(judged);
}
