// The device's copy of the files that wait to be sent, so that they outlast a restart.
import type { PickedFile } from '#platform/files';

import { compact, noop, pick, sortBy } from 'es-toolkit';
import * as v from 'valibot';

import { fileShelf } from '#platform/files';
import { bulkStorage } from '#platform/storage';
import { parseJson } from '#state';

const ROOT = 'uploads/1/';

const recordSchema = v.object({
  /** Also its idempotency key. */
  id: v.string(),
  userId: v.string(),
  addedAt: v.number(),
  tradeId: v.optional(v.string()),
  /** Makes it a slip of that truck. */
  truckId: v.optional(v.string()),
  /** In place of a trade: the form whose trade has not been posted yet. */
  heldFor: v.optional(v.string()),
  hasFailed: v.optional(v.boolean()),
  file: v.object({ name: v.string(), size: v.number(), type: v.string() }),
});
export type KeptUpload = Omit<v.InferOutput<typeof recordSchema>, 'file'> & { file: PickedFile };

/** In order, so that a removal never overtakes its copy. On a full device a file still waits until the app closes. */
function inTurn(task: () => Promise<void>): void {
  bulkStorage.withLock(ROOT, task).catch(noop);
}

function writeRecord(upload: KeptUpload): Promise<void> {
  const record = v.parse(recordSchema, { ...upload, file: pick(upload.file, ['name', 'size', 'type']) });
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
