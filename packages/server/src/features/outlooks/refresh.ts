import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { History } from './model/history';
import type { LatestForecasts } from './model/latest';

import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { dayInIndia, fromDayNumber, toDayNumber } from '@tarazu/domain/days';
import { insertAll, lockName, upsertAll } from '#platform/db';
import { commodities } from '#schema/catalogue';
import { closedScores, LEVEL_SERIES, outlookCalls, outlookRefreshes, outlooks } from '#schema/outlooks';
import { priceVersions } from '#schema/prices';
import { overlapsAnother, readCalls, scoreCalls } from './calls';
import { readLevelHistory, readSeriesHistories } from './histories';
import { addScores } from './model/score';

type OutlookRow = typeof outlooks.$inferSelect;
type Refresh = typeof outlookRefreshes.$inferSelect;

// With no ceiling V8 lets garbage grow to four times the live heap. Decades of the largest commodity fit under this one.
const WORKER_MEMORY = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 1024 };

const OUTLOOK_FIELDS = Object.keys(getTableColumns(outlooks)) as (keyof OutlookRow)[];
const CALL_FIELDS = Object.keys(getTableColumns(outlookCalls)) as (keyof typeof outlookCalls.$inferSelect)[];
const CALL_KEY = ['commodityId', 'seriesId', 'horizonDays', 'baseDate'] as const;

/** `histories` are all of a commodity's series, or its level alone. `calls` are the outlooks that go on the record. */
async function forecastIn(
  { db, now }: Platform,
  worker: Worker,
  commodityId: string,
  histories: (History & { id: number })[],
): Promise<{ rows: OutlookRow[]; calls: OutlookRow[] }[]> {
  worker.postMessage(histories);
  const [byHorizon] = (await once(worker, 'message')) as [LatestForecasts[]];
  const ids = histories.map(({ id }) => id);
  const today = toDayNumber(dayInIndia(now()));
  const isOfThese = and(
    eq(closedScores.commodityId, commodityId),
    eq(closedScores.ofLevel, ids.includes(LEVEL_SERIES)),
  );

  const results = byHorizon.map(async ({ horizon, modelled, trial, forecasts }) => {
    const made = await readCalls(db, commodityId, ids, horizon);
    const closed = await db
      .select()
      .from(closedScores)
      .where(and(isOfThese, eq(closedScores.horizonDays, horizon)));
    const score = closed.reduce(addScores, scoreCalls(made, histories, horizon));
    const method = { commodityId, horizonDays: horizon, modelled, trial, record: score.forecasts > 0 ? score : null };
    const rows = ids.flatMap((seriesId, index) => {
      const forecast = forecasts[index];
      return forecast
        ? { ...method, ...forecast, seriesId, baseDate: fromDayNumber(forecast.day), basePrice: forecast.price }
        : [];
    });
    // Once its horizon has come a call can be neither made nor changed, so loading old prices cannot flatter the record.
    const calls = rows.filter(
      ({ seriesId, day }) => day + horizon > today && !overlapsAnother(made, seriesId, day, horizon),
    );
    return { rows, calls };
  });
  return Promise.all(results);
}

async function refreshCommodity(platform: Platform, worker: Worker, refresh: Refresh): Promise<void> {
  const { db, transaction } = platform;
  const { commodityId } = refresh;
  const level = { id: LEVEL_SERIES, ...(await readLevelHistory(db, commodityId)) };
  const results = [
    ...(await forecastIn(platform, worker, commodityId, await readSeriesHistories(db, commodityId))),
    ...(await forecastIn(platform, worker, commodityId, [level])),
  ];
  const rows = results.flatMap((result) => result.rows);
  const calls = results.flatMap((result) => result.calls);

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
