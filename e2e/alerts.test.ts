import type { AlertKind, AlertTopic } from '@tarazu/domain/alerts';
import type { TestServer, TestUser } from '@tarazu/server/test/harness';

import { raiseAlerts } from '@tarazu/server/features/alerts';
import { expect, expectAccessible, test } from './support';
import { allowNotifications, shownNotifications, tapNotification, untilPushed } from './support/notifications';

function raise({ platform }: TestServer, user: TestUser, title: string, topic: AlertTopic = 'watchlist') {
  const kind: AlertKind<null> = {
    name: 'test',
    topic,
    link: () => '/alerts/settings',
    text: (_, language) =>
      language === 'hi' ? { title: 'सरसों का नया भाव', body: '₹5,500' } : { title, body: '<b>₹5,500</b>' },
  };
  return platform.transaction((tx) => raiseAlerts(platform, tx, kind, [{ to: [user.id], params: null }]));
}

test('an alert rings once, live or after a time offline, and its tap opens its screen', async ({ server, open }) => {
  const user = await server.addUser();
  const page = await open({ user, path: 'alerts', serviceWorker: true });
  const tray = async () => (await shownNotifications(page)).map(({ title }) => title).sort();
  await allowNotifications(page);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeHidden();

  // With its receipts lost, the server goes on holding every push for this device.
  await page.context().route('**/pushes/received', (route) => route.abort());
  await untilPushed(page, () => raise(server, user, 'Mustard'));
  await expect.poll(() => shownNotifications(page)).toEqual([{ title: 'Mustard', body: '<b>₹5,500</b>' }]);
  await expect(page.getByText('<b>₹5,500</b>')).toBeVisible();
  await page.evaluate(async () => {
    for (const worker of await navigator.serviceWorker.getRegistrations()) {
      for (const notification of await worker.getNotifications()) notification.close();
    }
  });
  await expect.poll(tray).toEqual([]);

  await page.goto('about:blank');
  await raise(server, user, 'Chana');
  expect((await user.post('/pushes/collect')).held).toHaveLength(2);
  await page.context().unroute('**/pushes/received');
  await page.goto('alerts');
  await expect.poll(async () => (await user.post('/pushes/collect')).held).toEqual([]);
  await expect.poll(tray).toEqual(['Chana']);

  await tapNotification(page, 'Chana');
  await expect(page.getByRole('heading', { name: 'Alert settings' })).toBeVisible();
  await expect.poll(() => user.get('/alerts/unread')).toEqual({ count: 1 });

  // News of the deal that is on the screen is read at once, and does not ring.
  await raise(server, user, 'Offer', 'deals');
  await expect.poll(() => user.get('/alerts/unread')).toEqual({ count: 1 });
  await untilPushed(page, () => raise(server, user, 'Wheat'));
  await expect.poll(tray).toEqual(['Wheat']);

  await user.post('/auth/sign-out');
  await expect.poll(tray).toEqual([]);
});

test('with notifications off, alerts show in the list under a hint, and topics can be switched off', async ({
  server,
  open,
}) => {
  const user = await server.addUser();
  await raise(server, user, 'Mustard');
  const page = await open({ user, path: 'alerts', language: 'hi', theme: 'dark', size: 'small' });
  await expect(page.getByText('नोटिफ़िकेशन बंद हैं')).toBeVisible();
  await expect(page.getByRole('button', { name: /^नई, सरसों का नया भाव/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'सब पढ़ लीं' }).click();
  await expect(page.getByRole('button', { name: /^सरसों का नया भाव/ })).toBeVisible();

  await page.getByRole('button', { name: 'सूचनाओं की सेटिंग' }).click();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(4);
  await page.getByRole('switch', { name: /मेरे सौदे/ }).click();
  await expect.poll(() => user.get('/alerts/preferences')).toMatchObject({ deals: false, watchlist: true });
  await expectAccessible(page);
});
