import type { AppStateStatus, TaskProvider } from 'react-native';

import { AppState, DeviceEventEmitter, Platform } from 'react-native';

// What the phone's system does to an app.

export const headlessTasks = new Map<string, TaskProvider>();

export const disk = { isFull: false };

let runningTasks = 0;

export function runHeadlessTask(name: string, data: unknown): Promise<void> {
  runningTasks++;
  const task = headlessTasks.get(name)!();
  return task(data).finally(() => runningTasks--);
}

/** After Home, Android fires timers only while a headless task runs (JavaTimerManager.kt). Returns the way back. */
export function pauseTimers(): () => void {
  const { setTimeout } = globalThis;
  const paused = jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((fire, ms) => setTimeout(() => (Platform.OS === 'ios' || runningTasks > 0) && fire(), ms));
  return () => paused.mockRestore();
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
