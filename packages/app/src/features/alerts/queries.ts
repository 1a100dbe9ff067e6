import type { UseQueryResult } from '@tanstack/react-query';
import type { Alert, AlertPreferences } from '@tarazu/domain/alerts';
import type { PagedQuery } from '#api';

import { useQuery } from '@tanstack/react-query';

import { api, invalidate, json, persisted, reportIfFault, usePagedQuery } from '#api';
import { router, useUser } from '#state';

export const ALERTS_KEY = ['alerts'];
export const PREFERENCES_KEY = ['alertPreferences'];

export function useAlerts(): PagedQuery<Alert> {
  return usePagedQuery({
    queryKey: [...ALERTS_KEY, 'list', useUser().language],
    fetchPage: (cursor, signal) => json(api.alerts.$get({ query: { cursor } }, { init: { signal } })),
    persist: true,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    ...persisted,
    queryKey: [...ALERTS_KEY, 'unread'],
    queryFn: ({ signal }) => json(api.alerts.unread.$get(undefined, { init: { signal } })),
  });
  return data?.count ?? 0;
}

export function usePreferences(): UseQueryResult<AlertPreferences> {
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: ({ signal }) => json(api.alerts.preferences.$get(undefined, { init: { signal } })),
  });
}

/** With no ids, marks them all. */
export async function markRead(alertIds?: string[]): Promise<void> {
  await api.alerts.read.$post({ json: { alertIds } });
  await invalidate(ALERTS_KEY);
}

/** Offline the screen still opens, and the alert stays unread. */
export function openAlert({ id, link, read }: Pick<Alert, 'id' | 'link'> & { read?: boolean }): void {
  router.openPath(link);
  if (!read) markRead([id]).catch(reportIfFault);
}
