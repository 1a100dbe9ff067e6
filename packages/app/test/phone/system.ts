import type { AppStateStatus, TaskProvider } from 'react-native';

import { AppState, DeviceEventEmitter } from 'react-native';

// What the phone's system does to an app.

export const headlessTasks = new Map<string, TaskProvider>();

export function runHeadlessTask(name: string, data: unknown): Promise<void> {
  return headlessTasks.get(name)!()(data);
}

export function moveApp(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    if (type === 'change') listener(state);
}

export function tapLink(url: string): void {
  DeviceEventEmitter.emit('url', { url });
}

export function pressNotification(notification: object): void {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1, detail: { notification } });
}
