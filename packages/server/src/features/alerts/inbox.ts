import type { Alert, UnreadAlerts } from '@tarazu/domain/alerts';
import type { Language } from '@tarazu/domain/format';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { AlertRow } from '#schema/alerts';

import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { MAX_UNREAD_COUNT } from '@tarazu/domain/alerts';
import { BASE_LANGUAGE } from '@tarazu/domain/format';
import { given } from '#platform/db';
import { userChannel } from '#platform/events';
import { pagedByTime, toPage } from '#platform/http';
import { alerts } from '#schema/alerts';

export function toAlert({ id, kind, topic, link, wording, createdAt, readAt }: AlertRow, language: Language): Alert {
  const text = wording[language] ?? wording[BASE_LANGUAGE];
  return { id, kind, topic, ...text, link, createdAt: createdAt.toISOString(), read: readAt !== null };
}

export async function listAlerts(db: Database, reader: Caller, { cursor, limit }: PageQuery): Promise<Page<Alert>> {
  const { after, order } = pagedByTime('newest', cursor, alerts.createdAt, alerts.id);
  const rows = await db
    .select()
    .from(alerts)
    .where(and(eq(alerts.userId, reader.id), after))
    .orderBy(...order)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map((row) => toAlert(row, reader.language)) };
}

export async function countUnread(db: Database, userId: string): Promise<UnreadAlerts> {
  const unread = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.userId, userId), isNull(alerts.readAt)))
    .limit(MAX_UNREAD_COUNT);
  const [counted] = await db.select({ count: count() }).from(unread.as('unread'));
  return counted ?? { count: 0 };
}

/** With no ids, marks them all. */
export function markRead(platform: Platform, userId: string, alertIds?: string[]): Promise<UnreadAlerts> {
  return platform.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(alerts)
      .set({ readAt: platform.now() })
      .where(and(eq(alerts.userId, userId), isNull(alerts.readAt), alertIds && inArray(alerts.id, alertIds)));
    if (rowCount) tx.publish([userChannel(userId)], { type: 'alerts.read' });
    return countUnread(tx, userId);
  });
}

/** For news that its reader has met elsewhere, or that no longer asks anything of them. */
export async function markOvertaken(
  platform: Platform,
  tx: Transaction,
  kinds: { name: string }[],
  about: Pick<AlertRow, 'userId' | 'link'>[],
): Promise<void> {
  if (about.length === 0) return;
  const isAbout = sql`(${alerts.userId}, ${alerts.link}) in (select * from ${given(alerts, ['userId', 'link'], about)})`;
  const names = kinds.map(({ name }) => name);
  const marked = await tx
    .update(alerts)
    .set({ readAt: platform.now() })
    .where(and(isAbout, inArray(alerts.kind, names), isNull(alerts.readAt)))
    .returning({ userId: alerts.userId });
  if (marked.length > 0) tx.publish(uniq(marked.map(({ userId }) => userChannel(userId))), { type: 'alerts.read' });
}
