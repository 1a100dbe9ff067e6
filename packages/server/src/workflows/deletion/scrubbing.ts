import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Job } from '#platform/jobs';

import { getTableName } from 'drizzle-orm';

import { addDays, addMinutes, startOfDay } from '@tarazu/domain/days';
import { todayOn } from '#platform';
import { requireRoom } from '#platform/disk';
import { outlookCalls, outlooks } from '#schema/outlooks';
import { priceDays, pricePoints, priceRevisions, priceSeries, varietyDays } from '#schema/prices';

// Each table is locked while it is rewritten, so this waits for the dead of night, an hour after the backup.
const MINUTES_PAST_MIDNIGHT = 3 * 60 + 30;
const ONLY_PRICES = [pricePoints, priceRevisions, priceSeries, priceDays, varietyDays, outlooks, outlookCalls];

export const scrubDatabaseJob: Job = {
  name: 'scrub-database',
  run: (platform) =>
    platform.engine.scrub({
      spared: ONLY_PRICES.map(getTableName),
      requireRoom: (bytes) => requireRoom(platform, bytes),
    }),
};

/** One run serves all of a day's deletions. Being queued, it also happens if the server was off at that hour. */
export function scrubTonight(platform: Platform, tx: Transaction): Promise<void> {
  const tomorrow = addDays(todayOn(platform), 1);
  const startAfter = addMinutes(startOfDay(tomorrow), MINUTES_PAST_MIDNIGHT);
  return platform.jobs.enqueue(tx, scrubDatabaseJob, {}, { startAfter, singletonKey: tomorrow, singletonHours: 24 });
}
