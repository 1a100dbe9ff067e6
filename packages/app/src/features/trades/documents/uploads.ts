import type { TradeDetail, TradeDocument } from '@tarazu/domain/trades';
import type { PickedFile } from '#platform/files';
import type { KeptUpload } from './keptUploads';

import { attempt, debounce, noop, partition, unionBy } from 'es-toolkit';
import { atom } from 'nanostores';

import { assertDocumentSize, assertMayBeDocument, assertRoomForDocument } from '@tarazu/domain/trades';
import { isRefused, NetworkError } from '#api';
import { translate } from '#i18n';
import { newId } from '#platform/ids';
import { attachDocument } from '#queries/trades';
import { $endedBy, $session } from '#state';
import { toast } from '#ui';
import { eraseKeptUpload, keepUpload, readKeptUploads, updateKeptUpload } from './keptUploads';

/** With no progress for this long, an upload has failed and the next one gets its turn. */
const STALL_MS = 60_000;

export interface Upload extends KeptUpload {
  /** The share sent so far, once sending has begun. */
  progress?: number;
  error?: unknown;
}

type Place = Pick<Upload, 'tradeId' | 'truckId' | 'heldFor'>;

/** Files on their way to a trade. They are kept outside the screens, so that they go on while the user moves about. */
export const $uploads = atom<Upload[]>([]);

let sending: { id: string; stop: AbortController } | undefined;

export function uploadsAt(uploads: Upload[], { tradeId, truckId, heldFor }: Place): Upload[] {
  return uploads.filter((entry) => entry.tradeId === tradeId && entry.truckId === truckId && entry.heldFor === heldFor);
}

/** Returns it as changed, unless it has been dropped. */
function update(id: string, changes: Partial<Upload>): Upload | undefined {
  $uploads.set($uploads.get().map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  return $uploads.get().find((entry) => entry.id === id);
}

function drop(isUnwanted: (entry: Upload) => boolean): void {
  const [unwanted, kept] = partition($uploads.get(), isUnwanted);
  $uploads.set(kept);
  for (const { id } of unwanted) {
    eraseKeptUpload(id);
    if (id === sending?.id) sending.stop.abort();
  }
}

function fail(id: string, error: unknown): void {
  const failed = update(id, { error, progress: undefined });
  if (!failed) return;
  if (isRefused(error)) eraseKeptUpload(id);
  else updateKeptUpload({ ...failed, hasFailed: true });
  toast.error(translate('trades.documents.notAttached', { name: failed.file.name }));
}

/** One at a time, so that on a weak network some files arrive instead of all of them failing halfway. */
async function sendNext(): Promise<void> {
  const next = $uploads.get().find(({ tradeId, error }) => tradeId && !error);
  if (sending || !next?.tradeId) return;

  const { id, tradeId, truckId, file } = next;
  const stop = new AbortController();
  const stopIfStalled = debounce(() => stop.abort(), STALL_MS);
  const onProgress = (progress: number): void => {
    stopIfStalled();
    update(id, { progress });
  };
  sending = { id, stop };
  onProgress(0);
  try {
    await attachDocument(tradeId, {
      truckId,
      file,
      headers: { 'Idempotency-Key': id },
      onProgress,
      signal: stop.signal,
    });
    dropUpload(id);
  } catch (error) {
    fail(id, error);
  }
  stopIfStalled.cancel();
  sending = undefined;
  await sendNext();
}

/** One truck's slips, or else the trade's own papers, among which the slips of a withdrawn truck are still found. */
export function documentsOf(trade?: TradeDetail, truckId?: string): TradeDocument[] {
  const shownUnder = (document: TradeDocument): string | undefined =>
    trade?.deal?.trucks.find(({ id }) => id === document.truckId)?.id;
  return trade?.documents.filter((document) => shownUnder(document) === truckId) ?? [];
}

/** `attached` counts the files that the place has already. One that cannot join them is listed too, with the reason. */
export function addUploads(files: PickedFile[], place: Place, attached: number): void {
  const userId = $session.get()?.user.id ?? '';
  for (const file of files) {
    const pending = uploadsAt($uploads.get(), place).filter((entry) => !entry.error);
    const [error] = attempt(() => {
      assertMayBeDocument(file);
      assertDocumentSize(file.size);
      assertRoomForDocument(attached + pending.length, place.truckId);
    });
    const upload = { ...place, id: newId(), userId, addedAt: Date.now(), file, error };
    $uploads.set([...$uploads.get(), upload]);
    if (!error) keepUpload(upload);
  }
  void sendNext();
}

export function retryUpload(id: string): void {
  update(id, { error: undefined });
  void sendNext();
}

export function dropUpload(id: string): void {
  drop((entry) => entry.id === id);
}

export function dropHeldUploads(form: string): void {
  drop(({ heldFor }) => heldFor === form);
}

export function releaseHeldUploads(form: string, tradeId: string): void {
  for (const { id, error } of uploadsAt($uploads.get(), { heldFor: form })) {
    const released = !error && update(id, { tradeId, heldFor: undefined });
    if (released) updateKeptUpload(released);
  }
  dropHeldUploads(form);
  void sendNext();
}

/** Files that were on their way go on. One that had failed waits for the user to try it again. */
async function restore(userId: string | undefined): Promise<void> {
  const kept = await readKeptUploads(userId);
  if (userId !== $session.get()?.user.id) return;
  const waiting = kept.map((upload): Upload => ({ ...upload, error: upload.hasFailed && new NetworkError() }));
  $uploads.set(unionBy($uploads.get(), waiting, ({ id }) => id));
  await sendNext();
}

export function resumeUploads(): void {
  restore($session.get()?.user.id).catch(noop);
}

// Signing out erases the files. After an expired session they wait for the same user.
$session.listen((session, previous) => {
  if (session?.user.id === previous?.user.id) return;
  if ($endedBy.get() === 'user') drop(() => true);
  $uploads.set([]);
  sending?.stop.abort();
});
