import type { AlertKind } from '@tarazu/domain/alerts';
import type { Disk } from '@tarazu/domain/storage';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { Settings } from '#platform/settings';

import { and, eq, gt, inArray } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { formatBytes } from '@tarazu/domain/format';
import { listAdminIds } from '#features/accounts';
import { alertText } from '#features/alerts';
import { alertAdmins } from '#features/moderation';
import { diskOf, onOneDisk, sweepScratch } from '#platform/disk';
import { alerts } from '#schema/alerts';
import { reportInterruptedBackup } from '../backup';

export function listDisks(settings: Settings): Disk[] {
  const data: Disk = { holds: 'data', ...diskOf(settings) };
  if (onOneDisk(settings.DATA_DIR, settings.BACKUP_DIR)) return [data];
  return [data, { holds: 'backups', ...diskOf(settings, settings.BACKUP_DIR) }];
}

/** Under the topic that cannot be switched off. */
function shortageAlert(shortage: 'low' | 'scarce'): AlertKind<Disk> {
  return {
    name: `disk_${shortage}`,
    topic: 'account',
    link: () => '/staff/storage',
    text: ({ freeBytes }, language) =>
      alertText(`storage.alerts.${shortage}`, language, { free: formatBytes(freeBytes) }),
  };
}

function warnOnceADay(platform: Platform, disk: Disk): Promise<void> {
  const kind = shortageAlert(disk.state === 'low' ? 'low' : 'scarce');
  const lately = and(eq(alerts.kind, kind.name), gt(alerts.createdAt, daysAfter(platform.now(), -1)));
  return platform.transaction(async (tx) => {
    if (await tx.$count(alerts, and(lately, inArray(alerts.userId, await listAdminIds(tx))))) return;
    platform.log.warn(disk, 'the disk is filling up');
    await alertAdmins(platform, tx, kind, disk);
  });
}

export const watchStorageJob: Job = {
  name: 'watch-storage',
  schedule: '* * * * *',
  async run(platform) {
    await sweepScratch(platform.settings);
    await reportInterruptedBackup(platform);
    for (const disk of listDisks(platform.settings)) {
      if (disk.state !== 'roomy') await warnOnceADay(platform, disk);
    }
  },
};
