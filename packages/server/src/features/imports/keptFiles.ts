import type { Platform } from '#platform';

import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';

import { Refusal } from '@tarazu/domain/messages';
import { withScratchFile } from '#platform/disk';

// Uploads go to the file store, so that a file is sent once over a weak network and any server process can go on with it.

const keyOf = (importId: string): string => `import-${importId}.gz`;

export async function keepFile({ files }: Platform, importId: string, file: string): Promise<void> {
  await pipeline(
    createReadStream(file),
    createGzip({ level: constants.Z_BEST_SPEED }),
    (packed: AsyncIterable<Buffer>) => files.put(keyOf(importId), packed),
  );
}

export function withKeptFile<Result>(
  { files, settings }: Platform,
  importId: string,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  return withScratchFile(settings, async (file) => {
    const packed = await files.get(keyOf(importId));
    if (!packed) throw new Refusal('missing', 'import_file_gone');
    await pipeline(packed, createGunzip(), createWriteStream(file));
    return work(file);
  });
}

export function removeKeptFile({ files }: Platform, importId: string): Promise<void> {
  return files.remove(keyOf(importId));
}
