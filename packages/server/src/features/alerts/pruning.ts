import type { Job } from '#platform/jobs';

import { inArray, lt } from 'drizzle-orm';

import { ALERT_LIFETIME_DAYS } from '@tarazu/domain/alerts';
import { daysAfter } from '@tarazu/domain/days';
import { alerts } from '#schema/alerts';

// Small enough that requests get their turn on the embedded database's one connection.
const BATCH_SIZE = 5000;

export const pruneAlertsJob: Job = {
  name: 'prune-alerts',
  schedule: '40 2 * * *',
  async run({ db, now }) {
    const batch = db
      .select({ id: alerts.id })
      .from(alerts)
      .where(lt(alerts.createdAt, daysAfter(now(), -ALERT_LIFETIME_DAYS)))
      .limit(BATCH_SIZE);
    let removed;
    do removed = await db.delete(alerts).where(inArray(alerts.id, batch));
    while (removed.rowCount === BATCH_SIZE);
  },
};
