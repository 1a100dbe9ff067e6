import type { SQL } from 'drizzle-orm';
import type { RunTransaction } from '#platform/db';

import { and, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { chunk, groupBy, partition } from 'es-toolkit';

import { LEVEL_DAYS } from '@tarazu/domain/prices';
import { priceDays, pricePoints, priceSeries } from '#schema/prices';
import { isPricedDay } from '../read/levels';
import { lockCommodities } from '../write/locks';
import { joinSeries, SERIES_PER_STEP } from './joinSeries';
import { markStale } from './staleDays';

export type MergedField = 'mandiId' | 'commodityId';

const kept = alias(priceSeries, 'kept');

/** Joining two mandis alters a median only around the days on which both reported. */
function daysOfBothMandis(commodityId: string, fromId: string, intoId: string): SQL {
  const reach = sql.raw(String(LEVEL_DAYS - 1));
  const daysOf = (mandiId: string): SQL => sql`
    select distinct ${pricePoints.date} from ${priceSeries} join ${pricePoints} on ${pricePoints.seriesId} = ${priceSeries.id}
    where ${priceSeries.commodityId} = ${commodityId} and ${priceSeries.mandiId} = ${mandiId}`;
  return sql`select ${commodityId}::uuid, moved.date from (${daysOf(fromId)}) as moved
    where exists (${daysOf(intoId)} and ${pricePoints.date} between moved.date - ${reach} and moved.date + ${reach} offset 0)`;
}

function daysOfCommodity(fromId: string, intoId: string): SQL {
  return sql`select ${intoId}::uuid, ${priceDays.date} from ${priceDays} where ${priceDays.commodityId} = ${fromId} and ${isPricedDay}`;
}

/** Moves every price from one mandi or commodity to another, and leaves the days whose figures that alters marked stale. */
export async function moveSeries(
  step: RunTransaction,
  field: MergedField,
  fromId: string,
  intoId: string,
): Promise<void> {
  const shared = field === 'mandiId' ? 'commodityId' : 'mandiId';
  const isTwin = and(
    eq(kept[field], intoId),
    eq(kept[shared], priceSeries[shared]),
    eq(kept.varietyKey, priceSeries.varietyKey),
  );
  const moved = await step((tx) =>
    tx
      .select({
        commodityId: priceSeries.commodityId,
        goneId: priceSeries.id,
        keptId: sql<number>`coalesce(${kept.id}, 0)`,
      })
      .from(priceSeries)
      .leftJoin(kept, isTwin)
      .where(eq(priceSeries[field], fromId)),
  );

  for (const [commodityId, series] of Object.entries(groupBy(moved, (one) => one.commodityId))) {
    const commodityIds = field === 'mandiId' ? [commodityId] : [fromId, intoId];
    await step((tx) =>
      markStale(
        tx,
        field === 'mandiId' ? daysOfBothMandis(commodityId, fromId, intoId) : daysOfCommodity(fromId, intoId),
      ),
    );
    const [twins, lone] = partition(series, ({ keptId }) => keptId > 0);
    await joinSeries(step, commodityIds, twins);
    for (const ids of chunk(
      lone.map(({ goneId }) => goneId),
      SERIES_PER_STEP,
    )) {
      await step(async (tx) => {
        await lockCommodities(tx, commodityIds);
        // One that has gained a twin since the list was read is left for the merge's last step.
        await tx
          .update(priceSeries)
          .set({ [field]: intoId })
          .where(
            and(inArray(priceSeries.id, ids), sql`not exists (select from ${priceSeries} ${kept} where ${isTwin})`),
          );
      });
    }
  }
}
