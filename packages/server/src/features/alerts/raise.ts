import type { AlertKind, AlertText } from '@tarazu/domain/alerts';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { inEveryLanguage } from '@tarazu/domain/format';

/** One thing that happened, and who should hear of it. */
export interface Occasion<Params> {
  to: readonly string[];
  params: Params;
  /** Who did it. They are not alerted, and the alert is erased with their data. */
  actorId?: string | null;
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
    .map(({ to, params, actorId }) => ({
      readers: uniq(to).filter((userId) => userId !== actorId),
      actor: actorId,
      link: kind.link(params),
      wording: inEveryLanguage((language) => kind.text(params, language)),
    }))
    .filter(({ readers }) => readers.length > 0);
  if (worded.length === 0) return;

  const createdAt = platform.now().toISOString();
  // Without the key lock, a reader who signs out at this moment would fail the caller's whole transaction.
  const { rows } = await tx.execute<PushRow>(sql`
    with stored as (
      insert into alerts (user_id, kind, topic, link, wording, actor_id, created_at)
      select users.id, ${kind.name}, ${kind.topic}, occasion.link, occasion.wording, occasion.actor, ${createdAt}
      from jsonb_to_recordset(${JSON.stringify(worded)}) as occasion(readers uuid[], actor uuid, link text, wording jsonb)
      cross join unnest(occasion.readers) as reader
      join users on users.id = reader and users.deleted_at is null
      where not exists (select from muted_alert_topics where user_id = users.id and topic = ${kind.topic})
      returning id, user_id, link, wording
    ), pushes as (
      select stored.*, push_token, session_id
      from stored
      join sessions using (user_id)
      join push_devices on session_id = sessions.id
      for key share of push_devices
    ), held as (
      insert into held_pushes (push_token, alert_id) select push_token, id from pushes
    )
    select pushes.id, link, wording -> language as text, push_token as "pushToken", session_id as "sessionId"
    from pushes join users on users.id = pushes.user_id`);

  await platform.push.send(
    tx,
    rows.map(({ id, link, text, ...device }) => ({
      device,
      alert: { id, kind: kind.name, topic: kind.topic, ...text, link, createdAt, read: false },
    })),
  );
}
