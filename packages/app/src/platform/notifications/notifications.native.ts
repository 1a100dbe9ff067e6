import type { Event, Notification } from '@notifee/react-native';
import type { NoticeTap, Notifications } from './types';

import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus, EventType } from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { atom } from 'nanostores';
import { Linking, Platform } from 'react-native';

import { storage } from '../storage';

// Android answers "denied" before it has been asked, so we remember whether it was.
const ASKED_KEY = 'notifications:asked';
const ACCENT_COLOUR = '#1f7a3f';

/** A tap can come before the screens are up, and waits here for them. */
const $waitingTap = atom<NoticeTap | null>(null);
let lastTappedId: string | undefined;

function noteTap(notification: Notification | undefined): void {
  const link = notification?.data?.link;
  // A tap that starts the app on Android is told twice: as an event, and as the initial notification.
  if (!notification?.id || notification.id === lastTappedId || typeof link !== 'string') return;
  lastTappedId = notification.id;
  $waitingTap.set({ id: notification.id, link });
}

async function hearEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) noteTap(detail.notification);
}

// notifee needs its background listener as the bundle loads, outside any component.
notifee.onBackgroundEvent(hearEvent);
notifee.onForegroundEvent(hearEvent);

export const notifications: Notifications = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    return storage.get(ASKED_KEY) && authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'unasked';
  },

  async requestPermission() {
    await notifee.requestPermission();
    storage.set(ASKED_KEY, 'true');
    return notifications.permission();
  },

  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),

  async show({ id, title, body, channel, link, time }) {
    // Making a channel again only renames it, so its name follows the user's language.
    await notifee.createChannel({
      id: channel.id,
      name: channel.name,
      importance: channel.urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: 'default',
    });
    const text = asPlainText(body);
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: text,
      data: { link },
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        color: ACCENT_COLOUR,
        pressAction: { id: 'default' },
        onlyAlertOnce: true,
        timestamp: time.getTime(),
        showTimestamp: true,
        ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
      },
      ios: { threadId: channel.id, sound: 'default' },
    });
  },

  dismissAll: () => notifee.cancelDisplayedNotifications(),

  onTap(listener) {
    if (Platform.OS === 'android') void notifee.getInitialNotification().then((tap) => noteTap(tap?.notification));
    return $waitingTap.subscribe((tap) => {
      if (!tap) return;
      $waitingTap.set(null);
      listener(tap);
    });
  },
};

/** On Android notifee reads a title and a body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}
