import type { ReactElement } from 'react';

import { deletionDueDay } from '@tarazu/domain/moderation';
import { api, ME_KEY } from '#api';
import { useFormat, useT } from '#i18n';
import { Notice, useAction } from '#ui';

export function DeletionPendingNotice({ requestedAt }: { requestedAt: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const withdraw = useAction({
    run: () => api.me['deletion-request'].$delete(),
    invalidates: [ME_KEY],
    success: t('profile.deletion.withdrawn'),
  });
  return (
    <Notice
      inset
      kind="warning"
      title={t('profile.deletion.pendingTitle')}
      message={t('profile.deletion.pendingMessage', { day: format.day(deletionDueDay(new Date(requestedAt))) })}
      action={{ label: t('profile.deletion.withdraw'), busy: withdraw.isPending, onPress: withdraw.mutate }}
    />
  );
}
