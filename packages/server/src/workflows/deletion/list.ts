// A backup knows nothing of the deletions after it, so they are also listed outside the database, beside the backups.
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Job } from '#platform/jobs';

import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { compact, difference, union, uniq } from 'es-toolkit';

import { ifMissing } from '#platform/disk';
import { createTurn } from '#platform/turns';
import { deletionRequests } from '#schema/moderation';

export const DELETION_LIST = 'tarazu-deletions.txt';
const OTHER_FOLDERS = 'backup-folders.txt';

export interface DeletionStep {
  at: string;
  step: 'requested' | 'withdrawn' | 'erased' | 'backup';
  /** The user's. A backup puts its own on the list, so that a restore can tell that it has the right one. */
  id: string;
}

// Lines are only ever added, so any two lists join into one. A line that a crash cut short is passed over.
const LINE =
  /(?<at>\d{4}-\d\d-\d\dT[\d:.]{12}Z) (?<step>requested|withdrawn|erased|backup) (?<id>[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})/g;
const toLine = ({ at, step, id }: DeletionStep): string => `${at} ${step} ${id}\n`;
const parse = (list: string): DeletionStep[] =>
  Array.from(list.matchAll(LINE), ({ groups }) => groups as unknown as DeletionStep);

const readText = (file: string): Promise<string> => readFile(file, 'utf8').catch(ifMissing(''));
const readFolder = (folder: string): Promise<DeletionStep[]> => readText(path.join(folder, DELETION_LIST)).then(parse);

async function readBucket({ settings, files }: Platform): Promise<DeletionStep[]> {
  const list = settings.S3_URL && (await files.get(DELETION_LIST));
  return list ? parse(await text(list)) : [];
}

async function readDatabase(db: Database): Promise<DeletionStep[]> {
  return (await db.select().from(deletionRequests)).flatMap(({ userId, requestedAt, completedAt }) =>
    compact<DeletionStep | null>([
      { at: requestedAt.toISOString(), step: 'requested', id: userId },
      completedAt && { at: completedAt.toISOString(), step: 'erased', id: userId },
    ]),
  );
}

async function readOtherFolders({ settings }: Platform): Promise<string[]> {
  return compact((await readText(path.join(settings.DATA_DIR, OTHER_FOLDERS))).split('\n'));
}

/** A folder whose list has gone, such as an unplugged disk, is left alone. */
async function backupFolders(platform: Platform): Promise<string[]> {
  const others = (await readOtherFolders(platform)).filter((folder) => existsSync(path.join(folder, DELETION_LIST)));
  return union([platform.settings.BACKUP_DIR], others);
}

export async function addToFolder(folder: string, steps: DeletionStep[]): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const lacking = difference(uniq(steps.map(toLine)), (await readFolder(folder)).map(toLine));
  await appendFile(path.join(folder, DELETION_LIST), lacking.join(''), { flush: true });
}

/** One folder that cannot be written does not keep the steps from the others. */
export async function listBesideBackups(platform: Platform, steps: DeletionStep[]): Promise<void> {
  const writes = (await backupFolders(platform)).map((folder) => addToFolder(folder, steps));
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/** All that this install knows, by its database and by every copy of the list. */
export async function readDeletions(platform: Platform, alsoFrom: string[] = []): Promise<DeletionStep[]> {
  const folders = union(await backupFolders(platform), alsoFrom);
  return (await Promise.all([readDatabase(platform.db), readBucket(platform), ...folders.map(readFolder)])).flat();
}

const bucketTurn = createTurn('deletion list');

/** Brings every copy of the list up to date. */
export function spreadDeletions(platform: Platform, news: DeletionStep[] = []): Promise<void> {
  return bucketTurn.take(platform, async () => {
    const steps = [...(await readDeletions(platform)), ...news];
    if (platform.settings.S3_URL) {
      await platform.files.put(DELETION_LIST, Buffer.from(uniq(steps.map(toLine)).sort().join('')));
    }
    await listBesideBackups(platform, steps);
  });
}

/** For a backup, which must be made even while some copy of the list is out of reach. */
export function tryToSpreadDeletions(platform: Platform): Promise<void> {
  return spreadDeletions(platform).catch((err: unknown) => platform.log.error({ err }, 'deletion list not updated'));
}

export const spreadDeletionJob: Job<DeletionStep> = {
  name: 'spread-deletion',
  run: (platform, step) => spreadDeletions(platform, [step]),
};

/** Puts the list in a folder of the operator's choosing, and keeps it up to date there from now on. */
export async function keepDeletionListIn(platform: Platform, folder: string): Promise<void> {
  const { DATA_DIR } = platform.settings;
  await addToFolder(folder, await readDeletions(platform));
  if ((await readOtherFolders(platform)).includes(folder)) return;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  await appendFile(path.join(DATA_DIR, OTHER_FOLDERS), `${folder}\n`, { flush: true });
}
