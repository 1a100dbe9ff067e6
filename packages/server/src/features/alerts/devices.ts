import type { PushDevice } from '@tarazu/domain/alerts';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Caller } from '#platform/http';

import { and, desc, eq, gte, inArray, isNotNull, isNull } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { onlyRow, sqlStateOf } from '#platform/db';
import { alerts, heldPushes, pushDevices } from '#schema/alerts';
import { toAlert } from './inbox';

/** Older news waits in the list, and no longer makes a phone ring. */
const PUSH_LIFETIME_DAYS = 3;
const FOREIGN_KEY_VIOLATION = '23503';

async function issuePushToken(db: Database, sessionId: string): Promise<string> {
  // Two tabs can ask at once. The update changes nothing, and makes the loser return the winner's row.
  const issued = await db
    .insert(pushDevices)
    .values({ sessionId })
    .onConflictDoUpdate({ target: pushDevices.sessionId, set: { sessionId } })
    .returning()
    .catch((error: unknown) => {
      // The user signed out while this request was under way.
      throw sqlStateOf(error) === FOREIGN_KEY_VIOLATION ? new Refusal('unauthenticated', 'sign_in_needed') : error;
    });
  return onlyRow(issued).pushToken;
}

/** With what is held for it and still unread. */
export async function findPushDevice({ db, now }: Platform, caller: Caller): Promise<PushDevice | null> {
  const [known] = await db.select().from(pushDevices).where(eq(pushDevices.sessionId, caller.sessionId));
  if (!known) return null;
  const { pushToken } = known;
  const rows = await db
    .select({ alert: alerts })
    .from(heldPushes)
    .innerJoin(alerts, eq(alerts.id, heldPushes.alertId))
    .where(
      and(
        eq(heldPushes.pushToken, pushToken),
        isNull(alerts.readAt),
        gte(alerts.createdAt, daysAfter(now(), -PUSH_LIFETIME_DAYS)),
      ),
    )
    .orderBy(desc(alerts.createdAt))
    .limit(MAX_PAGE_SIZE);
  return { pushToken, held: rows.map(({ alert }) => toAlert(alert, caller.language)) };
}

/** Issues the device its token on the first call. */
export async function collectPushes(platform: Platform, caller: Caller): Promise<PushDevice> {
  const known = await findPushDevice(platform, caller);
  return known ?? { pushToken: await issuePushToken(platform.db, caller.sessionId), held: [] };
}

export async function releasePushes(db: Database, { id, sessionId }: Caller, alertIds: string[]): Promise<void> {
  const device = db
    .select({ pushToken: pushDevices.pushToken })
    .from(pushDevices)
    .where(eq(pushDevices.sessionId, sessionId));
  await db.delete(heldPushes).where(and(inArray(heldPushes.pushToken, device), inArray(heldPushes.alertId, alertIds)));
  await db
    .update(alerts)
    .set({ fallbackDueAt: null })
    .where(and(eq(alerts.userId, id), inArray(alerts.id, alertIds), isNotNull(alerts.fallbackDueAt)));
}
