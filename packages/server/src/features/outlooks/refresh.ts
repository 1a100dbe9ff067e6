import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { History } from './model/history';
import type { LatestForecasts } from './model/latest';

import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { eq, getTableColumns, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { addDays, dayInIndia, fromDayNumber } from '@tarazu/domain/days';
import { insertAll, lockName, upsertAll } from '#platform/db';
import { commodities } from '#schema/catalogue';
import { LEVEL_SERIES, outlookCalls, outlookRefreshes, outlooks } from '#schema/outlooks';
import { priceVersions } from '#schema/prices';
import { readLevelHistory, readSeriesHistories } from './histories';

type OutlookRow = typeof outlooks.$inferSelect;
type Refresh = typeof outlookRefreshes.$inferSelect;

// With no ceiling V8 lets garbage grow to four times the live heap. Decades of the largest commodity fit under this one.
const WORKER_MEMORY = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 1024 };

const OUTLOOK_FIELDS = Object.keys(getTableColumns(outlooks)) as (keyof OutlookRow)[];
const CALL_FIELDS = Object.keys(getTableColumns(outlookCalls)) as (keyof typeof outlookCalls.$inferSelect)[];
const CALL_KEY = ['commodityId', 'seriesId', 'horizonDays', 'baseDate'] as const;

async function forecastIn(
  worker: Worker,
  commodityId: string,
  histories: (History & { id: number })[],
): Promise<OutlookRow[]> {
  worker.postMessage(histories);
  const [byHorizon] = (await once(worker, 'message')) as [LatestForecasts[]];
  return byHorizon.flatMap(({ horizon, modelled, trial, forecasts }) => {
    const method = { commodityId, horizonDays: horizon, modelled, trial };
    return histories.flatMap(({ id }, index) => {
      const forecast = forecasts[index];
      return forecast
        ? { ...method, ...forecast, seriesId: id, baseDate: fromDayNumber(forecast.day), basePrice: forecast.price }
        : [];
    });
  });
}

async function refreshCommodity({ db, now, transaction }: Platform, worker: Worker, refresh: Refresh): Promise<void> {
  const { commodityId } = refresh;
  const rows = [
    ...(await forecastIn(worker, commodityId, await readSeriesHistories(db, commodityId))),
    ...(await forecastIn(worker, commodityId, [{ id: LEVEL_SERIES, ...(await readLevelHistory(db, commodityId)) }])),
  ];
  // Once its horizon has come a call can be neither made nor changed, so loading old prices cannot flatter the record.
  const today = dayInIndia(now());
  const calls = rows.filter(({ baseDate, horizonDays }) => addDays(baseDate, horizonDays) > today);

  await transaction(async (tx) => {
    await lockName(tx, `outlooks ${commodityId}`);
    await tx.delete(outlooks).where(eq(outlooks.commodityId, commodityId));
    await tx.execute(insertAll(outlooks, OUTLOOK_FIELDS, rows));
    await tx.execute(upsertAll(outlookCalls, CALL_KEY, difference(CALL_FIELDS, CALL_KEY), calls));
    await tx.execute(upsertAll(outlookRefreshes, ['commodityId'], ['version'], [refresh]));
  });
}

export const refreshOutlooksJob: Job = {
  name: 'refresh-outlooks',
  schedule: '*/2 * * * *',
  async run(platform) {
    const stale = await platform.db
      .select({ commodityId: priceVersions.commodityId, version: priceVersions.version })
      .from(priceVersions)
      .innerJoin(commodities, eq(commodities.id, priceVersions.commodityId))
      .leftJoin(outlookRefreshes, eq(outlookRefreshes.commodityId, priceVersions.commodityId))
      .where(sql`${outlookRefreshes.version} is distinct from ${priceVersions.version}`);

    // With two lanes, one reads while the other computes. The embedded database is for small machines, so it gets one.
    const lanes = Math.min(stale.length, platform.engine.kind === 'embedded' ? 1 : 2);
    const waiting = stale.values();
    await Promise.all(
      Array.from({ length: lanes }, async () => {
        const worker = new Worker(platform.layout.outlookWorker, { resourceLimits: WORKER_MEMORY });
        try {
          for (const refresh of waiting) await refreshCommodity(platform, worker, refresh);
        } finally {
          await worker.terminate();
        }
      }),
    );
  },
};
