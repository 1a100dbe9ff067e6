import type { FileStore } from './types';

import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

export function createDiskStore(folder: string): FileStore {
  return {
    async put(key, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(path.join(folder, key), bytes, { flush: true });
    },
    async get(key) {
      try {
        const file = await open(path.join(folder, key));
        return Readable.toWeb(file.createReadStream()) as ReadableStream<Uint8Array>;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => rm(path.join(folder, key), { force: true }),
  };
}
