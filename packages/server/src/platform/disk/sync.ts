import { open } from 'node:fs/promises';

/** A new name outlives a power cut only once its folder has been synced. */
export async function syncToDisk(fileOrFolder: string): Promise<void> {
  // Windows cannot sync what was opened for reading.
  if (process.platform === 'win32') return;
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}
