import type { Platform } from '#platform';

import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';

import { Refusal } from '@tarazu/domain/messages';

// Uploads go to the file store, so that a file is sent once over a weak network and any server process can go on with it.

const keyOf = (importId: string): string => `import-${importId}.gz`;

export async function withScratchFile<Result>(work: (file: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), 'tarazu-import-'));
  return work(path.join(folder, 'file')).finally(() => rm(folder, { recursive: true, force: true }));
}

export async function keepFile({ files }: Platform, importId: string, file: string): Promise<void> {
  await files.put(
    keyOf(importId),
    await pipeline(createReadStream(file), createGzip({ level: constants.Z_BEST_SPEED }), buffer),
  );
}

export function withKeptFile<Result>(
  { files }: Platform,
  importId: string,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  return withScratchFile(async (file) => {
    const packed = await files.get(keyOf(importId));
    if (!packed) throw new Refusal('missing', 'import_file_gone');
    await pipeline(packed, createGunzip(), createWriteStream(file));
    return work(file);
  });
}

export function removeKeptFile({ files }: Platform, importId: string): Promise<void> {
  return files.remove(keyOf(importId));
}
