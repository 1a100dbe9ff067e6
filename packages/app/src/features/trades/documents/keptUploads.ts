// The device's copy of the files that wait to be sent, so that they outlast a restart.
import type { PickedFile } from '#platform/files';

import { compact, noop, pick, sortBy } from 'es-toolkit';
import * as z from 'zod/mini';

import { fileShelf } from '#platform/files';
import { bulkStorage } from '#platform/storage';
import { parseJson } from '#state';

const ROOT = 'uploads/1/';

const recordSchema = z.object({
  /** Also its idempotency key. */
  id: z.string(),
  userId: z.string(),
  addedAt: z.number(),
  tradeId: z.optional(z.string()),
  /** Makes it a slip of that truck. */
  truckId: z.optional(z.string()),
  /** In place of a trade: the form whose trade has not been posted yet. */
  heldFor: z.optional(z.string()),
  hasFailed: z.optional(z.boolean()),
  file: z.object({ name: z.string(), size: z.number(), type: z.string() }),
});
export type KeptUpload = Omit<z.infer<typeof recordSchema>, 'file'> & { file: PickedFile };

/** In order, so that a removal never overtakes its copy. On a full device a file still waits until the app closes. */
function inTurn(task: () => Promise<void>): void {
  bulkStorage.withLock(ROOT, task).catch(noop);
}

function writeRecord(upload: KeptUpload): Promise<void> {
  const record = recordSchema.parse({ ...upload, file: pick(upload.file, ['name', 'size', 'type']) });
  return bulkStorage.set(ROOT + upload.id, JSON.stringify(record));
}

async function erase(id: string): Promise<void> {
  await fileShelf.remove(id);
  await bulkStorage.remove(ROOT + id);
}

export function keepUpload(upload: KeptUpload): void {
  inTurn(() => writeRecord(upload).then(() => fileShelf.put(upload.id, upload.file)));
}

export function updateKeptUpload(upload: KeptUpload): void {
  inTurn(() => writeRecord(upload));
}

export function eraseKeptUpload(id: string): void {
  inTurn(() => erase(id));
}

/** This user's, oldest first. Anyone else's are erased. */
export function readKeptUploads(userId: string | undefined): Promise<KeptUpload[]> {
  async function read(key: string): Promise<KeptUpload | undefined> {
    const record = parseJson(recordSchema, await bulkStorage.get(key));
    const file = record && record.userId === userId && (await fileShelf.get(record.id, record.file));
    if (file) return { ...record, file };
    await erase(key.slice(ROOT.length));
    return undefined;
  }
  return bulkStorage.withLock(ROOT, async () =>
    sortBy(compact(await Promise.all((await bulkStorage.keys(ROOT)).map(read))), ['addedAt']),
  );
}
