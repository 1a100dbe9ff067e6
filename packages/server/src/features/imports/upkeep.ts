import type { Transaction } from '../../platform/db';
import type { Job } from '../../platform/jobs';

import { and, eq, lt, notInArray, sql } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { BUSY_STATUSES, OPEN_STATUSES } from '@tarazu/domain/imports';
import { heldPrices, importLayouts, nameChoices, priceImports } from '../../schema/imports';
import { discardDraft } from './drafts';
import { removeKeptFile } from './keptFiles';

const DAYS_FILES_ARE_KEPT = 30;

/** A saved import keeps its counts, and can still be undone, after its file has gone. */
export const pruneImportsJob: Job = {
  name: 'prune-imports',
  schedule: '40 3 * * *',
  async run(platform) {
    const { id, status, hasFile, createdAt } = priceImports;
    const isOld = lt(createdAt, daysAfter(platform.now(), -DAYS_FILES_ARE_KEPT));
    const expired = await platform.db
      .select({ id, status })
      .from(priceImports)
      .where(and(hasFile, isOld, notInArray(status, BUSY_STATUSES)));
    for (const old of expired) {
      if (OPEN_STATUSES.includes(old.status)) {
        await discardDraft(platform, old.id);
      } else {
        await removeKeptFile(platform, old.id);
        await platform.db.update(priceImports).set({ hasFile: false, findings: null }).where(eq(id, old.id));
      }
    }
  },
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
  await tx.update(nameChoices).set({ target: intoId }).where(eq(nameChoices.target, fromId));
  for (const table of [priceImports, importLayouts]) {
    await tx
      .update(table)
      .set({ answers: sql`${table.answers} || ${JSON.stringify({ [field]: intoId })}` })
      .where(sql`${table.answers} ->> ${field} = ${fromId}`);
  }
}

/** A file's name is the only thing in an import that its author wrote. */
export async function eraseImportsOf(tx: Transaction, userId: string): Promise<void> {
  await tx.update(priceImports).set({ fileName: '' }).where(eq(priceImports.authorId, userId));
}
