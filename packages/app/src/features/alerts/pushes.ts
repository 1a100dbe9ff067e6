import type { Alert } from '@tarazu/domain/alerts';
import type { Notice } from '#platform/notifications';

import { noop } from 'es-toolkit';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { loadLanguage, translate } from '#i18n';
import { whenOnline } from '#platform/network';
import { notifications } from '#platform/notifications';
import { bulkStorage } from '#platform/storage';
import { fetchHeldPushes, sendReceipts } from '#queries/alerts';
import { $session, parseJson, restoreSession, STORED_IDS } from '#state';

const HANDLED_KEY = 'alerts/1/handled';
const HANDLED_IDS_KEPT = 2 * MAX_PAGE_SIZE;
/** After a long time offline only the newest ring. The rest are in the list. */
const MAX_NOTICES_AT_ONCE = 8;

function toNotice({ id, title, body, link, topic, createdAt }: Alert): Notice {
  const channel = { id: topic, name: translate(`alerts.topics.${topic}`), urgent: topic === 'deals' };
  return { id, title, body, link, channel, time: new Date(createdAt) };
}

/** A push comes again when its receipt was lost, and comes to every browser tab, so the device remembers what it has had. */
function showOnce(newestFirst: Alert[]): Promise<void> {
  return bulkStorage.withLock(HANDLED_KEY, async () => {
    const handled = parseJson(STORED_IDS.schema, await bulkStorage.get(HANDLED_KEY)) ?? [];
    const fresh = newestFirst.filter(({ id }) => !handled.includes(id));
    if ((await notifications.permission()) === 'granted') {
      for (const alert of fresh.slice(0, MAX_NOTICES_AT_ONCE).reverse()) await notifications.show(toNotice(alert));
    }
    await bulkStorage.set(
      HANDLED_KEY,
      JSON.stringify([...fresh.map(({ id }) => id), ...handled].slice(0, HANDLED_IDS_KEPT)),
    );
  });
}

export async function receivePushes(newestFirst: Alert[]): Promise<void> {
  if (newestFirst.length === 0) return;
  await showOnce(newestFirst);
  await sendReceipts(newestFirst);
}

export async function collectPushes(): Promise<void> {
  await receivePushes(await fetchHeldPushes());
}

/** The phone's background task. There may be no screen, so it prepares what the screens would have. */
export async function collectInBackground(): Promise<void> {
  await restoreSession();
  if (!$session.get()) return;
  await Promise.all([loadLanguage(), whenOnline()]);
  await collectPushes();
}

// The next person to use the phone must not find this user's deals in the tray.
$session.listen((session) => {
  if (!session) notifications.dismissAll().catch(noop);
});
