import type { Platform } from '#platform';
import type { RunTransaction } from '#platform/db';

import { sql } from 'drizzle-orm';
import { groupBy, orderBy, uniq } from 'es-toolkit';

import { labelKey } from '@tarazu/domain/prices';
import { updateAll } from '#platform/db';
import { pricePoints, priceSeries } from '#schema/prices';
import { readSeries } from '../read/series';
import { lockCommodities, priceTransaction } from '../write/locks';
import { joinSeries } from './joinSeries';
import { markStale, rebuildStaleDays } from './staleDays';

async function rekeyCommodity(step: RunTransaction, commodityId: string): Promise<void> {
  const stored = (await step((tx) => readSeries(tx, [commodityId]))).get(commodityId) ?? [];
  const series = stored.map((one) => ({
    ...one,
    varietyKey: labelKey(one.variety),
    isOutdated: one.varietyKey !== labelKey(one.variety),
  }));
  const outdated = series.filter(({ isOutdated }) => isOutdated);
  const pairs = Object.values(groupBy(orderBy(series, ['id'], ['asc']), (one) => one.mandiId + one.varietyKey)).flatMap(
    ([first, ...others]) => (first ? others.map(({ id }) => ({ goneId: id, keptId: first.id })) : []),
  );
  await step((tx) =>
    markStale(
      tx,
      sql`select distinct ${commodityId}::uuid, ${pricePoints.date} from ${pricePoints}
        where ${pricePoints.seriesId} = any(${sql.param(outdated.map(({ id }) => id))}::int[])`,
    ),
  );
  await joinSeries(step, [commodityId], pairs);
  await step(async (tx) => {
    await lockCommodities(tx, [commodityId]);
    await tx.execute(updateAll(priceSeries, ['id'], ['varietyKey'], outdated));
  });
}

/** Varieties that an earlier release told apart, and this one does not, become one series. */
export async function rekeySeries(platform: Platform): Promise<void> {
  const { commodityId, variety, varietyKey } = priceSeries;
  const labels = await platform.db.selectDistinct({ commodityId, variety, varietyKey }).from(priceSeries);
  const outdated = labels.filter((label) => labelKey(label.variety) !== label.varietyKey);
  for (const id of uniq(outdated.map((label) => label.commodityId))) {
    await rekeyCommodity((work) => priceTransaction(platform, work), id);
  }
  await rebuildStaleDays(platform);
}
