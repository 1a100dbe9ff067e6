import type { Paise } from '@tarazu/domain/money';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { Examination } from '../examine';
import type { Review } from '../review/review';

import { eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { recordStaffAction } from '#features/accounts';
import { addToCatalogue } from '#features/catalogue';
import { finishPriceBatch, openPriceBatch, savePrices, undoPriceBatch } from '#features/prices';
import { heldPrices, priceImports } from '#schema/imports';
import { rememberLayout } from '../examine';
import { changeImport, changeOpenImport } from '../records';

export type OnProgress = (share: number) => void;

interface Writing {
  id: string;
  authorId: string | null;
  examination: Examination;
  review: Review;
  onProgress?: OnProgress;
}

const HELD_ROWS_PER_INSERT = 1000;
const ONCE_A_MINUTE = { singletonSeconds: 60 };

/** Apart from the import, so that nobody waits for it. */
export const tidyAfterImportJob: Job = { name: 'tidy-after-import', run: ({ engine }) => engine.tidy() };

/** Takes back whatever of the import is stored. Safe to run again. */
export async function unwriteImport(platform: Platform, id: string, status: 'interrupted' | 'undone'): Promise<void> {
  const [{ batchId } = {}] = await platform.db
    .select({ batchId: priceImports.priceBatchId })
    .from(priceImports)
    .where(eq(priceImports.id, id));
  await platform.db.delete(heldPrices).where(eq(heldPrices.importId, id));
  if (batchId) await undoPriceBatch(platform, batchId);
  await platform.transaction(async (tx) => {
    await changeImport(tx, id, ['saving', 'undoing'], { status, progress: 0 });
    await platform.jobs.enqueue(tx, tidyAfterImportJob, {}, ONCE_A_MINUTE);
  });
}

async function writeRows(platform: Platform, { id, review, onProgress }: Writing, batchId: number): Promise<void> {
  const { toSave, toHold } = review.tally;
  let written = 0;
  for (const slice of review.slices()) {
    const rows = slice.filter(({ index }) => toSave[index]);
    await savePrices(platform, batchId, rows, (count) => onProgress?.((written + count) / review.report.saved));
    written += rows.length;

    const held = slice
      .filter(({ index }) => toHold[index])
      .map((row) => ({ ...row, importId: id, usualPrice: toHold[row.index] as Paise }));
    await platform.transaction(async (tx) => {
      for (const part of chunk(held, HELD_ROWS_PER_INSERT)) await tx.insert(heldPrices).values(part);
      await changeImport(tx, id, ['saving'], { progress: written / (review.report.saved || 1) });
    });
  }
}

/**
 * Call it in the import turn. The rows go in many short transactions, so that other requests are answered meanwhile.
 * The import counts only once the last of them marks it saved: until then any failure, or the next start, takes it back.
 */
export async function writeImport(platform: Platform, writing: Writing): Promise<void> {
  const { id, authorId, examination, review } = writing;
  const priceBatchId = await openPriceBatch(platform, authorId);
  await platform.transaction(async (tx) => {
    await addToCatalogue(tx, review.additions);
    await changeOpenImport(tx, id, ['draft', 'queued'], { status: 'saving', priceBatchId });
  });

  try {
    await writeRows(platform, writing, priceBatchId);
    await platform.transaction(async (tx) => {
      if (!(await changeImport(tx, id, ['saving'], { status: 'saved', progress: 1 })))
        throw new Error('The import lost its turn');
      await tx.delete(heldPrices).where(sql`${heldPrices.id} = any(${sql.param(review.tally.supersededIds)})`);
      await rememberLayout(tx, examination);
      await platform.jobs.enqueue(tx, tidyAfterImportJob, {}, ONCE_A_MINUTE);
      await recordStaffAction(tx, {
        action: 'prices_imported',
        actorId: authorId,
        at: platform.now(),
        count: review.report.saved,
      });
    });
  } catch (error) {
    await unwriteImport(platform, id, 'interrupted');
    throw error;
  }
  await finishPriceBatch(platform, priceBatchId);
}
