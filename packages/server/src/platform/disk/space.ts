import type { BackupPlace, Disk, DiskState } from '@tarazu/domain/storage';
import type { Log } from '../log';
import type { Settings } from '../settings';

import { existsSync, statfsSync, statSync } from 'node:fs';
import path from 'node:path';

import { clamp } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { sqlStateOf } from '../db';

export interface DiskUser {
  settings: Settings;
  log: Log;
}

const MB = 2 ** 20;
// The embedded database's log grows 16 MB at a time, and the database dies if it cannot.
const FULL_BELOW = 24 * MB;
// Large writes leave this much, so that deals and books go on long after uploads have stopped.
const SCARCE_BELOW = 64 * MB;
const LOW_BELOW = { share: 0.1, atLeast: 1024 * MB, atMost: 10_240 * MB };
const POSTGRES_DISK_FULL = '53100';

/** A folder that is not made yet will be on its parent's disk. */
function nearestExisting(folder: string): string {
  return existsSync(folder) ? folder : nearestExisting(path.dirname(path.resolve(folder)));
}

export function onOneDisk(first: string, second: string): boolean {
  return statSync(nearestExisting(first)).dev === statSync(nearestExisting(second)).dev;
}

export function backupPlaceOf({ BACKUPS_KEPT, S3_URL, BACKUP_DIR, DATA_DIR }: Settings): BackupPlace {
  if (BACKUPS_KEPT === 0) return 'off';
  if (S3_URL) return 'bucket';
  return onOneDisk(BACKUP_DIR, DATA_DIR) ? 'same_disk' : 'other_disk';
}

function stateOf({ DATA_DIR, DATABASE_URL }: Settings, folder: string, free: number, total: number): DiskState {
  if (free < FULL_BELOW && !DATABASE_URL && folder === DATA_DIR) return 'full';
  if (free < SCARCE_BELOW) return 'scarce';
  return free < clamp(total * LOW_BELOW.share, LOW_BELOW.atLeast, LOW_BELOW.atMost) ? 'low' : 'roomy';
}

export function diskOf(settings: Settings, folder = settings.DATA_DIR): Omit<Disk, 'holds'> {
  const { bavail, blocks, bsize } = statfsSync(nearestExisting(folder));
  const [freeBytes, totalBytes] = [bavail * bsize, blocks * bsize];
  return { freeBytes, totalBytes, state: stateOf(settings, folder, freeBytes, totalBytes) };
}

export function diskFullRefusal(log: Log, details: object): Refusal {
  log.error(details, 'the disk is too full for a write');
  return new Refusal('unavailable', 'disk_full');
}

/** Call it before a large write. */
export function requireRoom({ settings, log }: DiskUser, neededBytes: number, folder = settings.DATA_DIR): void {
  const { freeBytes } = diskOf(settings, folder);
  if (freeBytes - neededBytes < SCARCE_BELOW) throw diskFullRefusal(log, { folder, freeBytes, neededBytes });
}

/** A PostgreSQL server's disk is out of our sight. */
export function requireDatabaseRoom(user: DiskUser, neededBytes: number): void {
  if (!user.settings.DATABASE_URL) requireRoom(user, neededBytes);
}

export function requireRoomForAnyWrite({ settings, log }: DiskUser): void {
  const { state, freeBytes } = diskOf(settings);
  if (state === 'full') throw diskFullRefusal(log, { folder: settings.DATA_DIR, freeBytes });
}

export function isDiskFull(error: unknown): boolean {
  const { code = '' } = (error ?? {}) as { code?: string };
  return ['ENOSPC', 'EDQUOT', 'disk_full'].includes(code) || sqlStateOf(error) === POSTGRES_DISK_FULL;
}
