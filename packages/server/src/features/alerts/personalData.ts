import type { AlertPreferences } from '@tarazu/domain/alerts';
import type { Database, Transaction } from '#platform/db';
import type { Exported } from '#schema/personalData';

import { desc, eq, or } from 'drizzle-orm';

import { getUser } from '#features/accounts';
import { alerts, mutedAlertTopics } from '#schema/alerts';
import { toAlert } from './inbox';
import { getPreferences } from './preferences';

interface ExportedAlerts {
  alerts: Exported<
    typeof alerts,
    'userId' | 'actorId' | 'cause' | 'wording' | 'readAt' | `fallback${'Due' | 'Sent'}At`
  >[];
  alertPreferences: AlertPreferences & Exported<typeof mutedAlertTopics, 'userId' | 'topic'>;
}

/** Erases the user's own alerts, and other people's that may hold the user's name or words. */
export async function eraseAlertsOf(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(alerts).where(or(eq(alerts.userId, userId), eq(alerts.actorId, userId)));
  await tx.delete(mutedAlertTopics).where(eq(mutedAlertTopics.userId, userId));
}

export async function exportAlertsOf(db: Database, userId: string): Promise<ExportedAlerts> {
  const { language } = await getUser(db, userId);
  const rows = await db.select().from(alerts).where(eq(alerts.userId, userId)).orderBy(desc(alerts.createdAt));
  return { alerts: rows.map((row) => toAlert(row, language)), alertPreferences: await getPreferences(db, userId) };
}
