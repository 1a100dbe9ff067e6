import type { Settings } from '../settings';

import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';

import { MS_PER_DAY } from '@tarazu/domain/format';
import { ifMissing } from './missing';
import { isAnotherLiveProcess } from './processes';

// The system's temporary folder is often memory, and nobody would clear it after a kill.
const folderOf = ({ DATA_DIR }: Settings): string => path.join(DATA_DIR, 'scratch');
const inUse = new Set<string>();

/** Lends the path of a file that does not exist yet, and removes the file afterwards. */
export async function withScratchFile<Result>(
  settings: Settings,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(folderOf(settings), { recursive: true, mode: 0o700 });
  const file = path.join(folderOf(settings), [hostname(), process.pid, randomUUID()].join('+'));
  inUse.add(file);
  try {
    return await work(file);
  } finally {
    await rm(file, { force: true });
    inUse.delete(file);
  }
}

async function isAbandoned(file: string): Promise<boolean> {
  if (inUse.has(file)) return false;
  const [host, pid] = path.basename(file).split('+');
  if (host === hostname() && !isAnotherLiveProcess(Number(pid))) return true;
  // Another machine's processes cannot be asked after.
  return stat(file).then(({ mtimeMs }) => Date.now() - mtimeMs > MS_PER_DAY, ifMissing(false));
}

/** Removes what killed processes left. */
export async function sweepScratch(settings: Settings): Promise<void> {
  for (const name of await readdir(folderOf(settings)).catch(ifMissing([]))) {
    const file = path.join(folderOf(settings), name);
    if (await isAbandoned(file)) await rm(file, { force: true });
  }
}
