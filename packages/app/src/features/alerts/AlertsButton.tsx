import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { router } from '#state';
import { IconButton } from '#ui';
import { useUnreadCount } from './queries';

/** The bell, for a title bar. */
export function AlertsButton(): ReactElement {
  const t = useT();
  return (
    <IconButton icon="bell" label={t('alerts.title')} count={useUnreadCount()} onPress={() => router.open('Alerts')} />
  );
}
