import type { AppStateStatus, TaskProvider } from 'react-native';

import { AppState, DeviceEventEmitter, Platform } from 'react-native';

// What the phone's system does to an app.

export const headlessTasks = new Map<string, TaskProvider>();

export const disk = { isFull: false };

let runningTasks = 0;
const overdue = new Map<unknown, () => void>();

export function runHeadlessTask(name: string, data: unknown): Promise<void> {
  runningTasks++;
  void Promise.resolve().then(() => overdue.forEach((fire, timer) => overdue.delete(timer) && fire()));
  const task = headlessTasks.get(name)!();
  return task(data).finally(() => runningTasks--);
}

/** After Home, Android fires timers only while a headless task runs (JavaTimerManager.kt). Returns the way back. */
export function pauseTimers(): () => void {
  const { setTimeout, clearTimeout } = globalThis;
  const hold = (fire: () => void, ms?: number) => {
    const timer = setTimeout(() => (Platform.OS === 'ios' || runningTasks > 0 ? fire() : overdue.set(timer, fire)), ms);
    return timer;
  };
  const clear = (timer: number) => overdue.delete(timer) || clearTimeout(timer);
  Object.assign(globalThis, { setTimeout: hold, clearTimeout: clear });
  return () => Object.assign(globalThis, { setTimeout, clearTimeout });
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
