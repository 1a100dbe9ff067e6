import { Platform } from 'react-native';

import { native } from '#test/phone/nativeModules';
import { pressNotification } from '#test/phone/system';
import { notifications } from '.';

const notifee = native.NotifeeApiModule;
const isAndroid = Platform.OS === 'android';

test('tells "not yet asked" from "refused", which Android does not', async () => {
  notifee.getNotificationSettings
    .mockResolvedValueOnce({ authorizationStatus: isAndroid ? 0 : -1 })
    .mockResolvedValueOnce({ authorizationStatus: 0 });
  expect(await notifications.permission()).toBe('unasked');
  expect(await notifications.requestPermission()).toBe('denied');
  expect(await notifications.permission()).toBe('granted');
});

test.each(['<b>5500</b>', ''])(
  "a notice with the body '%s' passes notifee's checks and stays plain text",
  async (body) => {
    const channel = { id: 'deals', name: 'मेरे सौदे', urgent: true };
    await notifications.show({ id: 'a', title: 'Offer', body, channel, link: '/trades/1', time: new Date() });

    const [shown] = notifee.displayNotification.mock.lastCall;
    expect(shown).toMatchObject({ id: 'a', title: 'Offer', data: { link: '/trades/1' } });
    expect(shown.body).toBe(isAndroid && body ? '&lt;b&gt;5500&lt;/b&gt;' : body);
    expect(notifee.createChannel.mock.calls.flat()).toMatchObject(
      isAndroid ? [{ id: shown.android.channelId, name: 'मेरे सौदे', importance: 4 }] : [],
    );
  },
);

test('the tap that started the app waits for the screens, and is heard once', async () => {
  const notification = { id: 'a', data: { link: '/trades/1' } };
  notifee.getInitialNotification.mockResolvedValue({ notification });
  pressNotification(notification);

  const listener = jest.fn();
  notifications.onTap(listener);
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual([[{ id: 'a', link: '/trades/1' }]]);
});
