import * as z from 'zod';

/** `scarce` stops uploads, imports and backups; `full` stops every write to the embedded database. */
export const DISK_STATES = ['roomy', 'low', 'scarce', 'full'] as const;
export type DiskState = (typeof DISK_STATES)[number];

export const BACKUP_FAULTS = ['not_copied', 'incomplete', 'no_room', 'interrupted', 'failed'] as const;
export type BackupFault = (typeof BACKUP_FAULTS)[number];

export const BACKUP_OUTCOMES = ['running', 'whole', ...BACKUP_FAULTS] as const;
export type BackupOutcome = (typeof BACKUP_OUTCOMES)[number];

export function isBackupFault(outcome: BackupOutcome): outcome is BackupFault {
  return outcome !== 'running' && outcome !== 'whole';
}

/** The safest place that the nightly backups reach. */
export const BACKUP_PLACES = ['off', 'same_disk', 'other_disk', 'bucket'] as const;
export type BackupPlace = (typeof BACKUP_PLACES)[number];

export function outlivesTheDisk(place: BackupPlace): place is 'other_disk' | 'bucket' {
  return place === 'other_disk' || place === 'bucket';
}

export const backupRunSchema = z.object({
  id: z.uuid(),
  startedAt: z.iso.datetime(),
  outcome: z.enum(BACKUP_OUTCOMES),
  sizeBytes: z.number().nullable(),
});
export type BackupRun = z.infer<typeof backupRunSchema>;

const diskSchema = z.object({
  holds: z.enum(['data', 'backups']),
  state: z.enum(DISK_STATES),
  freeBytes: z.number(),
  totalBytes: z.number(),
});
export type Disk = z.infer<typeof diskSchema>;

export const storageSchema = z.object({
  disks: z.array(diskSchema),
  place: z.enum(BACKUP_PLACES),
  kept: z.number(),
  lastGood: backupRunSchema.nullable(),
  /** Newest first. */
  recent: z.array(backupRunSchema),
});
export type Storage = z.infer<typeof storageSchema>;
