import type { TradeDetail, TradeDocument } from '@tarazu/domain/trades';
import type { PickedFile } from '#platform/files';

import { attempt } from 'es-toolkit';
import { atom } from 'nanostores';

import { assertDocumentSize, assertRoomForDocument } from '@tarazu/domain/trades';
import { translate } from '#i18n';
import { newId } from '#platform/ids';
import { attachDocument } from '#queries/trades';
import { $session } from '#state';
import { toast } from '#ui';

export interface Upload {
  /** Also its idempotency key. */
  id: string;
  /** Undefined while it is held for a trade that has not been posted yet. */
  tradeId: string | undefined;
  /** Makes it a slip of that truck. */
  truckId?: string;
  file: PickedFile;
  /** The share sent so far, once sending has begun. */
  progress?: number;
  error?: unknown;
}

/** Files on their way to a trade. They are kept outside the screens, so that they go on while the user moves about. */
export const $uploads = atom<Upload[]>([]);

let sending: { id: string; stop: AbortController } | undefined;

function update(id: string, changes: Partial<Upload>): void {
  $uploads.set($uploads.get().map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
}

function drop(isUnwanted: (entry: Upload) => boolean): void {
  $uploads.set($uploads.get().filter((entry) => !isUnwanted(entry)));
  if (!$uploads.get().some(({ id }) => id === sending?.id)) sending?.stop.abort();
}

/** One at a time, so that on a weak network some files arrive instead of all of them failing halfway. */
async function sendNext(): Promise<void> {
  const next = $uploads.get().find(({ tradeId, error }) => tradeId && !error);
  if (sending || !next?.tradeId) return;

  const { id, tradeId, truckId, file } = next;
  const stop = new AbortController();
  sending = { id, stop };
  update(id, { progress: 0 });
  try {
    await attachDocument(tradeId, {
      truckId,
      file,
      headers: { 'Idempotency-Key': id },
      onProgress: (progress) => update(id, { progress }),
      signal: stop.signal,
    });
    dropUpload(id);
  } catch (error) {
    update(id, { error, progress: undefined });
    if (!stop.signal.aborted) toast.error(translate('trades.documents.notAttached', { name: file.name }));
  }
  sending = undefined;
  await sendNext();
}

/** One truck's slips, or else the trade's own papers, among which the slips of a withdrawn truck are still found. */
export function documentsOf(trade?: TradeDetail, truckId?: string): TradeDocument[] {
  const shownUnder = (document: TradeDocument): string | undefined =>
    trade?.deal?.trucks.find(({ id }) => id === document.truckId)?.id;
  return trade?.documents.filter((document) => shownUnder(document) === truckId) ?? [];
}

/** A file that cannot be attached is listed too, with the reason. */
export function addUploads(files: PickedFile[], trade?: TradeDetail, truckId?: string): void {
  for (const file of files) {
    const pending = $uploads
      .get()
      .filter((entry) => entry.tradeId === trade?.id && entry.truckId === truckId && !entry.error);
    const [error] = attempt(() => {
      assertDocumentSize(file.size);
      assertRoomForDocument(documentsOf(trade, truckId).length + pending.length, truckId);
    });
    $uploads.set([...$uploads.get(), { id: newId(), tradeId: trade?.id, truckId, file, error }]);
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

export function dropHeldUploads(): void {
  drop(({ tradeId }) => !tradeId);
}

export function releaseHeldUploads(tradeId: string): void {
  $uploads.set($uploads.get().map((entry) => (entry.tradeId || entry.error ? entry : { ...entry, tradeId })));
  void sendNext();
}

$session.listen((session, previous) => {
  if (session?.user.id !== previous?.user.id) drop(() => true);
});
