import type { Database, Transaction } from '#platform/db';
import type { Blanks, Exported } from '#schema/personalData';

import { eq, or } from 'drizzle-orm';

import { blocks, reports } from '#schema/moderation';
import { listBlockedUsers } from './blocks';
import { toFiledReport } from './reportFiling';

type Case = 'reporterId' | 'reportedUserId' | 'tradeId' | 'remedies' | 'decidedAt';
const NO_NOTE: Blanks<typeof reports, Case | 'id' | 'reason' | 'status' | 'createdAt'> = { note: '' };

interface ExportedModeration {
  blockedUsers: Exported<typeof blocks, 'blockerId' | 'blockedId' | 'createdAt'>[];
  reports: Exported<typeof reports, Case>[];
}

/** Notes about the user go as well as notes by them, since a complaint tends to name its subject. */
export async function eraseModerationOf(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  await tx
    .update(reports)
    .set(NO_NOTE)
    .where(or(eq(reports.reporterId, userId), eq(reports.reportedUserId, userId)));
}

export async function exportModerationOf(db: Database, userId: string): Promise<ExportedModeration> {
  const filed = await db.select().from(reports).where(eq(reports.reporterId, userId)).orderBy(reports.createdAt);
  return { blockedUsers: await listBlockedUsers(db, userId), reports: filed.map(toFiledReport) };
}
