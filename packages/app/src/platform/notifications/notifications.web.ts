import type { NoticeTap, Notifications } from './types';

import workerUrl from './notificationWorker.js?url&no-inline';

const PERMISSIONS = { default: 'unasked', denied: 'denied', granted: 'granted' } as const;
// A scope that holds no page, so that the worker never stands between a page and the network.
const WORKER_SCOPE = workerUrl.replace(/[^/]*$/, 'notifications/');

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

async function activeWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(workerUrl, { scope: WORKER_SCOPE });
  const starting = registration.installing ?? registration.waiting;
  while (starting && !registration.active && starting.state !== 'redundant') {
    await new Promise((resolve) => starting.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

export const notifications: Notifications = {
  permission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'unsupported'),
  requestPermission: async () => (isSupported ? PERMISSIONS[await Notification.requestPermission()] : 'unsupported'),

  async show({ id, title, body, link }) {
    await (
      await activeWorker()
    ).showNotification(title, { body, tag: id, icon: '/app/icon-192.png', data: { id, link } });
  },

  async dismissAll() {
    if (!isSupported) return;
    const registration = await navigator.serviceWorker.getRegistration(WORKER_SCOPE);
    for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
  },

  onTap(listener) {
    if (!isSupported) return () => {};
    const hear = ({ data }: MessageEvent<{ noticeTap?: NoticeTap }>): void =>
      data.noticeTap && listener(data.noticeTap);
    navigator.serviceWorker.addEventListener('message', hear);
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },
};
