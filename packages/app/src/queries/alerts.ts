import type { Alert, AlertPreferences, AlertSettings } from '@tarazu/domain/alerts';
import type { PagedQuery, Query } from '#api';

import {
  api,
  batched,
  invalidate,
  json,
  persisted,
  queryClient,
  reportIfFault,
  useApiPages,
  useApiQuery,
  write,
} from '#api';
import { router, useUser } from '#state';

const ALERTS_KEY = ['alerts'];
const PREFERENCES_KEY = ['alertPreferences'];

export function refreshAlerts(): Promise<void> {
  return invalidate(ALERTS_KEY);
}

export function useAlerts(): PagedQuery<Alert> {
  return useApiPages([...ALERTS_KEY, 'list', useUser().language], api.alerts.$get, { query: {} }, { persist: true });
}

export function useUnreadCount(): number {
  return useApiQuery([...ALERTS_KEY, 'unread'], api.alerts.unread.$get, {}, persisted).data?.count ?? 0;
}

export function usePreferences(): Query<AlertSettings> {
  return useApiQuery(PREFERENCES_KEY, api.alerts.preferences.$get, {});
}

export const changePreferences = write([PREFERENCES_KEY], async (changes: Partial<AlertPreferences>) => {
  queryClient.setQueryData(PREFERENCES_KEY, await json(api.alerts.preferences.$patch({ json: changes })));
});

/** What the server has held, newest first. The first call of a session is also what registers the device. */
export async function fetchHeldPushes(): Promise<Alert[]> {
  const { device } = await json(api.pushes.device.$get({}, batched()));
  return (device ?? (await json(api.pushes.collect.$post()))).held;
}

export async function sendReceipts(pushes: Alert[]): Promise<void> {
  await api.pushes.received.$post({ json: { alertIds: pushes.map(({ id }) => id) } });
}

/** With no ids, marks them all. */
export async function markRead(alertIds?: string[]): Promise<void> {
  await api.alerts.read.$post({ json: { alertIds } });
  await refreshAlerts();
}

/** Offline the screen still opens, and the alert stays unread. */
export function openAlert({ id, link, read }: Pick<Alert, 'id' | 'link'> & { read?: boolean }): void {
  router.openPath(link);
  if (!read) markRead([id]).catch(reportIfFault);
}
