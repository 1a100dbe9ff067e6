import type { Alert } from '@tarazu/domain/alerts';

import { useEffect } from 'react';
import { throttle } from 'es-toolkit';

import { reportIfFault, useLiveEvent, useOnConnect } from '#api';
import { isInForeground } from '#platform/foreground';
import { notifications } from '#platform/notifications';
import { markRead, openAlert, refreshAlerts } from '#queries/alerts';
import { router } from '#state';
import { collectPushes, receivePushes } from './pushes';

const REFRESH_GAP_MS = 500;

// A day's prices can set off dozens of alerts in the same moment.
const refresh = throttle(refreshAlerts, REFRESH_GAP_MS);

function collect(): void {
  refresh();
  collectPushes().catch(reportIfFault);
}

/** A message in the thread that the user is reading needs no notification. */
function isBeingRead({ topic, link }: Alert): boolean {
  return topic === 'deals' && isInForeground() && router.isShowing(link);
}

export default function AlertListener(): null {
  useLiveEvent('alert.pushed', ({ alert }) => {
    if (isBeingRead(alert)) return markRead([alert.id]).catch(reportIfFault);
    refresh();
    return receivePushes([alert]).catch(reportIfFault);
  });
  useLiveEvent('alerts.read', () => refresh());

  useOnConnect(collect);
  // The socket may have opened before this part of the app was loaded, or be blocked altogether.
  useEffect(collect, []);
  useEffect(() => notifications.onTap(openAlert), []);
  return null;
}
