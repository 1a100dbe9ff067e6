import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { useT } from '#i18n';
import { notifications } from '#platform/notifications';
import { Notice } from '#ui';
import { $permission, requestPermission } from './permission';

/** Says that alerts show only inside the app, and how to change that. It draws nothing once they are allowed. */
export function NotificationsHint(): ReactElement | null {
  const t = useT();
  const permission = useStore($permission);
  if (permission === null || permission === 'granted') return null;
  if (permission === 'unsupported') return <Notice inset icon="bell-off" message={t('alerts.hint.unsupported')} />;

  const turnOn = permission === 'unasked' ? requestPermission : notifications.openSettings;
  return (
    <Notice
      inset
      icon="bell-off"
      title={t('alerts.hint.title')}
      message={t(turnOn ? 'alerts.hint.onlyInApp' : 'alerts.hint.blockedInBrowser')}
      action={
        turnOn && {
          label: t(permission === 'unasked' ? 'alerts.hint.turnOn' : 'alerts.hint.openSettings'),
          onPress: turnOn,
        }
      }
    />
  );
}
