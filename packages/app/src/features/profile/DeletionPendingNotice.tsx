import type { ReactElement } from 'react';

import { deletionDueDay } from '@tarazu/domain/moderation';
import { useFormat, useT } from '#i18n';
import { withdrawDeletion } from '#queries/moderation';
import { Notice, useAction } from '#ui';

export function DeletionPendingNotice({ requestedAt }: { requestedAt: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const withdraw = useAction({ ...withdrawDeletion, success: t('profile.deletion.withdrawn') });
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
