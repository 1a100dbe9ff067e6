import type { Day } from '@tarazu/domain/days';
import type { OutlookScore } from '@tarazu/domain/outlooks';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { Job } from '#platform/jobs';

import { and, count, eq, getTableColumns, isNotNull, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';

import { addDays } from '@tarazu/domain/days';
import { isPricedDay } from '#features/prices';
import { todayOn } from '#platform';
import { outlookCalls as calls, LEVEL_SERIES, outlookRefreshes, outlookRecords as records } from '#schema/outlooks';
import { priceDays, pricePoints } from '#schema/prices';
import { OUTCOME_GRACE_DAYS } from './model/history';

/** Files are sometimes loaded late, so a call with no outcome waits this long for one. */
const PATIENCE_DAYS = 14;

const excluded = alias(records, 'excluded');
const dueOn = sql`${calls.baseDate} + ${calls.horizonDays}`;

function firstSinceDue(price: SQLWrapper, table: typeof priceDays | typeof pricePoints, ofCall?: SQL): SQL {
  return sql`(select ${price} from ${table} where ${ofCall}
    and ${table.date} between ${dueOn} and ${dueOn} + ${OUTCOME_GRACE_DAYS}::int order by ${table.date} limit 1)`;
}

const outcome = sql`case when ${calls.seriesId} = ${LEVEL_SERIES}
  then ${firstSinceDue(priceDays.level, priceDays, and(eq(priceDays.commodityId, calls.commodityId), isPricedDay))}
  else ${firstSinceDue(pricePoints.modalPrice, pricePoints, eq(pricePoints.seriesId, calls.seriesId))} end`;

/** One statement takes a call away and adds it to the record, so none is counted twice or scored again. */
async function scoreCalls(db: Database, commodityId: string, today: Day): Promise<void> {
  const isSettled = or(lt(dueOn, addDays(today, -PATIENCE_DAYS)), isNotNull(outcome));
  const removal = db.delete(calls).where(and(eq(calls.commodityId, commodityId), lt(dueOn, today), isSettled));
  const call = db.$with('settled').as(removal.returning({ ...getTableColumns(calls), outcome: outcome.as('outcome') }));
  const totals = {
    forecasts: count(),
    inRange: sql`count(*) filter (where ${call.outcome} between ${call.low} and ${call.high})`,
    miss: sql`sum(abs(${call.outcome} - ${call.middle}))`,
    lastPriceMiss: sql`sum(abs(${call.outcome} - ${call.basePrice}))`,
  } satisfies Record<keyof OutlookScore, SQL>;
  const ofLevel = eq(call.seriesId, LEVEL_SERIES).as('ofLevel');
  const key = { commodityId: call.commodityId, ofLevel, horizonDays: call.horizonDays };
  const scores = db.select({ ...key, ...mapValues(totals, (total, name) => total.as(name)) }).from(call);
  await db
    .with(call)
    .insert(records)
    .select(scores.where(isNotNull(call.outcome)).groupBy(...Object.values(key)))
    .onConflictDoUpdate({
      target: [records.commodityId, records.ofLevel, records.horizonDays],
      set: mapValues(totals, (_, name) => sql`${records[name]} + ${excluded[name]}`),
    });
}

export const scoreOutlooksJob: Job = {
  name: 'score-outlooks',
  schedule: '40 1 * * *',
  async run(platform) {
    for (const { commodityId } of await platform.db.select().from(outlookRefreshes))
      await scoreCalls(platform.db, commodityId, todayOn(platform));
  },
};
