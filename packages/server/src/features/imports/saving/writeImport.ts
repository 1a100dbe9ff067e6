import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Job } from '#platform/jobs';
import type { Examination } from '../examine';
import type { HeldRow } from '../held/waiting';
import type { FileRow } from '../review/fileRows';
import type { Review } from '../review/review';

import { eq, getTableColumns } from 'drizzle-orm';
import { without } from 'es-toolkit';

import { nearestPaise } from '@tarazu/domain/money';
import { recordStaffAction } from '#features/accounts';
import { addToCatalogue } from '#features/catalogue';
import { finishPriceBatch, inOneStep, openPriceBatch, undoPriceBatch } from '#features/prices';
import { insertAll } from '#platform/db';
import { requireDatabaseRoom } from '#platform/disk';
import { heldAnswers, heldPrices } from '#schema/imports';
import { limitOfAuthor } from '../authors';
import { rememberLayout } from '../examine';
import { batchOfImport, changeImport, changeOpenImport } from '../records';

export type OnProgress = (share: number) => void;

interface Writing {
  id: string;
  authorId: string | null;
  examination: Examination;
  review: Review;
  onProgress?: OnProgress;
}

const HELD_FIELDS = without(Object.keys(getTableColumns(heldPrices)), 'id') as Exclude<keyof HeldRow, 'id'>[];
/** With its indexes, its share of the summaries, and the log of it. */
const BYTES_PER_PRICE = 600;
/** One a second, until `workOffImportsJob` comes round. */
const TAKE_BACK_TRIES = 120;
const ONCE_A_MINUTE = { singletonSeconds: 60 };

/** Apart from the import, so that nobody waits for it. */
export const tidyAfterImportJob: Job = { name: 'tidy-after-import', run: ({ engine }) => engine.tidy() };

export function requireRoomForPrices(platform: Platform, count: number): void {
  requireDatabaseRoom(platform, count * BYTES_PER_PRICE);
}

/** Takes back whatever of the import is stored. Safe to run again. */
export async function unwriteImport(platform: Platform, id: string, status: 'interrupted' | 'undone'): Promise<void> {
  const batchId = await batchOfImport(platform.db, id);
  await platform.db.delete(heldPrices).where(eq(heldPrices.importId, id));
  if (batchId) await undoPriceBatch(platform, batchId);
  await platform.transaction(async (tx) => {
    await tx.delete(heldAnswers).where(eq(heldAnswers.importId, id));
    await changeImport(tx, id, ['saving', 'undoing'], { status, progress: 0 });
    await platform.jobs.enqueue(tx, tidyAfterImportJob, {}, ONCE_A_MINUTE);
  });
}

/** A commit may have gone through although its answer was lost. If the database is away, this goes on until it is back. */
async function takeBackUnlessSaved(platform: Platform, id: string, triesLeft = TAKE_BACK_TRIES): Promise<void> {
  try {
    const isUnfinished = await changeImport(platform.db, id, ['saving'], { progress: 0 });
    if (isUnfinished) await unwriteImport(platform, id, 'interrupted');
  } catch (err) {
    if (triesLeft === 0) platform.log.error({ err, importId: id }, 'a failed import is not yet taken back');
    else setTimeout(takeBackUnlessSaved, 1000, platform, id, triesLeft - 1).unref();
  }
}

/** Stores each slice's held rows as it goes. They are not shown until the import is saved. */
async function* rowsToSave(platform: Platform, { id, review, onProgress }: Writing): AsyncGenerator<FileRow[]> {
  const { toSave, toHold } = review.tally;
  let written = 0;
  for (const slice of review.slices()) {
    const rows = slice.filter(({ index }) => toSave[index]).reverse();
    requireRoomForPrices(platform, rows.length);
    yield rows;
    written += rows.length;
    const progress = written / (review.report.saved || 1);
    onProgress?.(progress);

    const held = slice
      .filter(({ index }) => toHold[index])
      .map((row) => ({
        ...row,
        importId: id,
        origin: row.origin ?? null,
        usualPrice: nearestPaise(toHold[row.index] ?? 0),
      }));
    await platform.transaction(async (tx) => {
      if (held.length > 0) await tx.execute(insertAll(heldPrices, HELD_FIELDS, held));
      await changeImport(tx, id, ['saving'], { progress });
    });
  }
}

async function markSaved(
  platform: Platform,
  tx: Transaction,
  { id, authorId, examination, review }: Writing,
): Promise<void> {
  if (!(await changeImport(tx, id, ['saving'], { status: 'saved', progress: 1 })))
    throw new Error('The import lost its turn');
  const answers = [...review.tally.answeredIds].map((heldId) => ({ heldId, importId: id }));
  await tx.execute(insertAll(heldAnswers, ['heldId', 'importId'], answers));
  // A layout is everybody's, so how one yard's agent reads it is not remembered.
  if (!(await limitOfAuthor(tx, id))) await rememberLayout(tx, examination);
  await platform.jobs.enqueue(tx, tidyAfterImportJob, {}, ONCE_A_MINUTE);
  await recordStaffAction(tx, {
    action: 'prices_imported',
    actorId: authorId,
    at: platform.now(),
    count: review.report.saved,
  });
}

/** Call it in the import turn. Until the import is marked saved, any failure, or the next start, takes it back. */
export async function writeImport(platform: Platform, writing: Writing): Promise<void> {
  const { id, authorId, review } = writing;
  requireRoomForPrices(platform, review.report.saved);
  const priceBatchId = await openPriceBatch(platform, authorId);
  await platform.transaction(async (tx) => {
    await addToCatalogue(tx, review.additions);
    await changeOpenImport(tx, id, ['draft', 'queued'], { status: 'saving', priceBatchId });
  });

  try {
    await inOneStep(platform, {
      batch: { ...review.tally.manner, batchId: priceBatchId },
      rowCount: review.report.saved,
      slices: rowsToSave(platform, writing),
      readSeries: review.readSeries,
      conclude: (tx) => markSaved(platform, tx, writing),
    });
  } catch (error) {
    await takeBackUnlessSaved(platform, id);
    throw error;
  }
  await finishPriceBatch(platform, priceBatchId);
}
