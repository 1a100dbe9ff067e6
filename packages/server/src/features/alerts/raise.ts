import type { AlertKind, AlertText } from '@tarazu/domain/alerts';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { FALLBACK_AFTER_MINUTES } from '@tarazu/domain/alerts';
import { inEveryLanguage } from '@tarazu/domain/format';
import { insertInto } from '#platform/db';
import { sessions, users } from '#schema/accounts';
import { alerts, heldPushes, mutedAlertTopics as muted, pushDevices } from '#schema/alerts';
import { minutesAfter } from './timing';

/** One thing that happened, and who should hear of it. */
export interface Occasion<Params> {
  to: readonly string[];
  params: Params;
  /** Who did it. They are not alerted, and the alert is erased with their data. */
  actorId?: string | null;
  cause?: string;
}

type PushRow = { id: string; link: string; text: AlertText; pushToken: string; sessionId: string };

/** Stores an alert for each reader who wants its topic, and pushes it to their devices, in one statement. */
export async function raiseAlerts<Params>(
  platform: Platform,
  tx: Transaction,
  kind: AlertKind<Params>,
  occasions: readonly Occasion<Params>[],
): Promise<void> {
  const worded = occasions
    .map(({ to, params, actorId, cause }) => ({
      readers: uniq(to).filter((userId) => userId !== actorId),
      actor: actorId,
      cause,
      link: kind.link(params),
      wording: inEveryLanguage((language) => kind.text(params, language)),
    }))
    .filter(({ readers }) => readers.length > 0);
  if (worded.length === 0) return;

  const createdAt = platform.now().toISOString();
  const fallbackDueAt = kind.fallsBack ? minutesAfter(platform.now(), FALLBACK_AFTER_MINUTES).toISOString() : null;
  // Without the key lock, a reader who signs out at this moment would fail the caller's whole transaction.
  const { rows } = await tx.execute<PushRow>(sql`
    with stored as (
      ${insertInto(alerts, ['userId', 'kind', 'topic', 'link', 'wording', 'actorId', 'cause', 'createdAt', 'fallbackDueAt'])}
      select reader, ${kind.name}, ${kind.topic}, occasion.link, occasion.wording, occasion.actor, occasion.cause,
        ${createdAt}, ${fallbackDueAt}
      from jsonb_to_recordset(${JSON.stringify(worded)}) as occasion(readers uuid[], actor uuid, cause text, link text, wording jsonb)
      cross join unnest(occasion.readers) as reader
      join ${users} on ${users.id} = reader and ${users.deletedAt} is null
      where not exists (select from ${muted} where ${muted.userId} = reader and ${muted.topic} = ${kind.topic})
      returning ${alerts.id} as id, ${alerts.userId} as reader, ${alerts.link} as link, ${alerts.wording} as wording
    ), pushes as (
      select stored.*, ${pushDevices.pushToken} as "pushToken", ${sessions.id} as "sessionId"
      from stored
      join ${sessions} on ${sessions.userId} = reader
      join ${pushDevices} on ${pushDevices.sessionId} = ${sessions.id}
      for key share of ${pushDevices}
    ), held as (
      ${insertInto(heldPushes, ['pushToken', 'alertId'])} select "pushToken", id from pushes
    )
    select pushes.id, link, wording -> ${users.language} as text, "pushToken", "sessionId"
    from pushes join ${users} on ${users.id} = reader`);

  await platform.push.send(
    tx,
    rows.map(({ id, link, text, ...device }) => ({
      device,
      alert: { id, kind: kind.name, topic: kind.topic, ...text, link, createdAt, read: false },
    })),
  );
}
