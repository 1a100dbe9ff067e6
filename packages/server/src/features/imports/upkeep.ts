import type { Separation } from '#features/prices';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Job } from '#platform/jobs';
import type { Blanks } from '#schema/personalData';

import { and, eq, lt, notInArray, sql } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { BUSY_STATUSES, OPEN_STATUSES } from '@tarazu/domain/imports';
import { separatePoints } from '#features/prices';
import { heldPrices, importLayouts, nameChoices, priceImports } from '#schema/imports';
import { discardDraft } from './drafts';
import { moveUnits } from './held/quotedUnits';
import { removeKeptFile } from './keptFiles';
import { inImportTurn } from './saving/turn';

const DAYS_FILES_ARE_KEPT = 30;

/** A draft goes with its file. A saved import keeps its counts, and can still be undone. */
export async function forgetUploads(platform: Platform, before?: Date): Promise<void> {
  const { id, status, hasFile, createdAt } = priceImports;
  const uploads = await platform.db
    .select({ id, status })
    .from(priceImports)
    .where(and(hasFile, before && lt(createdAt, before), notInArray(status, BUSY_STATUSES)));
  for (const upload of uploads) {
    if (OPEN_STATUSES.includes(upload.status)) {
      await discardDraft(platform, upload.id);
    } else {
      await removeKeptFile(platform, upload.id);
      await platform.db.update(priceImports).set({ hasFile: false, findings: null }).where(eq(id, upload.id));
    }
  }
}

export const pruneImportsJob: Job = {
  name: 'prune-imports',
  schedule: '40 3 * * *',
  run: (platform) => forgetUploads(platform, daysAfter(platform.now(), -DAYS_FILES_ARE_KEPT)),
};

/** For a merge: held prices and remembered answers follow the mandi or commodity that is kept. */
export async function moveImportData(
  tx: Transaction,
  field: 'mandiId' | 'commodityId',
  fromId: string,
  intoId: string,
): Promise<void> {
  await tx
    .update(heldPrices)
    .set({ [field]: intoId })
    .where(eq(heldPrices[field], fromId));
  await moveUnits(tx, field, fromId, intoId);
  await tx.update(nameChoices).set({ target: intoId }).where(eq(nameChoices.target, fromId));
  for (const table of [priceImports, importLayouts]) {
    await tx
      .update(table)
      .set({ answers: sql`${table.answers} || ${JSON.stringify({ [field]: intoId })}` })
      .where(sql`${table.answers} ->> ${field} = ${fromId}`);
  }
}

/** Takes a join back: the prices that came by it, held ones too, go to the mandi that they were really of. */
export function separatePrices(platform: Platform, separation: Separation): Promise<void> {
  const { origin, fromId, intoId } = separation;
  return inImportTurn(platform, async () => {
    await separatePoints(platform, separation);
    await platform.db
      .update(heldPrices)
      .set({ mandiId: intoId })
      .where(and(eq(heldPrices.mandiId, fromId), eq(heldPrices.origin, origin)));
  });
}

type Course = 'id' | 'authorId' | 'createdAt' | 'hasFile' | 'status' | 'progress' | 'priceBatchId';
type AboutPrices = 'answers' | 'reading' | 'doubt' | 'report' | 'findings';

/** A file's name is the only thing in an import that its author wrote. */
export async function eraseImportsOf(tx: Transaction, userId: string): Promise<void> {
  const blanks: Blanks<typeof priceImports, Course | AboutPrices> = { fileName: '' };
  await tx.update(priceImports).set(blanks).where(eq(priceImports.authorId, userId));
}
