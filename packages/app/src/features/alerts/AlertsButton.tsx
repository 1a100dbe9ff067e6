import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { useUnreadCount } from '#queries/alerts';
import { router } from '#state';
import { IconButton } from '#ui';

/** The bell, for a title bar. */
export function AlertsButton(): ReactElement {
  const t = useT();
  return (
    <IconButton icon="bell" label={t('alerts.title')} count={useUnreadCount()} onPress={() => router.open('Alerts')} />
  );
}
