import type { AlertPreferences } from '@tarazu/domain/alerts';
import type { Database, Transaction } from '#platform/db';

import { and, eq } from 'drizzle-orm';

import { OPTIONAL_ALERT_TOPICS } from '@tarazu/domain/alerts';
import { mutedAlertTopics } from '#schema/alerts';

export async function getPreferences(db: Database, userId: string): Promise<AlertPreferences> {
  const muted = await db.select().from(mutedAlertTopics).where(eq(mutedAlertTopics.userId, userId));
  const wanted = OPTIONAL_ALERT_TOPICS.map((topic) => [topic, !muted.some((row) => row.topic === topic)]);
  return Object.fromEntries(wanted) as AlertPreferences;
}

export async function changePreferences(
  tx: Transaction,
  userId: string,
  change: Partial<AlertPreferences>,
): Promise<AlertPreferences> {
  for (const topic of OPTIONAL_ALERT_TOPICS) {
    if (change[topic] === false) await tx.insert(mutedAlertTopics).values({ userId, topic }).onConflictDoNothing();
    if (change[topic] === true) {
      await tx
        .delete(mutedAlertTopics)
        .where(and(eq(mutedAlertTopics.userId, userId), eq(mutedAlertTopics.topic, topic)));
    }
  }
  return getPreferences(tx, userId);
}
