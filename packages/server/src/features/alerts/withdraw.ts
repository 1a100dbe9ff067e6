import type { Transaction } from '#platform/db';

import { sql } from 'drizzle-orm';

import { alerts } from '#schema/alerts';

/** Removes alerts that turned out to be untrue, with any push that a device has yet to collect. */
export async function withdrawAlerts(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length > 0) await tx.delete(alerts).where(sql`${alerts.id} = any(${sql.param(ids)})`);
}
