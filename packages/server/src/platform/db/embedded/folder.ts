import { constants, copyFile, mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { ifMissing, syncToDisk } from '#platform/disk';

// The database goes on working meanwhile, so any file may have gone by the time its turn comes.

export const LOG_FOLDER = 'pg_wal';

async function copyTree(from: string, to: string, leftOut?: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true }).catch(ifMissing([]))) {
    if (entry.name === leftOut) continue;
    const [source, copy] = [path.join(from, entry.name), path.join(to, entry.name)];
    if (entry.isDirectory()) await copyTree(source, copy);
    else await copyFile(source, copy, constants.COPYFILE_FICLONE).catch(ifMissing(undefined));
  }
}

/**
 * PostgreSQL's own way with a base backup. The tables are copied as they change, and the log last, so that opening the
 * copy replays every change since the checkpoint and mends any torn page. No checkpoint may run meanwhile.
 */
export async function copyWhileRunning(folder: string, copy: string): Promise<void> {
  await copyTree(folder, copy, LOG_FOLDER);
  await copyTree(path.join(folder, LOG_FOLDER), path.join(copy, LOG_FOLDER));
}

async function* filesIn(folder: string): AsyncGenerator<{ file: string; size: number; mtimeMs: number }> {
  for (const name of await readdir(folder, { recursive: true })) {
    const file = path.join(folder, name);
    const found = await stat(file).catch(ifMissing(undefined));
    if (found?.isFile()) yield { file, size: found.size, mtimeMs: found.mtimeMs };
  }
}

export async function sizeOf(folder: string): Promise<number> {
  let total = 0;
  for await (const { size } of filesIn(folder)) total += size;
  return total;
}

export async function syncChangedSince(folder: string, sinceMs: number): Promise<void> {
  for await (const { file, mtimeMs } of filesIn(folder)) {
    if (mtimeMs >= sinceMs) await syncToDisk(file).catch(ifMissing(undefined));
  }
}
