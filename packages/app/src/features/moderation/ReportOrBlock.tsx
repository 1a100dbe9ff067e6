import type { ReactElement } from 'react';

import { useState } from 'react';

import { useT } from '#i18n';
import { blockUser, unblockUser, useBlockedUsers } from '#queries/moderation';
import { useUser } from '#state';
import { IconButton, MenuSheet, useAction } from '#ui';
import { ReportSheet } from './ReportSheet';

interface ReportOrBlockProps {
  userId: string;
  userName: string;
  /** The trade that they posted or bid on. Without it the report is about the person. */
  tradeId?: string;
}

/** A flag for a title bar. It draws nothing for the reader's own trade or profile. */
export function ReportOrBlock({ userId, userName: name, tradeId }: ReportOrBlockProps): ReactElement | null {
  const t = useT();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report'>();
  const isBlocked = useBlockedUsers({ enabled: openSheet === 'menu' }).data?.some(({ id }) => id === userId);
  const block = useAction({
    ask: () => ({
      title: t('moderation.blockQuestion', { name }),
      message: t('moderation.blockMessage'),
      confirmLabel: t('moderation.block'),
      danger: true,
    }),
    ...blockUser,
    success: t('moderation.blocked'),
  });
  const unblock = useAction({ ...unblockUser, success: t('moderation.unblocked') });
  if (useUser().id === userId) return null;

  const close = (): void => setOpenSheet(undefined);
  const reportLabel = tradeId ? t('moderation.reportTrade') : t('moderation.reportUser', { name });

  return (
    <>
      <IconButton icon="flag" label={t('moderation.reportOrBlock')} onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={t('moderation.reportOrBlock')}
        onClose={close}
        items={[
          { label: reportLabel, icon: 'flag', onPress: () => setOpenSheet('report') },
          isBlocked
            ? { label: t('moderation.unblockUser', { name }), icon: 'undo-2', onPress: () => unblock.mutate(userId) }
            : {
                label: t('moderation.blockUser', { name }),
                icon: 'ban',
                danger: true,
                onPress: () => block.mutate(userId),
              },
        ]}
      />
      {openSheet === 'report' && <ReportSheet title={reportLabel} userId={userId} tradeId={tradeId} onClose={close} />}
    </>
  );
}
