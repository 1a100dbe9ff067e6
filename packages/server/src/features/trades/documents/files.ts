import type { SQL } from 'drizzle-orm';
import type { Job } from '#platform/jobs';
import type { TradeChange } from '../change';

import { inArray } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { tradeDocuments } from '#schema/trades';

/** The file store has no transactions, so a file goes only once no committed row names it. */
export const removeUnusedFilesJob: Job<{ fileKeys: string[] }> = {
  name: 'remove-unused-files',
  async run({ db, files }, { fileKeys }) {
    const documents = await db.select().from(tradeDocuments).where(inArray(tradeDocuments.fileKey, fileKeys));
    const used = documents.map(({ fileKey }) => fileKey);
    for (const fileKey of difference(fileKeys, used)) await files.remove(fileKey);
  },
};

export async function discardDocuments({ platform, tx }: TradeChange, which: SQL): Promise<void> {
  const discarded = await tx.delete(tradeDocuments).where(which).returning();
  const fileKeys = discarded.map(({ fileKey }) => fileKey);
  if (fileKeys.length > 0) await platform.jobs.enqueue(tx, removeUnusedFilesJob, { fileKeys });
}
