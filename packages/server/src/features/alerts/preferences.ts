import type { AlertPreferences, AlertSettings } from '@tarazu/domain/alerts';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';

import { and, eq } from 'drizzle-orm';

import { isPhoneNumber } from '@tarazu/domain/accounts';
import { ALERT_SWITCHES } from '@tarazu/domain/alerts';
import { getUser } from '#features/accounts';
import { mutedAlertTopics } from '#schema/alerts';

export async function getPreferences(db: Database, userId: string): Promise<AlertPreferences> {
  const muted = await db.select().from(mutedAlertTopics).where(eq(mutedAlertTopics.userId, userId));
  const wanted = ALERT_SWITCHES.map((topic) => [topic, !muted.some((row) => row.topic === topic)]);
  return Object.fromEntries(wanted) as AlertPreferences;
}

function fallbackChannel({ mail, sms, settings }: Platform, contact: string): AlertSettings['fallbackBy'] {
  if (!isPhoneNumber(contact)) return mail ? 'mail' : null;
  return sms && settings.SMS_DLT_TEMPLATE_ID_DEAL ? 'sms' : null;
}

export async function getSettings(platform: Platform, userId: string): Promise<AlertSettings> {
  const { contact } = await getUser(platform.db, userId);
  return {
    ...(await getPreferences(platform.db, userId)),
    fallbackBy: contact ? fallbackChannel(platform, contact) : null,
  };
}

export async function changePreferences(
  tx: Transaction,
  userId: string,
  change: Partial<AlertPreferences>,
): Promise<void> {
  for (const topic of ALERT_SWITCHES) {
    if (change[topic] === false) await tx.insert(mutedAlertTopics).values({ userId, topic }).onConflictDoNothing();
    if (change[topic] === true) {
      await tx
        .delete(mutedAlertTopics)
        .where(and(eq(mutedAlertTopics.userId, userId), eq(mutedAlertTopics.topic, topic)));
    }
  }
}
