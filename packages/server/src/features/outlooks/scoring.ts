import type { Job } from '#platform/jobs';

import { sql } from 'drizzle-orm';

import { addDays, dayInIndia } from '@tarazu/domain/days';
import { LEVEL_SERIES, outlookCalls, outlookRecords, outlookRefreshes } from '#schema/outlooks';
import { priceDays, pricePoints } from '#schema/prices';
import { OUTCOME_GRACE_DAYS } from './model/history';

/** Files are sometimes loaded late, so a call with no outcome waits this long for one. */
const PATIENCE_DAYS = 14;

const dueDate = sql`call.base_date + call.horizon_days`;
const inWindow = sql`date between ${dueDate} and ${dueDate} + ${OUTCOME_GRACE_DAYS}::int`;
const outcome = sql`case when call.series_id = ${LEVEL_SERIES}
  then (select level from ${priceDays} where commodity_id = call.commodity_id and mandi_count > 0 and ${inWindow} order by date limit 1)
  else (select modal_price from ${pricePoints} where series_id = call.series_id and ${inWindow} order by date limit 1) end`;

/** One statement takes a call away and adds it to the record, so none is counted twice or scored again. */
export const scoreOutlooksJob: Job = {
  name: 'score-outlooks',
  schedule: '40 1 * * *',
  async run({ db, now }) {
    const today = dayInIndia(now());
    for (const { commodityId } of await db.select().from(outlookRefreshes)) {
      await db.execute(sql`
        with settled as (
          delete from ${outlookCalls} call
          where commodity_id = ${commodityId} and ${dueDate} < ${today}
            and (${dueDate} < ${addDays(today, -PATIENCE_DAYS)} or ${outcome} is not null)
          returning *, ${outcome} as outcome)
        insert into ${outlookRecords} as record
          (commodity_id, of_level, horizon_days, forecasts, in_range, miss, last_price_miss)
        select commodity_id, series_id = ${LEVEL_SERIES}, horizon_days, count(*),
          count(*) filter (where outcome between low and high), sum(abs(outcome - middle)), sum(abs(outcome - base_price))
        from settled where outcome is not null group by 1, 2, 3
        on conflict (commodity_id, of_level, horizon_days) do update set
          forecasts = record.forecasts + excluded.forecasts, in_range = record.in_range + excluded.in_range,
          miss = record.miss + excluded.miss, last_price_miss = record.last_price_miss + excluded.last_price_miss`);
    }
  },
};
