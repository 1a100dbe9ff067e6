import type { UseQueryResult } from '@tanstack/react-query';
import type { Alert, AlertPreferences } from '@tarazu/domain/alerts';
import type { AlertsRoutes } from '@tarazu/server/routes';
import type { PagedQuery } from '../../api';

import { useQuery } from '@tanstack/react-query';
import { hc } from 'hono/client';

import { connection, invalidate, json, persisted, reportIfFault, usePagedQuery } from '../../api';
import { router, useUser } from '../../state';

export const alertsApi = hc<AlertsRoutes>(...connection);

export const ALERTS_KEY = ['alerts'];
export const PREFERENCES_KEY = ['alertPreferences'];

export function useAlerts(): PagedQuery<Alert> {
  return usePagedQuery({
    queryKey: [...ALERTS_KEY, 'list', useUser().language],
    fetchPage: (cursor, signal) => json(alertsApi.alerts.$get({ query: { cursor } }, { init: { signal } })),
    persist: true,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    ...persisted,
    queryKey: [...ALERTS_KEY, 'unread'],
    queryFn: ({ signal }) => json(alertsApi.alerts.unread.$get(undefined, { init: { signal } })),
  });
  return data?.count ?? 0;
}

export function usePreferences(): UseQueryResult<AlertPreferences> {
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: ({ signal }) => json(alertsApi.alerts.preferences.$get(undefined, { init: { signal } })),
  });
}

/** With no ids, marks them all. */
export async function markRead(alertIds?: string[]): Promise<void> {
  await alertsApi.alerts.read.$post({ json: { alertIds } });
  await invalidate(ALERTS_KEY);
}

/** Offline the screen still opens, and the alert stays unread. */
export function openAlert({ id, link, read }: Pick<Alert, 'id' | 'link'> & { read?: boolean }): void {
  router.openPath(link);
  if (!read) markRead([id]).catch(reportIfFault);
}
