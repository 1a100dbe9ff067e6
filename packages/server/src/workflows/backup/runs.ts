import type { AlertKind } from '@tarazu/domain/alerts';
import type { BackupFault, BackupRun, Storage } from '@tarazu/domain/storage';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';

import { and, desc, eq, gte, inArray, ne } from 'drizzle-orm';

import { startOfDay } from '@tarazu/domain/days';
import { translator } from '@tarazu/domain/languages';
import { isBackupFault } from '@tarazu/domain/storage';
import { alertAdmins } from '#features/moderation';
import { todayOn } from '#platform';
import { lockName } from '#platform/db';
import { backupRuns } from '#schema/backups';

const RECENT_RUNS = 14;

export type Ending = Pick<BackupRun, 'outcome'> & { sizeBytes?: number };

/** Under the topic that cannot be switched off. */
const backupFaultAlert: AlertKind<{ fault: BackupFault }> = {
  name: 'backup_failed',
  topic: 'account',
  link: () => '/staff/storage',
  text({ fault }, language) {
    const t = translator(language);
    return { title: t('storage.alerts.backupFault'), body: t(`storage.faults.${fault}`) };
  },
};

export const runIsOpen = eq(backupRuns.outcome, 'running');

/** There is never more than one open run. Returns whether this made it. */
export async function openRun(tx: Transaction, startedAt: Date): Promise<boolean> {
  await lockName(tx, 'backup runs');
  const isNew = (await tx.$count(backupRuns, runIsOpen)) === 0;
  if (isNew) await tx.insert(backupRuns).values({ startedAt });
  return isNew;
}

/** A failed backup is tried again several times. A day's tries that end alike make one line and one alert. */
export function closeRun(platform: Platform, ending: Ending, onlyIf?: SQL): Promise<void> {
  const { outcome } = ending;
  return platform.transaction(async (tx) => {
    const [run] = await tx.update(backupRuns).set(ending).where(and(runIsOpen, onlyIf)).returning();
    if (!run) return;
    const today = gte(backupRuns.startedAt, startOfDay(todayOn(platform)));
    const repeats = await tx
      .delete(backupRuns)
      .where(and(today, eq(backupRuns.outcome, outcome), ne(backupRuns.id, run.id)));
    if (isBackupFault(outcome) && !repeats.rowCount)
      await alertAdmins(platform, tx, backupFaultAlert, { fault: outcome });
  });
}

export async function readRuns(db: Database): Promise<Pick<Storage, 'lastGood' | 'recent'>> {
  async function newest(limit: number, where?: SQL): Promise<BackupRun[]> {
    const runs = await db.select().from(backupRuns).where(where).orderBy(desc(backupRuns.startedAt)).limit(limit);
    return runs.map((run) => ({ ...run, startedAt: run.startedAt.toISOString() }));
  }
  const [lastGood = null] = await newest(1, inArray(backupRuns.outcome, ['whole', 'not_copied']));
  return { lastGood, recent: await newest(RECENT_RUNS) };
}
