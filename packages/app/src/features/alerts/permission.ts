import type { NotificationPermission } from '#platform/notifications';

import { atom, onMount } from 'nanostores';

import { crashReports } from '#platform/crashes';
import { onForegroundChange } from '#platform/foreground';
import { notifications } from '#platform/notifications';
import { deviceStore, STORED_FLAG } from '#state';

/** Null until the device has answered. */
export const $permission = atom<NotificationPermission | null>(null);

const $hasOffered = deviceStore('hasOfferedNotifications', STORED_FLAG);

function readPermission(): void {
  notifications.permission().then($permission.set, crashReports.report);
}

onMount($permission, () => {
  readPermission();
  // The user may have been to the system's settings.
  return onForegroundChange(readPermission);
});

export function requestPermission(): void {
  notifications.requestPermission().then($permission.set, crashReports.report);
}

/** Call it after an act that leads to alerts, when the system's question makes sense. It asks only the first time. */
export function askToNotify(): void {
  if ($hasOffered.get()) return;
  $hasOffered.set(true);
  requestPermission();
}
