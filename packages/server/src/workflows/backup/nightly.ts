import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { Ending } from './runs';

import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { lt } from 'drizzle-orm';

import { addMinutes } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { todayOn } from '#platform';
import { isDiskFull } from '#platform/disk';
import { contentOf, createDiskStore } from '#platform/files';
import { createTurn } from '#platform/turns';
import { backupRuns } from '#schema/backups';
import { spreadDeletions, tryToSpreadDeletions } from '../deletion/list';
import { writeBackup } from './backup';
import { closeRun, openRun } from './runs';
import { nightlyName, pruneBackups } from './shelves';

const backupTurn = createTurn('backups');

async function backUp(platform: Platform): Promise<void> {
  const { BACKUPS_KEPT, BACKUP_DIR, S3_URL } = platform.settings;
  const today = todayOn(platform);
  let ending: Ending | undefined;
  await platform.transaction((tx) => openRun(tx, platform.now()));
  try {
    await mkdir(BACKUP_DIR, { recursive: true, mode: 0o700 });
    const { file, missingDocuments } = await writeBackup(platform, path.join(BACKUP_DIR, nightlyName(today))).finally(
      () => pruneBackups(createDiskStore(BACKUP_DIR), BACKUPS_KEPT, today),
    );
    ending = { outcome: missingDocuments > 0 ? 'incomplete' : 'whole', sizeBytes: (await stat(file)).size };
    if (S3_URL) {
      await spreadDeletions(platform);
      await platform.files.put(path.basename(file), contentOf(file));
      await pruneBackups(platform.files, BACKUPS_KEPT, today);
    }
  } catch (error) {
    if (ending?.outcome === 'whole') ending.outcome = 'not_copied';
    await closeRun(platform, ending ?? { outcome: isDiskFull(error) ? 'no_room' : 'failed' });
    throw error;
  }
  await closeRun(platform, ending);
}

export const nightlyBackupJob: Job = {
  name: 'nightly-backup',
  schedule: '30 2 * * *',
  async run(platform) {
    if (platform.settings.BACKUPS_KEPT === 0) return;
    // The folder or the bucket may be new since the last deletion.
    await tryToSpreadDeletions(platform);
    await backupTurn.take(platform, () => backUp(platform));
  },
};

export function requestBackup(platform: Platform): Promise<void> {
  if (platform.settings.BACKUPS_KEPT === 0) throw new Refusal('conflict', 'backups_off');
  return platform.transaction(async (tx) => {
    if (await openRun(tx, platform.now())) await platform.jobs.enqueue(tx, nightlyBackupJob, {}, { retryLimit: 0 });
  });
}

/** An open run that nobody is working on, a minute after it was asked for, belongs to a process that died. */
export async function reportInterruptedBackup(platform: Platform): Promise<void> {
  if (!(await backupTurn.isFree(platform))) return;
  await closeRun(platform, { outcome: 'interrupted' }, lt(backupRuns.startedAt, addMinutes(platform.now(), -1)));
}
