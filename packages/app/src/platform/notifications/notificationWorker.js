/* global self, clients */

// Chrome on Android shows a notification only through a service worker. This one does nothing but pass taps on.

async function openApp({ id, link }) {
  const [tab] = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return clients.openWindow(`/app${link}`);
  tab.postMessage({ noticeTap: { id, link } });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
