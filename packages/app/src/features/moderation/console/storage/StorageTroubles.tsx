import type { ReactElement } from 'react';

import { minBy } from 'es-toolkit';

import { isBackupFault } from '@tarazu/domain/storage';
import { useT } from '#i18n';
import { useStorage } from '#queries/storage';
import { router } from '#state';
import { Notice } from '#ui';

/** A disk that is filling up and a backup that went wrong. Nothing while all is well. */
export function StorageTroubles({ linked }: { linked?: boolean }): ReactElement {
  const t = useT();
  const { disks = [], recent: [latest] = [] } = useStorage().data ?? {};
  const action = linked ? { label: t('storage.open'), onPress: () => router.open('Storage') } : undefined;
  const shortage = minBy(
    disks.filter(({ state }) => state !== 'roomy'),
    ({ freeBytes }) => freeBytes,
  )?.state;

  return (
    <>
      {shortage && shortage !== 'roomy' && (
        <Notice
          inset
          kind={shortage === 'low' ? 'warning' : 'error'}
          title={t(`storage.shortages.${shortage}.title`)}
          message={t(`storage.shortages.${shortage}.advice`)}
          action={action}
        />
      )}
      {latest && isBackupFault(latest.outcome) && (
        <Notice
          inset
          kind="error"
          title={t('storage.faultTitle')}
          message={t(`storage.faults.${latest.outcome}`)}
          action={action}
        />
      )}
    </>
  );
}
