import type { Day } from '@tarazu/domain/days';
import type { Job } from '#platform/jobs';

import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { daysBetween } from '@tarazu/domain/days';
import { DELETION_DAYS } from '@tarazu/domain/moderation';
import { todayOn } from '#platform';
import { writeBackup } from './backup';

const NIGHTLY_NAME = /^nightly-(\d{4}-\d\d-\d\d)\.tar\.gz(\.partial)?$/;

/** A backup still holds people who were deleted after it, so none may outlive the time promised for deletion. */
async function prune(folder: string, keep: number, today: Day): Promise<void> {
  let kept = 0;
  for (const name of (await readdir(folder)).sort().reverse()) {
    const [, day, partial] = NIGHTLY_NAME.exec(name) ?? [];
    if (!day) continue;
    if (!partial && kept < keep && daysBetween(day, today) < DELETION_DAYS) kept++;
    else await rm(path.join(folder, name));
  }
}

export const nightlyBackupJob: Job = {
  name: 'nightly-backup',
  schedule: '30 2 * * *',
  async run(platform) {
    const { BACKUPS_KEPT, BACKUP_DIR } = platform.settings;
    if (BACKUPS_KEPT === 0) return;
    const today = todayOn(platform);
    await mkdir(BACKUP_DIR, { recursive: true, mode: 0o700 });
    await writeBackup(platform, path.join(BACKUP_DIR, `nightly-${today}.tar.gz`)).finally(() =>
      prune(BACKUP_DIR, BACKUPS_KEPT, today),
    );
  },
};
