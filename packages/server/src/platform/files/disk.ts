import type { FileStore } from './types';

import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ifMissing, syncToDisk } from '../disk';

/** Opens the file only once it is read, so that nothing is left open if it never is. */
export async function* contentOf(file: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(file);
}

/** Reads no further ahead than its reader. Node's `Readable.toWeb` would take in the whole file. */
export async function openAsStream(file: string): Promise<ReadableStream<Uint8Array>> {
  const handle = await open(file);
  const chunks: AsyncIterator<Uint8Array> = handle.createReadStream()[Symbol.asyncIterator]();
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
    cancel: () => handle.close(),
  });
}

export function createDiskStore(folder: string): FileStore {
  const fileOf = (key: string): string => path.join(folder, key);
  const draftOf = (key: string): string => `${fileOf(key)}.partial`;

  return {
    async put(key, content) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      try {
        await writeFile(draftOf(key), content, { flush: true });
        await rename(draftOf(key), fileOf(key));
      } finally {
        await rm(draftOf(key), { force: true });
      }
      await syncToDisk(folder);
    },
    get: (key) => openAsStream(fileOf(key)).catch(ifMissing(null)),
    async remove(key) {
      for (const file of [draftOf(key), fileOf(key)]) await rm(file, { force: true });
    },
    list: async (prefix) => (await readdir(folder).catch(ifMissing([]))).filter((name) => name.startsWith(prefix)),
  };
}
